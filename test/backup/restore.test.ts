import {writeFileSync} from 'node:fs';
import {switchToNewDatabase} from '@/app/startup/databaseName';
import {createCloudSession} from '@/features/backup/model/cloud/cloudSession';
import {openCloudSource} from '@/features/backup/model/cloud/cloudSource';
import {previewRestore} from '@/features/backup/model/restore/previewRestore';
import {discardRestore} from '@/features/backup/model/restore/restoreBackup';
import {getUploadDelayMs} from '@/features/backup/model/uploadSchedule';
import {ApiError} from '@/shared/api/apiError';
import {SCHEMA_VERSION} from '@/shared/db/migrate';
import {MAX_PART_BYTE_COUNT} from '@contract/backup';
import {
  backUpToCloud,
  createTask,
  getRestoreCode,
  restoreFromCloud,
} from '../../dev/node/backupDriver';
import {insertJob} from '../support/builders';
import {dumpLog} from '../support/dumpLog';
import {
  insertJobWithPhoto,
  listStoredFiles,
  openPhone,
  openPhoneWithJob,
  restartPhone,
} from './support/backupPhone';

async function prepareRestore() {
  const oldPhone = await openPhoneWithJob();
  const restoreCode = await backUpToCloud(oldPhone);
  return {oldPhone, newPhone: await openPhone(oldPhone.uploads), restoreCode};
}

/** Fails a restore at its last call, and restarts the app. */
async function interruptRestore() {
  const {oldPhone, newPhone, restoreCode} = await prepareRestore();
  jest
    .spyOn(newPhone.services.backupApi, 'putHead')
    .mockRejectedValueOnce(new ApiError('offline'));
  await expect(restoreFromCloud(newPhone, restoreCode)).rejects.toThrow(
    'no signal',
  );
  return {oldPhone, newPhone: await restartPhone(newPhone), restoreCode};
}

test('a code without a backup is not recognised', async () => {
  const phone = await openPhone();

  await expect(
    restoreFromCloud(phone, await getRestoreCode(phone)),
  ).rejects.toThrow('Code not recognised');
});

test('the preview counts the local jobs that the backup lacks', async () => {
  const {oldPhone, restoreCode} = await prepareRestore();
  await insertJob(oldPhone.database);
  await insertJob(oldPhone.database);

  const source = await openCloudSource(await createTask(oldPhone, restoreCode));

  expect(await previewRestore(oldPhone.database, source)).toMatchObject({
    source: {head: {jobCount: 1, photoCount: 1}},
    localJobCount: 3,
    missingJobCount: 2,
  });
});

test('the files of the replaced log are removed', async () => {
  const {oldPhone, newPhone, restoreCode} = await prepareRestore();
  await insertJobWithPhoto(newPhone);

  await restoreFromCloud(newPhone, restoreCode);

  expect(await listStoredFiles(newPhone)).toEqual([oldPhone.photo.filePath]);
});

test('nothing is waiting to be uploaded after a restore', async () => {
  const {newPhone, restoreCode} = await prepareRestore();
  const {context, statusStore} = newPhone.backupManager;

  await restoreFromCloud(newPhone, restoreCode);

  expect(getUploadDelayMs(context, statusStore.getState())).toBeNull();
  expect(statusStore.getState().pendingJobCount).toBe(0);
});

test('the files that a corrupt database left behind are reused', async () => {
  const {oldPhone, restoreCode} = await prepareRestore();
  await switchToNewDatabase(oldPhone.services.keyValueStore);
  const restarted = await restartPhone(oldPhone);
  const appendBytes = jest.spyOn(restarted.services.fileSystem, 'appendBytes');

  await restoreFromCloud(restarted, restoreCode);

  expect(appendBytes).not.toHaveBeenCalled();
  expect(await dumpLog(restarted)).toEqual(await dumpLog(oldPhone));
});

test('a local file with the right size and the wrong bytes is replaced', async () => {
  const {oldPhone, newPhone, restoreCode} = await prepareRestore();
  writeFileSync(
    newPhone.fileStore.getAbsolutePath(oldPhone.photo.filePath),
    Buffer.alloc(MAX_PART_BYTE_COUNT + 1),
  );

  await restoreFromCloud(newPhone, restoreCode);

  expect(await dumpLog(newPhone)).toEqual(await dumpLog(oldPhone));
});

test('a resumed restore downloads only the root and the group again', async () => {
  const {newPhone, restoreCode} = await interruptRestore();
  const getPart = jest.spyOn(newPhone.services.backupApi, 'getPart');

  await restoreFromCloud(newPhone, restoreCode);

  expect(getPart).toHaveBeenCalledTimes(2);
});

test('a resumed restore follows a backup that has changed since', async () => {
  const {oldPhone, newPhone, restoreCode} = await interruptRestore();
  await insertJobWithPhoto(oldPhone);
  await backUpToCloud(oldPhone);

  await restoreFromCloud(newPhone, restoreCode);

  expect(await dumpLog(newPhone)).toEqual(await dumpLog(oldPhone));
});

test('discarding an unfinished restore removes only its own files', async () => {
  const {newPhone} = await interruptRestore();
  const {photo} = await insertJobWithPhoto(newPhone);

  await discardRestore(newPhone.backupManager.context);

  expect(await listStoredFiles(newPhone)).toEqual([photo.filePath]);
});

test('too little free space is reported before any file is downloaded', async () => {
  const {newPhone, restoreCode} = await prepareRestore();
  newPhone.services.fileSystem.getFreeByteCount = async () => 40_000_000;

  await expect(restoreFromCloud(newPhone, restoreCode)).rejects.toThrow(
    'Free 10.1 MB',
  );

  expect(await listStoredFiles(newPhone)).toEqual([]);
});

test.each([{schemaVersion: SCHEMA_VERSION + 1}, {formatVersion: 2}])(
  'a backup with %j is refused',
  async version => {
    const {oldPhone, newPhone, restoreCode} = await prepareRestore();
    const session = createCloudSession(await createTask(oldPhone, restoreCode));
    const {head, etag} = (await session.readHead())!;
    await session.storeHead({...head, ...version}, etag);

    await expect(restoreFromCloud(newPhone, restoreCode)).rejects.toThrow(
      'newer version of Platebook',
    );
  },
);

test.each([
  [
    'a path outside the file store',
    "UPDATE photos SET filePath = '../outside.jpg'",
  ],
  ['an unknown column', 'ALTER TABLE photos ADD COLUMN unknown TEXT'],
])('a backup with %s is refused', async (_, sql) => {
  const phone = await openPhoneWithJob();
  await phone.database.write([{sql}]);
  const restoreCode = await backUpToCloud(phone);

  await expect(
    restoreFromCloud(await openPhone(phone.uploads), restoreCode),
  ).rejects.toThrow('damaged');
});
