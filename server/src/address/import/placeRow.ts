import type {PlaceKind} from '../placeKind';
import {getNameKey, splitWords} from '../words';
import type {LocationRecord} from './addressRecord';
import {getAliasWords} from './nameAliases';
import type {TownDirectory} from './townEstimator';

/** The staged records that describe one place. Only a street has several postcodes. */
export interface MergedPlace extends Omit<LocationRecord, 'kind' | 'postcode'> {
  kind: PlaceKind;
  postcodes: string[];
}

/** A row of `address.places`. */
export interface PlaceRow {
  kind: PlaceKind;
  line1: string;
  line2: string;
  town: string;
  postcode: string;
  street_postcodes: string;
  name_words: string;
  town_words: string;
  terms: string;
}

export function createPlaceRow(
  place: MergedPlace,
  towns: TownDirectory,
): PlaceRow {
  const {kind, name, locality, district, postcodes, keywords} = place;
  const [postcode = ''] = postcodes;
  const town = getTown(place, towns);
  const lines = [...place.lines, locality];
  const isTown = kind === 'locality' && getNameKey(name) === getNameKey(town);

  const nameWords = splitWords(name);
  nameWords.push(...getAliasWords(nameWords));
  const otherWords = splitWords([...lines, town, district, keywords].join(' '));

  return {
    kind,
    // A locality leaves the first line free for a typed house number.
    line1: kind === 'locality' ? '' : name,
    line2:
      kind === 'locality' && !isTown
        ? name
        : formatMiddleLines(lines, name, town),
    town,
    postcode: kind === 'street' ? '' : postcode,
    street_postcodes: kind === 'street' ? postcodes.join() : '',
    name_words: nameWords.join(' '),
    town_words: [...new Set(splitWords(`${locality} ${town}`))].join(' '),
    terms: [
      ...new Set([...nameWords, ...otherWords].flatMap(listPrefixes)),
    ].join(' '),
  };
}

function getTown(
  {kind, name, locality, district, postcodes}: MergedPlace,
  towns: TownDirectory,
): string {
  if (kind === 'operatorSite' && locality) {
    return locality;
  }
  return towns.resolveTown(
    postcodes[0] ?? district,
    kind === 'locality' ? name : locality,
  );
}

/** Drops the lines that repeat another or the name, and everything from the town onwards. */
function formatMiddleLines(
  lines: string[],
  name: string,
  town: string,
): string {
  const keys = lines.map(getNameKey);
  const nameKey = getNameKey(name);
  const townIndex = keys.indexOf(getNameKey(town));
  return keys
    .slice(0, townIndex === -1 ? undefined : townIndex)
    .flatMap((key, index) =>
      key && key !== nameKey && keys.indexOf(key) === index
        ? [lines[index]]
        : [],
    )
    .join(', ');
}

function listPrefixes(word: string): string[] {
  return Array.from(word, (_character, index) => word.slice(0, index + 1));
}
