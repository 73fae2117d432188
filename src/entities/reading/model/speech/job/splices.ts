function getShape(characters: string): string {
  return characters.replace(/[A-Z]/g, 'A').replace(/\d/g, '9');
}

/**
 * Lists the results of overwriting part of `original` with `replacement`, as in "AB12 CDE, sorry, CDF".
 * Letters overwrite letters and digits overwrite digits. The closest alignment is first, then the latest.
 */
export function listSplices(original: string, replacement: string): string[] {
  return [...original]
    .map((_character, offset) => {
      const replaced = original.slice(offset, offset + replacement.length);
      const unchanged = [...replaced].filter(
        (character, index) => character === replacement[index],
      );
      return {offset, replaced, unchangedCount: unchanged.length};
    })
    .filter(({replaced}) =>
      getShape(replacement).startsWith(getShape(replaced)),
    )
    .sort(
      (first, second) =>
        second.unchangedCount - first.unchangedCount ||
        second.offset - first.offset,
    )
    .map(
      ({offset}) =>
        original.slice(0, offset) +
        replacement +
        original.slice(offset + replacement.length),
    );
}
