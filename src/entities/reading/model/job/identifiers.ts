import type {PlainDate} from '@/shared/lib/plainDate';
import {
  formatRegistration,
  MIN_REGISTRATION_LENGTH,
} from '@contract/registration';
import {VIN_LENGTH} from '@contract/vin';
import {
  matchPostcode,
  MAX_POSTCODE_LENGTH,
  MIN_POSTCODE_LENGTH,
} from '../formats/postcode';
import {
  matchRegistration,
  MAX_UK_REGISTRATION_LENGTH,
} from '../formats/registration';
import {matchVin} from '../formats/vin';
import {findOccurrences} from './findOccurrences';
import {getQuality, type Occurrence} from './occurrence';
import type {SearchText} from './searchText';

const MIN_POSTCODE_QUALITY = 0.015;
const MISPLACED_SPACE_SCORE = 0.12;
/** A VIN is sometimes printed in groups, and its wide letter spacing is often recognized as spaces. */
const VIN_SPACE_SCORE = 0.6;
const MIN_VIN_SPACING_SCORE = 0.1;

// These reject most text cheaply, before a format is tried. Punctuation never occurs in an identifier.
const HAS_LETTER = '(?=.*[A-Za-z])';
const CHARACTER = '[^,:/*-]';
/** Needs a digit, or look-alikes in place of the age identifier. */
const REGISTRATION_FILTER = new RegExp(
  String.raw`^(?=.*\d|[A-Z]{2}[IOSZGBTl]{2} ?[A-Z]{3}$)${HAS_LETTER}${CHARACTER}+$`,
);
/** Needs a digit, or capitals that are spaced like a postcode. */
const POSTCODE_FILTER = new RegExp(
  String.raw`^(?=.*\d|[A-Z]+ [A-Z]{3}$)${HAS_LETTER}${CHARACTER}+$`,
);
/** Needs a letter in the maker's code, and two digits near the end. */
const VIN_FILTER = new RegExp(
  String.raw`^(?=.{0,2}[A-Za-z])${CHARACTER}+\d${CHARACTER}?\d${CHARACTER}{0,2}$`,
);

export function findRegistrations(
  searchTexts: readonly SearchText[],
  today: PlainDate,
): Occurrence[] {
  return findOccurrences(searchTexts, {
    minLength: MIN_REGISTRATION_LENGTH,
    maxLength: MAX_UK_REGISTRATION_LENGTH,
    minEmbeddedLength: MAX_UK_REGISTRATION_LENGTH,
    filterPattern: REGISTRATION_FILTER,
    match: text => matchRegistration(text, today),
    scoreSpacing: (text, reg) =>
      scoreGroupSpacing(text, formatRegistration(reg)),
  });
}

export function findVins(searchTexts: readonly SearchText[]): Occurrence[] {
  return findOccurrences(searchTexts, {
    minLength: VIN_LENGTH,
    maxLength: VIN_LENGTH,
    minEmbeddedLength: VIN_LENGTH,
    filterPattern: VIN_FILTER,
    match: matchVin,
    scoreSpacing: text =>
      Math.max(
        MIN_VIN_SPACING_SCORE,
        VIN_SPACE_SCORE ** (text.split(/ +/).length - 1),
      ),
  });
}

export function findPostcodes(
  searchTexts: readonly SearchText[],
): Occurrence[] {
  return findOccurrences(searchTexts, {
    minLength: MIN_POSTCODE_LENGTH,
    maxLength: MAX_POSTCODE_LENGTH,
    minEmbeddedLength: MIN_POSTCODE_LENGTH,
    filterPattern: POSTCODE_FILTER,
    match: matchPostcode,
    scoreSpacing: scoreGroupSpacing,
  }).filter(postcode => getQuality(postcode) >= MIN_POSTCODE_QUALITY);
}

/** Penalizes each space in `text` other than the one between the two groups of `formattedValue`. */
function scoreGroupSpacing(text: string, formattedValue: string): number {
  const firstGroupLength = formattedValue.indexOf(' ');
  let score = 1;
  let length = 0;
  for (const group of text.split(/ +/).slice(0, -1)) {
    length += group.length;
    score *= length === firstGroupLength ? 1 : MISPLACED_SPACE_SCORE;
  }
  return score;
}
