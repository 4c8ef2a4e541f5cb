import { expect, test } from 'vitest';
import { localProof } from '../../../dev/server/localPurchases';
import type { TestUser } from '../../../test/support/server';
import { DAY } from '../src/core/durations';
import { record } from './support/records';
import { ownServer, sharedServer } from './support/servers';

const server = await sharedServer();

const monthly = () => ({
  purchaseId: crypto.randomUUID(),
  productId: 'monthly',
  expiresAt: Date.now() + 30 * DAY,
});
const post = (user: TestUser, proof: string | null) => user.post('/billing/proof', { proof });
const planOf = async (user: TestUser) => (await post(user, null)).body;
const FREE = { premiumUntil: null, productId: null };

test('a purchase makes the account Premium on its other devices too', async () => {
  const lan = await server.signIn();
  const purchase = monthly();
  expect(await planOf(lan)).toEqual(FREE);

  const { body } = await post(lan, localProof(purchase));

  expect(body).toEqual({ premiumUntil: purchase.expiresAt, productId: 'monthly' });
  expect((await server.signIn(lan.email)).user.premiumUntil).toBe(purchase.expiresAt);
});

test('a refund ends Premium, but the proof of an older subscription does not', async () => {
  const lan = await server.signIn();
  const purchase = monthly();
  await post(lan, localProof(purchase));

  await post(lan, localProof({ ...monthly(), expiresAt: 5000 }));
  expect((await planOf(lan)).premiumUntil).toBe(purchase.expiresAt);

  await post(lan, localProof({ ...purchase, expiresAt: 9000 }));
  expect((await planOf(lan)).premiumUntil).toBe(9000);
});

test('one subscription serves one account, until that account is deleted', async () => {
  const [lan, minh] = await Promise.all([server.signIn(), server.signIn()]);
  const proof = localProof(monthly());
  await post(lan, proof);

  expect(await post(minh, proof)).toMatchObject({ status: 409, code: 'purchase_in_use' });
  expect(await planOf(minh)).toEqual(FREE);

  await lan.delete('/account');
  expect((await post(minh, proof)).body.productId).toBe('monthly');
});

test("nobody becomes Premium on the app's word", async () => {
  const lan = await server.signIn();
  const claim = { premiumUntil: Date.now() + DAY };

  expect((await post(lan, 'I have paid')).code).toBe('purchase_refused');
  await lan.post('/billing/proof', { proof: null, ...claim });
  await lan.send('/sync', {
    cursor: null,
    ...claim,
    records: [record('preference', claim), record('user', claim)],
  });

  expect(await planOf(lan)).toEqual(FREE);
});

test.each([
  ['not connected', undefined, 'billing_unavailable'],
  ['out of reach', { verify: () => Promise.reject(new Error('down')) }, 'unavailable'],
])('a store that is %s grants nothing', async (_, purchases, code) => {
  const lan = await (await ownServer({ purchases })).signIn();

  expect((await post(lan, localProof(monthly()))).code).toBe(code);
  expect(await planOf(lan)).toEqual(FREE);
});
