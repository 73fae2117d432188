import {convertToMiles, type DistanceUnit} from '@/shared/lib/distance';
import {parseNumberWord} from '../numberWords';
import {getWord, type Match, type Token} from '../tokens';
import {matchFraction, matchNumber} from './numbers';
import {matchUnit} from './units';

export function matchDistanceUnit(
  tokens: readonly Token[],
  index: number,
): Match<DistanceUnit> | null {
  const unit = matchUnit(tokens, index);
  return unit?.value === 'mi' || unit?.value === 'km'
    ? {value: unit.value, endIndex: unit.endIndex}
    : null;
}

/** Matches "3 miles", "ten km" or "a mile and a half", in miles. With `defaultUnit`, a number is enough. */
export function matchDistance(
  tokens: readonly Token[],
  index: number,
  defaultUnit?: DistanceUnit,
): Match<number> | null {
  const count =
    matchClippedHundreds(tokens, index) ??
    matchNumber(tokens, index) ??
    (getWord(tokens, index) === 'a' ? {value: 1, endIndex: index + 1} : null);
  if (!count) {
    return null;
  }
  const spokenUnit = matchDistanceUnit(tokens, count.endIndex);
  const unit = spokenUnit?.value ?? defaultUnit;
  if (!unit) {
    return null;
  }
  const {endIndex} = spokenUnit ?? count;
  const fraction =
    getWord(tokens, endIndex) === 'and'
      ? matchFraction(tokens, endIndex)
      : null;
  // Rounding removes the floating-point error of adding a fraction.
  const distance = Number((count.value + (fraction?.value ?? 0)).toFixed(2));
  return {
    value: convertToMiles(distance, unit),
    endIndex: fraction?.endIndex ?? endIndex,
  };
}

/** Matches "one twenty" for 120. */
function matchClippedHundreds(
  tokens: readonly Token[],
  index: number,
): Match<number> | null {
  const hundreds = parseNumberWord(getWord(tokens, index)) ?? 0;
  const remainder = parseNumberWord(getWord(tokens, index + 1)) ?? 0;
  return hundreds >= 1 &&
    hundreds <= 9 &&
    remainder >= 10 &&
    !tokens[index]?.endsClause
    ? {value: hundreds * 100 + remainder, endIndex: index + 2}
    : null;
}
