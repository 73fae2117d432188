import type {PoolClient} from 'pg';

/** In the order in which searches lock them, so that replacing them cannot deadlock. */
const TABLE_NAMES = ['places', 'postcodes', 'towns', 'terms'];

export const BATCH_ROW_COUNT = 10_000;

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

/** Searches wait only from this call until the commit. */
export async function activateImportSchema(client: PoolClient): Promise<void> {
  await client.query(`
    DROP TABLE ${listTables('address')};
    DROP SCHEMA address;
    ALTER SCHEMA address_import RENAME TO address`);
}

/** Each row's property names are the table's column names. */
export async function insertRows(
  client: PoolClient,
  tableName: string,
  rows: Iterable<object> | AsyncIterable<object>,
): Promise<void> {
  let batch: object[] = [];

  async function flushBatch(): Promise<void> {
    await client.query(
      `INSERT INTO ${tableName} SELECT * FROM json_populate_recordset(NULL::${tableName}, $1)`,
      [JSON.stringify(batch)],
    );
    batch = [];
  }

  for await (const row of rows) {
    batch.push(row);
    if (batch.length === BATCH_ROW_COUNT) {
      await flushBatch();
    }
  }
  await flushBatch();
}

function listTables(schemaName: string): string {
  return TABLE_NAMES.map(tableName => `${schemaName}.${tableName}`).join(', ');
}
