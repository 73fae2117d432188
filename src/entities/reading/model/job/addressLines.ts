import type {Address} from '@/entities/address/model/address';
import {findLeadingCaption, findOwnCaption} from '../labels/labeledPage';
import {
  areAligned,
  areLevel,
  findColumnNeighbor,
  findNextLine,
  getRowDistance,
} from '../layout/neighbors';
import type {Cell} from '../layout/page';
import type {Span} from '../layout/span';
import {hasStreet, isWrappedLine, parseAddressParts} from './addressParts';
import type {JobLabelKind, JobPage} from './jobVocabulary';
import type {Stop} from './stops';

const MAX_LINE_COUNT = 6;
/** In text heights. */
const MAX_LINE_DISTANCE = 4;
const ADDRESS_KINDS: JobLabelKind[] = [
  'pickup',
  'dropoff',
  'site',
  'addressPart',
];

/** Reads the name, street and town that lead up to the postcode of `stop`. */
export function readAddress(page: JobPage, stop: Stop): Address {
  const columnText = readColumn(page, stop);
  const text = /\w/.test(columnText) ? columnText : readRow(page, stop);
  // Without a heading or a street, nothing shows where the address starts.
  return parseAddressParts(stop.heading || hasStreet(text) ? text : '');
}

/** Whether a street is named just before `span`, in its own line or in the two above. */
export function followsStreet(page: JobPage, {cell, start}: Span): boolean {
  const previousLine = findPreviousLine(page, cell);
  const earlierLine = previousLine && findPreviousLine(page, previousLine);
  return hasStreet(
    [earlierLine?.text, previousLine?.text, cell.text.slice(0, start)].join(
      ',',
    ),
  );
}

/** Joins the text before the postcode and the lines above it, back to the heading. Skips contact details. */
function readColumn(page: JobPage, stop: Stop): string {
  let text = '';
  let cell: Cell | undefined = stop.cell;
  for (let lineCount = 0; cell && lineCount < MAX_LINE_COUNT; lineCount++) {
    const end = cell === stop.cell ? stop.start : cell.text.length;
    const addressStart = findAddressStart(page, stop, {cell, start: 0, end});
    const kind = getCaptionKind(page, cell) ?? 'addressPart';
    if (
      addressStart > 0 ||
      cell === stop.cell ||
      ADDRESS_KINDS.includes(kind)
    ) {
      const captionEnd = findLeadingCaption(page, cell)
        ? cell.text.lastIndexOf(':', end) + 1 || end
        : 0;
      const line = cell.text.slice(Math.max(addressStart, captionEnd), end);
      text = line + (isWrappedLine(cell.text) ? ' ' : ',') + text;
    } else if (kind !== 'contact') {
      break;
    }
    const isFirstLine: boolean =
      addressStart > 0 ||
      (stop.heading !== undefined && areLevel(stop.heading.cell, cell));
    cell = isFirstLine ? undefined : findPreviousLine(page, cell);
  }
  return text;
}

/** Returns the end of the last heading or postcode in `line`, or 0 if it has none. */
function findAddressStart(
  page: JobPage,
  {heading, previousPostcode}: Stop,
  line: Span,
): number {
  const headings = page
    .getLabels(line.cell)
    .filter(({kind, end}) => kind === heading?.kind && end <= line.end);
  return Math.max(
    headings.at(-1)?.end ?? 0,
    previousPostcode?.cell === line.cell ? previousPostcode.end : 0,
  );
}

/** Joins the cells between the heading's column and the postcode, for a table with a column for each part. */
function readRow(page: JobPage, {cell, heading}: Stop): string {
  return (page.rows[cell.rowIndex] ?? [])
    .filter(
      other =>
        heading &&
        other.right > heading.cell.left &&
        other.left < cell.left &&
        !findLeadingCaption(page, other),
    )
    .map(other => {
      const nextLine = findNextLine(page, other);
      const isWrapped =
        nextLine &&
        page.rows[nextLine.rowIndex]?.length === 1 &&
        areAligned(other, nextLine) &&
        page.getLabels(nextLine).length === 0;
      return isWrapped ? `${other.text} ${nextLine.text}` : other.text;
    })
    .join(',');
}

function findPreviousLine(page: JobPage, cell: Cell): Cell | undefined {
  const above = findColumnNeighbor(page, cell, 'above');
  const isSameBlock =
    above &&
    getRowDistance(cell, above) <= MAX_LINE_DISTANCE &&
    (areAligned(cell, above) || page.getLabels(above)[0]?.start === 0);
  return isSameBlock ? above : undefined;
}

function getCaptionKind(page: JobPage, cell: Cell): JobLabelKind | undefined {
  const [firstLabel] = page.getLabels(cell);
  const startsWithContact =
    firstLabel?.kind === 'contact' && firstLabel.start === 0;
  return startsWithContact ? 'contact' : findOwnCaption(page, cell)?.kind;
}
