import {TEXT_LIMITS} from '@/shared/lib/textLimits';
import {parsePostcode} from '@contract/postcode';
import {createWordSet} from '../../formats/wordSet';
import {findCorrectionEnd} from '../corrections';
import {STOP_WORDS} from '../phrases';
import {
  getWord,
  isCapitalized,
  type Match,
  skipWords,
  type Token,
} from '../tokens';
import {COST_WORDS, matchExplicitCost} from './costs';
import {matchDistance} from './distances';
import {ARTICLES, matchMode} from './modes';
import {matchNumberPair} from './numberPairs';
import {matchNumber} from './numbers';
import {matchUnit} from './units';

const MAX_PLACE_WORD_COUNT = 7;

const NON_PLACE_WORDS = new Set([
  ...STOP_WORDS,
  ...COST_WORDS,
  ...createWordSet(`
    single return one-way off-peak peak advance anytime first standard ticket cash card contactless free receipt distance
    leg journey trip ride travel travelled travelling heading headed caught left leaving arrived arriving
    departing changing change pick collect drop deliver catch meet see find pay buy save claim make ask check
    add log only nearly almost straight down last earlier morning afternoon evening instead mode
    monday tuesday wednesday thursday friday saturday sunday
  `),
]);

/** Inside a name, as in Stoke on Trent and Isle of Wight. */
const JOINING_WORDS = createWordSet('on upon under in le de of and the super');
const RIVER_NAMES = createWordSet(
  'trent thames tees tyne avon wye sea furness',
);
/** A number after one of these is part of the name. */
const NUMBERED_NOUNS = createWordSet(
  'terminal junction unit gate platform zone',
);
const STREET_TYPES = createWordSet('Drive Walk Ferry');
const COMMON_NOUNS = createWordSet('station bus train coach railway');

/** Matches the name of a place, without its leading article. */
export function matchPlace(
  tokens: readonly Token[],
  index: number,
): Match<string> | null {
  const startIndex = ARTICLES.has(getWord(tokens, index)) ? index + 1 : index;
  let endIndex = startIndex;
  while (endIndex - startIndex < MAX_PLACE_WORD_COUNT) {
    const isFirstWord = endIndex === startIndex;
    const wordIndex = isFirstWord
      ? endIndex
      : skipJoiningWords(tokens, endIndex);
    if (!isPlaceWord(tokens, wordIndex, isFirstWord)) {
      break;
    }
    endIndex = wordIndex + 1;
    if (tokens[wordIndex]?.endsClause) {
      break;
    }
  }
  const place = formatPlace(tokens.slice(startIndex, endIndex));
  return place === '' || place.length > TEXT_LIMITS.addressLine
    ? null
    : {value: place, endIndex};
}

function skipJoiningWords(tokens: readonly Token[], index: number): number {
  const nextIndex = skipWords(tokens, index, JOINING_WORDS);
  const continuesName =
    (isCapitalized(tokens[nextIndex]) && !matchMode(tokens, nextIndex)) ||
    RIVER_NAMES.has(getWord(tokens, nextIndex));
  return continuesName ? nextIndex : index;
}

function isPlaceWord(
  tokens: readonly Token[],
  index: number,
  isFirstWord: boolean,
): boolean {
  const token = tokens[index];
  if (
    !token ||
    !/[a-z\d&]/.test(token.word) ||
    NON_PLACE_WORDS.has(token.word) ||
    findCorrectionEnd(tokens, index) !== null ||
    matchExplicitCost(tokens, index) ||
    matchDistance(tokens, index)
  ) {
    return false;
  }
  if (matchMode(tokens, index)) {
    return !isFirstWord && STREET_TYPES.has(token.text);
  }
  const pair = matchNumberPair(tokens, index);
  const number = pair ?? matchNumber(tokens, index);
  if (!number) {
    return true;
  }
  // Terminal 5, or Seven Sisters.
  return isFirstWord
    ? !pair &&
        isCapitalized(tokens[number.endIndex]) &&
        !matchUnit(tokens, number.endIndex)
    : NUMBERED_NOUNS.has(getWord(tokens, index - 1));
}

/** Keeps the recognizer's capitals, and adds them if it gave none. */
function formatPlace(tokens: readonly Token[]): string {
  const hasCapitals = tokens.some(isCapitalized);
  const place = tokens
    .map(({text}, index) => {
      const keepsCase =
        index > 0 &&
        (hasCapitals || JOINING_WORDS.has(text) || COMMON_NOUNS.has(text));
      return keepsCase ? text : text.charAt(0).toUpperCase() + text.slice(1);
    })
    .join(' ');
  return parsePostcode(place) ?? place;
}
