import {throwIfAborted} from '@/shared/lib/abort';
import type {SqlStatement} from '@/shared/services/sqlDriver';
import {
  type BackupContext,
  type BackupTask,
  createSubtask,
} from '../backupContext';
import {
  assertRevision,
  buildCloudReset,
  buildStateUpdate,
  NO_FILE_BACKUP,
  writeAtRevision,
} from '../backupState';
import type {Head} from '../format/head';
import {
  removePendingCode,
  storePendingCode,
  tryCompleteRestore,
} from '../restoreCodeStore';
import type {RestorePreview} from './previewRestore';
import {stageFiles} from './stageFiles';
import {stageRows} from './stageRows';
import {buildStagingCleanup, buildSwap} from './stagingTables';

const ROWS_PROGRESS_FRACTION = 0.2;

/** Replaces the log with the backup. If it rejects, the log is unchanged and the next call resumes. */
export async function restoreBackup(
  task: BackupTask,
  {source, revision}: RestorePreview,
): Promise<void> {
  const {database} = task;
  await storePendingCode(task, task.cipher.restoreCode);
  await stageRows(createSubtask(task, 0, ROWS_PROGRESS_FRACTION), source);
  await stageFiles(createSubtask(task, ROWS_PROGRESS_FRACTION, 1), source);

  throwIfAborted(task.signal);
  await assertRevision(database, revision);
  // Before the swap, so that a restored log always owns its cloud backup.
  const headId = await source.claimHead();

  // The lock keeps an edit that has read the old log from writing to the new one.
  await database.runExclusive(() =>
    writeAtRevision(database, revision, [
      ...buildSwap(),
      ...buildStagingCleanup(),
      ...buildRestoredState(task, source.head, headId),
    ]),
  );
  await tryCompleteRestore(task);
}

/** Frees the space that an unfinished restore holds. */
export async function discardRestore(context: BackupContext): Promise<void> {
  await context.database.writeSilently(buildStagingCleanup());
  await removePendingCode(context);
  await context.fileStore.removeReleasedFiles();
}

function buildRestoredState(
  {cipher, services, settingsStore}: BackupTask,
  {settings, createdAt}: Head,
  headId: string | null,
): SqlStatement[] {
  const commonUpdate = buildStateUpdate({
    keyId: cipher.keyId,
    codeSavedAt: services.clock.now(),
    reminderDueAt: null,
    restoredSettings: JSON.stringify({
      ...settings,
      // A restore never switches App Cloud off.
      cloudBackupOn:
        settings.cloudBackupOn || settingsStore.getState().cloudBackupOn,
    }),
  });
  if (headId === null) {
    // A file can be older than the cloud backup, so a log from a file never owns that backup.
    return [
      commonUpdate,
      ...buildCloudReset(),
      buildStateUpdate({fileBackupAt: createdAt}),
      {sql: 'UPDATE backupState SET fileRevision = revision'},
    ];
  }
  return [
    commonUpdate,
    buildStateUpdate({
      ...NO_FILE_BACKUP,
      headId,
      pendingHeadId: null,
      cloudBackupAt: createdAt,
    }),
    {sql: 'UPDATE backupState SET cloudRevision = revision'},
  ];
}
