import {correctStatusTime} from '@/features/job-status/model/correctStatusTime';
import {getLondonTimestamp} from '@/shared/lib/londonTime';

const parseTime = (time: string) => Date.parse(`2027-01-20T${time}Z`);
const now = parseTime('12:00');
const statusTimes = {
  in_progress: {at: parseTime('08:00:30'), isCorrected: false},
  collected: {at: parseTime('09:00:30'), isCorrected: false},
  delivered: {at: parseTime('11:00:30'), isCorrected: false},
};

function correctCollectionTime(time: string) {
  return correctStatusTime(statusTimes, {
    status: 'collected',
    timestamp: parseTime(time),
    now,
  });
}

test('a changed time is marked as corrected', () => {
  expect(correctCollectionTime('08:00').collected).toEqual({
    at: parseTime('08:00'),
    isCorrected: true,
  });
});

test('saving the same minute is not a correction', () => {
  expect(correctCollectionTime('09:00')).toEqual(statusTimes);
});

test.each([
  ['07:59', 'before Started (20 Jan 2027, 08:00)'],
  ['11:01', 'after Delivered (20 Jan 2027, 11:00)'],
  ['12:01', 'in the future'],
])('rejects %s as %s', (time, expectedMessage) => {
  expect(() => correctCollectionTime(time)).toThrow(expectedMessage);
});

test('saving an unchanged time in October’s repeated hour is not a correction', () => {
  const times = {
    in_progress: {at: Date.parse('2026-10-25T01:30:00Z'), isCorrected: false},
  };

  const savedTimes = correctStatusTime(times, {
    status: 'in_progress',
    timestamp: getLondonTimestamp('2026-10-25', '01:30'),
    now,
  });

  expect(savedTimes).toEqual(times);
});
