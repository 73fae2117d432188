import RNFS from 'react-native-fs';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import type {FileSystem} from '@/shared/services/fileSystem';
import {convertPathToUri} from './fileUri';

export const deviceFileSystem: FileSystem = {
  dataDirectory: RNFS.DocumentDirectoryPath,
  cacheDirectory: RNFS.CachesDirectoryPath,
  createDirectory: path =>
    RNFS.mkdir(path, {NSURLIsExcludedFromBackupKey: true}),
  async getFileSize(path) {
    return (await RNFS.exists(path)) ? (await RNFS.stat(path)).size : null;
  },
  getFreeByteCount: async () => (await RNFS.getFSInfo()).freeSpace,
  getUri: convertPathToUri,
  async readBytes(path, range) {
    return toByteArray(
      range
        ? await RNFS.read(path, range.length, range.offset, 'base64')
        : await RNFS.readFile(path, 'base64'),
    );
  },
  readBase64: path => RNFS.readFile(path, 'base64'),
  writeBytes: (path, bytes) =>
    RNFS.writeFile(path, fromByteArray(bytes), 'base64'),
  appendBytes: (path, bytes) =>
    RNFS.appendFile(path, fromByteArray(bytes), 'base64'),
  copyFile: (sourcePath, targetPath) => RNFS.copyFile(sourcePath, targetPath),
  moveFile: (sourcePath, targetPath) => RNFS.moveFile(sourcePath, targetPath),
  async removePath(path) {
    if (await RNFS.exists(path)) {
      await RNFS.unlink(path);
    }
  },
};
