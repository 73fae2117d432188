import {type Address, createAddress} from '@/entities/address/model/address';
import {TEXT_LIMITS} from '@/shared/lib/textLimits';

const PREMISES_PATTERN = /^(?:\d|(?:unit|flat|plot|suite)(?![a-z]{2}))/i;
const STREET_PATTERN =
  /(?:road|street|lane|drive|avenue|close|\b(?:rd|way|ave|estate|park))$/i;
const BUSINESS_PATTERN =
  /\b(?:ltd|limited|plc|motors?|autos?|cars?|group|centre|compound|auctions?|garage|sales|commercials|depot)$/i;
/** A time, a phone number, a registration, an e-mail address or the label of the postcode. */
const NON_ADDRESS_PATTERN =
  /\d:\d|\d[ap]m\b|\d{5}|[A-Z]{2}\d\d ?[A-Z]{3}|[@·]|^(?:Post ?[Cc]ode|POST ?CODE)$/;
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
      !NON_ADDRESS_PATTERN.test(part),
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
    .split(/[,;]| [-–] |\.\.|__/)
    .map(part => /\w(?:.*[\w)])?/.exec(part)?.[0] ?? '');
}

function isStreetPart(part: string): boolean {
  return PREMISES_PATTERN.test(part) || STREET_PATTERN.test(part);
}
