import type {Address} from '@/entities/address/model/address';
import {sumBy} from '@/shared/lib/array';
import type {BoundingBox} from '@/shared/services/textRecognizer';
import {
  MAX_CANDIDATE_COUNT,
  type Reading,
  type ReadingField,
  type ReadingValues,
} from './candidate';
import {getSpanBox, type ValueSpan} from './layout/span';

/** One occurrence of a possible value of a field. */
export interface Evidence<Value> extends ValueSpan<Value> {
  /** The odds that this is the field's value, against the page having none. */
  odds: number;
  /** From 0 to 1: the probability that each character was recognized correctly. */
  legibility: number;
  address?: Address;
}

export interface RankedValue<Value> {
  value: Value;
  /** From 0 to 1. */
  confidence: number;
  box?: BoundingBox;
  address?: Address;
}

/** The legibility of text that shows no sign of a recognition error. */
export const FULL_LEGIBILITY = 0.99;
/** Keeps a value below HIGH_CONFIDENCE, so that the driver checks it. */
export const DOUBTFUL_LEGIBILITY = 0.85;
/** Nothing is offered for a field unless its best value has these odds. */
export const MIN_OFFER_ODDS = 0.5;
const MIN_RUNNER_UP_ODDS = 0.25;

/** Sums the odds of equal values, and gives each value its share of all odds as confidence. Best first. */
export function rankValues<Value>(
  evidence: readonly Evidence<Value>[],
): RankedValue<Value>[] {
  const totalsByValue = new Map<string, Evidence<Value>>();
  for (const item of sortByOdds(evidence)) {
    const key = JSON.stringify(item.value);
    const total = totalsByValue.get(key);
    totalsByValue.set(
      key,
      total
        ? {
            ...total,
            odds: total.odds + item.odds,
            legibility: Math.max(total.legibility, item.legibility),
          }
        : item,
    );
  }
  const totals = sortByOdds([...totalsByValue.values()]);
  if (!totals.some(({odds}) => odds >= MIN_OFFER_ODDS)) {
    return [];
  }
  const allOdds = 1 + sumBy(totals, ({odds}) => odds);
  return totals
    .filter(({odds}) => odds >= MIN_RUNNER_UP_ODDS)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(total => ({
      value: total.value,
      confidence: (total.legibility * total.odds) / allOdds,
      box: getSpanBox(total),
      address: total.address,
    }));
}

/** Returns a reading of `field` alone, which is empty if the evidence is too weak. */
export function rankField<Field extends ReadingField>(
  field: Field,
  evidence: readonly Evidence<ReadingValues[Field]>[],
): Reading {
  const candidates = rankValues(evidence).map(value => ({field, ...value}));
  return candidates.length > 0 ? {[field]: candidates} : {};
}

function sortByOdds<Value>(
  evidence: readonly Evidence<Value>[],
): Evidence<Value>[] {
  return [...evidence].sort((first, second) => second.odds - first.odds);
}
