import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import type {Logbook} from '@/app/startup/openLogbook';
import type {Database} from '@/shared/db/database';
import {LOG_TABLES, REFERENCED_PATHS_SQL} from '@/shared/db/logTables';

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

/** Every row, the hash of every referenced file, and the settings. */
export async function dumpLog({database, fileStore, settingsStore}: Logbook) {
  const files = await database.query<{path: string}>(
    `${REFERENCED_PATHS_SQL} ORDER BY 1`,
  );
  return {
    rows: await dumpLogRows(database),
    fileHashes: files.map(({path}) =>
      createHash('sha256')
        .update(readFileSync(fileStore.getAbsolutePath(path)))
        .digest('hex'),
    ),
    settings: settingsStore.getState(),
  };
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
