import {groupBy} from '@/shared/lib/array';
import type {Entry} from './entries';

export const REPEATED_FACTOR = 2;
const SUM_FACTOR = 3;
const CHANGE_FACTOR = 30;
const TENDERED_FACTOR = 0.02;

/** Returns the factor by which the other amounts of a receipt change the odds that `pence` is its total. */
export type SupportScorer = (pence: number) => number;

/** The score is above 1 for an amount that is repeated, is the sum of two in a row, is derived from a subtotal, or is cash less change. */
export function createSupportScorer(entries: readonly Entry[]): SupportScorer {
  const amounts = entries.map(({value}) => value.pence);
  const repeats = groupBy(amounts, pence => pence);
  const sums = new Set([
    ...amounts.slice(1).map((pence, index) => pence + (amounts[index] ?? 0)),
    ...entries.filter(entry => entry.isDerived).map(({value}) => value.pence),
  ]);
  const {tendered, change} = findCashPayment(entries);

  return pence => {
    const isRepeated = repeats.get(pence)?.length !== 1;
    // Without a line for the change, the cash may be more than the total.
    const isCashLessChange =
      pence === tendered - change && (change > 0 || isRepeated);
    return (
      (isRepeated ? REPEATED_FACTOR : 1) *
      (sums.has(pence) ? SUM_FACTOR : 1) *
      (isCashLessChange ? CHANGE_FACTOR : 1) *
      (pence === tendered && change > 0 ? TENDERED_FACTOR : 1)
    );
  };
}

/** In pence, or 0 if absent. Whatever its caption, the amount above the change was tendered if their difference is printed too. */
function findCashPayment(entries: readonly Entry[]): {
  tendered: number;
  change: number;
} {
  const changeIndex = entries.findIndex(({kind}) => kind === 'change');
  const change = entries[changeIndex]?.value.pence ?? 0;
  const aboveChange = entries[changeIndex - 1]?.value.pence ?? 0;
  const isDifferencePrinted = entries.some(
    ({value}, index) =>
      index < changeIndex && value.pence === aboveChange - change,
  );
  const labeled = entries.find(({kind}) => kind === 'tendered')?.value.pence;
  return {tendered: labeled ?? (isDifferencePrinted ? aboveChange : 0), change};
}
