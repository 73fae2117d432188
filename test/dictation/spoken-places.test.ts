import {readPhrase} from './support';

test.each([
  [
    'got a lift from Corby to Kettering',
    {mode: 'other', fromText: 'Corby', toText: 'Kettering'},
  ],
  [
    'train at nine thirty from Leeds to York',
    {mode: 'train', fromText: 'Leeds', toText: 'York'},
  ],
  [
    'train from milton keynes to watford junction',
    {mode: 'train', fromText: 'Milton Keynes', toText: 'Watford Junction'},
  ],
  ['the 17:42 from Crewe to Chester', {fromText: 'Crewe', toText: 'Chester'}],
  ['half past six train to Derby', {mode: 'train', toText: 'Derby'}],
  [
    'quarter to nine train from Bath to Reading',
    {mode: 'train', fromText: 'Bath', toText: 'Reading'},
  ],
  ['ten to nine bus from Ely', {mode: 'bus', fromText: 'Ely'}],
  [
    'bus 110 from Wakefield to Leeds',
    {mode: 'bus', fromText: 'Wakefield', toText: 'Leeds'},
  ],
  [
    'train from Burton-on-Trent to Weston-super-Mare',
    {mode: 'train', fromText: 'Burton-on-Trent', toText: 'Weston-super-Mare'},
  ],
  [
    'train from Bury St Edmunds to March',
    {mode: 'train', fromText: 'Bury St Edmunds', toText: 'March'},
  ],
  [
    'from York to Leeds on the train',
    {mode: 'train', fromText: 'York', toText: 'Leeds'},
  ],
  [
    'train from Leeds to York took 25 minutes',
    {mode: 'train', fromText: 'Leeds', toText: 'York'},
  ],
])('reads the route: %s', (heard, expected) => {
  expect(readPhrase('leg', heard)).toEqual(expected);
});
