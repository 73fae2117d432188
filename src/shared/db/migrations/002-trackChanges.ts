import {buildChangeTrackingTriggers} from './changeTrackingTriggers';

export const TRACK_CHANGES = [
  // One row. It lives with the log, so that a new, empty database owns no cloud backup.
  `CREATE TABLE backupState (
    revision INTEGER NOT NULL,
    keyId TEXT,
    codeSavedAt INTEGER,
    headId TEXT,
    pendingHeadId TEXT,
    cloudRevision INTEGER NOT NULL DEFAULT 0,
    cloudSettings TEXT,
    cloudBackupAt INTEGER,
    fileRevision INTEGER NOT NULL DEFAULT 0,
    fileBackupAt INTEGER,
    reminderDueAt INTEGER,
    stagingId TEXT,
    restoredSettings TEXT
  )`,

  // position is the creation order. pendingRevision is NULL while partNames (JSON) is up to date.
  `CREATE TABLE backupRecords (
    position INTEGER PRIMARY KEY,
    rootTable TEXT NOT NULL,
    rootId TEXT NOT NULL,
    pendingRevision INTEGER,
    partNames TEXT,
    UNIQUE (rootTable, rootId)
  )`,
  'CREATE INDEX backupRecordsByPendingRevision ON backupRecords (pendingRevision, rootTable)',

  // The index part of each run of 64 positions. partName is NULL while it is out of date.
  `CREATE TABLE backupGroups (
    groupIndex INTEGER PRIMARY KEY,
    partName TEXT
  )`,

  // Caches the part names (JSON) of each file, under the key that keyId identifies.
  `CREATE TABLE backupFiles (
    path TEXT PRIMARY KEY NOT NULL,
    keyId TEXT NOT NULL,
    byteCount INTEGER NOT NULL,
    partNames TEXT NOT NULL
  )`,
  `CREATE TRIGGER backupFiles_evict AFTER INSERT ON unreferencedFiles
    BEGIN DELETE FROM backupFiles WHERE path = NEW.path; END`,

  // The files that an unfinished restore has written. Unlike pending files, they survive a restart.
  'CREATE TABLE restoredFiles (path TEXT PRIMARY KEY NOT NULL)',

  ...['jobs', 'deletedJobs', 'savedLocations'].flatMap(table => [
    `INSERT INTO backupRecords (rootTable, rootId, pendingRevision)
      SELECT '${table}', id, 1 FROM ${table} ORDER BY rowid`,
    ...buildChangeTrackingTriggers(table, table, 'id'),
  ]),
  ...buildChangeTrackingTriggers('legs', 'jobs', 'jobId'),
  ...buildChangeTrackingTriggers('photos', 'jobs', 'jobId'),
  'INSERT INTO backupState (revision) SELECT EXISTS (SELECT 1 FROM backupRecords)',
];
