import {createStore, del, get, keys, set} from 'idb-keyval';
import type {UploadMap} from '../../../test/fakes/memoryBackupApi';

/** Keeps the fake server's backups in IndexedDB, where every phone of the preview finds them. */
export function createBrowserUploadMap(): UploadMap {
  const store = createStore('platebook-server', 'uploads');
  return {
    get: key => get(key, store),
    set: (key, upload) => set(key, upload, store),
    delete: key => del(key, store),
    keys: () => keys<string>(store),
  };
}
