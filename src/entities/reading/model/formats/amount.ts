import {DIGITS, replaceCharacter} from './shape';
import {findMatches, type TextMatch} from './textMatch';

export interface Amount {
  /** The absolute value. */
  pence: number;
  isNegative: boolean;
  hasCurrency: boolean;
}

const DIGIT = String.raw`[\dOoS§]`;
const CURRENCY = String.raw`(?:£|GBP) ?`;
const POUNDS = String.raw`\d{1,2},\d{3}|\d{1,5}`;
const MISREAD_POUNDS = String.raw`(?<![A-Za-z])[\dOoSBIl§]{1,3}`;
/** Not the start of a date, a rate, a time or a quantity. */
const AMOUNT_END = String.raw`(?!\d|[.,/:]\d| ?(?:%|p?/|(?:[Ll]|[Ll][Tt][Rr][Ss]?|[Ll1]itres?|LITRES?|kWh|[ap]m|[AP]M|hrs|miles)\b))`;
const AMOUNT_PATTERN = new RegExp(
  `(?:${[
    String.raw`(?:${CURRENCY})?(?<!\d|\d[.,/:])(${POUNDS}|${MISREAD_POUNDS}) ?[.,·] ?(${DIGIT}{2})`,
    String.raw`${CURRENCY}(${POUNDS})(?:[ :-](\d\d))?`,
    String.raw`(?<![\w.,])()(\d\d?)p\b`,
    String.raw`^(\d{1,3}) (\d\d)$`,
  ].join('|')})${AMOUNT_END}`,
  'g',
);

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
    const prefix = text.slice(Math.max(0, match.index - 4), match.index);
    const suffix = text.charAt(match.index + match[0].length);
    return {
      pence: pounds * 100 + pence,
      isNegative:
        /(?<!-)[-−]£?$/.test(prefix) ||
        suffix === '-' ||
        (prefix.endsWith('(') && suffix === ')'),
      hasCurrency: /£|GBP|p$/.test(match[0]),
    };
  });
}

function parseDigits(text: string): number {
  return Number(
    text.replace(/\D/g, character => {
      const repair = {value: character.toUpperCase(), similarity: 1};
      return replaceCharacter(repair, 0, DIGITS)[0]?.value ?? '';
    }),
  );
}
