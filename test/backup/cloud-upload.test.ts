import {rmSync} from 'node:fs';
import {deleteJob, updateJob} from '@/entities/job/model/jobRepository';
import {listPhotos} from '@/entities/photo/model/photoRepository';
import {ApiError} from '@/shared/api/apiError';
import {MAX_PART_BYTE_COUNT} from '@contract/backup';
import {
  insertCompleteLog,
  insertGeneratedPhoto,
} from '../../dev/fixtures/completeLog';
import {backUpToCloud, restoreFromCloud} from '../../dev/node/backupDriver';
import {insertSampleLog} from '../../dev/sampleData/sampleLog';
import {insertJob, NOW} from '../support/builders';
import {dumpLog, dumpLogRows} from '../support/dumpLog';
import {
  type BackupPhone,
  dumpCloudBackup,
  insertJobWithPhoto,
  openPhone,
  openPhoneWithJob,
} from './support/backupPhone';

async function expectRoundTrip(phone: BackupPhone) {
  const restoreCode = await backUpToCloud(phone);
  expect(await dumpCloudBackup(phone.uploads, restoreCode)).toEqual(
    await dumpLog(phone),
  );
}

test('every table, column, file and setting is restored', async () => {
  const phone = await openPhone();
  await insertCompleteLog(phone, phone.services);
  await phone.settingsStore.updateState({
    driverName: 'Siân 🚗',
    distanceUnit: 'km',
  });

  await expectRoundTrip(phone);
});

test.each([0, MAX_PART_BYTE_COUNT, 10 * MAX_PART_BYTE_COUNT + 1])(
  'a file of %i bytes is restored',
  async byteCount => {
    const phone = await openPhone();
    await insertJobWithPhoto(phone, byteCount);

    await expectRoundTrip(phone);
  },
);

test('a job whose rows exceed one part is restored', async () => {
  const phone = await openPhone();
  await insertJob(phone.database, {notes: '€'.repeat(MAX_PART_BYTE_COUNT / 2)});

  await expectRoundTrip(phone);
});

test('a log with more groups than one index part holds is restored', async () => {
  const phone = await openPhone();
  await insertSampleLog(phone, phone.services, {jobCount: 70});
  // Puts each record in a group of its own.
  await phone.database.writeSilently([
    {sql: 'UPDATE backupRecords SET position = position * 1000'},
  ]);

  await expectRoundTrip(phone);
});

test('a deletion reaches the backup', async () => {
  const phone = await openPhoneWithJob();
  await backUpToCloud(phone);

  await deleteJob(phone.database, phone.job.id, NOW);

  await expectRoundTrip(phone);
});

test('photos with the same timestamp keep their order', async () => {
  const phone = await openPhoneWithJob();
  for (let index = 0; index < 6; index++) {
    await insertGeneratedPhoto(phone, phone.job.id, 1);
  }
  const newPhone = await openPhone(phone.uploads);

  await restoreFromCloud(newPhone, await backUpToCloud(phone));

  expect(await listPhotos(newPhone.database, phone.job.id)).toEqual(
    await listPhotos(phone.database, phone.job.id),
  );
});

test('an edit uploads only its record, its group and the root, and reads no file', async () => {
  const phone = await openPhoneWithJob();
  await insertSampleLog(phone, phone.services, {jobCount: 70});
  await backUpToCloud(phone);
  const putPart = jest.spyOn(phone.services.backupApi, 'putPart');
  const readBytes = jest.spyOn(phone.services.fileSystem, 'readBytes');

  await updateJob(phone.database, phone.job.id, NOW, () => ({notes: 'Edited'}));
  await backUpToCloud(phone);

  expect(putPart).toHaveBeenCalledTimes(3);
  expect(readBytes).not.toHaveBeenCalled();
});

test('an interrupted upload does not send a file part twice', async () => {
  const phone = await openPhoneWithJob();
  const {backupApi} = phone.services;
  const {putPart} = backupApi;
  const putPartSpy = jest
    .spyOn(backupApi, 'putPart')
    .mockImplementation((request, name, upload) =>
      upload.childNames.length > 0
        ? Promise.reject(new ApiError('offline'))
        : putPart(request, name, upload),
    );
  await expect(backUpToCloud(phone)).rejects.toThrow('no signal');
  putPartSpy.mockImplementation(putPart);

  await backUpToCloud(phone);

  expect(
    putPartSpy.mock.calls.filter(
      ([, , upload]) => upload.childNames.length === 0,
    ),
  ).toHaveLength(2);
});

test('parts are sent one at a time after a timeout', async () => {
  const phone = await openPhone();
  await insertJobWithPhoto(phone, 6 * MAX_PART_BYTE_COUNT);
  const {backupApi} = phone.services;
  const {putPart} = backupApi;
  const activeCounts: number[] = [];
  let activeCount = 0;
  jest
    .spyOn(backupApi, 'findMissingParts')
    .mockRejectedValueOnce(new ApiError('timeout'));
  backupApi.putPart = (...args) => {
    activeCounts.push(++activeCount);
    return putPart(...args).finally(() => activeCount--);
  };

  await backUpToCloud(phone);

  expect(Math.max(...activeCounts)).toBe(1);
});

test('parts that the server has cleaned up are sent again', async () => {
  const phone = await openPhoneWithJob();
  jest
    .spyOn(phone.services.backupApi, 'putHead')
    .mockRejectedValueOnce(new ApiError('offline'));
  await expect(backUpToCloud(phone)).rejects.toThrow('no signal');

  phone.uploads.clear();

  await expectRoundTrip(phone);
});

test('a backup that the server has lost is uploaded again', async () => {
  const phone = await openPhoneWithJob();
  await backUpToCloud(phone);

  phone.uploads.clear();

  await expectRoundTrip(phone);
});

test('a file that is missing from the phone does not block the backup', async () => {
  const phone = await openPhoneWithJob();
  const newPhone = await openPhone(phone.uploads);
  rmSync(phone.fileStore.getAbsolutePath(phone.photo.filePath));

  await restoreFromCloud(newPhone, await backUpToCloud(phone));

  expect(await dumpLogRows(newPhone.database)).toEqual(
    await dumpLogRows(phone.database),
  );
});

test('a job created while the index is being built waits for the next run', async () => {
  const phone = await openPhoneWithJob();
  const {database} = phone;
  const {query} = database;
  const expectedRows = await dumpLogRows(database);
  database.query = async (sql, params) => {
    if (sql.includes('FROM backupGroups')) {
      await insertJob(database);
    }
    return query(sql, params);
  };

  const restoreCode = await backUpToCloud(phone);

  expect((await dumpCloudBackup(phone.uploads, restoreCode)).rows).toEqual(
    expectedRows,
  );
  expect(
    phone.backupManager.statusStore.getState().pendingJobCount,
  ).toBeGreaterThan(0);
});
