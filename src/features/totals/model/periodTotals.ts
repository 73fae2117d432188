import type {Database} from '@/shared/db/database';
import {groupBy} from '@/shared/lib/array';
import {
  countWeeksBetween,
  type DateRange,
  DAYS_PER_WEEK,
  getWeekRange,
  isInRange,
} from '@/shared/lib/dateRange';
import {addDays} from '@/shared/lib/plainDate';
import {type Period, splitIntoWeeks} from './period';
import {type Amounts, computeTotals, type Totals} from './totals';
import {loadWeeklyAmounts} from './weeklyAmounts';

/** A single week is charted after this many earlier ones. */
const EARLIER_WEEK_COUNT = 4;

export interface WeekBalance extends DateRange {
  balancePence: number;
}

interface PeriodTotals {
  totals: Totals;
  weeks: WeekBalance[];
}

export async function loadPeriodTotals(
  database: Database,
  period: Period,
): Promise<PeriodTotals> {
  const chartRange =
    period.unit === 'week'
      ? {
          ...period,
          start: addDays(period.start, -EARLIER_WEEK_COUNT * DAYS_PER_WEEK),
        }
      : period;
  const amounts = await loadWeeklyAmounts(database, chartRange);
  return {
    totals: computeTotals({
      jobs: amounts.jobs.filter(job => isInRange(job.workDate, period)),
      legs: amounts.legs.filter(leg => isInRange(leg.date, period)),
    }),
    weeks: listWeekBalances(amounts, chartRange),
  };
}

function listWeekBalances(
  {jobs, legs}: Amounts,
  range: DateRange,
): WeekBalance[] {
  const monday = getWeekRange(range.start).start;
  const jobsByWeek = groupBy(jobs, job =>
    countWeeksBetween(monday, job.workDate),
  );
  const legsByWeek = groupBy(legs, leg => countWeeksBetween(monday, leg.date));
  return splitIntoWeeks(range).map((week, weekIndex) => {
    const {balancePence} = computeTotals({
      jobs: jobsByWeek.get(weekIndex) ?? [],
      legs: legsByWeek.get(weekIndex) ?? [],
    });
    return {...week, balancePence};
  });
}
