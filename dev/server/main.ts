// The real server with a fake registry. The preview starts it as a child process.
import {hasAddressData} from '../../server/src/address/hasAddressData';
import {parseConfig} from '../../server/src/config';
import {createPool} from '../../server/src/database';
import {migrateDatabase} from '../../server/src/migrate';
import {runMain} from '../../server/src/runMain';
import {startServer} from '../../server/src/startServer';
import {fakeRegistryProvider} from '../../test/fakes/fakeRegistry';
import {importSampleAddresses} from './importSampleAddresses';

process.on('disconnect', () => process.exit());

runMain(async () => {
  const config = parseConfig(process.env);
  const pool = createPool(config.DATABASE_URL);
  await migrateDatabase(pool);
  if (!(await hasAddressData(pool))) {
    await importSampleAddresses(pool);
  }
  const serverUrl = await startServer({
    config,
    logStream: process.stdout,
    pool,
    registryProviders: [fakeRegistryProvider],
  });
  process.send?.(serverUrl);
});
