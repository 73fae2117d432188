import {createWordSet} from '../../formats/wordSet';
import {MISHEARD_TO_WORDS} from '../numberWords';
import {getWord, type Match, type Token} from '../tokens';
import {matchPlace} from './places';
import {matchUnit} from './units';

const ORIGIN_WORDS = createWordSet('from left leaving departing');
const DESTINATION_WORDS = createWordSet('to into towards too');
const DIRECTION_WORDS = createWordSet('back up down over out');

/** Matches "from Leeds". */
export function matchOrigin(
  tokens: readonly Token[],
  index: number,
): Match<string> | null {
  if (!ORIGIN_WORDS.has(getWord(tokens, index))) {
    return null;
  }
  return matchPlace(tokens, index + 1);
}

/** Matches "Leeds" in "train Leeds to York". */
export function matchImplicitOrigin(
  tokens: readonly Token[],
  index: number,
): Match<string> | null {
  const place = matchPlace(tokens, index);
  if (!place || tokens[place.endIndex - 1]?.endsClause) {
    return null;
  }
  const hasDirection = DIRECTION_WORDS.has(getWord(tokens, place.endIndex));
  const nextIndex = place.endIndex + (hasDirection ? 1 : 0);
  return matchDestination(tokens, nextIndex, true) ? place : null;
}

/** Matches "to York", or "2 York" if it `followsOrigin`. */
export function matchDestination(
  tokens: readonly Token[],
  index: number,
  followsOrigin: boolean,
): Match<string> | null {
  const word = getWord(tokens, index);
  return DESTINATION_WORDS.has(word) ||
    (followsOrigin &&
      MISHEARD_TO_WORDS.has(word) &&
      !matchUnit(tokens, index + 1))
    ? matchPlace(tokens, index + 1)
    : null;
}

/** Matches "home" in "train home". */
export function matchImplicitDestination(
  tokens: readonly Token[],
  index: number,
): Match<string> | null {
  return getWord(tokens, index) === 'home' ? matchPlace(tokens, index) : null;
}
