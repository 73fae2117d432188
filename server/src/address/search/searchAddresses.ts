import type {Pool} from 'pg';
import type {AddressSuggestion} from '../../../../contract/address';
import {
  searchCompletePostcode,
  searchMistypedPostcode,
  searchPartialPostcode,
} from './searchPostcodes';
import {searchUnlistedPremises} from './searchUnlistedPremises';
import {searchWords} from './searchWords';
import {selectSuggestions} from './suggestions';

/** The first one with results is used. One that does not apply to a query sends no SQL. */
const SEARCH_STRATEGIES = [
  searchPartialPostcode,
  searchCompletePostcode,
  searchWords,
  searchMistypedPostcode,
  searchUnlistedPremises,
];

export async function searchAddresses(
  pool: Pool,
  queryText: string,
): Promise<AddressSuggestion[]> {
  for (const runSearch of SEARCH_STRATEGIES) {
    const addresses = await runSearch(pool, queryText);
    if (addresses.length > 0) {
      return selectSuggestions(addresses);
    }
  }
  return [];
}
