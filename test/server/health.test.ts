import {importSampleAddresses} from '../../dev/server/importSampleAddresses';
import {fakeRegistryProvider} from '../fakes/fakeRegistry';
import {startTestServer} from '../support/testServer';

test('reports the configured providers', async () => {
  const {app} = await startTestServer({
    registryProviders: [fakeRegistryProvider],
  });

  const response = await app.inject('/health');

  expect(response.json()).toMatchObject({
    status: 'ok',
    registryProviders: ['fake'],
  });
});

test('responds with 503 once the database is gone', async () => {
  const {app, database} = await startTestServer();
  await app.inject('/health');
  await database.drop();

  const response = await app.inject('/health');

  expect(response.statusCode).toBe(503);
});

test('reports whether address data has been imported', async () => {
  const {app, pool} = await startTestServer();
  expect((await app.inject('/health')).json().hasAddressData).toBe(false);

  await importSampleAddresses(pool);

  expect((await app.inject('/health')).json().hasAddressData).toBe(true);
});
