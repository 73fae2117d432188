import type {FastifyInstance} from 'fastify';
import {
  isValidAddressQuery,
  MAX_ADDRESS_QUERY_LENGTH,
  MIN_ADDRESS_QUERY_LENGTH,
} from '../../../contract/address';
import type {ServerContext} from '../context';
import {MINUTE_MS} from '../duration';
import {HttpError} from '../errors';
import {type CallerLimit, createRateLimitOptions} from '../http/callerLimits';
import {hasAddressData} from './hasAddressData';
import {searchAddresses} from './search/searchAddresses';

const ADDRESS_CALLER_LIMIT: CallerLimit = {
  name: 'address',
  maxRequestCount: 1200,
  windowMs: MINUTE_MS,
};

export function registerAddressRoute(
  app: FastifyInstance,
  {config, pool}: ServerContext,
): void {
  const rateLimit = createRateLimitOptions(ADDRESS_CALLER_LIMIT, config);

  app.get<{Querystring: {q?: unknown}}>(
    '/address',
    {config: {rateLimit}},
    async ({query}) => {
      if (typeof query.q !== 'string' || !isValidAddressQuery(query.q)) {
        throw new HttpError(
          400,
          'invalid_request',
          `q must have ${MIN_ADDRESS_QUERY_LENGTH} to ${MAX_ADDRESS_QUERY_LENGTH} characters`,
        );
      }
      const suggestions = await searchAddresses(pool, query.q);
      if (suggestions.length === 0 && !(await hasAddressData(pool))) {
        throw new HttpError(
          501,
          'address_data_missing',
          'No address data has been imported',
        );
      }
      return suggestions;
    },
  );
}
