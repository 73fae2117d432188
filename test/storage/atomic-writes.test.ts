import {deleteJob, updateJob} from '@/entities/job/model/jobRepository';
import {reorderLegs} from '@/entities/leg/model/legRepository';
import type {Database} from '@/shared/db/database';
import {applyMigrations} from '@/shared/db/migrate';
import type {SqlStatement} from '@/shared/services/sqlDriver';
import {insertJob, insertLeg, NOW} from '../support/builders';
import {dumpTables} from '../support/dumpTables';
import {createTestDevice, openTestLogbook} from '../support/testDevice';

const FAILING_STATEMENT = {sql: 'INSERT INTO jobs (id) VALUES (NULL)'};

/** Fails the statement at `failureIndex`, counted across all batches. */
function injectFailure(database: Database, failureIndex: number): Database {
  let statementIndex = 0;
  const replaceStatement = (statement: SqlStatement) =>
    statementIndex++ === failureIndex ? FAILING_STATEMENT : statement;
  return {
    ...database,
    write: statements => database.write(statements.map(replaceStatement)),
  };
}

const OPERATIONS: [
  name: string,
  statementCount: number,
  run: (
    database: Database,
    jobId: string,
    legIds: string[],
  ) => Promise<unknown>,
][] = [
  ['creating a job', 1, database => insertJob(database)],
  [
    'editing a job',
    1,
    (database, jobId) =>
      updateJob(database, jobId, NOW, () => ({notes: 'Edited'})),
  ],
  ['deleting a job', 2, (database, jobId) => deleteJob(database, jobId, NOW)],
  [
    'reordering legs',
    2,
    (database, _jobId, legIds) => reorderLegs(database, [...legIds].reverse()),
  ],
];

test.each(OPERATIONS)(
  '%s leaves the log unchanged if any statement fails',
  async (_name, statementCount, runOperation) => {
    const {database} = await openTestLogbook();
    const job = await insertJob(database);
    const legIds = [
      (await insertLeg(database, job.id)).id,
      (await insertLeg(database, job.id)).id,
    ];
    const expectedTables = await dumpTables(database);

    for (let failureIndex = 0; failureIndex < statementCount; failureIndex++) {
      await expect(
        runOperation(injectFailure(database, failureIndex), job.id, legIds),
      ).rejects.toThrow('NOT NULL');
      expect(await dumpTables(database)).toEqual(expectedTables);
    }
  },
);

test('a migration that fails leaves the schema version unchanged', async () => {
  const connection =
    await createTestDevice().services.sqlDriver.openConnection('test.db');
  const failingConnection = {
    ...connection,
    executeBatch: statements =>
      connection.executeBatch([...statements, FAILING_STATEMENT]),
  };

  await expect(applyMigrations(failingConnection)).rejects.toThrow('NOT NULL');

  expect(await connection.query({sql: 'PRAGMA user_version'})).toEqual([
    {user_version: 0},
  ]);
});

test('these tests run on a SQLite older than that of any supported phone', async () => {
  const {database} = await openTestLogbook();

  expect(await database.query('SELECT sqlite_version() AS version')).toEqual([
    {version: '3.15.1'},
  ]);
});
