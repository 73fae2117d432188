import {HIGH_CONFIDENCE} from '@/entities/reading/model/candidate';
import {getBestValues, readRows} from './support';

const SHEET = [
  'Northern Vehicle Delivery            1 Mill Lane, York YO1 7HH',
  '',
  'Job No:        J1001                 Date:          11/01/2027',
  'Auth Code:     9070                  Coordinator:   Sarah Lloyd',
  'Reg No:        AB12 CDE              Trade plate:   123 LS',
  'VIN:           WF0KXXGCBKCA47316     Stock No:      U19726',
  '',
  'Delivery                             Collection',
  'FAO Tom Shaw                         Norridge Motors',
  '70 Victoria Road                     Unit 4, Station Street',
  'Ealing                               Leeds LS1 4AP',
  'W7 2RQ                               Tel 0113 496 0533',
];

test.each([-7, -3, 0, 4, 8])(
  'reads every field of a sheet tilted by %i degrees',
  tiltDegrees => {
    expect(getBestValues(readRows(SHEET, 'document', tiltDegrees))).toEqual({
      jobNumber: 'J1001',
      authCode: '9070',
      reg: 'AB12CDE',
      vin: 'WF0KXXGCBKCA47316',
      pickupPostcode: 'LS1 4AP',
      dropoffPostcode: 'W7 2RQ',
      coordinatorName: 'Sarah Lloyd',
      scheduledDate: '2027-01-11',
    });
  },
);

test('attaches the address lines to each postcode, without contact details', () => {
  const {pickupPostcode, dropoffPostcode} = readRows(SHEET);

  expect(pickupPostcode?.[0]?.address).toMatchObject({
    name: 'Norridge Motors',
    line1: 'Unit 4',
    line2: 'Station Street',
    town: 'Leeds',
    postcode: 'LS1 4AP',
  });
  expect(dropoffPostcode?.[0]?.address).toMatchObject({
    name: '',
    line1: '70 Victoria Road',
    town: 'Ealing',
  });
});

test('offers the letterhead only as a runner-up', () => {
  expect(readRows(SHEET).pickupPostcode?.map(({value}) => value)).toEqual([
    'LS1 4AP',
    'YO1 7HH',
  ]);
});

test('the box of a candidate covers the value and not its label', () => {
  expect(readRows(['Reg: AB12 CDE']).reg?.[0]?.box).toEqual({
    x: 60,
    y: 0,
    width: 96,
    height: 22,
  });
});

test('takes the letterhead of a release note as the pickup', () => {
  const reading = readRows([
    'Radleigh Auctions, Foundry Drive, SG1 6SW',
    'VEHICLE RELEASE NOTE',
    'VRM: AY68 ROV',
    'Deliver to: 4 London Street, GU6 9HP',
  ]);

  expect(getBestValues(reading)).toMatchObject({
    pickupPostcode: 'SG1 6SW',
    dropoffPostcode: 'GU6 9HP',
  });
});

test('ranks a part-exchange below the vehicle that is moved', () => {
  const {reg} = readRows([
    'Part exchange            Vehicle to be delivered',
    'Reg:   GT23 MWF          Reg:   AF22 ACS',
  ]);

  expect(reg?.map(({value}) => value)).toEqual(['AF22ACS', 'GT23MWF']);
});

test('is not confident when two registrations have the same label', () => {
  const {reg} = readRows(['Reg: GT23 MWF', 'Reg: AF22 ACS']);

  expect(reg?.[0]?.confidence).toBeLessThan(HIGH_CONFIDENCE);
});

test('is not confident of a code with a letter that may be a digit', () => {
  expect(
    readRows(['Auth code: 37YE77CS']).authCode?.[0]?.confidence,
  ).toBeLessThan(HIGH_CONFIDENCE);
});

test('offers the postcode of the keeper and not that of DVLA', () => {
  const {postcode} = readRows([
    'Registered keeper',
    'If wrong, return to DVLA, Swansea, SA99 1BD',
    '74 VICTORIA LANE',
    'GL8 9FH',
  ]);

  expect(postcode?.map(({value}) => value)).toEqual(['GL8 9FH']);
});

test.each([
  ['4 Mill Road, Ebbw Vale NP23 OPR', {postcode: 'NP23 0PR'}],
  ['Reg: NP23 OPR', {reg: 'NP23OPR'}],
])(
  'tells a postcode from a registration by the context in %p',
  (row, expectedValues) => {
    expect(getBestValues(readRows([row]))).toEqual(expectedValues);
  },
);

test.each([
  'AuthcodeisG9J8T5',
  'Authonsation Code: G9J8T5',
  'The release code for the gate is G9J8T5.',
])('finds the label in %p', row => {
  expect(getBestValues(readRows([row]))).toEqual({authCode: 'G9J8T5'});
});

test('does not fill an empty field from the next one', () => {
  expect(
    readRows(['Auth code:               Mileage:    49022', 'Stock no: 88123']),
  ).toEqual({});
});

test("ignores the dealer's postcode on a number plate", () => {
  expect(
    getBestValues(
      readRows(['FW69 GSG', 'Harlow Motors LE15 7LR'], 'windscreen'),
    ),
  ).toEqual({reg: 'FW69GSG'});
});

test('takes two addresses without headings above the vehicle as the route', () => {
  const reading = readRows([
    '20 Wharf Avenue, G51 9ZX',
    '124 Gorse Lane, OX25 3TQ',
    'Reg: AB12 CDE',
  ]);

  expect(getBestValues(reading)).toMatchObject({
    pickupPostcode: 'G51 9ZX',
    dropoffPostcode: 'OX25 3TQ',
  });
});

test('reads the whole of a registration with a misplaced space', () => {
  expect(getBestValues(readRows(['Reg:    DVO9R HT']))).toEqual({
    reg: 'DV09RHT',
  });
});

test('offers the current registration that a prefix one may be a misreading of', () => {
  expect(readRows(['Reg: F623 UAK']).reg?.map(({value}) => value)).toEqual([
    'F623UAK',
    'FG23UAK',
  ]);
});
