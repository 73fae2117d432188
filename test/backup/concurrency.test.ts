import {setImmediate} from 'node:timers/promises';
import {openLogbook} from '@/app/startup/openLogbook';
import {deleteJob, updateJob} from '@/entities/job/model/jobRepository';
import {runRestore} from '@/features/backup/model/backupCommands';
import {openCloudSource} from '@/features/backup/model/cloud/cloudSource';
import {LogChangedError} from '@/features/backup/model/errors';
import {
  backUpToCloud,
  backUpToFiles,
  createTask,
  restoreFromCloud,
  restoreFromFiles,
} from '../../dev/node/backupDriver';
import {insertJob, NOW} from '../support/builders';
import {dumpLog, dumpLogRows} from '../support/dumpLog';
import {buildNewPhoto} from '../support/images';
import {openPhone, openPhoneWithJob} from './support/backupPhone';
import {createConcurrentEdit, createFaultInjector} from './support/faults';

test.each(['secretStore', 'backupApi', 'fileSystem'])(
  'a job is saved while an upload waits for the %s',
  async serviceName => {
    const phone = await openPhoneWithJob();
    const injector = createFaultInjector(phone.services);
    const logbook = await openLogbook(injector.services);
    const edit = createConcurrentEdit(() =>
      updateJob(logbook.database, phone.job.id, NOW, () => ({notes: 'Edited'})),
    );
    injector.armFault({...edit, stepPattern: new RegExp(serviceName)}, 0);

    await backUpToCloud(logbook);

    expect((await dumpLogRows(phone.database)).jobs).toMatchObject([
      {notes: 'Edited'},
    ]);
  },
);

test('an upload does not replace the backup whose restore awaits confirmation', async () => {
  const phone = await openPhoneWithJob();
  const task = await createTask(phone, await backUpToCloud(phone));
  const expectedLog = await dumpLog(phone);
  const {runUpload, statusStore} = phone.backupManager;
  await deleteJob(phone.database, phone.job.id, NOW);

  await runRestore(phone.backupManager, task, {
    openSource: () => openCloudSource(task),
    async waitForConfirmation() {
      runUpload();
      do {
        await setImmediate();
      } while (statusStore.getState().progress !== null);
    },
  });
  await runUpload();

  expect(await dumpLog(phone)).toEqual(expectedLog);
});

test('a job that is saved just before the swap stops the restore', async () => {
  const phone = await openPhoneWithJob();
  const restoreCode = await backUpToCloud(phone);
  const {database} = phone;
  jest.spyOn(database, 'write').mockImplementationOnce(async statements => {
    await insertJob(database);
    await database.write(statements);
  });

  await expect(restoreFromCloud(phone, restoreCode)).rejects.toThrow(
    LogChangedError,
  );

  expect((await dumpLogRows(database)).jobs).toHaveLength(2);
});

describe('a photo that is still in the queue', () => {
  async function startStoringPhoto(
    phone: Awaited<ReturnType<typeof openPhoneWithJob>>,
  ) {
    phone.photoQueue.enqueuePhoto(await buildNewPhoto(phone, phone.job.id));
  }

  test('is included in a file backup', async () => {
    const [phone, newPhone] = [await openPhoneWithJob(), await openPhone()];
    await startStoringPhoto(phone);

    await restoreFromFiles(newPhone, await backUpToFiles(phone));

    expect((await dumpLog(newPhone)).fileHashes).toHaveLength(2);
  });

  test('does not stop a restore', async () => {
    const phone = await openPhoneWithJob();
    const restoreCode = await backUpToCloud(phone);
    const expectedLog = await dumpLog(phone);
    await startStoringPhoto(phone);

    await restoreFromCloud(phone, restoreCode);
    await phone.photoQueue.waitForPendingPhotos();

    expect(await dumpLog(phone)).toEqual(expectedLog);
  });
});
