import {
  type BackupApi,
  type BackupRequest,
  HeadChangedError,
  MissingPartsError,
} from '@/shared/services/backupApi';
import {
  MAX_MISSING_QUERY_COUNT,
  MAX_PART_BYTE_COUNT,
  SEALING_OVERHEAD_BYTE_COUNT,
} from '@contract/backup';
import {createConditionsStore} from '../../dev/fakes/conditions';
import {createMemoryBackupApi} from '../fakes/memoryBackupApi';
import {startTestServer} from '../support/testServer';
import {
  connectBackupApi,
  createName,
  createRequest,
  createUpload,
  getEtag,
  putNewHead,
  putNewPart,
} from './support/uploads';

let request: BackupRequest;

beforeEach(() => {
  request = createRequest();
});

describe.each([
  ['the server', async () => connectBackupApi((await startTestServer()).url)],
  ['the fake', async () => createMemoryBackupApi(createConditionsStore())],
])('%s', (_, createApi) => {
  let api: BackupApi;

  beforeAll(async () => {
    api = await createApi();
  });

  test('has no head for an unknown code', async () => {
    expect(await api.getHead(request)).toBeNull();
  });

  test('has no head for a backup that has only parts', async () => {
    await putNewPart(api, request);

    expect(await api.getHead(request)).toBeNull();
  });

  test('returns a part of the maximum size unchanged', async () => {
    const name = createName();
    const upload = createUpload(
      [],
      MAX_PART_BYTE_COUNT + SEALING_OVERHEAD_BYTE_COUNT,
    );

    await api.putPart(request, name, upload);

    expect(
      Buffer.compare(await api.getPart(request, name), upload.sealed),
    ).toBe(0);
  });

  test('keeps the first upload of a part', async () => {
    const [name, upload] = [createName(), createUpload()];
    await api.putPart(request, name, upload);

    await api.putPart(request, name, createUpload());

    expect(await api.getPart(request, name)).toEqual(upload.sealed);
  });

  test('does not serve the parts of another backup', async () => {
    const name = await putNewPart(api, createRequest());

    await expect(api.getPart(request, name)).rejects.toMatchObject({
      kind: 'notFound',
    });
  });

  test('lists the names that it lacks', async () => {
    const expectedNames = Array.from(
      {length: MAX_MISSING_QUERY_COUNT - 1},
      createName,
    );
    const storedName = await putNewPart(api, request);

    expect(
      await api.findMissingParts(request, [storedName, ...expectedNames]),
    ).toEqual(expectedNames);
  });

  test.each([
    ['part', putNewPart],
    ['head', putNewHead],
  ])('refuses a %s with a missing child', async (_kind, putUpload) => {
    await expect(putUpload(api, request, [createName()])).rejects.toThrow(
      MissingPartsError,
    );
  });

  test('refuses bytes that do not match their checksum', async () => {
    const upload = {...createUpload(), sealed: createUpload().sealed};

    await expect(
      api.putPart(request, createName(), upload),
    ).rejects.toMatchObject({kind: 'unavailable'});
  });

  test('replaces the head that has the expected ETag', async () => {
    await putNewHead(api, request);
    const upload = createUpload();

    await api.putHead(request, upload, await getEtag(api, request));

    expect((await api.getHead(request))?.sealed).toEqual(upload.sealed);
  });

  test('accepts a repeat of the request that stored the head', async () => {
    const upload = createUpload();
    await api.putHead(request, upload, null);

    await expect(api.putHead(request, upload, null)).resolves.toBeUndefined();
  });

  test.each([null, '"stale"'])(
    'refuses to replace the head when the expected ETag is %s',
    async etag => {
      await putNewHead(api, request);

      await expect(api.putHead(request, createUpload(), etag)).rejects.toThrow(
        HeadChangedError,
      );
    },
  );

  test.each([null, '"stale"'])(
    'refuses to delete when the expected ETag is %s',
    async etag => {
      await putNewHead(api, request);

      await expect(api.deleteBackup(request, etag)).rejects.toThrow(
        HeadChangedError,
      );
    },
  );

  test('deletes the head and the parts, idempotently', async () => {
    const name = await putNewPart(api, request);
    await putNewHead(api, request, [name]);
    const etag = await getEtag(api, request);

    await api.deleteBackup(request, etag);
    await api.deleteBackup(request, etag);

    expect(await api.getHead(request)).toBeNull();
    expect(await api.findMissingParts(request, [name])).toEqual([name]);
  });
});

describe('the fake can be told to', () => {
  afterEach(() => jest.useRealTimers());

  test('fail', async () => {
    const api = createMemoryBackupApi(
      createConditionsStore({backendBehavior: 'failing'}),
    );

    await expect(api.getHead(request)).rejects.toMatchObject({
      kind: 'unavailable',
    });
  });

  test('report a stored backup as not found', async () => {
    const conditions = createConditionsStore();
    const api = createMemoryBackupApi(conditions);
    await putNewHead(api, request);

    conditions.setState({backendBehavior: 'notFound'});

    expect(await api.getHead(request)).toBeNull();
  });

  test('delay', async () => {
    jest.useFakeTimers({now: 0});
    const api = createMemoryBackupApi(
      createConditionsStore({backendBehavior: 'slow'}),
    );

    const responseTime = api.getHead(request).then(() => Date.now());
    await jest.runAllTimersAsync();

    expect(await responseTime).toBeGreaterThan(1000);
  });
});
