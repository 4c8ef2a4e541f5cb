import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** Sends the intercepted request to the upstream server. */
export type ForwardRequest = () => Promise<Response>;

/** Handles one request. Returning no response resets the connection. */
export type Interceptor = (
  forwardRequest: ForwardRequest,
  body: string,
) => Promise<Response | void> | Response | void;

export function respondWithHtml(status: number): Interceptor {
  return () => new Response('<h1>Proxy response</h1>', { status });
}

export const NETWORK_FAULTS: Record<string, Interceptor> = {
  'a dropped request': () => {},
  'a dropped response': async (forwardRequest) => {
    await (await forwardRequest()).text();
  },
  'a truncated response': async (forwardRequest) => {
    const body = await (await forwardRequest()).text();
    return new Response(body.slice(0, 60));
  },
  'a captive portal': respondWithHtml(200),
  'status 413': respondWithHtml(413),
  'status 429': respondWithHtml(429),
  'status 503': respondWithHtml(503),
};

/** The proxy empties the body of an entry with this note, so that the server rejects that record. */
export const REJECTED_NOTE = 'Reject this entry';

function invalidateMarkedRecords(body: string) {
  if (!body.includes(REJECTED_NOTE)) return body;
  return JSON.stringify(JSON.parse(body), (_key, value) => (value?.note === REJECTED_NOTE ? {} : value));
}

/** Starts an HTTP proxy that injects faults between one device and the server. */
export async function startFaultProxy(upstreamUrl: string) {
  async function handleRequest(request: IncomingMessage) {
    const body = await text(request);
    const forwardRequest = () =>
      fetch(proxy.upstreamUrl + request.url, {
        method: request.method,
        body: request.method === 'GET' ? undefined : invalidateMarkedRecords(body),
        headers: { 'content-type': 'application/json', authorization: request.headers.authorization ?? '' },
      });
    const intercept = proxy.interceptors.shift() ?? proxy.defaultInterceptor;
    return intercept(forwardRequest, body);
  }

  const server = createServer(async (request, response) => {
    const result = await handleRequest(request).catch(() => undefined);
    if (result) response.writeHead(result.status).end(await result.text());
    else response.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const proxy = {
    upstreamUrl,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** A queue: each interceptor handles one request. */
    interceptors: [] as Interceptor[],
    /** Handles requests while `interceptors` is empty. */
    defaultInterceptor: ((forwardRequest) => forwardRequest()) as Interceptor,
  };
  return proxy;
}
