import {UserFacingError} from '@/shared/lib/errors';
import {collapseWhitespace} from '@/shared/lib/text';
import {parsePostcode} from '@contract/postcode';
import {type Address, createAddress} from './address';

export const MAX_ADDRESS_LENGTH = 500;

const POSTCODE_PATTERN = /\b[A-Z]{1,2} ?\d[A-Z\d]?[ .-]*\d ?[A-Z]{2}\b/gi;
/** An outward code and a mistyped inward code at the end of the text, or an outward code alone. */
const INVALID_POSTCODE_PATTERN =
  /\b[A-Z]{1,2}\d[A-Z\d]?(?: [\dOI][A-Z\d]{0,3}|[\dOI][A-Z]{1,3})$|^[A-Z]{1,2}\d[A-Z\d]{0,2}$/i;

/** "M62 EB" is a carriageway, not M6 2EB. */
const CARRIAGEWAY_PATTERN = /^[AM]\d+ [NSEW]B$/i;

/** How "A1 2nd" and "No 12 St" end. Before "Floor" or "Johns", neither is a postcode. */
const ORDINAL_OR_WORD_PATTERN = /(?:1st|2nd|3rd|\dth| [A-Z]{2})$/i;

const COUNTRY_PATTERN =
  /^(?:UK|United Kingdom|England|Scotland|Wales|Northern Ireland)\.?$/i;

/**
 * Parses a typed or pasted address whose lines are separated by commas or line breaks.
 * Returns null for blank text, and throws a UserFacingError for a mistyped postcode.
 */
export function parseAddress(text: string): Address | null {
  const addressText = joinHouseNumber(splitLines(text).join(', '));
  if (addressText === '') {
    return null;
  }

  const {postcode, lines} = splitAroundPostcode(
    parsePostcode(addressText) ?? addressText,
  );
  // What follows the postcode, such as "gate 2", is not the town, unless the postcode comes first.
  const postcodeIndex = lines.lastIndexOf(postcode);
  const noteLines = postcodeIndex > 0 ? lines.splice(postcodeIndex + 1) : [];
  const [line1 = '', ...otherLines] = lines.filter(line => line !== postcode);
  const town = otherLines.pop() ?? '';
  const line2 = [...otherLines, ...noteLines].join(', ');
  return createAddress({line1, line2, town, postcode});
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
    .filter(line => !/^\.?$/.test(line))
    .filter((line, index) => index === 0 || !COUNTRY_PATTERN.test(line));
}

/** Turns "14, Wharf Road" into "14 Wharf Road". */
function joinHouseNumber(text: string): string {
  return text.replace(/^(\d+[A-Z]?),/i, '$1');
}

/** The postcode becomes a line of its own, without the brackets or dashes around it. */
function splitAroundPostcode(text: string): {
  postcode: string;
  lines: string[];
} {
  const match =
    [...text.matchAll(POSTCODE_PATTERN)].filter(isPostcode).at(-1) ??
    INVALID_POSTCODE_PATTERN.exec(text);
  if (!match) {
    return {postcode: '', lines: splitLines(text)};
  }
  const postcode = parsePostcodeInput(match[0]);
  const textBefore = text.slice(0, match.index).replace(/[ (:–—-]+$/, '');
  const textAfter = getTextAfter(match).replace(/^[ ):.–—-]+/, '');
  return {
    postcode,
    lines: splitLines(`${textBefore},${postcode},${textAfter}`),
  };
}

function isPostcode(match: RegExpExecArray): boolean {
  const [candidate] = match;
  const startsPhrase =
    ORDINAL_OR_WORD_PATTERN.test(candidate) &&
    /^\.? [A-Z]/i.test(getTextAfter(match));
  return (
    parsePostcode(candidate) !== null &&
    !startsPhrase &&
    !CARRIAGEWAY_PATTERN.test(candidate)
  );
}

function getTextAfter(match: RegExpExecArray): string {
  return match.input.slice(match.index + match[0].length);
}
