import {formatNumber, parseDecimalDigits} from '@/shared/lib/decimal';
import {convertToMiles, type DistanceUnit} from '@/shared/lib/distance';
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

/** Null unless both readings exist. Negative if the drop-off reading is the lower. */
export function getOdometerDifference({
  pickup,
  dropoff,
}: Handover): number | null {
  return pickup.odometerMiles === null || dropoff.odometerMiles === null
    ? null
    : dropoff.odometerMiles - pickup.odometerMiles;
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
