import type {Pool} from 'pg';
import {splitWords} from '../words';
import {findCorrections} from './findCorrections';
import {findPlaces, type PlaceMatch} from './findPlaces';
import {parseQuery} from './parseQuery';
import {rankPlaces} from './rankPlaces';
import {removeRegion} from './regions';

/** Bounds the work for a long query. This many words are enough to identify any place. */
const MAX_WORD_COUNT = 10;

/** Returns the places that match the words of the query, or else their corrections, best first. */
export async function searchWords(
  pool: Pool,
  queryText: string,
): Promise<PlaceMatch[]> {
  const {houseNumber, text} = parseQuery(queryText);
  const words = splitWords(text).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) {
    return [];
  }
  const textWithoutRegion = removeRegion(words.join(' '));
  const requiredWords = textWithoutRegion
    ? textWithoutRegion.split(' ')
    : words;

  const matches = await findPlaces(pool, [
    // A leading number can also be part of a name, as in "247 Autos".
    [...splitWords(houseNumber), ...words],
    words,
    requiredWords,
    // As in "Newcastle on Tyne".
    requiredWords.map(word => (word === 'on' ? 'upon' : word)),
  ]);
  return rankPlaces(
    matches.length > 0
      ? matches
      : await findCorrectedPlaces(pool, requiredWords),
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
