import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {
  getCheckReferenceDate,
  isJobFinished,
  type Job,
} from '@/entities/job/model/job';
import {JobStatusBadge} from '@/entities/job/ui/JobStatusBadge';
import {describeVehicle} from '@/entities/vehicle/model/vehicle';
import {CheckSummary} from '@/entities/vehicle/ui/CheckSummary';
import {Plate} from '@/entities/vehicle/ui/Plate';
import {JobCheckButton} from '@/features/job-check/ui/JobCheckButton';
import {CancelReasonField} from '@/features/job-status/ui/CancelReasonField';
import {StatusTimeline} from '@/features/job-status/ui/StatusTimeline';
import {VehicleMatchButton} from '@/features/scanner/ui/VehicleMatchButton';
import {useToday} from '@/shared/lib/useNow';

export function JobVehicleCard({job}: {job: Job}): ReactElement {
  const today = useToday();
  const description = describeVehicle(job);

  return (
    <Card role="group" aria-label="Vehicle" className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Plate vehicle={job} size="large" />
        <JobStatusBadge status={job.status} />
      </View>
      {description !== '' && <Text>{description}</Text>}
      {job.vehicleCheck && (
        <CheckSummary
          check={job.vehicleCheck}
          referenceDate={getCheckReferenceDate(job, today)}
        />
      )}
      <StatusTimeline job={job} />
      <CancelReasonField job={job} />
      {!isJobFinished(job) && (
        <View className="-my-2 flex-row flex-wrap justify-between gap-x-4">
          <JobCheckButton job={job} />
          <VehicleMatchButton vehicle={job} />
        </View>
      )}
    </Card>
  );
}
