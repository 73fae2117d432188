import {isStreetOrLocality, TRADE_SITE_KINDS} from '../placeKind';
import {splitWords} from '../words';
import type {PlaceMatch} from './findPlaces';
import {formatStreetLine} from './typedAddress';

/** A query word takes the first score that applies. A match elsewhere in the address scores 0. */
const WORD_SCORES = [
  {field: 'name', isExact: true, score: 4},
  {field: 'town', isExact: true, score: 3},
  {field: 'name', isExact: false, score: 3},
  {field: 'town', isExact: false, score: 2.5},
] as const;
const UNMATCHED_NAME_WORD_PENALTY = 0.5;
const TRADE_SITE_BONUS = 1.5;
/** After a house number, a street is likelier than a locality of the same name. */
const NUMBERED_LOCALITY_PENALTY = 0.25;
/** Lists a street's postcodes after other close matches, but before the businesses on it. */
const STREET_POSTCODE_PENALTY = 1.25;

interface ScoredAddress {
  address: PlaceMatch;
  score: number;
}

/** Returns the addresses of `matches`, best first. Equal scores keep their order. */
export function rankPlaces(
  matches: PlaceMatch[],
  houseNumber: string,
): PlaceMatch[] {
  const houseNumberWords = splitWords(houseNumber);
  return matches
    .flatMap(match =>
      listAddresses(match, scoreMatch(match, houseNumberWords), houseNumber),
    )
    .sort((first, second) => second.score - first.score)
    .map(({address}) => address);
}

function scoreMatch(match: PlaceMatch, houseNumberWords: string[]): number {
  const unmatchedWords = {
    name: match.nameWords.split(' '),
    town: match.townWords.split(' '),
  };
  let totalScore = TRADE_SITE_KINDS.includes(match.kind) ? TRADE_SITE_BONUS : 0;
  if (match.kind === 'locality' && houseNumberWords.length > 0) {
    totalScore -= NUMBERED_LOCALITY_PENALTY;
  }

  for (const queryWord of [
    ...match.queryWords.split(' '),
    ...houseNumberWords,
  ]) {
    for (const {field, isExact, score} of WORD_SCORES) {
      const index = unmatchedWords[field].findIndex(word =>
        isExact ? word === queryWord : word.startsWith(queryWord),
      );
      if (index !== -1) {
        unmatchedWords[field].splice(index, 1);
        totalScore += score;
        break;
      }
    }
  }
  return totalScore - unmatchedWords.name.length * UNMATCHED_NAME_WORD_PENALTY;
}

/** The data does not say which postcode a house has, so a street comes first without one. */
function listAddresses(
  match: PlaceMatch,
  score: number,
  houseNumber: string,
): ScoredAddress[] {
  if (!isStreetOrLocality(match.kind)) {
    return [{address: match, score}];
  }
  const address = {...match, line1: formatStreetLine(houseNumber, match.line1)};
  const postcodes = match.streetPostcodes.split(',').filter(Boolean);
  return [
    {address, score},
    ...postcodes.map(postcode => ({
      address: {...address, postcode},
      score: score - STREET_POSTCODE_PENALTY,
    })),
  ];
}
