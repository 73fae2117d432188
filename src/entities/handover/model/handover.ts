import {type Job, type Stop, STOP_LABELS} from '@/entities/job/model/job';
import type {StatusTime} from '@/entities/job/model/status';
import type {Photo} from '@/entities/photo/model/photo';
import {getKeys} from '@/shared/lib/object';
import type {DamageMark} from './damage';

export const FUEL_LEVEL_LABELS = {
  reserve: 'Low',
  quarter: '¼',
  half: '½',
  threeQuarters: '¾',
  full: 'Full',
};

export const KEY_COUNT_LABELS = {
  none: 'None',
  one: '1',
  two: '2',
  three: '3',
  more: '4+',
};

export const ITEM_LABELS = {
  v5c: 'V5C',
  serviceBook: 'Service book',
  lockingWheelNut: 'Locking wheel nut',
  chargingCable: 'Charging cable',
};

/** What could have hidden damage during the inspection. */
export const CONDITION_LABELS = {wet: 'Wet', dark: 'Dark', dirty: 'Dirty'};

export const STOPS = getKeys(STOP_LABELS);

export type BodyType = 'car' | 'van';

export interface Signature {
  type: 'signed';
  name: string;
  at: number;
  /** SVG path data within SIGNATURE_SIZE. */
  pathData: string;
  /** The result of `serializeSignedContent` at the time of signing. */
  signedContent: string;
}

export type SignOff =
  | Signature
  | {type: 'voided'; name: string; at: number}
  | {type: 'nobodyAvailable'; at: number};

/** The state of the vehicle at one stop. Null means not recorded. */
export interface StopRecord {
  arrival: StatusTime | null;
  odometerMiles: number | null;
  fuelLevel: keyof typeof FUEL_LEVEL_LABELS | null;
  chargePercent: number | null;
  keyCount: keyof typeof KEY_COUNT_LABELS | null;
  items: (keyof typeof ITEM_LABELS)[];
  conditions: (keyof typeof CONDITION_LABELS)[];
  /** The damage first seen at this stop. */
  marks: DamageMark[];
  signOff: SignOff | null;
}

export interface Handover extends Record<Stop, StopRecord> {
  bodyType: BodyType;
}

/** A handover with everything else that its signatures cover. */
export interface Evidence {
  job: Job;
  handover: Handover;
  photos: readonly Photo[];
}

const EMPTY_RECORD: StopRecord = {
  arrival: null,
  odometerMiles: null,
  fuelLevel: null,
  chargePercent: null,
  keyCount: null,
  items: [],
  conditions: [],
  marks: [],
  signOff: null,
};

export const EMPTY_HANDOVER: Handover = {
  bodyType: 'car',
  pickup: EMPTY_RECORD,
  dropoff: EMPTY_RECORD,
};

export function mergeRecord(
  handover: Handover,
  stop: Stop,
  changes: Partial<StopRecord>,
): Handover {
  return {...handover, [stop]: {...handover[stop], ...changes}};
}
