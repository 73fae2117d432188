import type {Database} from '@/shared/db/database';
import {buildDelete, buildInsert, buildUpdate} from '@/shared/db/statements';
import type {DateRange} from '@/shared/lib/dateRange';
import type {PlainDate} from '@/shared/lib/plainDate';
import type {SqlStatement, SqlValue} from '@/shared/services/sqlDriver';
import {
  type ConfirmedLine,
  type ConfirmedPayslip,
  isConfirmed,
  type Payslip,
  type PayslipLine,
  type PayslipRecord,
} from './payslip';

interface PayslipRow extends Omit<
  Payslip,
  'period' | 'isConfirmed' | 'areLinesVerified'
> {
  periodStart: PlainDate | null;
  periodEnd: PlainDate | null;
  isConfirmed: number;
  areLinesVerified: number;
}

export async function findPayslip(
  database: Database,
  payslipId: string,
): Promise<Payslip | null> {
  const [payslip] = await queryPayslips(database, 'WHERE id = ?', [payslipId]);
  return payslip ?? null;
}

export async function findPayslipBySource(
  database: Database,
  sourceSha256: string,
): Promise<Payslip | null> {
  const [payslip] = await queryPayslips(database, 'WHERE sourceSha256 = ?', [
    sourceSha256,
  ]);
  return payslip ?? null;
}

/** Unconfirmed payslips come first, then the latest period. */
export function listPayslips(
  database: Database,
  offset: number,
  limit: number,
): Promise<Payslip[]> {
  return queryPayslips(
    database,
    `ORDER BY isConfirmed, periodEnd DESC, id
      LIMIT CAST(? AS INTEGER) OFFSET CAST(? AS INTEGER)`,
    [limit, offset],
  );
}

/** The confirmed payslips whose period ends on or after `date`. */
export async function listPayslipsSince(
  database: Database,
  date: PlainDate,
): Promise<ConfirmedPayslip[]> {
  const payslips = await queryPayslips(
    database,
    'WHERE isConfirmed = 1 AND periodEnd >= ?',
    [date],
  );
  return payslips.filter(isConfirmed);
}

export function listPayslipsForPeriod(
  database: Database,
  {start, end}: DateRange,
): Promise<Payslip[]> {
  return queryPayslips(
    database,
    'WHERE isConfirmed = 1 AND periodStart = ? AND periodEnd = ?',
    [start, end],
  );
}

export function listLines(
  database: Database,
  payslipId: string,
): Promise<PayslipLine[]> {
  return database.query(
    'SELECT * FROM payslipLines WHERE payslipId = ? ORDER BY sortOrder',
    [payslipId],
  );
}

/** `condition` is a SQL expression over a line and its payslip, and must select confirmed payslips only. */
export async function listConfirmedLines(
  database: Database,
  condition: SqlStatement,
): Promise<ConfirmedLine[]> {
  const rows = await database.query<
    PayslipLine & Record<'periodStart' | 'periodEnd', PlainDate>
  >(
    `SELECT payslipLines.*, periodStart, periodEnd
      FROM payslipLines JOIN payslips ON payslips.id = payslipId WHERE ${condition.sql}`,
    condition.params,
  );
  return rows.map(({periodStart: start, periodEnd: end, ...line}) => ({
    ...line,
    period: {start, end},
  }));
}

export function buildPayslipInsert({
  payslip,
  lines,
}: PayslipRecord): SqlStatement[] {
  return [
    buildInsert('payslips', serializePayslip(payslip)),
    ...lines.map(line => buildInsert('payslipLines', line)),
  ];
}

/** Replaces the payslip's columns and all of its lines. */
export function buildPayslipUpdate({
  payslip,
  lines,
}: PayslipRecord): SqlStatement[] {
  const {id, ...columns} = serializePayslip(payslip);
  return [
    buildUpdate('payslips', id, columns),
    {sql: 'DELETE FROM payslipLines WHERE payslipId = ?', params: [id]},
    ...lines.map(line => buildInsert('payslipLines', line)),
  ];
}

export function deletePayslip(
  database: Database,
  payslipId: string,
): Promise<void> {
  return database.write([buildDelete('payslips', payslipId)]);
}

async function queryPayslips(
  database: Database,
  clauses: string,
  params: readonly SqlValue[],
): Promise<Payslip[]> {
  const rows = await database.query<PayslipRow>(
    `SELECT * FROM payslips ${clauses}`,
    params,
  );
  return rows.map(({periodStart: start, periodEnd: end, ...row}) => ({
    ...row,
    period: start && end ? {start, end} : null,
    isConfirmed: Boolean(row.isConfirmed),
    areLinesVerified: Boolean(row.areLinesVerified),
  }));
}

function serializePayslip({period, ...payslip}: Payslip): PayslipRow {
  return {
    ...payslip,
    periodStart: period?.start ?? null,
    periodEnd: period?.end ?? null,
    isConfirmed: Number(payslip.isConfirmed),
    areLinesVerified: Number(payslip.areLinesVerified),
  };
}
