import type {Database} from '@/shared/db/database';
import {getLondonMonthRange} from '@/shared/lib/londonTime';
import type {SqlStatement} from '@/shared/services/sqlDriver';

export const FREE_MONTHLY_JOB_LIMIT = 20;

/** A SQL expression for the number of jobs created in the London month of `now`, deleted ones included. */
function buildMonthlyCount(now: number): SqlStatement {
  const {start, end} = getLondonMonthRange(now);
  return {
    sql: `(SELECT count(*) FROM jobs WHERE createdAt >= ? AND createdAt < ?)
      + (SELECT count(*) FROM deletedJobs WHERE createdAt >= ? AND createdAt < ?)`,
    params: [start, end, start, end],
  };
}

export function buildBelowLimitCondition(now: number): SqlStatement {
  const {sql, params} = buildMonthlyCount(now);
  return {sql: `${sql} < ${FREE_MONTHLY_JOB_LIMIT}`, params};
}

export async function countJobsThisMonth(
  database: Database,
  now: number,
): Promise<number> {
  const {sql, params} = buildMonthlyCount(now);
  const [row] = await database.query<{jobCount: number}>(
    `SELECT ${sql} AS jobCount`,
    params,
  );
  return row?.jobCount ?? 0;
}
