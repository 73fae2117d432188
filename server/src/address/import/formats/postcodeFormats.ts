import {parsePostcode} from '../../../../../contract/postcode';
import {DISTRICT_PATTERN, getDistrict} from '../../postcodeParts';
import {createLocationRecords} from '../addressRecord';
import {defineHeaderFormat, type TableFormat} from './tableFormat';

const CODE_POINT_COLUMN_COUNT = 10;
const GEONAMES_COLUMN_COUNT = 12;

const codePointFormat: TableFormat = {
  name: 'Code-Point Open',
  hasHeaderRow: false,
  matchColumns: cells =>
    cells.length === CODE_POINT_COLUMN_COUNT && parsePostcode(cells[0] ?? '')
      ? ['postcode']
      : null,
  parseRow: getCell =>
    createLocationRecords('postcode', {postcode: getCell('postcode')}),
};

const postcodeListFormat: TableFormat = {
  name: 'postcode list',
  hasHeaderRow: true,
  matchColumns: cells => (cells.join() === 'postcode' ? cells : null),
  parseRow: codePointFormat.parseRow,
};

/** GB.zip lists districts, and GB_full.csv.zip lists complete postcodes. */
const geoNamesFormat: TableFormat = {
  name: 'GeoNames',
  hasHeaderRow: false,
  matchColumns: cells =>
    cells.length === GEONAMES_COLUMN_COUNT && cells[0] === 'GB'
      ? ['country', 'code', 'place']
      : null,
  parseRow(getCell) {
    const code = getCell('code');
    const place = getCell('place');
    return DISTRICT_PATTERN.test(code)
      ? createLocationRecords('locality', {name: place, district: code})
      : createLocationRecords('postcode', {postcode: code, locality: place});
  },
};

const onsDirectoryFormat = defineHeaderFormat(
  'ONS Postcode Directory',
  ['pcds', 'doterm'],
  getCell => {
    const postcode = getCell('pcds');
    const isTerminated = getCell('doterm') !== '';
    // Commercial use of this source's Northern Irish rows needs a separate licence.
    return isTerminated || postcode.startsWith('BT')
      ? []
      : createLocationRecords('postcode', {postcode});
  },
);

/** Allows no other column. A list of sites with an unknown name heading also has these two. */
const postcodeStreetFormat: TableFormat = {
  name: 'streets by postcode',
  hasHeaderRow: true,
  matchColumns: cells => (cells.join() === 'postcode,street' ? cells : null),
  parseRow: getCell =>
    createLocationRecords('street', {
      name: getCell('street'),
      postcode: getCell('postcode'),
    }),
};

const postTownFormats = ['sector', 'district'].map(prefixColumn =>
  defineHeaderFormat(
    `post towns by ${prefixColumn}`,
    [prefixColumn, 'posttown'],
    getCell => {
      const prefix = getCell(prefixColumn).toUpperCase();
      const town = getCell('posttown');
      return town && DISTRICT_PATTERN.test(getDistrict(prefix))
        ? [{kind: 'postTown', prefix, town}]
        : [];
    },
  ),
);

export const POSTCODE_FORMATS = [
  codePointFormat,
  postcodeListFormat,
  geoNamesFormat,
  onsDirectoryFormat,
  postcodeStreetFormat,
  ...postTownFormats,
];
