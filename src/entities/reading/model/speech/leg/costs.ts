import {createWordSet} from '../../formats/wordSet';
import {createPhraseMatcher} from '../phrases';
import {getWord, type Match, type Token} from '../tokens';
import {matchDistance} from './distances';
import {matchClockTime, matchNumberPair} from './numberPairs';
import {matchDigits, matchNumber} from './numbers';
import {matchUnit} from './units';

const PENCE_PER_POUND = 100;

/** After one of these, a number without a unit is in pounds. */
export const COST_WORDS = createWordSet(
  'cost costs costing fare fair price paid spent charged total',
);
const COST_LINKING_WORDS = createWordSet('me us was is of about around');
/** In tokens. Enough for "cost me about twelve". */
const MAX_COST_WORD_DISTANCE = 3;

const matchBanknote = createPhraseMatcher({
  '500': 'a fiver, fiver, a fiverr, fiverr',
  '1000': 'a tenner, tenner, a tenor, a tena',
});

/** Matches an amount that names its currency, such as "£12.40", "a fiver" or "eighty p", in pence. */
export function matchExplicitCost(
  tokens: readonly Token[],
  index: number,
): Match<number> | null {
  const banknote = matchBanknote(tokens, index);
  if (banknote) {
    return {...banknote, value: Number(banknote.value)};
  }
  const pounds = matchPounds(tokens, index);
  if (!pounds) {
    return matchPenceOnly(tokens, index);
  }
  const pence = Number.isInteger(pounds.value)
    ? matchTrailingPence(tokens, pounds.endIndex)
    : null;
  return {
    value: convertToPence(pounds.value) + (pence?.value ?? 0),
    endIndex: (pence ?? pounds).endIndex,
  };
}

/** Matches "seven sixty", or a number after a word such as "cost", in pence. */
export function matchImplicitCost(
  tokens: readonly Token[],
  index: number,
): Match<number> | null {
  const pair = matchNumberPair(tokens, index);
  const pounds = pair
    ? {...pair, value: Number(`${pair.value.major}.${pair.value.minor}`)}
    : matchNumber(tokens, index);
  if (!pounds || !(pair || followsCostWord(tokens, index))) {
    return null;
  }
  const unit = matchUnit(tokens, pounds.endIndex);
  return !unit || unit.value === 'pounds' || unit.value === 'pence'
    ? {value: convertToPence(pounds.value), endIndex: (unit ?? pounds).endIndex}
    : null;
}

/** Matches the lone number in "twelve pounds, sorry, thirteen" or "twelve pounds forty, sorry, fifty". */
export function matchCorrectedCost(
  tokens: readonly Token[],
  index: number,
  previousPence: number,
): Match<number> | null {
  const number = matchNumber(tokens, index);
  if (!number) {
    return null;
  }
  const oddPence = previousPence % PENCE_PER_POUND;
  const replacesPence =
    oddPence > 0 &&
    Number.isInteger(number.value) &&
    number.value < PENCE_PER_POUND;
  const value = replacesPence
    ? previousPence - oddPence + number.value
    : convertToPence(number.value);
  return {...number, value};
}

function matchPounds(
  tokens: readonly Token[],
  index: number,
): Match<number> | null {
  const word = getWord(tokens, index);
  if (tokens[index]?.text === 'pound' && matchDigits(tokens, index + 1)) {
    return {value: 1, endIndex: index + 1};
  }
  const hasSymbol = word === '£';
  const count =
    matchNumber(tokens, hasSymbol ? index + 1 : index) ??
    (word === 'a' ? {value: 1, endIndex: index + 1} : null);
  if (!count) {
    return null;
  }
  const unit = matchUnit(tokens, count.endIndex);
  if (unit?.value === 'pounds') {
    return {...count, endIndex: unit.endIndex};
  }
  return hasSymbol ? count : null;
}

function matchPenceOnly(
  tokens: readonly Token[],
  index: number,
): Match<number> | null {
  const digits = matchDigits(tokens, index);
  const unit = digits && matchUnit(tokens, digits.endIndex);
  return digits && unit?.value === 'pence'
    ? {value: Number(digits.value), endIndex: unit.endIndex}
    : null;
}

/** A number after the pounds is the pence, unless it starts another quantity. */
function matchTrailingPence(
  tokens: readonly Token[],
  index: number,
): Match<number> | null {
  const startIndex = getWord(tokens, index) === 'and' ? index + 1 : index;
  const digits = matchDigits(tokens, startIndex);
  if (!digits || Number(digits.value) >= PENCE_PER_POUND) {
    return null;
  }
  const needsUnit =
    tokens[index - 1]?.endsClause ||
    matchUnit(tokens, digits.endIndex) ||
    matchDistance(tokens, startIndex) ||
    matchClockTime(tokens, startIndex);
  return needsUnit
    ? matchPenceOnly(tokens, startIndex)
    : {...digits, value: Number(digits.value)};
}

function followsCostWord(tokens: readonly Token[], index: number): boolean {
  const previousWord = tokens
    .slice(Math.max(0, index - MAX_COST_WORD_DISTANCE), index)
    .filter(({word}) => !COST_LINKING_WORDS.has(word))
    .at(-1)?.word;
  return COST_WORDS.has(previousWord ?? '');
}

function convertToPence(pounds: number): number {
  return Math.round(pounds * PENCE_PER_POUND);
}
