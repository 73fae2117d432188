import {doSpansOverlap} from '../layout/span';
import {
  type IdentifierFormat,
  matchText,
  MIN_DELIMITED_SCORE,
} from './matchText';
import {getQuality, type Occurrence} from './occurrence';
import {BOUNDARY_SCORES, type SearchText} from './searchText';

/** The least product of the scores of two boundaries, if one is inside a word. */
const MIN_EMBEDDED_SCORE = BOUNDARY_SCORES.caseChange * BOUNDARY_SCORES.none;
const MIN_QUALITY = 0.002;
/** Makes a match outrank an equally good part of itself. */
const LENGTH_BONUS = 2.2;
/** Makes "DVO9R HT" one registration with a misplaced space, and not a shorter one with two stray letters. */
const WHOLE_CELL_BONUS = 2;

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

function getRank(occurrence: Occurrence): number {
  const {cell, start, end, value} = occurrence;
  return (
    getQuality(occurrence) *
    LENGTH_BONUS ** value.length *
    (end - start === cell.text.length ? WHOLE_CELL_BONUS : 1)
  );
}
