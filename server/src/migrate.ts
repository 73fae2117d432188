import path from 'node:path';
import {runner} from 'node-pg-migrate';
import type {Pool} from 'pg';

/** Applies pending migrations. Processes that start together take turns on an advisory lock. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect();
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
