import {Buffer} from 'buffer';
import {LOG_TABLES} from '@/shared/db/logTables';
import {throwIfAborted} from '@/shared/lib/abort';
import {chunkArray} from '@/shared/lib/array';
import type {SqlValue} from '@/shared/services/sqlDriver';
import {MAX_CHILD_COUNT} from '@contract/backup';
import type {BackupTask} from '../backupContext';
import type {FileEntry} from '../fileEntryRepository';
import {describeFile} from './fileParts';
import type {RecordEntry, RecordKey} from './indexParts';
import {
  createPart,
  decodeJson,
  encodeJson,
  type Part,
  type PartReader,
  splitIntoPartRanges,
} from './part';

type Row = Record<string, SqlValue>;

export interface RecordContent {
  /** Rows by table name. A table without rows is omitted. */
  tables: Record<string, Row[]>;
  /** Omits a file that neither the phone nor the backup has, so that it cannot block every later backup. */
  files: FileEntry[];
}

export interface SerializedRecord {
  entry: RecordEntry;
  files: FileEntry[];
  parts: Part[];
}

/** Resolves to the records of `keys` that still exist. `storedFiles` are in the backup already, by path. */
export async function serializeRecords(
  task: BackupTask,
  keys: RecordKey[],
  storedFiles: ReadonlyMap<string, FileEntry> = new Map(),
): Promise<SerializedRecord[]> {
  const records: SerializedRecord[] = [];
  for (const {position, rootTable, rootId} of keys) {
    throwIfAborted(task.signal);
    const tables = await loadRecordRows(task, rootTable, rootId);
    if (rootTable in tables) {
      const files = await describeFiles(
        task,
        listFilePaths(tables),
        storedFiles,
      );
      const parts = await createRecordParts(task, {tables, files});
      const partNames = parts.map(part => part.name);
      records.push({
        entry: {position, rootTable, rootId, partNames},
        files,
        parts,
      });
    }
  }
  return records;
}

export async function readRecordContent(
  readPart: PartReader,
  {partNames}: RecordEntry,
): Promise<RecordContent> {
  return decodeJson(Buffer.concat(await Promise.all(partNames.map(readPart))));
}

export function listFilePaths(tables: RecordContent['tables']): string[] {
  return LOG_TABLES.flatMap(({name, fileColumns}) =>
    (tables[name] ?? []).flatMap(row =>
      fileColumns.flatMap(column => row[column] ?? []),
    ),
  ).map(String);
}

async function loadRecordRows(
  {database}: BackupTask,
  rootTable: string,
  rootId: string,
): Promise<RecordContent['tables']> {
  const tables: RecordContent['tables'] = {};
  const recordTables = LOG_TABLES.filter(
    table => table.rootTable === rootTable,
  );
  for (const {name, rootIdColumn} of recordTables) {
    const rows = await database.query<Row>(
      `SELECT * FROM ${name} WHERE ${rootIdColumn} = ? ORDER BY rowid`,
      [rootId],
    );
    if (rows.length > 0) {
      tables[name] = rows;
    }
  }
  return tables;
}

async function describeFiles(
  task: BackupTask,
  paths: string[],
  storedFiles: ReadonlyMap<string, FileEntry>,
): Promise<FileEntry[]> {
  const files: FileEntry[] = [];
  for (const path of paths) {
    const file = storedFiles.get(path) ?? (await describeFile(task, path));
    if (file) {
      files.push(file);
    }
  }
  return files;
}

/** Almost always one part. A name takes 35 bytes of JSON, so the parts can always list all of them. */
function createRecordParts(
  {cipher}: BackupTask,
  content: RecordContent,
): Promise<Part[]> {
  const json = encodeJson(content);
  const childNameChunks = chunkArray(
    content.files.flatMap(file => file.partNames),
    MAX_CHILD_COUNT,
  );
  return Promise.all(
    splitIntoPartRanges(json.length).map(({offset, length}, index) =>
      createPart(
        cipher,
        json.subarray(offset, offset + length),
        childNameChunks[index],
      ),
    ),
  );
}
