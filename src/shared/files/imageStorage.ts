import {useMemo} from 'react';
import {MEGABYTE} from '@/shared/lib/byteCount';
import type {ImageSize} from '@/shared/services/imageProcessor';
import {type Services, useServices} from '@/shared/services/services';
import {type FileStore, useFileStore} from './fileStore';

export const STORED_IMAGE_FORMAT = {maxLongEdge: 2560, quality: 80};
const THUMBNAIL_FORMAT = {maxLongEdge: 400, quality: 70};

/** Images stop here, which leaves room for the database to keep saving jobs. */
const MIN_FREE_BYTE_COUNT = 20 * MEGABYTE;

export interface ImageStorage extends Pick<
  Services,
  'fileSystem' | 'imageProcessor'
> {
  fileStore: FileStore;
}

export interface StoredImage extends ImageSize {
  /** A FileStore path. */
  filePath: string;
  byteCount: number;
}

export function useImageStorage(): ImageStorage {
  const {fileSystem, imageProcessor} = useServices();
  const fileStore = useFileStore();
  return useMemo(
    () => ({fileStore, fileSystem, imageProcessor}),
    [fileStore, fileSystem, imageProcessor],
  );
}

/**
 * Writes the image at `sourcePath` to a reserved path as an upright JPEG with a thumbnail. A failure
 * leaves neither file. The caller removes `sourcePath`, and references or discards `filePath`.
 */
export async function storeImage(
  storage: ImageStorage,
  sourcePath: string,
): Promise<StoredImage> {
  const {fileStore, fileSystem, imageProcessor} = storage;
  // Checked first, because Android's encoder fails on a full disk without giving the reason.
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (freeByteCount < MIN_FREE_BYTE_COUNT) {
    throw new Error(`ENOSPC: only ${freeByteCount} bytes are free`);
  }

  const filePath = await fileStore.reservePath('jpg');
  const targetPath = fileStore.getAbsolutePath(filePath);
  try {
    const size = await imageProcessor.convertToJpeg({
      sourcePath,
      targetPath,
      ...STORED_IMAGE_FORMAT,
    });
    await writeThumbnail(storage, filePath);
    const byteCount = (await fileSystem.getFileSize(targetPath)) ?? 0;
    return {...size, filePath, byteCount};
  } catch (error) {
    await fileStore.discardReservedFile(filePath);
    throw error;
  }
}

/**
 * Resolves to the absolute path of a stored image's thumbnail, or to null if the image is missing.
 * Regenerates the thumbnail if necessary, because a backup holds none.
 */
export async function ensureThumbnail(
  storage: ImageStorage,
  filePath: string,
): Promise<string | null> {
  if (!(await isImagePresent(storage, filePath))) {
    return null;
  }
  const thumbnailPath = storage.fileStore.getThumbnailPath(filePath);
  if ((await storage.fileSystem.getFileSize(thumbnailPath)) === null) {
    await writeThumbnail(storage, filePath);
  }
  return thumbnailPath;
}

export async function isImagePresent(
  {fileStore, fileSystem}: ImageStorage,
  filePath: string,
): Promise<boolean> {
  const path = fileStore.getAbsolutePath(filePath);
  return (await fileSystem.getFileSize(path)) !== null;
}

/** Writes through a temporary file, so that an interruption cannot leave a partial thumbnail. */
async function writeThumbnail(
  {fileStore, fileSystem, imageProcessor}: ImageStorage,
  filePath: string,
): Promise<void> {
  const temporaryPath = fileStore.createTemporaryPath('jpg');
  try {
    await imageProcessor.convertToJpeg({
      sourcePath: fileStore.getAbsolutePath(filePath),
      targetPath: temporaryPath,
      ...THUMBNAIL_FORMAT,
    });
    await fileSystem.moveFile(
      temporaryPath,
      fileStore.getThumbnailPath(filePath),
    );
  } finally {
    await fileSystem.removePath(temporaryPath);
  }
}
