import { createLocalBilling } from '../../../../dev/app/localBilling';
import { openDevice } from './device';
import { buildSession } from './session';

/** An online device with the local Billing, signed in to `server` as `account` or as a new user. */
export async function openBillingDevice(server, account?) {
  account ??= await server.signIn();
  const clock = { offsetMs: 0 };
  const overrides = { serverUrl: server.url, now: () => Date.now() + clock.offsetMs };
  const device = await openDevice(overrides, buildSession(account));
  device.services.billing = createLocalBilling(device.services);
  device.services.online.set(true);
  return Object.assign(device, { account, clock });
}
