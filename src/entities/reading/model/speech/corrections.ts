import {createWordSet} from '../formats/wordSet';
import {createPhraseMatcher} from './phrases';
import {type Match, skipWords, type Token} from './tokens';

const matchMarker = createPhraseMatcher({
  correction: `sorry, no, nope, oops, wait, actually, rather, or rather, correction, i mean, i meant,
    make that, make it, scratch that, scrap that, cancel that, change that to, that should be, should be,
    that's wrong, hang on, hold on, start again, oh sorry, oh no, oh wait, oh hang on, my mistake,
    tell a lie, i tell a lie, i meant to say, beg your pardon, i beg your pardon`,
  negation: 'no mot, no tax, no key, no v5, no v5c',
});

const LINKING_WORDS = createWordSet("it's its it is was that's");

/** Enough for "oh no, sorry, wait, I mean". */
const MAX_MARKER_COUNT = 4;

/** If words such as "no sorry, it's" start at `startIndex`, returns the index after them. */
export function findCorrectionEnd(
  tokens: readonly Token[],
  startIndex: number,
): number | null {
  let index = startIndex;
  for (let markerCount = 0; markerCount < MAX_MARKER_COUNT; markerCount++) {
    const marker = matchMarker(tokens, index);
    if (marker?.value !== 'correction') {
      break;
    }
    index = skipWords(tokens, marker.endIndex, LINKING_WORDS);
  }
  return index === startIndex ? null : index;
}

/** Calls `matchAttempt` at `startIndex` and again after each correction, and returns its last match. */
export function matchWithCorrections<Value>(
  tokens: readonly Token[],
  startIndex: number,
  matchAttempt: (index: number, previous?: Value) => Match<Value> | null,
): Match<Value> | null {
  let lastMatch: Match<Value> | null = null;
  let match = matchAttempt(startIndex);
  while (match) {
    lastMatch = match;
    const index = findCorrectionEnd(tokens, match.endIndex);
    match = index === null ? null : matchAttempt(index, match.value);
  }
  return lastMatch;
}
