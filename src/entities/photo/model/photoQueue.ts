import pLimit from 'p-limit';
import {type StoreApi, useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {Database} from '@/shared/db/database';
import type {FileStore} from '@/shared/files/fileStore';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {Services} from '@/shared/services/services';
import {showToast} from '@/shared/ui/toast';
import {addPhoto, type NewPhoto} from './addPhoto';
import {openPhotoJournal, type PendingPhoto} from './photoJournal';
import {hasPhoto} from './photoRepository';

/** Without a limit, an image that crashes the decoder would crash every launch. */
export const MAX_RETRY_COUNT = 2;

/** Stores photos one at a time, in order. It outlives the screen that filled it, and the process. */
export interface PhotoQueue {
  pendingStore: StoreApi<{photos: PendingPhoto[]}>;
  /** Resolves once `newPhoto` is in the log. */
  enqueuePhoto(newPhoto: NewPhoto): Promise<void>;
  /** Resolves once every photo that is in the queue now has been stored or has failed. */
  waitForPendingPhotos(): Promise<void>;
}

export const [PhotoQueueContext, usePhotoQueue] =
  createRequiredContext<PhotoQueue>('PhotoQueue');

/** Resumes the photos that the previous process left, without waiting for them. */
export async function openPhotoQueue(
  database: Database,
  fileStore: FileStore,
  services: Pick<Services, 'fileSystem' | 'imageProcessor' | 'keyValueStore'>,
): Promise<PhotoQueue> {
  const journal = await openPhotoJournal(services);
  const runSerially = pLimit(1);

  async function storePhoto(
    photo: Omit<NewPhoto, 'sourcePath'>,
  ): Promise<void> {
    const sourcePath = journal.getOriginalPath(photo.id);
    await addPhoto(database, {...services, fileStore}, {...photo, sourcePath});
  }

  async function resumePhoto({
    retryCount,
    ...photo
  }: PendingPhoto): Promise<void> {
    // The kill may have come between the commit and the removal of the entry.
    if (await hasPhoto(database, photo.id)) {
      return;
    }
    if (retryCount >= MAX_RETRY_COUNT) {
      throw new Error(`Retry limit ${MAX_RETRY_COUNT} reached`);
    }
    await journal.incrementRetryCount(photo.id);
    await storePhoto(photo);
  }

  function processEntry(
    photoId: string,
    task: () => Promise<void>,
  ): Promise<void> {
    return runSerially(() =>
      task().finally(() => journal.removeEntry(photoId)),
    );
  }

  for (const photo of journal.store.getState().photos) {
    processEntry(photo.id, () => resumePhoto(photo)).catch(reportResumeFailure);
  }

  return {
    pendingStore: journal.store,

    async enqueuePhoto(newPhoto) {
      // The entry is added at once. Only the slow conversion waits for its turn.
      const entryAdded = journal.addEntry(newPhoto);
      const photoStored = processEntry(newPhoto.id, async () => {
        await entryAdded;
        await storePhoto(newPhoto);
      });
      await Promise.all([entryAdded, photoStored]);
    },

    waitForPendingPhotos: () => runSerially(() => undefined),
  };
}

function reportResumeFailure(error: unknown): void {
  console.warn('Resuming a pending photo failed', error);
  showToast({
    tone: 'danger',
    message: 'A photo taken just before Platebook closed could not be saved.',
  });
}

/** The job's photos that have been taken or picked but are not stored yet. */
export function usePendingPhotos(jobId: string): PendingPhoto[] {
  return useStore(
    usePhotoQueue().pendingStore,
    useShallow(({photos}) => photos.filter(photo => photo.jobId === jobId)),
  );
}
