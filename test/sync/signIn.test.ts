import { createApple } from '@desktide/backend/core/apple';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startAppleStandIn } from '../../apps/backend/test/support/apple';
import { sharedServer } from '../../apps/backend/test/support/servers';
import { createTestAccount } from './support/account';

const apple = await startAppleStandIn();
const server = await sharedServer({ apple: createApple(apple.settings) });

async function openSignedOutDevice(services = {}) {
  const account = await createTestAccount(server);
  const device = await account.openDevice(services);
  await device.app.session.deleteAccount();
  return device;
}

test('a code request with no response fails as offline after 10 seconds', async () => {
  const device = await openSignedOutDevice();
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  device.proxy.interceptors.push(() => {
    vi.advanceTimersByTime(10_000);
    return new Promise(() => {});
  });

  await expect(device.app.signIn.sendCode('timeout@example.com')).rejects.toMatchObject({ code: 'offline' });
});

test('requesting a second code within a minute proceeds with the first code', async () => {
  const device = await openSignedOutDevice();
  await device.app.signIn.sendCode('lan@example.com');
  const code = server.codeFor('lan@example.com');
  const { email } = await device.app.signIn.sendCode(' Lan@Example.com ');
  await device.app.signIn.withCode(email, code);

  expect(device.journal.account.email).toBe('lan@example.com');
});

test('an Apple credential opens the journal of a new account', async () => {
  const device = await openSignedOutDevice({ apple: { ask: () => apple.credential() } });
  await device.app.signIn.withApple();

  expect(device.journal.account).toMatchObject({ email: null, isNew: true });
});

test("cancelling Apple's sheet leaves the user signed out without an error", async () => {
  const device = await openSignedOutDevice({ apple: { ask: async () => null } });
  await device.app.signIn.withApple();

  expect(device.getSessionState().status).toBe('signedOut');
});
