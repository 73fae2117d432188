import type {ReactElement} from 'react';
import type {Job} from '@/entities/job/model/job';
import {CANCEL_REASON_LABELS} from '@/entities/job/model/status';
import {ChoiceField} from '@/shared/ui/form/ChoiceField';
import {useToggleCancelReason} from '../model/useToggleCancelReason';

/** Renders nothing unless the job is cancelled. Choosing the current reason again clears it. */
export function CancelReasonField({job}: {job: Job}): ReactElement | null {
  const toggleReason = useToggleCancelReason(job.id);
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
