import fc from 'fast-check';
import {
  measureText,
  needsFallbackFont,
  wrapText,
} from '@/shared/pdf/textLayout';
import {TEXT_STYLES} from '@/shared/pdf/theme';

const {body} = TEXT_STYLES;
const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({unit: 'grapheme'}),
    fc.lorem(),
    fc.constantFrom(' ', '\n', '\r\n', '\t'),
  ),
  size: 'medium',
});
const widthArbitrary = fc.integer({min: 30, max: 700});

test('no line is wider than maxWidth', () => {
  fc.assert(
    fc.property(textArbitrary, widthArbitrary, (text, maxWidth) => {
      for (const line of wrapText(text, body, maxWidth)) {
        expect(measureText(line, body)).toBeLessThan(maxWidth + 0.001);
      }
    }),
  );
});

test('wrapping changes only whitespace', () => {
  fc.assert(
    fc.property(textArbitrary, widthArbitrary, (text, maxWidth) => {
      const wrappedText = wrapText(text, body, maxWidth).join('');

      expect(wrappedText.replace(/\s/g, '')).toBe(
        text.normalize('NFC').replace(/\s/g, ''),
      );
    }),
  );
});

test('a line breaks between words', () => {
  const maxWidth = measureText('Keys at the gate', body);

  expect(wrapText('Keys at the gatehouse', body, maxWidth)).toEqual([
    'Keys at the',
    'gatehouse',
  ]);
});

test('typed line breaks and blank lines are kept', () => {
  expect(wrapText('One\r\n\r\nTwo\nThree', body, 500)).toEqual([
    'One',
    '',
    'Two',
    'Three',
  ]);
});

test.each([
  ['Polish', 'Zażółć gęślą jaźń'],
  ['Romanian', 'Știință ăâî'],
  ['Lithuanian', 'Ąčęėįšųūž'],
  ['Welsh', 'Ŵŵ Ŷŷ ẁẃẅỳ'],
  ['punctuation', '£€ ‘’ “” – — … ·'],
])('the embedded font covers %s', (_, text) => {
  expect(needsFallbackFont(text)).toBe(false);
});
