import {
  type JobSummary,
  listJobSummaries,
} from '@/entities/job/model/jobSummary';
import type {Database} from '@/shared/db/database';
import {sumBy} from '@/shared/lib/array';
import {isInRange} from '@/shared/lib/dateRange';
import type {PlainDate} from '@/shared/lib/plainDate';
import {loadReconciliation} from './loadReconciliation';
import {listPayslipsSince} from './payslipRepository';
import {findPossiblyPaidJobIds} from './possiblyPaidJobs';

export interface UnpaidJobs {
  /** Oldest first. */
  jobs: JobSummary[];
  owedPence: number;
  /** Those of `jobs` that the payslip of their period leaves out. The rest have no payslip yet. */
  notListedJobIds: string[];
  /** Jobs that a payslip may have paid. They are not in `jobs`. */
  unknownCount: number;
}

/** The jobs delivered on or after `startDate` that no payslip pays. */
export async function loadUnpaidJobs(
  database: Database,
  startDate: PlainDate,
): Promise<UnpaidJobs> {
  // The unary plus keeps SQLite off the status index, which would visit nearly every job.
  const unlinkedJobs = await listJobSummaries(database, {
    sql: `workDate >= ? AND +status = 'delivered'
      AND NOT EXISTS (SELECT 1 FROM payslipLines WHERE jobId = jobs.id)`,
    params: [startDate],
  });
  const payslips = (await listPayslipsSince(database, startDate)).filter(
    ({period}) => unlinkedJobs.some(job => isInRange(job.workDate, period)),
  );
  const reconciliations = await Promise.all(
    payslips.map(payslip => loadReconciliation(database, payslip)),
  );
  const payments = reconciliations.flatMap(
    reconciliation => reconciliation.payments,
  );
  const unknownJobIds = new Set([
    ...payments
      .filter(({status}) => status === 'unknown')
      .map(({job}) => job.id),
    ...(await findPossiblyPaidJobIds(database, unlinkedJobs)),
  ]);
  const jobs = unlinkedJobs.filter(job => !unknownJobIds.has(job.id));

  return {
    jobs,
    owedPence: sumBy(jobs, job => job.earnedPence ?? 0),
    notListedJobIds: payments
      .filter(({status}) => status === 'notListed')
      .map(({job}) => job.id),
    unknownCount: unlinkedJobs.length - jobs.length,
  };
}
