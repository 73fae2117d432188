import {
  buildWorkDateCondition,
  isPayable,
  type JobSummary,
  listJobSummaries,
} from '@/entities/job/model/jobSummary';
import type {Leg} from '@/entities/leg/model/leg';
import type {Database} from '@/shared/db/database';
import type {DateRange} from '@/shared/lib/dateRange';

export type JobIdentity = Pick<
  JobSummary,
  'jobNumber' | 'reg' | 'vin' | 'clientName'
>;
export type LedgerLeg = Leg & JobIdentity;

/** The payable jobs by work date and the legs by their own date, both oldest first. */
export interface Ledger {
  jobs: JobSummary[];
  legs: LedgerLeg[];
}

export async function loadLedger(
  database: Database,
  range: DateRange,
): Promise<Ledger> {
  const [jobs, legs] = await Promise.all([
    listJobSummaries(database, buildWorkDateCondition(range)),
    database.query<LedgerLeg>(
      `SELECT legs.*, jobNumber, reg, vin, clientName FROM legs JOIN jobs ON jobs.id = jobId
        WHERE date BETWEEN ? AND ? ORDER BY date, createdAt, jobId, sortOrder`,
      [range.start, range.end],
    ),
  ]);
  return {jobs: jobs.filter(isPayable), legs};
}
