import {convertToTitleCase} from '../../titleCase';
import {createLocationRecords} from '../addressRecord';
import {defineHeaderFormat} from './tableFormat';

const AUCTION_PATTERN = /\b(auctions?|aston barclay|bca|manheim)\b/i;
const CATERING_PATTERN = / (cafe|canteen|kitchen|restaurant)\b/i;
const NAME_SEPARATOR_PATTERN = /[@()]| at | - /i;

const motStationFormat = defineHeaderFormat(
  'DVSA MOT stations',
  ['sitenumber', 'tradingname', 'postcode', 'class4'],
  getCell => {
    const [name, locality, ...lines] = [
      'tradingname',
      'town',
      'address1',
      'address2',
      'address3',
    ].map(columnName => convertToTitleCase(getCell(columnName)));
    return createLocationRecords('business', {
      name,
      lines,
      locality,
      postcode: getCell('postcode'),
    });
  },
);

const motorSiteFormat = defineHeaderFormat(
  'fuel and auction sites',
  ['fhrsid', 'kind', 'name', 'postcode'],
  getCell => {
    const name = convertToTitleCase(getCell('name'));
    const postcode = getCell('postcode');
    const lines = ['address1', 'address2', 'address3', 'address4']
      .map(columnName => convertToTitleCase(getCell(columnName)))
      .filter(Boolean);
    const locality = lines.pop();
    if (getCell('kind') !== 'auction') {
      return createLocationRecords('business', {
        name,
        lines,
        locality,
        postcode,
      });
    }
    return createLocationRecords('auction', {
      name: extractAuctionName(name, lines),
      lines: lines.filter(line => !AUCTION_PATTERN.test(line)),
      locality,
      postcode,
      keywords: [name, ...lines].join(' '),
    });
  },
);

/** The row describes the site's canteen, as in "Acme Catering @ Manheim Auctions". */
function extractAuctionName(canteenName: string, lines: string[]): string {
  const candidates = [...canteenName.split(NAME_SEPARATOR_PATTERN), ...lines];
  const name = candidates.find(text => AUCTION_PATTERN.test(text));
  return name?.replace(CATERING_PATTERN, '').trim() ?? canteenName;
}

export const BUSINESS_FORMATS = [motStationFormat, motorSiteFormat];
