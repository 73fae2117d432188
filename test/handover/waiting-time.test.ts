import {correctArrival} from '@/entities/handover/model/arrival';
import {describeWaitingTime} from '@/entities/handover/model/describeRecord';
import {HOUR_MS, MINUTE_MS} from '@/shared/lib/duration';
import {NOW} from '../support/builders';
import {createUnsignedJob} from './signedJob';

/** The driver arrived at NOW. */
async function createEvidence(collectedAfterMinutes: number) {
  const job = await createUnsignedJob();
  await job.changeRecord('pickup', {arrival: {at: NOW, isCorrected: false}});
  await job.changeJob({
    statusTimes: {
      collected: {
        at: NOW + collectedAfterMinutes * MINUTE_MS,
        isCorrected: false,
      },
    },
  });
  return job.readEvidence();
}

/** The vehicle was collected after 30 minutes, and an hour has passed. */
async function moveArrival(offsetMinutes: number) {
  return correctArrival(await createEvidence(30), 'pickup', {
    timestamp: NOW + offsetMinutes * MINUTE_MS,
    now: NOW + HOUR_MS,
  });
}

test.each([
  [0, '0 min'],
  [45, '45 min'],
  [125, '2 h 5 min'],
  [-10, ''],
])(
  'collection %i minutes after arrival is a wait of "%s"',
  async (minutes, expectedText) => {
    expect(describeWaitingTime(await createEvidence(minutes), 'pickup')).toBe(
      expectedText,
    );
  },
);

test('a changed arrival is marked as corrected', async () => {
  expect(await moveArrival(-1)).toEqual({
    at: NOW - MINUTE_MS,
    isCorrected: true,
  });
});

test('an unchanged arrival is not marked as corrected', async () => {
  expect(await moveArrival(0)).toEqual({at: NOW, isCorrected: false});
});

test('an arrival after the collection is rejected', async () => {
  await expect(moveArrival(31)).rejects.toThrow('after Collected');
});

test('an arrival in the future is rejected', async () => {
  await expect(moveArrival(61)).rejects.toThrow('in the future');
});
