import {EventEmitter, once} from 'node:events';
import {DVLA_VEHICLE, DVSA_VEHICLE} from '../fakes/fakeProviderApis';
import {
  startRegistryServer,
  WITHOUT_DVLA,
  WITHOUT_DVSA,
} from './support/registryServer';

test('combines tax from DVLA with the model from DVSA', async () => {
  const server = await startRegistryServer();

  expect((await server.requestVehicle()).json()).toMatchObject({
    model: 'OCTAVIA',
    taxStatus: 'taxed',
    motStatus: 'valid',
  });
});

test('queries both providers concurrently', async () => {
  const arrivals = new EventEmitter();
  const bothArrived = Promise.all([
    once(arrivals, 'dvla'),
    once(arrivals, 'dvsa'),
  ]);
  const respondAfterBoth = (name: string, body: object) => async () => {
    arrivals.emit(name);
    await bothArrived;
    return {body};
  };
  const server = await startRegistryServer({
    dvla: respondAfterBoth('dvla', DVLA_VEHICLE),
    dvsa: respondAfterBoth('dvsa', DVSA_VEHICLE),
  });

  expect((await server.requestVehicle()).json()).toMatchObject({
    model: 'OCTAVIA',
    taxStatus: 'taxed',
  });
});

test.each([
  [
    'a pass that DVLA lacks',
    {motStatus: 'Not valid', motExpiryDate: '2020-01-01'},
    DVSA_VEHICLE,
    'valid',
  ],
  ['a pass that DVSA lacks', {}, {motTestDueDate: '2020-01-01'}, 'valid'],
  [
    'a new vehicle',
    {motStatus: 'No details held by DVLA', motExpiryDate: null},
    {motTestDueDate: '2099-01-01'},
    'not_required',
  ],
  [
    'an undated problem',
    {motStatus: 'Not valid', motExpiryDate: null},
    {motTests: []},
    'expired',
  ],
])(
  'resolves conflicting MOT statuses for %s',
  async (_name, dvlaFields, dvsaBody, expected) => {
    const server = await startRegistryServer({
      dvla: () => ({body: {...DVLA_VEHICLE, ...dvlaFields}}),
      dvsa: () => ({body: dvsaBody}),
    });

    expect((await server.requestVehicle()).json().motStatus).toBe(expected);
  },
);

test.each([
  ['dvla', 404, {model: 'OCTAVIA', taxStatus: 'unknown'}],
  ['dvla', 500, {model: 'OCTAVIA', taxStatus: 'unknown'}],
  ['dvsa', 404, {model: null, taxStatus: 'taxed'}],
  ['dvsa', 500, {model: null, taxStatus: 'taxed'}],
])(
  'returns a partial record if %s responds with %i',
  async (endpoint, status, expected) => {
    const server = await startRegistryServer({[endpoint]: () => ({status})});

    expect((await server.requestVehicle()).json()).toMatchObject(expected);
  },
);

test('returns a partial record if one provider stalls', async () => {
  const server = await startRegistryServer(
    {dvsa: () => 'stall'},
    {REGISTRY_TIMEOUT_MS: '3000'},
  );

  expect((await server.requestVehicle()).json()).toMatchObject({
    model: null,
    taxStatus: 'taxed',
  });
});

test.each([
  [404, 404, 'vehicle_not_found'],
  [404, 500, 'registry_unavailable'],
  [500, 404, 'registry_unavailable'],
])(
  'reports statuses %i and %i as %s',
  async (dvlaStatus, dvsaStatus, expected) => {
    const server = await startRegistryServer({
      dvla: () => ({status: dvlaStatus}),
      dvsa: () => ({status: dvsaStatus}),
    });

    expect((await server.requestVehicle()).json().code).toBe(expected);
  },
);

test('reports that no provider is configured', async () => {
  const server = await startRegistryServer(
    {},
    {...WITHOUT_DVLA, ...WITHOUT_DVSA},
  );

  const response = await server.requestVehicle();

  expect(response.statusCode).toBe(501);
  expect(response.json().code).toBe('registry_not_configured');
});

test.each(['', 'reg=A', 'reg=ABCDE12345', 'reg=AB%2F12', 'reg=AB12&reg=CD34'])(
  'rejects the query "%s"',
  async query => {
    const {app} = await startRegistryServer();

    expect((await app.inject(`/vehicle?${query}`)).statusCode).toBe(400);
  },
);

test.each([
  ['dvla', 'DVLA_REQUESTS_PER_DAY'],
  ['dvsa', 'DVSA_REQUESTS_PER_DAY'],
] as const)(
  'two processes share the quota towards %s',
  async (endpoint, settingName) => {
    const first = await startRegistryServer({}, {[settingName]: '3'});
    const second = await startRegistryServer({}, {[settingName]: '3'});

    await Promise.all(
      [first, second, first, second].map(server => server.requestVehicle()),
    );

    expect([
      ...first.getRequests(endpoint),
      ...second.getRequests(endpoint),
    ]).toHaveLength(3);
  },
);
