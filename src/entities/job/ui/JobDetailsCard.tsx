import type {ReactElement} from 'react';
import {useSetting} from '@/entities/settings/model/settings';
import {formatDateTime} from '@/shared/lib/londonTime';
import {formatDate} from '@/shared/lib/plainDate';
import {Section} from '@/shared/ui/Section';
import {ValueRow} from '@/shared/ui/ValueRow';
import {formatDriverId, type Job} from '../model/job';

export function JobDetailsCard({job}: {job: Job}): ReactElement {
  const driverIdPrefix = useSetting('driverIdPrefix');
  return (
    <Section title="Details">
      <ValueRow label="Job number" value={job.jobNumber} />
      <ValueRow label="VIN" value={job.vin} />
      <ValueRow label="Coordinator" value={job.coordinatorName} />
      <ValueRow label="Trade plate" value={job.tradePlate} />
      <ValueRow
        label="Driver ID"
        value={formatDriverId(driverIdPrefix, job.driverIdSuffix)}
      />
      <ValueRow
        label="Scheduled"
        value={job.scheduledDate ? formatDate(job.scheduledDate) : ''}
      />
      <ValueRow label="Logged" value={formatDateTime(job.createdAt)} />
    </Section>
  );
}
