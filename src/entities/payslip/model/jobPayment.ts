import {isPayable, type JobSummary} from '@/entities/job/model/jobSummary';
import {type PayslipLine, sumAmounts} from './payslip';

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

export function isDisputed({status}: JobPayment): boolean {
  return status === 'short' || status === 'notListed';
}

/** `otherLines` are the job's lines on other payslips. */
export function assessJob(
  job: JobSummary,
  lines: PayslipLine[],
  otherLines: readonly PayslipLine[],
  isReadingConclusive: boolean,
): JobPayment {
  const allLines = [...lines, ...otherLines];
  const paidPence = sumAmounts(allLines);
  const duePence = (job.earnedPence ?? 0) - paidPence;
  const linesWithoutAmount = allLines.filter(line => line.amountPence === null);

  function getStatus(): PayStatus {
    if (!isPayable(job)) {
      return 'notOwed';
    }
    if (allLines.length === 0) {
      return isReadingConclusive ? 'notListed' : 'unknown';
    }
    if (lines.length === 0) {
      return 'onOtherPayslip';
    }
    if (linesWithoutAmount.length > 0) {
      return linesWithoutAmount.some(isManual) ? 'paid' : 'unknown';
    }
    if (duePence <= 0) {
      return 'paid';
    }
    return isReadingConclusive || lines.every(isManual) ? 'short' : 'unknown';
  }

  const payment = {
    job,
    status: getStatus(),
    lines,
    paidPence,
    shortfallPence: 0,
  };
  return isDisputed(payment) ? {...payment, shortfallPence: duePence} : payment;
}

function isManual({kind}: PayslipLine): boolean {
  return kind === 'manual';
}
