import {
  buildWorkDateCondition,
  type JobSummary,
  listJobSummaries,
} from '@/entities/job/model/jobSummary';
import type {Database} from '@/shared/db/database';
import {dedupeBy, groupBy} from '@/shared/lib/array';
import type {DateRange} from '@/shared/lib/dateRange';
import {addDays} from '@/shared/lib/plainDate';
import {compactIdentifier} from '@contract/identifier';
import type {PayslipLine} from './payslip';

/** How long before its period a payslip's job can be, as when a missed job is paid late. */
const MAX_ARREARS_DAY_COUNT = 120;
/** An office may date a job by its collection, which precedes its work date. */
const MAX_ADVANCE_DAY_COUNT = 7;
const MAX_MISREAD_CHARACTER_COUNT = 2;

/** Finds the jobs that a line names. */
export interface JobIndex {
  listByNumber(line: PayslipLine): JobSummary[];
  listByReg(line: PayslipLine): JobSummary[];
}

/** The work dates of the jobs that a payslip for `period` is matched against. */
export function getMatchRange({start, end}: DateRange): DateRange {
  return {
    start: addDays(start, -MAX_ARREARS_DAY_COUNT),
    end: addDays(end, MAX_ADVANCE_DAY_COUNT),
  };
}

export async function loadJobIndex(
  database: Database,
  period: DateRange,
): Promise<JobIndex> {
  const jobs = await listJobSummaries(
    database,
    buildWorkDateCondition(getMatchRange(period)),
  );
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
  const differences = [...reg.padEnd(job.reg.length)].filter(
    (character, index) => character !== job.reg[index],
  );
  return differences.length > MAX_MISREAD_CHARACTER_COUNT;
}
