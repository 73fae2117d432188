import {DIGIT_HOMOPHONES, matchCardinal, parseNumberWord} from '../numberWords';
import {createPhraseMatcher, STOP_WORDS} from '../phrases';
import {getWord, type Match, type Token} from '../tokens';
import {matchLetterHomophone, matchLetterWord} from './letterWords';

/** The upper-case characters that some tokens can stand for. */
export interface Spelling extends Match<string> {
  /** How many of the tokens could be ordinary words instead. */
  ambiguity: number;
}

const matchRepeatCount = createPhraseMatcher({
  '2': 'double',
  '3': 'triple, treble',
  '4': 'quadruple',
});
const matchExampleLink = createPhraseMatcher({
  certain: 'for, as in, like',
  misheard: 'four, 4',
});

/** Letters and digits as a recognizer writes them, with its separators: `AB12`, `75,521`, `10:45`. */
const WRITTEN_CODE_PATTERN = /^[a-z\d][a-z\d.,:/-]*$/;
const MAX_LETTER_GROUP_LENGTH = 3;

/** Lists the readings of the tokens at `index`, most likely first. */
export function listSpellings(
  tokens: readonly Token[],
  index: number,
): Spelling[] {
  const spellings = listSingleSpellings(tokens, index);
  const repeat = matchRepeatCount(tokens, index);
  if (!repeat) {
    return spellings;
  }
  // Only the first character repeats, because a recognizer writes "double four seven" as "double 47".
  const repeatedSpellings = listSingleSpellings(tokens, repeat.endIndex).map(
    ({value, ...spelling}) => ({
      ...spelling,
      value: value.charAt(0).repeat(Number(repeat.value)) + value.slice(1),
    }),
  );
  const letterW = repeatedSpellings
    .filter(({value}) => value === 'UU' && getWord(tokens, index + 1) === 'u')
    .map(spelling => ({...spelling, value: 'W'}));
  return [...spellings, ...repeatedSpellings, ...letterW];
}

function listSingleSpellings(
  tokens: readonly Token[],
  index: number,
): Spelling[] {
  const writtenCode = matchWrittenCode(tokens, index);
  const certainMatches = [
    matchLetterWithExample(tokens, index),
    ...(writtenCode && writtenCode.value.length > 1
      ? [writtenCode]
      : [matchLetterWord(tokens, index) ?? writtenCode]),
    ...listNumberReadings(tokens, index),
  ].filter(match => match !== null);
  const ambiguousMatches = writtenCode
    ? []
    : [
        matchLetterHomophone(tokens, index),
        matchDigitHomophone(tokens, index),
        matchLetterGroup(tokens, index),
      ].filter(match => match !== null);

  return [
    ...certainMatches.map(match => ({...match, ambiguity: 0})),
    ...ambiguousMatches.map(match => ({...match, ambiguity: 1})),
  ];
}

/** Matches "B for Bravo" or "M as in mother". */
function matchLetterWithExample(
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
function matchWrittenCode(
  tokens: readonly Token[],
  index: number,
): Match<string> | null {
  const word = getWord(tokens, index);
  const value = word.toUpperCase();
  const isCode =
    word.length === 1
      ? !STOP_WORDS.has(word)
      : tokens[index]?.text === value || /\d|^.[.-].\b|^[^aeiouy]+$/.test(word);
  return isCode && WRITTEN_CODE_PATTERN.test(word)
    ? {value: value.replace(/[.,:]/g, ''), endIndex: index + 1}
    : null;
}

/** "Twenty four" is 24, but it is also how M20 4AB continues. */
function listNumberReadings(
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
  if (value < 20 || value > 99) {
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

function matchDigitHomophone(
  tokens: readonly Token[],
  index: number,
): Match<string> | null {
  const numberWord = DIGIT_HOMOPHONES.get(getWord(tokens, index));
  return numberWord
    ? {value: String(parseNumberWord(numberWord)), endIndex: index + 1}
    : null;
}

/** Matches letters that the recognizer wrote as a word, such as "cde" or "Cat". */
function matchLetterGroup(
  tokens: readonly Token[],
  index: number,
): Match<string> | null {
  const word = getWord(tokens, index);
  const isLastWord = ['', 'to'].includes(getWord(tokens, index + 1));
  const isLetterGroup =
    /^[a-z]{2,}$/.test(word) &&
    word.length <= MAX_LETTER_GROUP_LENGTH &&
    parseNumberWord(word) === null &&
    (!STOP_WORDS.has(word) || (isLastWord && word !== 'oh'));
  return isLetterGroup
    ? {value: word.toUpperCase(), endIndex: index + 1}
    : null;
}
