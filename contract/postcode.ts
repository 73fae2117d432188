import {compactIdentifier} from './identifier';

/** The letters that Royal Mail uses at each position. */
export const POSTCODE_ALPHABETS = {
  firstAreaLetter: 'ABCDEFGHIJKLMNOPRSTUWYZ',
  secondAreaLetter: 'ABCDEFGHKLMNOPQRSTUVWXY',
  inwardLetter: 'ABDEFGHJLNPQRSTUWXYZ',
};
export const INWARD_CODE_LENGTH = 3;

const {firstAreaLetter, secondAreaLetter, inwardLetter} = POSTCODE_ALPHABETS;
const OUTWARD_CODE = `[${firstAreaLetter}][${secondAreaLetter}]?[0-9][A-Z0-9]?`;
const INWARD_CODE = `[0-9][${inwardLetter}]{2}`;
const POSTCODE_PATTERN = new RegExp(
  `^(?:${OUTWARD_CODE}${INWARD_CODE}|GIR0AA)$`,
);

/** Returns the stored form (`LS1 4AP`), or null if `text` is not a complete UK postcode. */
export function parsePostcode(text: string): string | null {
  const postcode = compactIdentifier(text);
  if (!POSTCODE_PATTERN.test(postcode)) {
    return null;
  }
  return `${postcode.slice(0, -INWARD_CODE_LENGTH)} ${postcode.slice(-INWARD_CODE_LENGTH)}`;
}
