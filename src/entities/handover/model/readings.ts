import {formatNumber, parseDecimalDigits} from '@/shared/lib/decimal';
import {
  convertToMiles,
  type DistanceUnit,
  formatDistance,
} from '@/shared/lib/distance';
import {UserFacingError} from '@/shared/lib/errors';
import type {Handover} from './handover';

const MAX_ODOMETER_READING = 1_999_999;
const MAX_CHARGE_PERCENT = 100;

/** Returns miles, or null for blank text. Throws a UserFacingError for invalid text. */
export function parseOdometer(text: string, unit: DistanceUnit): number | null {
  const reading = parseWholeNumber(text, MAX_ODOMETER_READING);
  return reading === null ? null : convertToMiles(reading, unit);
}

/** Returns null for blank text. Throws a UserFacingError for invalid text. */
export function parseChargePercent(text: string): number | null {
  return parseWholeNumber(text.replace(/%\s*$/, ''), MAX_CHARGE_PERCENT);
}

/** Returns a warning if the drop-off reading is lower than the pickup reading. */
export function describeLowerReading(
  {pickup, dropoff}: Handover,
  unit: DistanceUnit,
): string | undefined {
  if (
    pickup.odometerMiles === null ||
    dropoff.odometerMiles === null ||
    dropoff.odometerMiles >= pickup.odometerMiles
  ) {
    return undefined;
  }
  return `The drop-off reading (${formatDistance(dropoff.odometerMiles, unit)}) is lower than the pickup reading (${formatDistance(pickup.odometerMiles, unit)}).`;
}

function parseWholeNumber(text: string, maxValue: number): number | null {
  if (text.trim() === '') {
    return null;
  }
  const digits = parseDecimalDigits(text);
  if (!digits || digits.fraction !== '' || Number(digits.integer) > maxValue) {
    throw new UserFacingError(
      `Enter a whole number up to ${formatNumber(maxValue)}.`,
    );
  }
  return Number(digits.integer);
}
