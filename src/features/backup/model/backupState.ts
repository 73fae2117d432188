import type {Database} from '@/shared/db/database';
import {CorruptDatabaseError} from '@/shared/db/errors';
import type {SqlStatement} from '@/shared/services/sqlDriver';
import {LogChangedError} from './errors';
import {MARK_ALL_RECORDS_PENDING} from './recordRepository';

/** The single row of the `backupState` table. */
export interface BackupState {
  /** Increases with every change to the log. It is 0 for a log that has never held anything. */
  revision: number;
  /** The keys that the cloud columns and the records' part names belong to. */
  keyId: string | null;
  /** When the driver confirmed having a copy of the Restore Code. */
  codeSavedAt: number | null;
  headId: string | null;
  /** The id of a head that was sent, or is about to be, and has not been acknowledged. */
  pendingHeadId: string | null;
  cloudRevision: number;
  /** The settings in the stored head, as JSON. */
  cloudSettings: string | null;
  cloudBackupAt: number | null;
  fileRevision: number;
  fileBackupAt: number | null;
  reminderDueAt: number | null;
  /** Identifies the backup in the staging tables. */
  stagingId: string | null;
  /** JSON. It is set from a restore's swap until the settings and the code have been stored. */
  restoredSettings: string | null;
}

export const NO_FILE_BACKUP = {fileRevision: 0, fileBackupAt: null};

export interface LogCounts {
  revision: number;
  pendingRecordCount: number;
  jobCount: number;
  photoCount: number;
}

/** Selects `columns` in one statement, so that the values are consistent with each other. */
export async function selectFromState<Row>(
  database: Database,
  columns: string,
): Promise<Row> {
  const [row] = await database.query<Row>(`SELECT ${columns} FROM backupState`);
  if (!row) {
    throw new CorruptDatabaseError('The backupState table is empty');
  }
  return row;
}

export function readBackupState(database: Database): Promise<BackupState> {
  return selectFromState(database, '*');
}

export function readLogCounts(database: Database): Promise<LogCounts> {
  return selectFromState(
    database,
    `revision,
      (SELECT count(*) FROM backupRecords WHERE pendingRevision > 0) AS pendingRecordCount,
      (SELECT count(*) FROM jobs) AS jobCount,
      (SELECT count(*) FROM photos) AS photoCount`,
  );
}

export async function assertRevision(
  database: Database,
  expectedRevision: number,
): Promise<void> {
  if ((await readBackupState(database)).revision !== expectedRevision) {
    throw new LogChangedError();
  }
}

/** Commits `statements`, or rejects with a LogChangedError if the log is not at `expectedRevision`. */
export async function writeAtRevision(
  database: Database,
  expectedRevision: number,
  statements: SqlStatement[],
): Promise<void> {
  // At any other revision this violates NOT NULL, which rolls the batch back.
  const guard = {
    sql: 'UPDATE backupState SET revision = NULL WHERE revision != ?',
    params: [expectedRevision],
  };
  try {
    await database.write([guard, ...statements]);
  } catch (error) {
    await assertRevision(database, expectedRevision);
    throw error;
  }
}

export function buildStateUpdate(changes: Partial<BackupState>): SqlStatement {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  return {
    sql: `UPDATE backupState SET ${assignments.join(', ')}`,
    params: Object.values(changes),
  };
}

export function updateBackupState(
  database: Database,
  changes: Partial<BackupState>,
): Promise<void> {
  return database.writeSilently([buildStateUpdate(changes)]);
}

/** Records that this log owns no cloud backup and has uploaded nothing. */
export function buildCloudReset(): SqlStatement[] {
  return [
    ...MARK_ALL_RECORDS_PENDING,
    {sql: 'UPDATE backupRecords SET partNames = NULL'},
    buildStateUpdate({
      headId: null,
      pendingHeadId: null,
      cloudRevision: 0,
      cloudSettings: null,
      cloudBackupAt: null,
    }),
  ];
}
