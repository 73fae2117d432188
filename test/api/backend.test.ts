import {createHttpBackend} from '@/shared/api/httpBackend';
import {createHttpClient} from '@/shared/api/httpClient';
import type {Backend} from '@/shared/services/backend';
import {createConditionsStore} from '../../dev/fakes/conditions';
import {importSampleAddresses} from '../../dev/server/importSampleAddresses';
import {fakeRegistryProvider, OUTAGE_REG} from '../fakes/fakeRegistry';
import {createMemoryBackend} from '../fakes/memoryBackend';
import {startLoopbackServer} from '../support/loopbackServer';
import {startTestServer} from '../support/testServer';

const {signal} = new AbortController();

function connectBackend(serverUrl: string): Backend {
  return createHttpBackend(
    createHttpClient(serverUrl, {isConnected: async () => true}),
  );
}

async function startRealBackend(): Promise<Backend> {
  const {pool, url} = await startTestServer({
    registryProviders: [fakeRegistryProvider],
  });
  await importSampleAddresses(pool);
  return connectBackend(url);
}

describe.each([
  ['the real server', startRealBackend],
  [
    'the in-memory backend',
    async () => createMemoryBackend(createConditionsStore()),
  ],
])('%s', (_name, createBackend) => {
  let backend: Backend;

  beforeAll(async () => {
    backend = await createBackend();
  });

  test('returns a known vehicle', async () => {
    expect(await backend.lookUpVehicle('SN17SRN')).toMatchObject({
      make: 'BMW',
      taxStatus: 'sorn',
      taxDue: null,
    });
  });

  test.each([
    ['ZZ99ZZZ', 'notFound'],
    [OUTAGE_REG, 'unavailable'],
  ])('rejects %s as %s', async (reg, kind) => {
    await expect(backend.lookUpVehicle(reg)).rejects.toMatchObject({kind});
  });

  test('finds an address', async () => {
    expect(await backend.searchAddresses('ashgrove leeds', signal)).toEqual([
      {
        line1: 'Ashgrove Car Auctions',
        line2: 'Quarry Lane',
        town: 'Leeds',
        postcode: 'LS26 0ZZ',
      },
    ]);
  });

  test('finds nothing for a query that is too short', async () => {
    expect(await backend.searchAddresses('a ', signal)).toEqual([]);
  });
});

test.each([
  ['a sign-in page', {body: '<h1>Guest Wi-Fi</h1>'}],
  ['a 404 from a proxy', {status: 404, body: '<h1>Not Found</h1>'}],
  ['an incomplete record', {body: {reg: 'AB12CDE'}}],
])('treats %s as an outage', async (_name, response) => {
  const server = await startLoopbackServer(() => response);

  const record = connectBackend(server.url)
    .lookUpVehicle('AB12CDE')
    .finally(server.close);

  await expect(record).rejects.toMatchObject({kind: 'unavailable'});
});
