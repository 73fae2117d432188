import {useNavigation, useRoute} from '@react-navigation/native';
import type {LegDetails} from '@/entities/leg/model/leg';
import {
  appendLeg,
  deleteLeg,
  updateLeg,
} from '@/entities/leg/model/legRepository';
import {markAsDefaults} from '@/entities/reading/model/autofill';
import {useSetting} from '@/entities/settings/model/settings';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import type {ScreenProps} from '@/shared/lib/navigation';
import {requestConfirmation} from '@/shared/ui/confirmation';
import {type EditorForm, useEditorForm} from '@/shared/ui/form/useEditorForm';
import {type Action, useAction} from '@/shared/ui/useAction';
import {
  createLegFormSchema,
  getLegChanges,
  getLegFormValues,
  type LegFormValues,
  parseLegForm,
} from './legForm';
import {useScannedReceipt} from './useScannedReceipt';

interface LegEditor {
  editor: EditorForm<LegFormValues>;
  save: Action;
  remove: Action<[legId: string]>;
}

export function useLegEditor(initialDetails: LegDetails): LegEditor {
  const navigation = useNavigation();
  const {jobId, leg} = useRoute<ScreenProps<'LegEditor'>['route']>().params;
  const database = useDatabase();
  const distanceUnit = useSetting('distanceUnit');
  const initialValues = getLegFormValues(initialDetails, distanceUnit);
  const editor = useEditorForm(
    createLegFormSchema(distanceUnit),
    leg ? initialValues : markAsDefaults(initialValues),
  );
  useScannedReceipt(editor.form);

  function closeEditor(): void {
    editor.isFinishedRef.current = true;
    navigation.goBack();
  }

  async function saveLeg(values: LegFormValues): Promise<void> {
    await (leg
      ? updateLeg(database, leg.id, getLegChanges(leg, values, distanceUnit))
      : appendLeg(database, jobId, parseLegForm(values, distanceUnit)));
    closeEditor();
  }

  async function removeLeg(legId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this leg?',
      message: leg?.receiptPath
        ? 'Its receipt will be deleted with it.'
        : 'This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteLeg(database, legId);
      closeEditor();
    }
  }

  return {
    editor,
    save: useAction(() => editor.submitForm(saveLeg), 'The leg was not saved.'),
    remove: useAction(removeLeg, 'The leg was not deleted.'),
  };
}
