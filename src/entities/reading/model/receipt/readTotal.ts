import type {Reading} from '../candidate';
import type {Page} from '../layout/page';
import {DOUBTFUL_LEGIBILITY, FULL_LEGIBILITY, rankField} from '../ranking';
import {type Entry, isSum, listEntries} from './entries';

const LARGEST_FACTOR = 3;
const SMALLER_FACTOR = 0.3;
/** Totals compete on size if their labels' odds are within this ratio of the best. */
const COMPARABLE_ODDS_RATIO = 4;
/** Where totals have a currency sign, a figure without one is more likely a time or a quantity. */
const NO_CURRENCY_FACTOR = 0.2;

const REPEATED_FACTOR = 2;
const SUM_FACTOR = 3;
const CHANGE_FACTOR = 20;
const TENDERED_FACTOR = 0.02;
/** A receipt with more amounts than this normally confirms its total. */
const MAX_TICKET_AMOUNT_COUNT = 2;

/** Reads the amount paid: the largest after a label that means it, checked against the receipt's own arithmetic. */
export function readTotal(page: Page): Reading {
  const entries = listEntries(page);
  const usesCurrency = entries.some(
    entry => isSum(entry) && entry.value.hasCurrency,
  );
  const totals = entries.filter(isSum).map(total => ({
    ...total,
    odds:
      total.odds *
      (usesCurrency && !total.value.hasCurrency ? NO_CURRENCY_FACTOR : 1),
  }));
  const bestOdds = Math.max(...totals.map(({odds}) => odds));
  const largestPence = Math.max(
    ...totals
      .filter(
        ({kind, odds}) =>
          kind === 'total' && odds * COMPARABLE_ODDS_RATIO >= bestOdds,
      )
      .map(({value}) => value.pence),
  );
  const getSupport = createSupportScorer(entries);

  return rankField(
    'costPence',
    totals.map(({value: {pence}, ...total}) => {
      const support = getSupport(pence);
      const isUnconfirmed =
        support <= 1 && entries.length > MAX_TICKET_AMOUNT_COUNT;
      return {
        ...total,
        value: pence,
        odds:
          total.odds *
          support *
          (pence === largestPence ? LARGEST_FACTOR : SMALLER_FACTOR),
        legibility: isUnconfirmed ? DOUBTFUL_LEGIBILITY : FULL_LEGIBILITY,
      };
    }),
  );
}

/** The score is above 1 for an amount that is repeated, is the sum of two in a row, or is cash less change. */
function createSupportScorer(
  entries: readonly Entry[],
): (pence: number) => number {
  const amounts = entries.map(({value}) => value.pence);
  const counts = new Map<number, number>();
  amounts.forEach(pence => counts.set(pence, (counts.get(pence) ?? 0) + 1));
  const sums = new Set(
    amounts.slice(1).map((pence, index) => pence + (amounts[index] ?? 0)),
  );
  const tendered =
    entries.find(({kind}) => kind === 'tendered')?.value.pence ?? 0;
  const change = entries.find(({kind}) => kind === 'change')?.value.pence ?? 0;

  return pence =>
    (counts.get(pence) === 1 ? 1 : REPEATED_FACTOR) *
    (sums.has(pence) ? SUM_FACTOR : 1) *
    (pence === tendered - change ? CHANGE_FACTOR : 1) *
    (pence === tendered && change > 0 ? TENDERED_FACTOR : 1);
}
