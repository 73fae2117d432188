import {sumBy} from '@/shared/lib/array';
import type {PlainDate} from '@/shared/lib/plainDate';

export const LEG_MODE_LABELS = {
  train: 'Train',
  bus: 'Bus',
  taxi: 'Taxi',
  drive: 'Fuel/drive',
  walk: 'Walk',
  flight: 'Flight',
  other: 'Other',
};

export type LegMode = keyof typeof LEG_MODE_LABELS;

/** Who bears a leg's cost. */
export const LEG_PAYER_LABELS = {
  driver: 'Me',
  claim: 'Claim back',
  company: 'Company card',
};

export type LegPayer = keyof typeof LEG_PAYER_LABELS;

/** What the leg editor edits. */
export interface LegDetails {
  mode: LegMode;
  date: PlainDate;
  fromText: string;
  toText: string;
  distanceMiles: number | null;
  costPence: number;
  payer: LegPayer;
  notes: string;
  /** A FileStore path. */
  receiptPath: string | null;
}

export interface Leg extends LegDetails {
  id: string;
  jobId: string;
  sortOrder: number;
}

export interface LegTotals {
  costPence: number;
  /** Not rounded. `formatDistance` rounds once, in the display unit. */
  distanceMiles: number;
}

export function getLegTotals(legs: readonly Leg[]): LegTotals {
  return {
    costPence: sumBy(legs, leg => leg.costPence),
    distanceMiles: sumBy(legs, leg => leg.distanceMiles ?? 0),
  };
}

/** Formats as `York to Leeds`, or with the mode if an end is missing: `Train to Leeds`. */
export function describeLegRoute({mode, fromText, toText}: LegDetails): string {
  const modeLabel = LEG_MODE_LABELS[mode];
  if (toText !== '') {
    return `${fromText || modeLabel} to ${toText}`;
  }
  return fromText === '' ? modeLabel : `${modeLabel} from ${fromText}`;
}
