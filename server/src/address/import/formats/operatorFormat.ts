import {parsePostcode} from '../../../../../contract/postcode';
import {createLocationRecords} from '../addressRecord';
import {normalizeColumnName, type TableFormat} from './tableFormat';

const MAX_CELL_LENGTH = 200;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** Each column, and the normalised headings that select it. The first one present is used. */
const HEADINGS_BY_COLUMN = {
  name: [
    'name',
    'sitename',
    'businessname',
    'companyname',
    'tradingname',
    'locationname',
    'site',
    'business',
    'company',
    'location',
    'auction',
    'compound',
    'depot',
  ],
  address: ['address', 'siteaddress', 'streetaddress'],
  line1: ['address1', 'addressline1', 'line1'],
  line2: ['address2', 'addressline2', 'line2'],
  line3: ['address3', 'addressline3', 'line3'],
  street: ['street'],
  town: ['town', 'posttown', 'city', 'towncity', 'citytown'],
  postcode: ['postcode', 'postalcode', 'sitepostcode'],
  aliases: ['aliases', 'alias', 'shortname'],
};
const LINE_COLUMNS = ['address', 'line1', 'line2', 'line3', 'street'];

/** The operator can correct this file, so an invalid row fails the import instead of being skipped. */
export const operatorFormat: TableFormat = {
  name: 'operator sites',
  hasHeaderRow: true,
  matchColumns(cells) {
    const headings = cells.map(normalizeColumnName);
    const columnByHeading = new Map(
      Object.entries(HEADINGS_BY_COLUMN).map(([column, candidates]) => [
        candidates.find(candidate => headings.includes(candidate)),
        column,
      ]),
    );
    const columns = headings.map(heading => columnByHeading.get(heading) ?? '');
    return columns.includes('name') && columns.includes('postcode')
      ? columns
      : null;
  },
  parseRow(getCell) {
    for (const column of Object.keys(HEADINGS_BY_COLUMN)) {
      validateCell(column, getCell(column));
    }
    return createLocationRecords('operatorSite', {
      name: getCell('name'),
      lines: LINE_COLUMNS.flatMap(column => getCell(column).split(/ ?, ?/)),
      locality: getCell('town'),
      postcode: getCell('postcode'),
      keywords: getCell('aliases'),
    });
  },
};

function validateCell(column: string, value: string): void {
  if (value.length > MAX_CELL_LENGTH) {
    throw new Error(`${column} exceeds ${MAX_CELL_LENGTH} characters`);
  }
  if (value.includes(REPLACEMENT_CHARACTER)) {
    throw new Error(
      `${column} "${value}" has an invalid character. Save the file as CSV UTF-8`,
    );
  }
  if (column === 'name' && value === '') {
    throw new Error('name is empty');
  }
  if (column === 'postcode' && !parsePostcode(value)) {
    throw new Error(`postcode "${value}" is not a complete UK postcode`);
  }
}
