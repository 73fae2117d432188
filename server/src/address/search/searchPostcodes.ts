import type {Pool} from 'pg';
import type {AddressSuggestion} from '../../../../contract/address';
import {PLACE_KINDS, type PlaceKind, TRADE_SITE_KINDS} from '../placeKind';
import {getPostcodePrefixes} from '../postcodeParts';
import {splitWords} from '../words';
import {
  correctPostcodeHomoglyphs,
  parsePostcodePrefixes,
  parseQuery,
} from './parseQuery';
import {MAX_SUGGESTION_COUNT} from './suggestions';
import {mergeTypedLines} from './typedAddress';

/** Above the number of businesses in any one postcode. */
const MAX_BUSINESS_COUNT = 50;

interface PostcodeRow extends AddressSuggestion {
  /** Null if the row is the postcode itself rather than a business in it. */
  nameWords: string | null;
}

/** Returns the trade sites whose postcode starts with the query, and then the postcodes that do. */
export async function searchPartialPostcode(
  pool: Pool,
  queryText: string,
): Promise<AddressSuggestion[]> {
  for (const prefix of parsePostcodePrefixes(queryText)) {
    const rows = await findRows(pool, prefix, TRADE_SITE_KINDS);
    if (rows.length > 0) {
      return rows;
    }
  }
  return [];
}

/** Returns the businesses that the query names, the typed address, and the other businesses. */
export async function searchCompletePostcode(
  pool: Pool,
  queryText: string,
): Promise<AddressSuggestion[]> {
  const query = parseQuery(queryText);
  const {postcode} = query;
  if (!postcode) {
    return [];
  }
  const rows = await findRows(pool, postcode, PLACE_KINDS);
  const businesses = rows.filter(row => row.nameWords !== null);
  const listedAddresses = rows.filter(row => row.nameWords === null);
  const addresses =
    listedAddresses.length > 0
      ? listedAddresses
      : await findUnlistedPostcode(pool, postcode);

  const [firstWord] = splitWords(query.text);
  const namedBusinesses = businesses.filter(
    ({nameWords}) => firstWord && ` ${nameWords}`.includes(` ${firstWord}`),
  );
  return [
    ...namedBusinesses,
    ...addresses.map(address => mergeTypedLines(address, query)),
    ...businesses,
  ];
}

export function searchMistypedPostcode(
  pool: Pool,
  queryText: string,
): Promise<AddressSuggestion[]> {
  return searchCompletePostcode(pool, correctPostcodeHomoglyphs(queryText));
}

async function findRows(
  pool: Pool,
  prefix: string,
  placeKinds: readonly PlaceKind[],
): Promise<PostcodeRow[]> {
  // A range, unlike LIKE, uses the index in a prepared statement. "~" sorts after every letter.
  const {rows} = await pool.query<PostcodeRow>({
    name: 'findPostcodeRows',
    text: `
      (SELECT line1, line2, town, postcode, name_words AS "nameWords"
        FROM address.places
        WHERE postcode BETWEEN $1 AND $1 || '~' AND kind = ANY ($2)
        ORDER BY postcode LIMIT ${MAX_BUSINESS_COUNT})
      UNION ALL
      (SELECT street, locality, town, postcode, NULL
        FROM address.postcodes
        WHERE postcode BETWEEN $1 AND $1 || '~'
        ORDER BY postcode, street LIMIT ${MAX_SUGGESTION_COUNT})`,
    values: [prefix, placeKinds],
  });
  return rows;
}

/** A new or Northern Irish postcode may be absent from the data, but its town is still known. */
async function findUnlistedPostcode(
  pool: Pool,
  postcode: string,
): Promise<AddressSuggestion[]> {
  const {rows} = await pool.query<{town: string}>(
    'SELECT town FROM address.towns WHERE prefix = ANY ($1) ORDER BY prefix DESC LIMIT 1',
    [getPostcodePrefixes(postcode)],
  );
  return rows.map(({town}) => ({line1: '', line2: '', town, postcode}));
}
