import type {PoolClient} from 'pg';
import {PLACE_KINDS} from '../placeKind';
import {getSpellingKeys} from '../spelling';
import {BATCH_ROW_COUNT, insertRows} from './insertRows';
import {createPlaceRow, type MergedPlace, type PlaceRow} from './placeRow';
import {formatCount, type ReportProgress} from './progress';
import type {TownDirectory} from './townEstimator';

const PROGRESS_INTERVAL_PLACE_COUNT = 100_000;

/** Fills `places` and `terms` from the staged records, and returns the number of places. */
export async function buildPlaces(
  client: PoolClient,
  towns: TownDirectory,
  reportProgress: ReportProgress,
): Promise<number> {
  const placeCountByTerm = new Map<string, number>();
  let placeCount = 0;

  async function* generatePlaceRows(): AsyncGenerator<PlaceRow> {
    for await (const place of readMergedPlaces(client)) {
      const row = createPlaceRow(place, towns);
      for (const term of row.terms.split(' ')) {
        placeCountByTerm.set(term, (placeCountByTerm.get(term) ?? 0) + 1);
      }
      yield row;
      placeCount += 1;
      if (placeCount % PROGRESS_INTERVAL_PLACE_COUNT === 0) {
        reportProgress(`Building places: ${formatCount(placeCount)} so far`);
      }
    }
  }

  function* generateTermRows(): Generator<object> {
    for (const [term, count] of placeCountByTerm) {
      yield {term, place_count: count, spelling_keys: getSpellingKeys(term)};
    }
  }

  await insertRows(client, 'address_import.places', generatePlaceRows());
  await insertRows(client, 'address_import.terms', generateTermRows());
  return placeCount;
}

/** A search reads matches in storage order up to a limit, so the likeliest places come first. */
async function* readMergedPlaces(
  client: PoolClient,
): AsyncGenerator<MergedPlace> {
  await client.query(
    `DECLARE merged_places CURSOR FOR
      SELECT kind, min(name) AS name, lines, locality, district,
        array_remove(array_agg(DISTINCT postcode), '') AS postcodes,
        string_agg(keywords, ' ') AS keywords
      FROM staged_records
      WHERE kind <> 'postcode'
      GROUP BY kind, lower(name), lines, locality, district,
        CASE WHEN kind <> 'street' THEN postcode END
      ORDER BY array_position($1, kind), length(min(name)), min(name), district`,
    [PLACE_KINDS],
  );
  let rows: MergedPlace[];
  do {
    ({rows} = await client.query(
      `FETCH ${BATCH_ROW_COUNT} FROM merged_places`,
    ));
    yield* rows;
  } while (rows.length > 0);
}
