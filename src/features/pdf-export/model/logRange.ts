import type {PlainDate} from '@/shared/lib/plainDate';

/** Work dates, both inclusive. Null leaves that end open. */
export interface LogRange {
  from: PlainDate | null;
  to: PlainDate | null;
}

export const ALL_JOBS: LogRange = {from: null, to: null};

/** Takes the parameters that `getRangeParams` returns. */
export const RANGE_CONDITION = 'workDate BETWEEN ? AND ?';

export function getRangeParams({from, to}: LogRange): PlainDate[] {
  return [from ?? '0000-01-01', to ?? '9999-12-31'];
}

export function isRangeReversed({from, to}: LogRange): boolean {
  return from !== null && to !== null && from > to;
}
