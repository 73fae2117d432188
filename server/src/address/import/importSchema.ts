import {setTimeout} from 'node:timers/promises';
import {DatabaseError, type PoolClient} from 'pg';
import {SECOND_MS} from '../../duration';
import type {ReportProgress} from './progress';

/** In the order in which searches lock them, so that replacing them cannot deadlock. */
const TABLE_NAMES = ['places', 'postcodes', 'towns', 'terms'];

/** Above the default `deadlock_timeout`, after which PostgreSQL cancels a blocking autovacuum. */
const LOCK_TIMEOUT_MS = 1.5 * SECOND_MS;
const LOCK_RETRY_DELAY_MS = 3 * SECOND_MS;
const LOCK_NOT_AVAILABLE_CODE = '55P03';

/**
 * Creates `address_import` with empty, unindexed copies of the tables of `address`.
 * A concurrent import waits here until this transaction ends.
 */
export async function createImportSchema(client: PoolClient): Promise<void> {
  await client.query('CREATE SCHEMA address_import');
  for (const tableName of TABLE_NAMES) {
    await client.query(
      `CREATE TABLE address_import.${tableName} (LIKE address.${tableName})`,
    );
  }
}

/** Building an index over loaded rows is much faster than updating it row by row. */
export async function createImportIndexes(client: PoolClient): Promise<void> {
  const {rows} = await client.query<{indexdef: string}>(
    "SELECT indexdef FROM pg_indexes WHERE schemaname = 'address'",
  );
  for (const {indexdef} of rows) {
    await client.query(indexdef.replace(' ON address.', ' ON address_import.'));
  }
  await client.query(`ANALYZE ${listTables('address_import')}`);
}

/** Replaces `address` with `address_import`. Searches wait from then until the commit. */
export async function activateImportSchema(
  client: PoolClient,
  reportProgress: ReportProgress,
): Promise<void> {
  while (!(await tryLockTables(client))) {
    reportProgress('Waiting for another session to release the address tables');
    await setTimeout(LOCK_RETRY_DELAY_MS);
  }
  await client.query(`
    DROP TABLE ${listTables('address')};
    DROP SCHEMA address;
    ALTER SCHEMA address_import RENAME TO address`);
}

/** Searches queue behind a pending lock, so it must not wait for a long reader such as pg_dump. */
async function tryLockTables(client: PoolClient): Promise<boolean> {
  try {
    await client.query(`
      SAVEPOINT before_lock;
      SET LOCAL lock_timeout = ${LOCK_TIMEOUT_MS};
      LOCK TABLE ${listTables('address')}`);
    return true;
  } catch (error) {
    if (
      error instanceof DatabaseError &&
      error.code === LOCK_NOT_AVAILABLE_CODE
    ) {
      await client.query('ROLLBACK TO before_lock; RELEASE before_lock');
      return false;
    }
    throw error;
  }
}

function listTables(schemaName: string): string {
  return TABLE_NAMES.map(tableName => `${schemaName}.${tableName}`).join(', ');
}
