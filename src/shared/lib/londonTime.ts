import dayjs, {type Dayjs} from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import {DAY_MS, HOUR_MS, MINUTE_MS} from './duration';
import {
  addMonths,
  formatDate,
  formatShortDate,
  getMonthStart,
  PLAIN_DATE_FORMAT,
  type PlainDate,
} from './plainDate';

dayjs.extend(utc);
dayjs.extend(timezone);

/** Epoch milliseconds. `start` is inclusive and `end` is exclusive. */
interface TimestampRange {
  start: number;
  end: number;
}

/** Intl calls are slow on Hermes, so each day's offset is computed once. */
const offsetMsByDayIndex = new Map<number, number>();

/**
 * UK clocks change at 01:00 UTC, so the offset at noon holds from 01:00 UTC for 24 hours.
 * This avoids dayjs's instance `.tz()`, which re-parses a locale string that Hermes may reject.
 */
function getOffsetMs(timestamp: number): number {
  const dayIndex = Math.floor((timestamp - HOUR_MS) / DAY_MS);
  let offsetMs = offsetMsByDayIndex.get(dayIndex);
  if (offsetMs === undefined) {
    const date = dayjs.utc(dayIndex * DAY_MS).format(PLAIN_DATE_FORMAT);
    offsetMs =
      dayjs.tz(`${date} 12:00`, 'Europe/London').utcOffset() * MINUTE_MS;
    offsetMsByDayIndex.set(dayIndex, offsetMs);
  }
  return offsetMs;
}

function getWallClock(timestamp: number): Dayjs {
  return dayjs.utc(timestamp + getOffsetMs(timestamp));
}

export function getLondonDate(timestamp: number): PlainDate {
  return getWallClock(timestamp).format(PLAIN_DATE_FORMAT);
}

/** `time` is `HH:mm`. A time that occurs twice in October resolves to its first occurrence. */
export function getLondonTimestamp(date: PlainDate, time = '00:00'): number {
  const wallClockMs = dayjs.utc(`${date} ${time}`).valueOf();
  return wallClockMs - getOffsetMs(wallClockMs - HOUR_MS);
}

export function getLondonMonthRange(timestamp: number): TimestampRange {
  const monthStart = getMonthStart(getLondonDate(timestamp));
  return {
    start: getLondonTimestamp(monthStart),
    end: getLondonTimestamp(addMonths(monthStart, 1)),
  };
}

/** Formats as `14:05`. */
export function formatTime(timestamp: number): string {
  return getWallClock(timestamp).format('HH:mm');
}

/** Formats as `7 Jan 2027, 14:05`. */
export function formatDateTime(timestamp: number): string {
  return `${formatDate(getLondonDate(timestamp))}, ${formatTime(timestamp)}`;
}

/** Formats as `14:05` on `today`, and otherwise as `7 Jan, 14:05`. */
export function formatShortDateTime(
  timestamp: number,
  today: PlainDate,
): string {
  const date = getLondonDate(timestamp);
  const time = formatTime(timestamp);
  return date === today ? time : `${formatShortDate(date, today)}, ${time}`;
}
