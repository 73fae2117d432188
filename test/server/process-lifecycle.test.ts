import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {DVLA_VEHICLE, startFakeProviderApis} from '../fakes/fakeProviderApis';
import {createTestDatabase, type TestDatabase} from '../support/testDatabase';

let database: TestDatabase;
const childProcesses: ChildProcess[] = [];

beforeEach(async () => {
  database = await createTestDatabase();
});

afterEach(async () => {
  childProcesses.splice(0).forEach(child => child.kill('SIGKILL'));
  await database.drop();
});

/** Runs the production entry point until it listens or exits. `url` is null if it exited. */
async function spawnServer(environment: Record<string, string> = {}) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/src/main.ts'],
    {
      env: {
        DATABASE_URL: database.url,
        PORT: '0',
        USER: process.env.USER,
        ...environment,
      },
    },
  );
  childProcesses.push(child);
  const exitCode = once(child, 'close').then(([code]) => code);

  let output = '';
  const url = await new Promise<string | null>(resolve => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => {
        output += chunk;
        const match = /listening at (\S+)"/.exec(output);
        if (match) {
          resolve(match[1]!);
        }
      });
    }
    exitCode.then(() => resolve(null));
  });
  return {child, exitCode, output, url};
}

test('two processes start together on an empty database', async () => {
  const servers = await Promise.all([spawnServer(), spawnServer()]);

  const responses = await Promise.all(
    servers.map(({url}) => fetch(`${url}/health`)),
  );

  expect(responses.map(({status}) => status)).toEqual([200, 200]);
});

test('warns at start about missing providers and address data', async () => {
  const {output} = await spawnServer();

  expect(output).toContain('Vehicle checks are disabled');
  expect(output).toContain('There is no address data');
});

test('exits with a message if the configuration is invalid', async () => {
  const {exitCode, output} = await spawnServer({DATABASE_URL: ''});

  expect(await exitCode).toBe(1);
  expect(output).toContain('DATABASE_URL must be set');
});

test('names a malformed DATABASE_URL without printing its password', async () => {
  const {output} = await spawnServer({
    DATABASE_URL: 'postgresql://user:pass#word@127.0.0.1/platebook',
  });

  expect(output).toBe('Cannot connect to DATABASE_URL: Invalid URL\n');
});

test('on SIGTERM, completes the request in progress and exits with 0', async () => {
  const apis = await startFakeProviderApis({
    async dvla() {
      server.child.kill('SIGTERM');
      await waitUntilUnhealthy(server.url!);
      return {body: DVLA_VEHICLE};
    },
  });
  const server = await spawnServer(apis.environment);

  const response = await fetch(`${server.url}/vehicle?reg=KT16ABC`).finally(
    apis.close,
  );

  expect(await response.json()).toMatchObject({taxStatus: 'taxed'});
  expect(await server.exitCode).toBe(0);
});

async function waitUntilUnhealthy(url: string) {
  let response: Response | null;
  do {
    response = await fetch(`${url}/health`, {method: 'HEAD'}).catch(() => null);
  } while (response?.ok);
}
