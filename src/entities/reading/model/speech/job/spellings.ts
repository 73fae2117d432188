import {createPhraseMatcher} from '../phrases';
import {getWord, type Match, type Token} from '../tokens';
import {matchLetterHomophone, matchLetterWord} from './letterWords';
import {
  listNumberReadings,
  matchDigitHomophone,
  matchLetterGroup,
  matchLetterWithExample,
  matchWrittenCode,
} from './spellingMatchers';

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
