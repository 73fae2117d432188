// Drives backup and restore as the screens do, for tests, fixtures and benchmarks.
import {readFile} from 'node:fs/promises';
import type {Logbook} from '@/app/startup/openLogbook';
import {runRestore} from '@/features/backup/model/backupCommands';
import type {BackupTask} from '@/features/backup/model/backupContext';
import {openCloudSource} from '@/features/backup/model/cloud/cloudSource';
import {
  openFileSource,
  type VolumeRequest,
} from '@/features/backup/model/file/fileSource';
import {writeBackupFiles} from '@/features/backup/model/file/writeBackupFiles';
import {createBackupCipher} from '@/features/backup/model/format/backupCipher';
import type {BackupSource} from '@/features/backup/model/restore/backupSource';
import {loadOwnCipher} from '@/features/backup/model/restoreCodeStore';

export async function getRestoreCode({
  backupManager,
}: Logbook): Promise<string> {
  return (await loadOwnCipher(backupManager.context)).restoreCode;
}

export async function createTask(
  {backupManager: {context}}: Logbook,
  restoreCode: string,
): Promise<BackupTask> {
  return {
    ...context,
    cipher: await createBackupCipher(
      context.services.cryptography,
      restoreCode,
    ),
    signal: new AbortController().signal,
    onProgress: () => undefined,
  };
}

/** Switches App Cloud on and uploads. Resolves to the Restore Code, or rejects with what Settings shows. */
export async function backUpToCloud(logbook: Logbook): Promise<string> {
  await logbook.settingsStore.updateState({cloudBackupOn: true});
  await logbook.backupManager.runUpload();
  const {failureMessage} = logbook.backupManager.statusStore.getState();
  if (failureMessage !== null) {
    throw new Error(failureMessage);
  }
  return getRestoreCode(logbook);
}

export async function restoreFromCloud(
  logbook: Logbook,
  restoreCode: string,
): Promise<void> {
  const task = await createTask(logbook, restoreCode);
  await restoreFromSource(logbook, task, () => openCloudSource(task));
}

export interface FileBackup {
  restoreCode: string;
  volumes: Buffer[];
}

export async function backUpToFiles(
  logbook: Logbook,
  maxVolumeByteCount?: number,
): Promise<FileBackup> {
  const restoreCode = await getRestoreCode(logbook);
  const task = await createTask(logbook, restoreCode);
  const volumes: Buffer[] = [];
  await logbook.backupManager.runExclusive(() =>
    writeBackupFiles(
      task,
      async ({path}) => {
        volumes.push(await readFile(path));
      },
      maxVolumeByteCount,
    ),
  );
  return {restoreCode, volumes};
}

/** `chooseVolume` returns the number of the volume that the driver picks when asked. */
export async function restoreFromFiles(
  logbook: Logbook,
  {restoreCode, volumes}: FileBackup,
  chooseVolume = (request: VolumeRequest): number => request.volumeNumber,
): Promise<void> {
  const task = await createTask(logbook, restoreCode);

  async function copyVolume(volumeNumber: number): Promise<string> {
    const volume = volumes[volumeNumber - 1];
    if (!volume) {
      throw new Error(`Volume ${volumeNumber} does not exist`);
    }
    const path = logbook.fileStore.createTemporaryPath('platebook');
    await task.services.fileSystem.writeBytes(path, volume);
    return path;
  }

  await restoreFromSource(logbook, task, async () =>
    openFileSource(task, await copyVolume(1), request =>
      copyVolume(chooseVolume(request)),
    ),
  );
}

async function restoreFromSource(
  {backupManager}: Logbook,
  task: BackupTask,
  openSource: () => Promise<BackupSource>,
): Promise<void> {
  await runRestore(backupManager, task, {
    openSource,
    waitForConfirmation: async () => undefined,
  });
}
