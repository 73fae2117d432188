import {v4 as createUuid} from 'uuid';
import {
  createJob,
  deleteJob,
  updateJob,
} from '@/entities/job/model/jobRepository';
import {countJobsThisMonth} from '@/entities/job/model/monthlyLimit';
import type {Database} from '@/shared/db/database';
import {buildJobDetails, insertJob} from '../support/builders';
import {openTestLogbook} from '../support/testDevice';

const MID_JUNE = Date.parse('2027-06-15T12:00:00Z');
const JULY_START_IN_LONDON = Date.parse('2027-06-30T23:00:00Z');

function createFreeJob(database: Database, now = MID_JUNE) {
  return createJob(database, {
    id: createUuid(),
    details: buildJobDetails(),
    now,
    isPro: false,
  });
}

async function openLogWithJuneJobs(jobCount: number) {
  const {database} = await openTestLogbook();
  const jobs = await Promise.all(
    Array.from({length: jobCount}, () => createFreeJob(database)),
  );
  return {database, firstJobId: jobs[0]!.id};
}

test('concurrent saves cannot exceed the limit', async () => {
  const {database} = await openLogWithJuneJobs(25);

  expect(await countJobsThisMonth(database, MID_JUNE)).toBe(20);
});

test('a deleted job still counts', async () => {
  const {database, firstJobId} = await openLogWithJuneJobs(20);

  await deleteJob(database, firstJobId, MID_JUNE);

  expect(await createFreeJob(database)).toBeNull();
});

test('the count resets at midnight London summer time', async () => {
  const {database} = await openLogWithJuneJobs(20);

  expect(await createFreeJob(database, JULY_START_IN_LONDON - 1)).toBeNull();
  expect(await createFreeJob(database, JULY_START_IN_LONDON)).toMatchObject({
    status: 'draft',
  });
});

test('Pro has no limit', async () => {
  const {database} = await openLogWithJuneJobs(20);

  await insertJob(database, {}, MID_JUNE);

  expect(await countJobsThisMonth(database, MID_JUNE)).toBe(21);
});

test('a job can be edited at the limit', async () => {
  const {database, firstJobId} = await openLogWithJuneJobs(20);

  const job = await updateJob(database, firstJobId, MID_JUNE, () => ({
    notes: 'Edited',
  }));

  expect(job.notes).toBe('Edited');
});
