import {getBestValues, readRows} from './support';

test.each([
  ['a model badge', ['Volvo XC60 B5 AWD']],
  ['an engine size and trim', ['FordFocus1.0ST-Line']],
  ['words in capitals', ['B12 BIG BREAKFAST']],
  ['the end of a longer code', ['FB7KY14BAS97WY']],
  ['the value of another field', ['Variant     M11AE']],
  ['the number of a form', ['Form VC12 REV 3']],
  ['a phrase without its spaces', ['TO12DEC']],
  ['a misread word beside a blank field', ['Auth code      C0st centre']],
  ['the reference of a notice', ['FIRE ACTION', 'Ref HS 104']],
  ['a display that fits an old plate format', ['E 45 MPG     D3 ECO']],
  ['a card slip', ['VISA DEBIT', 'AUTH CODE: 189985']],
])('offers nothing for %s', (_, rows) => {
  expect(readRows(rows)).toEqual({});
});

test('does not take the two addresses of a letter for a route', () => {
  const reading = readRows([
    '1 Mill Lane, York YO1 7HH',
    '',
    '',
    'Tom Shaw',
    '70 Victoria Road, Ealing W7 2RQ',
  ]);

  expect(Object.keys(reading)).toEqual(['postcode']);
});

test('does not offer the postcode of a previous keeper', () => {
  const {postcode} = readRows([
    'Registered keeper',
    '74 VICTORIA LANE GL8 9FH',
    'The previous registered keeper',
    '1 MILL LANE YO1 7HH',
  ]);

  expect(postcode?.map(({value}) => value)).toEqual(['GL8 9FH']);
});

test('does not take a misread postcode for the registration if the page has another', () => {
  const reading = readRows([
    'Ford Focus - VS7IMZY',
    'Collect from:',
    'IP1 3PB',
    'Deliver to:',
    'LS26 SFT',
  ]);

  expect(getBestValues(reading)).toEqual({
    reg: 'VS71MZY',
    pickupPostcode: 'IP1 3PB',
    dropoffPostcode: 'LS26 5FT',
  });
});

test.each([
  ['HX2 BUS', 'HX2 8US'],
  ['4 Canal Road, Halifax HX2 BUS', 'HX2 8US'],
  ['CO76SQ', 'CO7 6SQ'],
])('keeps the postcode in %p, although it contains a word', (row, postcode) => {
  expect(getBestValues(readRows([row]))).toEqual({postcode});
});
