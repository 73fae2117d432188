import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {useEvidence} from '@/entities/handover/model/useEvidence';
import {STOP_LABELS} from '@/entities/job/model/job';
import {usePendingPhotos} from '@/entities/photo/model/photoQueue';
import {PendingPhotosStatus} from '@/entities/photo/ui/PendingPhotosStatus';
import type {ScreenProps} from '@/shared/lib/navigation';
import {DiscardGuard} from '@/shared/ui/form/DiscardGuard';
import {Field} from '@/shared/ui/form/Field';
import {setFieldValue} from '@/shared/ui/form/setFieldValue';
import {TextField} from '@/shared/ui/form/TextField';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Section} from '@/shared/ui/Section';
import type {RecordProps} from '../model/useChangeHandover';
import {useSignatureEditor} from '../model/useSignatureEditor';
import {RecordSummary} from './RecordSummary';
import {SignaturePad} from './SignaturePad';

export function SignatureScreen({
  route,
}: ScreenProps<'Signature'>): ReactElement {
  const {jobId, stop} = route.params;
  const evidenceQuery = useEvidence(jobId);
  // A pending photo would be missing from the summary, and would then void the signature.
  const hasPendingPhotos = usePendingPhotos(jobId).some(
    photo => photo.handoverSlot !== null,
  );

  return (
    <Screen title={`Sign for ${STOP_LABELS[stop]}`} dismissButton="close">
      {hasPendingPhotos ? (
        <View className="items-center p-8">
          <PendingPhotosStatus jobId={jobId} />
        </View>
      ) : (
        <QueryView query={evidenceQuery}>
          {evidence => <SignatureBody evidence={evidence} stop={stop} />}
        </QueryView>
      )}
    </Screen>
  );
}

function SignatureBody(props: RecordProps): ReactElement {
  const {editor, save, saveNobodyAvailable} = useSignatureEditor(props);
  const {form} = editor;

  return (
    <ScrollBody
      footer={
        <>
          <Button
            variant="tinted"
            label="Nobody available"
            className="grow"
            onPress={saveNobodyAvailable.run}
          />
          <Button
            label="Save"
            className="grow-[3]"
            isBusy={save.isRunning}
            onPress={save.run}
          />
        </>
      }>
      <RecordSummary {...props} />
      <Section
        title="Signature"
        accessory={
          <Button
            variant="link"
            label="Clear"
            accessibilityLabel="Clear signature"
            onPress={() => setFieldValue(form, 'pathData', '')}
          />
        }>
        <Text>I agree that the record above is correct.</Text>
        <Controller
          control={form.control}
          name="pathData"
          render={({field, fieldState}) => (
            <Field label="Sign with a finger" error={fieldState.error?.message}>
              <SignaturePad
                pathData={field.value}
                onStroke={stroke =>
                  field.onChange(form.getValues('pathData') + stroke)
                }
              />
            </Field>
          )}
        />
        <TextField form={form} name="name" label="Name" keyboard="name" />
      </Section>
      <DiscardGuard editor={editor} />
    </ScrollBody>
  );
}
