import {readFileSync} from 'node:fs';
import {DEFAULT_DATABASE_NAME} from '@/app/startup/databaseName';
import {openLogbook} from '@/app/startup/openLogbook';
import {SCHEMA_VERSION} from '@/shared/db/migrate';
import type {SqlConnection} from '@/shared/services/sqlDriver';
import {
  getFixturePaths,
  listFixtureVersions,
} from '../../dev/fixtures/fixturePaths';
import {dumpLogRows, LOCAL_TABLES} from '../support/dumpLog';
import {createTestDevice} from '../support/testDevice';

async function dumpUnmigratedRows(connection: SqlConnection) {
  const tables = await connection.query<{name: string}>({
    sql: "SELECT name FROM sqlite_master WHERE type = 'table'",
  });
  const rowsByTable: Record<string, unknown[]> = {};
  for (const {name} of tables.filter(
    table => !LOCAL_TABLES.includes(table.name),
  )) {
    rowsByTable[name] = await connection.query({
      sql: `SELECT * FROM ${name} ORDER BY 1, 2`,
    });
  }
  return rowsByTable;
}

test('the current schema version has fixtures (run `npm run fixtures:save`)', () => {
  expect(listFixtureVersions()).toContain(SCHEMA_VERSION);
});

test.each(listFixtureVersions())(
  'a database saved at schema version %i opens with every value intact',
  async version => {
    const {services} = createTestDevice();
    await services.sqlDriver.importDatabase(
      DEFAULT_DATABASE_NAME,
      readFileSync(getFixturePaths(version).database),
    );
    const expectedRows = await dumpUnmigratedRows(
      await services.sqlDriver.openConnection(DEFAULT_DATABASE_NAME),
    );

    const {database} = await openLogbook(services);

    expect(expectedRows.jobs).not.toHaveLength(0);
    expect(await dumpLogRows(database)).toMatchObject(expectedRows);
  },
);
