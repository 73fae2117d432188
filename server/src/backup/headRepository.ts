import type {IncomingHttpHeaders} from 'node:http';
import type {Pool} from 'pg';
import type {Upload} from '../../../contract/backup';
import {runInTransaction} from '../database';
import {HttpError} from '../errors';
import {lockBackup, type LockedBackup} from './backupLock';
import {releaseHeadParts, retainParts} from './partRepository';

interface StoredHead {
  sealed: Buffer;
  checksum: string;
  storedAt: Date;
}

export function formatEtag(checksum: string): string {
  return `"${checksum}"`;
}

export async function findHead(
  pool: Pool,
  id: Buffer,
): Promise<StoredHead | undefined> {
  const {rows} = await pool.query<StoredHead>(
    `SELECT head AS sealed, head_checksum AS checksum, head_stored_at AS "storedAt"
      FROM backups WHERE id = $1 AND head IS NOT NULL`,
    [id],
  );
  return rows[0];
}

export async function storeHead(
  backup: LockedBackup,
  {checksum, childNames, sealed}: Upload,
  headers: IncomingHttpHeaders,
): Promise<void> {
  // A repeat of a request whose response was lost.
  if (backup.headChecksum === checksum) {
    return;
  }
  assertPreconditions(backup, headers);
  await retainParts(backup, childNames);
  await releaseHeadParts(backup);
  await backup.client.query(
    `UPDATE backups
      SET head = $2, head_checksum = $3, head_child_names = $4,
        head_stored_at = clock_timestamp(), is_erased = false
      WHERE id = $1`,
    [backup.id, sealed, checksum, childNames],
  );
}

/**
 * Deletes the head, and leaves the parts to garbage collection, which takes minutes for a large
 * backup. Succeeds if there is nothing to erase, so that a repeated request is harmless.
 */
export function eraseBackup(
  pool: Pool,
  id: Buffer,
  headers: IncomingHttpHeaders,
): Promise<void> {
  return runInTransaction(pool, async client => {
    const backup = await lockBackup(client, id);
    if (backup && !backup.isErased) {
      assertPreconditions(backup, headers);
      await releaseHeadParts(backup);
      await client.query(
        `UPDATE backups
          SET head = NULL, head_checksum = NULL, head_child_names = NULL, head_stored_at = NULL,
            is_erased = true
          WHERE id = $1`,
        [id],
      );
    }
  });
}

function assertPreconditions(
  {headChecksum}: LockedBackup,
  {'if-match': ifMatch, 'if-none-match': ifNoneMatch}: IncomingHttpHeaders,
): void {
  const matchingTags =
    headChecksum === null ? [] : ['*', formatEtag(headChecksum)];
  const hasMatch = (header: string): boolean =>
    header.split(',').some(tag => matchingTags.includes(tag.trim()));

  if (
    (ifMatch !== undefined && !hasMatch(ifMatch)) ||
    (ifNoneMatch !== undefined && hasMatch(ifNoneMatch))
  ) {
    throw new HttpError(
      412,
      'head_changed',
      'The stored head does not meet the precondition',
    );
  }
}
