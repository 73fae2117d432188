import {compactIdentifier} from './identifier';

export const MIN_REGISTRATION_LENGTH = 2;
export const MAX_REGISTRATION_LENGTH = 8;

/** Each pattern captures the two groups of a UK format, as a plate spaces them. */
const GROUPING_PATTERNS = [
  /^([A-Z]{2}\d{2})([A-Z]{3})$/, // current
  /^([A-Z]\d{1,3})([A-Z]{3})$/, // prefix and Q plates
  /^([A-Z]{3})(\d{1,3}[A-Z])$/, // suffix
  /^([A-Z]{1,3})(\d{1,4})$/, // dateless and Northern Ireland
  /^(\d{1,4})([A-Z]{1,3})$/, // reversed dateless
];

/**
 * Returns the stored form (upper case, no spaces), or null if `text` is invalid.
 * UK formats are not enforced, because drivers also move foreign vehicles.
 */
export function parseRegistration(text: string): string | null {
  const reg = compactIdentifier(text);
  const isValid =
    /^[A-Z0-9]+$/.test(reg) &&
    reg.length >= MIN_REGISTRATION_LENGTH &&
    reg.length <= MAX_REGISTRATION_LENGTH;
  return isValid ? reg : null;
}

/** Spaces a stored registration as on its plate: `AB12CDE` becomes `AB12 CDE`. */
export function formatRegistration(reg: string): string {
  const pattern = GROUPING_PATTERNS.find(candidate => candidate.test(reg));
  return pattern ? reg.replace(pattern, '$1 $2') : reg;
}
