import {parseConfig} from '../../server/src/config';

const DATABASE_URL = 'postgresql:///platebook';

test('by default, listens on loopback and trusts no proxy', () => {
  const config = parseConfig({DATABASE_URL});

  expect(config.HOST).toBe('127.0.0.1');
  expect(config.TRUSTED_PROXIES).toBeUndefined();
});

test('treats a blank variable as unset', () => {
  expect(parseConfig({DATABASE_URL, PORT: ' '}).PORT).toBe(3000);
});

test('accepts each form of a trusted proxy', () => {
  const TRUSTED_PROXIES = 'loopback, 192.0.2.1,2001:db8::/32';

  expect(parseConfig({DATABASE_URL, TRUSTED_PROXIES})).toMatchObject({
    TRUSTED_PROXIES,
  });
});

test.each([
  [{DATABASE_URL: ''}, 'DATABASE_URL must be set'],
  [{DATABASE_URL: 'platebook'}, 'DATABASE_URL must start with'],
  [{PORT: 'http'}, 'PORT must be an integer'],
  [{PORT: '70000'}, 'PORT must be less than'],
  [{LOG_LEVEL: 'trace'}, 'LOG_LEVEL must be one of'],
  [{TRUSTED_PROXIES: 'loopback,caddy'}, 'TRUSTED_PROXIES must list'],
  [{DVLA_URL: 'localhost:80'}, 'DVLA_URL must be an http or https URL'],
  [
    {DVSA_API_KEY: 'key', DVSA_CLIENT_ID: 'id'},
    'DVSA_CLIENT_SECRET, DVSA_TOKEN_URL must be set',
  ],
])('rejects %j', (environment, expected) => {
  expect(() => parseConfig({DATABASE_URL, ...environment})).toThrow(expected);
});

test('reports all invalid variables together', () => {
  expect(() => parseConfig({PORT: 'http'})).toThrow(/DATABASE_URL.*\n.*PORT/);
});
