import {execFileSync} from 'node:child_process';
import {createApp} from '../../server/src/app';
import {parseConfig} from '../../server/src/config';
import {createPool} from '../../server/src/database';
import {createRegistryProviders} from '../../server/src/vehicle/createRegistryProviders';
import type {RegistryProvider} from '../../server/src/vehicle/registryProvider';
import {createTestDatabase, type TestDatabase} from './testDatabase';

interface TestServerOptions {
  /** Pass another server's database to simulate a second process. The default is a new one. */
  database?: TestDatabase;
  environment?: Record<string, string>;
  /** The default is the real providers that `environment` configures. */
  registryProviders?: RegistryProvider[];
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

const databases: TestDatabase[] = [];
const closeFunctions = new Set<() => Promise<void>>();
let template: Promise<TestDatabase> | undefined;

afterAll(async () => {
  await Promise.all([...closeFunctions].map(close => close()));
  for (const database of databases) {
    await database.drop();
  }
});

/** Migrates through node-pg-migrate's command, because Jest cannot load its ES module. */
async function createTemplate(): Promise<TestDatabase> {
  const database = await createTestDatabase();
  databases.push(database);
  execFileSync(
    process.execPath,
    [
      require.resolve('node-pg-migrate/bin/node-pg-migrate'),
      'up',
      '--migrations-dir=server/migrations',
    ],
    {env: {...process.env, DATABASE_URL: database.url}, stdio: 'pipe'},
  );
  return database;
}

export async function createMigratedDatabase(): Promise<TestDatabase> {
  template ??= createTemplate();
  const database = await createTestDatabase((await template).name);
  databases.push(database);
  return database;
}

/** The real server on a loopback port. It stops, and its database is dropped, after the test file. */
export async function startTestServer(options: TestServerOptions = {}) {
  const database = options.database ?? (await createMigratedDatabase());
  const config = parseConfig({
    ...options.environment,
    DATABASE_URL: database.url,
  });
  const pool = createPool(database.url);
  const logLines: string[] = [];
  const app = await createApp({
    config,
    logStream: {write: line => logLines.push(line)},
    pool,
    registryProviders:
      options.registryProviders ?? createRegistryProviders(config, pool),
  });
  async function close() {
    closeFunctions.delete(close);
    await app.close();
    await pool.end();
  }
  closeFunctions.add(close);
  const url = await app.listen({host: '127.0.0.1', port: 0});
  return {app, close, config, database, logLines, pool, url};
}
