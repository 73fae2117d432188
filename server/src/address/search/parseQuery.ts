import {parsePostcode} from '../../../../contract/postcode';
import {DISTRICT_PATTERN} from '../postcodeParts';

const NUMBER = String.raw`\d+[a-z]?(?: ?[-/] ?\d+[a-z]?)?`;
const UNIT = `(?:units?|flat|plot) [a-z]?${NUMBER}`;
/** Matches "12", "12a", "12-14", "Unit B2" or "Unit 4, 12" at the start of an address. */
const HOUSE_NUMBER_PATTERN = new RegExp(
  `^(?:${UNIT}(?:,? ${NUMBER})?|${NUMBER})(?=[ ,]|$)`,
  'i',
);
const POSTCODE_CANDIDATE_PATTERN = /\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}\b/gi;
const INCOMPLETE_INWARD_CODE_PATTERN = /(?<=\b[a-z]{1,2}\d[a-z\d]?) \d[a-z]?$/i;

export interface AddressQuery {
  /** Empty if the query does not start with one. */
  houseNumber: string;
  /** The query without its house number and complete postcode. */
  text: string;
  postcode: string | null;
}

export function parseQuery(query: string): AddressQuery {
  const address = parsePostcode(query) ?? query.replace(/[\s\p{Cc}]+/gu, ' ');
  const postcodeText =
    address.match(POSTCODE_CANDIDATE_PATTERN)?.findLast(parsePostcode) ?? '';
  const remainder = address.replace(postcodeText, '').trim();
  const houseNumber = HOUSE_NUMBER_PATTERN.exec(remainder)?.[0] ?? '';
  return {
    houseNumber,
    text: remainder
      .slice(houseNumber.length)
      .replace(INCOMPLETE_INWARD_CODE_PATTERN, ''),
    postcode: parsePostcode(postcodeText),
  };
}

/** Returns each reading of `query` as the start of a postcode: `b19` is `B19` or `B1 9`. */
export function parsePostcodePrefixes(query: string): string[] {
  const text = query.trim().toUpperCase();
  const [, district = '', inwardCode] =
    /^(\S+?)\s*(\d[A-Z]?)$/.exec(text) ?? [];
  return [
    ...(DISTRICT_PATTERN.test(text) ? [text] : []),
    ...(DISTRICT_PATTERN.test(district) ? [`${district} ${inwardCode}`] : []),
  ];
}
