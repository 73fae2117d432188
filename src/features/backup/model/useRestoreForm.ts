import {useEffect} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {object, string} from 'yup';
import {useEditorForm} from '@/shared/ui/form/useEditorForm';
import type {TaskControls} from './backupContext';
import {UnknownCodeError} from './errors';
import {parseRestoreCode} from './format/restoreCode';
import {findKnownCode} from './restoreCodeStore';
import {useBackupManager} from './useBackupManager';
import {type BackupTaskState, useBackupTask} from './useBackupTask';
import type {BackupLocation} from './useRestoreSource';

const schema = object({code: string().required('Enter your Restore Code.')});

export interface RestoreForm {
  form: UseFormReturn<{code: string}>;
  task: BackupTaskState;
  submitCode(location: BackupLocation): void;
}

/** Runs `restore` as a task, and shows an unknown code as the field's error. */
export function useRestoreForm(
  restore: (
    location: BackupLocation,
    restoreCode: string,
    controls: TaskControls,
  ) => Promise<void>,
): RestoreForm {
  const {context} = useBackupManager();
  const {form, submitForm} = useEditorForm(schema, {code: ''});
  const task = useBackupTask('The backup was not restored.');

  useEffect(() => {
    findKnownCode(context).then(
      knownCode =>
        form.setValue('code', form.getValues('code') || (knownCode ?? '')),
      error => console.warn('Reading the Restore Code failed', error),
    );
  }, [context, form]);

  return {
    form,
    task,
    submitCode: location =>
      submitForm(({code}) =>
        task.run(async controls => {
          try {
            await restore(location, parseRestoreCode(code), controls);
          } catch (error) {
            if (!(error instanceof UnknownCodeError)) {
              throw error;
            }
            form.setError('code', {message: error.message});
          }
        }),
      ),
  };
}
