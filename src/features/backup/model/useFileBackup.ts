import {type Action, useAction} from '@/shared/ui/useAction';
import {loadOwnCipher} from './restoreCodeStore';
import {type FileDestination, useBackupFileWriter} from './useBackupFileWriter';
import {useBackupManager} from './useBackupManager';
import {type BackupTaskState, useBackupTask} from './useBackupTask';

interface FileBackup {
  task: BackupTaskState;
  setPreferred: Action<[boolean]>;
  saveBackup(destination: FileDestination): void;
}

export function useFileBackup(): FileBackup {
  const {context, runExclusive} = useBackupManager();
  const writeFiles = useBackupFileWriter();
  const task = useBackupTask('The backup was not saved.');
  const setPreferred = useAction(
    (driveBackupOn: boolean) =>
      context.settingsStore.updateState({driveBackupOn}),
    'The setting was not saved.',
  );

  return {
    task,
    setPreferred,
    saveBackup: destination =>
      task.run(async controls => {
        const cipher = await loadOwnCipher(context);
        await runExclusive(() =>
          writeFiles({...context, ...controls, cipher}, destination),
        );
      }),
  };
}
