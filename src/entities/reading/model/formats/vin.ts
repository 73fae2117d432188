import {VIN_ALPHABET} from '@contract/vin';
import {
  compactRecognizedText,
  createShape,
  DIGITS,
  type FormatMatch,
  rankMatches,
  type Repair,
  repairToShape,
  replaceCharacter,
} from './shape';
import {
  CHECK_DIGIT_MANUFACTURER_PATTERN,
  MANUFACTURER_IDENTIFIERS,
} from './vinManufacturers';

/** The last four characters are always digits. */
const VIN_SHAPE = createShape('VVVVVVVVVVVVV9999', {
  V: VIN_ALPHABET,
  '9': DIGITS,
});

const MANUFACTURER_LENGTH = 3;
const CHECK_DIGIT_INDEX = 8;
const CHECK_CHARACTERS = `${DIGITS}X`;
const CHECK_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
/** The numeric value of a character is its index here, modulo 10. */
const TRANSLITERATION = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
/** The Volkswagen group fills positions 4 to 6 with Z. */
const MISREAD_FILLER_PATTERN =
  /^(WV[WG1-4]|WAU|WUA|WP[01]|VSS|TRU)(?!ZZZ)[Z27]{3}/;
const FILLER_SIMILARITY = 0.5;

const UNKNOWN_MANUFACTURER_FACTOR = 0.05;
/** High enough that a repair which matches the check digit by chance never overrules the text. */
const NO_CHECK_DIGIT_FACTOR = 0.9;
const WRONG_CHECK_DIGIT_FACTOR = 0.15;
const LETTER_IN_SERIAL_FACTOR = 0.15;

/** Returns the VINs that `text` may stand for, best first. */
export function matchVin(text: string): FormatMatch[] {
  return rankMatches(
    repairToShape(compactRecognizedText(text), VIN_SHAPE)
      .map(repairFiller)
      .map(createMatch)
      .flatMap(match => [match, ...listBetterVariants(match)]),
  );
}

/** Lists the VINs that differ in one look-alike and are more plausible, because of their maker or check digit. */
function listBetterVariants(match: FormatMatch): FormatMatch[] {
  return [...match.value]
    .flatMap((_, index) =>
      replaceCharacter(
        match,
        index,
        index < MANUFACTURER_LENGTH ? VIN_ALPHABET : DIGITS,
      ),
    )
    .map(createMatch)
    .filter(({plausibility}) => plausibility > match.plausibility);
}

/** Returns the plausibility of a valid VIN, which is 1 for a known maker with a matching check digit. */
function scoreVin(vin: string): number {
  const isKnownManufacturer = MANUFACTURER_IDENTIFIERS.has(
    vin.slice(0, MANUFACTURER_LENGTH),
  );
  const mismatchFactor = CHECK_DIGIT_MANUFACTURER_PATTERN.test(vin)
    ? WRONG_CHECK_DIGIT_FACTOR
    : NO_CHECK_DIGIT_FACTOR;
  return (
    (isKnownManufacturer ? 1 : UNKNOWN_MANUFACTURER_FACTOR) *
    (hasValidCheckDigit(vin) ? 1 : mismatchFactor) *
    (/\d{5}$/.test(vin) ? 1 : LETTER_IN_SERIAL_FACTOR)
  );
}

export function hasValidCheckDigit(vin: string): boolean {
  const sum = CHECK_WEIGHTS.reduce(
    (total, weight, index) =>
      total + weight * (TRANSLITERATION.indexOf(vin.charAt(index)) % 10),
    0,
  );
  return (
    vin[CHECK_DIGIT_INDEX] === CHECK_CHARACTERS[sum % CHECK_CHARACTERS.length]
  );
}

function repairFiller(repair: Repair): Repair {
  const value = repair.value.replace(MISREAD_FILLER_PATTERN, '$1ZZZ');
  return value === repair.value
    ? repair
    : {value, similarity: repair.similarity * FILLER_SIMILARITY};
}

function createMatch(repair: Repair): FormatMatch {
  return {...repair, plausibility: scoreVin(repair.value)};
}
