import type {Pool} from 'pg';
import {runInTransaction} from '../database';

/** The delay lets a restore finish reading a backup that has just been replaced. */
const IS_PART_EXPIRED =
  "reference_count = 0 AND last_reachable_at < now() - interval '7 days'";
/** Parts that are newer than the head belong to an upload in progress, and a first one can take weeks. */
const IS_BACKUP_IDLE =
  "(head_stored_at >= last_part_at OR last_part_at < now() - interval '90 days')";

/** Bounds how long an upload can wait for the backup's lock. */
const BATCH_SIZE = 500;

/** Children inherit `last_reachable_at`, so that a whole subtree expires at the same time. */
const DELETE_EXPIRED_PARTS = `
  WITH deleted AS (
    DELETE FROM backup_parts WHERE backup_id = $1 AND name IN (
      SELECT name FROM backup_parts WHERE backup_id = $1 AND ${IS_PART_EXPIRED} LIMIT ${BATCH_SIZE}
    )
    RETURNING name, child_names, byte_count, last_reachable_at
  ), released AS (
    UPDATE backup_parts AS part SET
      reference_count = part.reference_count - child.parent_count,
      last_reachable_at = greatest(part.last_reachable_at, child.last_reachable_at)
    FROM (
      SELECT child_name, count(DISTINCT name) AS parent_count, max(last_reachable_at) AS last_reachable_at
      FROM deleted, unnest(child_names) AS child_name GROUP BY child_name
    ) AS child
    WHERE part.backup_id = $1 AND part.name = child.child_name
  )
  UPDATE backups SET byte_count = byte_count - (SELECT sum(byte_count) FROM deleted)
  WHERE id = $1 AND EXISTS (SELECT FROM deleted)`;

/** Deletes unreachable parts, and abandoned backups that never had a head. Safe in several processes. */
export async function collectGarbage(pool: Pool): Promise<void> {
  const {rows} = await pool.query<{id: Buffer}>(
    `SELECT id FROM backups WHERE ${IS_BACKUP_IDLE}
      AND id IN (SELECT backup_id FROM backup_parts WHERE ${IS_PART_EXPIRED})`,
  );
  for (const {id} of rows) {
    let hasDeletedParts: boolean;
    do {
      hasDeletedParts = await deleteExpiredBatch(pool, id);
    } while (hasDeletedParts);
  }
  await pool.query('DELETE FROM backups WHERE head IS NULL AND byte_count = 0');
}

function deleteExpiredBatch(pool: Pool, id: Buffer): Promise<boolean> {
  return runInTransaction(pool, async client => {
    const lock = await client.query(
      `SELECT FROM backups WHERE id = $1 AND ${IS_BACKUP_IDLE} FOR UPDATE`,
      [id],
    );
    if (lock.rowCount === 0) {
      return false;
    }
    const deletion = await client.query(DELETE_EXPIRED_PARTS, [id]);
    return deletion.rowCount === 1;
  });
}
