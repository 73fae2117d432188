/** Whitespace, zero-width characters, dots and every kind of dash. */
const SEPARATORS = /[\s\u200B-\u2015.-]/g;

/** Upper-cases `text` and removes the separators that people type or paste into identifiers. */
export function compactIdentifier(text: string): string {
  return text.toUpperCase().replace(SEPARATORS, '');
}
