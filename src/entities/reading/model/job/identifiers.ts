import type {PlainDate} from '@/shared/lib/plainDate';
import {
  formatRegistration,
  MIN_REGISTRATION_LENGTH,
} from '@contract/registration';
import {VIN_LENGTH} from '@contract/vin';
import {matchPostcode} from '../formats/postcode';
import {matchRegistration} from '../formats/registration';
import {matchVin} from '../formats/vin';
import type {Page} from '../layout/page';
import {findOccurrences, getQuality, type Occurrence} from './occurrences';

export const MAX_UK_REGISTRATION_LENGTH = 7;
const MIN_POSTCODE_LENGTH = 5;
const MAX_POSTCODE_LENGTH = 7;
const MIN_POSTCODE_QUALITY = 0.015;
const MISPLACED_SPACE_SCORE = 0.1;
/** A VIN is sometimes printed in groups, and its wide letter spacing is often recognized as spaces. */
const VIN_SPACE_SCORE = 0.6;

export function findRegistrations(page: Page, today: PlainDate): Occurrence[] {
  return findOccurrences(page, {
    minLength: MIN_REGISTRATION_LENGTH,
    maxLength: MAX_UK_REGISTRATION_LENGTH,
    minEmbeddedLength: MAX_UK_REGISTRATION_LENGTH,
    filterPattern:
      /^(?=.*[A-Za-z])(?=.*\d|[A-Z]{2}[IOSZGBTl]{2} ?[A-Z]{3}$)[^ ,.:/-]+(?: [^ ,.:/-]+){0,2}$|^[A-Z]{2}\d\d-[A-Z]{3}$/,
    match: text => matchRegistration(text, today),
    scoreSpacing: (text, reg) =>
      scoreGroupSpacing(text, formatRegistration(reg)),
  });
}

export function findVins(page: Page): Occurrence[] {
  return findOccurrences(page, {
    minLength: VIN_LENGTH,
    maxLength: VIN_LENGTH,
    minEmbeddedLength: VIN_LENGTH,
    filterPattern: /^(?=.{0,2}[A-Za-z])[^,.:/*-]+\d[^,.:/*-]?\d[^,.:/*-]{0,2}$/,
    match: matchVin,
    scoreSpacing: text =>
      VIN_SPACE_SCORE ** Math.min(4, text.split(' ').length - 1),
  });
}

export function findPostcodes(page: Page): Occurrence[] {
  return findOccurrences(page, {
    minLength: MIN_POSTCODE_LENGTH,
    maxLength: MAX_POSTCODE_LENGTH,
    minEmbeddedLength: MIN_POSTCODE_LENGTH,
    filterPattern:
      /^(?=.*[A-Za-z])(?=.*\d|[A-Z]+ [A-Z]{3}$)[^ ,.:/-]+(?: [^ ,.:/-]+){0,2}$/,
    match: matchPostcode,
    scoreSpacing: scoreGroupSpacing,
  }).filter(postcode => getQuality(postcode) >= MIN_POSTCODE_QUALITY);
}

/** Penalizes each space in `text` other than the one between the two groups of `formattedValue`. */
function scoreGroupSpacing(text: string, formattedValue: string): number {
  const firstGroupLength = formattedValue.indexOf(' ');
  let score = 1;
  let length = 0;
  for (const group of text.split(' ').slice(0, -1)) {
    length += group.length;
    score *= length === firstGroupLength ? 1 : MISPLACED_SPACE_SCORE;
  }
  return score;
}
