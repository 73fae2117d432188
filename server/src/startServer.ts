import closeWithGrace from 'close-with-grace';
import {hasAddressData} from './address/hasAddressData';
import {createApp} from './app';
import type {ServerContext} from './context';
import {SECOND_MS} from './duration';

/** Longer than the app's timeout, so every request that a phone still awaits can finish. */
const SHUTDOWN_TIMEOUT_MS = 15 * SECOND_MS;

/** Listens until the process is signalled, and resolves to the server's URL. */
export async function startServer(context: ServerContext): Promise<string> {
  const {config, pool, registryProviders} = context;
  const app = await createApp(context);

  if (registryProviders.length === 0) {
    app.log.warn(
      'Vehicle checks are disabled. Set DVLA_API_KEY, the DVSA credentials, or both.',
    );
  }
  if (!(await hasAddressData(pool))) {
    app.log.warn(
      'There is no address data. Run: npm run addresses:import -- PATH...',
    );
  }

  // Otherwise a connection that was busy when shutdown began would stay alive and delay the exit.
  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) {
      reply.header('Connection', 'close');
    }
  });
  closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS, logger: false}, async ({err}) => {
    if (err) {
      app.log.fatal({err}, 'Uncaught error');
    }
    await app.close();
    await pool.end();
  });
  return app.listen({host: config.HOST, port: config.PORT});
}
