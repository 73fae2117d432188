import {createStore, delMany, entries, set} from 'idb-keyval';
import type {FileSystem} from '@/shared/services/fileSystem';
import {assertDiskHasSpace, type ConditionsStore} from '../../fakes/conditions';

const DATA_DIRECTORY = '/data';

/** Adds Blob access for the other browser fakes. */
export interface BrowserFileSystem extends FileSystem {
  readBlob(path: string): Blob;
  writeBlob(path: string, blob: Blob): Promise<void>;
  /** Stores `blob` under a unique path in the cache directory, and resolves to that path. */
  writeTemporaryBlob(blob: Blob, fileName: string): Promise<string>;
}

/** Files as Blobs. Those in the data directory persist in IndexedDB. */
export async function createBrowserFileSystem(
  phoneName: string,
  conditions: ConditionsStore,
): Promise<BrowserFileSystem> {
  const store = createStore(`platebook-${phoneName}-files`, 'files');
  const blobsByPath = new Map(await entries<string, Blob>(store));
  const objectUrls = new WeakMap<Blob, string>();

  function readBlob(path: string): Blob {
    const blob = blobsByPath.get(path);
    if (!blob) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    assertDiskHasSpace(conditions);
    blobsByPath.set(path, blob);
    if (path.startsWith(DATA_DIRECTORY)) {
      await set(path, blob, store);
    }
  }

  async function copyFile(
    sourcePath: string,
    targetPath: string,
  ): Promise<void> {
    if (blobsByPath.has(targetPath)) {
      throw new Error(`EEXIST: file already exists: ${targetPath}`);
    }
    await writeBlob(targetPath, readBlob(sourcePath));
  }

  async function removePath(path: string): Promise<void> {
    const removedPaths = [...blobsByPath.keys()].filter(
      filePath => filePath === path || filePath.startsWith(`${path}/`),
    );
    removedPaths.forEach(filePath => blobsByPath.delete(filePath));
    if (path.startsWith(DATA_DIRECTORY)) {
      await delMany(removedPaths, store);
    }
  }

  return {
    dataDirectory: DATA_DIRECTORY,
    cacheDirectory: '/cache',
    readBlob,
    writeBlob,
    copyFile,
    removePath,
    async writeTemporaryBlob(blob, fileName) {
      const path = `/cache/${crypto.randomUUID()}-${fileName}`;
      await writeBlob(path, blob);
      return path;
    },
    createDirectory: async () => undefined,
    getFileSize: async path => blobsByPath.get(path)?.size ?? null,
    async getFreeByteCount() {
      const {quota = 0, usage = 0} = await navigator.storage.estimate();
      return conditions.getState().isDiskFull ? 0 : quota - usage;
    },
    getUri(path) {
      const blob = blobsByPath.get(path) ?? new Blob();
      const url = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, url);
      return url;
    },
    async readBytes(path, range) {
      const blob = range
        ? readBlob(path).slice(range.offset, range.offset + range.length)
        : readBlob(path);
      return new Uint8Array(await blob.arrayBuffer());
    },
    readBase64: async path => encodeBase64(readBlob(path)),
    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
    appendBytes: (path, bytes) =>
      writeBlob(path, new Blob([blobsByPath.get(path) ?? '', bytes.slice()])),
    async moveFile(sourcePath, targetPath) {
      await copyFile(sourcePath, targetPath);
      await removePath(sourcePath);
    },
  };
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
