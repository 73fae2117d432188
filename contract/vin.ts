import {compactIdentifier} from './identifier';

export const VIN_LENGTH = 17;

/**
 * Returns the stored form (upper case, no spaces), or null if `text` is invalid.
 * The check digit is not verified, because most European VINs have none.
 */
export function parseVin(text: string): string | null {
  const vin = compactIdentifier(text);
  return vin.length === VIN_LENGTH && /^[A-HJ-NPR-Z0-9]+$/.test(vin)
    ? vin
    : null;
}
