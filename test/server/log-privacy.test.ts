import {DVLA_VEHICLE} from '../fakes/fakeProviderApis';
import {startTestServer} from '../support/testServer';
import {startRegistryServer} from './support/registryServer';

test('logs the route pattern and the status', async () => {
  const server = await startRegistryServer();

  await server.requestVehicle();

  expect(JSON.parse(server.logLines.at(-1)!)).toMatchObject({
    method: 'GET',
    route: '/vehicle',
    statusCode: 200,
  });
});

test.each([
  '/vehicle?reg=PRIVATE1',
  '/vehicle?reg=PRIVATE1-is-invalid',
  '/address?q=PRIVATE1',
  '/backup/PRIVATE1',
  '/unknown/PRIVATE1',
  '/backup/PRIVATE1%E0',
])('logs neither the input nor the caller of %s', async url => {
  const {app, logLines} = await startRegistryServer();

  await app.inject({url, remoteAddress: '192.0.2.1'});

  expect(logLines.join()).not.toMatch(/PRIVATE1|192\.0\.2\.1/i);
});

test('logs why a provider failed, without its response', async () => {
  const server = await startRegistryServer({
    dvla: () => ({body: {...DVLA_VEHICLE, taxDueDate: 'KT16ABC'}}),
    dvsa: () => ({status: 500, body: {errorMessage: 'Failed on KT16ABC'}}),
  });

  await server.requestVehicle();

  const log = server.logLines.join();
  expect(log).toContain('Vehicle enquiry returned an invalid taxDueDate');
  expect(log).toContain('MOT history returned status 500');
  expect(log).not.toContain('KT16ABC');
});

test('redacts the message of an unexpected error', async () => {
  const {app, logLines} = await startTestServer({
    registryProviders: [
      {
        name: 'faulty',
        fetchVehicle: reg => Promise.reject(new TypeError(`Failed on ${reg}`)),
      },
    ],
  });

  await app.inject('/vehicle?reg=PRIVATE1');

  expect(logLines.join()).toContain('TypeError');
  expect(logLines.join()).not.toContain('PRIVATE1');
});
