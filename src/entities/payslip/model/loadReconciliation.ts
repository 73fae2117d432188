import {
  buildWorkDateCondition,
  listJobSummaries,
} from '@/entities/job/model/jobSummary';
import type {Database} from '@/shared/db/database';
import type {ConfirmedPayslip, PayslipLine} from './payslip';
import {listLines} from './payslipRepository';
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
    database.query<PayslipLine>(
      `SELECT * FROM payslipLines WHERE jobId IN (${jobIdsSql}) AND payslipId != ?`,
      [...params, payslip.id],
    ),
  ]);
  return reconcilePayslip({payslip, lines, jobs, otherLines});
}
