import fc from 'fast-check';
import {markup} from '@/shared/pdf/markup';

test('an interpolated string cannot open a tag or close an attribute', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      expect(String(markup`${text}`)).not.toMatch(/[<>"']/);
    }),
  );
});

test('a typed character reference stays text', () => {
  expect(String(markup`${'&lt;'}`)).toBe('&#38;lt;');
});

test('nested markup is escaped once', () => {
  const items = ['<', '>'].map(text => markup`<li>${text}</li>`);

  expect(String(markup`<ul>${items}</ul>`)).toBe(
    '<ul><li>&#60;</li><li>&#62;</li></ul>',
  );
});
