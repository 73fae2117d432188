import {type FormatMatch, getMatchScore} from '../formats/shape';
import {doSpansOverlap} from '../layout/span';
import {getQuality, type Occurrence} from './occurrence';
import {BOUNDARY_SCORES, type SearchText} from './searchText';

interface IdentifierFormat {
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

const MIN_EMBEDDED_SCORE = BOUNDARY_SCORES.caseChange * BOUNDARY_SCORES.none;
const MIN_DELIMITED_SCORE = BOUNDARY_SCORES.caseChange ** 2;
/** With more repairs than this, a part of almost any word would match. */
const MIN_EMBEDDED_SIMILARITY = 0.65;
const MIN_QUALITY = 0.002;
/** Makes a match outrank an equally good part of itself. */
const LENGTH_BONUS = 2.2;

/** People type identifiers in lower case, but such text needs to fit the format well. */
const MIN_TYPED_MATCH_SCORE = 0.35;
const TYPED_LOWER_CASE_SCORE = 0.6;
/** Lower-case letters that have the shape of their capital or of a digit. */
const CASELESS_LETTER_PATTERN = /[cijklopsuvwxyz]/g;
const CASELESS_LETTER_SCORE = 0.7;
const LOWER_CASE_LETTER_SCORE = 0.05;
const MIN_CASE_SCORE = 0.04;
const NO_DIGIT_SCORE = 0.3;

/** Finds the best non-overlapping matches of `format`, in reading order. */
export function findOccurrences(
  searchTexts: readonly SearchText[],
  format: IdentifierFormat,
): Occurrence[] {
  return searchTexts.flatMap(searchText => {
    const occurrences = listOccurrences(searchText, format).sort(
      (first, second) => getRank(second) - getRank(first),
    );
    const selected: Occurrence[] = [];
    for (const occurrence of occurrences) {
      if (!selected.some(other => doSpansOverlap(occurrence, other))) {
        selected.push(occurrence);
      }
    }
    return selected.sort((first, second) => first.start - second.start);
  });
}

function listOccurrences(
  {cell, text, indexes, boundaryScores}: SearchText,
  format: IdentifierFormat,
): Occurrence[] {
  const cellLength = cell.text.length;
  const occurrences: Occurrence[] = [];
  indexes.forEach((start, position) => {
    const maxLength =
      start < cellLength
        ? Math.min(format.maxLength, indexes.length - position)
        : 0;
    for (let length = format.minLength; length <= maxLength; length++) {
      const end = (indexes[position + length - 1] ?? 0) + 1;
      const boundaryScore =
        (boundaryScores[start] ?? 0) * (boundaryScores[end] ?? 0);
      const mayBeEmbedded =
        length >= format.minEmbeddedLength && end <= cellLength;
      const match =
        boundaryScore >=
          (mayBeEmbedded ? MIN_EMBEDDED_SCORE : MIN_DELIMITED_SCORE) &&
        matchText(text.slice(start, end), boundaryScore, format);
      if (match) {
        occurrences.push({
          ...match,
          cell,
          start,
          end: Math.min(end, cellLength),
        });
      }
    }
  });
  return occurrences.filter(
    occurrence => getQuality(occurrence) >= MIN_QUALITY,
  );
}

function matchText(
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

function getRank(occurrence: Occurrence): number {
  return getQuality(occurrence) * LENGTH_BONUS ** occurrence.value.length;
}
