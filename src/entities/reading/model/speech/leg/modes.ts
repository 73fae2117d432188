import type {LegMode} from '@/entities/leg/model/leg';
import {createWordSet} from '../../formats/wordSet';
import {createPhraseMatcher} from '../phrases';
import {getWord, type Match, type Token} from '../tokens';

const matchModeName = createPhraseMatcher<LegMode>({
  train: 'train, trains, rail, railway, tube, underground, overground, metro',
  bus: `bus, buses, bussed, coach, minibus, shuttle, megabus, national express, rail replacement,
    rail replacement bus`,
  taxi: 'taxi, taxis, cab, black cab, minicab, mini cab, uber, private hire',
  drive: `drive, drove, driving, driven, by car, hire car, fuel, fuelled, refuelled, petrol, diesel,
    unleaded, filled up, fill up`,
  walk: 'walk, walked, walking, on foot, by foot',
  flight: 'flight, flew, fly, flying, plane, aeroplane, airplane, by air',
  other:
    'ferry, boat, tram, lift, bike, bicycle, cycle, cycled, scooter, hitched, hitchhiked',
});

const PLACE_NOUNS = createWordSet(
  'station stop rank depot terminal port interchange park road street lane centre',
);
export const ARTICLES = createWordSet('the a an my our');
const NEGATING_WORDS = createWordSet('not missed');
const matchCancellation = createPhraseMatcher({
  cancelled:
    'cancelled, was cancelled, were cancelled, got cancelled, never came',
});

/** Matches a mode of travel that is not part of a place, as it is in "bus station". */
export function matchMode(
  tokens: readonly Token[],
  index: number,
): Match<LegMode> | null {
  const mode = matchModeName(tokens, index);
  if (!mode) {
    return null;
  }
  const isPlace =
    PLACE_NOUNS.has(getWord(tokens, mode.endIndex)) &&
    !tokens[mode.endIndex - 1]?.endsClause;
  return isPlace ? null : mode;
}

/** Matches a mode, except in phrases such as "missed the bus" and "the train was cancelled". */
export function matchTravelledMode(
  tokens: readonly Token[],
  index: number,
): Match<LegMode> | null {
  const mode = matchMode(tokens, index);
  const hasArticle = ARTICLES.has(getWord(tokens, index - 1));
  const previousWord = getWord(tokens, index - (hasArticle ? 2 : 1));
  return mode &&
    !NEGATING_WORDS.has(previousWord) &&
    !matchCancellation(tokens, mode.endIndex)
    ? mode
    : null;
}
