import {type Address, createAddress} from '@/entities/address/model/address';
import {TEXT_LIMITS} from '@/shared/lib/textLimits';
import {findLeadingCaption} from '../labels/labeledPage';
import {
  areAligned,
  areLevel,
  findColumnNeighbor,
  findNextLine,
  findRowNeighbor,
  getRowDistance,
} from '../layout/neighbors';
import type {Cell} from '../layout/page';
import type {JobLabelKind, JobPage} from './jobVocabulary';
import type {Stop} from './stops';

const MAX_LINE_COUNT = 6;
/** In text heights. */
const MAX_LINE_DISTANCE = 3.5;
const HEADING_KINDS: JobLabelKind[] = ['pickup', 'dropoff', 'otherAddress'];
const ADDRESS_KINDS: JobLabelKind[] = [...HEADING_KINDS, 'site', 'addressPart'];
const STREET_PATTERN =
  /^(?:\d|(?:unit|flat|plot|suite)(?![a-z]{2}))|\b(?:road|rd|street|lane|way|drive|avenue|ave|close|estate|park)$/i;
const BUSINESS_PATTERN =
  /\b(?:ltd|limited|plc|motors?|autos?|cars?|group|centre|compound|auctions?|garage|sales|commercials|depot)\b/i;

/** Reads the name, street and town that lead up to the postcode of `stop`. */
export function readAddress(page: JobPage, stop: Stop): Address {
  const columnLines = listColumnLines(page, stop);
  const lines = columnLines.some(Boolean)
    ? columnLines
    : listRowLines(page, stop);
  const parts = lines
    .flatMap(line => line.split(/[,;]| [-–] /))
    .map(part => part.replace(/^\W+|[^\w)]+$/g, ''))
    .filter(part => part.length > 1 && part.length <= TEXT_LIMITS.name);

  const [firstPart = ''] = parts;
  const hasName =
    !STREET_PATTERN.test(firstPart) &&
    (parts.length > 1 || BUSINESS_PATTERN.test(firstPart));
  const name = hasName ? parts.shift() : '';
  const town = STREET_PATTERN.test(parts.at(-1) ?? '') ? '' : parts.pop();
  const [line1 = '', ...otherLines] = parts;
  return createAddress({
    name: name ?? '',
    line1,
    line2: otherLines.join(', ').slice(0, TEXT_LIMITS.addressLine),
    town: town ?? '',
    postcode: stop.value,
  });
}

/** Lists the text before the postcode and the lines above it, back to the heading. */
function listColumnLines(page: JobPage, stop: Stop): string[] {
  const lines: string[] = [];
  let cell: Cell | undefined = stop.cell;
  for (let count = 0; cell && count < MAX_LINE_COUNT; count++) {
    const end = cell === stop.cell ? stop.start : cell.text.length;
    const kind = getCaptionKind(page, cell);
    const labels = page.getLabels(cell).filter(label => label.end <= end);
    const heading = labels
      .filter(
        label =>
          HEADING_KINDS.includes(label.kind) &&
          label.kind === stop.heading?.kind,
      )
      .at(-1);
    const previousPostcode =
      stop.previousPostcode?.cell === cell ? stop.previousPostcode : undefined;
    const captionEnd = findLeadingCaption(page, cell)
      ? cell.text.lastIndexOf(':', end) + 1 || end
      : 0;
    if (
      heading ||
      cell === stop.cell ||
      !kind ||
      ADDRESS_KINDS.includes(kind)
    ) {
      lines.unshift(
        cell.text
          .slice(
            Math.max(captionEnd, heading?.end ?? 0, previousPostcode?.end ?? 0),
            end,
          )
          .trim(),
      );
    } else if (kind !== 'contact') {
      break;
    }
    if (
      heading ??
      previousPostcode ??
      (stop.heading && areLevel(stop.heading.cell, cell))
    ) {
      break;
    }
    cell = findPreviousLine(page, cell);
  }
  return lines;
}

/** Lists the cells between the heading's column and the postcode, for a table with a column for each part. */
function listRowLines(page: JobPage, {cell, heading}: Stop): string[] {
  if (!heading) {
    return [];
  }
  return (page.rows[cell.rowIndex] ?? [])
    .filter(
      other =>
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
        !getCaptionKind(page, nextLine);
      return isWrapped ? `${other.text} ${nextLine.text}` : other.text;
    });
}

function findPreviousLine(page: JobPage, cell: Cell): Cell | undefined {
  const above = findColumnNeighbor(page, cell, 'above');
  return above &&
    getRowDistance(cell, above) <= MAX_LINE_DISTANCE &&
    (areAligned(cell, above) || findLeadingCaption(page, above))
    ? above
    : undefined;
}

/** Returns the kind of the caption that starts `cell` or stands to its left. */
function getCaptionKind(page: JobPage, cell: Cell): JobLabelKind | undefined {
  const [firstLabel] = page.getLabels(cell);
  if (firstLabel?.kind === 'contact' && firstLabel.start === 0) {
    return firstLabel.kind;
  }
  const left = findRowNeighbor(page, cell, 'left');
  const leftCaption =
    left && !/\d|:./.test(left.text)
      ? findLeadingCaption(page, left)
      : undefined;
  return (findLeadingCaption(page, cell) ?? leftCaption)?.kind;
}
