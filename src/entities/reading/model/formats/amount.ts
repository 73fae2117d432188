import {joinAlternatives} from './pattern';
import {DIGITS, replaceCharacter} from './shape';
import {findMatches, type TextMatch} from './textMatch';

export interface Amount {
  /** The absolute value. */
  pence: number;
  isNegative: boolean;
  hasCurrency: boolean;
}

const CURRENCY = '(?:£|GBP) ?';
const POUNDS = String.raw`\d{1,2},\d{3}|\d{1,5}`;
/** Digits and their look-alikes, but not the last letters of a word. */
const MISREAD_POUNDS = String.raw`(?<![A-Za-z])[\dOoSBIl§]{1,3}`;
const PENCE = String.raw`[\dOoS§]{2}`;
const DECIMAL_POINT = ' ?[.,·] ?';
const UNIT = joinAlternatives(
  '[Ll]|[Ll][Tt][Rr][Ss]?|[Ll1]itres?|LITRES?',
  'kWh|[ap]m|[AP]M|hrs|miles',
);
/** Not the middle of a longer number, a date or a time. */
const NUMBER_START = String.raw`(?<!\d|\d[.,/:])`;
const NUMBER_END = String.raw`(?!\d|[.,/:]\d)`;
/** Not a percentage, a rate or a quantity. */
const NO_UNIT = String.raw`(?! ?(?:%|p?/|${UNIT}\b))`;

/** Each captures the pounds, then the pence. */
const AMOUNT = joinAlternatives(
  `(?:${CURRENCY})?${NUMBER_START}(${POUNDS}|${MISREAD_POUNDS})${DECIMAL_POINT}(${PENCE})`, // 12.40
  String.raw`${CURRENCY}(${POUNDS})(?:[ :-](\d\d))?`, // £12, £12-40
  String.raw`(?<![\w.,])()(\d\d?)p\b`, // 80p
  String.raw`^(\d{1,3}) (\d\d)$`, // 12 40, if it is the whole text
);
const AMOUNT_PATTERN = new RegExp(AMOUNT + NUMBER_END + NO_UNIT, 'g');
/** A single dash, since a row of them is a leader line. */
const LEADING_MINUS_PATTERN = /(?<!-)[-−]£?$/;

/** Finds amounts such as `£12.40`, `12,40`, `1,240.00`, `£12` and `80p` in recognized text. */
export function findAmounts(text: string): TextMatch<Amount>[] {
  if (!/\d/.test(text)) {
    return [];
  }
  return findMatches(text, AMOUNT_PATTERN, match => {
    if (!/\d/.test(match[0])) {
      return null;
    }
    // Each alternative of the pattern captures pounds, then pence.
    const [pounds = 0, pence = 0] = match
      .slice(1)
      .filter(group => group !== undefined)
      .map(parseDigits);
    return {
      pence: pounds * 100 + pence,
      isNegative: isNegative(text, match),
      hasCurrency: /£|GBP|p$/.test(match[0]),
    };
  });
}

/** True for `-1.80`, `1.80-` and `(1.80)`. */
function isNegative(text: string, match: RegExpExecArray): boolean {
  const prefix = text.slice(0, match.index);
  const nextCharacter = text.charAt(match.index + match[0].length);
  return (
    LEADING_MINUS_PATTERN.test(prefix) ||
    nextCharacter === '-' ||
    (prefix.endsWith('(') && nextCharacter === ')')
  );
}

/** Replaces each look-alike with its digit, and drops thousands separators. */
function parseDigits(text: string): number {
  return Number(
    text.replace(/\D/g, character => {
      const repair = {value: character.toUpperCase(), similarity: 1};
      return replaceCharacter(repair, 0, DIGITS)[0]?.value ?? '';
    }),
  );
}
