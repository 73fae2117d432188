import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Services} from '@/shared/services/services';
import type {NewPhoto} from './addPhoto';

const STORAGE_KEY = 'pendingPhotos';

export interface PendingPhoto extends Omit<NewPhoto, 'sourcePath'> {
  /** How many launches have tried to store the photo since the one that took it. */
  retryCount: number;
}

/** The originals and details of the photos that are not in the log yet. It survives a kill. */
interface PhotoJournal {
  /** Oldest first. It changes before the promise of the change settles. */
  store: StoreApi<{photos: PendingPhoto[]}>;
  getOriginalPath(photoId: string): string;
  /** Moves `sourcePath` out of the cache, which the system can clear while the app is closed. */
  addEntry(newPhoto: NewPhoto): Promise<void>;
  incrementRetryCount(photoId: string): Promise<void>;
  /** Also removes the original. Never rejects, because the next launch removes a leftover entry. */
  removeEntry(photoId: string): Promise<void>;
}

export async function openPhotoJournal({
  fileSystem,
  keyValueStore,
}: Pick<Services, 'fileSystem' | 'keyValueStore'>): Promise<PhotoJournal> {
  const directory = `${fileSystem.dataDirectory}/pendingPhotos`;
  const [json] = await Promise.all([
    keyValueStore.getItem(STORAGE_KEY),
    fileSystem.createDirectory(directory),
  ]);
  const storedPhotos: PendingPhoto[] = JSON.parse(json ?? '[]');
  const store = createStore(() => ({photos: storedPhotos}));

  function getOriginalPath(photoId: string): string {
    // Decoders detect the format from the content, so this name also suits HEIC and PNG.
    return `${directory}/${photoId}.jpg`;
  }

  function updateEntries(
    getPhotos: (photos: PendingPhoto[]) => PendingPhoto[],
  ): Promise<void> {
    const photos = getPhotos(store.getState().photos);
    store.setState({photos});
    return keyValueStore.setItem(STORAGE_KEY, JSON.stringify(photos));
  }

  return {
    store,
    getOriginalPath,

    async addEntry({sourcePath, ...fields}) {
      try {
        // The entry comes first, so that a kill cannot leave a file that nothing lists.
        await updateEntries(photos => [...photos, {...fields, retryCount: 0}]);
        await fileSystem.moveFile(sourcePath, getOriginalPath(fields.id));
      } catch (error) {
        await fileSystem.removePath(sourcePath);
        throw error;
      }
    },

    incrementRetryCount: photoId =>
      updateEntries(photos =>
        photos.map(photo =>
          photo.id === photoId
            ? {...photo, retryCount: photo.retryCount + 1}
            : photo,
        ),
      ),

    removeEntry: photoId =>
      fileSystem
        .removePath(getOriginalPath(photoId))
        .finally(() =>
          updateEntries(photos => photos.filter(({id}) => id !== photoId)),
        )
        .catch(error =>
          console.warn(`Removing pending photo ${photoId} failed`, error),
        ),
  };
}
