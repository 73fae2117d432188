import type {PoolClient} from 'pg';

export const BATCH_ROW_COUNT = 10_000;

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
