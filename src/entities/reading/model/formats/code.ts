import {TEXT_LIMITS} from '@/shared/lib/textLimits';
import {joinAlternatives} from './pattern';
import {STREET_TYPE} from './street';

const MIN_CODE_LENGTH = 3;

/** A J is often recognized as a closing bracket. */
const MISREAD_J = String.raw`[)\]]`;
/** Letters, digits and the symbols that `repairCode` replaces with them. */
const GROUP = String.raw`(?:[A-Za-z\d$§£]|${MISREAD_J}(?=[A-Z\d]+\b))+`;
/** With a space on both sides, a dash separates two values instead. */
const SEPARATOR = '(?:[-/_]| [-/]|[-/] )';

/** The first that matches applies. */
const CODE_PATTERNS = [
  /^[A-Z]{1,3} \d{3,}[A-Z\d/-]*(?![a-z])/, // MV 218658
  /^\d{3} \d{3}\b/, // 482 911
  /^[A-Z\d/-]{1,6}(?: [A-Z\d/-]{0,3}\d[A-Z\d/-]{0,3}){1,2}(?=[.,]?$)/, // 4829 1173, if it ends the text
  new RegExp(`^${MISREAD_J}?${GROUP}(?:${SEPARATOR}(?!£)${GROUP})*`), // SL/26443/01
];

const NON_CODE_PATTERNS = [
  /^\d\d?[/.-]\d\d?(?:[/.-]\d{2,4})?(?![\w/-])/, // date
  /^\d\d?(?::\d\d|\.\d\d| ?[ap]m\b|st\b|nd\b|rd\b|th\b)/i, // time or ordinal
  /^0[1-37](?: ?\d){9}/, // phone number
  /^(?:ID|NO|REF) /, // another label
  /^£\d{1,3}\b|^[fE]?\d+[.,]\d/, // amount, whose £ may be misread
  new RegExp(String.raw`^\d{1,3}[A-Z]? ?[A-Z][a-z]+ ?(?:${STREET_TYPE}|Way)`), // street
  /^(?:[a-z]{4}|[a-z]{2,3}[A-Z]|[A-Z][a-z]{2})/, // word
  /^[A-Za-z][a-z]?[01][a-z]{2,}\b/, // word with a misread letter, such as C0st
];

const WORD_START = joinAlternatives(
  '[A-Z]?[a-z]{3}',
  'at|by|if|in|is|on|or|to',
);
/** The words that follow a code without a space, as in `J1001from` or `7K42Qto`. */
const TRAILING_WORDS_PATTERN = new RegExp(
  String.raw`(?<=\d[A-Z]*?)[-/]?${WORD_START}.*$`,
);

/** What is left of a code that recognition broke in two. */
const REMAINDER_PATTERNS = [
  /^[^\sA-Za-z\d.,:;(/-]+[A-Z\d]/, // the `|0` of K6W1|0
  /^ [A-Z]?\d[A-Z\d]{0,2}(?![\w:./])/, // the ` 7` of DE-26-366 7
  /^ [A-Z]{1,2}$/, // the ` JO` of K6W1 JO
];

/** Returns the free-form code, such as a job number, at the start of `text`, or null. It has at least one digit. */
export function parseLeadingCode(text: string): string | null {
  if (NON_CODE_PATTERNS.some(pattern => pattern.test(text))) {
    return null;
  }
  const match = CODE_PATTERNS.find(pattern => pattern.test(text))?.exec(text);
  const code = match?.[0].replace(TRAILING_WORDS_PATTERN, '') ?? '';
  const isValid =
    /\d/.test(code) &&
    code.length >= MIN_CODE_LENGTH &&
    code.length <= TEXT_LIMITS.shortCode;
  return isValid ? code : null;
}

/** Whether `followingText`, which comes directly after a code, may be the rest of it. */
export function mayContinueCode(followingText: string): boolean {
  return REMAINDER_PATTERNS.some(pattern => pattern.test(followingText));
}

export function normalizeCode(code: string): string {
  return code.replace(/ /g, '').toUpperCase();
}
