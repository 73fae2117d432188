import {addDays, type PlainDate} from '@/shared/lib/plainDate';
import {
  assumePeriodUntil,
  getWeekFrom,
  getWeekUntil,
  parseCalendarMonth,
  parseLeadingDate,
  parseRange,
  parseTaxWeek,
  type PayPeriod,
} from '../formats/payPeriod';
import {filterLabels} from '../labels/labeledPage';
import {findLabeledValues} from '../labels/valueSlots';
import {getSpanText} from '../layout/span';
import {type Evidence, FULL_LEGIBILITY} from '../ranking';
import type {StatementLabelKind, StatementPage} from './statementVocabulary';

/** A longer range is a tax year or a term of employment. */
const MAX_PERIOD_DAY_COUNT = 62;
const UNLABELED_RANGE_ODDS = 10;
/** The length of a period is a guess when only its last day is printed. */
const ASSUMED_LENGTH_FACTOR = 0.05;

/** Finds the periods that a page may cover. A pay date is not one of them. */
export function findPeriods(
  page: StatementPage,
  statementDate: PlainDate,
): Evidence<PayPeriod>[] {
  function findValues<Value>(
    kind: StatementLabelKind,
    parse: (text: string) => Value | undefined,
  ): Evidence<Value>[] {
    return findLabeledValues(page, filterLabels(page, kind), slot => {
      const value = parse(getSpanText(slot));
      return value === undefined ? undefined : {...slot, value};
    }).map(({value, odds}) => ({...value, odds, legibility: FULL_LEGIBILITY}));
  }
  const parseDate = (text: string): PlainDate | undefined =>
    parseLeadingDate(text, statementDate);
  const [periodStart] = findValues('periodStart', parseDate);

  return [
    ...page.cells.flatMap(cell => {
      const value = parseRange(cell.text, statementDate);
      return value
        ? {
            cell,
            start: 0,
            end: cell.text.length,
            value,
            odds: UNLABELED_RANGE_ODDS,
            legibility: FULL_LEGIBILITY,
          }
        : [];
    }),
    ...findValues(
      'period',
      text => parseRange(text, statementDate) ?? parseCalendarMonth(text),
    ),
    ...findValues('taxWeek', text => parseTaxWeek(text, statementDate)),
    ...findValues('weekStart', parseDate).map(date => ({
      ...date,
      value: getWeekFrom(date.value),
    })),
    ...findValues('weekEnd', parseDate).map(date => ({
      ...date,
      value: getWeekUntil(date.value),
    })),
    ...findValues('periodEnd', parseDate).map(date =>
      periodStart
        ? {...date, value: {start: periodStart.value, end: date.value}}
        : {
            ...date,
            value: assumePeriodUntil(date.value),
            odds: date.odds * ASSUMED_LENGTH_FACTOR,
          },
    ),
  ].filter(
    ({value: {start, end}}) =>
      start <= end && end < addDays(start, MAX_PERIOD_DAY_COUNT),
  );
}
