import {
  addDays,
  addMonths,
  getMonthStart,
  type PlainDate,
} from '@/shared/lib/plainDate';
import {
  createDate,
  DAY_SOURCE,
  findDates,
  MONTH_NAME_SOURCE,
  parseMonth,
} from './date';

/** Both dates are inclusive. */
export interface PayPeriod {
  start: PlainDate;
  end: PlainDate;
}

const DAYS_PER_WEEK = 7;
const WEEKDAY = String.raw`(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? ?)?`;
const CONNECTOR = String.raw` ?(?:[-–—~]+|to:?|until) ?${WEEKDAY}`;
const DATE_PREFIX_PATTERN = new RegExp(`^${WEEKDAY}$`, 'i');
const CONNECTOR_PATTERN = new RegExp(`${CONNECTOR}$`, 'i');
const TRAILING_DAY_PATTERN = new RegExp(String.raw`\b${DAY_SOURCE}$`);
/** A number from 1 to 53 that does not start a date or an amount. */
const TAX_WEEK_PATTERN = /^(?:5[0-3]|[1-4]\d|0?[1-9])(?![\d/.])/;
const MONTH_PATTERN = new RegExp(
  String.raw`^${MONTH_NAME_SOURCE}[ -]?(20\d\d)`,
  'i',
);

export function parseLeadingDate(
  text: string,
  nearbyDate: PlainDate,
): PlainDate | undefined {
  const [date] = findDates(text, nearbyDate);
  return date && DATE_PREFIX_PATTERN.test(text.slice(0, date.start))
    ? date.value
    : undefined;
}

/** Parses `04/01/27 to 10/01/27`, `28 Dec - 3 Jan 2027` or `4-10 January 2027`. */
export function parseRange(
  text: string,
  nearbyDate: PlainDate,
): PayPeriod | undefined {
  for (const {value: end, start: index} of findDates(text, nearbyDate)) {
    const connector = CONNECTOR_PATTERN.exec(text.slice(0, index));
    const startText = text.slice(0, connector?.index ?? 0);
    const day = TRAILING_DAY_PATTERN.exec(startText)?.[1];
    const start =
      findDates(startText, end).find(date => date.end === startText.length)
        ?.value ??
      (day && addDays(getMonthStart(end), Number(day) - 1));
    if (start) {
      return {start, end};
    }
  }
  return undefined;
}

export function parseCalendarMonth(text: string): PayPeriod | undefined {
  const [, month = '', year] = MONTH_PATTERN.exec(text) ?? [];
  const start = year && createDate(Number(year), parseMonth(month), 1);
  return start ? {start, end: addDays(addMonths(start, 1), -1)} : undefined;
}

/** Week 1 starts on 6 April. Returns the latest such week that began by `statementDate`. */
export function parseTaxWeek(
  text: string,
  statementDate: PlainDate,
): PayPeriod | undefined {
  const weekNumber = Number(TAX_WEEK_PATTERN.exec(text)?.[0]);
  const year = Number(statementDate.slice(0, 4));
  return weekNumber
    ? [year, year - 1, year - 2]
        .map(taxYear =>
          getWeekFrom(
            addDays(`${taxYear}-04-06`, (weekNumber - 1) * DAYS_PER_WEEK),
          ),
        )
        .find(({start}) => start <= statementDate)
    : undefined;
}

export function getWeekFrom(start: PlainDate): PayPeriod {
  return {start, end: addDays(start, DAYS_PER_WEEK - 1)};
}

export function getWeekUntil(end: PlainDate): PayPeriod {
  return getWeekFrom(addDays(end, 1 - DAYS_PER_WEEK));
}

/** A month if `end` is the last day of one, else a week. */
export function assumePeriodUntil(end: PlainDate): PayPeriod {
  return addDays(end, 1).endsWith('-01')
    ? {start: getMonthStart(end), end}
    : getWeekUntil(end);
}
