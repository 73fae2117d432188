import type {BackupApi, BackupRequest} from '@/shared/services/backupApi';
import {collectGarbage} from '../../server/src/backup/garbageCollection';
import {startTestServer, type TestServer} from '../support/testServer';
import {
  connectBackupApi,
  createRequest,
  getEtag,
  putNewHead,
  putNewPart,
} from './support/uploads';

let server: TestServer;
let api: BackupApi;
let request: BackupRequest;

beforeAll(async () => {
  server = await startTestServer();
  api = connectBackupApi(server.url);
});

beforeEach(async () => {
  request = createRequest();
  await server.pool.query('DELETE FROM backups');
});

/** Ages every timestamp, collects twice at once as two processes would, and lists the remaining parts. */
async function collectAfterDays(dayCount: number) {
  const {pool} = server;
  const age = `interval '${dayCount} days'`;
  await pool.query(`
    UPDATE backups SET last_part_at = last_part_at - ${age}, head_stored_at = head_stored_at - ${age};
    UPDATE backup_parts SET last_reachable_at = last_reachable_at - ${age}`);
  await Promise.all([collectGarbage(pool), collectGarbage(pool)]);
  const {rows} = await pool.query('SELECT name FROM backup_parts');
  return new Set(rows.map(row => row.name));
}

async function replaceBackup() {
  const shared = await putNewPart(api, request);
  const removed = await putNewPart(api, request);
  const oldRoot = await putNewPart(api, request, [
    shared,
    shared,
    removed,
    removed,
  ]);
  await putNewHead(api, request, [oldRoot]);
  await collectAfterDays(100);
  const newRoot = await putNewPart(api, request, [shared]);
  await putNewHead(api, request, [newRoot]);
  return new Set([shared, newRoot]);
}

test('replaced parts are kept for seven days', async () => {
  await replaceBackup();

  expect((await collectAfterDays(6)).size).toBe(4);
});

test('after seven days, only the parts that the head reaches remain', async () => {
  const expectedNames = await replaceBackup();

  expect(await collectAfterDays(8)).toEqual(expectedNames);
});

test('deleted parts no longer count towards the size limit', async () => {
  await replaceBackup();
  await collectAfterDays(8);

  const {rows} = await server.pool.query(
    'SELECT byte_count - (SELECT sum(byte_count) FROM backup_parts) AS difference FROM backups',
  );

  expect(rows).toEqual([{difference: '0'}]);
});

test('parts that are newer than the head are kept for 90 days', async () => {
  await putNewHead(api, request);
  await putNewPart(api, request);

  expect([
    (await collectAfterDays(89)).size,
    (await collectAfterDays(2)).size,
  ]).toEqual([1, 0]);
});

test('a backup without a head is deleted after 90 days', async () => {
  await putNewPart(api, request, [await putNewPart(api, request)]);
  expect((await collectAfterDays(89)).size).toBe(2);

  await collectAfterDays(2);

  expect((await server.pool.query('SELECT FROM backups')).rowCount).toBe(0);
});

describe('an erased backup with more parts than one request deletes', () => {
  let remainingNames: string[];

  beforeEach(async () => {
    // Each part of a chain takes a batch of its own.
    const names: string[] = [];
    for (let depth = 0; depth < 8; depth++) {
      names.push(await putNewPart(api, request, names.slice(-1)));
    }
    await putNewHead(api, request, names.slice(-1));
    await api.deleteBackup(request, await getEtag(api, request));
    const deletedNames = await api.findMissingParts(request, names);
    remainingNames = names.filter(name => !deletedNames.includes(name));
  });

  test('loses its head before its last parts', async () => {
    expect(await api.getHead(request)).toBeNull();
    expect(remainingNames).toHaveLength(3);
  });

  test('is deleted by the next collection', async () => {
    await collectAfterDays(0);

    expect((await server.pool.query('SELECT FROM backups')).rowCount).toBe(0);
  });

  test('keeps the parts of a new upload', async () => {
    const name = await putNewPart(api, request, remainingNames);

    expect(await collectAfterDays(8)).toEqual(
      new Set([...remainingNames, name]),
    );
  });
});
