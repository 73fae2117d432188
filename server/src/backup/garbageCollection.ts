import type {FastifyInstance} from 'fastify';
import type {Pool} from 'pg';
import {runInTransaction} from '../database';
import {MINUTE_MS} from '../duration';
import {lockBackup} from './backupLock';

const COLLECTION_INTERVAL_MS = 60 * MINUTE_MS;

/** The delay lets a restore finish reading a backup that has just been replaced. */
const IS_PART_EXPIRED = "last_reachable_at < now() - interval '7 days'";
/** Parts that are newer than the head belong to an upload in progress, and a first one can take weeks. */
const IS_BACKUP_IDLE =
  "(head_stored_at >= last_part_at OR last_part_at < now() - interval '90 days')";
const FROM_COLLECTABLE_PARTS = `FROM backup_parts JOIN backups ON backups.id = backup_id
  WHERE reference_count = 0 AND (is_erased OR (${IS_BACKUP_IDLE} AND ${IS_PART_EXPIRED}))`;

/** Bounds how long an upload can wait for the backup's lock. */
const BATCH_SIZE = 500;

/** Children inherit `last_reachable_at`, so that a whole subtree expires at the same time. */
const DELETE_BATCH = `
  WITH deleted AS (
    DELETE FROM backup_parts WHERE backup_id = $1 AND name IN (
      SELECT name ${FROM_COLLECTABLE_PARTS} AND backup_id = $1 LIMIT ${BATCH_SIZE}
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

export function scheduleGarbageCollection(
  app: FastifyInstance,
  pool: Pool,
): void {
  const timer = setInterval(() => {
    collectGarbage(pool).catch(error =>
      app.log.error({err: error}, 'Backup garbage collection failed'),
    );
  }, COLLECTION_INTERVAL_MS);
  app.addHook('onClose', async () => clearInterval(timer));
}

/** Deletes collectable parts, and then the backups that are empty. Safe in several processes. */
export async function collectGarbage(pool: Pool): Promise<void> {
  const {rows} = await pool.query<{id: Buffer}>(
    `SELECT DISTINCT id ${FROM_COLLECTABLE_PARTS}`,
  );
  for (const {id} of rows) {
    await collectParts(pool, id, Infinity);
  }
  await pool.query('DELETE FROM backups WHERE head IS NULL AND byte_count = 0');
}

/** Deletes one backup's collectable parts, parents first, in at most `maxBatchCount` transactions. */
export async function collectParts(
  pool: Pool,
  id: Buffer,
  maxBatchCount: number,
): Promise<void> {
  for (let batchCount = 0; batchCount < maxBatchCount; batchCount++) {
    const {rowCount} = await runInTransaction(pool, async client => {
      await lockBackup(client, id);
      return client.query(DELETE_BATCH, [id]);
    });
    if (rowCount === 0) {
      return;
    }
  }
}
