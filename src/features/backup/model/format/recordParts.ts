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
  /** Omits a file that is missing from the phone, so that it cannot block every later backup. */
  files: FileEntry[];
}

export interface SerializedRecord {
  entry: RecordEntry;
  files: FileEntry[];
  parts: Part[];
}

/** Resolves to the records of `keys` that still exist. */
export async function serializeRecords(
  task: BackupTask,
  keys: RecordKey[],
): Promise<SerializedRecord[]> {
  const records: SerializedRecord[] = [];
  for (const {position, rootTable, rootId} of keys) {
    throwIfAborted(task.signal);
    const content = await loadRecordContent(task, rootTable, rootId);
    if (rootTable in content.tables) {
      const parts = await createRecordParts(task, content);
      const partNames = parts.map(part => part.name);
      records.push({
        entry: {position, rootTable, rootId, partNames},
        files: content.files,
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

async function loadRecordContent(
  task: BackupTask,
  rootTable: string,
  rootId: string,
): Promise<RecordContent> {
  const content: RecordContent = {tables: {}, files: []};
  for (const table of LOG_TABLES.filter(
    logTable => logTable.rootTable === rootTable,
  )) {
    const rows = await task.database.query<Row>(
      `SELECT * FROM ${table.name} WHERE ${table.rootIdColumn} = ? ORDER BY rowid`,
      [rootId],
    );
    if (rows.length > 0) {
      content.tables[table.name] = rows;
    }
    for (const path of rows.flatMap(row =>
      table.fileColumns.map(column => row[column]),
    )) {
      const file = typeof path === 'string' && (await describeFile(task, path));
      if (file) {
        content.files.push(file);
      }
    }
  }
  return content;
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
