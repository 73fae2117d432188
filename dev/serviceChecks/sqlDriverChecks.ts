import type {
  SqlConnection,
  SqlDriver,
  SqlStatement,
  SqlValue,
} from '@/shared/services/sqlDriver';
import {assertEqual, assertRejects, type ServiceChecks} from './serviceCheck';

async function openEmptyDatabase(sqlDriver: SqlDriver): Promise<SqlConnection> {
  const connection = await sqlDriver.openConnection('service-check.db');
  await connection.executeBatch([
    {sql: 'DROP TABLE IF EXISTS children'},
    {sql: 'DROP TABLE IF EXISTS items'},
    {sql: 'CREATE TABLE items (value NUMERIC UNIQUE)'},
    {sql: 'CREATE TABLE children (parent REFERENCES items (value))'},
  ]);
  return connection;
}

function buildItemInsert(value: SqlValue): SqlStatement {
  return {sql: 'INSERT INTO items VALUES (?)', params: [value]};
}

async function readValues(connection: SqlConnection): Promise<SqlValue[]> {
  const rows = await connection.query<{value: SqlValue}>({
    sql: 'SELECT value FROM items ORDER BY rowid',
  });
  return rows.map(row => row.value);
}

export const sqlDriverChecks: ServiceChecks = {
  'reads back every type of value': async ({sqlDriver}) => {
    const values = [null, '', "O'Neill £ 🚗", 0, -1, 12.4, 1_800_000_000_001];
    const connection = await openEmptyDatabase(sqlDriver);
    await connection.executeBatch(values.map(buildItemInsert));
    assertEqual(await readValues(connection), values);
  },

  'compares a query parameter with a column numerically': async ({
    sqlDriver,
  }) => {
    const connection = await openEmptyDatabase(sqlDriver);
    await connection.executeBatch([9, 100].map(buildItemInsert));
    const rows = await connection.query({
      sql: 'SELECT value FROM items WHERE value > ? LIMIT ?',
      params: [10, 5],
    });
    assertEqual(rows, [{value: 100}]);
  },

  'rolls back a batch in which a statement fails': async ({sqlDriver}) => {
    const connection = await openEmptyDatabase(sqlDriver);
    const statements = [1, 1, 2].map(buildItemInsert);
    await assertRejects(connection.executeBatch(statements), /UNIQUE/);
    assertEqual(await readValues(connection), []);
  },

  'commits a batch that is queued behind a failing one': async ({
    sqlDriver,
  }) => {
    const connection = await openEmptyDatabase(sqlDriver);
    await Promise.allSettled([
      connection.executeBatch([1, 1].map(buildItemInsert)),
      connection.executeBatch([2, 3].map(buildItemInsert)),
    ]);
    assertEqual(await readValues(connection), [2, 3]);
  },

  "rejects an invalid query with SQLite's message": async ({sqlDriver}) => {
    const connection = await openEmptyDatabase(sqlDriver);
    await assertRejects(
      connection.query({sql: 'SELECT * FROM missing'}),
      /no such table/,
    );
  },

  'enforces foreign keys after the pragma': async ({sqlDriver}) => {
    const connection = await openEmptyDatabase(sqlDriver);
    await connection.query({sql: 'PRAGMA foreign_keys = ON'});
    await assertRejects(
      connection.executeBatch([{sql: 'INSERT INTO children VALUES (1)'}]),
      /FOREIGN KEY/,
    );
  },
};
