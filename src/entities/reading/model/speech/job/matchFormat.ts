import {compactIdentifier} from '@contract/identifier';
import {findCorrectionEnd} from '../corrections';
import type {Match, Token} from '../tokens';
import {endsInNextPhrase, listRuns, selectBestRuns} from './spelledRuns';
import type {Spelling} from './spellings';
import {listSplices} from './splices';
import type {SpokenFormat} from './spokenFormats';

/** Bounds the work at each token, so that reading takes linear time. */
const MAX_CORRECTION_COUNT = 4;
/** After AB12 CDE, "AB13" and "13CDE" correct a part, although each is a valid registration. */
const RESTATEMENT_PATTERN = /^[A-Z0].{4}/;

/** Matches a spelled value of `format` and any corrections after it. Lists the equally good values. */
export function matchFormat(
  tokens: readonly Token[],
  startIndex: number,
  format: SpokenFormat,
): Match<string[]> | null {
  let match: Match<string[]> | null = null;
  let previousCharacters = '';
  let index: number | null = startIndex;

  for (
    let count = 0;
    count <= MAX_CORRECTION_COUNT && index !== null;
    count++
  ) {
    const runs = listRuns(tokens, index, format.maxLength);
    const attempt = selectBestRuns(
      tokens,
      runs.map(run => applyCorrection(tokens, previousCharacters, run, format)),
      format,
    );
    const lastRun: Match<string> | undefined = attempt
      ? {...attempt, value: compactIdentifier(attempt.value[0] ?? '')}
      : runs.find(run => findCorrectionEnd(tokens, run.endIndex) !== null);
    match = attempt ?? match;
    previousCharacters = lastRun?.value ?? '';
    index = lastRun ? findCorrectionEnd(tokens, lastRun.endIndex) : null;
  }
  return match;
}

/** A `run` that is not a full restatement of `previousCharacters` replaces only part of them. */
function applyCorrection(
  tokens: readonly Token[],
  previousCharacters: string,
  run: Spelling,
  format: SpokenFormat,
): Spelling {
  const isRestatement =
    RESTATEMENT_PATTERN.test(run.value) && format.parse(run) !== null;
  if (
    previousCharacters === '' ||
    isRestatement ||
    run.ambiguity > 1 ||
    endsInNextPhrase(tokens, run)
  ) {
    return run;
  }
  return (
    listSplices(previousCharacters, run.value)
      .map(value => ({...run, value}))
      .find(splice => format.parse(splice) !== null) ?? run
  );
}
