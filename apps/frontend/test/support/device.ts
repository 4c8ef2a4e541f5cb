import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { createStores } from '../../src/stores/app';
import { testServices } from './services';

/** The app's stores on a device of their own, signed in. It is offline unless `overrides` say otherwise. */
export async function openDevice(
  overrides = {},
  signedIn = { token: 'none', userId: randomUUID(), email: null },
) {
  const services = testServices(overrides);
  const device = {
    services,
    app: createStores(services),
    get journal() {
      return device.app.session.state.getState().journal;
    },
    async restart() {
      await device.journal?.close();
      device.app = createStores(services);
      await device.app.session.start();
    },
  };
  onTestFinished(async () => {
    await device.journal?.close();
    services.databases.dispose();
  });
  await device.app.session.begin(signedIn);
  return device;
}
