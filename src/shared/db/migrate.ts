import type {SqlConnection} from '@/shared/services/sqlDriver';
import {UnsupportedSchemaVersionError} from './errors';
import {MIGRATIONS} from './migrations';

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Upgrades to `targetVersion` in one transaction. A newer database is left untouched. */
export async function applyMigrations(
  connection: SqlConnection,
  targetVersion = SCHEMA_VERSION,
): Promise<void> {
  const [row] = await connection.query<{user_version: number}>({
    sql: 'PRAGMA user_version',
  });
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > targetVersion) {
    throw new UnsupportedSchemaVersionError(storedVersion, targetVersion);
  }
  if (storedVersion < targetVersion) {
    const pendingSql = MIGRATIONS.slice(storedVersion, targetVersion).flat();
    await connection.executeBatch(
      [...pendingSql, `PRAGMA user_version = ${targetVersion}`].map(sql => ({
        sql,
      })),
    );
  }
}
