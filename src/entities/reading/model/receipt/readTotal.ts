import type {Reading} from '../candidate';
import {findMaxBy} from '../findMaxBy';
import {
  type AmountPage,
  type AmountSpan,
  createAmountPage,
  findLabeledAmounts,
} from '../labels/labeledAmounts';
import type {Label} from '../labels/labeledPage';
import {findColumnNeighbor} from '../layout/neighbors';
import type {Page} from '../layout/page';
import {FULL_LEGIBILITY, rankField} from '../ranking';
import {RECEIPT_VOCABULARY, type ReceiptLabelKind} from './receiptVocabulary';

type ReceiptPage = AmountPage<ReceiptLabelKind>;

/** An amount with the meaning of its caption. */
interface Entry {
  kind: ReceiptLabelKind;
  amount: AmountSpan;
  pence: number;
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

const TABLE_FACTOR = 0.1;
const NO_CURRENCY_FACTOR = 0.3;
const SUPERSEDED_FACTOR = 0.01;
const NOT_LARGEST_FACTOR = 0.3;
const REPEATED_FACTOR = 2;
const SUM_FACTOR = 3;
const CHANGE_FACTOR = 10;
const SOLE_FACTOR = 3;
const UNCONFIRMED_LEGIBILITY = 0.96;

/** Reads the amount paid from a receipt or ticket. */
export function readTotal(unlabeledPage: Page): Reading {
  const page = createAmountPage(unlabeledPage, RECEIPT_VOCABULARY);
  const entriesByAmount = new Map(
    page.labels
      .flatMap(label => createEntry(page, label) ?? [])
      .sort((first, second) => first.odds - second.odds)
      .map(entry => [entry.amount, entry]),
  );
  const amounts = page.amounts.filter(({value}) => value.pence > 0);
  const entries = amounts.map(
    (amount): Entry =>
      entriesByAmount.get(amount) ?? {
        kind: 'neutral',
        amount,
        pence: amount.value.pence,
        odds: 0,
      },
  );
  entries.forEach((entry, index) => {
    const [adjustment, result] = entries.slice(index + 1, index + 3);
    if (
      (entry.kind === 'total' || entry.kind === 'subtotal') &&
      adjustment &&
      result &&
      (adjustment.kind === 'adjustment' ||
        adjustment.amount.value.isNegative ||
        adjustment.pence < 5) &&
      ['total', 'subtotal', 'neutral'].includes(result.kind) &&
      Math.abs(entry.pence - result.pence) === adjustment.pence
    ) {
      result.kind = 'total';
      result.odds = Math.max(result.odds, entry.odds);
      entry.odds *= SUPERSEDED_FACTOR;
    }
  });
  const totals = entries.filter(
    ({kind}) => kind === 'total' || kind === 'subtotal',
  );
  const counts = new Map<number, number>();
  entries.forEach(({pence}) => counts.set(pence, (counts.get(pence) ?? 0) + 1));
  const sums = new Set(
    entries.map(({pence}, index) => pence + (entries[index + 1]?.pence ?? NaN)),
  );
  const tendered = entries.find(({kind}) => kind === 'tendered')?.pence ?? 0;
  const change = entries.find(({kind}) => kind === 'change')?.pence ?? 0;
  const bestOdds = Math.max(...totals.map(({odds}) => odds));
  const largest = Math.max(
    ...totals.filter(({odds}) => odds >= bestOdds / 4).map(({pence}) => pence),
  );
  const usesCurrency = totals.some(({amount}) => amount.value.hasCurrency);

  return rankField(
    'costPence',
    totals.map(({amount, pence, odds, kind}) => {
      const support =
        ((counts.get(pence) ?? 0) > 1 ? REPEATED_FACTOR : 1) *
        (sums.has(pence) ? SUM_FACTOR : 1) *
        (tendered - change === pence ? CHANGE_FACTOR : 1);
      return {
        ...amount,
        value: pence,
        odds:
          odds *
          support *
          (kind === 'total' && pence === largest
            ? SOLE_FACTOR
            : NOT_LARGEST_FACTOR) *
          (usesCurrency && !amount.value.hasCurrency ? NO_CURRENCY_FACTOR : 1),
        legibility: support > 1 ? FULL_LEGIBILITY : UNCONFIRMED_LEGIBILITY,
      };
    }),
  );
}

function createEntry(
  page: ReceiptPage,
  label: Label<ReceiptLabelKind>,
): Entry | undefined {
  const {amounts, captionKinds, isBelowLabel} = findLabeledAmounts(page, label);
  const amount = findMaxBy(amounts, ({value}) => value.pence);
  if (
    !amount ||
    label.kind !== KIND_PRECEDENCE.find(kind => captionKinds.includes(kind))
  ) {
    return undefined;
  }
  const below = isBelowLabel
    ? findColumnNeighbor(page, amount.cell, 'below')
    : undefined;
  const isInTable =
    amounts.length > 1 || (below && page.getAmounts(below)[0]?.start === 0);
  return {
    kind: label.kind,
    amount,
    pence: amount.value.pence,
    odds: label.weight * (isInTable ? TABLE_FACTOR : 1),
  };
}
