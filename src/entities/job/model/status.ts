import {UserFacingError} from '@/shared/lib/errors';
import {formatDateTime} from '@/shared/lib/londonTime';
import {joinNonEmpty} from '@/shared/lib/text';

export const STATUS_LABELS = {
  draft: 'Draft',
  in_progress: 'In progress',
  collected: 'Collected',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

export type JobStatus = keyof typeof STATUS_LABELS;

/** A status that a transition leads to, and that therefore has a time. */
export type TimedStatus = Exclude<JobStatus, 'draft'>;

export const STATUS_TIME_LABELS: Record<TimedStatus, string> = {
  in_progress: 'Started',
  collected: 'Collected',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

export const CANCEL_REASON_LABELS = {
  nonRunner: 'Non-runner',
  notReleased: 'Not released',
  notRoadworthy: 'Not roadworthy',
};

export type CancelReason = keyof typeof CANCEL_REASON_LABELS;

export interface StatusTime {
  at: number;
  isCorrected: boolean;
  /** Only a cancellation can have one. */
  reason?: CancelReason;
}

export type StatusTimes = Partial<Record<TimedStatus, StatusTime>>;

export interface JobProgress {
  status: JobStatus;
  statusTimes: StatusTimes;
}

const ALLOWED_TRANSITIONS: Record<JobStatus, readonly TimedStatus[]> = {
  draft: ['in_progress', 'cancelled'],
  in_progress: ['collected', 'cancelled'],
  collected: ['delivered', 'cancelled'],
  delivered: ['collected'],
  cancelled: [],
};

export function canTransition(from: JobStatus, to: TimedStatus): boolean {
  return ALLOWED_TRANSITIONS[from].includes(to);
}

/** Reopening a delivered job removes its delivery time and keeps its collection time. */
export function applyTransition(
  {status, statusTimes}: JobProgress,
  nextStatus: TimedStatus,
  now: number,
): JobProgress {
  if (!canTransition(status, nextStatus)) {
    throw new UserFacingError(
      `This job is marked ${STATUS_LABELS[status]}, so it cannot be marked ${STATUS_LABELS[nextStatus]}.`,
    );
  }
  const nextTimes = {...statusTimes};
  if (status === 'delivered') {
    delete nextTimes.delivered;
  } else {
    nextTimes[nextStatus] = {at: now, isCorrected: false};
  }
  return {status: nextStatus, statusTimes: nextTimes};
}

/** Formats as `7 Jan 2027, 14:05 (corrected)`. */
export function formatStatusTime(time: StatusTime | undefined): string {
  return time
    ? joinNonEmpty(
        [formatDateTime(time.at), time.isCorrected && '(corrected)'],
        ' ',
      )
    : '';
}
