import {requestConfirmation} from '@/shared/ui/confirmation';
import {useBackupFileWriter} from './useBackupFileWriter';
import {useBackupManager} from './useBackupManager';
import {type BackupTaskState, useBackupTask} from './useBackupTask';
import type {ConfirmationStep} from './useRestore';

interface RestoreConfirmation {
  saveTask: BackupTaskState;
  saveLocalLog(): void;
  confirmRestore(): void;
}

export function useRestoreConfirmation({
  preview,
  cipher,
  confirm,
}: ConfirmationStep): RestoreConfirmation {
  const {context} = useBackupManager();
  const writeFiles = useBackupFileWriter();
  const saveTask = useBackupTask('The backup was not saved.');

  return {
    saveTask,
    // Under the entered code, because the restore replaces this phone's own.
    // The restore that awaits confirmation already excludes other backups.
    saveLocalLog: () =>
      saveTask.run(controls =>
        writeFiles({...context, ...controls, cipher}, 'picker'),
      ),
    async confirmRestore() {
      const isLogUnused = preview.revision === 0;
      const isConfirmed =
        isLogUnused ||
        (await requestConfirmation({
          title: 'Replace this phone’s log?',
          message:
            'Everything in Platebook on this phone is replaced by the backup. This cannot be undone.',
          confirmLabel: 'Replace',
          isDestructive: true,
        }));
      if (isConfirmed) {
        confirm();
      }
    },
  };
}
