import type {UseQueryResult} from '@tanstack/react-query';
import {useDatabaseQuery} from '@/shared/db/useDatabaseQuery';
import {type DateRange, DAYS_PER_WEEK} from '@/shared/lib/dateRange';
import {addDays} from '@/shared/lib/plainDate';
import {computeTotals, loadLedger, sliceLedger, type Totals} from './ledger';
import {type Period, splitIntoWeeks} from './period';

/** A single week is charted after this many earlier ones. */
const EARLIER_WEEK_COUNT = 4;

export interface WeekBalance extends DateRange {
  balancePence: number;
}

export interface PeriodTotals {
  totals: Totals;
  weeks: WeekBalance[];
}

export function usePeriodTotals(period: Period): UseQueryResult<PeriodTotals> {
  return useDatabaseQuery(['periodTotals', period], async database => {
    const chartRange =
      period.unit === 'week'
        ? {
            ...period,
            start: addDays(period.start, -EARLIER_WEEK_COUNT * DAYS_PER_WEEK),
          }
        : period;
    const ledger = await loadLedger(database, chartRange);
    return {
      totals: computeTotals(sliceLedger(ledger, period)),
      weeks: splitIntoWeeks(chartRange).map(week => ({
        ...week,
        balancePence: computeTotals(sliceLedger(ledger, week)).balancePence,
      })),
    };
  });
}
