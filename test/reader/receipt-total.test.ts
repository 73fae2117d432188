import {HIGH_CONFIDENCE} from '@/entities/reading/model/candidate';
import {listAmounts} from '@/entities/reading/model/listAmounts';
import {readRows, typesetLines} from './support';

test.each([
  ['a plain total', ['TOTAL £12.40']],
  ['another label', ['3 BALANCE DUE      12,40']],
  [
    'a larger subtotal',
    [
      'SUB-TOTAL        14.20',
      'TOTAL SAVINGS    -1.80',
      'TOTAL            12.40',
    ],
  ],
  [
    'a total before a discount',
    ['TOTAL       17.40', 'VOUCHER     -5.00', 'TOTAL       12.40'],
  ],
  [
    'cash and change',
    [
      'TOTAL             12.40',
      'TOTAL TENDERED    20.00',
      'CHANGE             7.60',
    ],
  ],
  [
    'a tip',
    ['AMOUNT       £10.40', 'GRATUITY      £2.00', 'TOTAL        £12.40'],
  ],
  ['points', ['TOTAL (2 ITEMS)       £12.40', 'TOTAL POINTS VALUE    £14.00']],
  ['VAT', ['TOTAL EX VAT      10.33', 'TOTAL INC VAT     12.40']],
  ['a settled balance', ['TOTAL          12.40', 'BALANCE DUE     0.00']],
  ['the label above', ['EXPIRY      FEE PAID', '18.08       £12.40']],
  ['a misread label', ['Tofal including VAT     12.40']],
  [
    'savings without a space',
    ['TOTAL     12.40', 'TOTALSAVINGSTODAY     19.80'],
  ],
  [
    'a lost label after a subtotal and VAT',
    ['SUBTOTAL     10.33', 'VAT           2.07', 'T L          12.40'],
  ],
  ['look-alike characters', ['T0TAL     £l2. 4O']],
])('reads the amount paid on a receipt with %s', (_, rows) => {
  expect(readRows(rows, 'receipt').costPence?.[0]?.value).toBe(1240);
});

test.each([
  ['80p', 80],
  ['£12', 1200],
  ['GBP 1,240.50', 124_050],
])('reads the fare %s as %i pence', (text, expectedPence) => {
  expect(readRows([`FARE ${text}`], 'receipt').costPence?.[0]?.value).toBe(
    expectedPence,
  );
});

test.each([
  'SUBTOTAL   12.40',
  'TOTAL LITRES   42.17',
  'TOTAL EX VAT   10.33',
  'TOTALVAT   2.07',
  'PRICE   £1.479/L',
  'PAID   08.01.27',
  '£12.40',
])('finds no total in %p', row => {
  expect(readRows([row], 'receipt')).toEqual({});
});

test('is not confident of a total that the other amounts do not confirm', () => {
  const {costPence} = readRows(
    ['NET      2.25', 'VAT      0.45', 'TOTAL    2.78'],
    'receipt',
  );

  expect(costPence?.[0]?.confidence).toBeLessThan(HIGH_CONFIDENCE);
});

test('ranks the amount that net plus VAT confirms above a total with one misread digit', () => {
  const {costPence} = readRows(
    ['TICKET   2.70', 'TOTAL    2.78', 'NET      2.25', 'VAT      0.45'],
    'receipt',
  );

  expect(costPence?.map(({value}) => value)).toEqual([270, 278]);
});

test('a payment whose excess is returned as change is not a rounded total', () => {
  const {costPence} = readRows(
    ['TOTAL     9.99', 'PAID     10.00', 'CHANGE    0.01'],
    'receipt',
  );

  expect(costPence?.map(({value}) => value)).toEqual([999, 1000]);
});

test('finds no total in a column of item prices', () => {
  expect(
    readRows(
      ['Item      Price', 'Coffee     3.10', 'Panini     4.50'],
      'receipt',
    ),
  ).toEqual({});
});

test('lists the distinct positive amounts, largest first', () => {
  const lines = typesetLines([
    '08.01.27 14:35',
    'TEA    1.80',
    'TEA    1.80',
    '21.44 L @ 139.9p/L    £29.99',
    'OFFER    -0.50',
    'VAT 20.00%',
  ]);

  expect(listAmounts(lines).map(({value}) => value)).toEqual([2999, 180]);
});
