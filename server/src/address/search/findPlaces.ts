import type {Pool} from 'pg';
import type {AddressSuggestion} from '../../../../contract/address';
import type {PlaceKind} from '../placeKind';

/** Bounds the work for a vague query. The import stores the likeliest places first. */
const MAX_MATCHES_PER_WORD_LIST = 200;
const MAX_MATCH_COUNT = 2 * MAX_MATCHES_PER_WORD_LIST;

const MIN_SELECTIVE_WORD_LENGTH = 3;
const COMMON_WORDS = ['avenue', 'close', 'drive', 'lane', 'road', 'street'];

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
  // Also removes duplicate lists.
  const indexQueryByWords = new Map(
    wordLists.map(words => [words.join(' '), createIndexQuery(words)]),
  );
  // IS TRUE makes its condition a filter instead of a part of the index scan.
  const {rows} = await pool.query<PlaceMatch>({
    name: 'findPlaces',
    text: `
      SELECT place.*, query_words AS "queryWords"
      FROM unnest($1::text[], $2::tsquery[]) AS query (query_words, index_query),
        LATERAL (
          SELECT kind, line1, line2, town, postcode, street_postcodes AS "streetPostcodes",
            name_words AS "nameWords", town_words AS "townWords"
          FROM address.places
          WHERE terms @@ index_query
            AND (terms @@ replace(query_words, ' ', '&')::tsquery) IS TRUE
          LIMIT ${MAX_MATCHES_PER_WORD_LIST}
        ) AS place
      LIMIT ${MAX_MATCH_COUNT}`,
    values: [[...indexQueryByWords.keys()], [...indexQueryByWords.values()]],
  });
  return rows;
}

/** Checking a few rows for a frequent term is cheaper than reading that term's index entries. */
function createIndexQuery(words: string[]): string {
  const selectiveWords = words.filter(
    word =>
      word.length >= MIN_SELECTIVE_WORD_LENGTH && !COMMON_WORDS.includes(word),
  );
  return (selectiveWords.length > 1 ? selectiveWords : words).join('&');
}
