import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** A line to PostgreSQL that a test can cut. To the server, that is PostgreSQL dying. */
export async function layCable(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let state: 'whole' | 'cut' | { cutAt: string } = 'whole';

  const relay = createServer((near) => {
    if (state === 'cut') return near.destroy();
    const far = connect(Number(port || 5432), hostname);
    near.pipe(far).pipe(near);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => socket.destroy()));
    near.on('data', (bytes) => typeof state === 'object' && bytes.includes(state.cutAt) && cut());
  });

  function cut() {
    state = 'cut';
    for (const socket of sockets) socket.destroy();
  }

  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    cut();
    relay.close();
  });

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${(relay.address() as AddressInfo).port}` })
      .href,
    /** Cuts every connection as soon as this text passes on its way to PostgreSQL. */
    cutAt(text: string) {
      state = { cutAt: text };
    },
    mend() {
      state = 'whole';
    },
  };
}
