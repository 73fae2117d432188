import fc from 'fast-check';
import type {VolumeRequest} from '@/features/backup/model/file/fileSource';
import {writeBackupFiles} from '@/features/backup/model/file/writeBackupFiles';
import {discardRestore} from '@/features/backup/model/restore/restoreBackup';
import {AbortError} from '@/shared/lib/abort';
import {UserFacingError} from '@/shared/lib/errors';
import {insertCompleteLog} from '../../dev/fixtures/completeLog';
import {
  backUpToFiles,
  createTask,
  getRestoreCode,
  restoreFromFiles,
} from '../../dev/node/backupDriver';
import {dumpLog} from '../support/dumpLog';
import {
  insertJobWithPhoto,
  openPhone,
  openPhoneWithJob,
} from './support/backupPhone';

/** Holds one photo. */
const VOLUME_BYTE_COUNT = 200_000;

async function createSplitBackup() {
  const phone = await openPhoneWithJob();
  await insertJobWithPhoto(phone);
  await insertJobWithPhoto(phone);
  return {phone, backup: await backUpToFiles(phone, VOLUME_BYTE_COUNT)};
}

test('every table, column, file and setting is restored without a signal', async () => {
  const [phone, newPhone] = [await openPhone(), await openPhone()];
  await insertCompleteLog(phone, phone.services);
  await phone.settingsStore.updateState({driverName: 'Siân'});
  newPhone.conditions.setState({isOnline: false});

  await restoreFromFiles(newPhone, await backUpToFiles(phone));

  expect(await dumpLog(newPhone)).toEqual(await dumpLog(phone));
});

test('a large log is split into volumes within the size limit', async () => {
  const {backup} = await createSplitBackup();

  expect(
    backup.volumes.map(volume => volume.length <= VOLUME_BYTE_COUNT),
  ).toEqual([true, true, true]);
});

test('a restore asks for each further volume once, in order', async () => {
  const {phone, backup} = await createSplitBackup();
  const newPhone = await openPhone();
  const chooseVolume = jest.fn(
    (request: VolumeRequest) => request.volumeNumber,
  );

  await restoreFromFiles(newPhone, backup, chooseVolume);

  expect(chooseVolume.mock.calls).toEqual([
    [{volumeNumber: 2, volumeCount: 3}],
    [{volumeNumber: 3, volumeCount: 3}],
  ]);
  expect(await dumpLog(newPhone)).toEqual(await dumpLog(phone));
});

test.each([
  [3, 'That was file 3.'],
  [5, 'That file belongs to another backup.'],
])(
  'choosing file %i in place of file 2 asks again: %s',
  async (wrongNumber, problem) => {
    const {phone, backup} = await createSplitBackup();
    backup.volumes.push(
      ...(await backUpToFiles(phone, VOLUME_BYTE_COUNT)).volumes,
    );
    const chooseVolume = jest
      .fn((request: VolumeRequest) => request.volumeNumber)
      .mockReturnValueOnce(wrongNumber);

    await restoreFromFiles(await openPhone(), backup, chooseVolume);

    expect(chooseVolume).toHaveBeenNthCalledWith(2, {
      volumeNumber: 2,
      volumeCount: 3,
      problem,
    });
  },
);

test('a backup whose export was cancelled does not count', async () => {
  const phone = await openPhoneWithJob();
  const task = await createTask(phone, await getRestoreCode(phone));
  const {runExclusive, statusStore} = phone.backupManager;

  await expect(
    runExclusive(() =>
      writeBackupFiles(task, () => Promise.reject(new AbortError())),
    ),
  ).rejects.toThrow(AbortError);

  expect(statusStore.getState().fileBackupAt).toBeNull();
});

test('another code is not recognised', async () => {
  const {volumes} = await backUpToFiles(await openPhoneWithJob());
  const phone = await openPhone();

  await expect(
    restoreFromFiles(phone, {
      volumes,
      restoreCode: await getRestoreCode(phone),
    }),
  ).rejects.toThrow('Code not recognised');
});

test.each(['', '%PDF-1.7'.repeat(20)])(
  'another kind of file is refused (%#)',
  async content => {
    const phone = await openPhone();
    const backup = {
      volumes: [Buffer.from(content)],
      restoreCode: await getRestoreCode(phone),
    };

    await expect(restoreFromFiles(phone, backup)).rejects.toThrow(
      'not a Platebook backup',
    );
  },
);

test.each([
  [
    'a flipped byte',
    (volume: Buffer, offset: number) =>
      Buffer.from(volume).fill(volume[offset]! ^ 1, offset, offset + 1),
  ],
  [
    'truncation',
    (volume: Buffer, offset: number) => volume.subarray(0, offset),
  ],
])(
  '%s anywhere in a file is refused, and the log is unchanged',
  async (_, corruptVolume) => {
    const phone = await openPhoneWithJob();
    const expectedLog = await dumpLog(phone);
    const otherPhone = await openPhone();
    await insertJobWithPhoto(otherPhone, 500);
    const {restoreCode, volumes} = await backUpToFiles(otherPhone);

    await fc.assert(
      fc.asyncProperty(fc.nat(volumes[0]!.length - 1), async offset => {
        // Otherwise the restore would resume, and skip the parts that an earlier run verified.
        await discardRestore(phone.backupManager.context);
        const backup = {
          restoreCode,
          volumes: [corruptVolume(volumes[0]!, offset)],
        };

        await expect(restoreFromFiles(phone, backup)).rejects.toThrow(
          UserFacingError,
        );
        expect(await dumpLog(phone)).toEqual(expectedLog);
      }),
      {numRuns: 100},
    );
  },
);
