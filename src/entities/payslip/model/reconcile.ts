import type {JobSummary} from '@/entities/job/model/jobSummary';
import {groupBy, sumBy} from '@/shared/lib/array';
import {isInRange} from '@/shared/lib/dateRange';
import {hasConflictingReg} from './jobIndex';
import {assessJob, type JobPayment} from './jobPayment';
import {
  type ConfirmedLine,
  type ConfirmedPayslip,
  isPayLine,
  isUnresolved,
  type PayslipLine,
  sumAmountsOfKind,
} from './payslip';
import {getUnexplainedPence} from './unexplainedPay';

export interface Reconciliation {
  payslip: ConfirmedPayslip;
  /** The jobs of the period, and any other job that the payslip pays. */
  payments: JobPayment[];
  periodJobCount: number;
  loggedPence: number;
  shortfallPence: number;
  refundedPence: number;
  hasJobLines: boolean;
  /** The total less the lines, so negative if they exceed it. Null without a total. */
  unexplainedPence: number | null;
  unresolvedLines: PayslipLine[];
  /** Printed lines that the driver linked to no job, or whose job has been deleted. */
  unlinkedLines: PayslipLine[];
}

interface ReconciliationInput {
  payslip: ConfirmedPayslip;
  lines: readonly PayslipLine[];
  /** The jobs of the period, and those that `lines` are linked to. */
  jobs: readonly JobSummary[];
  /** The lines of other payslips that pay any of `jobs`. */
  otherLines: readonly ConfirmedLine[];
  possiblyPaidJobIds: ReadonlySet<string>;
}

/** Compares what was logged with what was paid. Any doubt about the reading gives `unknown`. */
export function reconcilePayslip({
  payslip,
  lines,
  jobs,
  otherLines,
  possiblyPaidJobIds,
}: ReconciliationInput): Reconciliation {
  const {period} = payslip;
  const linesByJob = groupBy(
    lines.map(line => ({...line, period})),
    line => line.jobId,
  );
  const otherLinesByJob = groupBy(otherLines, line => line.jobId);
  const printedLines = lines.filter(
    line => isPayLine(line) && line.kind !== 'manual',
  );
  const unresolvedLines = printedLines.filter(isUnresolved);
  const hasJobLines = printedLines.some(isJobLine);
  const unexplainedPence = hasJobLines
    ? getUnexplainedPence(payslip, lines)
    : 0;

  const payments = jobs
    .filter(
      job => linesByJob.has(job.id) || isForClient(job, payslip.clientName),
    )
    .map(job => {
      const jobLines = linesByJob.get(job.id) ?? [];
      // The fee that goes with a late extra may be on a payslip that was never imported.
      const isLateExtra =
        !isInRange(job.workDate, period) &&
        jobLines.every(({kind}) => kind === 'extra');
      const isReadingConclusive =
        hasJobLines &&
        !isLateExtra &&
        unexplainedPence === 0 &&
        !possiblyPaidJobIds.has(job.id) &&
        unresolvedLines.every(line => hasConflictingReg(line, job));
      return assessJob(job, {
        lines: jobLines,
        otherLines: otherLinesByJob.get(job.id) ?? [],
        isReadingConclusive,
        doLinesExceedTotal: (unexplainedPence ?? 0) < 0,
      });
    });
  const owedPayments = payments.filter(({status}) => status !== 'notOwed');
  const jobIds = new Set<string | null>(jobs.map(job => job.id));

  return {
    payslip,
    payments,
    periodJobCount: owedPayments.filter(({job}) =>
      isInRange(job.workDate, period),
    ).length,
    loggedPence: sumBy(
      owedPayments.filter(({status}) => status !== 'onOtherPayslip'),
      ({job}) => job.earnedPence ?? 0,
    ),
    shortfallPence: sumBy(payments, payment => payment.shortfallPence),
    refundedPence: sumAmountsOfKind(lines, 'expense'),
    hasJobLines,
    unexplainedPence,
    unresolvedLines,
    unlinkedLines: printedLines.filter(
      line => !isUnresolved(line) && !jobIds.has(line.jobId),
    ),
  };
}

/** A code beside an amount may be a payroll item, so a line needs a registration or a job. */
function isJobLine({kind, reg, jobId}: PayslipLine): boolean {
  return kind === 'fee' && (reg !== null || jobId !== null);
}

/** A job without a client may belong to any payslip. */
function isForClient(job: JobSummary, clientName: string): boolean {
  return (
    clientName === '' ||
    job.clientName === '' ||
    job.clientName.toUpperCase() === clientName.toUpperCase()
  );
}
