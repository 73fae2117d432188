import fc from 'fast-check';
import {createAddress} from '@/entities/address/model/address';
import {parseAddress} from '@/entities/address/model/parseAddress';
import {parsePostcode} from '@contract/postcode';
import {postcodeArbitrary, withTypedVariant} from '../support/arbitraries';

test('a postcode parses the same in any case and spacing', () => {
  fc.assert(
    fc.property(withTypedVariant(postcodeArbitrary), ({standard, typed}) =>
      expect(parsePostcode(typed)).toBe(standard),
    ),
  );
});

test('a postcode alone is an address', () => {
  fc.assert(
    fc.property(withTypedVariant(postcodeArbitrary), ({standard, typed}) =>
      expect(parseAddress(typed)).toEqual(createAddress({postcode: standard})),
    ),
  );
});

test.each([
  '14 Wharf Road, Derby, DE24 8UX',
  '14 Wharf Road,Derby de248ux',
  ' 14  Wharf Road\nDerby\n\nDE24 8UX\nUnited Kingdom',
  'DE24 8UX, 14 Wharf Road, Derby',
  '14 Wharf Road; Derby; DE24-8UX.',
])('splits %p into its parts', text => {
  expect(parseAddress(text)).toEqual(
    createAddress({
      line1: '14 Wharf Road',
      town: 'Derby',
      postcode: 'DE24 8UX',
    }),
  );
});

test('a road number is not mistaken for a postcode', () => {
  expect(parseAddress('Hartshead Moor services M62')).toEqual(
    createAddress({line1: 'Hartshead Moor services M62'}),
  );
});

test.each([
  'LS1',
  'Leeds LS1 4A',
  'ls14a',
  'Birmingham B33 OTJ',
  'LS1 4APP',
  'QS1 4AP',
])('rejects the mistyped postcode in %p', text => {
  expect(() => parseAddress(text)).toThrow('is not a full UK postcode');
});
