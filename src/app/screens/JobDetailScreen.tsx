import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {IconButton} from '@/components/ui/IconButton';
import {useJob} from '@/entities/job/model/useJob';
import {JobDetailsCard} from '@/entities/job/ui/JobDetailsCard';
import {JobInstructionsCard} from '@/entities/job/ui/JobInstructionsCard';
import {JobPayCard} from '@/entities/job/ui/JobPayCard';
import {JobRouteCard} from '@/entities/job/ui/JobRouteCard';
import {HandoverSection} from '@/features/handover/ui/HandoverSection';
import type {FocusableField} from '@/features/job-form/ui/JobFormBody';
import {NextStatusButton} from '@/features/job-status/ui/NextStatusButton';
import {LegsSection} from '@/features/leg-list/ui/LegsSection';
import {ExportJobButton} from '@/features/pdf-export/ui/ExportJobButton';
import {PhotosSection} from '@/features/photos/ui/PhotosSection';
import type {ScreenProps} from '@/shared/lib/navigation';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {JobMenu} from './JobMenu';
import {JobVehicleCard} from './JobVehicleCard';

export function JobDetailScreen({
  navigation,
  route,
}: ScreenProps<'JobDetail'>): ReactElement {
  const jobQuery = useJob(route.params.jobId);
  const job = jobQuery.data;

  if (!job) {
    return (
      <Screen title="Job" dismissButton="back">
        <QueryView query={jobQuery}>{() => null}</QueryView>
      </Screen>
    );
  }

  const openEditor = (focusedField?: FocusableField): void =>
    navigation.navigate('JobForm', {source: {type: 'edit', job}, focusedField});

  return (
    <Screen
      title={job.jobNumber}
      dismissButton="back"
      headerActions={
        <>
          <IconButton
            icon={Pencil}
            label="Edit job"
            color="on-header"
            onPress={openEditor}
          />
          <JobMenu job={job} />
        </>
      }>
      <ScrollBody
        footer={
          <>
            <ExportJobButton job={job} />
            <NextStatusButton job={job} />
          </>
        }>
        <JobVehicleCard job={job} />
        <JobRouteCard
          job={job}
          onAddAddress={stop => openEditor(`${stop}.text`)}
        />
        <JobInstructionsCard job={job} />
        <PhotosSection job={job} />
        <HandoverSection jobId={job.id} />
        <LegsSection jobId={job.id} />
        <JobPayCard
          job={job}
          onAddFee={() =>
            openEditor(job.status === 'cancelled' ? 'cancellationFee' : 'fee')
          }
        />
        <JobDetailsCard job={job} />
      </ScrollBody>
    </Screen>
  );
}
