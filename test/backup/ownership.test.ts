import {switchToNewDatabase} from '@/app/startup/databaseName';
import {
  deleteCloudBackup,
  markCodeSaved,
  switchToNewCode,
} from '@/features/backup/model/backupCommands';
import {isCodeUnsaved} from '@/features/backup/model/backupStatus';
import {ApiError} from '@/shared/api/apiError';
import {
  backUpToCloud,
  backUpToFiles,
  createTask,
  restoreFromCloud,
  restoreFromFiles,
} from '../../dev/node/backupDriver';
import {insertJob} from '../support/builders';
import {dumpLog} from '../support/dumpLog';
import {
  type BackupPhone,
  dumpCloudBackup,
  openPhone,
  openPhoneWithJob,
  restartPhone,
} from './support/backupPhone';

async function expectConflict(phone: BackupPhone) {
  const listChecksums = () =>
    [...phone.uploads.values()].map(upload => upload.checksum);
  const expectedChecksums = listChecksums();

  await expect(backUpToCloud(phone)).rejects.toThrow('another phone');

  expect(phone.backupManager.statusStore.getState().hasConflict).toBe(true);
  expect(listChecksums()).toEqual(expectedChecksums);
}

async function moveToNewPhone() {
  const oldPhone = await openPhoneWithJob();
  const newPhone = await openPhone(oldPhone.uploads);
  const restoreCode = await backUpToCloud(oldPhone);
  await restoreFromCloud(newPhone, restoreCode);
  return {oldPhone, newPhone, restoreCode};
}

test('a log that has never held anything is not uploaded', async () => {
  const phone = await openPhone();

  await backUpToCloud(phone);

  expect(phone.uploads.size).toBe(0);
});

test('the new phone continues the backup under the same code', async () => {
  const {newPhone, restoreCode} = await moveToNewPhone();

  await insertJob(newPhone.database);
  await backUpToCloud(newPhone);

  expect(await dumpCloudBackup(newPhone.uploads, restoreCode)).toEqual(
    await dumpLog(newPhone),
  );
});

test('the old phone cannot overwrite the backup', async () => {
  const {oldPhone} = await moveToNewPhone();
  await insertJob(oldPhone.database);

  await expectConflict(oldPhone);
});

test('the old phone cannot delete the backup', async () => {
  const {oldPhone} = await moveToNewPhone();

  await expect(deleteCloudBackup(oldPhone.backupManager)).rejects.toThrow(
    'another phone',
  );

  expect(oldPhone.uploads.size).toBeGreaterThan(0);
});

test('a reinstalled app whose code survived cannot overwrite the backup', async () => {
  const phone = await openPhoneWithJob();
  await backUpToCloud(phone);
  const reinstalled = await openPhone(phone.uploads);
  reinstalled.services.secretStore = phone.services.secretStore;

  await expectConflict(reinstalled);
});

test('a log transferred without its code gets a new one, which the driver is asked to keep', async () => {
  const phone = await openPhoneWithJob();
  const oldCode = await backUpToCloud(phone);
  await markCodeSaved(phone.backupManager);
  await phone.services.secretStore.removeItem('restoreCode');

  const newCode = await backUpToCloud(phone);

  expect(newCode).not.toBe(oldCode);
  expect(isCodeUnsaved(phone.backupManager.statusStore.getState())).toBe(true);
  expect(await dumpCloudBackup(phone.uploads, newCode)).toEqual(
    await dumpLog(phone),
  );
});

test('the log that replaces a corrupt database cannot overwrite the backup', async () => {
  const phone = await openPhoneWithJob();
  await backUpToCloud(phone);
  await switchToNewDatabase(phone.services.keyValueStore);
  const restarted = await restartPhone(phone);
  await insertJob(restarted.database);

  await expectConflict(restarted);
});

