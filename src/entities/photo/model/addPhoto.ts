import type {Database} from '@/shared/db/database';
import {buildInsert} from '@/shared/db/statements';
import {type ImageStorage, storeImage} from '@/shared/files/imageStorage';
import {readExif} from '@/shared/images/exif';
import {UserFacingError} from '@/shared/lib/errors';
import {MAX_PHOTOS_PER_JOB, type Photo, type PhotoDetails} from './photo';
import {countPhotos} from './photoRepository';

/** Where a new photo is filed. */
export type PhotoTarget = PhotoDetails & Pick<Photo, 'jobId' | 'handoverSlot'>;

export interface NewPhoto
  extends PhotoTarget, Pick<Photo, 'id' | 'source' | 'createdAt'> {
  /** A temporary file from the camera or the picker. */
  sourcePath: string;
}

/** Stores the image and then its row. Removes `sourcePath`, and on failure leaves nothing behind. */
export async function addPhoto(
  database: Database,
  storage: ImageStorage,
  {sourcePath, ...fields}: NewPhoto,
): Promise<Photo> {
  try {
    await assertBelowPhotoLimit(database, fields.jobId);
    const takenAt =
      fields.source === 'camera'
        ? fields.createdAt
        : (await readExif(storage.fileSystem, sourcePath)).takenAt;
    const image = await storeImage(storage, sourcePath);
    const photo: Photo = {...fields, ...image, takenAt};
    await database.write([buildInsert('photos', photo)]).catch(async error => {
      await storage.fileStore.discardReservedFile(photo.filePath);
      throw error;
    });
    return photo;
  } finally {
    await storage.fileSystem.removePath(sourcePath);
  }
}

async function assertBelowPhotoLimit(
  database: Database,
  jobId: string,
): Promise<void> {
  if ((await countPhotos(database, jobId)) >= MAX_PHOTOS_PER_JOB) {
    throw new UserFacingError(
      `A job can hold ${MAX_PHOTOS_PER_JOB} photos. Delete some to add more.`,
    );
  }
}
