import {NativeModules} from 'react-native';
import initSqlJs from 'sql.js';
import {v4 as createUuid} from 'uuid';
import {deviceSqlDriver} from '@/device/deviceSqlDriver';
import {
  createJob,
  deleteJob,
  findJob,
  updateJob,
} from '@/entities/job/model/jobRepository';
import {listJobs} from '@/entities/job/model/jobSearch';
import {countJobsThisMonth} from '@/entities/job/model/monthlyLimit';
import {listLegs} from '@/entities/leg/model/legRepository';
import {openDatabase} from '@/shared/db/database';
import {CorruptDatabaseError} from '@/shared/db/errors';
import {SCHEMA_VERSION} from '@/shared/db/migrate';
import {runServiceCheck} from '../../dev/serviceChecks/serviceCheck';
import {sqlDriverChecks} from '../../dev/serviceChecks/sqlDriverChecks';
import {buildJobDetails, insertJob, insertLeg, NOW} from '../support/builders';
import {loadOldSqlJs} from '../support/oldSqlite';
import {createTestDevice} from '../support/testDevice';
import {createFakeSqliteModule} from './support/fakeSqliteModule';

describe.each([
  ['android', loadOldSqlJs],
  ['ios', initSqlJs],
] as const)('on %s', (platformName, loadSqlJs) => {
  async function installNativeModule(fileContents?: Uint8Array) {
    NativeModules.SQLite = createFakeSqliteModule(
      platformName,
      await loadSqlJs(),
      fileContents,
    );
  }

  // The library caches open databases by name.
  const openNewDatabase = () => openDatabase(deviceSqlDriver, createUuid());

  beforeEach(() => installNativeModule());

  test.each(Object.entries(sqlDriverChecks))('%s', async (_title, check) => {
    const services = {
      ...createTestDevice().services,
      sqlDriver: deviceSqlDriver,
    };

    await expect(runServiceCheck(check, services)).resolves.toBeUndefined();
  });

  test('binds a numeric query parameter as the platform does', async () => {
    const database = await openNewDatabase();

    expect(await database.query('SELECT typeof(?) AS type', [1])).toEqual([
      {type: platformName === 'android' ? 'text' : 'real'},
    ]);
  });

  test('applies every migration', async () => {
    const database = await openNewDatabase();

    expect(await database.query('PRAGMA user_version')).toEqual([
      {user_version: SCHEMA_VERSION},
    ]);
  });

  test('reads back an edited job', async () => {
    const database = await openNewDatabase();
    const {id} = await insertJob(database);

    const updatedJob = await updateJob(database, id, NOW + 1, () => ({
      notes: "Siân's keys\n£20 🚗",
    }));

    expect(await findJob(database, id)).toEqual(updatedJob);
  });

  test('reads back a leg with a fractional distance', async () => {
    const database = await openNewDatabase();
    const job = await insertJob(database);

    const leg = await insertLeg(database, job.id, {distanceMiles: 24.3});

    expect(await listLegs(database, job.id)).toEqual([leg]);
  });

  test('pages through search results with a cursor', async () => {
    const database = await openNewDatabase();
    const olderJob = await insertJob(database, {}, NOW - 2);
    await insertJob(database, {reg: 'YX68KLM'}, NOW - 1);
    await insertJob(database, {}, NOW);
    const query = {searchText: 'ab12', limit: 1};

    const [cursor] = await listJobs(database, query);

    expect(await listJobs(database, {...query, cursor})).toEqual([olderJob]);
  });

  test('stops concurrent saves at the monthly limit', async () => {
    const database = await openNewDatabase();
    const details = buildJobDetails();

    await Promise.all(
      Array.from({length: 25}, () =>
        createJob(database, {
          id: createUuid(),
          details,
          now: NOW,
          isPro: false,
        }),
      ),
    );

    expect(await countJobsThisMonth(database, NOW)).toBe(20);
  });

  test("releases the receipts of a deleted job's legs", async () => {
    const database = await openNewDatabase();
    const job = await insertJob(database);
    await insertLeg(database, job.id, {receiptPath: 'receipt.jpg'});

    await deleteJob(database, job.id, NOW);

    expect(
      await database.query('SELECT path, state FROM unreferencedFiles'),
    ).toEqual([{path: 'receipt.jpg', state: 'released'}]);
  });

  test('reports a full disk and commits no part of the batch', async () => {
    const database = await openNewDatabase();
    // On a table without triggers, SQLITE_FULL ends the whole transaction.
    await database.write([{sql: 'CREATE TABLE notes (text)'}]);
    // SQLite raises a lower limit to the current size.
    await database.query('PRAGMA max_page_count = 1');
    const statements = ['first', 'x'.repeat(100_000), 'last'].map(text => ({
      sql: 'INSERT INTO notes VALUES (?)',
      params: [text],
    }));

    await expect(database.write(statements)).rejects.toThrow('disk is full');

    expect(await database.query('SELECT * FROM notes')).toEqual([]);
  });

  test('reports a file that is not a database as corrupt', async () => {
    await installNativeModule(new Uint8Array(4096).fill(7));

    await expect(openNewDatabase()).rejects.toThrow(CorruptDatabaseError);
  });
});
