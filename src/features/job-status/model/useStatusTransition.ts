import type {Job} from '@/entities/job/model/job';
import {
  STATUS_TIME_LABELS,
  type TimedStatus,
} from '@/entities/job/model/status';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import {formatTime} from '@/shared/lib/londonTime';
import {useServices} from '@/shared/services/services';
import {showToast} from '@/shared/ui/toast';
import {type Action, useAction} from '@/shared/ui/useAction';
import {type Transition, transitionJob, undoTransition} from './transitionJob';

/** The next step's button appears under the finger, where a double tap would press it too. */
const COOLDOWN_MS = 700;

/** Moves the job to a status and offers Undo in a toast. The action runs until the cooldown ends. */
export function useStatusTransition(
  job: Job,
): Action<[nextStatus: TimedStatus]> {
  const database = useDatabase();
  const {clock} = useServices();

  const undo = useAction(
    (transition: Transition) =>
      undoTransition(database, transition, clock.now()),
    'The change was not undone.',
  );

  return useAction(async (nextStatus: TimedStatus) => {
    const now = clock.now();
    const transition = await transitionJob(database, job.id, nextStatus, now);
    showToast({
      message:
        transition.previousJob.status === 'delivered'
          ? 'Job reopened'
          : `${STATUS_TIME_LABELS[nextStatus]} at ${formatTime(now)}`,
      action: {label: 'Undo', onPress: () => undo.run(transition)},
    });
    await new Promise<void>(resolve => setTimeout(resolve, COOLDOWN_MS));
  }, 'The status was not changed.');
}
