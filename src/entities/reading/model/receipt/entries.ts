import {findMaxBy} from '@/shared/lib/array';
import {
  type AmountPage,
  type AmountSpan,
  createAmountPage,
} from '../labels/amountPage';
import {findLabeledAmounts} from '../labels/labeledAmounts';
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
  /** True if it equals an earlier sum after the discounts and charges between them. */
  isDerived?: boolean;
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
/** For a row of a VAT table, or the only row under the header of an item table. */
const TABLE_FACTOR = 0.05;
/** For the first of several prices under a header. */
const ITEM_COLUMN_FACTOR = 0.005;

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
      const rowFactor = amounts.length > 1 ? TABLE_FACTOR : 1;
      const odds =
        label.weight *
        (isInColumn ? getColumnFactor(page, label, amount) : rowFactor);
      if (odds > (entriesByAmount.get(amount)?.odds ?? 0)) {
        entriesByAmount.set(amount, {...amount, kind: label.kind, odds});
      }
    }
  }
  return [...entriesByAmount.values()].filter(({value}) => value.pence > 0);
}

export function isSum({kind}: Entry): boolean {
  return kind === 'total' || kind === 'subtotal';
}

/** Below 1 if `label` heads a column of a table, and so does not describe `amount` alone. */
function getColumnFactor(
  page: ReceiptPage,
  {cell}: Label,
  amount: AmountSpan,
): number {
  const below = findColumnNeighbor(page, amount.cell, 'below');
  const [nextAmount] = below ? page.getAmounts(below) : [];
  if (nextAmount?.start === 0) {
    return nextAmount.value.pence === amount.value.pence
      ? TABLE_FACTOR
      : ITEM_COLUMN_FACTOR;
  }
  const rowLabels = (page.rows[cell.rowIndex] ?? []).flatMap(page.getLabels);
  return rowLabels.some(({kind}) => kind === 'excluded') ? TABLE_FACTOR : 1;
}
