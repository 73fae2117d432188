import dayjs from 'dayjs';
import {
  type DateRange,
  formatDateRange,
  getWeekRange,
} from '@/shared/lib/dateRange';
import {
  addDays,
  addMonths,
  getMonthStart,
  type PlainDate,
} from '@/shared/lib/plainDate';

export const PERIOD_UNIT_LABELS = {
  week: 'Week',
  month: 'Month',
  taxYear: 'Tax year',
};
export type PeriodUnit = keyof typeof PERIOD_UNIT_LABELS;

export interface Period extends DateRange {
  unit: PeriodUnit;
}

/** 6 April, as `MM-DD`. */
const TAX_YEAR_START = '04-06';
const MONTHS_PER_YEAR = 12;

/** The period that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: PlainDate): Period {
  switch (unit) {
    case 'week':
      return {unit, ...getWeekRange(date)};
    case 'month':
      return {unit, ...getMonthRange(getMonthStart(date), 1)};
    case 'taxYear':
      return {unit, ...getMonthRange(getTaxYearStart(date), MONTHS_PER_YEAR)};
  }
}

/** Formats as `14 – 20 Dec 2026`, `December 2026` or `6 Apr 2026 – 5 Apr 2027`. */
export function formatPeriod(period: Period): string {
  return period.unit === 'month'
    ? dayjs(period.start).format('MMMM YYYY')
    : formatDateRange(period);
}

/** Splits `range` at each Monday, so its first and last parts may be shorter than a week. */
export function splitIntoWeeks(range: DateRange): DateRange[] {
  const weeks: DateRange[] = [];
  let {start} = range;
  while (start <= range.end) {
    const sunday = getWeekRange(start).end;
    weeks.push({start, end: sunday < range.end ? sunday : range.end});
    start = addDays(sunday, 1);
  }
  return weeks;
}

function getTaxYearStart(date: PlainDate): PlainDate {
  const start = `${date.slice(0, 4)}-${TAX_YEAR_START}`;
  return date < start ? addMonths(start, -MONTHS_PER_YEAR) : start;
}

function getMonthRange(start: PlainDate, monthCount: number): DateRange {
  return {start, end: addDays(addMonths(start, monthCount), -1)};
}
