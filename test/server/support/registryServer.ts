import {
  type Endpoint,
  startFakeProviderApis,
} from '../../fakes/fakeProviderApis';
import type {Responder} from '../../support/loopbackServer';
import type {TestDatabase} from '../../support/testDatabase';
import {
  createMigratedDatabase,
  startTestServer,
} from '../../support/testServer';

export const WITHOUT_DVLA = {DVLA_API_KEY: ''};
export const WITHOUT_DVSA = {
  DVSA_API_KEY: '',
  DVSA_CLIENT_ID: '',
  DVSA_CLIENT_SECRET: '',
  DVSA_TOKEN_URL: '',
};

let database: TestDatabase;
const cleanUpFunctions: (() => Promise<void>)[] = [];

beforeAll(async () => {
  database = await createMigratedDatabase();
});

afterEach(() =>
  Promise.all(cleanUpFunctions.splice(0).map(cleanUp => cleanUp())),
);

/** The real server and provider clients over fake provider APIs, for the length of one test. */
export async function startRegistryServer(
  responders: Partial<Record<Endpoint, Responder>> = {},
  environment: Record<string, string> = {},
) {
  const apis = await startFakeProviderApis(responders);
  const server = await startTestServer({
    database,
    environment: {...apis.environment, ...environment},
  });
  cleanUpFunctions.push(async () => {
    apis.close();
    await server.pool.query('DELETE FROM rate_limit_counters');
    await server.close();
  });

  return {
    ...server,
    getRequests: apis.getRequests,
    requestVehicle: () => server.app.inject('/vehicle?reg=KT16ABC'),
  };
}
