import {type FormatMatch, getMatchScore} from '../formats/shape';
import type {Occurrence} from './occurrence';
import {BOUNDARY_SCORES} from './searchText';

export interface IdentifierFormat {
  /** Lengths without spaces. */
  minLength: number;
  maxLength: number;
  /** The least length at which one end of a match may be inside a word. */
  minEmbeddedLength: number;
  /** A quick test that rejects most text before `match` runs. */
  filterPattern: RegExp;
  match(text: string): FormatMatch[];
  /** From 0 to 1: how well the spaces in `text` suit `value`. */
  scoreSpacing(text: string, value: string): number;
}

/** The least product of the scores of two boundaries, if neither is inside a word. */
export const MIN_DELIMITED_SCORE = BOUNDARY_SCORES.caseChange ** 2;
/** With more repairs than this, a part of almost any word would match. */
const MIN_EMBEDDED_SIMILARITY = 0.65;

/** People type identifiers in lower case, but such text needs to fit the format well. */
const MIN_TYPED_MATCH_SCORE = 0.35;
const TYPED_LOWER_CASE_SCORE = 0.6;
/** Lower-case letters that have the shape of their capital or of a digit. */
const CASELESS_LETTER_PATTERN = /[cijklopsuvwxyz]/g;
const CASELESS_LETTER_SCORE = 0.7;
const LOWER_CASE_LETTER_SCORE = 0.05;
const MIN_CASE_SCORE = 0.04;
const NO_DIGIT_SCORE = 0.3;

/** Matches the whole of `text` against `format`, and scores its typography. */
export function matchText(
  text: string,
  boundaryScore: number,
  format: IdentifierFormat,
): Omit<Occurrence, 'cell' | 'start' | 'end'> | undefined {
  if (!format.filterPattern.test(text)) {
    return undefined;
  }
  const isLowerCase = !/[A-Z]/.test(text);
  const mixedCaseScore = scoreMixedCase(text);
  const matches =
    isLowerCase || mixedCaseScore >= MIN_CASE_SCORE ? format.match(text) : [];
  const [bestMatch] = matches;
  if (
    !bestMatch ||
    (boundaryScore < MIN_DELIMITED_SCORE &&
      bestMatch.similarity < MIN_EMBEDDED_SIMILARITY)
  ) {
    return undefined;
  }
  const typography =
    boundaryScore *
    format.scoreSpacing(text, bestMatch.value) *
    (isLowerCase && getMatchScore(bestMatch) >= MIN_TYPED_MATCH_SCORE
      ? TYPED_LOWER_CASE_SCORE
      : mixedCaseScore) *
    (/\d/.test(text) ? 1 : NO_DIGIT_SCORE);
  return {...bestMatch, matches, typography};
}

function scoreMixedCase(text: string): number {
  const lowerCaseCount = text.match(/[a-z]/g)?.length ?? 0;
  const caselessCount = text.match(CASELESS_LETTER_PATTERN)?.length ?? 0;
  return (
    CASELESS_LETTER_SCORE ** caselessCount *
    LOWER_CASE_LETTER_SCORE ** (lowerCaseCount - caselessCount)
  );
}
