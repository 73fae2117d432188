import {findMaxBy} from '@/shared/lib/array';
import {REPEATED_FACTOR, type SupportScorer} from './arithmetic';
import type {Entry} from './entries';

/** For each digit, those that it is recognized in place of on faint thermal print. */
const SIMILAR_DIGITS = [
  '689',
  '47',
  '7',
  '58',
  '15',
  '3468',
  '058',
  '12',
  '03569',
  '08',
];

/**
 * Returns the amount that an unconfirmed total of `pence` is probably a misreading of: one that differs
 * from it in a similar digit, and that the receipt's arithmetic confirms.
 */
export function findIntendedAmount(
  pence: number,
  entriesByPence: ReadonlyMap<number, Entry>,
  getSupport: SupportScorer,
): Entry | undefined {
  const confirmedEntries = listSimilarAmounts(pence)
    .filter(similarPence => getSupport(similarPence) > REPEATED_FACTOR)
    .flatMap(similarPence => entriesByPence.get(similarPence) ?? []);
  return findMaxBy(confirmedEntries, ({value}) => getSupport(value.pence));
}

function listSimilarAmounts(pence: number): number[] {
  const digits = String(pence);
  return [...digits].flatMap((digit, index) =>
    [...(SIMILAR_DIGITS[Number(digit)] ?? '')].map(similarDigit =>
      Number(digits.slice(0, index) + similarDigit + digits.slice(index + 1)),
    ),
  );
}
