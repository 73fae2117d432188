import fc from 'fast-check';
import {
  parseRegistrationInput,
  parseVinInput,
} from '@/entities/vehicle/model/parseVehicleInput';
import {formatRegistration} from '@contract/registration';
import {withTypedVariant} from '../support/arbitraries';

const registrationArbitrary = fc.stringMatching(/^[A-Z0-9]{2,8}$/);

test('a registration parses the same in any case and spacing', () => {
  fc.assert(
    fc.property(withTypedVariant(registrationArbitrary), ({standard, typed}) =>
      expect(parseRegistrationInput(typed)).toBe(standard),
    ),
  );
});

test('formatting a registration does not change its value', () => {
  fc.assert(
    fc.property(registrationArbitrary, reg =>
      expect(parseRegistrationInput(formatRegistration(reg))).toBe(reg),
    ),
  );
});

test.each([
  'AB12 CDE',
  'A123 BCD',
  'ABC 123D',
  'AIZ 1234',
  '1234 AB',
  'B4MW1234',
])('formats %s as its plate shows it', plateText => {
  expect(formatRegistration(plateText.replace(' ', ''))).toBe(plateText);
});

test.each([
  ['A', 'This has 1.'],
  ['AB12CDEFG', 'This has 9.'],
  ['AB12/CDE', 'Remove “/”.'],
])('rejects registration %p and names the cause', (text, expectedMessage) => {
  expect(() => parseRegistrationInput(text)).toThrow(expectedMessage);
});

test('a VIN parses the same in any case and spacing', () => {
  const vinArbitrary = fc.stringMatching(/^[A-HJ-NPR-Z0-9]{17}$/);
  fc.assert(
    fc.property(withTypedVariant(vinArbitrary), ({standard, typed}) =>
      expect(parseVinInput(typed)).toBe(standard),
    ),
  );
});

test.each([
  ['WF0NXXGCHNML4021', 'This has 16.'],
  ['WF0NXXGCHNML402I7', 'never has the letter I. Is it the number 1?'],
])('rejects VIN %p and names the cause', (text, expectedMessage) => {
  expect(() => parseVinInput(text)).toThrow(expectedMessage);
});
