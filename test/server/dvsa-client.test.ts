import {getLondonDate} from '@/shared/lib/londonTime';
import {DVSA_VEHICLE} from '../fakes/fakeProviderApis';
import type {ScriptedResponse} from '../support/loopbackServer';
import {startRegistryServer, WITHOUT_DVLA} from './support/registryServer';

const FAILED_TEST = {testResult: 'FAILED', expiryDate: null};

function createPassedTest(expiryDate: string) {
  return {testResult: 'PASSED', expiryDate};
}

function createErrorResponse(status: number, code: string): ScriptedResponse {
  return {
    status,
    body: {errorCode: `MOTH-${code}`, errorMessage: 'Refused', requestId: '1'},
  };
}

async function requestVehicle(response: ScriptedResponse) {
  const server = await startRegistryServer(
    {dvsa: () => response},
    WITHOUT_DVLA,
  );
  return server.requestVehicle();
}

describe('vehicle history', () => {
  test('returns every field except tax', async () => {
    const response = await requestVehicle({body: DVSA_VEHICLE});

    expect(response.json()).toEqual({
      reg: 'KT16ABC',
      make: 'SKODA',
      model: 'OCTAVIA',
      year: 2016,
      colour: 'GREEN',
      fuel: 'DIESEL',
      taxStatus: 'unknown',
      taxDue: null,
      motStatus: 'valid',
      motExpiry: '2099-04-17',
    });
  });

  test('reports null, blank and missing fields as null', async () => {
    const response = await requestVehicle({
      body: {make: null, model: ' ', motTests: []},
    });

    expect(response.json()).toMatchObject({
      make: null,
      model: null,
      year: null,
      colour: null,
      fuel: null,
    });
  });

  test('reads the year of a new vehicle', async () => {
    const response = await requestVehicle({
      body: {manufactureYear: '2026', motTestDueDate: '2099-01-01'},
    });

    expect(response.json().year).toBe(2026);
  });

  test.each([
    [
      'the latest pass, in any order',
      {
        motTests: [
          FAILED_TEST,
          ...['2001-01-01', '2099-01-01', '2002-01-01'].map(createPassedTest),
        ],
      },
      'valid',
      '2099-01-01',
    ],
    [
      'a pass that has expired',
      {motTests: [createPassedTest('2020-06-30')]},
      'expired',
      '2020-06-30',
    ],
    ['failures only', {motTests: [FAILED_TEST]}, 'expired', null],
    ['an empty history', {motTests: []}, 'no_details', null],
    [
      'a first test in the future',
      {motTestDueDate: '2099-01-01'},
      'not_required',
      '2099-01-01',
    ],
    [
      'an overdue first test',
      {motTestDueDate: '2020-01-01'},
      'expired',
      '2020-01-01',
    ],
    [
      'a new vehicle without a due date',
      {make: 'Kia', motTestDueDate: null},
      'no_details',
      null,
    ],
  ])(
    'derives the MOT status from %s',
    async (_name, body, motStatus, motExpiry) => {
      const response = await requestVehicle({body});

      expect(response.json()).toMatchObject({motStatus, motExpiry});
    },
  );

  test('an MOT is valid on its expiry date', async () => {
    const response = await requestVehicle({
      body: {motTests: [createPassedTest(getLondonDate(Date.now()))]},
    });

    expect(response.json().motStatus).toBe('valid');
  });

  test.each([
    [404, 'NF-01', 404],
    [400, 'IV-03', 404],
    [400, 'BR-01', 503],
    [401, 'UA-01', 503],
    [403, 'FB-03', 503],
    [404, 'NF-02', 503],
    [429, 'RL-01', 503],
    [429, 'RL-02', 503],
    [500, 'UN-01', 503],
  ])('maps status %i with code %s to %i', async (status, code, expected) => {
    const response = await requestVehicle(createErrorResponse(status, code));

    expect(response.statusCode).toBe(expected);
  });

  test.each(['<h1>Welcome</h1>', 'null', '{}', '{"motTests":"none"}'])(
    'treats the body %s as an outage',
    async body => {
      const response = await requestVehicle({body});

      expect(response.statusCode).toBe(503);
    },
  );

  test.each(['dvsa', 'token'])(
    'times out if the %s endpoint stalls',
    async endpoint => {
      const server = await startRegistryServer(
        {[endpoint]: () => 'stall'},
        {...WITHOUT_DVLA, REGISTRY_TIMEOUT_MS: '100'},
      );

      expect((await server.requestVehicle()).statusCode).toBe(503);
    },
  );
});

describe('access token', () => {
  test('is requested with the client credentials', async () => {
    const server = await startRegistryServer({}, WITHOUT_DVLA);

    await server.requestVehicle();

    const form = new URLSearchParams(server.getRequests('token')[0]!.body);
    expect(Object.fromEntries(form)).toEqual({
      grant_type: 'client_credentials',
      client_id: 'client-id',
      client_secret: 'client-secret',
      scope: 'https://tapi.dvsa.gov.uk/.default',
    });
  });

  test('is sent together with the API key', async () => {
    const server = await startRegistryServer({}, WITHOUT_DVLA);

    await server.requestVehicle();

    expect(server.getRequests('dvsa')).toMatchObject([
      {
        url: '/v1/trade/vehicles/registration/KT16ABC',
        headers: {authorization: 'Bearer token-1', 'x-api-key': 'dvsa-key'},
      },
    ]);
  });

  test('is shared by concurrent and later lookups', async () => {
    const server = await startRegistryServer({}, WITHOUT_DVLA);

    await Promise.all([server.requestVehicle(), server.requestVehicle()]);
    await server.requestVehicle();

    expect(server.getRequests('token')).toHaveLength(1);
  });

  test('is renewed shortly before it expires', async () => {
    const server = await startRegistryServer(
      {token: () => ({body: {access_token: 'token', expires_in: 30}})},
      WITHOUT_DVLA,
    );

    await server.requestVehicle();
    await server.requestVehicle();

    expect(server.getRequests('token')).toHaveLength(2);
  });

  test('is renewed within the lookup if DVSA reports it expired', async () => {
    const server = await startRegistryServer(
      {
        dvsa: ({headers}) =>
          headers.authorization === 'Bearer token-1'
            ? createErrorResponse(403, 'FB-02')
            : {body: DVSA_VEHICLE},
      },
      WITHOUT_DVLA,
    );

    expect((await server.requestVehicle()).statusCode).toBe(200);
  });

  test('is renewed only once per lookup', async () => {
    const server = await startRegistryServer(
      {dvsa: () => createErrorResponse(401, 'UA-01')},
      WITHOUT_DVLA,
    );

    await server.requestVehicle();

    expect(server.getRequests('dvsa')).toHaveLength(2);
  });

  test('is requested again after a failed request', async () => {
    const responses = [
      {status: 401, body: {error: 'invalid_client'}},
      {body: {access_token: 'token', expires_in: 3599}},
    ];
    const server = await startRegistryServer(
      {token: () => responses.shift()!},
      WITHOUT_DVLA,
    );

    expect((await server.requestVehicle()).statusCode).toBe(503);
    expect((await server.requestVehicle()).statusCode).toBe(200);
  });
});
