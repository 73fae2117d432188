import {useNavigation} from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {
  describeDistanceDriven,
  describeWaitingTime,
  hasRecord,
} from '@/entities/handover/model/describeRecord';
import {
  type Evidence,
  type SignOff,
  STOPS,
} from '@/entities/handover/model/handover';
import {useEvidence} from '@/entities/handover/model/useEvidence';
import {type Stop, STOP_LABELS} from '@/entities/job/model/job';
import {useSetting} from '@/entities/settings/model/settings';
import {formatCount, joinNonEmpty} from '@/shared/lib/text';
import {NavigationRow} from '@/shared/ui/NavigationRow';
import {QueryView} from '@/shared/ui/QueryView';
import {Section} from '@/shared/ui/Section';
import {ValueRow} from '@/shared/ui/ValueRow';
import type {RecordProps} from '../model/useChangeHandover';

export function HandoverSection({jobId}: {jobId: string}): ReactElement {
  return (
    <QueryView query={useEvidence(jobId)}>
      {evidence => <HandoverCard evidence={evidence} />}
    </QueryView>
  );
}

function HandoverCard({evidence}: {evidence: Evidence}): ReactElement {
  const navigation = useNavigation();
  const unit = useSetting('distanceUnit');
  const recordedStops = STOPS.filter(stop => hasRecord(evidence, stop));
  const otherStops = STOPS.filter(stop => !recordedStops.includes(stop));

  function openRecord(stop: Stop): void {
    navigation.navigate('Handover', {jobId: evidence.job.id, stop});
  }

  return (
    <Section
      title="Handover"
      hint={
        recordedStops.length === 0 ? 'Optional proof of condition' : undefined
      }>
      {recordedStops.map(stop => (
        <RecordRow
          key={stop}
          evidence={evidence}
          stop={stop}
          onPress={() => openRecord(stop)}
        />
      ))}
      <ValueRow {...describeDistanceDriven(evidence.handover, unit)} />
      {otherStops.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {otherStops.map(stop => (
            <Button
              key={stop}
              variant="tinted"
              icon={Plus}
              label={STOP_LABELS[stop]}
              accessibilityLabel={`Record ${STOP_LABELS[stop].toLowerCase()}`}
              className="grow"
              onPress={() => openRecord(stop)}
            />
          ))}
        </View>
      )}
    </Section>
  );
}

function RecordRow({
  evidence,
  stop,
  onPress,
}: RecordProps & {onPress(): void}): ReactElement {
  const {marks, signOff} = evidence.handover[stop];
  const waitingTime = describeWaitingTime(evidence, stop);

  return (
    <NavigationRow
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
      onPress={onPress}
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
