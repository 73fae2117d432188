import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import {DAY_MS} from './duration';
import {addDays, addMonths, formatDate, type PlainDate} from './plainDate';

dayjs.extend(utc);

export const DAYS_PER_WEEK = 7;
/** The first year of a range this long is not obvious from its last. */
const LONG_RANGE_MONTH_COUNT = 6;

/** Both ends are inclusive. */
export interface DateRange {
  start: PlainDate;
  end: PlainDate;
}

export function isInRange(date: PlainDate, {start, end}: DateRange): boolean {
  return start <= date && date <= end;
}

/** The week from Monday to Sunday that contains `date`. */
export function getWeekRange(date: PlainDate): DateRange {
  const daysSinceMonday =
    (dayjs.utc(date).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const start = addDays(date, -daysSinceMonday);
  return {start, end: addDays(start, DAYS_PER_WEEK - 1)};
}

/** Counts whole weeks. Avoids dayjs, because it runs for each row of a year. */
export function countWeeksBetween(start: PlainDate, end: PlainDate): number {
  return Math.floor(
    (Date.parse(end) - Date.parse(start)) / (DAYS_PER_WEEK * DAY_MS),
  );
}

/** Formats as `14 – 20 Dec 2026`, `28 Dec – 3 Jan 2027` or `6 Apr 2026 – 5 Apr 2027`. */
export function formatDateRange(range: DateRange): string {
  const endText = formatDate(range.end);
  return range.start === range.end
    ? endText
    : `${formatRangeStart(range)} – ${endText}`;
}

function formatRangeStart({start, end}: DateRange): string {
  if (end >= addMonths(start, LONG_RANGE_MONTH_COUNT)) {
    return formatDate(start);
  }
  const startDay = dayjs.utc(start);
  return startDay.format(
    startDay.isSame(dayjs.utc(end), 'month') ? 'D' : 'D MMM',
  );
}
