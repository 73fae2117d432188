import {isPayable, type JobSummary} from '@/entities/job/model/jobSummary';
import {groupBy} from '@/shared/lib/array';
import {type ConfirmedLine, type PayslipLine, sumAmounts} from './payslip';

export type PayStatus =
  'notListed' | 'short' | 'unknown' | 'paid' | 'onOtherPayslip' | 'notOwed';

export interface JobPayment {
  job: JobSummary;
  status: PayStatus;
  /** The job's lines on this payslip. */
  lines: PayslipLine[];
  /** Over every payslip. */
  paidPence: number;
  /** Zero unless the status is `short` or `notListed`. */
  shortfallPence: number;
}

interface PaymentEvidence {
  /** The job's lines on this payslip. */
  lines: ConfirmedLine[];
  /** The job's lines on other payslips. */
  otherLines: ConfirmedLine[];
  /** False if a missed, misread or unresolved line could pay the job. */
  isReadingConclusive: boolean;
  /** If so, an overpayment may be a misread amount. */
  doLinesExceedTotal: boolean;
}

export function isDisputed({status}: Pick<JobPayment, 'status'>): boolean {
  return status === 'short' || status === 'notListed';
}

export function assessJob(
  job: JobSummary,
  evidence: PaymentEvidence,
): JobPayment {
  const {lines, otherLines} = evidence;
  const paidPence = sumAmounts(omitDuplicates([...lines, ...otherLines]));
  const duePence = job.earnedPence === null ? 0 : job.earnedPence - paidPence;
  const status = isPayable(job) ? getStatus(duePence, evidence) : 'notOwed';
  const shortfallPence = isDisputed({status}) ? duePence : 0;
  return {job, status, lines, paidPence, shortfallPence};
}

function getStatus(
  duePence: number,
  {lines, otherLines, isReadingConclusive, doLinesExceedTotal}: PaymentEvidence,
): PayStatus {
  const allLines = [...lines, ...otherLines];
  if (allLines.length === 0) {
    return isReadingConclusive ? 'notListed' : 'unknown';
  }
  const isFeeMissing =
    duePence > 0 && allLines.every(({kind}) => kind === 'extra');
  if (lines.length === 0 && !isFeeMissing) {
    return 'onOtherPayslip';
  }
  const linesWithoutAmount = allLines.filter(line => line.amountPence === null);
  if (linesWithoutAmount.length > 0) {
    return linesWithoutAmount.some(isManual) ? 'paid' : 'unknown';
  }
  if (duePence <= 0) {
    return duePence < 0 && doLinesExceedTotal ? 'unknown' : 'paid';
  }
  const isEnteredManually = lines.length > 0 && lines.every(isManual);
  return isReadingConclusive || isEnteredManually ? 'short' : 'unknown';
}

/** A statement that was imported twice, such as a PDF and a photo of it, pays a job once. */
function omitDuplicates(lines: ConfirmedLine[]): ConfirmedLine[] {
  const equalLines = groupBy(lines, ({period, kind, amountPence}) =>
    [period.start, period.end, kind, amountPence].join(),
  );
  return [...equalLines.values()].flatMap(group =>
    group.filter(line => line.payslipId === group[0]?.payslipId),
  );
}

function isManual({kind}: PayslipLine): boolean {
  return kind === 'manual';
}
