import {UserFacingError} from '@/shared/lib/errors';
import {compactIdentifier} from '@contract/identifier';
import {
  MAX_REGISTRATION_LENGTH,
  MIN_REGISTRATION_LENGTH,
  parseRegistration,
} from '@contract/registration';
import {parseVin, VIN_LENGTH} from '@contract/vin';

// Each parser accepts blank text, and throws a UserFacingError that names what is wrong.

export function parseRegistrationInput(text: string): string {
  const reg = compactIdentifier(text);
  if (reg === '' || parseRegistration(reg)) {
    return reg;
  }
  assertAlphanumeric(reg, 'A registration');
  throw new UserFacingError(
    `A registration has ${MIN_REGISTRATION_LENGTH} to ${MAX_REGISTRATION_LENGTH} characters. This has ${reg.length}.`,
  );
}

export function parseVinInput(text: string): string {
  const vin = compactIdentifier(text);
  if (vin === '' || parseVin(vin)) {
    return vin;
  }
  assertAlphanumeric(vin, 'A VIN');
  const forbiddenLetter = /[IOQ]/.exec(vin)?.[0];
  if (forbiddenLetter) {
    const similarDigit = forbiddenLetter === 'I' ? 1 : 0;
    throw new UserFacingError(
      `A VIN never has the letter ${forbiddenLetter}. Is it the number ${similarDigit}?`,
    );
  }
  throw new UserFacingError(
    `A VIN has ${VIN_LENGTH} characters. This has ${vin.length}.`,
  );
}

export function parseYearInput(text: string): number | null {
  const yearText = text.trim();
  if (yearText === '') {
    return null;
  }
  if (!/^(19|20)\d\d$/.test(yearText)) {
    throw new UserFacingError('Enter all four digits of the year, like 2022.');
  }
  return Number(yearText);
}

function assertAlphanumeric(identifier: string, subject: string): void {
  const invalidCharacter = /[^A-Z0-9]/u.exec(identifier)?.[0];
  if (invalidCharacter) {
    throw new UserFacingError(
      `${subject} has only letters and numbers. Remove “${invalidCharacter}”.`,
    );
  }
}
