import type {ImageStorage} from '@/shared/files/imageStorage';
import {UnreadableImageError} from '@/shared/services/imageProcessor';
import type {ImageSettings} from '../document';

/** The bytes FF D8 FF. */
const JPEG_BASE64_PREFIX = '/9j/';

/**
 * Returns a data URI, or null if the file at `path` is missing or is not an image.
 * With null `settings`, the file is embedded unchanged.
 */
export async function loadImageUri(
  path: string,
  settings: ImageSettings | null,
  storage: ImageStorage,
): Promise<string | null> {
  const base64 = await readImage(path, settings, storage, imagePath =>
    storage.fileSystem.readBase64(imagePath),
  );
  return base64?.startsWith(JPEG_BASE64_PREFIX)
    ? `data:image/jpeg;base64,${base64}`
    : null;
}

/** Converts the files at `samplePaths`, and returns their new size as a fraction of the old. */
export async function measureSizeRatio(
  samplePaths: readonly string[],
  settings: ImageSettings,
  storage: ImageStorage,
): Promise<number> {
  const {fileSystem} = storage;
  let sourceByteCount = 0;
  let convertedByteCount = 0;
  for (const path of samplePaths) {
    const byteCount = await readImage(path, settings, storage, imagePath =>
      fileSystem.getFileSize(imagePath),
    );
    if (byteCount !== null) {
      convertedByteCount += byteCount;
      sourceByteCount += (await fileSystem.getFileSize(path)) ?? 0;
    }
  }
  return sourceByteCount === 0 ? 1 : convertedByteCount / sourceByteCount;
}

/** Calls `read` with the path of the image at `settings`. Resolves to null if it is unreadable. */
async function readImage<Result>(
  sourcePath: string,
  settings: ImageSettings | null,
  {fileStore, fileSystem, imageProcessor}: ImageStorage,
  read: (path: string) => Promise<Result>,
): Promise<Result | null> {
  if ((await fileSystem.getFileSize(sourcePath)) === null) {
    return null;
  }
  if (!settings) {
    return read(sourcePath);
  }
  const targetPath = fileStore.createTemporaryPath('jpg');
  try {
    await imageProcessor.convertToJpeg({...settings, sourcePath, targetPath});
    return await read(targetPath);
  } catch (error) {
    if (error instanceof UnreadableImageError) {
      return null;
    }
    throw error;
  } finally {
    await fileSystem.removePath(targetPath);
  }
}
