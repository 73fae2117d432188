import {formatNumber, parseDecimalDigits} from './decimal';
import {UserFacingError} from './errors';

export const MAX_PENCE = 9_999_999;

/** Formats as `£1,240.00`. */
export function formatPence(pence: number): string {
  const sign = pence < 0 ? '-' : '';
  const pounds = formatNumber(Math.floor(Math.abs(pence) / 100));
  return `${sign}£${pounds}.${String(Math.abs(pence) % 100).padStart(2, '0')}`;
}

/** Formats as `£1,240.00`, or an empty string for null. */
export function formatOptionalPence(pence: number | null): string {
  return pence === null ? '' : formatPence(pence);
}

/** Formats for a text field: `1240.00`, or an empty string for null. */
export function formatPenceInput(pence: number | null): string {
  return pence === null ? '' : (pence / 100).toFixed(2);
}

/**
 * Parses a typed amount such as `£12.4`, `12,40`, `1,240.00` or `80p`.
 * Returns null for blank text, and throws a UserFacingError for invalid or ambiguous text.
 */
export function parsePence(text: string): number | null {
  const amountText = text.replace(/£|gbp/gi, '').trim();
  if (amountText === '') {
    return null;
  }
  if (amountText.startsWith('-')) {
    throw new UserFacingError('The amount cannot be negative.');
  }
  const digits = parseDecimalDigits(amountText.replace(/p$/i, ''));
  if (!digits) {
    throw new UserFacingError('Enter pounds and pence in figures, like 12.40.');
  }
  if (digits.fraction.length > 2) {
    throw new UserFacingError(
      'Too many digits after the point. Enter it like 12.40 or 1,240.',
    );
  }
  const isPenceOnly = /^\d+\s*p$/i.test(text.trim());
  const pence = Number(
    isPenceOnly
      ? digits.integer
      : digits.integer + digits.fraction.padEnd(2, '0'),
  );
  if (pence > MAX_PENCE) {
    throw new UserFacingError(
      `The most you can enter is ${formatPence(MAX_PENCE)}.`,
    );
  }
  return pence;
}
