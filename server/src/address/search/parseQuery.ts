import {compactIdentifier} from '../../../../contract/identifier';
import {parsePostcode} from '../../../../contract/postcode';
import {DISTRICT_PATTERN} from '../postcodeParts';

const NUMBER = String.raw`\d+[a-z]?(?: ?[-/] ?\d+[a-z]?)?`;
const UNIT = `(?:apartment|apt|flat|plot|suite|units?) (?:[a-z]?${NUMBER}|[a-z](?=[ ,]))`;
/** Matches "12", "12a", "12-14", "Unit B" or "Unit 4, 12" at the start of an address. */
const HOUSE_NUMBER_PATTERN = new RegExp(
  `^(?:${UNIT}(?:,? ${NUMBER})?|${NUMBER})(?=[ ,]|$)`,
  'i',
);
/** Separators, and the "No." of "No. 12". */
const IGNORED_PREFIX_PATTERN = /^[ ,]*(?:(?:no|number)[. ]+(?=\d))?/i;

const DISTRICT = String.raw`\b[a-z]{1,2}\d[a-z\d]?`;
const POSTCODE_CANDIDATE_PATTERN = new RegExp(
  String.raw`${DISTRICT} ?\d[a-z]{2}\b`,
  'gi',
);
const TRAILING_PARTIAL_POSTCODE_PATTERN = new RegExp(
  String.raw`(${DISTRICT})(?: ?\d[a-z]?)?$`,
  'i',
);
/** Captures the area, the numeric part and the last two letters. It needs one real digit. */
const HOMOGLYPH_POSTCODE_PATTERN =
  /\b(?=\w* ?\d)([a-z0]{1,2})([\dio][a-z\d]? ?[\dio])([a-z]{2})\b/gi;

export interface AddressQuery {
  /** Empty if the query does not start with one. */
  houseNumber: string;
  /** The query without its house number and postcode. A partial postcode leaves its district. */
  text: string;
  postcode: string | null;
}

export function parseQuery(query: string): AddressQuery {
  const address = parsePostcode(query) ?? joinLines(query);
  const postcodeText =
    address.match(POSTCODE_CANDIDATE_PATTERN)?.findLast(parsePostcode) ?? '';
  const remainder = address
    .replace(postcodeText, ',')
    .replace(IGNORED_PREFIX_PATTERN, '');
  const houseNumber = HOUSE_NUMBER_PATTERN.exec(remainder)?.[0] ?? '';
  return {
    houseNumber,
    text: remainder
      .slice(houseNumber.length)
      .replace(TRAILING_PARTIAL_POSTCODE_PATTERN, '$1'),
    postcode: parsePostcode(postcodeText),
  };
}

/** Returns each way to parse `query` as the start of a postcode: `b19` is `B19` or `B1 9`. */
export function parsePostcodePrefixes(query: string): string[] {
  const text = compactIdentifier(query);
  const hasSeparatedDigits = /\d\W+\d/.test(query);
  const [, district = '', inwardCode] = /^(.+)(\d[A-Z]?)$/.exec(text) ?? [];
  return [
    ...(DISTRICT_PATTERN.test(text) && !hasSeparatedDigits ? [text] : []),
    ...(DISTRICT_PATTERN.test(district) ? [`${district} ${inwardCode}`] : []),
  ];
}

/** Corrects O for 0, 0 for O and I for 1 in a postcode: `S015 OAA` becomes `SO15 0AA`. */
export function correctPostcodeHomoglyphs(query: string): string {
  return query.replace(
    HOMOGLYPH_POSTCODE_PATTERN,
    (_match, area: string, digits: string, letters: string) =>
      area.replaceAll('0', 'O') +
      digits.replace(/o/gi, '0').replace(/i/gi, '1') +
      letters,
  );
}

function joinLines(query: string): string {
  return query
    .trim()
    .replace(/[\r\n]+/g, ', ')
    .replace(/[\s\p{Cc}]+/gu, ' ');
}
