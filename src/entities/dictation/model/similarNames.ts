import {doubleMetaphone} from 'double-metaphone';

const MAX_SUGGESTION_COUNT = 3;

/** The primary and secondary Double Metaphone codes of each word. */
function getPhoneticCodes(name: string): string[][] {
  return name
    .normalize('NFD')
    .split(/[\s-]+/)
    .map(word => word.replace(/[^a-z]/gi, ''))
    .filter(Boolean)
    .map(word => doubleMetaphone(word));
}

/** Lists the other `knownNames` that sound like `spokenName`, or whose first words do. */
export function findSimilarNames(
  spokenName: string,
  knownNames: readonly string[],
): string[] {
  const spokenCodes = getPhoneticCodes(spokenName);
  if (spokenCodes.length === 0) {
    return [];
  }
  return knownNames
    .filter(knownName => knownName !== spokenName)
    .filter(knownName => {
      const knownCodes = getPhoneticCodes(knownName);
      return spokenCodes.every((codes, index) =>
        codes.some(code => knownCodes[index]?.includes(code)),
      );
    })
    .slice(0, MAX_SUGGESTION_COUNT);
}
