import type {Pool} from 'pg';
import type {AddressSuggestion} from '../../../../contract/address';
import {PLACE_KINDS, type PlaceKind, TRADE_SITE_KINDS} from '../placeKind';
import {getPostcodePrefixes} from '../postcodeParts';
import {getNameKey, splitWords} from '../words';
import type {AddressQuery} from './parseQuery';
import {
  capitalizeWords,
  formatStreetLine,
  MAX_SUGGESTION_COUNT,
} from './suggestions';

/** Above the number of businesses in any one postcode. */
const MAX_BUSINESS_COUNT = 50;

interface PostcodeRow extends AddressSuggestion {
  /** Null if the row is the postcode itself rather than a business in it. */
  nameWords: string | null;
}

/** Returns the trade sites whose postcode starts with `prefix`, and then the postcodes that do. */
export function searchPostcodePrefix(
  pool: Pool,
  prefix: string,
): Promise<AddressSuggestion[]> {
  return findRows(pool, prefix, TRADE_SITE_KINDS);
}

/** Returns the businesses that the query names, the typed address, and the other businesses. */
export async function searchPostcode(
  pool: Pool,
  postcode: string,
  query: AddressQuery,
): Promise<AddressSuggestion[]> {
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

/** Keeps the typed house number, and the typed lines unless `address` already has all their words. */
function mergeTypedLines(
  address: AddressSuggestion,
  {houseNumber, text}: AddressQuery,
): AddressSuggestion {
  const {line1, line2, town} = address;
  const knownWords = splitWords(`${line1} ${line2} ${town}`);
  const isKnown = splitWords(text).every(word =>
    knownWords.some(knownWord => knownWord.startsWith(word)),
  );
  const [street = '', ...otherLines] = isKnown
    ? [line1, line2]
    : capitalizeWords(removeTrailingTown(text, town))
        .split(',')
        .map(line => line.trim())
        .filter(Boolean);
  return {
    ...address,
    line1: formatStreetLine(houseNumber, street),
    line2: otherLines.join(', '),
  };
}

function removeTrailingTown(text: string, town: string): string {
  const townKey = getNameKey(town);
  const townStart = [...text.matchAll(/[ ,]/g)].find(
    ({index}) => getNameKey(text.slice(index)) === townKey,
  );
  return text.slice(0, townStart?.index);
}
