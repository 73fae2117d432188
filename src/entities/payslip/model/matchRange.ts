import type {DateRange} from '@/shared/lib/dateRange';
import {addDays} from '@/shared/lib/plainDate';

/** How long before its period a payslip's job can be, as when a missed job is paid late. */
const MAX_ARREARS_DAY_COUNT = 120;
/** An office may date a job by its collection, which precedes its work date. */
const MAX_ADVANCE_DAY_COUNT = 7;

/** The work dates of the jobs that a payslip for `period` is matched against. */
export function getMatchRange(period: DateRange): DateRange {
  return {
    start: addDays(period.start, -MAX_ARREARS_DAY_COUNT),
    end: addDays(period.end, MAX_ADVANCE_DAY_COUNT),
  };
}

/** The inverse: a payslip is matched against some of `workDates` if its period overlaps the result. */
export function getPayslipRange(workDates: DateRange): DateRange {
  return {
    start: addDays(workDates.start, -MAX_ADVANCE_DAY_COUNT),
    end: addDays(workDates.end, MAX_ARREARS_DAY_COUNT),
  };
}
