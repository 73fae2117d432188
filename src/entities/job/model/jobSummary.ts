import {type Address, getShortAddress} from '@/entities/address/model/address';
import type {Database} from '@/shared/db/database';
import type {DateRange} from '@/shared/lib/dateRange';
import type {PlainDate} from '@/shared/lib/plainDate';
import {joinNonEmpty} from '@/shared/lib/text';
import type {SqlStatement} from '@/shared/services/sqlDriver';
import {getEarnedPence, type JobPay} from './jobPay';
import type {JobRow} from './jobRow';

type SummaryColumn =
  'id' | 'jobNumber' | 'reg' | 'vin' | 'status' | 'clientName';
type SummaryRow = Pick<
  JobRow,
  SummaryColumn | keyof JobPay | 'workDate' | 'pickup' | 'dropoff'
>;

/** What pay and totals need of a job. */
export interface JobSummary extends Pick<JobRow, SummaryColumn> {
  workDate: PlainDate;
  /** `LS12 6HW to B33 0TJ`, or empty without addresses. */
  route: string;
  earnedPence: number | null;
}

/** Nothing is owed for a draft, or for a cancelled job without a fee. */
export function isPayable({
  status,
  earnedPence,
}: Pick<JobSummary, 'status' | 'earnedPence'>): boolean {
  return status === 'cancelled' ? Boolean(earnedPence) : status !== 'draft';
}

export function buildWorkDateCondition({
  start,
  end,
}: DateRange): Required<SqlStatement> {
  return {sql: 'workDate BETWEEN ? AND ?', params: [start, end]};
}

/** Lists the jobs for which the SQL expression `condition` is true, oldest first. */
export async function listJobSummaries(
  database: Database,
  condition: SqlStatement,
): Promise<JobSummary[]> {
  // The unary plus stops SQLite from scanning the whole workDate index to avoid a sort.
  const rows = await database.query<SummaryRow>(
    `SELECT id, jobNumber, reg, vin, status, clientName, workDate, pickup, dropoff,
        feePence, waitingFeePence, cancellationFeePence
      FROM jobs WHERE ${condition.sql} ORDER BY +workDate, createdAt, jobNumber`,
    condition.params,
  );
  return rows.map(row => {
    const {
      pickup,
      dropoff,
      feePence,
      waitingFeePence,
      cancellationFeePence,
      ...columns
    } = row;
    return {
      ...columns,
      route: describeRoute(JSON.parse(pickup), JSON.parse(dropoff)),
      earnedPence: getEarnedPence(row),
    };
  });
}

export function describeRoute(
  pickup: Address | null,
  dropoff: Address | null,
): string {
  return joinNonEmpty(
    [
      pickup && getShortAddress(pickup),
      dropoff && `to ${getShortAddress(dropoff)}`,
    ],
    ' ',
  );
}
