import {UserFacingError} from '@/shared/lib/errors';
import {collapseWhitespace} from '@/shared/lib/text';
import {parsePostcode} from '@contract/postcode';
import {type Address, createAddress} from './address';

export const MAX_ADDRESS_LENGTH = 500;

const POSTCODE_PATTERN = /\b[A-Z]{1,2} ?\d[A-Z\d]?[ .-]*\d ?[A-Z]{2}\b/gi;
/** An outward code and a mistyped inward code at the end of the text, or an outward code alone. */
const INVALID_POSTCODE_PATTERN =
  /\b[A-Z]{1,2}\d[A-Z\d]?(?: [\dOI][A-Z\d]{0,3}|[\dOI][A-Z]{1,3})$|^[A-Z]{1,2}\d[A-Z\d]{0,2}$/i;

/**
 * Parses a typed or pasted address whose lines are separated by commas or line breaks.
 * Returns null for blank text, and throws a UserFacingError for a mistyped postcode.
 */
export function parseAddress(text: string): Address | null {
  const addressText = splitLines(text).join(', ');
  if (addressText === '') {
    return null;
  }
  const {postcode, remainder} = extractPostcode(
    parsePostcode(addressText) ?? addressText,
  );
  const [line1 = '', ...otherLines] = splitLines(remainder);
  const town = otherLines.pop() ?? '';
  return createAddress({line1, line2: otherLines.join(', '), town, postcode});
}

/** Returns an empty string for blank text, and throws a UserFacingError for an invalid postcode. */
export function parsePostcodeInput(text: string): string {
  const postcode = parsePostcode(text);
  if (postcode === null && text.trim() !== '') {
    throw new UserFacingError(
      `“${text.trim()}” is not a full UK postcode. Enter it like LS1 4AP.`,
    );
  }
  return postcode ?? '';
}

function splitLines(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map(collapseWhitespace)
    .filter(line => !/^(UK|United Kingdom)?\.?$/i.test(line));
}

function extractPostcode(text: string): {postcode: string; remainder: string} {
  const validMatches = [...text.matchAll(POSTCODE_PATTERN)].filter(
    ([candidate]) => parsePostcode(candidate),
  );
  const match = validMatches.at(-1) ?? INVALID_POSTCODE_PATTERN.exec(text);
  if (!match) {
    return {postcode: '', remainder: text};
  }
  return {
    postcode: parsePostcodeInput(match[0]),
    remainder: `${text.slice(0, match.index)},${text.slice(match.index + match[0].length)}`,
  };
}
