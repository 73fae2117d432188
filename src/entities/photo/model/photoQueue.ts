import pLimit from 'p-limit';
import {create} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {Database} from '@/shared/db/database';
import type {ImageStorage} from '@/shared/files/imageStorage';
import {addPhoto, type NewPhoto} from './addPhoto';

/** Module state, so that the queue outlives the screen that filled it. */
const useQueueStore = create<{pendingPhotos: NewPhoto[]}>(() => ({
  pendingPhotos: [],
}));
const runSerially = pLimit(1);

/** Stores photos one at a time, in order. Resolves once `newPhoto` is stored. */
export async function enqueuePhoto(
  database: Database,
  storage: ImageStorage,
  newPhoto: NewPhoto,
): Promise<void> {
  useQueueStore.setState(({pendingPhotos}) => ({
    pendingPhotos: [...pendingPhotos, newPhoto],
  }));
  try {
    await runSerially(addPhoto, database, storage, newPhoto);
  } finally {
    useQueueStore.setState(({pendingPhotos}) => ({
      pendingPhotos: pendingPhotos.filter(photo => photo !== newPhoto),
    }));
  }
}

/** Resolves once every photo that is in the queue now has been stored or has failed. */
export function waitForPendingPhotos(): Promise<void> {
  return runSerially(() => undefined);
}

/** The job's photos that have been taken or picked but are not stored yet. */
export function usePendingPhotos(jobId: string): NewPhoto[] {
  return useQueueStore(
    useShallow(({pendingPhotos}) =>
      pendingPhotos.filter(photo => photo.jobId === jobId),
    ),
  );
}
