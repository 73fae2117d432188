import {AbortError} from '@/shared/lib/abort';
import {useServices} from '@/shared/services/services';
import {requestConfirmation} from '@/shared/ui/confirmation';
import type {BackupTask} from './backupContext';
import {openCloudSource} from './cloud/cloudSource';
import {openFileSource, type VolumeRequest} from './file/fileSource';
import type {BackupSource} from './restore/backupSource';

export type BackupLocation = 'cloud' | 'file';

/** The returned function asks the driver for files as needed, and rejects with an AbortError if they decline. */
export function useRestoreSource(): (
  task: BackupTask,
  location: BackupLocation,
) => Promise<BackupSource> {
  const {filePicker} = useServices();

  async function pickFile(): Promise<string> {
    const document = await filePicker.pickDocument('anyFile');
    if (!document) {
      throw new AbortError();
    }
    return document.path;
  }

  async function pickVolume({
    volumeNumber,
    volumeCount,
    problem,
  }: VolumeRequest): Promise<string> {
    const isConfirmed = await requestConfirmation({
      title: `Choose file ${volumeNumber} of ${volumeCount}`,
      message: problem ?? 'This backup was saved as several numbered files.',
      confirmLabel: 'Choose file',
    });
    if (!isConfirmed) {
      throw new AbortError();
    }
    return pickFile();
  }

  return async (task, location) =>
    location === 'cloud'
      ? openCloudSource(task)
      : openFileSource(task, await pickFile(), pickVolume);
}
