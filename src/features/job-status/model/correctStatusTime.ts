import {
  correctTime,
  type TimeCorrection,
} from '@/entities/job/model/correctTime';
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

/** Throws a UserFacingError if the time is in the future or out of order with another status. */
export function correctStatusTime(
  statusTimes: StatusTimes,
  {status, ...correction}: TimeCorrection & {status: TimedStatus},
): StatusTimes {
  const time = correctTime(statusTimes[status], correction);
  if (time !== statusTimes[status]) {
    assertChronological(statusTimes, status, time.at);
  }
  return {...statusTimes, [status]: time};
}

function assertChronological(
  statusTimes: StatusTimes,
  status: TimedStatus,
  timestamp: number,
): void {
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
}
