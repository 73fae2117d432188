const INITIALISMS = new Set(['DAF', 'MOT', 'RAC']);
const MINOR_WORDS = new Set(['AND', 'AT', 'IN', 'OF', 'ON', 'THE', 'UPON']);
/** Short words that the pattern below would take for initials. */
const SHORT_WORDS = new Set(
  'AIR ASH AYR CO ELM END EST IAN IND INN LTD MR OAK OFF OLD RD ST'.split(' '),
);
/** Four or more letters with a vowel, or three that read as a syllable. */
const PRONOUNCEABLE_PATTERN =
  /^(?=.*[AEIOUY]).{4,}$|^[^AEIOU][AEIOUY].$|^[AEIOU][^AEIOU][AEIOUY]$/;

/** Converts upper-case text for display, and keeps initials: "AJD MOT CENTRE" is "AJD MOT Centre". */
export function convertToTitleCase(text: string): string {
  if (text !== text.toUpperCase()) {
    return text;
  }
  return text
    .replace(/[\p{L}\d]+/gu, convertWord)
    .replace(/(?<=\p{L}['’])S\b|(?<=\d)(ST|ND|RD|TH)\b/gu, suffix =>
      suffix.toLowerCase(),
    );
}

function convertWord(word: string, offset: number): string {
  if (MINOR_WORDS.has(word) && offset > 0) {
    return word.toLowerCase();
  }
  const isWord =
    MINOR_WORDS.has(word) ||
    SHORT_WORDS.has(word) ||
    (PRONOUNCEABLE_PATTERN.test(word) &&
      !INITIALISMS.has(word) &&
      !/\d/.test(word));
  return isWord ? word.charAt(0) + word.slice(1).toLowerCase() : word;
}
