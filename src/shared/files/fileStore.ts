import {v4 as createUuid} from 'uuid';
import type {Database} from '@/shared/db/database';
import {buildInsert} from '@/shared/db/statements';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {FileSystem} from '@/shared/services/fileSystem';

/**
 * The log's files. Each has a unique name, never changes, is written before its row and is removed
 * after it. Rows hold relative paths, because iOS moves the app's container on update.
 *
 * A file is removed only when the `unreferencedFiles` table lists it. Nothing scans the directory,
 * so an unexpectedly empty database cannot cause a removal.
 */
export interface FileStore {
  getAbsolutePath(storedPath: string): string;
  /** The absolute path of the file's thumbnail, which is removed with it and is not backed up. */
  getThumbnailPath(storedPath: string): string;
  /** Returns a new relative path. Unless a row references it, the next launch removes the file. */
  reservePath(extension: string): Promise<string>;
  /** Removes a reserved file unless a row references it. Never rejects, because the next launch retries. */
  discardReservedFile(storedPath: string): Promise<void>;
  /** Removes the files whose rows have been deleted. */
  removeReleasedFiles(): Promise<void>;
  /** Returns a unique absolute path in the cache. The next launch removes it. */
  createTemporaryPath(extension: string): string;
  /** Like `createTemporaryPath`, for a file whose name the user sees. The path may exist. */
  getTemporaryPath(fileName: string): string;
}

export const [FileStoreContext, useFileStore] =
  createRequiredContext<FileStore>('FileStore');

/** Bounds how long one removal pass holds the database lock. */
const REMOVAL_BATCH_SIZE = 20;

export async function openFileStore(
  database: Database,
  fileSystem: FileSystem,
): Promise<FileStore> {
  const fileDirectory = `${fileSystem.dataDirectory}/files`;
  const thumbnailDirectory = `${fileSystem.dataDirectory}/thumbnails`;
  const temporaryDirectory = `${fileSystem.cacheDirectory}/temporary`;

  await fileSystem.removePath(temporaryDirectory);
  await Promise.all(
    [fileDirectory, thumbnailDirectory, temporaryDirectory].map(path =>
      fileSystem.createDirectory(path),
    ),
  );
  // A failure, such as a full disk, must not stop the log from opening. The next launch retries.
  await releasePendingFiles(database).catch(error =>
    console.warn('Releasing pending files failed', error),
  );

  function getAbsolutePath(storedPath: string): string {
    return `${fileDirectory}/${storedPath}`;
  }

  function getThumbnailPath(storedPath: string): string {
    return `${thumbnailDirectory}/${storedPath}`;
  }

  async function removeReleasedBatch(): Promise<number> {
    const rows = await database.query<{path: string}>(
      `SELECT path FROM unreferencedFiles WHERE state = 'released' LIMIT ${REMOVAL_BATCH_SIZE}`,
    );
    for (const {path} of rows) {
      await removeFile(path);
    }
    return rows.length;
  }

  async function removeUnreferencedFile(storedPath: string): Promise<void> {
    const rows = await database.query(
      'SELECT 1 FROM unreferencedFiles WHERE path = ?',
      [storedPath],
    );
    if (rows.length > 0) {
      await removeFile(storedPath);
    }
  }

  async function removeFile(storedPath: string): Promise<void> {
    await fileSystem.removePath(getAbsolutePath(storedPath));
    await fileSystem.removePath(getThumbnailPath(storedPath));
    await database.writeSilently([
      {
        sql: 'DELETE FROM unreferencedFiles WHERE path = ?',
        params: [storedPath],
      },
    ]);
  }

  return {
    getAbsolutePath,
    getThumbnailPath,
    async reservePath(extension) {
      const path = `${createUuid()}.${extension}`;
      await database.writeSilently([
        buildInsert('unreferencedFiles', {path, state: 'pending'}),
      ]);
      return path;
    },
    // The lock lets a write that is about to reference the file finish first.
    discardReservedFile: storedPath =>
      database
        .runExclusive(() => removeUnreferencedFile(storedPath))
        .catch(error => console.warn(`Discarding ${storedPath} failed`, error)),

    async removeReleasedFiles() {
      let removedCount: number;
      do {
        removedCount = await database.runExclusive(removeReleasedBatch);
      } while (removedCount === REMOVAL_BATCH_SIZE);
    },
    createTemporaryPath: extension =>
      `${temporaryDirectory}/${createUuid()}.${extension}`,
    getTemporaryPath: fileName => `${temporaryDirectory}/${fileName}`,
  };
}

/** Files that are pending at launch will never get a row. A normal launch has none, and writes nothing. */
async function releasePendingFiles(database: Database): Promise<void> {
  const rows = await database.query(
    "SELECT 1 FROM unreferencedFiles WHERE state = 'pending' LIMIT 1",
  );
  if (rows.length > 0) {
    await database.writeSilently([
      {sql: "UPDATE unreferencedFiles SET state = 'released'"},
    ]);
  }
}
