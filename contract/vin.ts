import {compactIdentifier} from './identifier';

export const VIN_LENGTH = 17;
/** A VIN never has I, O or Q. */
export const VIN_ALPHABET = '0123456789ABCDEFGHJKLMNPRSTUVWXYZ';

const VIN_PATTERN = new RegExp(`^[${VIN_ALPHABET}]{${VIN_LENGTH}}$`);

/**
 * Returns the stored form (upper case, no spaces), or null if `text` is invalid.
 * The check digit is not verified, because most European VINs have none.
 */
export function parseVin(text: string): string | null {
  const vin = compactIdentifier(text);
  return VIN_PATTERN.test(vin) ? vin : null;
}
