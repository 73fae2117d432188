import {dedupeBy} from '@/shared/lib/array';
import {compactIdentifier} from '@contract/identifier';

export const DIGITS = '0123456789';
export const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** For each recognized character, the characters that may have been printed, with their similarity. */
const LOOK_ALIKES: Record<string, Record<string, number>> = {
  '0': {O: 0.85, Q: 0.3, D: 0.2},
  '1': {I: 0.8, L: 0.25, T: 0.1, J: 0.1},
  '2': {Z: 0.45},
  '3': {J: 0.15},
  '4': {A: 0.25},
  '5': {S: 0.6},
  '6': {G: 0.45},
  '7': {T: 0.15, Z: 0.15},
  '8': {B: 0.45, S: 0.1},
  A: {'4': 0.3},
  B: {'8': 0.5},
  D: {'0': 0.25},
  G: {'6': 0.45},
  I: {'1': 0.8, L: 0.25, J: 0.15, T: 0.1},
  L: {'1': 0.35},
  O: {'0': 0.85, Q: 0.3, D: 0.2},
  Q: {'0': 0.45, O: 0.45, '9': 0.1},
  S: {'5': 0.6, '9': 0.06, '8': 0.04},
  T: {'7': 0.25, '1': 0.15},
  Z: {'2': 0.5, '7': 0.08},
  '|': {'1': 0.8, I: 0.8, L: 0.7},
  '!': {'1': 0.4, I: 0.4, L: 0.2},
  $: {S: 0.7, '5': 0.5},
  '§': {S: 0.6, '5': 0.6},
  '@': {'0': 0.6},
  '£': {E: 0.7},
  '€': {E: 0.6, C: 0.3},
  '¥': {Y: 0.8},
  ')': {J: 0.3},
  ']': {J: 0.3, '1': 0.3},
};
const MAX_REPAIR_COUNT = 4;
const MIN_SIMILARITY = 0.02;

export interface Repair {
  value: string;
  /** From 0 to 1. It is 1 if no character was replaced. */
  similarity: number;
}

/** A valid value, in its stored form, that a text may stand for. */
export interface FormatMatch extends Repair {
  /** From 0 to 1: how common values of this form are. */
  plausibility: number;
}

/** A fixed-length format. */
interface Shape {
  /** The characters allowed at each position. */
  alphabets: readonly string[];
  /** Matches each text that can be repaired to this shape. */
  repairablePattern: RegExp;
}

/** Each character of `template` is a key of `alphabetsBySymbol`. */
export function createShape(
  template: string,
  alphabetsBySymbol: Record<string, string>,
): Shape {
  const alphabets = [...template].map(
    symbol => alphabetsBySymbol[symbol] ?? symbol,
  );
  const characterClasses = alphabets.map(alphabet => {
    const lookAlikes = Object.keys(LOOK_ALIKES).filter(
      character => listReplacements(character, alphabet).length > 0,
    );
    return `[${alphabet}${lookAlikes.join('').replace(']', '\\]')}]`;
  });
  return {
    alphabets,
    repairablePattern: new RegExp(`^${characterClasses.join('')}$`),
  };
}

/** Like `compactIdentifier`, but keeps an `l` among capitals ambiguous between 1, I and L. */
export function compactRecognizedText(text: string): string {
  return compactIdentifier(/[A-Z]/.test(text) ? text.replace(/l/g, '|') : text);
}

/** Replaces each character that `shape` does not allow at its position with a look-alike that it does. */
export function repairToShape(compactText: string, shape: Shape): Repair[] {
  if (
    compactText.length !== shape.alphabets.length ||
    !shape.repairablePattern.test(compactText)
  ) {
    return [];
  }
  let repairs: Repair[] = [{value: compactText, similarity: 1}];
  shape.alphabets.forEach((alphabet, index) => {
    if (repairs.length > 0 && !alphabet.includes(compactText.charAt(index))) {
      repairs = repairs
        .flatMap(repair => replaceCharacter(repair, index, alphabet))
        .slice(0, MAX_REPAIR_COUNT);
    }
  });
  return repairs;
}

/** Replaces the character at `index` with each of its look-alikes in `alphabet`. */
export function replaceCharacter(
  {value, similarity}: Repair,
  index: number,
  alphabet: string,
): Repair[] {
  return listReplacements(value.charAt(index), alphabet)
    .map(([replacement, replacementSimilarity]) => ({
      value: value.slice(0, index) + replacement + value.slice(index + 1),
      similarity: similarity * replacementSimilarity,
    }))
    .filter(repair => repair.similarity >= MIN_SIMILARITY);
}

/** Similarity counts twice, so that a rare format as printed outranks a common one that needs repairs. */
export function getMatchScore({plausibility, similarity}: FormatMatch): number {
  return plausibility * similarity ** 2;
}

/** Sorts best first, without duplicate or implausible values. */
export function rankMatches(matches: readonly FormatMatch[]): FormatMatch[] {
  return dedupeBy(
    matches
      .filter(match => match.plausibility > 0)
      .sort((first, second) => getMatchScore(second) - getMatchScore(first)),
    match => match.value,
  );
}

function listReplacements(
  character: string,
  alphabet: string,
): [string, number][] {
  return Object.entries(LOOK_ALIKES[character] ?? {}).filter(entry =>
    alphabet.includes(entry[0]),
  );
}
