import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SECOND } from './durations';

export interface Listener {
  port: number;
  /** Takes no new request, and gives those under way `grace` milliseconds to finish. */
  close(grace: number): Promise<void>;
}

export async function listen(app: RequestListener, host: string, port: number): Promise<Listener> {
  // Idle connections outlast a proxy's usual minute, so that the proxy never reuses one as it closes.
  const server = createServer({ requestTimeout: 60 * SECOND, keepAliveTimeout: 65 * SECOND }, app);
  await once(server.listen(port, host), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close(grace) {
      // A connection that is busy now would otherwise be kept alive after its reply.
      const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
      const giveUp = setTimeout(() => server.closeAllConnections(), grace);
      await once(server.close(), 'close');
      clearInterval(closeIdle);
      clearTimeout(giveUp);
    },
  };
}
