import {type Address, createAddress} from '@/entities/address/model/address';
import {TEXT_LIMITS} from '@/shared/lib/textLimits';
import {STREET_TYPE} from '../formats/street';

/** A number that does not start a code such as 8U75. */
const HOUSE_NUMBER_PATTERN = /^\d+(?![a-z]{0,2}\d)/i;
const SUBDIVISION_PATTERN = /^(?:unit|flat|plot|suite)(?![a-z]{2})/i;
const STREET_PATTERN = new RegExp(
  String.raw`(?:${STREET_TYPE}|\b(?:rd|way|ave|estate|park))$`,
  'i',
);
const BUSINESS_PATTERN =
  /\b(?:ltd|limited|plc|motors?|autos?|cars?|group|centre|compound|auctions?|garage|sales|commercials|depot)$/i;
const NON_ADDRESS_PATTERNS = [
  /\d:\d|\d[ap]m\b/, // time
  /\d{5}/, // phone number
  /[A-Z]{2}\d\d ?[A-Z]{3}/, // registration
  /[@·]/, // e-mail address, or a list of details
  /^post ?code$/i, // label
];
/** Includes the dotted or ruled lines of a form. */
const PART_SEPARATOR_PATTERN = /[,;]| [-–] |\.\.|__/;
const TRIMMED_PART_PATTERN = /\w(?:.*[\w)])?/;
/** A line this long that has a comma is running text, so its end need not be the end of a part. */
const MIN_WRAPPED_LINE_LENGTH = 30;

export function hasStreet(text: string): boolean {
  return splitParts(text).some(
    part => /[A-Za-z]{3}/.test(part) && isStreetPart(part),
  );
}

/** Whether the last part of `line` probably continues on the next line. */
export function isWrappedLine(line: string): boolean {
  return (
    line.length >= MIN_WRAPPED_LINE_LENGTH &&
    line.includes(',') &&
    !STREET_PATTERN.test(line) &&
    !BUSINESS_PATTERN.test(line)
  );
}

/** Assigns the comma-separated parts before a postcode to the name, the street lines and the town. */
export function parseAddressParts(text: string): Address {
  const parts = splitParts(text).filter(
    part =>
      part.length > 1 &&
      part.length <= TEXT_LIMITS.name &&
      !NON_ADDRESS_PATTERNS.some(pattern => pattern.test(part)),
  );
  const [firstPart = ''] = parts;
  const hasName =
    !isStreetPart(firstPart) &&
    (parts.length > 1 || BUSINESS_PATTERN.test(firstPart));
  const name = hasName ? parts.shift() : '';
  const town = isStreetPart(parts.at(-1) ?? '') ? '' : parts.pop();
  const [line1 = '', ...otherLines] = parts;
  return createAddress({
    name: name ?? '',
    line1,
    line2: otherLines.join(', ').slice(0, TEXT_LIMITS.addressLine),
    town: town ?? '',
  });
}

function splitParts(text: string): string[] {
  return text
    .split(PART_SEPARATOR_PATTERN)
    .map(part => TRIMMED_PART_PATTERN.exec(part)?.[0] ?? '');
}

function isStreetPart(part: string): boolean {
  return [HOUSE_NUMBER_PATTERN, SUBDIVISION_PATTERN, STREET_PATTERN].some(
    pattern => pattern.test(part),
  );
}
