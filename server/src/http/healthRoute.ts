import type {FastifyInstance} from 'fastify';
import {hasAddressData} from '../address/hasAddressData';
import type {ServerContext} from '../context';
import {HttpError} from '../errors';

export function registerHealthRoute(
  app: FastifyInstance,
  {pool, registryProviders}: ServerContext,
): void {
  app.get('/health', {logLevel: 'warn'}, async request => {
    try {
      return {
        status: 'ok',
        hasAddressData: await hasAddressData(pool),
        registryProviders: registryProviders.map(provider => provider.name),
      };
    } catch (error) {
      request.log.error({err: error}, 'Health check failed');
      throw new HttpError(
        503,
        'database_unavailable',
        'The database is unavailable',
      );
    }
  });
}
