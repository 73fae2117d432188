import type {Pool} from 'pg';
import {MAX_BACKUP_GIB, type Upload} from '../../../contract/backup';
import {HttpError} from '../errors';
import type {LockedBackup} from './backupLock';

const MAX_TREE_BYTE_COUNT = MAX_BACKUP_GIB * 1024 ** 3;
/** Includes unreachable parts. The margin lets a full backup be replaced by a smaller one. */
const MAX_STORED_BYTE_COUNT = 1.25 * MAX_TREE_BYTE_COUNT;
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
  const treeByteCount = byteCount + (await retainParts(backup, childNames));
  if (
    treeByteCount > MAX_TREE_BYTE_COUNT ||
    backup.byteCount + byteCount > MAX_STORED_BYTE_COUNT
  ) {
    throw new HttpError(
      507,
      'backup_full',
      `A backup holds at most ${MAX_BACKUP_GIB} GiB`,
    );
  }
  await client.query(
    `WITH inserted AS (
        INSERT INTO backup_parts (backup_id, name, child_names, sealed, byte_count, tree_byte_count)
        VALUES ($1, $2, $3, $4, $5::integer, $6)
      )
      UPDATE backups
      SET byte_count = byte_count + $5::integer, last_part_at = clock_timestamp(), is_erased = false
      WHERE id = $1`,
    [id, name, childNames, sealed, byteCount, treeByteCount],
  );
}

/**
 * Adds one reference to each of `names`, and resolves to the total size of their trees.
 * Throws a 409 that lists the names that are not stored.
 */
export async function retainParts(
  {client, id}: LockedBackup,
  names: string[],
): Promise<number> {
  if (names.length === 0) {
    return 0;
  }
  const missingNames = await findMissingNames(client, id, names);
  if (missingNames.length > 0) {
    throw new HttpError(
      409,
      'missing_parts',
      `Upload these parts first: ${missingNames.join(' ')}`,
    );
  }
  const {rows} = await client.query<{treeByteCount: number}>(
    `UPDATE backup_parts SET reference_count = reference_count + 1
      WHERE backup_id = $1 AND name = ANY($2)
      RETURNING tree_byte_count::float8 AS "treeByteCount"`,
    [id, names],
  );
  return rows.reduce((total, row) => total + row.treeByteCount, 0);
}

/** Removes the references that the stored head holds. */
export async function releaseHeadParts({
  client,
  id,
  headChildNames,
}: LockedBackup): Promise<void> {
  await client.query(
    `UPDATE backup_parts SET reference_count = reference_count - 1, last_reachable_at = now()
      WHERE backup_id = $1 AND name = ANY($2)`,
    [id, headChildNames],
  );
}
