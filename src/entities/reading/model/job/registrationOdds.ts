import {
  hasCurrentShape,
  MAX_UK_REGISTRATION_LENGTH,
} from '../formats/registration';
import {COMMON_WORDS} from './commonWords';
import {getQuality, type Occurrence} from './occurrence';

const UNLABELED_ODDS = 20;
/** For each character less than seven. Short registrations look like road numbers and model names. */
const SHORTNESS_FACTOR = 0.3;
/** So much text fits one of the older formats that any flaw counts heavily against it. */
const OLDER_FORMAT_EXPONENT = 1.5;
const COMMON_WORD_FACTOR = 0.004;
const MIN_UNMISTAKABLE_QUALITY = 0.3;

/** The odds that an occurrence is a registration, from its text alone. */
export function getUnlabeledOdds(reg: Occurrence): number {
  return (
    UNLABELED_ODDS *
    getQuality(reg) *
    (hasCurrentShape(reg.value)
      ? 1
      : getQuality(reg) ** OLDER_FORMAT_EXPONENT) *
    SHORTNESS_FACTOR ** (MAX_UK_REGISTRATION_LENGTH - reg.value.length) *
    (isPhrase(reg) ? COMMON_WORD_FACTOR : 1)
  );
}

/** Whether it is a well-printed registration in the current format, which little else resembles. */
export function isUnmistakable(reg: Occurrence): boolean {
  return (
    hasCurrentShape(reg.value) && getQuality(reg) >= MIN_UNMISTAKABLE_QUALITY
  );
}

export function endsInCommonWord(reg: Occurrence): boolean {
  return COMMON_WORDS.has(listLetterGroups(reg).at(-1) ?? '');
}

/** True for "320 BHP" and "TO12DEC", but not for "AB12 DEC". */
function isPhrase(reg: Occurrence): boolean {
  const groups = listLetterGroups(reg);
  const wordCount = groups.filter(letters => COMMON_WORDS.has(letters)).length;
  return wordCount >= (isUnmistakable(reg) ? groups.length : 1);
}

function listLetterGroups({value}: Occurrence): string[] {
  return value.split(/\d+/);
}
