import {v4 as createUuid} from 'uuid';
import type {Job} from '@/entities/job/model/job';
import type {Photo, PhotoDetails} from '@/entities/photo/model/photo';
import {
  type ImageStorage,
  type StoredImage,
  storeImage,
} from '@/shared/files/imageStorage';
import {SECOND_MS} from '@/shared/lib/duration';
import {SAMPLE_SCENES, type SampleScene} from './samplePhotoScenes';

/**
 * Only the photos of this many of the newest jobs have files of their own. Older ones share one file
 * per scene, which makes 60,000 photos affordable. Deleting one of those leaves the others missing.
 */
const JOB_COUNT_WITH_OWN_FILES = 20;
const PHOTO_INTERVAL_MS = 10 * SECOND_MS;

type StoredScene = PhotoDetails & StoredImage;

/** Writes the image files, and returns the rows to insert. `jobs` is oldest first. */
export async function createSamplePhotos(
  storage: ImageStorage,
  jobs: readonly Job[],
  photosPerJob: number,
): Promise<Photo[]> {
  const scenes = await Promise.all(
    SAMPLE_SCENES.slice(0, photosPerJob).map(scene =>
      storeScene(storage, scene),
    ),
  );
  const jobScenes = Array.from({length: photosPerJob}, () => scenes)
    .flat()
    .slice(0, photosPerJob);
  const photos = jobs.flatMap(job =>
    jobScenes.map((scene, index): Photo => {
      const takenAt = job.createdAt + index * PHOTO_INTERVAL_MS;
      return {
        ...scene,
        id: createUuid(),
        jobId: job.id,
        source: 'camera',
        takenAt,
        createdAt: takenAt,
        handoverSlot: null,
      };
    }),
  );
  for (const photo of photos.slice(-JOB_COUNT_WITH_OWN_FILES * photosPerJob)) {
    photo.filePath = await copyStoredImage(storage, photo.filePath);
  }
  return photos;
}

async function storeScene(
  storage: ImageStorage,
  {svg, ...details}: SampleScene,
): Promise<StoredScene> {
  const sourcePath = storage.fileStore.createTemporaryPath('svg');
  await storage.fileSystem.writeBytes(
    sourcePath,
    new TextEncoder().encode(svg),
  );
  return {...details, ...(await storeImage(storage, sourcePath))};
}

/** Skips the reservation, because the preview saves its whole database after each write. */
async function copyStoredImage(
  {fileStore, fileSystem}: ImageStorage,
  filePath: string,
): Promise<string> {
  const copyPath = `${createUuid()}.jpg`;
  await fileSystem.copyFile(
    fileStore.getAbsolutePath(filePath),
    fileStore.getAbsolutePath(copyPath),
  );
  return copyPath;
}
