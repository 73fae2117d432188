import {
  STATUS_TIME_LABELS,
  type StatusTimes,
  type TimedStatus,
} from '@/entities/job/model/status';
import {compareMinutes} from '@/shared/lib/duration';
import {UserFacingError} from '@/shared/lib/errors';
import {formatDateTime} from '@/shared/lib/londonTime';
import {getKeys} from '@/shared/lib/object';

const CHRONOLOGICAL_STATUSES = getKeys(STATUS_TIME_LABELS);

interface TimeCorrection {
  status: TimedStatus;
  timestamp: number;
  now: number;
}

/** Throws a UserFacingError if the time is in the future or out of order with another status. */
export function correctStatusTime(
  statusTimes: StatusTimes,
  {status, timestamp, now}: TimeCorrection,
): StatusTimes {
  const currentTime = statusTimes[status];
  if (currentTime && compareMinutes(timestamp, currentTime.at) === 0) {
    return statusTimes;
  }
  if (timestamp > now) {
    throw new UserFacingError('That time is in the future.');
  }
  const statusIndex = CHRONOLOGICAL_STATUSES.indexOf(status);
  CHRONOLOGICAL_STATUSES.forEach((otherStatus, otherIndex) => {
    const otherTime = statusTimes[otherStatus];
    if (!otherTime) {
      return;
    }
    const order = compareMinutes(timestamp, otherTime.at);
    const otherText = `${STATUS_TIME_LABELS[otherStatus]} (${formatDateTime(otherTime.at)})`;
    if (otherIndex < statusIndex && order < 0) {
      throw new UserFacingError(
        `That is before ${otherText}. Correct that time first.`,
      );
    }
    if (otherIndex > statusIndex && order > 0) {
      throw new UserFacingError(
        `That is after ${otherText}. Correct that time first.`,
      );
    }
  });
  return {
    ...statusTimes,
    [status]: {...currentTime, at: timestamp, isCorrected: true},
  };
}
