import {listJobs} from '@/entities/job/model/jobSearch';
import {
  type JobSummary,
  listJobSummaries,
} from '@/entities/job/model/jobSummary';
import {loadJobIndex} from '@/entities/payslip/model/jobIndex';
import {loadReconciliation} from '@/entities/payslip/model/loadReconciliation';
import type {
  ConfirmedPayslip,
  PayslipLine,
} from '@/entities/payslip/model/payslip';
import type {Database} from '@/shared/db/database';
import {buildPlaceholders} from '@/shared/db/statements';
import {dedupeBy} from '@/shared/lib/array';

const MAX_CHOICE_COUNT = 20;

/** The line's own job, then the jobs that it names, then the period's jobs that nothing pays. */
export async function suggestJobs(
  database: Database,
  payslip: ConfirmedPayslip,
  line: PayslipLine,
): Promise<JobSummary[]> {
  const jobIndex = await loadJobIndex(database, payslip.period);
  const {payments} = await loadReconciliation(database, payslip);
  const jobs = [
    ...payments.map(({job}) => job).filter(job => job.id === line.jobId),
    ...jobIndex.listByNumber(line),
    ...jobIndex.listByReg(line),
    ...payments
      .filter(({status}) => status === 'unknown' || status === 'notListed')
      .map(({job}) => job),
  ];
  return dedupeBy(jobs, job => job.id).slice(0, MAX_CHOICE_COUNT);
}

export async function searchJobs(
  database: Database,
  searchText: string,
): Promise<JobSummary[]> {
  const jobs = await listJobs(database, {searchText, limit: MAX_CHOICE_COUNT});
  return listJobSummaries(database, {
    sql: `id IN (${buildPlaceholders(jobs.length)})`,
    params: jobs.map(job => job.id),
  });
}
