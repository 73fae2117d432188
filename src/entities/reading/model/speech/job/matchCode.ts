import {TEXT_LIMITS} from '@/shared/lib/textLimits';
import {matchWithCorrections} from '../corrections';
import {getWord, type Match, type Token} from '../tokens';
import {matchCodePart, type ValuePredicate} from './codeParts';

/** Matches a code without a grammar, such as a job number, and any corrections after it. Lists it best first. */
export function matchCode(
  tokens: readonly Token[],
  startIndex: number,
  startsOtherValue: ValuePredicate,
): Match<string[]> | null {
  return matchWithCorrections<string[]>(
    tokens,
    startIndex,
    (index, previous) => {
      const run = matchRun(tokens, index, startsOtherValue);
      return (
        run && {
          ...run,
          value: listCorrectedCodes(previous?.[0] ?? '', run.value),
        }
      );
    },
  );
}

/** A `replacement` that is much shorter than `original`, or as long as its final number, corrects its end. */
function listCorrectedCodes(original: string, replacement: string): string[] {
  const finalNumber = /\D(\d+)$/.exec(original)?.[1];
  const correctsEnd =
    replacement.length * 2 <= original.length ||
    (/^\d+$/.test(replacement) && replacement.length === finalNumber?.length);
  return correctsEnd
    ? [original.slice(0, -replacement.length) + replacement, replacement]
    : [replacement];
}

function matchRun(
  tokens: readonly Token[],
  startIndex: number,
  startsOtherValue: ValuePredicate,
): Match<string> | null {
  let code = '';
  let endIndex = startIndex;
  let hasCertainPart = false;

  while (code.length <= TEXT_LIMITS.code) {
    const part = matchCodePart(tokens, endIndex, code, startsOtherValue);
    if (!part) {
      break;
    }
    // A lone O after a digit is a spoken "oh".
    const isZero =
      getWord(tokens, endIndex) === 'o' &&
      part.endIndex === endIndex + 1 &&
      /\d$/.test(code);
    code += isZero ? '0' : part.value;
    endIndex = part.endIndex;
    hasCertainPart ||= part.ambiguity === 0;
  }
  return hasCertainPart && code.length <= TEXT_LIMITS.code
    ? {value: code.replace(/[-/]+$/, ''), endIndex}
    : null;
}
