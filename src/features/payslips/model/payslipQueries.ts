import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  buildWorkDateCondition,
  listJobSummaries,
} from '@/entities/job/model/jobSummary';
import {loadReconciliation} from '@/entities/payslip/model/loadReconciliation';
import {isConfirmed, type Payslip} from '@/entities/payslip/model/payslip';
import {
  findPayslip,
  listPayslips,
} from '@/entities/payslip/model/payslipRepository';
import type {Reconciliation} from '@/entities/payslip/model/reconcile';
import {
  loadUnpaidJobs,
  type UnpaidJobs,
} from '@/entities/payslip/model/unpaidJobs';
import {
  DATABASE_QUERY_KEY,
  useDatabase,
  useDatabaseQuery,
} from '@/shared/db/useDatabaseQuery';
import {dedupeBy} from '@/shared/lib/array';
import type {DateRange} from '@/shared/lib/dateRange';
import {addDays} from '@/shared/lib/plainDate';
import {useToday} from '@/shared/lib/useNow';

const PAGE_SIZE = 20;
/** Bounds the work of the Payslips tab, whatever the size of the log. */
export const RECENT_DAY_COUNT = 90;
const EARLIEST_DATE = '0000-01-01';

export const UNPAID_SCOPE_LABELS = {
  recent: `Last ${RECENT_DAY_COUNT} days`,
  all: 'All time',
};
export type UnpaidScope = keyof typeof UNPAID_SCOPE_LABELS;

export function usePayslipList(): UseInfiniteQueryResult<Payslip[]> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: [DATABASE_QUERY_KEY, 'payslipList'],
    queryFn: ({pageParam}) => listPayslips(database, pageParam, PAGE_SIZE),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
    select: ({pages}) => pages.flat(),
  });
}

/** The data is null if the payslip is deleted or unconfirmed. */
export function useReconciliation(
  payslipId: string,
): UseQueryResult<Reconciliation | null> {
  return useDatabaseQuery(['reconciliation', payslipId], async database => {
    const payslip = await findPayslip(database, payslipId);
    return payslip && isConfirmed(payslip)
      ? loadReconciliation(database, payslip)
      : null;
  });
}

export function useUnpaidJobs(scope: UnpaidScope): UseQueryResult<UnpaidJobs> {
  const today = useToday();
  const startDate =
    scope === 'all' ? EARLIEST_DATE : addDays(today, -RECENT_DAY_COUNT);
  return useDatabaseQuery(['unpaidJobs', startDate], database =>
    loadUnpaidJobs(database, startDate),
  );
}

/** The distinct clients of the jobs in `period`. */
export function useClientNames(period: DateRange): UseQueryResult<string[]> {
  return useDatabaseQuery(['periodClientNames', period], async database => {
    const jobs = await listJobSummaries(
      database,
      buildWorkDateCondition(period),
    );
    return dedupeBy(jobs.map(job => job.clientName).filter(Boolean), name =>
      name.toUpperCase(),
    );
  });
}
