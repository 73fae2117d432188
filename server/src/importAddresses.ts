import {parseArgs} from 'node:util';
import {readRecords} from './address/import/readRecords';
import {replaceAddressData} from './address/import/replaceAddressData';
import {parseConfig} from './config';
import {createPool} from './database';
import {migrateDatabase} from './migrate';
import {runMain} from './runMain';

const USAGE = `Usage: npm run addresses:import -- PATH...
Replaces all address data in DATABASE_URL with the given files, archives and directories.
See docs/addresses.md for the formats.`;

runMain(async () => {
  const {values, positionals: sourcePaths} = parseArgs({
    allowPositionals: true,
    options: {help: {type: 'boolean', short: 'h'}},
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (sourcePaths.length === 0) {
    throw new Error(USAGE);
  }

  const pool = createPool(parseConfig(process.env).DATABASE_URL);
  await migrateDatabase(pool);
  try {
    await replaceAddressData(
      pool,
      readRecords(sourcePaths, console.log),
      console.log,
    );
  } catch (error) {
    console.error('The import failed. The previous address data is unchanged.');
    throw error;
  } finally {
    await pool.end();
  }
});
