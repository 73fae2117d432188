import {readPhrase} from './support';

test.each([
  ['taxi 12 pounds 40', {mode: 'taxi', costPence: 1240}],
  ['bus 80p', {mode: 'bus', costPence: 80}],
  ['walked a mile and a half', {mode: 'walk', distanceMiles: 1.5}],
  ['on foot three quarters of a mile', {mode: 'walk', distanceMiles: 0.75}],
  [
    'drove a hundred and twenty miles diesel forty five pounds',
    {mode: 'drive', costPence: 4500, distanceMiles: 120},
  ],
  ['petrol £25.01', {mode: 'drive', costPence: 2501}],
  ['bus for pounds fifty', {mode: 'bus', costPence: 450}],
  ['taxi to miles six quid', {mode: 'taxi', costPence: 600, distanceMiles: 2}],
  [
    'taxi eight fifty three miles',
    {mode: 'taxi', costPence: 850, distanceMiles: 3},
  ],
  [
    'taxi twenty pounds twelve miles',
    {mode: 'taxi', costPence: 2000, distanceMiles: 12},
  ],
  ['bus fare was two', {mode: 'bus', costPence: 200}],
  ['bus one pound seventy five', {mode: 'bus', costPence: 175}],
  ['bus a pound', {mode: 'bus', costPence: 100}],
  ['walked twenty minutes', {mode: 'walk'}],
  ['walked 8 km', {mode: 'walk', distanceMiles: 4.97}],
  ['flight £1,040', {mode: 'flight', costPence: 104000}],
  ['bus ninety five pence', {mode: 'bus', costPence: 95}],
  ['bus 2 pound 50', {mode: 'bus', costPence: 250}],
  ['bus £2 50', {mode: 'bus', costPence: 250}],
  ['train three pounds oh five', {mode: 'train', costPence: 305}],
  ['train nineteen ninety nine', {mode: 'train', costPence: 1999}],
  [
    'train one hundred and twelve pounds fifty',
    {mode: 'train', costPence: 11250},
  ],
  ['flight two hundred quid', {mode: 'flight', costPence: 20000}],
  ['taxi about twenty quid', {mode: 'taxi', costPence: 2000}],
  ['taxi twenty five', {mode: 'taxi'}],
  ['bus pound fifty', {mode: 'bus', costPence: 150}],
  ['fuel forty pounds and twenty p', {mode: 'drive', costPence: 4020}],
  ['put thirty quid of diesel in', {mode: 'drive', costPence: 3000}],
  ['diesel 35 litres £52.10', {mode: 'drive', costPence: 5210}],
  ['drove one twenty miles', {mode: 'drive', distanceMiles: 120}],
  ['walk nought point eight miles', {mode: 'walk', distanceMiles: 0.8}],
  ['walked about a mile', {mode: 'walk', distanceMiles: 1}],
  ['a 3-mile walk', {mode: 'walk', distanceMiles: 3}],
  ['walked 1 and a half miles', {mode: 'walk', distanceMiles: 1.5}],
  ['walked 2 1/2 miles', {mode: 'walk', distanceMiles: 2.5}],
])('reads the cost and distance: %s', (heard, expected) => {
  expect(readPhrase('leg', heard)).toEqual(expected);
});
