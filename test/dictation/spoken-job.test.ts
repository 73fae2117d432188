import {readPhrase} from './support';

test.each([
  ['reg ab12cde job 5521', {jobNumber: '5521', reg: 'AB12CDE'}],
  ['reg RIG 4471 to BT1 5GS', {reg: 'RIG4471', dropoffPostcode: 'BT1 5GS'}],
  [
    'VW Golf PN20 ZRK from WN5 0LH to PR1 2AB',
    {reg: 'PN20ZRK', pickupPostcode: 'WN5 0LH', dropoffPostcode: 'PR1 2AB'},
  ],
  ['red AB12 CDE job 9912', {jobNumber: '9912', reg: 'AB12CDE'}],
  [
    'job 44719, reg alpha bravo one two charlie delta echo, from LS1 4AP to M17 1AB',
    {
      jobNumber: '44719',
      reg: 'AB12CDE',
      pickupPostcode: 'LS1 4AP',
      dropoffPostcode: 'M17 1AB',
    },
  ],
  ['job 447 to 9 reg AB12CDE', {jobNumber: '44729', reg: 'AB12CDE'}],
  ['job 44719 to M17 1AB', {jobNumber: '44719', dropoffPostcode: 'M17 1AB'}],
  [
    'job 44719 to collect from LS1 4AP',
    {jobNumber: '44719', pickupPostcode: 'LS1 4AP'},
  ],
  [
    'job 44719 AB12 CDE LS1 4AP to M17 1AB',
    {
      jobNumber: '44719',
      reg: 'AB12CDE',
      pickupPostcode: 'LS1 4AP',
      dropoffPostcode: 'M17 1AB',
    },
  ],
  [
    "authorization code 4 8 2 9, coordinator is Tom O'Neill, job 771",
    {jobNumber: '771', authCode: '4829', coordinatorName: "Tom O'Neill"},
  ],
  [
    'coordinator mike hughes reg mike alpha one nine romeo tango victor',
    {reg: 'MA19RTV', coordinatorName: 'Mike Hughes'},
  ],
  [
    'Priya Patel is the coordinator job 2231',
    {jobNumber: '2231', coordinatorName: 'Priya Patel'},
  ],
  [
    'trade plate oh four five one two job 31',
    {jobNumber: '31', tradePlate: '04512'},
  ],
  [
    'erm job um 4471 er reg erm AB12 um CDE',
    {jobNumber: '4471', reg: 'AB12CDE'},
  ],
  [
    'reg LB 20 tea tea are from NG7 2TG',
    {reg: 'LB20TTR', pickupPostcode: 'NG7 2TG'},
  ],
  [
    'Job number is 4 4 7 1 9. Reg is AB12 CDE.',
    {jobNumber: '44719', reg: 'AB12CDE'},
  ],
  ['job 5521 a reg AB12CDE', {jobNumber: '5521A', reg: 'AB12CDE'}],
  ['job 123 from LS1 4AP', {jobNumber: '123', pickupPostcode: 'LS1 4AP'}],
  [
    'job one two three to M17 1AB',
    {jobNumber: '123', dropoffPostcode: 'M17 1AB'},
  ],
  ['auth code is AB dash 12 job 9', {jobNumber: '9', authCode: 'AB-12'}],
  [
    'coordinator is anne-marie mcdonald and the job number is 55',
    {jobNumber: '55', coordinatorName: 'Anne-Marie McDonald'},
  ],
  [
    'coordinator Reg Parker reg AB12 CDE',
    {reg: 'AB12CDE', coordinatorName: 'Reg Parker'},
  ],
  [
    "job 1200 coordinator's Dave O'Brien thanks",
    {jobNumber: '1200', coordinatorName: "Dave O'Brien"},
  ],
  ['co-ordinator victor charlie', {coordinatorName: 'Victor Charlie'}],
])('separates the fields: %s', (heard, expected) => {
  expect(readPhrase('job', heard)).toEqual(expected);
});

test.each([
  ['reg WR18 TYU sorry I meant to say WR68 TYU', {reg: 'WR68TYU'}],
  ['reg AB12 CDE no sorry CDF', {reg: 'AB12CDF'}],
  [
    'reg alpha bravo one three sorry one two charlie delta echo',
    {reg: 'AB12CDE'},
  ],
  [
    'reg AB12 CDE I mean AB62 CDE from LS1 4AP',
    {reg: 'AB62CDE', pickupPostcode: 'LS1 4AP'},
  ],
  ['job 44719 sorry 44718', {jobNumber: '44718'}],
  [
    'job 5521 no make that 5512 auth code 1234',
    {jobNumber: '5512', authCode: '1234'},
  ],
  [
    'from LS1 4AP sorry LS2 4AP to M17 1AB no 1AD',
    {pickupPostcode: 'LS2 4AP', dropoffPostcode: 'M17 1AD'},
  ],
  [
    'coordinator karen sorry sharon mcbride from S9 1XU',
    {pickupPostcode: 'S9 1XU', coordinatorName: 'Sharon McBride'},
  ],
  [
    'reg echo alpha one eight foxtrot no wait echo alpha one nine foxtrot golf hotel',
    {reg: 'EA19FGH'},
  ],
  [
    "reg AB12 CDE actually it's AB12 CDG job 77",
    {jobNumber: '77', reg: 'AB12CDG'},
  ],
  ['reg AB12 CDE sorry reg AD12 CDE', {reg: 'AD12CDE'}],
  ['reg AB12 CDE, no, sorry, the reg is AB13 CDE', {reg: 'AB13CDE'}],
  ['job four four seven sorry four four eight one nine', {jobNumber: '44819'}],
  [
    'from LS1 4AP to M17 1AB sorry M17 1AD',
    {pickupPostcode: 'LS1 4AP', dropoffPostcode: 'M17 1AD'},
  ],
])('applies the correction: %s', (heard, expected) => {
  expect(readPhrase('job', heard)).toEqual(expected);
});

test.each([
  'reg AB12 CD',
  'on 12 May',
  'bay 123 a',
  'this job is a nightmare',
  "I've got a job to do tomorrow",
  'from Leeds to Manchester',
  "what's the reg on this one",
  'ring me on 07700 900123',
  'reg as in sierra',
  'from LS1 to M17',
  'from ZZ9 9ZZ',
  "I don't know who the coordinator is",
  "can't read the plate it's covered in mud",
  'the job sheet is in the car',
  'be there at 10 to 4',
])('offers nothing for: %s', heard => {
  expect(readPhrase('job', heard)).toEqual({});
});
