import {createAddress} from '@/entities/address/model/address';
import type {SavedLocation} from '@/entities/address/model/savedLocation';
import {isDoubtful} from '@/entities/reading/model/acceptance';
import type {Candidate} from '@/entities/reading/model/candidate';
import {matchSavedLocation} from '@/entities/reading/model/matchSavedLocation';
import {
  listFieldCandidates,
  listJobCandidates,
} from '@/features/scanner/model/jobReading';

const PICKUP: Candidate<'pickupPostcode'> = {
  field: 'pickupPostcode',
  value: 'LS26 0JE',
};

function buildLocation(name: string, postcode: string): SavedLocation {
  return {
    id: name,
    name,
    type: 'compound',
    line1: 'Unit 4',
    line2: '',
    town: 'Leeds',
    postcode,
  };
}

test('a postcode without a stop is offered as a doubtful pickup', () => {
  const [candidate] = listJobCandidates({
    postcode: [{field: 'postcode', value: 'GL8 9FH', confidence: 0.99}],
  });

  expect(candidate).toMatchObject({field: 'pickupPostcode', value: 'GL8 9FH'});
  expect(isDoubtful(candidate!)).toBe(true);
});

test('an address field is offered its own stop’s postcode before the other', () => {
  const candidates = listFieldCandidates(
    {
      pickupPostcode: [PICKUP],
      dropoffPostcode: [{field: 'dropoffPostcode', value: 'DE24 8UX'}],
    },
    'dropoffPostcode',
  );

  expect(candidates).toEqual([
    {field: 'dropoffPostcode', value: 'DE24 8UX'},
    {field: 'dropoffPostcode', value: 'LS26 0JE'},
  ]);
});

test('a postcode of a Saved Location offers its whole address', () => {
  const locations = [
    buildLocation('Riverside Motors', 'DE24 8UX'),
    buildLocation('North Compound', 'LS26 0JE'),
  ];

  expect(matchSavedLocation(PICKUP, locations).address).toMatchObject({
    savedLocationId: 'North Compound',
    line1: 'Unit 4',
  });
});

test('of two Saved Locations at one postcode, the one that the page names is offered', () => {
  const locations = [
    buildLocation('North Compound', 'LS26 0JE'),
    buildLocation('Aire Auctions', 'LS26 0JE'),
  ];
  const candidate = {
    ...PICKUP,
    address: createAddress({line1: 'AIRE AUCTIONS LTD'}),
  };

  expect(matchSavedLocation(candidate, locations).address?.name).toBe(
    'Aire Auctions',
  );
});
