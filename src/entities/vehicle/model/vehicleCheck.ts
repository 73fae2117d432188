import {DAY_MS} from '@/shared/lib/duration';
import type {VehicleRecord} from '@contract/vehicle';
import type {VehicleDetails} from './vehicle';

const STALE_AFTER_MS = DAY_MS;

export interface VehicleCheck extends VehicleRecord {
  checkedAt: number;
}

/** A check far in the future was made under a wrong clock, so its age is unknown. */
export function isCheckStale({checkedAt}: VehicleCheck, now: number): boolean {
  return Math.abs(now - checkedAt) > STALE_AFTER_MS;
}

/** The details that `record` supplies. One that the registry lacks keeps its value from `vehicle`. */
export function mergeVehicleDetails(
  vehicle: VehicleDetails,
  record: VehicleRecord,
): VehicleDetails {
  return {
    make: record.make ? capitalizeName(record.make) : vehicle.make,
    model: record.model ? capitalizeName(record.model) : vehicle.model,
    year: record.year ?? vehicle.year,
    colour: record.colour ? capitalizeWord(record.colour) : vehicle.colour,
    fuel: record.fuel ? capitalizeWord(record.fuel) : vehicle.fuel,
  };
}

/** The registry writes in capitals. Words of up to three letters keep them: BMW, GTI, XC60. */
function capitalizeName(name: string): string {
  return name.replace(/\b[A-Z]{4,}\b/g, capitalizeWord);
}

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
}
