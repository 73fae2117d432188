import type {Pool} from 'pg';
import type {AddressSuggestion} from '../../../../contract/address';
import {splitWords} from '../words';
import {findCorrections} from './findCorrections';
import {findPlaces, type PlaceMatch} from './findPlaces';
import type {AddressQuery} from './parseQuery';
import {rankPlaces} from './rankPlaces';

/** Bounds the work for a long query. This many words are enough to identify any place. */
const MAX_WORD_COUNT = 10;

export async function searchWords(
  pool: Pool,
  {houseNumber, text}: AddressQuery,
): Promise<AddressSuggestion[]> {
  const words = splitWords(text).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) {
    return [];
  }

  // A leading number can also be part of a name, as in "247 Autos".
  const wordLists = houseNumber
    ? [[...splitWords(houseNumber), ...words], words]
    : [words];
  const matches = await findPlaces(pool, wordLists);
  return rankPlaces(
    matches.length > 0 ? matches : await findCorrectedPlaces(pool, words),
    houseNumber,
  );
}

async function findCorrectedPlaces(
  pool: Pool,
  words: string[],
): Promise<PlaceMatch[]> {
  const {likely, unlikely} = await findCorrections(pool, words);
  const matches = await findPlaces(pool, likely);
  return matches.length > 0 ? matches : findPlaces(pool, unlikely);
}
