import {getEarnedPence, type JobFees} from '@/entities/job/model/jobPay';
import {isPayable, type JobSummary} from '@/entities/job/model/jobSummary';
import type {Database} from '@/shared/db/database';
import type {DateRange} from '@/shared/lib/dateRange';
import type {Amounts, LegAmount} from './totals';

/**
 * The amounts of `loadLedger`, with the similar rows of each week added together, because reading
 * rows is most of the cost of a year. Each sum has the earliest date of its rows.
 * SQLite's `weekday 0` gives the Sunday that ends a date's week.
 */
export async function loadWeeklyAmounts(
  database: Database,
  {start, end}: DateRange,
): Promise<Amounts> {
  const [rows, legs] = await Promise.all([
    // `> 0` separates null, zero and positive amounts, which the rules of pay distinguish.
    database.query<JobFees & Pick<JobSummary, 'workDate' | 'status'>>(
      `SELECT min(workDate) AS workDate, status, count(*) AS rowCount, sum(feePence) AS feePence,
          sum(waitingFeePence) AS waitingFeePence, sum(cancellationFeePence) AS cancellationFeePence
        FROM jobs WHERE workDate BETWEEN ? AND ?
        GROUP BY date(workDate, 'weekday 0'), status,
          feePence > 0, waitingFeePence > 0, cancellationFeePence > 0`,
      [start, end],
    ),
    database.query<LegAmount>(
      `SELECT min(date) AS date, mode, payer, count(*) AS rowCount, sum(costPence) AS costPence
        FROM legs WHERE date BETWEEN ? AND ? GROUP BY date(date, 'weekday 0'), mode, payer`,
      [start, end],
    ),
  ]);
  const jobs = rows.map(row => ({...row, earnedPence: getEarnedPence(row)}));
  return {jobs: jobs.filter(isPayable), legs};
}
