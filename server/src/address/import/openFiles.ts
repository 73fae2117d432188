import {createReadStream} from 'node:fs';
import {readdir, stat} from 'node:fs/promises';
import path from 'node:path';
import {pipeline, Readable} from 'node:stream';
import {createGunzip} from 'node:zlib';
import {extract} from 'tar-stream';
import {openPromise} from 'yauzl';
import type {ReportProgress} from './progress';

const TABLE_PATTERN = /\.(csv|tsv|txt)(\.gz)?$/i;
const ZIP_PATTERN = /\.zip$/i;
const TAR_PATTERN = /\.(tar\.gz|tgz)$/i;
/** Publishers' documentation, and the hidden files that macOS adds. */
const IGNORED_ENTRY_PATTERN = /(^|\/)(doc\/|readme|licen[cs]e|\.[^./])/i;

export type TableContent = AsyncIterable<Buffer>;

/** Returns `sourcePath` if it is a file, and otherwise the tables and archives under it. */
export async function listFiles(
  sourcePath: string,
  reportProgress: ReportProgress,
): Promise<string[]> {
  if (!(await stat(sourcePath)).isDirectory()) {
    return [sourcePath];
  }

  const filePaths: string[] = [];
  for (const name of (await readdir(sourcePath, {recursive: true})).sort()) {
    const filePath = path.join(sourcePath, name);
    if (IGNORED_ENTRY_PATTERN.test(name) || !(await stat(filePath)).isFile()) {
      continue;
    }
    if (
      [TABLE_PATTERN, ZIP_PATTERN, TAR_PATTERN].some(pattern =>
        pattern.test(name),
      )
    ) {
      filePaths.push(filePath);
    } else {
      reportProgress(
        `${filePath}: ignored, because it is not a CSV file or an archive`,
      );
    }
  }
  if (filePaths.length === 0) {
    throw new Error(`${sourcePath} contains no CSV file or archive`);
  }
  return filePaths;
}

/** Yields each table in a file, decompressed as a stream. Read one before requesting the next. */
export async function* openTables(
  filePath: string,
): AsyncGenerator<TableContent> {
  if (ZIP_PATTERN.test(filePath)) {
    yield* openZipTables(filePath);
  } else if (TAR_PATTERN.test(filePath)) {
    yield* openTarTables(filePath);
  } else if (/\.gz$/i.test(filePath)) {
    yield openGzipFile(filePath);
  } else {
    yield createReadStream(filePath);
  }
}

function isTableEntry(name: string): boolean {
  return TABLE_PATTERN.test(name) && !IGNORED_ENTRY_PATTERN.test(name);
}

function openGzipFile(filePath: string): Readable {
  // The callback has nothing to do, because an error also reaches whoever reads the stream.
  return pipeline(createReadStream(filePath), createGunzip(), () => undefined);
}

async function* openZipTables(filePath: string): AsyncGenerator<TableContent> {
  const archive = await openPromise(filePath);
  for await (const entry of archive.eachEntry()) {
    if (isTableEntry(entry.fileName)) {
      yield await archive.openReadStreamPromise(entry);
    }
  }
}

async function* openTarTables(filePath: string): AsyncGenerator<TableContent> {
  const archive = extract();
  openGzipFile(filePath)
    .on('error', error => archive.destroy(error))
    .pipe(archive);
  for await (const entry of archive) {
    if (isTableEntry(entry.header.name)) {
      yield Readable.from(entry);
    } else {
      entry.resume();
    }
  }
}
