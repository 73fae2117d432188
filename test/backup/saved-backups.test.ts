import {readFileSync, writeFileSync} from 'node:fs';
import {DEFAULT_DATABASE_NAME} from '@/app/startup/databaseName';
import {REFERENCED_PATHS_SQL} from '@/shared/db/logTables';
import {
  GENERATED_FILE_BYTE_COUNT,
  generateFileBytes,
} from '../../dev/fixtures/completeLog';
import {
  FIXTURE_RESTORE_CODE,
  getFixturePaths,
  listFixtureVersions,
} from '../../dev/fixtures/fixturePaths';
import {createTask, restoreFromFiles} from '../../dev/node/backupDriver';
import {dumpLog} from '../support/dumpLog';
import {createTestDevice} from '../support/testDevice';
import {openPhone} from './support/backupPhone';

async function openSavedDatabase(databasePath: string) {
  const device = createTestDevice();
  await device.services.sqlDriver.importDatabase(
    DEFAULT_DATABASE_NAME,
    readFileSync(databasePath),
  );
  const phone = await openPhone(new Map(), device);
  for (const {path} of await phone.database.query<{path: string}>(
    REFERENCED_PATHS_SQL,
  )) {
    writeFileSync(
      phone.fileStore.getAbsolutePath(path),
      generateFileBytes(path, GENERATED_FILE_BYTE_COUNT),
    );
  }
  return phone;
}

test.each(listFixtureVersions())(
  'a backup saved at schema version %i restores the same log as its migrated database',
  async version => {
    const paths = getFixturePaths(version);
    const phone = await openPhone();

    await restoreFromFiles(phone, {
      restoreCode: FIXTURE_RESTORE_CODE,
      volumes: [readFileSync(paths.backup)],
    });

    expect(await dumpLog(phone)).toEqual(
      await dumpLog(await openSavedDatabase(paths.database)),
    );
  },
);

test('a Restore Code keeps its address on the server', async () => {
  const {cipher} = await createTask(await openPhone(), FIXTURE_RESTORE_CODE);

  expect(cipher.backupId).toBe(
    '1a4dfe84c680fa425ad97d434fc24fe617e753d9fcb225f4a697f096ca9c967b',
  );
});
