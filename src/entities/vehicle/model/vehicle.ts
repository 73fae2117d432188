import {joinNonEmpty} from '@/shared/lib/text';

/** Unknown text is an empty string. A vehicle has a `reg`, a `vin` or both. */
export interface Vehicle {
  reg: string;
  vin: string;
  make: string;
  model: string;
  year: number | null;
  colour: string;
  fuel: string;
}

/** Formats as `2022 Ford Focus · Blue · Petrol`. */
export function describeVehicle({
  year,
  make,
  model,
  colour,
  fuel,
}: Omit<Vehicle, 'reg' | 'vin'>): string {
  return joinNonEmpty(
    [joinNonEmpty([year?.toString(), make, model], ' '), colour, fuel],
    ' · ',
  );
}
