import {constants, createReadStream, statSync} from 'node:fs';
import fs from 'node:fs/promises';
import {buffer} from 'node:stream/consumers';
import {pathToFileURL} from 'node:url';
import type {FileSystem} from '@/shared/services/fileSystem';
import {assertDiskHasSpace, type ConditionsStore} from '../fakes/conditions';

/** Real files under `rootDirectory`. */
export function createNodeFileSystem(
  rootDirectory: string,
  conditions: ConditionsStore,
): FileSystem {
  return {
    dataDirectory: `${rootDirectory}/data`,
    cacheDirectory: `${rootDirectory}/cache`,
    async createDirectory(path) {
      await fs.mkdir(path, {recursive: true});
    },
    getFileSize: async path =>
      statSync(path, {throwIfNoEntry: false})?.size ?? null,
    async getFreeByteCount() {
      const {bavail, bsize} = await fs.statfs(rootDirectory);
      return conditions.getState().isDiskFull ? 0 : bavail * bsize;
    },
    getUri: path => pathToFileURL(path).href,
    async readBytes(path, range) {
      const options = range && {
        start: range.offset,
        end: range.offset + range.length - 1,
      };
      return new Uint8Array(await buffer(createReadStream(path, options)));
    },
    readBase64: path => fs.readFile(path, 'base64'),
    async writeBytes(path, bytes) {
      assertDiskHasSpace(conditions);
      await fs.writeFile(path, bytes);
    },
    async appendBytes(path, bytes) {
      assertDiskHasSpace(conditions);
      await fs.appendFile(path, bytes);
    },
    async copyFile(sourcePath, targetPath) {
      assertDiskHasSpace(conditions);
      await fs.copyFile(sourcePath, targetPath, constants.COPYFILE_EXCL);
    },
    async moveFile(sourcePath, targetPath) {
      // Unlike rename(), link() rejects an existing target, as iOS does.
      await fs.link(sourcePath, targetPath);
      await fs.unlink(sourcePath);
    },
    removePath: path => fs.rm(path, {recursive: true, force: true}),
  };
}
