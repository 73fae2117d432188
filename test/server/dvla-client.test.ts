import {DVLA_VEHICLE} from '../fakes/fakeProviderApis';
import type {ScriptedResponse} from '../support/loopbackServer';
import {startRegistryServer, WITHOUT_DVSA} from './support/registryServer';

async function requestVehicle(response: ScriptedResponse, environment = {}) {
  const server = await startRegistryServer(
    {dvla: () => response},
    {...WITHOUT_DVSA, ...environment},
  );
  return server.requestVehicle();
}

function createErrorResponse(status: number): ScriptedResponse {
  return {status, body: {errors: [{status: `${status}`, title: 'Refused'}]}};
}

test('sends the key in a header and the registration in the body', async () => {
  const server = await startRegistryServer({}, WITHOUT_DVSA);

  await server.app.inject('/vehicle?reg=kt16%20abc');

  expect(server.getRequests('dvla')).toMatchObject([
    {
      method: 'POST',
      url: '/vehicle-enquiry/v1/vehicles',
      headers: {'content-type': 'application/json', 'x-api-key': 'dvla-key'},
      body: '{"registrationNumber":"KT16ABC"}',
    },
  ]);
});

test('returns every field except the model', async () => {
  const response = await requestVehicle({body: DVLA_VEHICLE});

  expect(response.json()).toEqual({
    reg: 'KT16ABC',
    make: 'SKODA',
    model: null,
    year: 2016,
    colour: 'GREEN',
    fuel: 'DIESEL',
    taxStatus: 'taxed',
    taxDue: '2099-05-01',
    motStatus: 'valid',
    motExpiry: '2099-04-17',
  });
});

test.each([
  ['taxStatus', 'Taxed', 'taxed'],
  ['taxStatus', 'Untaxed', 'untaxed'],
  ['taxStatus', 'SORN', 'sorn'],
  ['taxStatus', 'Not Taxed for on Road Use', 'untaxed'],
  ['taxStatus', 'Undocumented status', 'unknown'],
  ['motStatus', 'Valid', 'valid'],
  ['motStatus', 'Not valid', 'expired'],
  ['motStatus', 'No details held by DVLA', 'no_details'],
  ['motStatus', 'No results returned', 'unknown'],
  ['motStatus', 'Undocumented status', 'unknown'],
])('maps %s "%s" to %s', async (field, label, expected) => {
  const response = await requestVehicle({
    body: {...DVLA_VEHICLE, [field]: label},
  });

  expect(response.json()[field]).toBe(expected);
});

test('reports missing fields as null or unknown', async () => {
  const response = await requestVehicle({
    body: {registrationNumber: 'KT16ABC'},
  });

  expect(response.json()).toEqual({
    reg: 'KT16ABC',
    make: null,
    model: null,
    year: null,
    colour: null,
    fuel: null,
    taxStatus: 'unknown',
    taxDue: null,
    motStatus: 'unknown',
    motExpiry: null,
  });
});

test.each([400, 404])(
  'treats status %i as an unknown registration',
  async status => {
    const response = await requestVehicle(createErrorResponse(status));

    expect(response.statusCode).toBe(404);
  },
);

test.each<[string, ScriptedResponse]>([
  ['a rejected key', {status: 403, body: {message: 'Forbidden'}}],
  ['throttling', {status: 429, body: {message: 'Too Many Requests'}}],
  ['an internal error', createErrorResponse(500)],
  ['an error as a bare array', {status: 503, body: [{status: 503}]}],
  ['a gateway error page', {status: 502, body: '<h1>Bad Gateway</h1>'}],
  ['a body that is not JSON', {body: '<h1>Welcome</h1>'}],
  ['a body without a registration', {body: {}}],
  ['an invalid date', {body: {...DVLA_VEHICLE, taxDueDate: '01/05/2099'}}],
  ['a dropped connection', 'disconnect'],
])('treats %s as an outage', async (_name, providerResponse) => {
  const response = await requestVehicle(providerResponse);

  expect(response.statusCode).toBe(503);
});

test.each(['stall', 'stallInBody'] as const)(
  'times out on a %s',
  async providerResponse => {
    const response = await requestVehicle(providerResponse, {
      REGISTRY_TIMEOUT_MS: '100',
    });

    expect(response.statusCode).toBe(503);
  },
);

test('does not follow a redirect', async () => {
  const headers = {location: '/vehicle-enquiry/v1/vehicles/moved'};
  const server = await startRegistryServer(
    {dvla: () => ({status: 307, headers})},
    WITHOUT_DVSA,
  );

  await server.requestVehicle();

  expect(server.getRequests('dvla')).toHaveLength(1);
});
