import {distance as getEditDistance} from 'fastest-levenshtein';
import {
  buildWorkDateCondition,
  type JobSummary,
  listJobSummaries,
} from '@/entities/job/model/jobSummary';
import type {Database} from '@/shared/db/database';
import {dedupeBy, groupBy} from '@/shared/lib/array';
import type {DateRange} from '@/shared/lib/dateRange';
import {compactIdentifier} from '@contract/identifier';
import {getMatchRange} from './matchRange';
import type {PayslipLine} from './payslip';

const MAX_MISREAD_CHARACTER_COUNT = 2;

/** Finds the jobs that a line names. */
export interface JobIndex {
  listByNumber(line: PayslipLine): JobSummary[];
  listByReg(line: PayslipLine): JobSummary[];
}

export async function loadJobIndex(
  database: Database,
  period: DateRange,
): Promise<JobIndex> {
  const jobs = await listJobSummaries(
    database,
    buildWorkDateCondition(getMatchRange(period)),
  );
  return createJobIndex(jobs);
}

export function createJobIndex(jobs: readonly JobSummary[]): JobIndex {
  const jobsByNumber = groupBy(jobs, job => compactIdentifier(job.jobNumber));
  const jobsByReg = groupBy(jobs, job => job.reg);
  return {
    listByNumber: ({jobNumbers}) =>
      dedupeBy(
        jobNumbers
          .split(' ')
          .map(compactIdentifier)
          .filter(Boolean)
          .flatMap(key => jobsByNumber.get(key) ?? []),
        job => job.id,
      ),
    listByReg: ({reg}) => (reg && jobsByReg.get(reg)) || [],
  };
}

/** True if both have a registration, and the two differ by more than a misreading would. */
export function hasConflictingReg(
  {reg}: PayslipLine,
  job: JobSummary,
): boolean {
  if (!reg || !job.reg) {
    return false;
  }
  return getEditDistance(reg, job.reg) > MAX_MISREAD_CHARACTER_COUNT;
}
