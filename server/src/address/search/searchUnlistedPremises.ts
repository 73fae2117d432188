import type {Pool} from 'pg';
import type {AddressSuggestion} from '../../../../contract/address';
import {isStreetOrLocality} from '../placeKind';
import {parseQuery} from './parseQuery';
import {searchWords} from './searchWords';
import {formatStreetLine, splitTypedLines} from './typedAddress';

/**
 * The data lists no houses and few businesses. This keeps the first line of the query, and finds
 * the street or locality in the other lines.
 */
export async function searchUnlistedPremises(
  pool: Pool,
  queryText: string,
): Promise<AddressSuggestion[]> {
  const {houseNumber, text} = parseQuery(queryText);
  const [firstLine = '', ...otherLines] = splitTypedLines(text);
  const matches = await searchWords(pool, otherLines.join(', '));
  const places = matches.filter(match => isStreetOrLocality(match.kind));

  // Other names are weaker matches, such as every street of a town.
  return places
    .filter(place => place.nameWords === places[0]?.nameWords)
    .map(place => ({
      ...place,
      line1: formatStreetLine(houseNumber, firstLine),
      line2: [place.line1, place.line2].filter(Boolean).join(', '),
    }));
}
