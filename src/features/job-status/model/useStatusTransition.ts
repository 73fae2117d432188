import type {Job} from '@/entities/job/model/job';
import {updateJob} from '@/entities/job/model/jobRepository';
import {
  applyTransition,
  STATUS_TIME_LABELS,
  type TimedStatus,
} from '@/entities/job/model/status';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import {formatTime} from '@/shared/lib/londonTime';
import {useServices} from '@/shared/services/services';
import {showToast} from '@/shared/ui/toast';
import {type Action, useAction} from '@/shared/ui/useAction';

/** Moves the job to a status, and offers Undo in a toast. */
export function useStatusTransition(
  job: Job,
): Action<[nextStatus: TimedStatus]> {
  const database = useDatabase();
  const {clock} = useServices();

  const restoreProgress = useAction(
    ({id, status, statusTimes}: Job) =>
      updateJob(database, id, clock.now(), () => ({status, statusTimes})),
    'The change was not undone.',
  );

  return useAction(async (nextStatus: TimedStatus) => {
    const now = clock.now();
    await updateJob(database, job.id, now, storedJob =>
      applyTransition(storedJob, nextStatus, now),
    );
    showToast({
      message:
        job.status === 'delivered'
          ? 'Job reopened'
          : `${STATUS_TIME_LABELS[nextStatus]} at ${formatTime(now)}`,
      action: {label: 'Undo', onPress: () => restoreProgress.run(job)},
    });
  }, 'The status was not changed.');
}
