import type {ReactElement} from 'react';
import type {Job} from '@/entities/job/model/job';
import {updateJob} from '@/entities/job/model/jobRepository';
import {
  CANCEL_REASON_LABELS,
  type CancelReason,
} from '@/entities/job/model/status';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import {useServices} from '@/shared/services/services';
import {ChoiceField} from '@/shared/ui/form/ChoiceField';
import {useAction} from '@/shared/ui/useAction';

/** Renders nothing unless the job is cancelled. Choosing the current reason again clears it. */
export function CancelReasonField({job}: {job: Job}): ReactElement | null {
  const database = useDatabase();
  const {clock} = useServices();
  const toggleReason = useAction(
    (reason: CancelReason) =>
      updateJob(database, job.id, clock.now(), ({statusTimes}) => ({
        statusTimes: {
          ...statusTimes,
          cancelled: statusTimes.cancelled && {
            ...statusTimes.cancelled,
            reason:
              statusTimes.cancelled.reason === reason ? undefined : reason,
          },
        },
      })),
    'The reason was not saved.',
  );

  const {cancelled} = job.statusTimes;
  return cancelled ? (
    <ChoiceField
      label="Reason for cancelling (optional)"
      optionLabels={CANCEL_REASON_LABELS}
      value={cancelled.reason ?? null}
      onChange={toggleReason.run}
    />
  ) : null;
}
