import {useNavigation, useRoute} from '@react-navigation/native';
import type {JobDetails} from '@/entities/job/model/job';
import {createJob} from '@/entities/job/model/jobRepository';
import {useIsPro} from '@/entities/subscription/model/useIsPro';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import type {ScreenProps} from '@/shared/lib/navigation';
import {useRouteResult} from '@/shared/lib/useRouteResult';
import {useServices} from '@/shared/services/services';
import {type EditorForm, useEditorForm} from '@/shared/ui/form/useEditorForm';
import {showToast} from '@/shared/ui/toast';
import {type Action, useAction} from '@/shared/ui/useAction';
import {selectAddress} from './addressInput';
import {commitJobEdit} from './commitJobEdit';
import {confirmJobNumber} from './confirmJobNumber';
import {fillJobForm} from './fillJobForm';
import {jobFormSchema} from './jobFormSchema';
import {type JobFormValues, parseJobForm} from './jobFormValues';
import {clearUnsavedForm, type JobFormSnapshot} from './unsavedForm';
import {useAutosave} from './useAutosave';

interface JobEditor {
  editor: EditorForm<JobFormValues>;
  save: Action;
  discard(): void;
}

export function useJobEditor(snapshot: JobFormSnapshot): JobEditor {
  const {jobId} = snapshot;
  const navigation = useNavigation<ScreenProps<'JobForm'>['navigation']>();
  const {params} = useRoute<ScreenProps<'JobForm'>['route']>();
  const database = useDatabase();
  const {clock, keyValueStore} = useServices();
  const isPro = useIsPro();
  const editor = useEditorForm(jobFormSchema, snapshot.values);
  const {form, isFinishedRef} = editor;

  useAutosave(editor, snapshot);
  useRouteResult(params.pickedAddress, ({stop, address}) =>
    selectAddress(form, stop, address),
  );
  useRouteResult(params.acceptance, acceptance =>
    fillJobForm(form, acceptance),
  );

  /** Resolves to whether the job was written. */
  async function writeJob(details: JobDetails): Promise<boolean> {
    const now = clock.now();
    if (snapshot.mode === 'edit') {
      const {originalDetails} = snapshot;
      return commitJobEdit(database, {jobId, originalDetails, details, now});
    }
    const job = await createJob(database, {id: jobId, details, now, isPro});
    if (!job) {
      navigation.navigate('Upgrade', {reason: 'monthlyLimit'});
    }
    return job !== null;
  }

  async function saveJob(values: JobFormValues): Promise<void> {
    const details = parseJobForm(values);
    if (!(await confirmJobNumber(database, jobId, details.jobNumber))) {
      return;
    }
    if (!(await writeJob(details))) {
      return;
    }
    isFinishedRef.current = true;
    await clearUnsavedForm(keyValueStore);
    showToast({message: `${details.jobNumber} saved`});
    if (snapshot.mode === 'create') {
      navigation.popTo('Tabs', {screen: 'Jobs', params: {createdJobId: jobId}});
    } else {
      navigation.goBack();
    }
  }

  const save = useAction(
    () => editor.submitForm(saveJob),
    'The job was not saved.',
  );

  return {editor, save, discard: () => clearUnsavedForm(keyValueStore)};
}
