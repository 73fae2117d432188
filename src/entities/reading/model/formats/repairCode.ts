import {normalizeCode} from './code';

/** `§` is a 5 unless it ends a run of letters, and `$` is one only between digits. Otherwise both are an S. */
const MISREAD_FIVE_PATTERN = /(?<![A-Z])§|§(?=\d)|(?<=\d)\$(?=\d)/g;
/** An O that ends a prefix is a zero, except in the usual abbreviations of purchase, sales and works order. */
const PREFIX = '(?:PO|SO|WO|[A-Z]+?)';
/** Digits, of which some may be misread as O or I, and at most one final letter. */
const NUMBER = String.raw`O*\d[\dOI]*[A-Z]?`;
/** The letters that start a group: a whole word, or a prefix other than a misread leading 0 or 1. */
const LEADING_LETTERS_PATTERN = new RegExp(
  String.raw`^[A-Z]+$|^(?![OI]+\d)${PREFIX}(?=${NUMBER}$)`,
);
/** A letter that looks like a digit, beside a digit. */
const AMBIGUOUS_CHARACTER_PATTERN = /\d[A-Z]?S|\d[BGIOQZ]|[BGIOQSZ]\d/;

/** Repairs a recognized code. Without a grammar, only symbols, and an O or I among digits, can be replaced. */
export function repairCode(code: string): string {
  return normalizeCode(
    removeDoubledCapitals(code).replace(/(?<=\d)l|l(?=\d)/g, '1'),
  )
    .replace(/[)\]]/g, 'J')
    .replace(/-+/g, '-')
    .replace(/£/g, 'E')
    .replace(MISREAD_FIVE_PATTERN, '5')
    .replace(/[$§]/g, 'S')
    .replace(/[A-Z\d]+/g, repairGroup);
}

/** Whether a letter of `code` could be a misread digit. */
export function hasAmbiguousCharacter(code: string): boolean {
  return AMBIGUOUS_CHARACTER_PATTERN.test(code);
}

/** A capital is sometimes recognized twice, the second time in lower case. */
function removeDoubledCapitals(code: string): string {
  return code.replace(/[a-z]/g, (letter, index: number) =>
    code[index - 1] === letter.toUpperCase() ? '' : letter,
  );
}

/** Codes that mix letters and digits avoid O and I, so these are digits after the leading letters. */
function repairGroup(group: string): string {
  const letters = LEADING_LETTERS_PATTERN.exec(group)?.[0] ?? '';
  return (
    letters + group.slice(letters.length).replace(/O/g, '0').replace(/I/g, '1')
  );
}
