import type {FastifyBaseLogger} from 'fastify';
import {
  VEHICLE_NOT_FOUND_CODE,
  type VehicleRecord,
} from '../../../contract/vehicle';
import type {ServerContext} from '../context';
import {HttpError} from '../errors';
import {mergeVehicleRecords} from './mergeVehicleRecords';

/** Queries all providers concurrently. `reg` counts as unknown only if every provider says so. */
export async function lookUpVehicle(
  reg: string,
  {config, registryProviders}: ServerContext,
  logger: FastifyBaseLogger,
): Promise<VehicleRecord> {
  if (registryProviders.length === 0) {
    throw new HttpError(
      501,
      'registry_not_configured',
      'No vehicle registry provider is configured',
    );
  }

  const signal = AbortSignal.timeout(config.REGISTRY_TIMEOUT_MS);
  let hasFailure = false;
  const results = await Promise.all(
    registryProviders.map(provider =>
      provider.fetchVehicle(reg, signal).catch(error => {
        logger.warn({provider: provider.name, err: error}, 'Provider failed');
        hasFailure = true;
        return null;
      }),
    ),
  );

  const records = results.filter(result => result !== null);
  if (records.length > 0) {
    return records.reduce(mergeVehicleRecords);
  }
  throw hasFailure
    ? new HttpError(503, 'registry_unavailable', 'The registry is unavailable')
    : new HttpError(404, VEHICLE_NOT_FOUND_CODE, 'Unknown registration');
}
