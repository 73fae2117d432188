import type {Span} from '../layout/span';

export interface Term<Kind extends string> {
  kind: Kind;
  /** The odds that a value under this label is of its kind. */
  weight: number;
}

/** An occurrence of a term. */
export interface Phrase<Kind extends string> extends Span, Term<Kind> {}

interface VocabularyEntry<Kind extends string> extends Term<Kind> {
  /**
   * Comma-separated phrases. `|` separates the alternatives for one word, and a trailing `?` makes
   * the word optional: `job|booking ref? no` is "job no", "booking no", "job ref no" and "booking ref no".
   */
  phrases: string;
}

/** A trie of phrases, keyed by the characters that `foldText` leaves. */
export interface Vocabulary<Kind extends string> {
  children: Map<string, Vocabulary<Kind>>;
  term?: Term<Kind>;
}

/** If two entries have the same phrase, the first one applies. */
export function createVocabulary<Kind extends string>(
  entries: readonly VocabularyEntry<Kind>[],
): Vocabulary<Kind> {
  const root: Vocabulary<Kind> = {children: new Map()};
  for (const {phrases, ...term} of entries) {
    for (const phrase of phrases.split(',').flatMap(expandPhrase)) {
      let node = root;
      for (const character of foldText(phrase).replace(/ /g, '')) {
        const child = node.children.get(character) ?? {children: new Map()};
        node.children.set(character, child);
        node = child;
      }
      node.term ??= term;
    }
  }
  return root;
}

/** Maps case and look-alikes to one character, and punctuation within a phrase to spaces. The length is unchanged. */
export function foldText(text: string): string {
  return text
    .replace(/[^A-Za-z\d#&:]/g, ' ')
    .toLowerCase()
    .replace(/[l1]/g, 'i')
    .replace(/0/g, 'o')
    .replace(/5/g, 's');
}

function expandPhrase(phrase: string): string[] {
  return phrase
    .trim()
    .split(/\s+/)
    .reduce(
      (prefixes, word) => {
        const alternatives = word.replace(/\?$/, '|').split('|');
        return prefixes.flatMap(prefix =>
          alternatives.map(alternative => prefix + alternative),
        );
      },
      [''],
    );
}
