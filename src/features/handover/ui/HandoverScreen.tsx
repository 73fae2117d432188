import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import SignatureIcon from 'lucide-react-native/icons/signature';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {describeSignOff} from '@/entities/handover/model/describeRecord';
import type {Signature} from '@/entities/handover/model/handover';
import {voidSignature} from '@/entities/handover/model/signature';
import {useEvidence} from '@/entities/handover/model/useEvidence';
import {STOP_LABELS} from '@/entities/job/model/job';
import type {ScreenProps} from '@/shared/lib/navigation';
import {Notice} from '@/shared/ui/Notice';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Section} from '@/shared/ui/Section';
import {type RecordProps, useChangeHandover} from '../model/useChangeHandover';
import {useReadingsForm} from '../model/useReadingsForm';
import {ChecklistCard} from './ChecklistCard';
import {DamageSection} from './DamageSection';
import {ReadingsCard} from './ReadingsCard';
import {RecordSummary} from './RecordSummary';
import {SignaturePad} from './SignaturePad';
import {WalkRoundSection} from './WalkRoundSection';

export function HandoverScreen({route}: ScreenProps<'Handover'>): ReactElement {
  const {jobId, stop} = route.params;
  const evidenceQuery = useEvidence(jobId);

  return (
    <Screen title={`${STOP_LABELS[stop]} Record`} dismissButton="back">
      <QueryView query={evidenceQuery}>
        {evidence => {
          const {signOff} = evidence.handover[stop];
          return signOff?.type === 'signed' ? (
            <SignedRecord evidence={evidence} stop={stop} signature={signOff} />
          ) : (
            <RecordEditor evidence={evidence} stop={stop} />
          );
        }}
      </QueryView>
    </Screen>
  );
}

/** Every change is saved as it is made. */
function RecordEditor(props: RecordProps): ReactElement {
  const navigation = useNavigation();
  const {form, openSignature} = useReadingsForm(props);
  const {signOff} = props.evidence.handover[props.stop];

  return (
    <ScrollBody
      footer={
        <>
          <Button
            variant="tinted"
            label="Sign later"
            className="grow"
            onPress={navigation.goBack}
          />
          <Button
            icon={SignatureIcon}
            label="Sign"
            className="grow-[3]"
            onPress={openSignature}
          />
        </>
      }>
      {signOff && (
        <Notice
          tone={signOff.type === 'voided' ? 'warning' : 'neutral'}
          message={describeSignOff(signOff)}
        />
      )}
      <ReadingsCard {...props} form={form} />
      <WalkRoundSection {...props} />
      <DamageSection {...props} />
      <ChecklistCard {...props} />
    </ScrollBody>
  );
}

function SignedRecord({
  signature,
  ...props
}: RecordProps & {signature: Signature}): ReactElement {
  const {changeHandover} = useChangeHandover(props);
  return (
    <ScrollBody
      footer={
        <Button
          variant="tinted"
          icon={Pencil}
          label="Change record"
          className="flex-1"
          onPress={() =>
            changeHandover(handover => voidSignature(handover, props.stop))
          }
        />
      }>
      <RecordSummary {...props} />
      <Section title="Signature">
        <SignaturePad pathData={signature.pathData} />
        <Text color="muted">{describeSignOff(signature)}</Text>
      </Section>
    </ScrollBody>
  );
}
