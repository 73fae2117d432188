/** Words that people add to or omit from a name at will, so searches ignore them. */
export const STOP_WORDS = ['and', 'limited', 'ltd', 'plc', 'the'];

/** Abbreviations that are a prefix of their word, such as "ave", need no entry. */
const CANONICAL_WORDS = new Map([
  ['blvd', 'boulevard'],
  ['center', 'centre'],
  ['ct', 'court'],
  ['ctr', 'centre'],
  ['gdns', 'gardens'],
  ['ln', 'lane'],
  ['pde', 'parade'],
  ['pk', 'park'],
  ['rd', 'road'],
  ['saint', 'st'],
  ['tce', 'terrace'],
]);

/** Normalises both imported text and queries. Each word consists of `a-z` and `0-9` only. */
export function splitWords(text: string): string[] {
  return splitAllWords(text).filter(word => !STOP_WORDS.includes(word));
}

/** Equal for spellings of one name, such as "STOKE ON TRENT" and "Stoke-on-Trent". */
export function getNameKey(name: string): string {
  return splitAllWords(name).join(' ');
}

function splitAllWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mark}'‘’`]/gu, '')
    .split(/[^a-z0-9]+/)
    .filter(Boolean)
    .map(word => CANONICAL_WORDS.get(word) ?? word);
}
