import type {Pool} from 'pg';
import {MAX_BACKUP_GIB, type Upload} from '../../../contract/backup';
import {HttpError} from '../errors';
import type {LockedBackup} from './backupLock';

const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_GIB * 1024 ** 3;
/** Approximates the storage of a row and of a child name, so that tiny parts also fill a backup. */
const ROW_BYTE_COUNT = 256;
const CHILD_NAME_BYTE_COUNT = 36;

export function getStoredByteCount({childNames, sealed}: Upload): number {
  return (
    sealed.length + ROW_BYTE_COUNT + childNames.length * CHILD_NAME_BYTE_COUNT
  );
}

export async function findPart(
  pool: Pool,
  backupId: Buffer,
  name: string,
): Promise<Buffer | undefined> {
  const {rows} = await pool.query<{sealed: Buffer}>(
    'SELECT sealed FROM backup_parts WHERE backup_id = $1 AND name = $2',
    [backupId, name],
  );
  return rows[0]?.sealed;
}

export async function findMissingNames(
  database: Pick<Pool, 'query'>,
  backupId: Buffer,
  names: string[],
): Promise<string[]> {
  const {rows} = await database.query<{name: string}>(
    'SELECT name FROM backup_parts WHERE backup_id = $1 AND name = ANY($2)',
    [backupId, names],
  );
  const storedNames = new Set(rows.map(row => row.name));
  return names.filter(name => !storedNames.has(name));
}

/** A part never changes, so storing a name again does nothing. */
export async function storePart(
  backup: LockedBackup,
  name: string,
  upload: Upload,
): Promise<void> {
  const {client, id} = backup;
  const {childNames, sealed} = upload;
  const byteCount = getStoredByteCount(upload);
  if ((await findMissingNames(client, id, [name])).length === 0) {
    return;
  }
  if (backup.byteCount + byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new HttpError(
      507,
      'backup_full',
      `A backup holds at most ${MAX_BACKUP_GIB} GiB`,
    );
  }
  await retainParts(backup, childNames);
  await client.query(
    `WITH inserted AS (
        INSERT INTO backup_parts (backup_id, name, child_names, sealed, byte_count)
        VALUES ($1, $2, $3, $4, $5::integer)
      )
      UPDATE backups SET byte_count = byte_count + $5::integer, last_part_at = clock_timestamp()
      WHERE id = $1`,
    [id, name, childNames, sealed, byteCount],
  );
}

/** Adds one reference to each of `names`, or throws a 409 that lists those that are not stored. */
export async function retainParts(
  {client, id}: LockedBackup,
  names: string[],
): Promise<void> {
  if (names.length === 0) {
    return;
  }
  const missingNames = await findMissingNames(client, id, names);
  if (missingNames.length > 0) {
    throw new HttpError(
      409,
      'missing_parts',
      `Upload these parts first: ${missingNames.join(' ')}`,
    );
  }
  await client.query(
    'UPDATE backup_parts SET reference_count = reference_count + 1 WHERE backup_id = $1 AND name = ANY($2)',
    [id, names],
  );
}
