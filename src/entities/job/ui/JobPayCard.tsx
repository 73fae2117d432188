import type {ReactElement} from 'react';
import {Text} from '@/components/ui/Text';
import {formatOptionalPence} from '@/shared/lib/money';
import {Section} from '@/shared/ui/Section';
import {ValueRow} from '@/shared/ui/ValueRow';
import type {Job} from '../model/job';
import {getEarnedPence} from '../model/jobPay';

/** Renders nothing for a job without pay details. */
export function JobPayCard({job}: {job: Job}): ReactElement | null {
  const earnedPence = getEarnedPence(job);
  if (earnedPence === null && job.clientName === '') {
    return null;
  }

  return (
    <Section
      title="Pay"
      accessory={
        <Text variant="heading">{formatOptionalPence(earnedPence)}</Text>
      }>
      <ValueRow label="Client" value={job.clientName} />
      {job.status === 'cancelled' ? (
        <ValueRow
          label="Cancellation fee"
          value={formatOptionalPence(job.cancellationFeePence)}
        />
      ) : (
        <ValueRow label="Fee" value={formatOptionalPence(job.feePence)} />
      )}
      <ValueRow
        label="Waiting time"
        value={formatOptionalPence(job.waitingFeePence)}
      />
    </Section>
  );
}
