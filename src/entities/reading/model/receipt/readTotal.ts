import type {Reading} from '../candidate';
import type {Page} from '../layout/page';
import {
  DOUBTFUL_LEGIBILITY,
  type Evidence,
  FULL_LEGIBILITY,
  rankField,
} from '../ranking';
import {supersedeAdjustedTotals} from './adjustedTotals';
import {createSupportScorer} from './arithmetic';
import {type Entry, isSum, listEntries} from './entries';
import {findIntendedAmount} from './misreadTotal';

const LARGEST_FACTOR = 3;
const SMALLER_FACTOR = 0.3;
/** Totals compete on size if their labels' odds are within this ratio of the best. */
const COMPARABLE_ODDS_RATIO = 4;
/** Where totals have a currency sign, a figure without one is more likely a time or a quantity. */
const NO_CURRENCY_FACTOR = 0.2;
/** Ranks the intended amount above the misread total, which stays as a runner-up. */
const INTENDED_AMOUNT_FACTOR = 2;
/** A receipt with more amounts than this normally confirms its total. */
const MAX_TICKET_AMOUNT_COUNT = 2;

/** Reads the amount paid: the largest after a label that means it, checked against the receipt's own arithmetic. */
export function readTotal(page: Page): Reading {
  const entries = supersedeAdjustedTotals(listEntries(page));
  const entriesByPence = new Map(
    entries.map(entry => [entry.value.pence, entry]),
  );
  const getSupport = createSupportScorer(entries);

  function listEvidence(total: Entry): Evidence<number>[] {
    const {pence} = total.value;
    const support = getSupport(pence);
    const odds = total.odds * support;
    if (support > 1 || entries.length <= MAX_TICKET_AMOUNT_COUNT) {
      return [createEvidence(total, odds, FULL_LEGIBILITY)];
    }
    const printed = createEvidence(total, odds, DOUBTFUL_LEGIBILITY);
    const intended = findIntendedAmount(pence, entriesByPence, getSupport);
    return intended
      ? [
          printed,
          createEvidence(
            intended,
            odds * INTENDED_AMOUNT_FACTOR,
            DOUBTFUL_LEGIBILITY,
          ),
        ]
      : [printed];
  }

  const totals = preferLargest(preferCurrency(entries.filter(isSum)));
  return rankField('costPence', totals.flatMap(listEvidence));
}

function preferCurrency(totals: readonly Entry[]): Entry[] {
  const usesCurrency = totals.some(({value}) => value.hasCurrency);
  return totals.map(total =>
    scaleOdds(
      total,
      usesCurrency && !total.value.hasCurrency ? NO_CURRENCY_FACTOR : 1,
    ),
  );
}

function preferLargest(totals: readonly Entry[]): Entry[] {
  const bestOdds = Math.max(...totals.map(({odds}) => odds));
  const largestPence = Math.max(
    ...totals
      .filter(
        ({kind, odds}) =>
          kind === 'total' && odds * COMPARABLE_ODDS_RATIO >= bestOdds,
      )
      .map(({value}) => value.pence),
  );
  return totals.map(total =>
    scaleOdds(
      total,
      total.value.pence === largestPence ? LARGEST_FACTOR : SMALLER_FACTOR,
    ),
  );
}

function scaleOdds(entry: Entry, factor: number): Entry {
  return {...entry, odds: entry.odds * factor};
}

function createEvidence(
  {cell, start, end, value}: Entry,
  odds: number,
  legibility: number,
): Evidence<number> {
  return {cell, start, end, value: value.pence, odds, legibility};
}
