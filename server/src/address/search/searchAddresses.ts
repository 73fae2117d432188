import type {Pool} from 'pg';
import type {AddressSuggestion} from '../../../../contract/address';
import {parsePostcodePrefixes, parseQuery} from './parseQuery';
import {searchPostcode, searchPostcodePrefix} from './searchPostcodes';
import {searchWords} from './searchWords';
import {selectSuggestions} from './suggestions';

export async function searchAddresses(
  pool: Pool,
  queryText: string,
): Promise<AddressSuggestion[]> {
  for (const prefix of parsePostcodePrefixes(queryText)) {
    const addresses = await searchPostcodePrefix(pool, prefix);
    if (addresses.length > 0) {
      return selectSuggestions(addresses);
    }
  }

  const query = parseQuery(queryText);
  return selectSuggestions(
    query.postcode
      ? await searchPostcode(pool, query.postcode, query)
      : await searchWords(pool, query),
  );
}
