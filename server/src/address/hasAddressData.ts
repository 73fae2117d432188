import type {Pool} from 'pg';

export async function hasAddressData(pool: Pool): Promise<boolean> {
  const {rowCount} = await pool.query(
    'SELECT FROM address.places UNION ALL SELECT FROM address.postcodes LIMIT 1',
  );
  return rowCount === 1;
}
