import {v4 as createUuid} from 'uuid';
import type {Database} from '@/shared/db/database';
import {
  buildCloudReset,
  readBackupState,
  updateBackupState,
} from '../backupState';
import {BackupConflictError, CorruptBackupError} from '../errors';
import type {CloudSession} from './cloudSession';

/**
 * Resolves to the ETag of the stored head, or to null if there is none.
 * Rejects with a BackupConflictError if this log did not write that head.
 */
export async function verifyHeadOwnership(
  database: Database,
  session: CloudSession,
): Promise<string | null> {
  const stored = await session.readHead().catch(error => {
    throw error instanceof CorruptBackupError
      ? new BackupConflictError('corruptHead')
      : error;
  });
  const {headId, pendingHeadId} = await readBackupState(database);
  if (!stored) {
    if (headId !== null) {
      await database.writeSilently(buildCloudReset());
    }
    return null;
  }
  if (stored.head.id === pendingHeadId) {
    // The head was stored, but its response was lost.
    await updateBackupState(database, {
      headId: pendingHeadId,
      pendingHeadId: null,
    });
  } else if (stored.head.id !== headId) {
    throw new BackupConflictError('foreignHead');
  }
  return stored.etag;
}

/** Reuses an unacknowledged id, because the request that carried it may still reach the server. */
export async function reserveHeadId(database: Database): Promise<string> {
  const pendingHeadId =
    (await readBackupState(database)).pendingHeadId ?? createUuid();
  await updateBackupState(database, {pendingHeadId});
  return pendingHeadId;
}

/** The id with which a restore claims a head. Its owner keeps `storedId`, in case the restore then fails. */
export async function chooseClaimId(
  database: Database,
  storedId: string,
): Promise<string> {
  const {headId, pendingHeadId} = await readBackupState(database);
  return [headId, pendingHeadId].includes(storedId) ? storedId : createUuid();
}
