import {fastify, type FastifyInstance} from 'fastify';
import {registerAddressRoute} from './address/addressRoute';
import {registerBackupRoutes} from './backup/backupRoutes';
import type {ServerContext} from './context';
import {SECOND_MS} from './duration';
import {HttpError} from './errors';
import {registerCallerLimits} from './http/callerLimits';
import {handleError} from './http/errorHandler';
import {registerHealthRoute} from './http/healthRoute';
import {createLoggingOptions} from './http/logging';
import {registerVehicleRoute} from './vehicle/vehicleRoute';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export async function createApp(
  context: ServerContext,
): Promise<FastifyInstance> {
  const {config, logStream, pool} = context;
  const app = fastify({
    ...createLoggingOptions(config.LOG_LEVEL, logStream),
    frameworkErrors: handleError,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
  });

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'route_not_found', 'No such route');
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });
  await registerCallerLimits(app, pool);

  registerBackupRoutes(app, context);
  registerHealthRoute(app, context);
  registerVehicleRoute(app, context);
  registerAddressRoute(app, context);
  return app;
}
