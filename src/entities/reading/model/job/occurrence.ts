import {sumBy} from '@/shared/lib/array';
import {type FormatMatch, getMatchScore} from '../formats/shape';
import type {Span} from '../layout/span';
import {type Evidence, FULL_LEGIBILITY} from '../ranking';

/** A span that matches an identifier's format. Its own `FormatMatch` fields are those of the best match. */
export interface Occurrence extends Span, FormatMatch {
  /** Best first. */
  matches: FormatMatch[];
  /** From 0 to 1: how far its word boundaries, spaces and case are those of an identifier. */
  typography: number;
}

/** One common repair keeps a value above HIGH_CONFIDENCE. Several, or a doubtful boundary, do not. */
const LEGIBILITY_EXPONENT = 0.04;
/** Favors the best match of an occurrence, so that only a close rival takes a share of its odds. */
const SHARE_EXPONENT = 3;
const MIN_MATCH_SHARE = 0.05;

/** From 0 to 1: how much the text looks like an identifier, whatever its context. */
export function getQuality(occurrence: Occurrence): number {
  return getMatchScore(occurrence) * occurrence.typography;
}

/** Divides `odds` among the values that the occurrence may stand for. */
export function createEvidence(
  {cell, start, end, matches, typography}: Occurrence,
  odds: number,
): Evidence<string>[] {
  const getWeight = (match: FormatMatch): number =>
    getMatchScore(match) ** SHARE_EXPONENT;
  const totalWeight = sumBy(matches, getWeight);
  return matches
    .filter(match => getWeight(match) >= MIN_MATCH_SHARE * totalWeight)
    .map(match => ({
      cell,
      start,
      end,
      value: match.value,
      odds: (odds * getWeight(match)) / totalWeight,
      legibility:
        FULL_LEGIBILITY *
        (match.similarity * typography) ** LEGIBILITY_EXPONENT,
    }));
}
