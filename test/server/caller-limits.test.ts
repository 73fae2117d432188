import {
  deleteExpiredCounters,
  incrementCounter,
} from '../../server/src/rateLimitCounters';
import {VEHICLE_CALLER_LIMIT} from '../../server/src/vehicle/vehicleRoute';
import {fakeRegistryProvider} from '../fakes/fakeRegistry';
import {startTestServer, type TestServer} from '../support/testServer';

const registryProviders = [fakeRegistryProvider];
const CALLER = '192.0.2.1';
const OTHER_CALLER = '192.0.2.2';
const PROXY = '198.51.100.1';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({
    registryProviders,
    environment: {TRUSTED_PROXIES: PROXY},
  });
});

beforeEach(() => server.pool.query('DELETE FROM rate_limit_counters'));

/** The request is injected in process, so no address is contacted. */
function requestVehicle(
  {app}: TestServer,
  remoteAddress: string,
  forwardedFor = '',
) {
  return app.inject({
    url: '/vehicle?reg=AB12CDE',
    remoteAddress,
    headers: {'x-forwarded-for': forwardedFor},
  });
}

async function exhaustLimit(...parameters: Parameters<typeof requestVehicle>) {
  const responses = await Promise.all(
    Array.from({length: VEHICLE_CALLER_LIMIT.maxRequestCount}, () =>
      requestVehicle(...parameters),
    ),
  );
  expect(responses.filter(({statusCode}) => statusCode !== 200)).toEqual([]);
}

test('refuses the first request over the limit, and says when to retry', async () => {
  await exhaustLimit(server, CALLER);

  const response = await requestVehicle(server, CALLER);

  expect(response.statusCode).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('counts each caller separately', async () => {
  await exhaustLimit(server, CALLER);

  expect((await requestVehicle(server, OTHER_CALLER)).statusCode).toBe(200);
});

test('counts each route separately', async () => {
  await server.app.inject({url: '/address?q=leeds', remoteAddress: CALLER});

  const {headers} = await requestVehicle(server, CALLER);

  expect(Number(headers['x-ratelimit-remaining'])).toBe(
    VEHICLE_CALLER_LIMIT.maxRequestCount - 1,
  );
});

test('counts an IPv6 /64 as one caller', async () => {
  await exhaustLimit(server, '2001:db8::1');

  expect((await requestVehicle(server, '2001:db8::2')).statusCode).toBe(429);
});

test('shares the counts with a second process', async () => {
  const secondServer = await startTestServer({
    registryProviders,
    database: server.database,
  });
  await exhaustLimit(server, CALLER);

  expect((await requestVehicle(secondServer, CALLER)).statusCode).toBe(429);
});

test('counts the callers behind a trusted proxy separately', async () => {
  await exhaustLimit(server, PROXY, CALLER);

  expect((await requestVehicle(server, PROXY, OTHER_CALLER)).statusCode).toBe(
    200,
  );
});

test('ignores X-Forwarded-For from any other peer', async () => {
  await exhaustLimit(server, CALLER);

  expect((await requestVehicle(server, CALLER, OTHER_CALLER)).statusCode).toBe(
    429,
  );
});

test('accepts requests again after the window', async () => {
  await exhaustLimit(server, CALLER);
  await server.pool.query('UPDATE rate_limit_counters SET expires_at = now()');

  expect((await requestVehicle(server, CALLER)).statusCode).toBe(200);
});

test('cleanup deletes only expired counters', async () => {
  await incrementCounter(server.pool, 'expired', 0);
  await incrementCounter(server.pool, 'current', VEHICLE_CALLER_LIMIT.windowMs);

  await deleteExpiredCounters(server.pool);

  const {rows} = await server.pool.query('SELECT key FROM rate_limit_counters');
  expect(rows).toEqual([{key: 'current'}]);
});
