import type {Pool} from 'pg';
import type {Config} from '../config';
import {createDvsaTokenCache} from './dvsaToken';
import {parseDvsaVehicle} from './dvsaVehicle';
import {consumeProviderQuota} from './providerQuota';
import {type ProviderResponse, sendProviderRequest} from './providerResponse';
import type {RegistryProvider} from './registryProvider';

const INVALID_REGISTRATION_CODE = 'MOTH-IV-03';
const INVALID_URL_CODE = 'MOTH-NF-02';

/** DVSA's MOT History API, which holds the model but no tax status. */
export function createDvsaProvider(
  config: Config,
  pool: Pool,
): RegistryProvider {
  const tokenCache = createDvsaTokenCache(config);

  async function requestHistory(
    reg: string,
    signal: AbortSignal,
  ): Promise<ProviderResponse> {
    await consumeProviderQuota('DVSA', config, pool);
    const token = await tokenCache.getToken(signal);
    const response = await sendProviderRequest(
      new URL(`/v1/trade/vehicles/registration/${reg}`, config.DVSA_URL),
      {
        headers: {
          Authorization: `Bearer ${token}`,
          'X-API-Key': config.DVSA_API_KEY,
        },
        signal,
      },
    );
    if (isUnauthorized(response)) {
      tokenCache.invalidateToken(token);
    }
    return response;
  }

  return {
    name: 'DVSA',
    async fetchVehicle(reg, signal) {
      let response = await requestHistory(reg, signal);
      if (isUnauthorized(response)) {
        // The token may have been revoked before its expiry, so retry once with a new one.
        response = await requestHistory(reg, signal);
      }
      return isUnknownVehicle(response)
        ? null
        : parseDvsaVehicle(reg, response);
    },
  };
}

function isUnauthorized({status}: ProviderResponse): boolean {
  return status === 401 || status === 403;
}

function isUnknownVehicle({status, body}: ProviderResponse): boolean {
  return (
    (status === 404 && !body.includes(INVALID_URL_CODE)) ||
    (status === 400 && body.includes(INVALID_REGISTRATION_CODE))
  );
}
