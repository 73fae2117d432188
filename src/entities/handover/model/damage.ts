import type {Stop} from '@/entities/job/model/job';
import {UserFacingError} from '@/shared/lib/errors';
import type {Point} from './geometry';

export const MAX_MARKS_PER_STOP = 50;

export const DAMAGE_KIND_LABELS = {
  scratch: 'Scratch',
  dent: 'Dent',
  scuff: 'Scuff',
  chip: 'Chip',
  crack: 'Crack',
  missing: 'Missing part',
  other: 'Other damage',
};

export const NO_DAMAGE_TEXT: Record<Stop, string> = {
  pickup: 'No damage marked.',
  dropoff: 'No new damage marked.',
};

/** How the drop-off record labels a mark, by the stop where it was first seen. */
export const DROPOFF_MARK_LABELS: Record<Stop, string> = {
  pickup: 'There at pickup',
  dropoff: 'New',
};

export const SIDE_LABELS = {nearside: 'Nearside', offside: 'Offside'};

const PART_LABELS = {
  frontBumper: 'Front bumper',
  bonnet: 'Bonnet',
  windscreen: 'Windscreen',
  roof: 'Roof',
  boot: 'Boot',
  loadDoors: 'Rear doors',
  rearBumper: 'Rear bumper',
  interior: 'Interior',
  frontWing: 'Front wing',
  frontWheel: 'Front wheel',
  mirror: 'Mirror',
  frontDoor: 'Front door',
  rearDoor: 'Rear door',
  sidePanel: 'Side panel',
  sill: 'Sill',
  rearWheel: 'Rear wheel',
  rearQuarter: 'Rear quarter',
};

type DamageKind = keyof typeof DAMAGE_KIND_LABELS;
export type VehicleSide = keyof typeof SIDE_LABELS;
export type VehiclePart = keyof typeof PART_LABELS;

/** A point on the outline, and the part that it lies on. */
export interface DamageLocation extends Point {
  /** Null on the front, rear and top views. */
  side: VehicleSide | null;
  part: VehiclePart;
}

export interface DamageMark extends DamageLocation {
  id: string;
  kind: DamageKind;
}

export interface NumberedMark extends DamageMark {
  number: number;
  /** Where it was first seen. A drop-off mark is new damage. */
  stop: Stop;
}

/** The marks that the record of `stop` shows. Drop-off continues the pickup's numbering. */
export function listVisibleMarks(
  records: Record<Stop, {marks: readonly DamageMark[]}>,
  stop: Stop,
): NumberedMark[] {
  const stops: Stop[] = stop === 'pickup' ? ['pickup'] : ['pickup', 'dropoff'];
  return stops
    .flatMap(markStop =>
      records[markStop].marks.map(mark => ({...mark, stop: markStop})),
    )
    .map((mark, index) => ({...mark, number: index + 1}));
}

export function appendMark(
  marks: readonly DamageMark[],
  mark: DamageMark,
): DamageMark[] {
  if (marks.length >= MAX_MARKS_PER_STOP) {
    throw new UserFacingError(
      `A record can hold ${MAX_MARKS_PER_STOP} marks. Photograph the rest.`,
    );
  }
  return [...marks, mark];
}

/** Formats as `Nearside front door`. */
export function describeLocation({side, part}: DamageLocation): string {
  return side
    ? `${SIDE_LABELS[side]} ${PART_LABELS[part].toLowerCase()}`
    : PART_LABELS[part];
}

/** Formats as `Scratch, nearside front door`. */
export function describeMark(mark: DamageMark): string {
  return `${DAMAGE_KIND_LABELS[mark.kind]}, ${describeLocation(mark).toLowerCase()}`;
}
