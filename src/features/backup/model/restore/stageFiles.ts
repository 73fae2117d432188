import {Buffer} from 'buffer';
import {throwIfAborted} from '@/shared/lib/abort';
import {chunkArray} from '@/shared/lib/array';
import type {BackupTask} from '../backupContext';
import {mapConcurrently} from '../concurrency';
import {
  buildFileUpsert,
  FILE_CACHE_TABLE,
  type FileEntry,
  visitFileEntries,
} from '../fileEntryRepository';
import {describeFile} from '../format/fileParts';
import type {PartReader} from '../format/part';
import {assertFreeSpace} from '../freeSpace';
import type {BackupSource} from './backupSource';
import {STAGED_FILES_TABLE} from './stagingTables';

/** Bounds how much of a file is in memory. */
const PARTS_PER_WRITE = 9;

/**
 * Puts the files of the staged rows at their final paths, reusing those that are there already.
 * Paths are unique and files never change, so this cannot disturb the current log. Resumable.
 */
export async function stageFiles(
  task: BackupTask,
  source: BackupSource,
): Promise<void> {
  const {
    database,
    fileStore,
    services: {fileSystem},
  } = task;
  // Otherwise a file could be reused while it is waiting to be removed.
  await fileStore.removeReleasedFiles();

  let fileCount = 0;
  let missingByteCount = 0;
  await visitFileEntries(
    database,
    STAGED_FILES_TABLE,
    async ({path, byteCount}) => {
      throwIfAborted(task.signal);
      fileCount++;
      if (
        (await fileSystem.getFileSize(fileStore.getAbsolutePath(path))) !==
        byteCount
      ) {
        missingByteCount += byteCount;
      }
    },
  );
  await assertFreeSpace(fileSystem, missingByteCount);

  let stagedCount = 0;
  await visitFileEntries(database, STAGED_FILES_TABLE, async file => {
    throwIfAborted(task.signal);
    const localFile = await describeFile(task, file.path);
    if (localFile?.partNames.join() !== file.partNames.join()) {
      await restoreFile(task, await source.openFile(file.path), file);
    }
    task.onProgress(++stagedCount / fileCount);
  });
}

async function restoreFile(
  {database, fileStore, cipher, services: {fileSystem}}: BackupTask,
  readPart: PartReader,
  file: FileEntry,
): Promise<void> {
  const temporaryPath = fileStore.createTemporaryPath('download');
  await fileSystem.writeBytes(temporaryPath, new Uint8Array());
  for (const names of chunkArray(file.partNames, PARTS_PER_WRITE)) {
    await fileSystem.appendBytes(
      temporaryPath,
      Buffer.concat(await mapConcurrently(names, readPart)),
    );
  }

  const targetPath = fileStore.getAbsolutePath(file.path);
  // A file that is already there is a corrupt copy of this one.
  await fileSystem.removePath(targetPath);
  await database.writeSilently([
    {
      sql: 'INSERT OR IGNORE INTO restoredFiles (path) VALUES (?)',
      params: [file.path],
    },
    buildFileUpsert(FILE_CACHE_TABLE, cipher.keyId, file),
  ]);
  await fileSystem.moveFile(temporaryPath, targetPath);
}
