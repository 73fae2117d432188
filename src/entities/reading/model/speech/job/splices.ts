import {classifyCharacters} from '../../layout/wordBoundary';

/**
 * Lists the results of overwriting part of `original` with `replacement`, as in "AB12 CDE, sorry, CDF".
 * Letters overwrite letters and digits overwrite digits. The smallest change is first, then the latest.
 */
export function listSplices(original: string, replacement: string): string[] {
  const originalShape = classifyCharacters(original);
  const replacementShape = classifyCharacters(replacement);
  const splices: string[] = [];
  for (let start = original.length - 1; start >= 0; start--) {
    const end = start + replacement.length;
    if (replacementShape.startsWith(originalShape.slice(start, end))) {
      splices.push(
        original.slice(0, start) + replacement + original.slice(end),
      );
    }
  }
  return splices.sort(
    (first, second) =>
      countChanges(original, first) - countChanges(original, second),
  );
}

function countChanges(original: string, splice: string): number {
  return [...original].filter((character, index) => character !== splice[index])
    .length;
}
