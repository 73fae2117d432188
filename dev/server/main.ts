// The real server with a fake registry. The preview starts it as a child process.
import {parseConfig} from '../../server/src/config';
import {createPool} from '../../server/src/database';
import {migrateDatabase} from '../../server/src/migrate';
import {runMain} from '../../server/src/runMain';
import {startServer} from '../../server/src/startServer';
import {fakeRegistryProvider} from '../../test/fakes/fakeRegistry';

process.on('disconnect', () => process.exit());

runMain(async () => {
  const config = parseConfig(process.env);
  const pool = createPool(config.DATABASE_URL);
  await migrateDatabase(pool);
  const serverUrl = await startServer({
    config,
    logStream: process.stdout,
    pool,
    registryProviders: [fakeRegistryProvider],
  });
  process.send?.(serverUrl);
});
