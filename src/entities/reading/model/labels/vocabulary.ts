export interface Term<Kind extends string> {
  kind: Kind;
  /** The odds that a value under this label is of its kind. */
  weight: number;
}

export interface VocabularyEntry<Kind extends string> extends Term<Kind> {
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
    .replace(/[^A-Za-z\d#&:,]/g, ' ')
    .toLowerCase()
    .replace(/[l1]/g, 'i')
    .replace(/0/g, 'o')
    .replace(/5/g, 's');
}

/** Returns the term of a phrase within `maxEditCount` insertions, deletions and substitutions of `key`. */
export function findSimilarTerm<Kind extends string>(
  node: Vocabulary<Kind>,
  key: string,
  maxEditCount: number,
): Term<Kind> | undefined {
  if (key === '' && node.term) {
    return node.term;
  }
  const remainder = key.slice(1);
  const matchingChild = node.children.get(key.charAt(0));
  let term =
    matchingChild && findSimilarTerm(matchingChild, remainder, maxEditCount);
  if (term || maxEditCount === 0) {
    return term;
  }
  node.children.forEach(child => {
    term ??=
      findSimilarTerm(child, remainder, maxEditCount - 1) ??
      findSimilarTerm(child, key, maxEditCount - 1);
  });
  return term ?? findSimilarTerm(node, remainder, maxEditCount - 1);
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
