import {isDisputed, type JobPayment} from '@/entities/payslip/model/jobPayment';
import type {Reconciliation} from '@/entities/payslip/model/reconcile';
import {getPlateText} from '@/entities/vehicle/model/plateLayout';
import {formatDateRange} from '@/shared/lib/dateRange';
import {formatPence} from '@/shared/lib/money';
import {formatDate} from '@/shared/lib/plainDate';
import {formatCount, joinNonEmpty} from '@/shared/lib/text';

const MAX_NAMED_JOB_COUNT = 3;

/** Formats as `£58.00 short`, or as `2 jobs not listed` if those jobs have no logged fee. */
export function summarizeShortfall({
  payments,
  shortfallPence,
}: Reconciliation): string {
  return shortfallPence > 0
    ? `${formatPence(shortfallPence)} short`
    : `${formatCount(payments.filter(isDisputed).length, 'job')} not listed`;
}

export function describeDisputedJobs({payments}: Reconciliation): string {
  const sentences = payments
    .filter(isDisputed)
    .map(({job, status, shortfallPence}) =>
      status === 'short'
        ? `${job.jobNumber} was paid ${formatPence(shortfallPence)} less than you logged.`
        : `${job.jobNumber} is not on this payslip.`,
    );
  const unnamedCount = sentences.length - MAX_NAMED_JOB_COUNT;
  return joinNonEmpty(
    [
      ...sentences.slice(0, MAX_NAMED_JOB_COUNT),
      unnamedCount > 0 && `And ${unnamedCount} more below.`,
    ],
    '\n',
  );
}

/** The message that asks the office about the jobs that are short or not listed. */
export function buildQueryMessage(
  {payslip, payments, shortfallPence}: Reconciliation,
  driverName: string,
): string {
  return joinNonEmpty(
    [
      'Hello,',
      `Please could you check my pay for ${formatDateRange(payslip.period)}? It does not match my log:`,
      ...payments.filter(isDisputed).map(describeDispute),
      shortfallPence > 0 &&
        `I make it ${formatPence(shortfallPence)} short in all.`,
      joinNonEmpty(['Thanks', driverName], ',\n'),
    ],
    '\n\n',
  );
}

function describeDispute({job, status, paidPence}: JobPayment): string {
  const heading = joinNonEmpty(
    [
      `Job ${job.jobNumber}`,
      getPlateText(job),
      formatDate(job.workDate),
      job.route,
    ],
    ', ',
  );
  const paidText =
    status === 'short'
      ? `Paid ${formatPence(paidPence)}.`
      : 'Not on the payslip.';
  const loggedText =
    job.earnedPence !== null && `I logged ${formatPence(job.earnedPence)}.`;
  return `${heading}\n${joinNonEmpty([paidText, loggedText], ' ')}`;
}
