import {randomUUID} from 'node:crypto';
import {userInfo} from 'node:os';
import {Client, escapeIdentifier} from 'pg';

const LOCAL_HOST =
  process.platform === 'linux' ? '/var/run/postgresql' : 'localhost';
/** Used only to create and drop other databases. */
const ADMIN_URL =
  process.env.DATABASE_URL ||
  `postgresql:///postgres?host=${LOCAL_HOST}&user=${userInfo().username}`;

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function runAdminQuery(sql: string): Promise<unknown[]> {
  const client = new Client(ADMIN_URL);
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL (${error}). Start the local server, or set DATABASE_URL to ` +
        'postgresql://USER:PASSWORD@HOST/DATABASE for a role that may create databases.',
    );
  }
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

export function getDatabaseUrl(databaseName: string): string {
  return ADMIN_URL.replace(/(:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

/** Creates a uniquely named copy of the database `templateName`, which by default is empty. */
export async function createTestDatabase(
  templateName = 'template0',
): Promise<TestDatabase> {
  const name = `platebook_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminQuery(
    `CREATE DATABASE ${name} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
  return {
    name,
    url: getDatabaseUrl(name),
    async drop() {
      await runAdminQuery(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}
