import fc from 'fast-check';
import {UserFacingError} from '@/shared/lib/errors';
import {
  formatPence,
  formatPenceInput,
  MAX_PENCE,
  parsePence,
} from '@/shared/lib/money';

const penceArbitrary = fc.integer({min: 0, max: MAX_PENCE});

test.each([
  ['12.40', 1240],
  ['£12.4', 1240],
  ['12,40', 1240],
  [' £ 12.40p ', 1240],
  ['12.40 GBP', 1240],
  ['12', 1200],
  ['12.', 1200],
  ['.5', 50],
  ['80p', 80],
  ['1,240', 124_000],
  ['1,240.00', 124_000],
  ['1 240,00', 124_000],
  ['1.240,00', 124_000],
  ['  ', null],
])('parses %p as %p pence', (text, expectedPence) => {
  expect(parsePence(text)).toBe(expectedPence);
});

test.each([
  ['1.240', 'Too many digits after the point'],
  ['12 40', 'in figures'],
  ['1,24,0', 'in figures'],
  ['1e3', 'in figures'],
  ['-5', 'cannot be negative'],
  ['100000', 'The most you can enter is £99,999.99'],
])('rejects %p and names the cause', (text, expectedMessage) => {
  expect(() => parsePence(text)).toThrow(expectedMessage);
});

test.each([formatPence, formatPenceInput])(
  'parses every amount that %p writes',
  format => {
    fc.assert(
      fc.property(penceArbitrary, pence =>
        expect(parsePence(format(pence))).toBe(pence),
      ),
    );
  },
);

test('any text gives whole pence, null or a message for the driver', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\d£p., -]{0,10}$/), text => {
      let result: unknown;
      try {
        result = parsePence(text);
      } catch (error) {
        result = error;
      }
      expect(
        result === null ||
          Number.isInteger(result) ||
          result instanceof UserFacingError,
      ).toBe(true);
    }),
  );
});
