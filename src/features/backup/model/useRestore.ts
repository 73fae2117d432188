import {useState} from 'react';
import {AbortError, throwIfAborted} from '@/shared/lib/abort';
import {formatCount} from '@/shared/lib/text';
import {showToast} from '@/shared/ui/toast';
import {runRestore} from './backupCommands';
import type {BackupTask, TaskControls} from './backupContext';
import {type BackupCipher, createBackupCipher} from './format/backupCipher';
import {previewRestore, type RestorePreview} from './restore/previewRestore';
import {useBackupManager} from './useBackupManager';
import {type BackupLocation, useRestoreSource} from './useRestoreSource';

export interface ConfirmationStep {
  name: 'confirming';
  preview: RestorePreview;
  cipher: BackupCipher;
  confirm(): void;
}

type RestoreStep = {name: 'enteringCode' | 'restoring'} | ConfirmationStep;

interface Restore {
  step: RestoreStep;
  /** Opens the backup, waits for the driver's confirmation, and restores it. */
  restoreFrom(
    location: BackupLocation,
    restoreCode: string,
    controls: TaskControls,
  ): Promise<void>;
}

export function useRestore(): Restore {
  const manager = useBackupManager();
  const openSource = useRestoreSource();
  const [step, setStep] = useState<RestoreStep>({name: 'enteringCode'});
  const {context} = manager;

  function waitForConfirmation(
    {cipher, signal}: BackupTask,
    preview: RestorePreview,
  ): Promise<void> {
    throwIfAborted(signal);
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new AbortError()));
      setStep({name: 'confirming', preview, cipher, confirm: resolve});
    });
  }

  return {
    step,
    async restoreFrom(location, restoreCode, controls) {
      const cipher = await createBackupCipher(
        context.services.cryptography,
        restoreCode,
      );
      const task = {...context, ...controls, cipher};
      const source = await openSource(task, location);
      try {
        const preview = await previewRestore(context.database, source);
        await waitForConfirmation(task, preview);
        setStep({name: 'restoring'});
        await runRestore(manager, task, preview);
        showToast({
          message: `${formatCount(source.head.jobCount, 'job')} restored`,
        });
      } finally {
        await source.close();
        setStep({name: 'enteringCode'});
      }
    },
  };
}
