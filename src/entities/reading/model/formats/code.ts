import {TEXT_LIMITS} from '@/shared/lib/textLimits';

const MIN_CODE_LENGTH = 3;
/** Letters and digits with their look-alike symbols, in groups joined by a dash or a slash. */
const CODE_PATTERN =
  /^[)\]]?[A-Za-z\d$§£]+(?:(?:[-/_]| [-/]|[-/] )[A-Za-z\d$§]+)*/;
/** A code that is printed or recognized with spaces: `MV 218658`, `4829 1173`. */
const SPACED_CODE_PATTERN =
  /^(?:[A-Z]{1,3} \d{3,}[A-Z\d/-]*(?![a-z])|\d{3} \d{3}\b|[A-Z\d/-]{1,6}(?: [A-Z\d/-]{0,3}\d[A-Z\d/-]{0,3}){1,2}(?=[.,]?$))/;
/** A word that follows the code without a space. */
const TRAILING_WORD_PATTERN =
  /(?<=\d[A-Z]*?)[-/]?(?:[A-Z]?[a-z]{3}|at|by|i[fns]|o[nr]|to).*$/;
const LETTER_PREFIX_PATTERN =
  /^[A-Z]+$|^(?![OI]+\d)(?:[PSW]O|[A-Z]+?)(?=O*\d[\dOI]*[A-Z]?$)/;
const NON_CODE_PATTERNS = [
  /^\d\d?[/.-]\d\d?(?:[/.-]\d{2,4})?(?![\w/-])/, // date
  /^\d\d?(?::\d\d|\.\d\d| ?[ap]m\b|st\b|nd\b|rd\b|th\b)/i, // time or ordinal
  /^0[1-37](?: ?\d){9}/, // phone number
  /^£\d{1,3}\b|^\d+[.,]\d/, // amount
  /^\d{1,3}[A-Z]? ?[A-Z][a-z]+ ?(?:Road|Street|Lane|Way|Drive|Avenue|Close)/, // street
  /^(?:[a-z]{4}|[a-z]{2,3}[A-Z]|[A-Z][a-z]{2})/, // word
];

/** Returns the free-form code, such as a job number, at the start of `text`, or null. It has at least one digit. */
export function parseLeadingCode(text: string): string | null {
  if (NON_CODE_PATTERNS.some(pattern => pattern.test(text))) {
    return null;
  }
  const match = SPACED_CODE_PATTERN.exec(text) ?? CODE_PATTERN.exec(text);
  const code = match?.[0].replace(TRAILING_WORD_PATTERN, '') ?? '';
  const isValid =
    /\d/.test(code) &&
    code.length >= MIN_CODE_LENGTH &&
    code.length <= TEXT_LIMITS.shortCode;
  return isValid ? code : null;
}

export function normalizeCode(code: string): string {
  return code.replace(/ /g, '').toUpperCase();
}

/** Repairs a recognized code. Without a grammar, only symbols, and an O or I among digits, can be replaced. */
export function repairCode(code: string): string {
  // A capital is sometimes recognized twice, the second time in lower case.
  const deduplicatedCode = code.replace(/[a-z]/g, (letter, index: number) =>
    code[index - 1] === letter.toUpperCase() ? '' : letter,
  );
  return normalizeCode(deduplicatedCode.replace(/(?<=\d)l|l(?=\d)/g, '1'))
    .replace(/^[)\]]/, 'J')
    .replace(/-+/g, '-')
    .replace(/£/g, 'E')
    .replace(/(?<![A-Z])§|§(?=\d)|(?<=\d)\$(?=\d)/g, '5')
    .replace(/[$§]/g, 'S')
    .replace(/[A-Z\d]+/g, repairGroup);
}

/** Whether a letter among digits could itself be a digit. */
export function hasAmbiguousCharacter(code: string): boolean {
  return /\d[A-Z]?S|\d[BGIOQZ]|[BGIOQSZ]\d/.test(code);
}

/** Keeps the letters of a word or of a prefix to a number, as in `PO1234`. Mixed codes avoid O and I. */
function repairGroup(group: string): string {
  const prefix = LETTER_PREFIX_PATTERN.exec(group)?.[0] ?? '';
  return (
    prefix + group.slice(prefix.length).replace(/O/g, '0').replace(/I/g, '1')
  );
}
