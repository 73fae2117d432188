import type {Pool, PoolClient} from 'pg';
import {runInTransaction} from '../../database';
import type {AddressRecord, LocationRecord} from './addressRecord';
import {buildPlaces} from './buildPlaces';
import {
  activateImportSchema,
  createImportIndexes,
  createImportSchema,
} from './importSchema';
import {insertRows} from './insertRows';
import {formatCount, type ReportProgress} from './progress';
import {type TownDirectory, TownEstimator} from './townEstimator';

type AddressRecords = Iterable<AddressRecord> | AsyncIterable<AddressRecord>;

/** Replaces all address data in one transaction. The previous data is served until it commits. */
export async function replaceAddressData(
  pool: Pool,
  records: AddressRecords,
  reportProgress: ReportProgress,
): Promise<void> {
  const summary = await runInTransaction(pool, async client => {
    await createImportSchema(client);
    const towns = await stageRecords(client, records);
    await insertRows(
      client,
      'address_import.towns',
      [...towns.townByPrefix].map(([prefix, town]) => ({prefix, town})),
    );

    reportProgress('Building postcodes');
    const postcodeCount = await buildPostcodes(client);
    reportProgress('Building places');
    const placeCount = await buildPlaces(client, towns, reportProgress);
    if (postcodeCount + placeCount === 0) {
      throw new Error('The files contain no postcodes or places');
    }

    reportProgress('Building indexes');
    await createImportIndexes(client);
    await activateImportSchema(client, reportProgress);
    return `Imported ${formatCount(postcodeCount)} postcode rows and ${formatCount(placeCount)} places`;
  });
  reportProgress(summary);
}

/** Files overlap and come in any order, so records are merged only after all have been read. */
async function stageRecords(
  client: PoolClient,
  records: AddressRecords,
): Promise<TownDirectory> {
  const townEstimator = new TownEstimator();

  async function* generateStagedRows(): AsyncGenerator<LocationRecord> {
    for await (const record of records) {
      townEstimator.addRecord(record);
      if (record.kind !== 'postTown') {
        yield record;
      }
    }
  }

  await client.query(`
    CREATE TEMPORARY TABLE staged_records (
      kind text, name text, lines text[], locality text, district text,
      postcode text COLLATE "C", keywords text
    ) ON COMMIT DROP`);
  await insertRows(client, 'staged_records', generateStagedRows());
  return townEstimator.createDirectory();
}

/** Writes one row for each known street of a postcode, or one row if none is known. */
async function buildPostcodes(client: PoolClient): Promise<number> {
  const {rowCount} = await client.query(`
    INSERT INTO address_import.postcodes (postcode, street, locality, town)
    SELECT postcode, coalesce(street, ''), CASE WHEN locality = estimate.town THEN '' ELSE locality END,
      estimate.town
    FROM (
      SELECT postcode, max(locality) AS locality FROM staged_records
      WHERE kind IN ('postcode', 'street') AND postcode <> '' GROUP BY postcode
    ) AS listed
    LEFT JOIN (
      SELECT DISTINCT postcode, name AS street FROM staged_records
      WHERE kind = 'street' AND postcode <> ''
    ) AS streets USING (postcode)
    LEFT JOIN address_import.towns AS sector ON sector.prefix = left(postcode, -2)
    LEFT JOIN address_import.towns AS district ON district.prefix = split_part(postcode, ' ', 1)
    LEFT JOIN address_import.towns AS area ON area.prefix = rtrim(left(postcode, 2), '0123456789')
    CROSS JOIN LATERAL (SELECT coalesce(sector.town, district.town, area.town, '') AS town) AS estimate`);
  return rowCount ?? 0;
}
