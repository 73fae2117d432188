import {findSimilarNames} from '@/entities/dictation/model/similarNames';

const KNOWN_NAMES = [
  'Stephen Clarke',
  'Sara Lloyd',
  "Dave O'Brien",
  'Zoë Reid',
  'Tom Hughes',
];

test.each([
  ['Steven Clark', 'Stephen Clarke'],
  ['Sarah Loyd', 'Sara Lloyd'],
  ["Dave O'Brian", "Dave O'Brien"],
  ['Zoe Reed', 'Zoë Reid'],
  ['Tom', 'Tom Hughes'],
])('%s sounds like %s', (spokenName, knownName) => {
  expect(findSimilarNames(spokenName, KNOWN_NAMES)).toEqual([knownName]);
});

test.each(['Tom Hughes', 'Tom Baker', 'Priya', ''])(
  '%j has no suggestion',
  spokenName => {
    expect(findSimilarNames(spokenName, KNOWN_NAMES)).toEqual([]);
  },
);
