import {type Entry, isSum} from './entries';

const SUPERSEDED_FACTOR = 0.01;
/** The least odds of an amount that follows by arithmetic from a subtotal, whatever its own caption. */
const DERIVED_ODDS = 3;
/** The most discounts and charges between a sum and its result. */
const MAX_STEP_COUNT = 3;
/** Some tills round a cash total to a multiple of this. */
const ROUNDING_UNIT_PENCE = 5;

/** Moves the odds of each sum to the amount that results from the discounts, charges or rounding after it. */
export function supersedeAdjustedTotals(
  originalEntries: readonly Entry[],
): Entry[] {
  const entries = originalEntries.map(entry => ({...entry}));
  for (const [index, entry] of entries.entries()) {
    if (!isSum(entry)) {
      continue;
    }
    const laterEntries = entries.slice(index + 1, index + MAX_STEP_COUNT + 2);
    const result =
      findRoundedResult(entry, laterEntries) ??
      findAdjustedResult(entry, laterEntries);
    if (result) {
      result.odds = Math.max(
        isSum(result) ? result.odds : 0,
        entry.kind === 'subtotal' ? DERIVED_ODDS : entry.odds,
      );
      result.kind = 'total';
      result.isDerived = true;
      entry.odds *= SUPERSEDED_FACTOR;
    }
  }
  return entries;
}

/** "TOTAL 9.99, PAID 10.00" is not rounding if the penny comes back as change. */
function findRoundedResult(
  sum: Entry,
  [next, afterNext]: readonly Entry[],
): Entry | undefined {
  if (!next || !(isSum(next) || next.kind === 'adjustment')) {
    return undefined;
  }
  const difference = Math.abs(next.value.pence - sum.value.pence);
  const isRounded =
    difference > 0 &&
    difference < ROUNDING_UNIT_PENCE &&
    next.value.pence % ROUNDING_UNIT_PENCE === 0;
  const isReturned =
    afterNext?.kind === 'change' && afterNext.value.pence === difference;
  return isRounded && !isReturned ? next : undefined;
}

/** Returns the first entry that equals `sum` after the entries between them. Charges apply only to a subtotal. */
function findAdjustedResult(
  sum: Entry,
  laterEntries: readonly Entry[],
): Entry | undefined {
  let runningPence = sum.value.pence;
  for (const entry of laterEntries) {
    const {kind, value} = entry;
    if (value.pence === runningPence) {
      const isResult =
        runningPence !== sum.value.pence && canSupersede(entry, sum);
      return isResult ? entry : undefined;
    }
    const isDeduction = kind === 'adjustment' || value.isNegative;
    if (!isDeduction && sum.kind !== 'subtotal') {
      return undefined;
    }
    const isRoundingUp = !value.isNegative && value.pence < ROUNDING_UNIT_PENCE;
    runningPence += isDeduction && !isRoundingUp ? -value.pence : value.pence;
  }
  return undefined;
}

/** A subtotal is never the amount paid, so its result counts even if that caption is misread. */
function canSupersede(result: Entry, sum: Entry): boolean {
  return sum.kind === 'subtotal'
    ? result.kind !== 'change'
    : isSum(result) || result.kind === 'neutral';
}
