import {MissingPartsError} from '@/shared/services/backupApi';
import type {BackupTask} from '../backupContext';
import {readBackupState, updateBackupState} from '../backupState';
import {createHead} from '../format/head';
import {MARK_ALL_RECORDS_PENDING} from '../recordRepository';
import {type CloudSession, createCloudSession} from './cloudSession';
import {reserveHeadId, verifyHeadOwnership} from './headOwnership';
import {uploadIndex} from './uploadIndex';
import {uploadPendingRecords} from './uploadRecords';

/** Brings the cloud backup up to date. The previous backup stands until the head is replaced. */
export async function uploadBackup(task: BackupTask): Promise<void> {
  const {database, settingsStore} = task;
  const session = createCloudSession(task);
  const etag = await verifyHeadOwnership(database, session);

  if ((await readBackupState(database)).revision === 0) {
    // A log that has never held anything is not uploaded, and nothing is pending until it does.
    await updateBackupState(database, {
      cloudSettings: JSON.stringify(settingsStore.getState()),
    });
    return;
  }

  try {
    await uploadSnapshot(task, session, etag);
  } catch (error) {
    if (!(error instanceof MissingPartsError)) {
      throw error;
    }
    // The server has cleaned up parts of an abandoned run. Only the missing ones are sent again.
    await database.writeSilently(MARK_ALL_RECORDS_PENDING);
    await uploadSnapshot(task, session, etag);
  }
}

async function uploadSnapshot(
  task: BackupTask,
  session: CloudSession,
  etag: string | null,
): Promise<void> {
  const counts = await uploadPendingRecords(task, session);
  const head = createHead(task, counts, {
    rootName: await uploadIndex(task, session),
    id: await reserveHeadId(task.database),
  });
  await session.storeHead(head, etag);
  await updateBackupState(task.database, {
    headId: head.id,
    pendingHeadId: null,
    cloudRevision: counts.revision,
    cloudSettings: JSON.stringify(head.settings),
    cloudBackupAt: head.createdAt,
    reminderDueAt: null,
  });
}
