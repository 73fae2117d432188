import {
  buildWorkDateCondition,
  listJobSummaries,
} from '@/entities/job/model/jobSummary';
import type {Database} from '@/shared/db/database';
import type {ConfirmedPayslip} from './payslip';
import {listConfirmedLines, listLines} from './payslipRepository';
import {findPossiblyPaidJobIds} from './possiblyPaidJobs';
import {type Reconciliation, reconcilePayslip} from './reconcile';

/** Reads only the jobs of the payslip's period and those that it pays, all through indexes. */
export async function loadReconciliation(
  database: Database,
  payslip: ConfirmedPayslip,
): Promise<Reconciliation> {
  const inPeriod = buildWorkDateCondition(payslip.period);
  const jobIdsSql = `SELECT id FROM jobs WHERE ${inPeriod.sql}
    UNION ALL SELECT jobId FROM payslipLines WHERE payslipId = ?`;
  const params = [...inPeriod.params, payslip.id];

  const [lines, jobs, otherLines] = await Promise.all([
    listLines(database, payslip.id),
    listJobSummaries(database, {sql: `id IN (${jobIdsSql})`, params}),
    listConfirmedLines(database, {
      sql: `jobId IN (${jobIdsSql}) AND payslipId != ?`,
      params: [...params, payslip.id],
    }),
  ]);
  const possiblyPaidJobIds = await findPossiblyPaidJobIds(database, jobs);
  return reconcilePayslip({
    payslip,
    lines,
    jobs,
    otherLines,
    possiblyPaidJobIds,
  });
}
