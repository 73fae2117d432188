import {readFileSync} from 'node:fs';
import {DEFAULT_DATABASE_NAME} from '@/app/startup/databaseName';
import {openLogbook} from '@/app/startup/openLogbook';
import {EMPTY_HANDOVER} from '@/entities/handover/model/handover';
import {loadEvidence} from '@/entities/handover/model/handoverRepository';
import {deleteJob} from '@/entities/job/model/jobRepository';
import {getFixturePaths} from '../../dev/fixtures/fixturePaths';
import {backUpToFiles, restoreFromFiles} from '../../dev/node/backupDriver';
import {NOW} from '../support/builders';
import {createTestDevice, openTestLogbook} from '../support/testDevice';
import {createSignedJob} from './signedJob';

const SCHEMA_VERSION_BEFORE_HANDOVERS = 3;

test('records, their photos and their signatures are restored from a backup', async () => {
  const job = await createSignedJob();
  const newLogbook = await openTestLogbook();

  await restoreFromFiles(newLogbook, await backUpToFiles(job));

  expect(await loadEvidence(newLogbook.database, job.jobId)).toEqual(
    await job.readEvidence(),
  );
});

test('a job stored before handovers existed has its photos and an empty handover', async () => {
  const {services} = createTestDevice();
  await services.sqlDriver.importDatabase(
    DEFAULT_DATABASE_NAME,
    readFileSync(getFixturePaths(SCHEMA_VERSION_BEFORE_HANDOVERS).database),
  );

  const {database} = await openLogbook(services);

  const [photo] = await database.query<{jobId: string}>(
    'SELECT jobId FROM photos',
  );
  expect(await loadEvidence(database, photo!.jobId)).toMatchObject({
    handover: EMPTY_HANDOVER,
    photos: [{handoverSlot: null}],
  });
});

test('deleting a job deletes its handover', async () => {
  const {database, jobId} = await createSignedJob();

  await deleteJob(database, jobId, NOW);

  expect(await database.query('SELECT * FROM handovers')).toEqual([]);
});
