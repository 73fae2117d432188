import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {
  type BackupApi,
  BackupFullError,
  type BackupRequest,
} from '@/shared/services/backupApi';
import {
  BINARY_CONTENT_TYPE,
  encodeUpload,
  MAX_BACKUP_GIB,
  MAX_MISSING_QUERY_COUNT,
  MAX_PART_BYTE_COUNT,
  MAX_UPLOAD_BYTE_COUNT,
} from '@contract/backup';
import {
  backUpToCloud,
  createTask,
  restoreFromCloud,
} from '../../dev/node/backupDriver';
import {dumpLog} from '../support/dumpLog';
import {startTestServer, type TestServer} from '../support/testServer';
import {openPhone, openPhoneWithJob} from './support/backupPhone';
import {
  connectBackupApi,
  createName,
  createRequest,
  createUpload,
  putNewHead,
  putNewPart,
} from './support/uploads';

let server: TestServer;
let api: BackupApi;

beforeAll(async () => {
  server = await startTestServer();
  api = connectBackupApi(server.url);
});

function injectPart(
  body: Uint8Array,
  remoteAddress = '127.0.0.1',
  {backupId} = createRequest(),
) {
  return server.app.inject({
    method: 'PUT',
    url: `/backup/${backupId}/parts/${createName()}`,
    headers: {'content-type': BINARY_CONTENT_TYPE},
    body: Buffer.from(body),
    remoteAddress,
  });
}

/** Stores a part that the server counts as `gibCount` GiB, and resolves to its name. */
async function putLargePart(request: BackupRequest, gibCount: number) {
  const name = await putNewPart(api, request);
  await server.pool.query(
    `WITH part AS (UPDATE backup_parts SET tree_byte_count = $1 WHERE name = $2 RETURNING backup_id)
      UPDATE backups SET byte_count = byte_count + $1 FROM part WHERE id = backup_id`,
    [gibCount * 1024 ** 3, name],
  );
  return name;
}

test('the database and the log hold no code and nothing readable', async () => {
  const phone = await openPhoneWithJob();
  phone.services.backupApi = api;
  await phone.settingsStore.updateState({driverName: 'Sam Driver'});
  const restoreCode = await backUpToCloud(phone);
  const {cipher} = await createTask(phone, restoreCode);
  const photoBytes = await phone.services.fileSystem.readBytes(
    phone.fileStore.getAbsolutePath(phone.photo.filePath),
  );

  const {rows} = await server.pool
    .query(`SELECT backups::text AS line FROM backups
    UNION ALL SELECT backup_parts::text FROM backup_parts
    UNION ALL SELECT rate_limit_counters::text FROM rate_limit_counters`);
  const dump = [...rows.map(row => row.line), ...server.logLines].join('\n');

  const secrets = [
    restoreCode,
    cipher.backupId,
    'Sam Driver',
    'jobNumber',
    phone.job.reg,
    phone.photo.filePath,
  ]
    .flatMap(text => [text, Buffer.from(text).toString('hex')])
    .concat(Buffer.from(photoBytes).toString('hex', 0, 16));
  expect(dump.length).toBeGreaterThan(photoBytes.length);
  expect(server.logLines.join()).toContain('/backup/:code');
  expect(secrets.filter(secret => dump.includes(secret))).toEqual([]);
});

test('the head is served with its modification time', async () => {
  const request = createRequest();
  await putNewHead(api, request);

  const {headers} = await server.app.inject(`/backup/${request.backupId}`);

  expect(headers['last-modified']).toMatch(/^\w{3}, .+ GMT$/);
});

test('a malformed code is an unknown code', async () => {
  expect((await server.app.inject('/backup/nonsense')).statusCode).toBe(404);
});

test('a refusal lists the missing children', async () => {
  const name = createName();

  const response = await injectPart(encodeUpload(createUpload([name])));

  expect(response.json().message).toContain(name);
});

test.each([200, 404])(
  'a Wi-Fi sign-in page with status %i is not taken for the server',
  async status => {
    const portal = createServer((_, response) =>
      response.writeHead(status).end('Sign in'),
    );
    await once(portal.listen(0, '127.0.0.1'), 'listening');
    const {port} = portal.address() as AddressInfo;
    const portalApi = connectBackupApi(`http://127.0.0.1:${port}`);
    const request = createRequest();

    const results = await Promise.allSettled([
      portalApi.getHead(request),
      portalApi.findMissingParts(request, [createName()]),
      putNewPart(portalApi, request),
    ]);
    portal.close();

    expect(results).toMatchObject(
      Array(3).fill({reason: {kind: 'unavailable'}}),
    );
  },
);

