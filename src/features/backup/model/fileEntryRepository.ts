import type {Database} from '@/shared/db/database';
import {REFERENCED_PATHS_SQL} from '@/shared/db/logTables';
import type {SqlStatement} from '@/shared/services/sqlDriver';

export const FILE_CACHE_TABLE = 'backupFiles';

const PAGE_SIZE = 200;

export interface FileEntry {
  /** A FileStore path. */
  path: string;
  byteCount: number;
  partNames: string[];
}

interface FileRow extends Omit<FileEntry, 'partNames'> {
  partNames: string;
}

function deserializeFile({path, byteCount, partNames}: FileRow): FileEntry {
  return {path, byteCount, partNames: JSON.parse(partNames)};
}

export async function findFileEntry(
  database: Database,
  keyId: string,
  path: string,
): Promise<FileEntry | undefined> {
  const [row] = await database.query<FileRow>(
    `SELECT * FROM ${FILE_CACHE_TABLE} WHERE path = ? AND keyId = ?`,
    [path, keyId],
  );
  return row && deserializeFile(row);
}

export function evictFileEntry(
  database: Database,
  path: string,
): Promise<void> {
  return database.writeSilently([
    {sql: `DELETE FROM ${FILE_CACHE_TABLE} WHERE path = ?`, params: [path]},
  ]);
}

export function evictUnreferencedFileEntries(
  database: Database,
): Promise<void> {
  return database.writeSilently([
    {
      sql: `DELETE FROM ${FILE_CACHE_TABLE} WHERE path NOT IN (${REFERENCED_PATHS_SQL})`,
    },
  ]);
}

/** `table` is the cache or its staging table. */
export function buildFileUpsert(
  table: string,
  keyId: string,
  file: FileEntry,
): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO ${table} (path, keyId, byteCount, partNames) VALUES (?, ?, ?, ?)`,
    params: [file.path, keyId, file.byteCount, JSON.stringify(file.partNames)],
  };
}

/** Visits the files in `table` in the order of their paths, with one page in memory at a time. */
export async function visitFileEntries(
  database: Database,
  table: string,
  visitFile: (file: FileEntry) => Promise<void> | void,
): Promise<void> {
  let lastPath = '';
  let rows: FileRow[];
  do {
    rows = await database.query<FileRow>(
      `SELECT * FROM ${table} WHERE path > ? ORDER BY path LIMIT ${PAGE_SIZE}`,
      [lastPath],
    );
    for (const row of rows) {
      await visitFile(deserializeFile(row));
      lastPath = row.path;
    }
  } while (rows.length === PAGE_SIZE);
}
