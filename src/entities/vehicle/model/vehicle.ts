import {joinNonEmpty} from '@/shared/lib/text';

/** Unknown text is an empty string. */
export interface VehicleDetails {
  make: string;
  model: string;
  year: number | null;
  colour: string;
  fuel: string;
}

/** A vehicle has a `reg`, a `vin` or both. */
export interface Vehicle extends VehicleDetails {
  reg: string;
  vin: string;
}

export const EMPTY_VEHICLE_DETAILS: VehicleDetails = {
  make: '',
  model: '',
  year: null,
  colour: '',
  fuel: '',
};

/** Formats as `2022 Ford Focus · Blue · Petrol`. */
export function describeVehicle({
  year,
  make,
  model,
  colour,
  fuel,
}: VehicleDetails): string {
  return joinNonEmpty(
    [joinNonEmpty([year?.toString(), make, model], ' '), colour, fuel],
    ' · ',
  );
}
