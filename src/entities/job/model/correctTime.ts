import {UserFacingError} from '@/shared/lib/errors';
import {formatDateTime} from '@/shared/lib/londonTime';
import type {StatusTime} from './status';

export interface TimeCorrection {
  timestamp: number;
  now: number;
}

/**
 * Returns `currentTime` itself if the picker was not changed.
 * Throws a UserFacingError if `timestamp` is after `now`.
 */
export function correctTime(
  currentTime: StatusTime | null | undefined,
  {timestamp, now}: TimeCorrection,
): StatusTime {
  // Compared as displayed, because the picker sets neither seconds nor which of October's two 01:30s.
  if (
    currentTime &&
    formatDateTime(timestamp) === formatDateTime(currentTime.at)
  ) {
    return currentTime;
  }
  if (timestamp > now) {
    throw new UserFacingError('That time is in the future.');
  }
  return {...currentTime, at: timestamp, isCorrected: true};
}
