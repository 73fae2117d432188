import {useDatabaseQuery} from '@/shared/db/useDatabaseQuery';
import {getLondonTimestamp} from '@/shared/lib/londonTime';
import {useToday} from '@/shared/lib/useNow';
import {countJobsThisMonth, FREE_MONTHLY_JOB_LIMIT} from './monthlyLimit';

/** Returns undefined while loading. */
export function useMonthlyJobCount(): number | undefined {
  const today = useToday();
  return useDatabaseQuery(['monthlyJobCount', today], database =>
    countJobsThisMonth(database, getLondonTimestamp(today)),
  ).data;
}

/** The count can exceed the limit after a subscription lapses. */
export function formatMonthlyUsage(jobCount: number): string {
  return `${Math.min(jobCount, FREE_MONTHLY_JOB_LIMIT)} of ${FREE_MONTHLY_JOB_LIMIT} new jobs this month`;
}
