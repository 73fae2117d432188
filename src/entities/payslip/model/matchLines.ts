import type {JobSummary} from '@/entities/job/model/jobSummary';
import {type DateRange, isInRange} from '@/shared/lib/dateRange';
import {hasConflictingReg, type JobIndex} from './jobIndex';
import {isUnresolved, type PayslipLine} from './payslip';

export interface MatchContext {
  jobIndex: JobIndex;
  period: DateRange;
  /** The jobs whose fee is on another payslip, and that this one is not already linked to. */
  paidJobIds: ReadonlySet<string>;
}

/**
 * Links each line to the one job that it identifies: by job number, then by registration and date,
 * then by registration. A line that fits several jobs stays unresolved, and manual links are kept.
 */
export function matchLines(
  storedLines: readonly PayslipLine[],
  context: MatchContext,
): PayslipLine[] {
  const numberedLines = storedLines.map(line =>
    line.linkSource === 'automatic'
      ? linkByNumber({...line, jobId: null}, context.jobIndex)
      : line,
  );
  const datedLines = linkByReg(numberedLines, context, (line, jobs) =>
    getOnlyJob(jobs.filter(job => job.workDate === line.date)),
  );
  return linkByReg(datedLines, context, (line, jobs) => {
    const job = getOnlyJob(jobs);
    const isDatedForOtherJob = context.jobIndex
      .listByReg(line)
      .some(
        other =>
          other.workDate === line.date && other.workDate !== job?.workDate,
      );
    return job && !isDatedForOtherJob && isInRange(job.workDate, context.period)
      ? job
      : undefined;
  });
}

/** One misread digit gives another job's number, so the registration must not contradict it. */
function linkByNumber(line: PayslipLine, jobIndex: JobIndex): PayslipLine {
  const job = getOnlyJob(
    jobIndex
      .listByNumber(line)
      .filter(other => !hasConflictingReg(line, other)),
  );
  return job && isUnresolved(line) ? {...line, jobId: job.id} : line;
}

/** A job has one fee: a fee line cannot take a job that has one, or that another fee line also fits. */
function linkByReg(
  lines: readonly PayslipLine[],
  {jobIndex, paidJobIds}: MatchContext,
  selectJob: (line: PayslipLine, jobs: JobSummary[]) => JobSummary | undefined,
): PayslipLine[] {
  const feeCounts = countFeesByJob(lines);
  const proposedLines = lines.map(line => {
    if (!isUnresolved(line)) {
      return line;
    }
    const jobs = jobIndex
      .listByReg(line)
      .filter(
        ({id}) =>
          !paidJobIds.has(id) && (line.kind === 'extra' || !feeCounts.has(id)),
      );
    return {...line, jobId: selectJob(line, jobs)?.id ?? null};
  });

  const proposedFeeCounts = countFeesByJob(proposedLines);
  return proposedLines.map(line => {
    const isContested =
      line.kind === 'fee' &&
      !feeCounts.has(line.jobId) &&
      proposedFeeCounts.get(line.jobId) !== 1;
    return isContested ? {...line, jobId: null} : line;
  });
}

function countFeesByJob(
  lines: readonly PayslipLine[],
): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  for (const {jobId} of lines.filter(({kind}) => kind !== 'extra')) {
    counts.set(jobId, (counts.get(jobId) ?? 0) + 1);
  }
  return counts;
}

function getOnlyJob(jobs: readonly JobSummary[]): JobSummary | undefined {
  return jobs.length === 1 ? jobs[0] : undefined;
}
