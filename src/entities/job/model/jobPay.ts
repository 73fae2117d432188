import type {JobStatus} from './status';

/** A null amount was not entered, which is different from zero. */
export interface JobFees {
  feePence: number | null;
  waitingFeePence: number | null;
  cancellationFeePence: number | null;
}

export interface JobPay extends JobFees {
  clientName: string;
}

/**
 * What the job earns: its fee plus waiting time. The cancellation fee replaces the fee of a
 * cancelled job. Returns null if no applicable amount was entered.
 */
export function getEarnedPence(
  job: JobFees & {status: JobStatus},
): number | null {
  const basePence =
    job.status === 'cancelled' ? job.cancellationFeePence : job.feePence;
  if (basePence === null && job.waitingFeePence === null) {
    return null;
  }
  return (basePence ?? 0) + (job.waitingFeePence ?? 0);
}
