import {readText} from '@/entities/reading/model/readText';
import {getBestValues, TODAY} from './support';

const ROUTE = {
  reg: 'AB12CDE',
  pickupPostcode: 'LS1 4AP',
  dropoffPostcode: 'M1 1AE',
};

test('reads an e-mail without using its header or signature as the route or date', () => {
  const text = `From: Dave Patel <ops@example.com>
To: Jo Lloyd
Date: 7 January 2027 16:02
Subject: Job 462556-4

Please collect the Golf AB12 CDE on 12 Jan from Elm Cars, 7 Mill Road, Leeds LS1 4AP and deliver to Lark Compound, Manchester M1 1AE by 4pm.

Kind regards,
Dave Patel
1 Foundry Way, Helensburgh G84 9YZ`;

  expect(getBestValues(readText(text, TODAY))).toEqual({
    ...ROUTE,
    jobNumber: '462556-4',
    coordinatorName: 'Dave Patel',
    scheduledDate: '2027-01-12',
  });
});

test.each([
  [
    'a message in lower case',
    'can u do ab12 cde, p/u leeds ls1 4ap d/o m1 1ae',
  ],
  ['an arrow', 'AB12CDE LS1 4AP -> M1 1AE'],
  ['the destination first', 'Take AB12 CDE to M1 1AE from LS1 4AP'],
  ['roles in brackets', 'AB12 CDE\nM1 1AE (delivery)\nLS1 4AP (collection)'],
  [
    'a quoted reply with emphasis',
    '> *Reg:* AB12 CDE\r\n> *Drop off:* M1 1AE\r\n> *Pick up:* LS1\u00A04AP',
  ],
  [
    'spreadsheet cells',
    'Reg\tTo\tFrom\nAB12 CDE\t1 Piccadilly, Manchester M1 1AE\tLS1 4AP',
  ],
])('reads the route from %s', (_, text) => {
  expect(getBestValues(readText(text, TODAY))).toEqual(ROUTE);
});

test.each([
  ['tomorrow', '2027-01-09'],
  ['Thursday 14th January', '2027-01-14'],
  ['30 Dec', '2026-12-30'],
  ['03/02/27', '2027-02-03'],
  ['2027-02-03', '2027-02-03'],
  ['31/02/2027', undefined],
])('reads the date %p as %p', (dateText, expectedDate) => {
  expect(
    readText(`Job J1001\nCollection date: ${dateText}`, TODAY)
      .scheduledDate?.[0]?.value,
  ).toBe(expectedDate);
});

test.each(['A1O2I', 'JOB-2044', '2027/0114'])(
  'keeps the job number %s as typed',
  jobNumber => {
    expect(getBestValues(readText(`Job ref: ${jobNumber}`, TODAY))).toEqual({
      jobNumber,
    });
  },
);

test('offers no look-alike of a valid registration as a runner-up', () => {
  const {reg} = readText(
    'Reg: MA19 RTV\nCollect from: 4 Wharf Road, LS26 0JE',
    TODAY,
  );

  expect(reg?.map(({value}) => value)).toEqual(['MA19RTV']);
});
