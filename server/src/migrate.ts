import path from 'node:path';
import {runner} from 'node-pg-migrate';
import type {Pool, PoolClient} from 'pg';

/** Applies pending migrations. Processes that start together take turns on an advisory lock. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await connectClient(pool);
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

/** This is a process's first connection, so a failure names the setting to check. */
async function connectClient(pool: Pool): Promise<PoolClient> {
  try {
    return await pool.connect();
  } catch (error) {
    // A refused connection to a host name is an AggregateError, which has no message.
    const {message, code} = error as NodeJS.ErrnoException;
    throw new Error(`Cannot connect to DATABASE_URL: ${message || code}`);
  }
}
