import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useEvidence} from '@/entities/handover/model/useEvidence';
import type {Job} from '@/entities/job/model/job';
import type {TimedStatus} from '@/entities/job/model/status';
import {TimelineStep} from './TimelineStep';

const DELIVERY_STEPS: TimedStatus[] = ['in_progress', 'collected', 'delivered'];

export function StatusTimeline({job}: {job: Job}): ReactElement {
  const handover = useEvidence(job.id).data?.handover;
  const odometerMilesByStatus: Partial<Record<TimedStatus, number | null>> = {
    collected: handover?.pickup.odometerMiles,
    delivered: handover?.dropoff.odometerMiles,
  };
  const steps: TimedStatus[] =
    job.status === 'cancelled'
      ? [
          ...DELIVERY_STEPS.filter(status => job.statusTimes[status]),
          'cancelled',
        ]
      : DELIVERY_STEPS;

  return (
    <View className="flex-row flex-wrap gap-2">
      {steps.map(status => (
        <TimelineStep
          key={status}
          job={job}
          status={status}
          odometerMiles={odometerMilesByStatus[status] ?? null}
        />
      ))}
    </View>
  );
}
