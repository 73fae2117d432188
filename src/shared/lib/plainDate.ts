import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A calendar date without a time zone, as `YYYY-MM-DD`. It sorts as a string. */
export type PlainDate = string;

export const PLAIN_DATE_FORMAT = 'YYYY-MM-DD';

export function addDays(date: PlainDate, dayCount: number): PlainDate {
  return dayjs.utc(date).add(dayCount, 'day').format(PLAIN_DATE_FORMAT);
}

export function addMonths(date: PlainDate, monthCount: number): PlainDate {
  return dayjs.utc(date).add(monthCount, 'month').format(PLAIN_DATE_FORMAT);
}

export function getMonthStart(date: PlainDate): PlainDate {
  return dayjs.utc(date).startOf('month').format(PLAIN_DATE_FORMAT);
}

/** Formats as `7 Jan 2027`. */
export function formatDate(date: PlainDate): string {
  return dayjs.utc(date).format('D MMM YYYY');
}

/** Formats as `7 Jan`, with the year if it differs from that of `today`. */
export function formatShortDate(date: PlainDate, today: PlainDate): string {
  return isSameYear(date, today)
    ? dayjs.utc(date).format('D MMM')
    : formatDate(date);
}

/** Formats as `Today`, `Yesterday`, `Tomorrow`, `Thu 7 Jan`, or `7 Jan 2026` in another year. */
export function formatRelativeDate(date: PlainDate, today: PlainDate): string {
  switch (dayjs.utc(date).diff(dayjs.utc(today), 'day')) {
    case -1:
      return 'Yesterday';
    case 0:
      return 'Today';
    case 1:
      return 'Tomorrow';
    default:
      return isSameYear(date, today)
        ? dayjs.utc(date).format('ddd D MMM')
        : formatDate(date);
  }
}

function isSameYear(first: PlainDate, second: PlainDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}
