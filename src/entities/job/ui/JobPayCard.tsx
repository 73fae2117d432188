import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {formatOptionalPence} from '@/shared/lib/money';
import {Section} from '@/shared/ui/Section';
import {ValueRow} from '@/shared/ui/ValueRow';
import type {Job} from '../model/job';
import {getEarnedPence} from '../model/jobPay';

interface JobPayCardProps {
  job: Job;
  onAddFee(): void;
}

export function JobPayCard({job, onAddFee}: JobPayCardProps): ReactElement {
  const earnedPence = getEarnedPence(job);
  const hasFee = earnedPence !== null;

  return (
    <Section
      title="Pay"
      hint={hasFee ? undefined : 'To check against your payslip'}
      accessory={
        job.waitingFeePence !== null && (
          <Text variant="heading">{formatOptionalPence(earnedPence)}</Text>
        )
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
      {!hasFee && (
        <Button
          variant="tinted"
          icon={Plus}
          label="Add fee"
          onPress={onAddFee}
        />
      )}
    </Section>
  );
}
