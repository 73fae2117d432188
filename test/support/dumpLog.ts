import type {Database} from '@/shared/db/database';
import {LOG_TABLES} from '@/shared/db/logTables';

/** Every row that a backup must hold, keyed by table name. */
export async function dumpLogRows(database: Database) {
  const rowsByTable: Record<string, unknown[]> = {};
  for (const {name} of LOG_TABLES) {
    rowsByTable[name] = await database.query(
      `SELECT * FROM ${name} ORDER BY 1, 2`,
    );
  }
  return rowsByTable;
}

/** The tables that describe this phone rather than the log, and so are not backed up. */
export const LOCAL_TABLES = [
  'backupFiles',
  'backupGroups',
  'backupRecords',
  'backupState',
  'restoredFiles',
  'unreferencedFiles',
];
