import {formatNumber, parseDecimalDigits} from './decimal';
import {UserFacingError} from './errors';

export type DistanceUnit = 'mi' | 'km';

export const MAX_DISTANCE_MILES = 10_000;

const UNITS_PER_MILE: Record<DistanceUnit, number> = {mi: 1, km: 1.609344};
const UNIT_SUFFIX_PATTERN = /(miles?|mi|kms?)$/i;

export function convertToMiles(distance: number, unit: DistanceUnit): number {
  return distance / UNITS_PER_MILE[unit];
}

/** Converts `miles` to `unit`, rounded to one decimal. */
export function convertFromMiles(miles: number, unit: DistanceUnit): number {
  return Math.round(miles * UNITS_PER_MILE[unit] * 10) / 10;
}

/** Formats as `31.5 mi`. */
export function formatDistance(miles: number, unit: DistanceUnit): string {
  return `${formatNumber(convertFromMiles(miles, unit))} ${unit}`;
}

/** Formats for a text field, with the two decimals that `parseMiles` accepts. */
export function formatDistanceInput(
  miles: number | null,
  unit: DistanceUnit,
): string {
  return miles === null
    ? ''
    : String(Number((miles * UNITS_PER_MILE[unit]).toFixed(2)));
}

/**
 * Parses a typed distance into miles. A unit in `text` overrides `defaultUnit`.
 * Returns null for blank text, and throws a UserFacingError for invalid or ambiguous text.
 */
export function parseMiles(
  text: string,
  defaultUnit: DistanceUnit,
): number | null {
  const distanceText = text.trim();
  if (distanceText === '') {
    return null;
  }
  const digits = parseDecimalDigits(
    distanceText.replace(UNIT_SUFFIX_PATTERN, ''),
  );
  if (!digits) {
    throw new UserFacingError('Enter the distance in figures, like 24.5.');
  }
  if (digits.fraction.length > 2) {
    throw new UserFacingError(
      'Too many digits after the point. Enter it like 24.5.',
    );
  }
  const unit = parseUnitSuffix(distanceText) ?? defaultUnit;
  const miles = convertToMiles(
    Number(`${digits.integer}.${digits.fraction}`),
    unit,
  );
  if (miles > MAX_DISTANCE_MILES) {
    throw new UserFacingError(
      `The most you can enter is ${formatDistance(MAX_DISTANCE_MILES, unit)}.`,
    );
  }
  return miles;
}

function parseUnitSuffix(text: string): DistanceUnit | null {
  const suffix = UNIT_SUFFIX_PATTERN.exec(text)?.[0].toLowerCase();
  if (!suffix) {
    return null;
  }
  return suffix.startsWith('km') ? 'km' : 'mi';
}
