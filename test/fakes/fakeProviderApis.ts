import {type Responder, startLoopbackServer} from '../support/loopbackServer';

export const DVLA_VEHICLE = {
  registrationNumber: 'KT16ABC',
  make: 'SKODA',
  yearOfManufacture: 2016,
  colour: 'GREEN',
  fuelType: 'DIESEL',
  taxStatus: 'Taxed',
  taxDueDate: '2099-05-01',
  motStatus: 'Valid',
  motExpiryDate: '2099-04-17',
  markedForExport: false,
};

export const DVSA_VEHICLE = {
  registration: 'KT16ABC',
  make: 'Skoda',
  model: 'Octavia',
  manufactureDate: '2016-03-09',
  primaryColour: 'Green',
  fuelType: 'Diesel',
  hasOutstandingRecall: 'Unknown',
  motTests: [{testResult: 'PASSED', expiryDate: '2099-04-17', defects: []}],
};

const PATH_BY_ENDPOINT = {
  dvla: '/vehicle-enquiry/v1/vehicles',
  dvsa: '/v1/trade/vehicles/registration/',
  token: '/tenant/oauth2/v2.0/token',
};

export type Endpoint = keyof typeof PATH_BY_ENDPOINT;

/** DVLA's and DVSA's HTTP APIs on a loopback port. Every request succeeds unless overridden. */
export async function startFakeProviderApis(
  overrides: Partial<Record<Endpoint, Responder>> = {},
) {
  let tokenCount = 0;
  const responders: Record<Endpoint, Responder> = {
    dvla: () => ({body: DVLA_VEHICLE}),
    dvsa: () => ({body: DVSA_VEHICLE}),
    token: () => ({
      body: {access_token: `token-${++tokenCount}`, expires_in: 3599},
    }),
    ...overrides,
  };
  const server = await startLoopbackServer(request => {
    const endpoint = (['dvla', 'dvsa', 'token'] as const).find(name =>
      request.url.startsWith(PATH_BY_ENDPOINT[name]),
    );
    return endpoint ? responders[endpoint](request) : {status: 500};
  });

  return {
    /** The server settings that enable both providers and point them at this fake. */
    environment: {
      DVLA_URL: server.url,
      DVLA_API_KEY: 'dvla-key',
      DVSA_URL: server.url,
      DVSA_API_KEY: 'dvsa-key',
      DVSA_CLIENT_ID: 'client-id',
      DVSA_CLIENT_SECRET: 'client-secret',
      DVSA_TOKEN_URL: server.url + PATH_BY_ENDPOINT.token,
    },
    getUrl: (endpoint: Endpoint) => server.url + PATH_BY_ENDPOINT[endpoint],
    getRequests: (endpoint: Endpoint) =>
      server.requests.filter(({url}) =>
        url.startsWith(PATH_BY_ENDPOINT[endpoint]),
      ),
    close: server.close,
  };
}
