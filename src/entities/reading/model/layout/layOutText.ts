import {collapseWhitespace} from '@/shared/lib/text';
import {findSubstrings} from '../formats/textMatch';
import {createPage, type Fragment, MAX_CELL_LENGTH, type Page} from './page';
import {assertReadableSize} from './sizeLimit';

// The text is set in a monospaced grid whose unit is the width of a character.
const TEXT_HEIGHT = 2;
const LINE_PITCH = 2.5;
const TABLE_COLUMN_WIDTH = 80;

/** As many words as fit in a cell, or else part of one very long word. */
const WRAPPED_LINE_PATTERN = new RegExp(
  `.{1,${MAX_CELL_LENGTH}}(?= |$)|.{${MAX_CELL_LENGTH}}`,
  'g',
);
/** Quotation marks of a reply, emphasis marks of a chat message and zero-width characters. */
const MARKUP_PATTERN = /^(?:> ?)+|[*\u200B-\u200F\uFEFF]/gm;
/** Words that are at most two spaces apart. */
const FRAGMENT_PATTERN = /\S+(?:\s{1,2}\S+)*/g;

/** Arranges plain text in rows and cells. Throws a UserFacingError past the size limit. */
export function layOutText(text: string): Page {
  assertReadableSize(text.length);
  const lines = text
    .replace(MARKUP_PATTERN, '')
    .replace(/[\u2010\u2011]/g, '-')
    .split(/\r\n|[\n\r\u2028\u2029]/);
  assertReadableSize(text.length, lines.length);
  return createPage(
    lines
      .flatMap(line => line.match(WRAPPED_LINE_PATTERN) ?? '')
      .flatMap(splitIntoFragments),
  );
}

function splitIntoFragments(line: string, lineIndex: number): Fragment[] {
  return line.split(/[\t|]/).flatMap((columnText, columnIndex) =>
    findSubstrings(columnText, FRAGMENT_PATTERN).map(({value, start, end}) => ({
      text: collapseWhitespace(value),
      left: columnIndex * TABLE_COLUMN_WIDTH + start,
      right:
        columnIndex * TABLE_COLUMN_WIDTH +
        Math.min(end, start + TABLE_COLUMN_WIDTH - 2 * TEXT_HEIGHT),
      centerY: lineIndex * LINE_PITCH,
      height: TEXT_HEIGHT,
    })),
  );
}
