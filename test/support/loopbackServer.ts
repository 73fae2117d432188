import {once} from 'node:events';
import {createServer, type IncomingHttpHeaders} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';

interface ReceivedRequest {
  method: string;
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
}

/** A `body` that is not a string is sent as JSON. */
export type ScriptedResponse =
  | {status?: number; headers?: Record<string, string>; body?: unknown}
  | 'stall'
  | 'stallInBody'
  | 'disconnect';

export type Responder = (
  request: ReceivedRequest,
) => ScriptedResponse | Promise<ScriptedResponse>;

export async function startLoopbackServer(respond: Responder) {
  const requests: ReceivedRequest[] = [];
  const server = createServer(async (incoming, outgoing) => {
    const request = {
      method: incoming.method!,
      url: incoming.url!,
      headers: incoming.headers,
      body: await text(incoming),
    };
    requests.push(request);

    const response = await respond(request);
    if (response === 'disconnect') {
      outgoing.destroy();
    } else if (response === 'stallInBody') {
      outgoing.write('{');
    } else if (response !== 'stall') {
      const {status = 200, headers, body} = response;
      outgoing
        .writeHead(status, headers)
        .end(typeof body === 'string' ? body : JSON.stringify(body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
