import {
  DIGIT_HOMOPHONES,
  hasTensWord,
  matchCardinal,
  parseNumberWord,
} from '../numberWords';
import {createPhraseMatcher, STOP_WORDS} from '../phrases';
import {getWord, type Match, type Token} from '../tokens';
import {matchLetterHomophone, matchLetterWord} from './letterWords';

const matchExampleLink = createPhraseMatcher({
  certain: 'for, as in, like',
  misheard: 'four, 4',
});

/** Letters and digits as a recognizer writes them, with its separators: `AB12`, `75,521`, `10:45`. */
const WRITTEN_CODE_PATTERN = /^[a-z\d][a-z\d.,:/-]*$/;
/** Has a digit, has single letters joined as in `s.f`, or has no vowel. */
const NON_WORD_PATTERN = /\d|^.[.-].\b|^[^aeiouy]+$/;
const MAX_LETTER_GROUP_LENGTH = 3;

/** Matches "B for Bravo" or "M as in mother". */
export function matchLetterWithExample(
  tokens: readonly Token[],
  index: number,
): Match<string> | null {
  const link = matchExampleLink(tokens, index + 1);
  if (!link) {
    return null;
  }
  const letters =
    matchLetterWord(tokens, index) ??
    matchWrittenCode(tokens, index) ??
    matchLetterHomophone(tokens, index);
  const example =
    matchLetterWord(tokens, link.endIndex) ??
    (link.value === 'certain' ? matchInitial(tokens, link.endIndex) : null);
  return example && letters?.value.endsWith(example.value)
    ? {value: letters.value, endIndex: example.endIndex}
    : null;
}

function matchInitial(
  tokens: readonly Token[],
  index: number,
): Match<string> | null {
  const word = getWord(tokens, index);
  return /^[a-z]{3}/.test(word) && parseNumberWord(word) === null
    ? {value: word.charAt(0).toUpperCase(), endIndex: index + 1}
    : null;
}

/** Matches a token that cannot be an ordinary word. */
export function matchWrittenCode(
  tokens: readonly Token[],
  index: number,
): Match<string> | null {
  const word = getWord(tokens, index);
  const value = word.toUpperCase();
  const isCode =
    word.length === 1
      ? !STOP_WORDS.has(word)
      : tokens[index]?.text === value || NON_WORD_PATTERN.test(word);
  return isCode && WRITTEN_CODE_PATTERN.test(word)
    ? {value: value.replace(/[.,:]/g, ''), endIndex: index + 1}
    : null;
}

/** "Twenty four" is 24, but it is also how M20 4AB continues. */
export function listNumberReadings(
  tokens: readonly Token[],
  index: number,
): Match<string>[] {
  if (getWord(tokens, index) === 'oh') {
    return [{value: '0', endIndex: index + 1}];
  }
  const cardinal = matchCardinal(tokens, index);
  if (!cardinal) {
    return [];
  }
  const {value, endIndex} = cardinal;
  const reading = {value: String(value), endIndex};
  if (!hasTensWord(value)) {
    return [reading];
  }
  const units = value % 10;
  if (units > 0) {
    return [reading, {value: `${value - units}${units}`, endIndex}];
  }
  const misheardUnits = matchDigitHomophone(tokens, endIndex);
  return misheardUnits
    ? [
        reading,
        {...misheardUnits, value: `${value / 10}${misheardUnits.value}`},
      ]
    : [reading];
}

export function matchDigitHomophone(
  tokens: readonly Token[],
  index: number,
): Match<string> | null {
  const numberWord = DIGIT_HOMOPHONES.get(getWord(tokens, index));
  return numberWord
    ? {value: String(parseNumberWord(numberWord)), endIndex: index + 1}
    : null;
}

/** Matches letters that the recognizer wrote as a word, such as "cde" or "Cat". */
export function matchLetterGroup(
  tokens: readonly Token[],
  index: number,
): Match<string> | null {
  const word = getWord(tokens, index);
  const nextWord = getWord(tokens, index + 1);
  // A stop word can only start a value ("so 14 3TJ") or end it ("BT10 the").
  const isFirstGroup =
    word.length === 2 &&
    (/^\d/.test(nextWord) || parseNumberWord(nextWord) !== null);
  const isLastGroup = nextWord === '' || nextWord === 'to';
  const isLetterGroup =
    /^[a-z]{2,}$/.test(word) &&
    word.length <= MAX_LETTER_GROUP_LENGTH &&
    parseNumberWord(word) === null &&
    word !== 'oh' &&
    (!STOP_WORDS.has(word) || isFirstGroup || isLastGroup);
  return isLetterGroup
    ? {value: word.toUpperCase(), endIndex: index + 1}
    : null;
}
