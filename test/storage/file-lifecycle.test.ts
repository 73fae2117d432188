import {existsSync} from 'node:fs';
import {switchToNewDatabase} from '@/app/startup/databaseName';
import {openLogbook} from '@/app/startup/openLogbook';
import {deleteJob, findJob} from '@/entities/job/model/jobRepository';
import {updateLeg} from '@/entities/leg/model/legRepository';
import {buildLegDetails, insertJob, insertLeg, NOW} from '../support/builders';
import {openTestLogbook} from '../support/testDevice';

async function openLogWithReservedFile() {
  const logbook = await openTestLogbook();
  const job = await insertJob(logbook.database);
  const receiptPath = await logbook.fileStore.reservePath('jpg');
  const absolutePath = logbook.fileStore.getAbsolutePath(receiptPath);
  await logbook.services.fileSystem.writeBytes(absolutePath, new Uint8Array(8));

  async function existsAfterCleanup({fileStore} = logbook) {
    await fileStore.removeReleasedFiles();
    return existsSync(absolutePath);
  }

  return {...logbook, job, receiptPath, existsAfterCleanup};
}

test('a file is kept while it waits for its row', async () => {
  const {existsAfterCleanup} = await openLogWithReservedFile();

  expect(await existsAfterCleanup()).toBe(true);
});

test('a file whose row was never inserted is removed after a restart', async () => {
  const {services, existsAfterCleanup} = await openLogWithReservedFile();

  expect(await existsAfterCleanup(await openLogbook(services))).toBe(false);
});

test('a referenced file survives an edit of its row and a restart', async () => {
  const {database, services, job, receiptPath, existsAfterCleanup} =
    await openLogWithReservedFile();
  const leg = await insertLeg(database, job.id, {receiptPath});

  await updateLeg(
    database,
    leg.id,
    buildLegDetails({receiptPath, notes: 'Edited'}),
  );

  expect(await existsAfterCleanup(await openLogbook(services))).toBe(true);
});

test('a file is removed when its row drops the reference', async () => {
  const {database, job, receiptPath, existsAfterCleanup} =
    await openLogWithReservedFile();
  const leg = await insertLeg(database, job.id, {receiptPath});

  await updateLeg(database, leg.id, buildLegDetails({receiptPath: null}));

  expect(await existsAfterCleanup()).toBe(false);
});

test('deleting a job removes the files of its rows', async () => {
  const {database, job, receiptPath, existsAfterCleanup} =
    await openLogWithReservedFile();
  await insertLeg(database, job.id, {receiptPath});

  await deleteJob(database, job.id, NOW);

  expect(await existsAfterCleanup()).toBe(false);
});

test('an unexpectedly empty database removes no file', async () => {
  const {database, services, job, receiptPath, existsAfterCleanup} =
    await openLogWithReservedFile();
  await insertLeg(database, job.id, {receiptPath});

  await switchToNewDatabase(services.keyValueStore);

  expect(await existsAfterCleanup(await openLogbook(services))).toBe(true);
});

test('a file that is discarded while its row is being saved is kept', async () => {
  const {database, fileStore, job, receiptPath, existsAfterCleanup} =
    await openLogWithReservedFile();

  await Promise.all([
    insertLeg(database, job.id, {receiptPath}),
    fileStore.discardReservedFile(receiptPath),
  ]);

  expect(await existsAfterCleanup()).toBe(true);
});

test('a log with a pending file opens on a full disk', async () => {
  const {services, conditions, job} = await openLogWithReservedFile();
  jest.spyOn(console, 'warn').mockImplementation();
  conditions.setState({isDiskFull: true});

  const {database} = await openLogbook(services);

  expect(await findJob(database, job.id)).toEqual(job);
});
