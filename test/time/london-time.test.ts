import {execFileSync} from 'node:child_process';
import fc from 'fast-check';
import {
  formatTime,
  getLondonDate,
  getLondonMonthRange,
  getLondonTimestamp,
} from '@/shared/lib/londonTime';

const timestampArbitrary = fc.noBias(
  fc.integer({min: Date.UTC(2020, 0), max: Date.UTC(2060, 0)}),
);
/** The sv-SE locale formats as `YYYY-MM-DD HH:mm`. */
const referenceFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/London',
  dateStyle: 'short',
  timeStyle: 'short',
});

test('the London date and time agree with Intl', () => {
  fc.assert(
    fc.property(timestampArbitrary, timestamp =>
      expect(`${getLondonDate(timestamp)} ${formatTime(timestamp)}`).toBe(
        referenceFormat.format(timestamp),
      ),
    ),
  );
});

test.each([
  ['2027-03-28T00:59:00Z', '00:59'],
  ['2027-03-28T01:00:00Z', '02:00'],
  ['2027-10-31T00:59:00Z', '01:59'],
  ['2027-10-31T01:00:00Z', '01:00'],
])('at the clock change %s it is %s', (isoTime, expectedTime) => {
  expect(formatTime(Date.parse(isoTime))).toBe(expectedTime);
});

test('a date and time convert to a timestamp that displays the same', () => {
  fc.assert(
    fc.property(timestampArbitrary, timestamp => {
      const convertedTimestamp = getLondonTimestamp(
        getLondonDate(timestamp),
        formatTime(timestamp),
      );
      expect(referenceFormat.format(convertedTimestamp)).toBe(
        referenceFormat.format(timestamp),
      );
    }),
  );
});

test('a month runs from 00:00 London on the 1st until the next', () => {
  fc.assert(
    fc.property(timestampArbitrary, timestamp => {
      const {start, end} = getLondonMonthRange(timestamp);
      const month = referenceFormat.format(timestamp).slice(0, 7);
      expect(referenceFormat.format(start)).toBe(`${month}-01 00:00`);
      expect(referenceFormat.format(end - 1)).toContain(month);
      expect(referenceFormat.format(end)).toContain('-01 00:00');
    }),
  );
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'month boundaries are the same on a phone set to %s',
  timeZone => {
    const timestamps = fc.sample(timestampArbitrary);
    const script = `import {getLondonMonthRange} from './src/shared/lib/londonTime';
    console.log(JSON.stringify([${timestamps}].map(getLondonMonthRange)));`;

    // A child process, because Jest cannot change its own time zone.
    const output = execFileSync('npx', ['tsx', '--eval', script], {
      env: {...process.env, TZ: timeZone},
      encoding: 'utf8',
    });

    expect(JSON.parse(output)).toEqual(timestamps.map(getLondonMonthRange));
  },
);
