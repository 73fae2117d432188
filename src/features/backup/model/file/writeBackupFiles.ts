import {v4 as createUuid} from 'uuid';
import {getLondonDate} from '@/shared/lib/londonTime';
import {type BackupTask, createSubtask} from '../backupContext';
import {assertRevision, readLogCounts} from '../backupState';
import {
  evictUnreferencedFileEntries,
  FILE_CACHE_TABLE,
  visitFileEntries,
} from '../fileEntryRepository';
import {readFilePart} from '../format/fileParts';
import {createHead, type Head} from '../format/head';
import {assertFreeSpace} from '../freeSpace';
import {planVolumes} from './planVolumes';
import {getVolumeIndex, MAX_VOLUME_BYTE_COUNT} from './volumeFormat';
import {createVolumeWriter, type VolumeWriter} from './volumeWriter';
import {writeRows} from './writeRows';

const ROWS_PROGRESS_FRACTION = 0.3;

export interface WrittenVolume {
  /** In the cache. It is removed when the next volume is written, or else at the next launch. */
  path: string;
  /** From 1. */
  volumeNumber: number;
  volumeCount: number;
}

/** Writes the whole log, one volume at a time. The backup counts once `exportVolume` has resolved for all. */
export async function writeBackupFiles(
  task: BackupTask,
  exportVolume: (volume: WrittenVolume) => Promise<void>,
  maxVolumeByteCount = MAX_VOLUME_BYTE_COUNT,
): Promise<void> {
  const {
    database,
    cipher,
    services: {fileSystem},
  } = task;
  const directory = task.fileStore.createTemporaryPath('backup');
  const workingPath = `${directory}/volume`;
  await task.photoQueue.waitForPendingPhotos();
  const counts = await readLogCounts(database);

  async function startVolume(): Promise<VolumeWriter> {
    await fileSystem.removePath(directory);
    await fileSystem.createDirectory(directory);
    return createVolumeWriter(task, workingPath);
  }

  async function writeVolumes(): Promise<Head> {
    let writer = await startVolume();
    const rootName = await writeRows(
      createSubtask(task, 0, ROWS_PROGRESS_FRACTION),
      writer,
    );
    const head = createHead(task, counts, {id: createUuid(), rootName});
    // Writing the rows cached every file of the log, so the cache now lists exactly those.
    await evictUnreferencedFileEntries(database);
    const {splitPaths, fileCount, byteCount} = await planVolumes(
      database,
      writer.getByteCount(),
      maxVolumeByteCount,
    );
    await assertFreeSpace(fileSystem, Math.min(byteCount, maxVolumeByteCount));

    async function finishVolume(volumeIndex: number): Promise<void> {
      await assertRevision(database, counts.revision);
      await writer.appendManifest({head, volumeIndex, splitPaths});
      const numbering = {
        volumeNumber: volumeIndex + 1,
        volumeCount: splitPaths.length + 1,
      };
      const path = `${directory}/${formatFileName(head, numbering)}`;
      await fileSystem.moveFile(workingPath, path);
      await exportVolume({path, ...numbering});
    }

    const {onProgress} = createSubtask(task, ROWS_PROGRESS_FRACTION, 1);
    let writtenCount = 0;
    await visitFileEntries(database, FILE_CACHE_TABLE, async file => {
      if (splitPaths.includes(file.path)) {
        await finishVolume(getVolumeIndex(splitPaths, file.path) - 1);
        writer = await startVolume();
      }
      for (const partIndex of file.partNames.keys()) {
        await writer.appendPart(await readFilePart(task, file, partIndex));
      }
      onProgress(++writtenCount / fileCount);
    });
    await finishVolume(splitPaths.length);
    return head;
  }

  const {createdAt} = await writeVolumes().catch(async error => {
    await fileSystem.removePath(directory);
    throw error;
  });
  // A file under another code, saved before a restore, is not this phone's own backup.
  await database.writeSilently([
    {
      sql: 'UPDATE backupState SET fileRevision = ?, fileBackupAt = ?, reminderDueAt = NULL WHERE keyId = ?',
      params: [counts.revision, createdAt, cipher.keyId],
    },
  ]);
}

function formatFileName(
  {createdAt}: Head,
  {volumeNumber, volumeCount}: Omit<WrittenVolume, 'path'>,
): string {
  const suffix =
    volumeCount > 1 ? `-file-${volumeNumber}-of-${volumeCount}` : '';
  return `Platebook-${getLondonDate(createdAt)}${suffix}.platebook`;
}
