/** Text recognition often loses spaces, so a change of case or from letters to digits may also end a word. */
export type WordBoundary = 'separator' | 'caseChange' | 'digitChange' | 'none';

/** Replaces each character with `A`, `a`, `9` or, for any other, a space. */
export function classifyCharacters(text: string): string {
  return text
    .replace(/[^A-Za-z\d]/g, ' ')
    .replace(/[B-Z]/g, 'A')
    .replace(/[b-z]/g, 'a')
    .replace(/[0-8]/g, '9');
}

/** Returns the boundary before the character at `index`. */
export function getWordBoundary(
  characterClasses: string,
  index: number,
): WordBoundary {
  const before = characterClasses[index - 1] ?? ' ';
  const after = characterClasses[index] ?? ' ';
  if (before === ' ' || after === ' ') {
    return 'separator';
  }
  const endsLowerCase = before === 'a' && after !== 'a';
  // In "J1001from" and "CDEColour", a word starts after two or more capitals or digits.
  const followsCode =
    before !== 'a' && (characterClasses[index - 2] ?? ' ') !== ' ';
  const startsWord = after !== '9' && characterClasses[index + 1] === 'a';
  if (endsLowerCase || (followsCode && startsWord)) {
    return 'caseChange';
  }
  return (before === '9') === (after === '9') ? 'none' : 'digitChange';
}
