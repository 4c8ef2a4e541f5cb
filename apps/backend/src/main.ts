import { AI_TIMEOUT_SECONDS } from '@desktide/shared/schemas/ai';
import { runCommand } from './core/command';
import { SECOND } from './core/durations';
import { shippedFolder } from './paths';
import { loadSettings, releaseContext } from './release';
import { startServer, stopSignal } from './server';

/** Long enough for the slowest request to finish. */
const GRACE = (AI_TIMEOUT_SECONDS + 5) * SECOND;

runCommand(async () => {
  const settings = loadSettings();
  const context = await releaseContext(settings);
  const site = { webRoot: shippedFolder('web'), proxies: settings.PROXIES, contact: settings.CONTACT_EMAIL };
  const server = await startServer({ ...context, ...site }, settings.HOST, settings.PORT);
  const stopped = stopSignal();
  context.log.info({ host: settings.HOST, port: server.port }, 'listening');

  await stopped;
  context.log.info('stopping');
  await server.close(GRACE);
});
