import {addDays, addMonths, type PlainDate} from '@/shared/lib/plainDate';
import {joinAlternatives} from './pattern';
import {findMatches, type TextMatch} from './textMatch';

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);
export const MONTH_NAME_SOURCE =
  '(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])';
/** Not the hour of a time or the pounds of an amount. */
const YEAR = String.raw`(20\d\d|\d\d)(?!\d|[:.]\d| ?[ap]m)`;
export const DAY_SOURCE = String.raw`(\d\d?)(?:st|nd|rd|th)?`;
const SEPARATOR = ' ?[/.-] ?';
const DATE = joinAlternatives(
  String.raw`(20\d\d)-(\d\d)-(\d\d)`, // 2027-01-14
  String.raw`(\d\d?)${SEPARATOR}(\d\d?)${SEPARATOR}${YEAR}`, // 14/01/27
  `${DAY_SOURCE}(?: of)?[ /-]?${MONTH_NAME_SOURCE}(?:,?[ /-]?${YEAR})?`, // 14th Jan 2027
  String.raw`(\d\d?)/(\d\d)(?![\d/])`, // 14/01
  String.raw`\b${MONTH_NAME_SOURCE} ${DAY_SOURCE},? (20\d\d)`, // January 14, 2027
);
const DATE_PATTERN = new RegExp(String.raw`(?<!\d|\d[/.])${DATE}`, 'gi');
const HALF_YEAR_MONTH_COUNT = 6;

/** Finds dates, reading figures day first. A date without a year is the one nearest to `nearbyDate`. */
export function findDates(
  text: string,
  nearbyDate: PlainDate,
): TextMatch<PlainDate>[] {
  if (!/\d/.test(text)) {
    return [];
  }
  return findMatches(text, DATE_PATTERN, match => {
    const [first = '', second = '', third] = match.slice(1).filter(Boolean);
    if (/^\d{4}$/.test(first)) {
      return createDate(Number(first), Number(second), Number(third));
    }
    const isDayFirst = /^\d/.test(first);
    const day = Number(isDayFirst ? first : second);
    const month = parseMonth(isDayFirst ? second : first);
    return third
      ? createDate(2000 + (Number(third) % 100), month, day)
      : createNearestDate(month, day, nearbyDate);
  });
}

/** Parses a month's name or number. January is 1. */
export function parseMonth(text: string): number {
  return (
    Number(text) || MONTH_PREFIXES.indexOf(text.slice(0, 3).toLowerCase()) + 1
  );
}

/** Returns null if the calendar has no such date. */
export function createDate(
  year: number,
  month: number,
  day: number,
): PlainDate | null {
  const date = [year, month, day]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  return addDays(date, 0) === date ? date : null;
}

function createNearestDate(
  month: number,
  day: number,
  nearbyDate: PlainDate,
): PlainDate | null {
  const earliestDate = addMonths(nearbyDate, -HALF_YEAR_MONTH_COUNT);
  const year = Number(earliestDate.slice(0, 4));
  const date = createDate(year, month, day);
  return date && date >= earliestDate ? date : createDate(year + 1, month, day);
}