test('a log restored from an older file cannot overwrite the backup', async () => {
  const phone = await openPhoneWithJob();
  const fileBackup = await backUpToFiles(phone);
  await insertJob(phone.database);
  await backUpToCloud(phone);

  await restoreFromFiles(phone, fileBackup);

  await expectConflict(phone);
});

test('keeping the old phone’s log under a new code leaves both backups whole', async () => {
  const {oldPhone, newPhone, restoreCode} = await moveToNewPhone();
  await insertJob(oldPhone.database);

  await switchToNewCode(oldPhone.backupManager);
  const newCode = await backUpToCloud(oldPhone);

  expect(await dumpCloudBackup(oldPhone.uploads, newCode)).toEqual(
    await dumpLog(oldPhone),
  );
  expect(await dumpCloudBackup(oldPhone.uploads, restoreCode)).toEqual(
    await dumpLog(newPhone),
  );
});

test('a head that reaches the server during the next run is recognized', async () => {
  const phone = await openPhoneWithJob();
  const {putHead} = phone.services.backupApi;
  const putHeadSpy = jest.spyOn(phone.services.backupApi, 'putHead');
  putHeadSpy
    .mockRejectedValueOnce(new ApiError('offline'))
    .mockImplementationOnce(async (...args) => {
      await putHead(...putHeadSpy.mock.calls[0]!);
      await putHead(...args);
    });
  await expect(backUpToCloud(phone)).rejects.toThrow('no signal');
  await expect(backUpToCloud(phone)).rejects.toThrow('just changed');

  await expect(backUpToCloud(phone)).resolves.toBeDefined();
});

test('deleting erases the backup and switches App Cloud off', async () => {
  const phone = await openPhoneWithJob();
  await backUpToCloud(phone);

  await deleteCloudBackup(phone.backupManager);

  expect(phone.uploads.size).toBe(0);
  expect(phone.settingsStore.getState().cloudBackupOn).toBe(false);
});

test('a deleted backup is created again when App Cloud is switched on', async () => {
  const phone = await openPhoneWithJob();
  const restoreCode = await backUpToCloud(phone);
  await deleteCloudBackup(phone.backupManager);

  await backUpToCloud(phone);

  expect(await dumpCloudBackup(phone.uploads, restoreCode)).toEqual(
    await dumpLog(phone),
  );
});

test('a phone still owns its backup after a restore whose last response was lost', async () => {
  const phone = await openPhoneWithJob();
  const restoreCode = await backUpToCloud(phone);
  const {backupApi} = phone.services;
  jest.spyOn(backupApi, 'putHead').mockImplementationOnce(async (...args) => {
    await backupApi.putHead(...args);
    throw new ApiError('offline');
  });
  await expect(restoreFromCloud(phone, restoreCode)).rejects.toThrow(
    'no signal',
  );

  await expect(backUpToCloud(phone)).resolves.toBe(restoreCode);
});

test('a corrupt head is a conflict, so that a new code is offered', async () => {
  const phone = await openPhoneWithJob();
  const {cipher} = await createTask(phone, await backUpToCloud(phone));
  phone.uploads.get(cipher.backupId)!.sealed.fill(0);

  await expect(backUpToCloud(phone)).rejects.toThrow('damaged');

  expect(phone.backupManager.statusStore.getState().hasConflict).toBe(true);
});

test.each<[string, (phone: BackupPhone) => Promise<void>]>([
  ['a new code', phone => switchToNewCode(phone.backupManager)],
  [
    'a restore under another code',
    async phone => {
      const otherPhone = await openPhone(phone.uploads);
      await insertJob(otherPhone.database);
      await restoreFromCloud(phone, await backUpToCloud(otherPhone));
    },
  ],
])('a file backup no longer counts after %s', async (_, changeCode) => {
  const phone = await openPhoneWithJob();
  await backUpToFiles(phone);

  await changeCode(phone);

  expect(phone.backupManager.statusStore.getState().fileBackupAt).toBeNull();
});
