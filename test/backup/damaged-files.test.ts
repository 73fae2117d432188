import {readFileSync, rmSync, truncateSync, writeFileSync} from 'node:fs';
import {updateJob} from '@/entities/job/model/jobRepository';
import {
  backUpToCloud,
  backUpToFiles,
  restoreFromCloud,
} from '../../dev/node/backupDriver';
import {NOW} from '../support/builders';
import {dumpLog} from '../support/dumpLog';
import {dumpCloudBackup, openPhoneWithJob} from './support/backupPhone';

describe.each<[string, (path: string) => void]>([
  ['lost', rmSync],
  ['truncated', truncateSync],
  ['overwritten', path => writeFileSync(path, readFileSync(path).fill(0))],
])('a photo that is %s after its upload', (_, damageFile) => {
  async function uploadAndDamagePhoto() {
    const phone = await openPhoneWithJob();
    const restoreCode = await backUpToCloud(phone);
    const expectedLog = await dumpLog(phone);
    damageFile(phone.fileStore.getAbsolutePath(phone.photo.filePath));
    return {phone, restoreCode, expectedLog};
  }

  test('stays in the cloud backup when its job is edited', async () => {
    const {phone, restoreCode, expectedLog} = await uploadAndDamagePhoto();
    // A file backup finds the damage, and evicts the photo's cached part names.
    await Promise.allSettled([backUpToFiles(phone)]);

    await updateJob(phone.database, phone.job.id, NOW, () => ({
      notes: 'Edited',
    }));
    await backUpToCloud(phone);

    expect(await dumpCloudBackup(phone.uploads, restoreCode)).toMatchObject({
      rows: {jobs: [{notes: 'Edited'}]},
      fileHashes: expectedLog.fileHashes,
    });
  });

  test('is repaired by a restore', async () => {
    const {phone, restoreCode, expectedLog} = await uploadAndDamagePhoto();

    await restoreFromCloud(phone, restoreCode);

    expect(await dumpLog(phone)).toEqual(expectedLog);
  });
});
