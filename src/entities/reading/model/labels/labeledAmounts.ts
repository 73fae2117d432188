import {findMaxBy} from '@/shared/lib/array';
import {findColumnNeighbor, findRowNeighbor} from '../layout/neighbors';
import type {Cell} from '../layout/page';
import {getHorizontalGap, getSpanExtent} from '../layout/span';
import type {AmountPage, AmountSpan} from './amountPage';
import {
  findLeadingCaption,
  findOwnCaption,
  getLabelExtent,
  type Label,
} from './labeledPage';

interface LabeledAmounts<Kind extends string> {
  /** Left to right. */
  amounts: AmountSpan[];
  /** The kinds of all labels in the caption: TOTAL and SAVINGS in "TOTAL SAVINGS 1.80". */
  captionKinds: Kind[];
  isInColumn: boolean;
}

/** A word before the first figure of a cell is that figure's own caption. */
const LEADING_WORD_PATTERN = /^[^\d£]*[A-Za-z]{4}/;
/** How far along its row a label is followed. */
const MAX_CELL_COUNT = 6;
/** In text heights. Monospaced words are often recognized as separate lines. */
const MAX_CAPTION_GAP = 2;

/** Returns the amounts that follow `label` in its row, up to the next caption, or else the one in its column. */
export function findLabeledAmounts<Kind extends string>(
  page: AmountPage<Kind>,
  label: Label<Kind>,
): LabeledAmounts<Kind> {
  const amounts: AmountSpan[] = [];
  const captionKinds = listLeadingLabels(page, label).map(({kind}) => kind);
  let captionCell = label.cell;
  for (const item of listFollowingItems(page, label)) {
    if ('value' in item) {
      amounts.push(item);
    } else if (amounts.length === 0 && areOneCaption(captionCell, item.cell)) {
      captionKinds.push(...(isCounted(item) ? [] : [item.kind]));
      captionCell = item.cell;
    } else {
      break;
    }
  }
  return amounts.length > 0
    ? {amounts, captionKinds, isInColumn: false}
    : {
        amounts: findAmountInColumn(page, label),
        captionKinds,
        isInColumn: true,
      };
}

/** Lists `label` and the labels before it in the same caption. */
function listLeadingLabels<Kind extends string>(
  page: AmountPage<Kind>,
  {cell, start}: Label<Kind>,
): Label<Kind>[] {
  const captionStart =
    page
      .getAmounts(cell)
      .filter(({end}) => end <= start)
      .at(-1)?.end ?? 0;
  const left = findRowNeighbor(page, cell, 'left');
  const continuesLeftCell =
    left &&
    captionStart === 0 &&
    areOneCaption(left, cell) &&
    page.getAmounts(left).length === 0;
  return [
    ...(continuesLeftCell ? page.getLabels(left) : []),
    ...page
      .getLabels(cell)
      .filter(other => other.start >= captionStart && other.start <= start),
  ];
}

function listFollowingItems<Kind extends string>(
  page: AmountPage<Kind>,
  label: Label<Kind>,
): (Label<Kind> | AmountSpan)[] {
  const cells: Cell[] = [];
  let nextCell: Cell | undefined = label.cell;
  while (nextCell && cells.length < MAX_CELL_COUNT) {
    cells.push(nextCell);
    nextCell = findRowNeighbor(page, nextCell, 'right');
  }
  return cells.flatMap(cell =>
    [...page.getLabels(cell), ...page.getAmounts(cell)]
      .filter(item => cell !== label.cell || item.end > label.end)
      .sort((first, second) => first.start - second.start),
  );
}

function findAmountInColumn<Kind extends string>(
  page: AmountPage<Kind>,
  label: Label<Kind>,
): AmountSpan[] {
  const {cell} = label;
  const extent = getLabelExtent(page, label);
  // A label on a row of its own may belong to a figure that is also alone, wherever that is aligned.
  const [loneBelow, loneAbove] = [1, -1].map(offset => {
    const row = page.rows[cell.rowIndex + offset];
    return row?.length === 1 && page.rows[cell.rowIndex]?.length === 1
      ? row[0]
      : undefined;
  });
  const amountCell = [
    loneBelow,
    findColumnNeighbor(page, cell, 'below', extent),
    findLeadingCaption(page, cell) && loneAbove,
  ].find(
    other =>
      other &&
      page.getAmounts(other).length > 0 &&
      !LEADING_WORD_PATTERN.test(other.text) &&
      page.getLabels(other)[0]?.start !== 0 &&
      !findOwnCaption(page, other),
  );
  const amount =
    amountCell &&
    findMaxBy(
      page.getAmounts(amountCell),
      other => -getHorizontalGap(extent, getSpanExtent(other)),
    );
  return amount ? [amount] : [];
}

function areOneCaption(first: Cell, second: Cell): boolean {
  return getHorizontalGap(first, second) <= MAX_CAPTION_GAP * first.height;
}

/** Whether the label is a unit after a count, as in "TOTAL (3 ITEMS)". */
function isCounted({cell, start}: Label): boolean {
  return /\d ?$/.test(cell.text.slice(0, start));
}
