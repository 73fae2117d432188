import fc from 'fast-check';
import {createAddress} from '@/entities/address/model/address';
import {matchesAddress} from '@/entities/address/model/matchAddress';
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
  '14, Wharf Road, Derby, England, DE24 8UX',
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

test.each([
  'Unit A1 2nd Floor Wharf House',
  'No 12 St Johns Road',
  'Flat B 12 St. Marys Road',
  'M1 J2 3rd exit',
  'Hartshead Moor services M62 EB',
])('%p has no postcode', text => {
  expect(parseAddress(text)).toEqual(createAddress({line1: text}));
});

test.each([
  ['14 Wharf Road Derby de24 8ux', '14 Wharf Road Derby', 'DE24 8UX'],
  ['BCA Leeds (LS26 0JE)', 'BCA Leeds', 'LS26 0JE'],
  ['BCA Leeds - LS26 0JE UK', 'BCA Leeds', 'LS26 0JE'],
  ['LS26 0JE - BCA Leeds', 'BCA Leeds', 'LS26 0JE'],
  ['Unit A1 2nd Floor B2 1ST', 'Unit A1 2nd Floor', 'B2 1ST'],
])('finds the postcode in %p, which has no commas', (text, line1, postcode) => {
  expect(parseAddress(text)).toEqual(createAddress({line1, postcode}));
});

test('a note after the postcode is kept, and is not the town', () => {
  expect(parseAddress('14 Wharf Road, Derby, DE24 8UX, gate 2')).toEqual(
    createAddress({
      line1: '14 Wharf Road',
      line2: 'gate 2',
      town: 'Derby',
      postcode: 'DE24 8UX',
    }),
  );
});

test('a country alone is kept', () => {
  expect(parseAddress('Scotland')).toEqual(createAddress({line1: 'Scotland'}));
});

test.each(['st johns', "st john's", 'ST. JOHN’S'])(
  '%p matches St John’s Road',
  searchText => {
    const address = createAddress({line1: '1 St John’s Road'});

    expect(matchesAddress(address, searchText)).toBe(true);
  },
);
