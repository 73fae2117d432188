import {AbortError} from '@/shared/lib/abort';
import {useServices} from '@/shared/services/services';
import {requestConfirmation} from '@/shared/ui/confirmation';
import {showToast} from '@/shared/ui/toast';
import {BINARY_CONTENT_TYPE} from '@contract/backup';
import type {BackupTask} from './backupContext';
import {writeBackupFiles, type WrittenVolume} from './file/writeBackupFiles';

export type FileDestination = 'picker' | 'shareSheet';

/**
 * The returned function rejects with an AbortError if the driver does not save every volume.
 * It must be called under the BackupManager's `runExclusive`.
 */
export function useBackupFileWriter(): (
  task: BackupTask,
  destination: FileDestination,
) => Promise<void> {
  const {filePicker, fileSystem, shareSheet} = useServices();

  async function saveVolume({path}: WrittenVolume): Promise<void> {
    if (!(await filePicker.saveDocument(path, BINARY_CONTENT_TYPE))) {
      throw new AbortError();
    }
    await fileSystem.removePath(path);
  }

  async function shareVolume({
    path,
    volumeNumber,
    volumeCount,
  }: WrittenVolume): Promise<void> {
    await shareSheet.shareFile(path, BINARY_CONTENT_TYPE);
    // The share sheet does not report whether the file arrived.
    const isSaved = await requestConfirmation({
      title:
        volumeCount > 1
          ? `Is file ${volumeNumber} of ${volumeCount} saved?`
          : 'Is the file saved?',
      message: 'Wait until the other app has finished with it.',
      confirmLabel: 'Yes, it is saved',
      cancelLabel: 'No',
    });
    if (!isSaved) {
      throw new AbortError();
    }
  }

  return async (task, destination) => {
    await writeBackupFiles(
      task,
      destination === 'picker' ? saveVolume : shareVolume,
    );
    showToast({message: 'Backup saved'});
  };
}
