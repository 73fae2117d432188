import {sumBy} from '@/shared/lib/array';
import {collapseWhitespace} from '@/shared/lib/text';
import type {TextLine} from '@/shared/services/textRecognizer';
import {findSubstrings} from '../formats/textMatch';
import {createPage, type Fragment, MAX_CELL_LENGTH, type Page} from './page';
import {assertReadableSize} from './sizeLimit';
import {estimateSkew, type Skew} from './skew';

/** The least height of a character, relative to its width. */
const MIN_ASPECT_RATIO = 1.2;
/** A vertical bar that touches no other character. */
const TABLE_RULE_PATTERN = /(?<![^ ])\|(?![^ ])/g;

/** Arranges recognized lines in rows and cells. Throws a UserFacingError past the size limit. */
export function layOutLines(lines: readonly TextLine[]): Page {
  assertReadableSize(
    sumBy(lines, line => line.text.length),
    lines.length,
  );
  const usableLines = lines.flatMap(splitAtTableRules).filter(isUsableLine);
  const skew = estimateSkew(usableLines);
  return createPage(usableLines.map(line => deskewLine(line, skew)));
}

function splitAtTableRules(line: TextLine): TextLine[] {
  const text = collapseWhitespace(line.text).slice(0, MAX_CELL_LENGTH);
  const characterWidth = line.width / text.length;
  return findSubstrings(
    text.replace(TABLE_RULE_PATTERN, ' '),
    /\S+(?: \S+)*/g,
  ).map(({value, start, end}) => ({
    ...line,
    text: value,
    x: line.x + start * characterWidth,
    width: (end - start) * characterWidth,
  }));
}

function isUsableLine({text, x, y, width, height}: TextLine): boolean {
  return (
    /[A-Za-z\d£]/.test(text) &&
    width > 0 &&
    height > 0 &&
    Number.isFinite(x + y + width + height)
  );
}

function deskewLine(
  {text, x, y, width, height}: TextLine,
  {rowSlope, columnSlope}: Skew,
): Fragment {
  const centerY = y + height / 2;
  const left = x + columnSlope * centerY;
  const minHeight = Math.min(height, (MIN_ASPECT_RATIO * width) / text.length);
  return {
    text,
    left,
    right: left + width,
    centerY: centerY - rowSlope * (x + width / 2),
    height: Math.max(minHeight, height - width * Math.abs(rowSlope)),
    box: {x, y, width, height},
  };
}
