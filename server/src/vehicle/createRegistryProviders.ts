import type {Pool} from 'pg';
import type {Config} from '../config';
import {createDvlaProvider} from './dvlaProvider';
import {createDvsaProvider} from './dvsaProvider';
import type {RegistryProvider} from './registryProvider';

/** DVLA comes first, because it keeps the register from which DVSA's vehicle details are copied. */
export function createRegistryProviders(
  config: Config,
  pool: Pool,
): RegistryProvider[] {
  return [
    ...(config.DVLA_API_KEY ? [createDvlaProvider(config, pool)] : []),
    ...(config.DVSA_API_KEY ? [createDvsaProvider(config, pool)] : []),
  ];
}
