import {parseDecimalDigits} from '@/shared/lib/decimal';
import {createWordSet} from '../../formats/wordSet';
import {matchCardinal} from '../numberWords';
import {createPhraseMatcher} from '../phrases';
import {getWord, type Match, type Token} from '../tokens';

const ZERO_WORDS = createWordSet('oh o');
const MAX_FRACTION_DIGIT_COUNT = 2;

const matchFractionPhrase = createPhraseMatcher({
  '0.25':
    'and a quarter, a quarter of a, quarter of a, a quarter, quarter, 1/4, 1/4 of a',
  '0.5':
    'and a half, and half, half a, half of a, a half, half, 1/2, and 1/2, 1/2 a, ½',
  '0.75':
    'and three quarters, three quarters of a, three-quarters of a, 3/4, 3/4 of a',
});

export function matchFraction(
  tokens: readonly Token[],
  index: number,
): Match<number> | null {
  const fraction = matchFractionPhrase(tokens, index);
  return fraction && {...fraction, value: Number(fraction.value)};
}

/** Matches a whole number as its digits, which keep a leading zero: "oh five" is `05`. */
export function matchDigits(
  tokens: readonly Token[],
  index: number,
): Match<string> | null {
  const word = getWord(tokens, index);
  if (/^\d+$/.test(word)) {
    return {value: word, endIndex: index + 1};
  }
  const leadingZero = ZERO_WORDS.has(word) ? '0' : '';
  const cardinal = matchCardinal(tokens, index + leadingZero.length);
  return cardinal && {...cardinal, value: leadingZero + cardinal.value};
}

/** Matches "84.3", "eighty four point three", "two and a half" or "half a". */
export function matchNumber(
  tokens: readonly Token[],
  index: number,
): Match<number> | null {
  const fractionOnly =
    matchFraction(tokens, index) ?? matchDecimalPlaces(tokens, index);
  const whole = matchFigures(tokens, index) ?? matchCardinal(tokens, index);
  if (fractionOnly || !whole) {
    return fractionOnly;
  }
  const fraction =
    matchDecimalPlaces(tokens, whole.endIndex) ??
    matchFraction(tokens, whole.endIndex);
  return fraction ? {...fraction, value: whole.value + fraction.value} : whole;
}

function matchFigures(
  tokens: readonly Token[],
  index: number,
): Match<number> | null {
  const digits = parseDecimalDigits(getWord(tokens, index));
  return (
    digits && {
      value: Number(`${digits.integer}.${digits.fraction}`),
      endIndex: index + 1,
    }
  );
}

function matchDecimalPlaces(
  tokens: readonly Token[],
  index: number,
): Match<number> | null {
  if (getWord(tokens, index) !== 'point') {
    return null;
  }
  let digits = '';
  let endIndex = index + 1;
  while (digits.length < MAX_FRACTION_DIGIT_COUNT) {
    const next = matchDigits(tokens, endIndex);
    if (!next) {
      break;
    }
    digits += next.value;
    endIndex = next.endIndex;
  }
  return digits === '' ? null : {value: Number(`0.${digits}`), endIndex};
}
