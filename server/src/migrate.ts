import path from 'node:path';
import {runner} from 'node-pg-migrate';
import type {Pool} from 'pg';

/** Applies pending migrations. Processes that start together take turns on an advisory lock. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect().catch(error => {
    // A refused connection to a host name is an AggregateError, which has no message.
    throw new Error(
      `Cannot connect to DATABASE_URL: ${error.message || error.code}`,
    );
  });
  try {
    await runner({
      dbClient: client,
      dir: path.join(__dirname, '../migrations'),
      direction: 'up',
      migrationsTable: 'pgmigrations',
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
  } finally {
    client.release();
  }
}
