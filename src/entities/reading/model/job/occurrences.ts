import {sumBy} from '@/shared/lib/array';
import {type FormatMatch, getMatchScore} from '../formats/shape';
import {findNextLine} from '../layout/neighbors';
import type {Cell, Page} from '../layout/page';
import {doSpansOverlap, type Span} from '../layout/span';
import {
  classifyCharacters,
  getWordBoundary,
  type WordBoundary,
} from '../layout/wordBoundary';
import {type Evidence, FULL_LEGIBILITY} from '../ranking';

export interface IdentifierFormat {
  /** Lengths without spaces. */
  minLength: number;
  maxLength: number;
  /** The least length at which a match may start or end inside a word. */
  minEmbeddedLength: number;
  /** A quick test that rejects most text before `match` runs. */
  filterPattern: RegExp;
  match(text: string): FormatMatch[];
  /** From 0 to 1: how well the spaces in `text` suit `value`. */
  scoreSpacing(text: string, value: string): number;
}

/** A span that matches an identifier's format. Its own `FormatMatch` fields are those of the best match. */
export interface Occurrence extends Span, FormatMatch {
  /** Best first. */
  matches: FormatMatch[];
  /** From 0 to 1: how far its word boundaries, spaces and case are those of an identifier. */
  typography: number;
}

const BOUNDARY_SCORES: Record<WordBoundary, number> = {
  separator: 1,
  caseChange: 0.7,
  digitChange: 0.12,
  none: 0.12,
};
const MIN_EMBEDDED_SCORE = BOUNDARY_SCORES.caseChange * BOUNDARY_SCORES.none;
const MIN_DELIMITED_SCORE = BOUNDARY_SCORES.caseChange ** 2;
const MIN_QUALITY = 0.002;
/** Makes a match outrank an equally good part of itself. */
const LENGTH_BONUS = 1.6;
const LEGIBILITY_EXPONENT = 0.04;

const TYPED_LOWER_CASE_SCORE = 0.6;
/** Lower-case letters that have the shape of their capital or of a digit. */
const CASELESS_LETTER_PATTERN = /[cijklopsuvwxyz]/g;
const CASELESS_LETTER_SCORE = 0.7;
const LOWER_CASE_LETTER_SCORE = 0.12;
/** The short last group of an identifier that was wrapped to the next line. */
const WRAPPED_GROUP_PATTERN = /^[A-Za-z\d]{3,4}(?![A-Za-z\d])|^\d[A-Z]{2}/;

/** Finds the best non-overlapping matches of `format` on the page, in reading order. */
export function findOccurrences(
  page: Page,
  format: IdentifierFormat,
): Occurrence[] {
  return page.cells.flatMap(cell => {
    if (!/\d|[A-Z]{2}/.test(cell.text)) {
      return [];
    }
    const selected: Occurrence[] = [];
    const occurrences = listOccurrences(page, cell, format).sort(
      (first, second) => getRank(second) - getRank(first),
    );
    for (const occurrence of occurrences) {
      if (!selected.some(other => doSpansOverlap(occurrence, other))) {
        selected.push(occurrence);
      }
    }
    return selected.sort((first, second) => first.start - second.start);
  });
}

/** From 0 to 1: how much the text looks like an identifier, whatever its context. */
export function getQuality(occurrence: Occurrence): number {
  return (
    getMatchScore(occurrence) * occurrence.similarity * occurrence.typography
  );
}

/** Divides `odds` among the values that the occurrence may stand for. */
export function createEvidence(
  {cell, start, end, matches, typography}: Occurrence,
  odds: number,
): Evidence<string>[] {
  const getWeight = (match: FormatMatch): number => getMatchScore(match) ** 2;
  const totalWeight = sumBy(matches, getWeight);
  return matches.map(match => ({
    cell,
    start,
    end,
    value: match.value,
    odds: (odds * getWeight(match)) / totalWeight,
    legibility:
      FULL_LEGIBILITY * (match.similarity * typography) ** LEGIBILITY_EXPONENT,
  }));
}

function listOccurrences(
  page: Page,
  cell: Cell,
  format: IdentifierFormat,
): Occurrence[] {
  const wrappedGroup =
    WRAPPED_GROUP_PATTERN.exec(findNextLine(page, cell)?.text ?? '')?.[0] ?? '';
  const text = `${cell.text} ${wrappedGroup}`;
  const characterClasses = `${cell.characterClasses} ${classifyCharacters(wrappedGroup)}`;
  const indexes: number[] = [];
  const boundaryScores: number[] = [];
  for (let index = 0; index <= text.length; index++) {
    boundaryScores.push(
      BOUNDARY_SCORES[getWordBoundary(characterClasses, index)],
    );
    if (index < text.length && text[index] !== ' ') {
      indexes.push(index);
    }
  }

  const occurrences: Occurrence[] = [];
  indexes.forEach((start, position) => {
    const maxLength = Math.min(format.maxLength, indexes.length - position);
    for (
      let length = format.minLength;
      length <= maxLength && start < cell.text.length;
      length++
    ) {
      const end = (indexes[position + length - 1] ?? 0) + 1;
      const boundaryScore =
        (boundaryScores[start] ?? 0) * (boundaryScores[end] ?? 0);
      const mayBeEmbedded =
        length >= format.minEmbeddedLength && end <= cell.text.length;
      if (
        boundaryScore <
        (mayBeEmbedded ? MIN_EMBEDDED_SCORE : MIN_DELIMITED_SCORE)
      ) {
        continue;
      }
      const span = {cell, start, end: Math.min(end, cell.text.length)};
      const occurrence = matchSpan(
        span,
        text.slice(start, end),
        boundaryScore,
        format,
      );
      if (occurrence && getQuality(occurrence) >= MIN_QUALITY) {
        occurrences.push(occurrence);
      }
    }
  });
  return occurrences;
}

function matchSpan(
  span: Span,
  text: string,
  boundaryScore: number,
  format: IdentifierFormat,
): Occurrence | undefined {
  // Three lower-case letters beside a capital are a word.
  if (
    !format.filterPattern.test(text) ||
    (/[a-z]{3}/.test(text) && /[A-Z]/.test(text) && /[abd-hmnqrt]/.test(text))
  ) {
    return undefined;
  }
  const matches = format.match(text);
  const bestMatch = matches[0];
  return (
    bestMatch && {
      ...span,
      ...bestMatch,
      matches,
      typography:
        boundaryScore *
        format.scoreSpacing(text, bestMatch.value) *
        scoreCase(text, bestMatch),
    }
  );
}

function scoreCase(text: string, {similarity}: FormatMatch): number {
  if (!/[A-Z]/.test(text) && similarity === 1) {
    return TYPED_LOWER_CASE_SCORE;
  }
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
