import {findMaxBy} from '@/shared/lib/array';
import {
  type AmountPage,
  type AmountSpan,
  createAmountPage,
  findLabeledAmounts,
} from '../labels/labeledAmounts';
import type {Label} from '../labels/labeledPage';
import {findColumnNeighbor} from '../layout/neighbors';
import type {Page} from '../layout/page';
import {RECEIPT_VOCABULARY, type ReceiptLabelKind} from './receiptVocabulary';

type ReceiptPage = AmountPage<ReceiptLabelKind>;

/** An amount with the meaning of its caption. */
export interface Entry extends AmountSpan {
  kind: ReceiptLabelKind;
  /** The odds that it is the amount paid, from its caption alone. */
  odds: number;
}

/** A caption with labels of several kinds has the first of these: "TOTAL SAVINGS" is an adjustment. */
const KIND_PRECEDENCE: ReceiptLabelKind[] = [
  'change',
  'excluded',
  'adjustment',
  'tendered',
  'subtotal',
  'total',
];
/** For a column of item prices or a row of a VAT table. */
const TABLE_FACTOR = 0.05;
const SUPERSEDED_FACTOR = 0.01;
const ROUNDING_UNIT_PENCE = 5;

/** Lists the amounts above zero on a receipt, in reading order. */
export function listEntries(unlabeledPage: Page): Entry[] {
  const page = createAmountPage(unlabeledPage, RECEIPT_VOCABULARY);
  const entriesByAmount = new Map<AmountSpan, Entry>(
    page.amounts.map(amount => [amount, {...amount, kind: 'neutral', odds: 0}]),
  );
  for (const label of page.labels) {
    const {amounts, captionKinds, isInColumn} = findLabeledAmounts(page, label);
    const amount = findMaxBy(amounts, ({value}) => value.pence);
    if (
      amount &&
      label.kind === KIND_PRECEDENCE.find(kind => captionKinds.includes(kind))
    ) {
      const isInTable =
        amounts.length > 1 ||
        (isInColumn && isColumnHeader(page, label, amount));
      const odds = label.weight * (isInTable ? TABLE_FACTOR : 1);
      if (odds > (entriesByAmount.get(amount)?.odds ?? 0)) {
        entriesByAmount.set(amount, {...amount, kind: label.kind, odds});
      }
    }
  }
  const entries = [...entriesByAmount.values()].filter(
    ({value}) => value.pence > 0,
  );
  supersedeAdjustedTotals(entries);
  return entries;
}

export function isSum({kind}: Entry): boolean {
  return kind === 'total' || kind === 'subtotal';
}

function isColumnHeader(
  page: ReceiptPage,
  {cell}: Label,
  amount: AmountSpan,
): boolean {
  const below = findColumnNeighbor(page, amount.cell, 'below');
  const rowLabels = (page.rows[cell.rowIndex] ?? []).flatMap(page.getLabels);
  return (
    rowLabels.some(({kind}) => kind === 'excluded') ||
    (below !== undefined && page.getAmounts(below)[0]?.start === 0)
  );
}

/** Moves the odds of a total to the amount that results from a discount or from rounding it. */
function supersedeAdjustedTotals(entries: readonly Entry[]): void {
  entries.forEach((entry, index) => {
    const result =
      isSum(entry) &&
      findAdjustedResult(entry, entries.slice(index + 1, index + 3));
    if (result) {
      result.kind = 'total';
      result.odds = Math.max(result.odds, entry.odds);
      entry.odds *= SUPERSEDED_FACTOR;
    }
  });
}

function findAdjustedResult(
  total: Entry,
  [next, afterNext]: readonly Entry[],
): Entry | undefined {
  const getDifference = ({value}: Entry): number =>
    Math.abs(total.value.pence - value.pence);
  if (
    next &&
    isSum(next) &&
    getDifference(next) > 0 &&
    getDifference(next) < ROUNDING_UNIT_PENCE &&
    next.value.pence % ROUNDING_UNIT_PENCE === 0
  ) {
    return next;
  }
  const isAdjusted =
    next &&
    afterNext &&
    (next.kind === 'adjustment' || next.value.isNegative) &&
    (isSum(afterNext) || afterNext.kind === 'neutral') &&
    getDifference(afterNext) === next.value.pence;
  return isAdjusted ? afterNext : undefined;
}
