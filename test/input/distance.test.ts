import fc from 'fast-check';
import {
  formatDistance,
  formatDistanceInput,
  parseMiles,
} from '@/shared/lib/distance';

test.each([
  ['24.5', 24.5],
  ['24,5', 24.5],
  ['1,200 miles', 1200],
  ['', null],
])('parses %p as %p miles', (text, expectedMiles) => {
  expect(parseMiles(text, 'mi')).toBe(expectedMiles);
});

test('a typed unit overrides the default unit', () => {
  expect(parseMiles('10 km', 'mi')).toBeCloseTo(6.214, 3);
});

test.each(['far', '-3', '1.200', '10001'])('rejects %p', text => {
  expect(() => parseMiles(text, 'mi')).toThrow(/enter/i);
});

test('a distance in kilometres survives storage as miles', () => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: 1_000_000}), hundredths => {
      const text = String(hundredths / 100);
      expect(formatDistanceInput(parseMiles(text, 'km'), 'km')).toBe(text);
    }),
  );
});

test('a sum is displayed with one decimal', () => {
  expect(formatDistance(0.1 + 0.2 + 1200, 'mi')).toBe('1,200.3 mi');
});
