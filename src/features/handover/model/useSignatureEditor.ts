import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {object, string} from 'yup';
import {mergeRecord} from '@/entities/handover/model/handover';
import {updateHandover} from '@/entities/handover/model/handoverRepository';
import {serializeSignedContent} from '@/entities/handover/model/signature';
import {signRecord} from '@/entities/handover/model/signRecord';
import {STOP_LABELS} from '@/entities/job/model/job';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import type {ScreenProps} from '@/shared/lib/navigation';
import {collapseWhitespace} from '@/shared/lib/text';
import {TEXT_LIMITS} from '@/shared/lib/textLimits';
import {createTextSchema} from '@/shared/lib/validation';
import {useServices} from '@/shared/services/services';
import {requestConfirmation} from '@/shared/ui/confirmation';
import {type EditorForm, useEditorForm} from '@/shared/ui/form/useEditorForm';
import {showToast} from '@/shared/ui/toast';
import {type Action, useAction} from '@/shared/ui/useAction';
import type {RecordProps} from './useChangeHandover';

/** About 6,000 points, or most of a minute of drawing. */
const MAX_PATH_DATA_LENGTH = 50_000;

const signatureSchema = object({
  name: createTextSchema(TEXT_LIMITS.name).matches(
    /\S/,
    'Enter the name of the person signing.',
  ),
  pathData: string()
    .required('Sign in the box.')
    .max(
      MAX_PATH_DATA_LENGTH,
      'That signature is too long. Clear it and sign again.',
    ),
});

interface SignatureValues {
  name: string;
  pathData: string;
}

interface SignatureEditor {
  editor: EditorForm<SignatureValues>;
  save: Action;
  saveNobodyAvailable: Action;
}

export function useSignatureEditor({
  evidence,
  stop,
}: RecordProps): SignatureEditor {
  const navigation = useNavigation<ScreenProps<'Signature'>['navigation']>();
  const database = useDatabase();
  const {clock} = useServices();
  const editor = useEditorForm(signatureSchema, {name: '', pathData: ''});
  const {form} = editor;
  const jobId = evidence.job.id;
  const shownContent = serializeSignedContent(evidence, stop);

  // The record can change under a drawing, because its photos open in their editor from here.
  useEffect(() => {
    if (form.getValues('pathData') !== '') {
      form.setValue('pathData', '');
      showToast({
        tone: 'danger',
        message: 'The record has changed. Check it, then sign again.',
      });
    }
  }, [form, shownContent]);

  function returnToJob(): void {
    editor.isFinishedRef.current = true;
    showToast({message: `${STOP_LABELS[stop]} record saved`});
    navigation.popTo('JobDetail', {jobId});
  }

  async function saveSignature({
    name,
    pathData,
  }: SignatureValues): Promise<void> {
    await signRecord(database, evidence, stop, {
      name: collapseWhitespace(name),
      pathData,
      at: clock.now(),
    });
    returnToJob();
  }

  async function saveNobodyAvailable(): Promise<void> {
    const isConfirmed =
      form.getValues('pathData') === '' ||
      (await requestConfirmation({
        title: 'Discard this signature?',
        message: 'The record will say that nobody was available to sign.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep signature',
        isDestructive: true,
      }));
    if (!isConfirmed || editor.isFinishedRef.current) {
      return;
    }
    await updateHandover(database, jobId, ({handover}) =>
      mergeRecord(handover, stop, {
        signOff: {type: 'nobodyAvailable', at: clock.now()},
      }),
    );
    returnToJob();
  }

  return {
    editor,
    save: useAction(
      () => editor.submitForm(saveSignature),
      'The signature was not saved.',
    ),
    saveNobodyAvailable: useAction(saveNobodyAvailable, 'That was not saved.'),
  };
}
