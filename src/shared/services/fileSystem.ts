export interface ByteRange {
  offset: number;
  length: number;
}

/** Every `path` is absolute and has no `file://` scheme. */
export interface FileSystem {
  /** Holds the log's files. Excluded from the operating system's cloud backup. */
  dataDirectory: string;
  /** Holds temporary files. The only directory that the share sheet can read. */
  cacheDirectory: string;
  /** Creates `path` and its parents. Succeeds if it exists. */
  createDirectory(path: string): Promise<void>;
  /** Returns the size in bytes, or null if the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  getFreeByteCount(): Promise<number>;
  /** Returns a URI for an `<Image>` source. */
  getUri(path: string): string;
  /** `range` must lie inside the file. Without it, reads the whole file. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  readBase64(path: string): Promise<string>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** `targetPath` must not exist. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** `targetPath` must not exist. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file, or a directory and its contents. Succeeds if `path` does not exist. */
  removePath(path: string): Promise<void>;
}
