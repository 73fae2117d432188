import {createWordSet} from '../../formats/wordSet';
import {hasTensWord, parseNumberWord} from '../numberWords';
import {getWord, type Match, type Token} from '../tokens';
import {matchDistance} from './distances';
import {matchDigits} from './numbers';
import {matchUnit} from './units';

/** "Ten fifteen": either pounds and pence, or hours and minutes. */
interface NumberPair {
  major: string;
  minor: string;
}

const WORDS_BEFORE_TIME = createWordSet(`
  the at by until till from after before since left leaving leaves departing departed departs
  arrived arriving arrives due
`);
const WORDS_AFTER_TIME = createWordSet(
  'train bus coach flight ferry tram service departure this tonight',
);
const FARE_WORDS = createWordSet('fare fair ticket');
const MAX_HOUR = 23;
const MAX_MINUTE = 59;

/** Matches "seven sixty", "7 60", "7.60" or "7:60". */
export function matchNumberPair(
  tokens: readonly Token[],
  index: number,
): Match<NumberPair> | null {
  const [, major, minor] =
    /^(\d{1,3})[.:-](\d\d)$/.exec(getWord(tokens, index)) ?? [];
  if (major && minor) {
    return {value: {major, minor}, endIndex: index + 1};
  }
  const first = matchDigits(tokens, index);
  const second = first && matchMinorPart(tokens, first.endIndex);
  return (
    second && {
      value: {major: first.value, minor: second.value},
      endIndex: second.endIndex,
    }
  );
}

function matchMinorPart(
  tokens: readonly Token[],
  index: number,
): Match<string> | null {
  if (tokens[index - 1]?.endsClause) {
    return null;
  }
  if (matchDistance(tokens, index)) {
    // In "eight fifty three miles", only "three" can be the distance.
    const tens = parseNumberWord(getWord(tokens, index));
    return hasTensWord(tens) && matchDistance(tokens, index + 1)
      ? {value: String(tens), endIndex: index + 1}
      : null;
  }
  const digits = matchDigits(tokens, index);
  return digits?.value.length === 2 ? digits : null;
}

/** Matches a pair that its context shows to be a time of day: "the ten fifteen train". */
export function matchClockTime(
  tokens: readonly Token[],
  index: number,
): Match<NumberPair> | null {
  const pair = matchNumberPair(tokens, index);
  if (
    !pair ||
    Number(pair.value.major) > MAX_HOUR ||
    Number(pair.value.minor) > MAX_MINUTE
  ) {
    return null;
  }
  const nextWord = getWord(tokens, pair.endIndex);
  const unit = matchUnit(tokens, pair.endIndex);
  if (unit) {
    return unit.value === 'time' ? pair : null;
  }
  const namesService =
    WORDS_AFTER_TIME.has(nextWord) &&
    !tokens[pair.endIndex - 1]?.endsClause &&
    !FARE_WORDS.has(getWord(tokens, pair.endIndex + 1));
  const isDeparture =
    getWord(tokens, index).includes(':') && ['from', 'to'].includes(nextWord);
  const isTime =
    namesService ||
    isDeparture ||
    /^0\d/.test(pair.value.major) ||
    WORDS_BEFORE_TIME.has(getWord(tokens, index - 1));
  return isTime ? pair : null;
}
