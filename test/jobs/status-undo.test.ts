import {loadJob, updateJob} from '@/entities/job/model/jobRepository';
import type {TimedStatus} from '@/entities/job/model/status';
import {
  transitionJob,
  undoTransition,
} from '@/features/job-status/model/transitionJob';
import {HOUR_MS} from '@/shared/lib/duration';
import {insertJob, NOW} from '../support/builders';
import {openTestLogbook} from '../support/testDevice';

async function createStartedJob() {
  const {database} = await openTestLogbook();
  const {id: jobId} = await insertJob(database);
  const setStatus = (status: TimedStatus) =>
    transitionJob(database, jobId, status, NOW);
  await setStatus('in_progress');
  return {database, jobId, setStatus};
}

test('undoing a reopening restores the delivery time', async () => {
  const {database, jobId, setStatus} = await createStartedJob();
  await setStatus('collected');
  await setStatus('delivered');
  const expectedJob = await loadJob(database, jobId);

  await undoTransition(database, await setStatus('collected'), NOW);

  expect(await loadJob(database, jobId)).toEqual(expectedJob);
});

test('an undo keeps a time that was corrected after the transition', async () => {
  const {database, jobId, setStatus} = await createStartedJob();
  const transition = await setStatus('collected');
  const startTime = {at: NOW - HOUR_MS, isCorrected: true};
  await updateJob(database, jobId, NOW, ({statusTimes}) => ({
    statusTimes: {...statusTimes, in_progress: startTime},
  }));

  await undoTransition(database, transition, NOW);

  const {statusTimes} = await loadJob(database, jobId);
  expect(statusTimes).toStrictEqual({in_progress: startTime});
});

test('a transition cannot be undone after a later one', async () => {
  const {database, setStatus} = await createStartedJob();
  const transition = await setStatus('collected');
  await setStatus('delivered');

  await expect(undoTransition(database, transition, NOW)).rejects.toThrow(
    'has changed again',
  );
});
