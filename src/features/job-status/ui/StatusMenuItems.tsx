import Ban from 'lucide-react-native/icons/ban';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactElement} from 'react';
import type {Job} from '@/entities/job/model/job';
import {canTransition, type TimedStatus} from '@/entities/job/model/status';
import {ListRow} from '@/shared/ui/ListRow';
import {useStatusTransition} from '../model/useStatusTransition';

interface StatusMenuItemsProps {
  job: Job;
  onSelect(): void;
}

/** The transitions other than the next step. */
export function StatusMenuItems({
  job,
  onSelect,
}: StatusMenuItemsProps): ReactElement {
  const transition = useStatusTransition(job);

  function selectStatus(status: TimedStatus): void {
    onSelect();
    transition.run(status);
  }

  return (
    <>
      {job.status === 'delivered' && (
        <ListRow
          icon={RotateCcw}
          title="Reopen"
          subtitle="Back to Collected"
          onPress={() => selectStatus('collected')}
        />
      )}
      {canTransition(job.status, 'cancelled') && (
        <ListRow
          icon={Ban}
          title="Cancel job"
          subtitle="It stays in your log"
          onPress={() => selectStatus('cancelled')}
        />
      )}
    </>
  );
}
