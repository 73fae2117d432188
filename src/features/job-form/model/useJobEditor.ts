import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {commitEvidenceChange} from '@/entities/handover/model/commitEvidenceChange';
import type {JobDetails} from '@/entities/job/model/job';
import {createJob, updateJob} from '@/entities/job/model/jobRepository';
import {useIsPro} from '@/entities/subscription/model/useIsPro';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import type {ScreenProps} from '@/shared/lib/navigation';
import {useRouteResult} from '@/shared/lib/useRouteResult';
import {useServices} from '@/shared/services/services';
import {type EditorForm, useEditorForm} from '@/shared/ui/form/useEditorForm';
import {showToast} from '@/shared/ui/toast';
import {type Action, useAction} from '@/shared/ui/useAction';
import {selectAddress} from './addressInput';
import {confirmJobNumber} from './confirmJobNumber';
import {fillJobForm} from './fillJobForm';
import {jobFormSchema} from './jobFormSchema';
import {type JobFormValues, parseJobForm} from './jobFormValues';
import {
  clearUnsavedForm,
  type JobFormSnapshot,
  storeUnsavedForm,
} from './unsavedForm';

interface JobEditor {
  editor: EditorForm<JobFormValues>;
  save: Action;
  discard(): void;
}

export function useJobEditor({
  mode,
  jobId,
  values: initialValues,
}: JobFormSnapshot): JobEditor {
  const navigation = useNavigation<ScreenProps<'JobForm'>['navigation']>();
  const {params} = useRoute<ScreenProps<'JobForm'>['route']>();
  const database = useDatabase();
  const {clock, keyValueStore} = useServices();
  const isPro = useIsPro();
  const editor = useEditorForm(jobFormSchema, initialValues);
  const {form, isFinishedRef} = editor;

  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback: ({values}) => {
          if (!isFinishedRef.current) {
            storeUnsavedForm(keyValueStore, {mode, jobId, values});
          }
        },
      }),
    [form, isFinishedRef, keyValueStore, mode, jobId],
  );

  // Covers input that was typed and then removed again, which DiscardGuard does not ask about.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (!event.defaultPrevented) {
          clearUnsavedForm(keyValueStore);
        }
      }),
    [navigation, keyValueStore],
  );

  useRouteResult(params.pickedAddress, ({stop, address}) =>
    selectAddress(form, stop, address),
  );
  useRouteResult(params.acceptance, acceptance =>
    fillJobForm(form, acceptance),
  );

  /** Resolves to whether the job was written. */
  async function writeJob(
    values: JobFormValues,
    details: JobDetails,
  ): Promise<boolean> {
    if (mode === 'edit') {
      return commitEvidenceChange(database, jobId, {
        preview: ({job}) => ({job: {...job, ...details}}),
        commit: () => updateJob(database, jobId, clock.now(), () => details),
      });
    }
    const job = await createJob(database, {
      id: jobId,
      details,
      now: clock.now(),
      isPro,
    });
    if (!job) {
      await storeUnsavedForm(keyValueStore, {mode, jobId, values});
      navigation.navigate('Upgrade', {reason: 'monthlyLimit'});
    }
    return job !== null;
  }

  async function saveJob(values: JobFormValues): Promise<void> {
    const details = parseJobForm(values);
    if (!(await confirmJobNumber(database, jobId, details.jobNumber))) {
      return;
    }
    if (!(await writeJob(values, details))) {
      return;
    }
    isFinishedRef.current = true;
    await clearUnsavedForm(keyValueStore);
    showToast({message: `${details.jobNumber} saved`});
    if (mode === 'create') {
      navigation.popTo('Tabs', {screen: 'Jobs', params: {createdJobId: jobId}});
    } else {
      navigation.goBack();
    }
  }

  const save = useAction(
    () => editor.submit(saveJob),
    'The job was not saved.',
  );

  return {editor, save, discard: () => clearUnsavedForm(keyValueStore)};
}