test('a head without an ETag is refused', async () => {
  const proxy = createServer((_, response) =>
    response.writeHead(200, {'Content-Type': BINARY_CONTENT_TYPE}).end('Head'),
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const {port} = proxy.address() as AddressInfo;

  const head = connectBackupApi(`http://127.0.0.1:${port}`)
    .getHead(createRequest())
    .finally(() => proxy.close());

  await expect(head).rejects.toMatchObject({kind: 'unavailable'});
});

describe('two servers on one database', () => {
  let secondApi: BackupApi;

  beforeAll(async () => {
    secondApi = connectBackupApi(
      (await startTestServer({database: server.database})).url,
    );
  });

  test('one restores what the other stored', async () => {
    const [phone, newPhone] = [await openPhoneWithJob(), await openPhone()];
    phone.services.backupApi = api;
    newPhone.services.backupApi = secondApi;

    await restoreFromCloud(newPhone, await backUpToCloud(phone));

    expect(await dumpLog(newPhone)).toEqual(await dumpLog(phone));
  });

  test('accept exactly one of several concurrent heads', async () => {
    const request = createRequest();

    const results = await Promise.allSettled(
      [api, secondApi, api, secondApi, api, secondApi].map(({putHead}) =>
        putHead(request, createUpload(), null),
      ),
    );

    expect(results.filter(({status}) => status === 'fulfilled')).toHaveLength(
      1,
    );
  });
});

describe('limits', () => {
  const body = encodeUpload(createUpload());

  test.each([
    ['a truncated body', body.subarray(0, 20), 400],
    [
      'an oversized part',
      encodeUpload(createUpload([], MAX_PART_BYTE_COUNT + 29)),
      400,
    ],
    ['an oversized body', new Uint8Array(MAX_UPLOAD_BYTE_COUNT + 1), 413],
  ])('%s is refused', async (_, invalidBody, expectedStatus) => {
    expect((await injectPart(invalidBody)).statusCode).toBe(expectedStatus);
  });

  test('a query for too many names is refused', async () => {
    const names = Array.from({length: MAX_MISSING_QUERY_COUNT + 1}, createName);

    await expect(
      api.findMissingParts(createRequest(), names),
    ).rejects.toMatchObject({kind: 'unavailable'});
  });

  test('a backup at its storage limit accepts no more parts', async () => {
    const request = createRequest();
    await putLargePart(request, 125);

    await expect(putNewPart(api, request)).rejects.toThrow(BackupFullError);
  });

  test('a tree over the size limit is refused', async () => {
    const request = createRequest();
    const childNames = [
      await putNewPart(api, request, [
        await putLargePart(request, MAX_BACKUP_GIB / 2),
      ]),
      await putLargePart(request, MAX_BACKUP_GIB / 2),
    ];

    await expect(putNewPart(api, request, childNames)).rejects.toThrow(
      BackupFullError,
    );
  });

  test('a full backup can be replaced by a smaller one', async () => {
    const request = createRequest();
    await putNewHead(api, request, [
      await putLargePart(request, MAX_BACKUP_GIB),
    ]);

    const rootName = await putNewPart(api, request);

    await expect(putNewHead(api, request, [rootName])).resolves.toBeUndefined();
  });

  test('a caller can create 50 backups a day, and can still add to them', async () => {
    const requests = Array.from({length: 50}, createRequest);
    await Promise.all(
      requests.map(request => injectPart(body, '192.0.2.1', request)),
    );

    expect((await injectPart(body, '192.0.2.1')).json().message).toBe(
      'The limit is 50 new backups a day',
    );
    expect((await injectPart(body, '192.0.2.1', requests[0])).statusCode).toBe(
      204,
    );
    expect((await injectPart(body, '192.0.2.2')).statusCode).toBe(204);
  });

  test('a caller can upload 50 GiB a day', async () => {
    await injectPart(body, '192.0.2.3');
    await server.pool.query(
      "UPDATE rate_limit_counters SET request_count = $1 WHERE key = '192.0.2.3 uploaded KiB'",
      [50 * 1024 ** 2 - 100],
    );

    const response = await injectPart(
      encodeUpload(createUpload([], 101 * 1024)),
      '192.0.2.3',
    );

    expect(response.statusCode).toBe(429);
  });
});
