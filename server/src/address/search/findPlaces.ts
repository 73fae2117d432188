import type {Pool} from 'pg';
import type {AddressSuggestion} from '../../../../contract/address';
import type {PlaceKind} from '../placeKind';

/** Bounds the work for a vague query. The import stores the likeliest places first. */
const MAX_MATCHES_PER_WORD_LIST = 200;
const MAX_MATCH_COUNT = 2 * MAX_MATCHES_PER_WORD_LIST;

export interface PlaceMatch extends AddressSuggestion {
  kind: PlaceKind;
  /** Separated by commas. */
  streetPostcodes: string;
  /** These three are separated by spaces. */
  nameWords: string;
  townWords: string;
  queryWords: string;
}

/** Finds the places in which every word of one of `wordLists` starts some word. */
export async function findPlaces(
  pool: Pool,
  wordLists: string[][],
): Promise<PlaceMatch[]> {
  const {rows} = await pool.query<PlaceMatch>({
    name: 'findPlaces',
    text: `
      SELECT place.*, query_words AS "queryWords"
      FROM unnest($1::text[]) AS query_words,
        LATERAL (
          SELECT kind, line1, line2, town, postcode, street_postcodes AS "streetPostcodes",
            name_words AS "nameWords", town_words AS "townWords"
          FROM address.places
          WHERE terms @@ replace(query_words, ' ', '&')::tsquery
          LIMIT ${MAX_MATCHES_PER_WORD_LIST}
        ) AS place
      LIMIT ${MAX_MATCH_COUNT}`,
    values: [wordLists.map(words => words.join(' '))],
  });
  return rows;
}
