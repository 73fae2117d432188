import type {FastifyInstance} from 'fastify';
import {
  MAX_REGISTRATION_LENGTH,
  MIN_REGISTRATION_LENGTH,
  parseRegistration,
} from '../../../contract/registration';
import type {ServerContext} from '../context';
import {MINUTE_MS} from '../duration';
import {HttpError} from '../errors';
import {type CallerLimit, createRateLimitOptions} from '../http/callerLimits';
import {lookUpVehicle} from './lookUpVehicle';

export const VEHICLE_CALLER_LIMIT: CallerLimit = {
  name: 'vehicle',
  maxRequestCount: 120,
  windowMs: 10 * MINUTE_MS,
};

export function registerVehicleRoute(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const rateLimit = createRateLimitOptions(
    VEHICLE_CALLER_LIMIT,
    context.config,
  );

  app.get<{Querystring: {reg?: unknown}}>(
    '/vehicle',
    {config: {rateLimit}},
    ({query, log}) => {
      const reg = typeof query.reg === 'string' && parseRegistration(query.reg);
      if (!reg) {
        throw new HttpError(
          400,
          'invalid_request',
          `reg must have ${MIN_REGISTRATION_LENGTH} to ${MAX_REGISTRATION_LENGTH} letters and digits`,
        );
      }
      return lookUpVehicle(reg, context, log);
    },
  );
}
