import {chunkArray} from '@/shared/lib/array';
import type {Cryptography} from '@/shared/services/cryptography';
import {UnknownCodeError} from '../errors';

/** Crockford's base 32. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const RANDOM_DIGIT_COUNT = 24;
const GROUP_LENGTH = 5;
/** x^5 + x^2 + 1, which is primitive. */
const CHECKSUM_POLYNOMIAL = 0b100101;
const FORMATTED_CODE_PATTERN = /\w{5}(?:-\w{5}){4}/g;

/** Returns 120 random bits and a check digit, as five groups of five characters. */
export function createRestoreCode(
  cryptography: Pick<Cryptography, 'createRandomBytes'>,
): string {
  const digits = Array.from(
    cryptography.createRandomBytes(RANDOM_DIGIT_COUNT),
    byte => byte % ALPHABET.length,
  );
  return formatDigits([...digits, computeCheckDigit(digits)]);
}

/** Returns the standard form of a typed code, or of the code in a pasted message. */
export function parseRestoreCode(text: string): string {
  const digits = [text, ...(text.match(FORMATTED_CODE_PATTERN) ?? [])]
    .map(parseDigits)
    .find(isValidCode);
  if (!digits) {
    throw new UnknownCodeError();
  }
  return formatDigits(digits);
}

function parseDigits(text: string): number[] {
  const characters = text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return Array.from(characters, character => ALPHABET.indexOf(character));
}

function isValidCode(digits: number[]): boolean {
  return (
    digits.length === RANDOM_DIGIT_COUNT + 1 &&
    !digits.includes(-1) &&
    digits.at(-1) === computeCheckDigit(digits.slice(0, -1))
  );
}

/**
 * Evaluates `digits` as a polynomial over GF(32), which detects every wrong digit and every swap of
 * two. Crockford's own check digit needs five more symbols, which are awkward on a phone keyboard.
 */
function computeCheckDigit(digits: number[]): number {
  return digits.reduce((checksum, digit) => {
    const product = (checksum ^ digit) << 1;
    return product < ALPHABET.length ? product : product ^ CHECKSUM_POLYNOMIAL;
  }, 0);
}

function formatDigits(digits: number[]): string {
  return chunkArray(digits, GROUP_LENGTH)
    .map(group => group.map(digit => ALPHABET[digit]).join(''))
    .join('-');
}
