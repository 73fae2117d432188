/** Deleting from a shorter term gives keys that too many terms share. */
const MIN_DELETION_LENGTH = 3;

/**
 * Returns `term` and each string that omits one of its characters. Two terms that are one edit
 * apart always share a key (the symmetric delete algorithm).
 */
export function getSpellingKeys(term: string): string[] {
  if (term.length < MIN_DELETION_LENGTH) {
    return [term];
  }
  const deletions = Array.from(
    term,
    (_character, index) => term.slice(0, index) + term.slice(index + 1),
  );
  return [term, ...new Set(deletions)];
}

/** An edit inserts, deletes or replaces a character, or transposes two adjacent ones. */
export function isOneEditApart(first: string, second: string): boolean {
  if (first === second) {
    return false;
  }
  let index = 0;
  while (first[index] === second[index]) {
    index += 1;
  }
  const isRestEqual = (firstOffset: number, secondOffset: number): boolean =>
    first.slice(index + firstOffset) === second.slice(index + secondOffset);
  const isTransposed =
    first[index] === second[index + 1] && first[index + 1] === second[index];

  return (
    isRestEqual(0, 1) ||
    isRestEqual(1, 0) ||
    isRestEqual(1, 1) ||
    (isTransposed && isRestEqual(2, 2))
  );
}
