import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {
  describeDistanceDriven,
  describeWaitingTime,
  hasRecord,
} from '@/entities/handover/model/describeRecord';
import {type SignOff, STOPS} from '@/entities/handover/model/handover';
import {useEvidence} from '@/entities/handover/model/useEvidence';
import {STOP_LABELS} from '@/entities/job/model/job';
import {useSetting} from '@/entities/settings/model/settings';
import {formatCount, joinNonEmpty} from '@/shared/lib/text';
import {ListRow} from '@/shared/ui/ListRow';
import {QueryView} from '@/shared/ui/QueryView';
import {Section} from '@/shared/ui/Section';
import {ValueRow} from '@/shared/ui/ValueRow';
import type {RecordProps} from '../model/useChangeHandover';

export function HandoverSection({jobId}: {jobId: string}): ReactElement {
  const evidenceQuery = useEvidence(jobId);
  const unit = useSetting('distanceUnit');

  return (
    <QueryView query={evidenceQuery}>
      {evidence => (
        <Section title="Handover">
          {!STOPS.some(stop => hasRecord(evidence, stop)) && (
            <Text color="muted">
              Optional proof of mileage and damage, with a signature.
            </Text>
          )}
          {STOPS.map(stop => (
            <RecordRow key={stop} evidence={evidence} stop={stop} />
          ))}
          <ValueRow {...describeDistanceDriven(evidence.handover, unit)} />
        </Section>
      )}
    </QueryView>
  );
}

function RecordRow({evidence, stop}: RecordProps): ReactElement {
  const navigation = useNavigation();
  const openRecord = (): void =>
    navigation.navigate('Handover', {jobId: evidence.job.id, stop});

  if (!hasRecord(evidence, stop)) {
    return (
      <Button
        variant="link"
        icon={Plus}
        label={`Record ${STOP_LABELS[stop].toLowerCase()}`}
        className="-my-1.5 self-start"
        onPress={openRecord}
      />
    );
  }
  const {marks, signOff} = evidence.handover[stop];
  const waitingTime = describeWaitingTime(evidence, stop);

  return (
    <ListRow
      icon={signOff?.type === 'signed' ? ClipboardCheck : ClipboardList}
      title={`${STOP_LABELS[stop]} record`}
      subtitle={joinNonEmpty(
        [
          summarizeSignOff(signOff),
          marks.length > 0 &&
            formatCount(marks.length, stop === 'pickup' ? 'mark' : 'new mark'),
          waitingTime && `Waited ${waitingTime}`,
        ],
        ' · ',
      )}
      trailing={<Icon as={ChevronRight} color="muted" />}
      onPress={openRecord}
    />
  );
}

function summarizeSignOff(signOff: SignOff | null): string {
  switch (signOff?.type) {
    case 'signed':
      return `Signed by ${signOff.name}`;
    case 'voided':
      return 'Signature void';
    case 'nobodyAvailable':
      return 'Nobody available';
    case undefined:
      return 'Not signed';
  }
}
