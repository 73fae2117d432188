import type {PlaceKind} from '../../placeKind';
import {createLocationRecords, type LocationRecord} from '../addressRecord';
import {
  defineHeaderFormat,
  type GetCell,
  type TableFormat,
} from './tableFormat';

const COLUMN_COUNT = 34;
/** The columns in use, under the names that the extracts give them. */
const COLUMN_NAME_BY_INDEX = new Map([
  [2, 'name'],
  [4, 'name2'],
  [6, 'type'],
  [7, 'localtype'],
  [16, 'district'],
  [18, 'place'],
]);

const KIND_BY_TYPE = new Map<string, PlaceKind>([
  ['populatedPlace', 'locality'],
  ['Named Road', 'street'],
  ['Section Of Named Road', 'street'],
  ['Airfield', 'business'],
  ['Airport', 'business'],
  ['Port Consisting of Docks and Nautical Berthing', 'business'],
  ['Railway Station', 'business'],
  ['Road User Services', 'business'],
  ['Vehicular Ferry Terminal', 'business'],
]);

/** A bilingual place has the English name last: "Porthaethwy / Menai Bridge". */
function getLocality(getCell: GetCell): string {
  return getCell('place').replace(/.* \/ /, '');
}

/** Returns one record for each language in which the row has a name. */
function parsePlace(kind: PlaceKind, getCell: GetCell): LocationRecord[] {
  return [getCell('name'), getCell('name2')].flatMap(name =>
    createLocationRecords(kind, {
      name,
      locality: getLocality(getCell),
      district: getCell('district'),
      keywords: getCell('place'),
    }),
  );
}

const openNamesFormat: TableFormat = {
  name: 'OS Open Names',
  hasHeaderRow: false,
  matchColumns: cells =>
    cells.length === COLUMN_COUNT && cells[1]?.startsWith('http')
      ? cells.map((_cell, index) => COLUMN_NAME_BY_INDEX.get(index) ?? '')
      : null,
  parseRow(getCell) {
    if (getCell('localtype') === 'Postcode') {
      return createLocationRecords('postcode', {
        postcode: getCell('name'),
        locality: getLocality(getCell),
      });
    }
    const kind =
      KIND_BY_TYPE.get(getCell('type')) ??
      KIND_BY_TYPE.get(getCell('localtype'));
    return kind ? parsePlace(kind, getCell) : [];
  },
};

export const OPEN_NAMES_FORMATS = [
  openNamesFormat,
  defineHeaderFormat(
    'roads extract',
    ['name', 'name2', 'district', 'place'],
    getCell => parsePlace('street', getCell),
  ),
  defineHeaderFormat(
    'places extract',
    ['name', 'name2', 'district', 'localtype'],
    getCell => parsePlace('locality', getCell),
  ),
];
