import {runInTransaction} from '../../server/src/database';
import {startTestServer} from '../support/testServer';

const ADMIN_SHUTDOWN_CODE = '57P01';

test('a lost connection rejects with its cause, not with the failed rollback', async () => {
  const {pool} = await startTestServer();

  const result = runInTransaction(pool, client =>
    client.query('SELECT pg_terminate_backend(pg_backend_pid())'),
  );

  await expect(result).rejects.toMatchObject({code: ADMIN_SHUTDOWN_CODE});
});
