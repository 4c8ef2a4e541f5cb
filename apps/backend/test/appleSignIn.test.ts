import { afterEach, expect, test } from 'vitest';
import { apiClient } from '../../../test/support/http';
import { createApple } from '../src/core/apple';
import { newSigningKey, startAppleStandIn } from './support/apple';
import { ownServer, sharedServer } from './support/servers';

const { settings, state, credential } = await startAppleStandIn();
const server = await sharedServer({ apple: createApple(settings) });
const signIn = (request: object, on = server) => on.api.post('/auth/apple', request);

afterEach(() => {
  state.down = false;
});

test('an Apple ID opens the same account each time, with or without an address', async () => {
  const first = await signIn(await credential({ sub: 'lan' }));
  const second = await signIn(
    await credential({ sub: 'lan', email: 'new@example.com', email_verified: true }),
  );
  const other = await signIn(await credential({ sub: 'minh' }));

  expect(first.body.user).toMatchObject({ email: null, language: 'vi', onboarded: false });
  expect(second.body.user.id).toBe(first.body.user.id);
  expect(other.body.user.id).not.toBe(first.body.user.id);
});

test.each([
  [true, true],
  ['true', true],
  [false, false],
  ['false', false],
  [undefined, false],
])('an address whose email_verified is %j opens its e-mail account: %s', async (verified, opens) => {
  const { email, user } = await server.signIn();

  const { body } = await signIn(await credential({ email: email.toUpperCase(), email_verified: verified }));

  expect(body.user.id === user.id).toBe(opens);
});

test.each([
  ['from another issuer', { iss: 'someone' }, {}],
  ['for another app', { aud: 'app.other' }, {}],
  ['that has expired', { exp: 1 }, {}],
  ['with no expiry', { exp: undefined }, {}],
  ['with another nonce', { nonce: 'other' }, {}],
  ['with no nonce', { nonce: undefined }, {}],
  ['signed by another key', {}, { key: newSigningKey().privateKey }],
  ['naming an unknown key', {}, { kid: 'two' }],
  ['signed by another algorithm', {}, { alg: 'PS256' }],
])('a token %s is refused', async (_, claims, signing) => {
  expect((await signIn(await credential(claims, signing))).code).toBe('apple_refused');
});

test('a sign-in cannot be played twice, and text that is no token is refused', async () => {
  const request = await credential();

  expect((await signIn({ ...request, identityToken: 'hello' })).code).toBe('apple_refused');
  expect((await signIn(request)).status).toBe(200);
  expect((await signIn(request)).code).toBe('apple_refused');
});

test("deleting the account revokes Apple's token, even if a later sign-in brought no new one", async () => {
  const first = await credential({ sub: 'hoa' });
  await signIn(first);
  const { body } = await signIn({ ...(await credential({ sub: 'hoa' })), authorizationCode: 'spent' });

  await apiClient(server.url, body.token).delete('/account');

  expect(state.revoked).toEqual([`refresh-${first.authorizationCode}`]);
});

test('an account is deleted even while Apple is down', async () => {
  const phone = apiClient(server.url, (await signIn(await credential())).body.token);
  state.down = true;

  expect((await phone.delete('/account')).status).toBe(204);
  await expect(phone.sync()).rejects.toThrow('account_deleted');
});

test("while Apple's keys are out of reach, the user is told to try again and then can", async () => {
  const own = await ownServer({ apple: createApple(settings) });
  const request = await credential();

  state.down = true;
  expect((await signIn(request, own)).code).toBe('unavailable');
  state.down = false;
  expect((await signIn(request, own)).status).toBe(200);
});

test('a server with no Apple settings says so', async () => {
  expect((await signIn(await credential(), await ownServer())).code).toBe('apple_unavailable');
});
