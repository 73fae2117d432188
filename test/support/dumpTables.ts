import type {Database} from '@/shared/db/database';

/** Every row of every table, keyed by table name. */
export async function dumpTables(database: Database) {
  const tables = await database.query<{name: string}>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  const entries = await Promise.all(
    tables.map(async ({name}) => [
      name,
      await database.query(`SELECT * FROM ${name} ORDER BY 1`),
    ]),
  );
  return Object.fromEntries(entries);
}
