import type {PlainDate} from '@/shared/lib/plainDate';
import {parsePostcode} from '@contract/postcode';
import {formatRegistration} from '@contract/registration';
import {parseVin, VIN_LENGTH} from '@contract/vin';
import {MAX_POSTCODE_LENGTH, scorePostcode} from '../../formats/postcode';
import {
  isCurrentRegistration,
  MAX_UK_REGISTRATION_LENGTH,
  scoreRegistration,
} from '../../formats/registration';
import type {Spelling} from './spellings';

/** Adapts one of the scanner's grammars to speech, which confuses only O with 0. */
export interface SpokenFormat {
  maxLength: number;
  /** Whether the start of a value can itself be valid, as AB12 is. */
  hasValidPrefixes?: boolean;
  /** Returns the stored form, or null if `spelling` is not a complete value. */
  parse(spelling: Spelling): string | null;
}

/** A maker's code, which has a letter first or second, and a serial number. */
const UNLABELED_VIN_PATTERN = /^\d?[A-Z].*\d{4}$/;

export const POSTCODE_FORMAT: SpokenFormat = {
  maxLength: MAX_POSTCODE_LENGTH,
  parse: ({value}) => parseSpokenPostcode(value),
};

/** A recognizer often writes the "to" between two postcodes as 2. */
export const TO_POSTCODE_FORMAT: SpokenFormat = {
  maxLength: MAX_POSTCODE_LENGTH + 1,
  parse: ({value}) => parseSpokenPostcode(value.replace(/^2/, '')),
};

export const VIN_FORMAT: SpokenFormat = {
  maxLength: VIN_LENGTH,
  parse: ({value}) => parseVin(value.replace(/O/g, '0')),
};

/** Requires the serial number that ends a VIN, which other values spoken in a row lack. */
export const UNLABELED_VIN_FORMAT: SpokenFormat = {
  maxLength: VIN_LENGTH,
  parse: spelling =>
    UNLABELED_VIN_PATTERN.test(spelling.value)
      ? VIN_FORMAT.parse(spelling)
      : null,
};

/** Accepts any UK shape, even with letters that DVLA does not issue. */
export function createRegistrationFormat(today: PlainDate): SpokenFormat {
  return {
    maxLength: MAX_UK_REGISTRATION_LENGTH,
    hasValidPrefixes: true,
    parse: ({value}) =>
      listZeroVariants(value).find(reg => isUkRegistration(reg, today)) ??
      (formatRegistration(value) === value ? null : value),
  };
}

/** Accepts an older format only if clearly spelled, because "bay 123 a" has one. */
export function createUnlabeledRegistrationFormat(
  today: PlainDate,
): SpokenFormat {
  return {
    maxLength: MAX_UK_REGISTRATION_LENGTH,
    parse({value, ambiguity}) {
      const isAccepted =
        ambiguity > 0 ? isCurrentRegistration : isUkRegistration;
      // LS26 0JE is a postcode, and not the registration LS26 OJE.
      const hasInwardCode = /0[A-Z]{2}$/.test(value);
      return value.length === MAX_UK_REGISTRATION_LENGTH && !hasInwardCode
        ? (listZeroVariants(value).find(reg => isAccepted(reg, today)) ?? null)
        : null;
    },
  };
}

function isUkRegistration(reg: string, today: PlainDate): boolean {
  return scoreRegistration(reg, today) > 0;
}

function parseSpokenPostcode(characters: string): string | null {
  return (
    listZeroVariants(characters)
      .map(parsePostcode)
      .find(postcode => postcode !== null && scorePostcode(postcode) > 0) ??
    null
  );
}

/** Lists `characters`, and then each way to swap its Os and 0s. */
function listZeroVariants(characters: string): string[] {
  const index = characters.search(/[O0]/);
  if (index < 0) {
    return [characters];
  }
  const alternatives = characters[index] === 'O' ? ['O', '0'] : ['0', 'O'];
  const suffixes = listZeroVariants(characters.slice(index + 1));
  return alternatives.flatMap(character =>
    suffixes.map(suffix => characters.slice(0, index) + character + suffix),
  );
}
