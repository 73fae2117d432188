import {compactIdentifier} from '@contract/identifier';
import {findCorrectionEnd} from '../corrections';
import {STOP_WORDS} from '../phrases';
import {getWord, type Match, type Token} from '../tokens';
import {listSpellings, type Spelling} from './spellings';
import type {SpokenFormat} from './spokenFormats';

/** Bounds the search, which would otherwise be exponential in the number of homophones. */
const BEAM_WIDTH = 8;
/** In tokens. Ranks a run that ends in the next phrase just below the same run without its last token. */
const NEXT_PHRASE_PENALTY = 1.5;

/** Each token is searched from many starts and for several formats. */
const continuationCache = new WeakMap<readonly Token[], Spelling[][]>();

/** Lists the readings of every run of spelled tokens from `startIndex`, shortest first. */
export function listRuns(
  tokens: readonly Token[],
  startIndex: number,
  maxLength: number,
): Spelling[] {
  const runs: Spelling[] = [];
  let beam: Spelling[] = [{value: '', endIndex: startIndex, ambiguity: 0}];
  while (beam.length > 0) {
    beam = beam
      .flatMap(run =>
        listContinuations(tokens, run.endIndex).map(next => ({
          value: run.value + next.value,
          endIndex: next.endIndex,
          ambiguity: run.ambiguity + next.ambiguity,
        })),
      )
      .filter(run => run.value.length <= maxLength)
      .slice(0, BEAM_WIDTH);
    runs.push(...beam);
  }
  return runs;
}

function listContinuations(
  tokens: readonly Token[],
  index: number,
): Spelling[] {
  const continuationsByIndex = continuationCache.get(tokens) ?? [];
  continuationCache.set(tokens, continuationsByIndex);
  continuationsByIndex[index] ??=
    findCorrectionEnd(tokens, index) === null
      ? listSpellings(tokens, index).map(spelling => ({
          ...spelling,
          value: compactIdentifier(spelling.value),
        }))
      : [];
  return continuationsByIndex[index];
}

/** Of the valid runs, prefers the one that reaches furthest, then the least ambiguous. */
export function selectBestRuns(
  tokens: readonly Token[],
  runs: readonly Spelling[],
  format: SpokenFormat,
): Match<string[]> | null {
  function compareRuns(first: Spelling, second: Spelling): number {
    return (
      getReach(tokens, second) - getReach(tokens, first) ||
      first.ambiguity - second.ambiguity
    );
  }

  const validRuns = runs
    .flatMap(run => {
      const value = format.parse(run);
      return value === null || isTruncated(tokens, run, format)
        ? []
        : {...run, value};
    })
    .sort(compareRuns);
  const [bestRun] = validRuns;
  if (!bestRun) {
    return null;
  }
  const bestRuns = validRuns.filter(run => compareRuns(bestRun, run) === 0);
  return {value: bestRuns.map(run => run.value), endIndex: bestRun.endIndex};
}

function getReach(tokens: readonly Token[], run: Spelling): number {
  return endsInNextPhrase(tokens, run)
    ? run.endIndex - NEXT_PHRASE_PENALTY
    : run.endIndex;
}

/** True for the "to" of "ABC 123 to Leeds". */
export function endsInNextPhrase(
  tokens: readonly Token[],
  run: Spelling,
): boolean {
  return (
    run.ambiguity > 0 &&
    run.endIndex < tokens.length &&
    STOP_WORDS.has(getWord(tokens, run.endIndex - 1))
  );
}

/** True for the "AB12" of "AB12 CD". */
function isTruncated(
  tokens: readonly Token[],
  run: Spelling,
  format: SpokenFormat,
): boolean {
  return (
    format.hasValidPrefixes === true &&
    run.value.length < format.maxLength &&
    listSpellings(tokens, run.endIndex)[0]?.ambiguity === 0
  );
}
