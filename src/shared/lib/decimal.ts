/** The digits of a non-negative number, kept as text so that no precision is lost. */
interface DecimalDigits {
  integer: string;
  fraction: string;
}

/** Each pattern captures the integer part and the fraction. The first match wins. */
const DECIMAL_PATTERNS = [
  /^(\d*)(?:\.(\d*))?$/, // 1240.5
  /^([1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d*))?$/, // 1,240.5
  /^(\d*),(\d{0,2})$/, // 1240,5
  /^([1-9]\d{0,2}(?:[. ]\d{3})+),(\d{1,2})$/, // 1.240,5
];

/** Accepts a point or a comma as the decimal separator. Returns null if `text` is not a number. */
export function parseDecimalDigits(text: string): DecimalDigits | null {
  const normalizedText = text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1');
  if (!/\d/.test(normalizedText)) {
    return null;
  }
  for (const pattern of DECIMAL_PATTERNS) {
    const match = pattern.exec(normalizedText);
    if (match) {
      const [, integer = '', fraction = ''] = match;
      return {integer: integer.replace(/\D/g, '') || '0', fraction};
    }
  }
  return null;
}

const numberFormat = new Intl.NumberFormat('en-GB', {maximumFractionDigits: 1});

/** Formats with thousands separators and at most one decimal: `1,240.5`. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}
