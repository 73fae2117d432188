import type {JobSummary} from '@/entities/job/model/jobSummary';
import type {Database} from '@/shared/db/database';
import {isInRange} from '@/shared/lib/dateRange';
import {createJobIndex} from './jobIndex';
import {getMatchRange, getPayslipRange} from './matchRange';
import {listConfirmedLines} from './payslipRepository';

/**
 * Resolves to the ids of those `jobs`, given oldest first, that any payslip names on a line without
 * a job: an unresolved line, or one whose job has been deleted and perhaps logged again.
 */
export async function findPossiblyPaidJobIds(
  database: Database,
  jobs: readonly JobSummary[],
): Promise<Set<string>> {
  const [firstJob, lastJob] = [jobs[0], jobs.at(-1)];
  if (!firstJob || !lastJob) {
    return new Set();
  }
  const {start, end} = getPayslipRange({
    start: firstJob.workDate,
    end: lastJob.workDate,
  });
  const lines = await listConfirmedLines(database, {
    sql: `isConfirmed = 1 AND periodEnd >= ? AND periodStart <= ? AND kind IN ('fee', 'extra')
      AND (linkSource = 'automatic' OR jobId IS NOT NULL)
      AND NOT EXISTS (SELECT 1 FROM jobs WHERE jobs.id = jobId)`,
    params: [start, end],
  });

  const jobIndex = createJobIndex(jobs);
  const namedJobs = lines.flatMap(line =>
    [...jobIndex.listByNumber(line), ...jobIndex.listByReg(line)].filter(job =>
      isInRange(job.workDate, getMatchRange(line.period)),
    ),
  );
  return new Set(namedJobs.map(job => job.id));
}
