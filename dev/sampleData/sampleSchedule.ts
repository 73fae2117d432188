import {getWeekRange} from '@/shared/lib/dateRange';
import {HOUR_MS, MINUTE_MS} from '@/shared/lib/duration';
import {getLondonDate, getLondonTimestamp} from '@/shared/lib/londonTime';
import {addDays, type PlainDate} from '@/shared/lib/plainDate';
import type {Random} from './random';

/** Latest first. Three jobs per weekday spread 4,000 jobs over five years. */
const START_TIMES = ['14:00', '10:25', '06:50'];
const MAX_DELAY_MINUTES = 25;
/** Keeps every status time of the earlier jobs in the past. */
const MIN_AGE_MS = 2 * HOUR_MS;

/** Returns `jobCount` timestamps, oldest first. The last is `now`, and the rest are in working hours. */
export function listWorkingTimestamps(
  random: Random,
  now: number,
  jobCount: number,
): number[] {
  const timestamps = [now];
  for (
    let date = getLondonDate(now);
    timestamps.length < jobCount;
    date = addDays(date, -1)
  ) {
    for (const time of isWeekend(date) ? [] : START_TIMES) {
      const timestamp =
        getLondonTimestamp(date, time) +
        random.nextInteger(0, MAX_DELAY_MINUTES) * MINUTE_MS;
      if (timestamp <= now - MIN_AGE_MS) {
        timestamps.push(timestamp);
      }
    }
  }
  return timestamps.slice(0, jobCount).reverse();
}

function isWeekend(date: PlainDate): boolean {
  return addDays(date, 1) >= getWeekRange(date).end;
}
