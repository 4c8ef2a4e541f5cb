import { type AppOptions, createApp } from './app';
import { MINUTE } from './core/durations';
import { listen, type Listener } from './core/listen';
import { removeExpired } from './services/housekeeping';

/** Runs the app and its housekeeping. Closing it closes the database too. */
export async function startServer(options: AppOptions, host: string, port: number): Promise<Listener> {
  const listener = await listen(createApp(options), host, port);
  const housekeeping = setInterval(() => {
    removeExpired(options).catch((error: unknown) => options.log.warn({ error }, 'housekeeping failed'));
  }, 10 * MINUTE);

  return {
    port: listener.port,
    async close(grace) {
      clearInterval(housekeeping);
      await listener.close(grace);
      await options.db.$client.end();
    },
  };
}

/** Goes on listening after the first signal, because npm and the terminal each pass on the same Ctrl+C. */
export function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
