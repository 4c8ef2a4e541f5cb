import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { BILLING_MODE_KEY } from '../../../dev/app/localBilling';
import { localPurchaseCheck } from '../../../dev/server/localPurchases';
import { startTestServer } from '../../../test/support/server';
import { getSavingPercent } from '../src/stores/premium';
import { openBillingDevice } from './support/billingDevice';
import { buildSession } from './support/session';

const DAY_MS = 86_400_000;

const verifyProof = vi.fn(localPurchaseCheck.verify);
let server;
beforeAll(async () => {
  server = await startTestServer({ purchases: { verify: verifyProof } });
});
afterAll(() => server.close());

async function openSubscribedDevice() {
  const device = await openBillingDevice(server);
  await device.journal.premium.purchaseProduct('monthly');
  return device;
}

async function switchAccount(device, account) {
  await device.app.session.signOut(async () => true);
  await device.app.session.begin(buildSession(account));
}

test('a purchase activates Premium on the device and on the server', async () => {
  const { journal, account } = await openBillingDevice(server);
  expect(await journal.premium.purchaseProduct('yearly')).toBe('active');
  expect(await account.send('/billing/proof', { proof: null })).toMatchObject({ productId: 'yearly' });
});

test.each(['cancelled', 'expired'])('a purchase that is %s grants nothing', async (mode) => {
  const { journal, services } = await openBillingDevice(server);
  await services.vault.set(BILLING_MODE_KEY, mode);
  expect(await journal.premium.purchaseProduct('yearly')).toBe(mode);
  expect(await journal.premium.isActive()).toBe(false);
});

test('a declined payment fails with purchase_failed', async () => {
  const { journal, services } = await openBillingDevice(server);
  await services.vault.set(BILLING_MODE_KEY, 'failed');
  await expect(journal.premium.purchaseProduct('yearly')).rejects.toThrow('purchase_failed');
});

test('an entitlement that the server rejects grants nothing', async () => {
  const { journal } = await openBillingDevice(server);
  verifyProof.mockResolvedValueOnce(null);
  await expect(journal.premium.purchaseProduct('yearly')).rejects.toThrow('purchase_refused');
  expect(await journal.premium.isActive()).toBe(false);
});

test('a paid purchase that the server could not verify activates on the next refresh', async () => {
  const { journal } = await openBillingDevice(server);
  verifyProof.mockRejectedValueOnce(new Error('Store API timeout'));
  await expect(journal.premium.purchaseProduct('yearly')).rejects.toThrow('purchase_unconfirmed');
  await journal.premium.refreshPlan();
  expect(await journal.premium.isActive()).toBe(true);
});

test('the cached plan is active after an offline restart', async () => {
  const device = await openSubscribedDevice();
  device.services.online.set(false);
  await device.restart();
  expect(await device.journal.premium.isActive()).toBe(true);
});

test('the cached plan expires without a refresh', async () => {
  const { journal, clock } = await openSubscribedDevice();
  clock.offsetMs = 29 * DAY_MS;
  expect(await journal.premium.isActive()).toBe(true);
  clock.offsetMs = 30 * DAY_MS;
  expect(await journal.premium.isActive()).toBe(false);
});

test('a return to the foreground picks up a refund', async () => {
  const { journal, services } = await openSubscribedDevice();
  journal.premium.startRefreshing();
  await journal.premium.refreshPlan();
  services.inForeground.set(false);
  await services.vault.set(BILLING_MODE_KEY, 'expired');
  services.inForeground.set(true);
  await expect.poll(journal.premium.isActive, { timeout: 30_000 }).toBe(false);
});

test('a second device without Billing gets the plan from the server', async () => {
  const { account } = await openSubscribedDevice();
  const { journal, services } = await openBillingDevice(server, account);
  services.billing = null;
  await journal.premium.refreshPlan();
  expect(await journal.premium.isActive()).toBe(true);
});

test('another account on the same device does not inherit the plan', async () => {
  const device = await openSubscribedDevice();
  await switchAccount(device, await server.signIn());
  await device.journal.premium.refreshPlan();
  expect(await device.journal.premium.isActive()).toBe(false);
});

test("restoring another account's subscription fails with purchase_in_use", async () => {
  const device = await openSubscribedDevice();
  await switchAccount(device, await server.signIn());
  await expect(device.journal.premium.restorePurchase()).rejects.toThrow('purchase_in_use');
});

test('restore activates a subscription that only the store knows', async () => {
  const { journal, services } = await openBillingDevice(server);
  await services.billing.purchase('monthly');
  expect(await journal.premium.restorePurchase()).toBe('active');
});

test('restore without a subscription returns nothingToRestore', async () => {
  const { journal } = await openBillingDevice(server);
  expect(await journal.premium.restorePurchase()).toBe('nothingToRestore');
});

test.each(['getProducts', 'purchaseProduct', 'restorePurchase', 'openSubscriptionPage'])(
  '%s fails with billing_unavailable when no Billing is injected',
  async (method) => {
    const { journal, services } = await openBillingDevice(server);
    services.billing = null;
    await expect(journal.premium[method]('yearly')).rejects.toThrow('billing_unavailable');
  },
);

test.each([
  { yearlyPrice: 96, expected: 20 },
  { yearlyPrice: 96.5, expected: 19 },
  { yearlyPrice: 130, expected: 0 },
])('a yearly price of $yearlyPrice against 10 a month saves $expected%', ({ yearlyPrice, expected }) => {
  const yearly = { period: 'year', price: yearlyPrice };
  expect(getSavingPercent(yearly, [yearly, { period: 'month', price: 10 }])).toBe(expected);
});
