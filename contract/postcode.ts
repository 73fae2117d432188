import {compactIdentifier} from './identifier';

const POSTCODE_PATTERN =
  /^(?:[A-PR-UWYZ][A-HK-Y]?\d[A-Z\d]?\d[ABD-HJLNP-UW-Z]{2}|GIR0AA)$/;
const INWARD_CODE_LENGTH = 3;

/** Returns the stored form (`LS1 4AP`), or null if `text` is not a complete UK postcode. */
export function parsePostcode(text: string): string | null {
  const postcode = compactIdentifier(text);
  if (!POSTCODE_PATTERN.test(postcode)) {
    return null;
  }
  return `${postcode.slice(0, -INWARD_CODE_LENGTH)} ${postcode.slice(-INWARD_CODE_LENGTH)}`;
}
