import {DEFAULT_DATABASE_NAME} from '@/app/startup/databaseName';
import {openLogbook} from '@/app/startup/openLogbook';
import type {Database} from '@/shared/db/database';
import {LOG_TABLES} from '@/shared/db/logTables';
import {applyMigrations} from '@/shared/db/migrate';
import {buildChangeTrackingTriggers} from '@/shared/db/migrations/changeTrackingTriggers';
import {buildFileReferenceTriggers} from '@/shared/db/migrations/fileReferenceTriggers';
import {buildInsert} from '@/shared/db/statements';
import {listColumns} from '@/shared/db/tableColumns';
import type {ForeignKey} from '../../dev/fixtures/completeLog';
import {LOCAL_TABLES} from '../support/dumpLog';
import {createTestDevice, openTestLogbook} from '../support/testDevice';

const LOG_TABLE_NAMES = LOG_TABLES.map(({name}) => name);

let database: Database;

beforeAll(async () => {
  ({database} = await openTestLogbook());
});

async function listSchema(type: 'table' | 'trigger', column: 'name' | 'sql') {
  const rows = await database.query<{value: string}>(
    `SELECT ${column} AS value FROM sqlite_master WHERE type = ?`,
    [type],
  );
  return rows.map(({value}) => value);
}

test('every table is in LOG_TABLES or is known to be local', async () => {
  expect((await listSchema('table', 'name')).sort()).toEqual(
    [...LOG_TABLE_NAMES, ...LOCAL_TABLES].sort(),
  );
});

test('rows that predate change tracking are pending', async () => {
  const {services} = createTestDevice();
  const connection = await services.sqlDriver.openConnection(
    DEFAULT_DATABASE_NAME,
  );
  await applyMigrations(connection, 1);
  await connection.executeBatch([
    buildInsert('deletedJobs', {id: 'old', createdAt: 1, deletedAt: 2}),
  ]);

  const logbook = await openLogbook(services);

  expect(
    await logbook.database.query(
      'SELECT rootId FROM backupRecords WHERE pendingRevision IS NOT NULL',
    ),
  ).toEqual([{rootId: 'old'}]);
});

describe.each(LOG_TABLES)(
  '$name',
  ({name, rootTable, rootIdColumn, fileColumns}) => {
    test('has change tracking triggers', async () => {
      expect(await listSchema('trigger', 'sql')).toEqual(
        expect.arrayContaining(
          buildChangeTrackingTriggers(name, rootTable, rootIdColumn),
        ),
      );
    });

    test('lists exactly the columns that have file reference triggers', async () => {
      const triggers = await listSchema('trigger', 'sql');
      const expectedColumns = (await listColumns(database, name))
        .map(column => column.name)
        .filter(column =>
          buildFileReferenceTriggers(name, column).every(sql =>
            triggers.includes(sql),
          ),
        );

      expect([...fileColumns].sort()).toEqual(expectedColumns.sort());
    });

    test('is listed after the tables that it references', async () => {
      const foreignKeys = await database.query<ForeignKey>(
        `PRAGMA foreign_key_list(${name})`,
      );

      expect(LOG_TABLE_NAMES.slice(0, LOG_TABLE_NAMES.indexOf(name))).toEqual(
        expect.arrayContaining(foreignKeys.map(({table}) => table)),
      );
    });
  },
);
