import type {Database} from '@/shared/db/database';
import {LOG_TABLES, REFERENCED_PATHS_SQL} from '@/shared/db/logTables';
import {SCHEMA_VERSION} from '@/shared/db/migrate';
import {listColumns} from '@/shared/db/tableColumns';
import type {SqlStatement} from '@/shared/services/sqlDriver';
import {buildStateUpdate, readBackupState} from '../backupState';
import {FILE_CACHE_TABLE} from '../fileEntryRepository';
import type {Head} from '../format/head';

const LOG_TABLE_NAMES = LOG_TABLES.map(table => table.name);
/** Restored too, so that the next backup sends only what has changed since. */
const TRACKING_TABLE_NAMES = [
  'backupRecords',
  'backupGroups',
  FILE_CACHE_TABLE,
];
const STAGED_TABLE_NAMES = [...LOG_TABLE_NAMES, ...TRACKING_TABLE_NAMES];

export function getStagingTable(table: string): string {
  return `staged_${table}`;
}

export const STAGED_FILES_TABLE = getStagingTable(FILE_CACHE_TABLE);

const DROP_STAGING_TABLES = STAGED_TABLE_NAMES.map(table => ({
  sql: `DROP TABLE IF EXISTS ${getStagingTable(table)}`,
}));

/** Creates empty staging tables, unless they already hold part of the same backup. */
export async function prepareStagingTables(
  database: Database,
  head: Head,
): Promise<void> {
  const stagingId = `${SCHEMA_VERSION}:${head.rootName}`;
  if ((await readBackupState(database)).stagingId === stagingId) {
    return;
  }
  await database.writeSilently([
    ...DROP_STAGING_TABLES,
    ...(await Promise.all(
      STAGED_TABLE_NAMES.map(table => buildCreateStagingTable(database, table)),
    )),
    {
      sql: `CREATE UNIQUE INDEX stagedFilesByPath ON ${STAGED_FILES_TABLE} (path)`,
    },
    // A local file may have been damaged since it was hashed, so it is verified before reuse.
    {
      sql: `DELETE FROM ${FILE_CACHE_TABLE} WHERE path NOT IN (SELECT path FROM restoredFiles)`,
    },
    buildStateUpdate({stagingId}),
  ]);
}

/** Copies the defaults, which fill the columns that a row from an older schema version lacks. */
async function buildCreateStagingTable(
  database: Database,
  table: string,
): Promise<SqlStatement> {
  const definitions = (await listColumns(database, table)).map(
    column =>
      `${column.name} ${column.type} DEFAULT (${column.dflt_value ?? 'NULL'})`,
  );
  return {
    sql: `CREATE TABLE ${getStagingTable(table)} (${definitions.join(', ')})`,
  };
}

/** Replaces the log with the staged rows. The triggers release the files that only the old log used. */
export function buildSwap(): SqlStatement[] {
  // The tracking tables come last, which discards what the triggers write to them.
  return [LOG_TABLE_NAMES, TRACKING_TABLE_NAMES].flatMap(tables => [
    ...tables.map(table => ({sql: `DELETE FROM ${table}`})).reverse(),
    ...tables.map(table => ({
      sql: `INSERT INTO ${table} SELECT * FROM ${getStagingTable(table)} ORDER BY rowid`,
    })),
  ]);
}

/** Drops the staged rows, and releases the restored files that the log does not reference. */
export function buildStagingCleanup(): SqlStatement[] {
  return [
    {
      sql: `INSERT OR REPLACE INTO unreferencedFiles (path, state)
        SELECT path, 'released' FROM restoredFiles WHERE path NOT IN (${REFERENCED_PATHS_SQL})`,
    },
    {sql: 'DELETE FROM restoredFiles'},
    ...DROP_STAGING_TABLES,
    buildStateUpdate({stagingId: null}),
  ];
}
