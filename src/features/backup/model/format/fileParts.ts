import {throwIfAborted} from '@/shared/lib/abort';
import type {BackupTask} from '../backupContext';
import {
  buildFileUpsert,
  evictFileEntry,
  FILE_CACHE_TABLE,
  type FileEntry,
  findFileEntry,
} from '../fileEntryRepository';
import {createPart, getPartRange, type Part, splitIntoPartRanges} from './part';

/** Resolves to null if the file does not exist. Files never change, so each is hashed only once. */
export async function describeFile(
  {database, fileStore, services, cipher, signal}: BackupTask,
  path: string,
): Promise<FileEntry | null> {
  const absolutePath = fileStore.getAbsolutePath(path);
  const byteCount = await services.fileSystem.getFileSize(absolutePath);
  const cachedFile = await findFileEntry(database, cipher.keyId, path);
  if (cachedFile?.byteCount === byteCount) {
    return cachedFile;
  }
  if (byteCount === null) {
    await evictFileEntry(database, path);
    return null;
  }

  const partNames: string[] = [];
  for (const range of splitIntoPartRanges(byteCount)) {
    throwIfAborted(signal);
    const content = await services.fileSystem.readBytes(absolutePath, range);
    partNames.push(await cipher.computeName(content));
  }
  const file = {path, byteCount, partNames};
  await database.writeSilently([
    buildFileUpsert(FILE_CACHE_TABLE, cipher.keyId, file),
  ]);
  return file;
}

/** Rejects if the bytes no longer match `file`. The next run then hashes the file again. */
export async function readFilePart(
  {database, fileStore, services, cipher}: BackupTask,
  file: FileEntry,
  partIndex: number,
): Promise<Part> {
  const content = await services.fileSystem.readBytes(
    fileStore.getAbsolutePath(file.path),
    getPartRange(file.byteCount, partIndex),
  );
  const part = await createPart(cipher, content);
  if (part.name !== file.partNames[partIndex]) {
    await evictFileEntry(database, file.path);
    throw new Error(
      `Part ${partIndex} of ${file.path} does not match its cached name`,
    );
  }
  return part;
}
