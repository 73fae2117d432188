import type {Candidate, Reading} from '@/entities/reading/model/candidate';
import type {Vehicle} from '@/entities/vehicle/model/vehicle';

export const VEHICLE_FIELDS = ['reg', 'vin'] as const;

export interface IdentifierComparison {
  candidate: Candidate<'reg' | 'vin'>;
  expected: string;
  isMatch: boolean;
}

/**
 * Compares each identifier that both `vehicle` and `reading` have, mismatches first. Runners-up
 * never count, because vehicles of one batch differ by a single character.
 */
export function compareVehicle(
  vehicle: Pick<Vehicle, 'reg' | 'vin'>,
  reading: Reading,
): IdentifierComparison[] {
  return VEHICLE_FIELDS.flatMap(field => {
    const candidate = reading[field]?.[0];
    const expected = vehicle[field];
    return candidate && expected !== ''
      ? {candidate, expected, isMatch: candidate.value === expected}
      : [];
  }).sort((first, second) => Number(first.isMatch) - Number(second.isMatch));
}

/**
 * Returns the indexes at which `text` differs from `other`. If their lengths differ, these are the
 * indexes between their common prefix and their common suffix.
 */
export function findDifferingIndexes(text: string, other: string): number[] {
  const indexes = [...text].map((_, index) => index);
  if (text.length === other.length) {
    return indexes.filter(index => text[index] !== other[index]);
  }
  return indexes.filter(
    index =>
      !other.startsWith(text.slice(0, index + 1)) &&
      !other.endsWith(text.slice(index)),
  );
}
