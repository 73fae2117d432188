// Usage: tsx runWithDatabase.ts SHELL_COMMAND
// Runs the command with DATABASE_URL set to a new database, and drops that database afterwards.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {runMain} from '../../../server/src/runMain';
import {createTestDatabase} from '../../support/testDatabase';

runMain(async () => {
  const database = await createTestDatabase();
  const command = spawn(process.argv[2]!, {
    env: {...process.env, DATABASE_URL: database.url},
    shell: true,
    stdio: 'inherit',
  });
  process.on('SIGTERM', () => command.kill());
  const [exitCode] = await once(command, 'exit');
  await database.drop();
  process.exitCode = exitCode ?? 0;
});
