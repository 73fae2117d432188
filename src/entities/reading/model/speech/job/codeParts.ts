import {findCorrectionEnd} from '../corrections';
import {DIGIT_HOMOPHONES} from '../numberWords';
import {createPhraseMatcher, STOP_WORDS} from '../phrases';
import {getWord, type Token} from '../tokens';
import {listSpellings, type Spelling} from './spellings';

const matchSeparator = createPhraseMatcher({
  '-': 'dash, hyphen, minus, -, –',
  '/': 'slash, forward slash, stroke, oblique, /',
});

/** A shorter start is not taken for a whole code, so "7 B42QX" does not end before a postcode. */
const MIN_COMPLETE_LENGTH = 3;

/** Whether a registration or a postcode starts at `index`. */
export type ValuePredicate = (index: number) => boolean;

/** Whether the recognizer wrote `token` as a whole code, such as `44719`, and not as part of one. */
export function isWrittenWhole(token: Token | undefined): boolean {
  return (
    token !== undefined &&
    token.word.length > MIN_COMPLETE_LENGTH &&
    /\d/.test(token.word)
  );
}

/** Matches the next characters of `code`, or returns null at its end. */
export function matchCodePart(
  tokens: readonly Token[],
  index: number,
  code: string,
  startsOtherValue: ValuePredicate,
): Spelling | null {
  const previousToken = tokens[index - 1];
  const canEnd = /\d/.test(code) && code.length >= MIN_COMPLETE_LENGTH;
  if (
    findCorrectionEnd(tokens, index) !== null ||
    (canEnd && isWrittenWhole(previousToken) && previousToken?.endsClause) ||
    (canEnd && startsOtherValue(index))
  ) {
    return null;
  }
  const separator = code === '' ? null : matchSeparator(tokens, index);
  if (separator) {
    return {...separator, ambiguity: 1};
  }
  const [spelling, alternative] = listSpellings(tokens, index);
  if (!spelling) {
    return null;
  }
  // "Forty for" is 44 wherever "for" alone would be 4.
  if (
    alternative?.endIndex === spelling.endIndex + 1 &&
    DIGIT_HOMOPHONES.has(getWord(tokens, spelling.endIndex)) &&
    continuesCode(tokens, alternative.endIndex, startsOtherValue)
  ) {
    return alternative;
  }
  if (spelling.ambiguity === 0 && !isWrittenWhole(previousToken)) {
    return spelling;
  }
  const isFollowedByPhrase =
    spelling.ambiguity === 0 &&
    STOP_WORDS.has(getWord(tokens, spelling.endIndex)) &&
    !startsOtherValue(spelling.endIndex);
  const isPartOfCode =
    canBeSpelled(tokens, index, spelling, code) &&
    (isFollowedByPhrase ||
      continuesCode(tokens, spelling.endIndex, startsOtherValue));
  return isPartOfCode ? spelling : null;
}

/** Rules out the ordinary words in "44719 for BCA", "44719 BMW" and "job at". */
function canBeSpelled(
  tokens: readonly Token[],
  index: number,
  spelling: Spelling,
  code: string,
): boolean {
  const word = getWord(tokens, index);
  const isLastWord = spelling.endIndex === tokens.length;
  const isLetterGroup =
    /^[a-z]{2,}$/.test(word) && spelling.value === word.toUpperCase();
  if (isLetterGroup) {
    const isSuffix = isLastWord && word.length === 2;
    return !STOP_WORDS.has(word) && (isSuffix || !/\d/.test(code));
  }
  return (
    spelling.ambiguity === 0 || isLastWord || !isWrittenWhole(tokens[index - 1])
  );
}

/** Whether the tokens from `index` are more of the code, a correction of it, or nothing. */
function continuesCode(
  tokens: readonly Token[],
  index: number,
  startsOtherValue: ValuePredicate,
): boolean {
  const [spelling] = listSpellings(tokens, index);
  const isSpelled = spelling?.ambiguity === 0 || spelling?.value.length === 1;
  return (
    index === tokens.length ||
    findCorrectionEnd(tokens, index) !== null ||
    matchSeparator(tokens, index) !== null ||
    (isSpelled && !startsOtherValue(index))
  );
}
