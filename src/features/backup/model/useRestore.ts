import {useState} from 'react';
import {AbortError, throwIfAborted} from '@/shared/lib/abort';
import {formatCount} from '@/shared/lib/text';
import {showToast} from '@/shared/ui/toast';
import {runRestore} from './backupCommands';
import type {BackupTask, TaskControls} from './backupContext';
import {type BackupCipher, createBackupCipher} from './format/backupCipher';
import type {RestorePreview} from './restore/previewRestore';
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

  async function waitForConfirmation(
    {cipher, signal}: BackupTask,
    preview: RestorePreview,
  ): Promise<void> {
    throwIfAborted(signal);
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new AbortError()));
      setStep({name: 'confirming', preview, cipher, confirm: resolve});
    });
    setStep({name: 'restoring'});
  }

  return {
    step,
    async restoreFrom(location, restoreCode, controls) {
      const cipher = await createBackupCipher(
        context.services.cryptography,
        restoreCode,
      );
      const task = {...context, ...controls, cipher};
      try {
        const {jobCount} = await runRestore(manager, task, {
          openSource: () => openSource(task, location),
          waitForConfirmation: preview => waitForConfirmation(task, preview),
        });
        showToast({message: `${formatCount(jobCount, 'job')} restored`});
      } finally {
        setStep({name: 'enteringCode'});
      }
    },
  };
}
