import {createHttpClient, REQUEST_TIMEOUT_MS} from '@/shared/api/httpClient';
import {type Responder, startLoopbackServer} from '../support/loopbackServer';

const ONLINE = {isConnected: async () => true};

let server: Awaited<ReturnType<typeof startLoopbackServer>>;
let respond: Responder;

beforeEach(async () => {
  respond = () => ({body: {isValid: true}});
  server = await startLoopbackServer(request => respond(request));
});

afterEach(() => {
  jest.useRealTimers();
  server.close();
});

function sendRequest(signal?: AbortSignal) {
  return createHttpClient(server.url, ONLINE).sendRequest({url: '/', signal});
}

test('resolves to the parsed response', async () => {
  expect((await sendRequest()).data).toEqual({isValid: true});
});

test('sends nothing while offline', async () => {
  const client = createHttpClient(server.url, {isConnected: async () => false});

  await expect(client.sendRequest({url: '/'})).rejects.toMatchObject({
    kind: 'offline',
  });
  expect(server.requests).toEqual([]);
});

test('fails as notConfigured without a server URL', async () => {
  const client = createHttpClient(undefined, ONLINE);

  await expect(client.sendRequest({url: '/'})).rejects.toMatchObject({
    kind: 'notConfigured',
  });
});

test.each([
  [{status: 404}, 'unavailable'],
  [{status: 429}, 'rateLimited'],
  [{status: 500}, 'unavailable'],
  [{status: 501}, 'notConfigured'],
  [{status: 503}, 'unavailable'],
  ['disconnect' as const, 'unavailable'],
])('classifies %j as %s', async (response, kind) => {
  respond = () => response;

  await expect(sendRequest()).rejects.toMatchObject({kind});
});

test('times out a response whose body is still arriving', async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  respond = () => 'stallInBody';

  const response = createHttpClient(server.url, ONLINE).sendRequest({
    url: '/',
    onDownloadProgress: () => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS),
  });

  await expect(response).rejects.toMatchObject({kind: 'timeout'});
});

test('cancels a request in progress', async () => {
  const controller = new AbortController();
  respond = () => {
    controller.abort();
    return 'stall';
  };

  await expect(sendRequest(controller.signal)).rejects.toMatchObject({
    name: 'CanceledError',
  });
});

test('sends nothing if the signal has already aborted', async () => {
  await expect(sendRequest(AbortSignal.abort())).rejects.toMatchObject({
    name: 'CanceledError',
  });
  expect(server.requests).toEqual([]);
});
