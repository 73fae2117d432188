import {randomUUID} from 'node:crypto';
import type {Job} from '@/entities/job/model/job';
import {serializeJob} from '@/entities/job/model/jobRow';
import {loadReconciliation} from '@/entities/payslip/model/loadReconciliation';
import {
  type ConfirmedPayslip,
  type PayslipFigures,
  sumAmounts,
} from '@/entities/payslip/model/payslip';
import {confirmFigures} from '@/entities/payslip/model/payslipCommands';
import {
  buildPayslipInsert,
  findPayslip,
} from '@/entities/payslip/model/payslipRepository';
import type {StatementLine} from '@/entities/reading/model/statement/readStatement';
import {createPayslipRecord} from '@/features/payslips/model/importPayslip';
import type {Database} from '@/shared/db/database';
import {buildInsert} from '@/shared/db/statements';
import {buildJobDetails, NOW} from '../support/builders';

export const WEEK = {start: '2026-12-14', end: '2026-12-20'};
export const NEXT_WEEK = {start: '2026-12-21', end: '2026-12-27'};

/** By default, J1001 on AB12 CDE, delivered in WEEK for £50. */
export function buildJob(overrides: Partial<Job> = {}): Job {
  return {
    ...buildJobDetails({feePence: 5000, scheduledDate: '2026-12-15'}),
    id: randomUUID(),
    status: 'delivered',
    statusTimes: {},
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

export async function insertPayJob(
  database: Database,
  overrides: Partial<Job> = {},
) {
  const job = buildJob(overrides);
  await database.write([buildInsert('jobs', serializeJob(job))]);
  return job;
}

/** Inserts and confirms a payslip, by default for WEEK with lines of £50. Resolves to its id. */
export async function insertPayslip(
  database: Database,
  lines: Partial<StatementLine>[],
  figures: Partial<PayslipFigures> = {},
) {
  const record = createPayslipRecord(
    {
      filePath: `${randomUUID()}.pdf`,
      fileName: 'Payslip.pdf',
      sourceSha256: randomUUID(),
      importedAt: NOW,
    },
    {
      outcome: 'recognized',
      statement: {
        grossPence: [],
        netPence: [],
        period: [],
        lines: lines.map(line => ({
          kind: 'fee',
          amountPence: 5000,
          text: 'Line',
          references: [],
          reg: null,
          date: null,
          ...line,
        })),
      },
    },
  );
  await database.write(buildPayslipInsert(record));
  await confirmFigures(database, record.payslip.id, {
    period: WEEK,
    grossPence: sumAmounts(record.lines),
    netPence: null,
    clientName: '',
    ...figures,
  });
  return record.payslip.id;
}

export async function getReconciliation(database: Database, payslipId: string) {
  return loadReconciliation(
    database,
    (await findPayslip(database, payslipId)) as ConfirmedPayslip,
  );
}

/** By job number. */
export async function getStatuses(database: Database, payslipId: string) {
  const {payments} = await getReconciliation(database, payslipId);
  return Object.fromEntries(
    payments.map(({job, status}) => [job.jobNumber, status]),
  );
}
