import {
  correctTime,
  type TimeCorrection,
} from '@/entities/job/model/correctTime';
import type {Stop} from '@/entities/job/model/job';
import {
  STATUS_TIME_LABELS,
  type StatusTime,
  type TimedStatus,
} from '@/entities/job/model/status';
import {compareMinutes} from '@/shared/lib/duration';
import {UserFacingError} from '@/shared/lib/errors';
import {formatDateTime} from '@/shared/lib/londonTime';
import type {Evidence} from './handover';

/** The status whose time ends the wait at each stop. */
const DEPARTURE_STATUSES = {
  pickup: 'collected',
  dropoff: 'delivered',
} satisfies Record<Stop, TimedStatus>;

export function getDepartureTime(
  {job}: Evidence,
  stop: Stop,
): StatusTime | undefined {
  return job.statusTimes[DEPARTURE_STATUSES[stop]];
}

/** Null without both times, or if a correction has put them out of order. */
export function getWaitingMinutes(
  evidence: Evidence,
  stop: Stop,
): number | null {
  const {arrival} = evidence.handover[stop];
  const departure = getDepartureTime(evidence, stop);
  if (!arrival || !departure) {
    return null;
  }
  const minutes = compareMinutes(departure.at, arrival.at);
  return minutes < 0 ? null : minutes;
}

/** Throws a UserFacingError if the time is in the future or after the departure. */
export function correctArrival(
  evidence: Evidence,
  stop: Stop,
  correction: TimeCorrection,
): StatusTime {
  const {arrival} = evidence.handover[stop];
  const time = correctTime(arrival, correction);
  const departure = getDepartureTime(evidence, stop);
  if (time !== arrival && departure && time.at > departure.at) {
    throw new UserFacingError(
      `That is after ${STATUS_TIME_LABELS[DEPARTURE_STATUSES[stop]]} (${formatDateTime(departure.at)}).`,
    );
  }
  return time;
}
