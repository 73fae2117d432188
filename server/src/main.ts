import {parseConfig} from './config';
import {createPool} from './database';
import {migrateDatabase} from './migrate';
import {runMain} from './runMain';
import {startServer} from './startServer';
import {createRegistryProviders} from './vehicle/createRegistryProviders';

runMain(async () => {
  const config = parseConfig(process.env);
  const pool = createPool(config.DATABASE_URL);
  await migrateDatabase(pool);
  await startServer({
    config,
    logStream: process.stdout,
    pool,
    registryProviders: createRegistryProviders(config, pool),
  });
});
