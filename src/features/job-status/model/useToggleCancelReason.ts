import {updateJob} from '@/entities/job/model/jobRepository';
import type {CancelReason, StatusTimes} from '@/entities/job/model/status';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import {useServices} from '@/shared/services/services';
import {type Action, useAction} from '@/shared/ui/useAction';

export function useToggleCancelReason(
  jobId: string,
): Action<[reason: CancelReason]> {
  const database = useDatabase();
  const {clock} = useServices();
  return useAction(
    reason =>
      updateJob(database, jobId, clock.now(), ({statusTimes}) => ({
        statusTimes: toggleCancelReason(statusTimes, reason),
      })),
    'The reason was not saved.',
  );
}

function toggleCancelReason(
  statusTimes: StatusTimes,
  reason: CancelReason,
): StatusTimes {
  const {cancelled} = statusTimes;
  if (!cancelled) {
    return statusTimes;
  }
  const nextReason = cancelled.reason === reason ? undefined : reason;
  return {...statusTimes, cancelled: {...cancelled, reason: nextReason}};
}
