import {isIP} from 'node:net';
import {
  type InferType,
  number,
  type NumberSchema,
  object,
  string,
  type StringSchema,
  ValidationError,
} from 'yup';

const DVSA_CREDENTIAL_NAMES = [
  'DVSA_API_KEY',
  'DVSA_CLIENT_ID',
  'DVSA_CLIENT_SECRET',
  'DVSA_TOKEN_URL',
] as const;

function createIntegerSchema(min: number): NumberSchema {
  return number().typeError('${path} must be an integer').integer().min(min);
}

function createUrlSchema(): StringSchema {
  return string().test(
    'url',
    '${path} must be an http or https URL',
    value => !value || (/^https?:\/\//.test(value) && URL.canParse(value)),
  );
}

function isValidProxy(proxy: string): boolean {
  return proxy === 'loopback' || isIP(proxy.replace(/\/\d+$/, '')) !== 0;
}

/** No message may quote a value, because values include secrets. */
const configSchema = object({
  DATABASE_URL: string()
    .required('${path} must be set to postgresql://USER:PASSWORD@HOST/DATABASE')
    .matches(/^postgres(ql)?:\/\//, '${path} must start with postgresql://'),
  HOST: string().default('127.0.0.1'),
  PORT: createIntegerSchema(0).max(65_535).default(3000),
  LOG_LEVEL: string()
    .oneOf(['info', 'warn', 'error', 'silent'])
    .default('info'),
  TRUSTED_PROXIES: string().test(
    'proxies',
    '${path} must list IP addresses, CIDR ranges or loopback, separated by commas',
    value => !value || value.split(/\s*,\s*/).every(isValidProxy),
  ),
  CALLER_LIMIT_FACTOR: createIntegerSchema(1).default(1),
  // The maximum leaves time for a partial result to arrive within the app's 10 s timeout.
  REGISTRY_TIMEOUT_MS: createIntegerSchema(1).max(9000).default(6000),
  DVLA_API_KEY: string().default(''),
  DVLA_URL: createUrlSchema().default(
    'https://driver-vehicle-licensing.api.gov.uk',
  ),
  DVLA_REQUESTS_PER_SECOND: createIntegerSchema(1).default(5),
  DVLA_REQUESTS_PER_DAY: createIntegerSchema(1).default(100_000),
  DVSA_API_KEY: string().default(''),
  DVSA_CLIENT_ID: string().default(''),
  DVSA_CLIENT_SECRET: string().default(''),
  DVSA_TOKEN_URL: createUrlSchema().default(''),
  DVSA_URL: createUrlSchema().default('https://history.mot.api.gov.uk'),
  // Half of DVSA's burst and daily quotas, because one of its windows can overlap two of ours.
  DVSA_REQUESTS_PER_SECOND: createIntegerSchema(1).default(5),
  DVSA_REQUESTS_PER_DAY: createIntegerSchema(1).default(250_000),
}).test('dvsaCredentials', (config, {createError}) => {
  const missingNames = DVSA_CREDENTIAL_NAMES.filter(name => !config[name]);
  return (
    missingNames.length === 0 ||
    missingNames.length === DVSA_CREDENTIAL_NAMES.length ||
    createError({
      message: `${missingNames.join(', ')} must be set with the other DVSA credentials`,
    })
  );
});

export type Config = InferType<typeof configSchema>;

/** Throws one error that lists every invalid variable. A blank variable counts as unset. */
export function parseConfig(environment: NodeJS.Dict<string>): Config {
  const values = Object.keys(configSchema.fields).map(name => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  try {
    return configSchema.validateSync(Object.fromEntries(values), {
      abortEarly: false,
    });
  } catch (error) {
    throw error instanceof ValidationError
      ? new Error(['Invalid configuration:', ...error.errors].join('\n- '))
      : error;
  }
}
