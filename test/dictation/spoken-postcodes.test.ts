import {readPhrase} from './support';

test.each([
  ['from so 14 3 tj', {pickupPostcode: 'SO14 3TJ'}],
  [
    'new job from B33 0TJ to S9 1XU',
    {pickupPostcode: 'B33 0TJ', dropoffPostcode: 'S9 1XU'},
  ],
  [
    'from LS1 4AP 2 M17 1AB',
    {pickupPostcode: 'LS1 4AP', dropoffPostcode: 'M17 1AB'},
  ],
  [
    'from ls14ap 2m171ab',
    {pickupPostcode: 'LS1 4AP', dropoffPostcode: 'M17 1AB'},
  ],
  [
    'from L S one for A P to M seventeen one A B',
    {pickupPostcode: 'LS1 4AP', dropoffPostcode: 'M17 1AB'},
  ],
  [
    'collect from BCA Leeds postcode LS26 0JE and take it to Riverside Motors in Derby DE24 8UX',
    {pickupPostcode: 'LS26 0JE', dropoffPostcode: 'DE24 8UX'},
  ],
  [
    'pickup postcode is S W one A one A A delivery post code is E C two V seven H H',
    {pickupPostcode: 'SW1A 1AA', dropoffPostcode: 'EC2V 7HH'},
  ],
  ['from M twenty four B X', {pickupPostcode: 'M20 4BX'}],
  ['from B thirty three oh T J', {pickupPostcode: 'B33 0TJ'}],
  [
    'drop off at OX4 2PG pick up at CO4 9YQ',
    {pickupPostcode: 'CO4 9YQ', dropoffPostcode: 'OX4 2PG'},
  ],
  ['from LS26 OJE', {pickupPostcode: 'LS26 0JE'}],
  ['destination golf five one four tango bravo', {dropoffPostcode: 'G51 4TB'}],
  ['to N E to one A B', {dropoffPostcode: 'NE2 1AB'}],
  [
    'picking up at lima sierra one four alpha papa dropping off at mike one seven one alpha bravo',
    {pickupPostcode: 'LS1 4AP', dropoffPostcode: 'M17 1AB'},
  ],
  [
    'from LS1 4AP going to M17 1AB',
    {pickupPostcode: 'LS1 4AP', dropoffPostcode: 'M17 1AB'},
  ],
  [
    'from LS1 4AP over to M17 1AB',
    {pickupPostcode: 'LS1 4AP', dropoffPostcode: 'M17 1AB'},
  ],
  [
    'taking it to C V thirty four five A H from N G seven two T G',
    {pickupPostcode: 'NG7 2TG', dropoffPostcode: 'CV34 5AH'},
  ],
  [
    'from N G seven to T G to C V three for five A H',
    {pickupPostcode: 'NG7 2TG', dropoffPostcode: 'CV34 5AH'},
  ],
  ['to a B ten one X G', {dropoffPostcode: 'AB10 1XG'}],
  ['from B one one double A', {pickupPostcode: 'B1 1AA'}],
  ['from double L one one one A A', {pickupPostcode: 'LL11 1AA'}],
  [
    'collection S O fourteen three T J delivery P O one three A X',
    {pickupPostcode: 'SO14 3TJ', dropoffPostcode: 'PO1 3AX'},
  ],
  [
    'from L two two D P to L three nine A G',
    {pickupPostcode: 'L2 2DP', dropoffPostcode: 'L3 9AG'},
  ],
  ['from mike two zero four bravo x-ray', {pickupPostcode: 'M20 4BX'}],
  ['heading to TS18 2RS', {dropoffPostcode: 'TS18 2RS'}],
  [
    "it's at WF2 0XE and it's going to HU3 4AE",
    {pickupPostcode: 'WF2 0XE', dropoffPostcode: 'HU3 4AE'},
  ],
  [
    'from unit 4 Wharf Road DE24 8UX to 12 High Street B33 0TJ',
    {pickupPostcode: 'DE24 8UX', dropoffPostcode: 'B33 0TJ'},
  ],
  ['from SW1 1st', {pickupPostcode: 'SW1 1ST'}],
])('reads the route: %s', (heard, expected) => {
  expect(readPhrase('job', heard)).toEqual(expected);
});
