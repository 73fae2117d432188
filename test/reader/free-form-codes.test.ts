import {HIGH_CONFIDENCE} from '@/entities/reading/model/candidate';
import {getBestValues, readRows} from './support';

const ROUTE_ROWS = ['Collect from: LS1 4AP', 'Deliver to: M1 1AE'];

test.each(['K6W1)0', 'K6W1]0', 'K6w1j0', 'K6W1JO'])(
  'repairs the code %s',
  text => {
    expect(getBestValues(readRows([`Auth code: ${text}`]))).toEqual({
      authCode: 'K6W1J0',
    });
  },
);

test.each(['K6W1)0', 'K6W1|0', 'K6W1?0', 'K6W1 JO', 'K6W1 J0 at the gate'])(
  'is not confident of the damaged code %p',
  text => {
    const {authCode} = readRows([`Auth code: ${text}`]);

    expect(authCode?.[0]?.confidence).toBeLessThan(HIGH_CONFIDENCE);
  },
);

test.each([
  'K6W1.',
  'K6W1 (valid today)',
  'K6W1 at the gate',
  'K6W1 08/01/2027',
])('is confident of the complete code in %p', text => {
  const {authCode} = readRows([`Auth code: ${text}`]);

  expect(authCode?.[0]?.confidence).toBeGreaterThan(HIGH_CONFIDENCE);
});

test.each([
  ['PINV0A1L3', {authCode: 'V0A1L3'}],
  ['NEWJOBMF/45468/04', {jobNumber: 'MF/45468/04'}],
  ['JOBNO.....NW757441COLOUR.....BLUE', {jobNumber: 'NW757441'}],
  ['Job LD557109', {jobNumber: 'LD557109'}],
])('separates the label from the code in %p', (row, expectedValues) => {
  expect(getBestValues(readRows([row]))).toEqual(expectedValues);
});

test('offers a code with an unreadable label as a doubtful job number', () => {
  const {jobNumber} = readRows(['Jxb Nxmbxr GW632362', ...ROUTE_ROWS]);

  expect(jobNumber?.[0]?.value).toBe('GW632362');
  expect(jobNumber?.[0]?.confidence).toBeLessThan(HIGH_CONFIDENCE);
});

test.each(['Ring Sam on 07700 900123', 'Stock no U19726'])(
  'finds no job number in %p',
  row => {
    expect(readRows([row, ...ROUTE_ROWS]).jobNumber).toBeUndefined();
  },
);
