import type {Pool, PoolClient} from 'pg';
import {runInTransaction} from '../database';
import {type Caller, chargeQuota} from './backupLimits';

/** A backup whose row is locked until the transaction of `client` ends. */
export interface LockedBackup {
  client: PoolClient;
  id: Buffer;
  byteCount: number;
  headChecksum: string | null;
  headChildNames: string[] | null;
  isErased: boolean;
}

export async function lockBackup(
  client: PoolClient,
  id: Buffer,
): Promise<LockedBackup | undefined> {
  const {
    rows: [row],
  } = await client.query<Omit<LockedBackup, 'client'>>(
    `SELECT id, byte_count::float8 AS "byteCount", head_checksum AS "headChecksum",
        head_child_names AS "headChildNames", is_erased AS "isErased"
      FROM backups WHERE id = $1 FOR UPDATE`,
    [id],
  );
  return row && {...row, client};
}

/** Runs `task` under the backup's lock. A backup that this creates is rolled back if `task` rejects. */
export function runUpload(
  pool: Pool,
  caller: Caller,
  id: Buffer,
  task: (backup: LockedBackup) => Promise<void>,
): Promise<void> {
  async function lockOrCreateBackup(client: PoolClient): Promise<LockedBackup> {
    const backup = await lockBackup(client, id);
    if (backup) {
      return backup;
    }
    const {rowCount} = await client.query(
      'INSERT INTO backups (id) VALUES ($1) ON CONFLICT DO NOTHING',
      [id],
    );
    if (rowCount === 1) {
      await chargeQuota(client, caller, 'new backups', 1);
    }
    return lockOrCreateBackup(client);
  }

  return runInTransaction(pool, async client =>
    task(await lockOrCreateBackup(client)),
  );
}
