import { createHash, generateKeyPairSync } from 'node:crypto';
import express from 'express';
import { jwtVerify, SignJWT } from 'jose';
import { afterAll } from 'vitest';
import { listen } from '../../src/core/listen';

export const newSigningKey = () => generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Serves keys, and trades and revokes tokens, as Apple's REST API does. */
export async function startAppleStandIn() {
  const signing = newSigningKey();
  const developer = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const ids = { clientId: 'app.desktide', teamId: 'TEAM', keyId: 'KEY' };
  const state = { down: false, revoked: [] as string[] };

  const app = express()
    .use((_request, response, next) => (state.down ? response.sendStatus(503) : next()))
    .get('/auth/keys', (_request, response) => {
      response.json({ keys: [{ ...signing.publicKey.export({ format: 'jwk' }), kid: 'one', use: 'sig' }] });
    })
    .use(express.urlencoded(), async ({ body }, response, next) => {
      const expected = { algorithms: ['ES256'], issuer: ids.teamId, subject: ids.clientId, audience: origin };
      const { protectedHeader } = await jwtVerify(body.client_secret, developer.publicKey, expected);
      if (protectedHeader.kid === ids.keyId && body.client_id === ids.clientId) next();
      else response.status(400).json({ error: 'invalid_client' });
    })
    .post('/auth/token', ({ body }, response) => {
      if (body.code === 'spent' || body.grant_type !== 'authorization_code')
        response.status(400).json({ error: 'invalid_grant' });
      else response.json({ refresh_token: `refresh-${body.code}` });
    })
    .post('/auth/revoke', ({ body }, response) => {
      state.revoked.push(body.token);
      response.end();
    });
  const listener = await listen(app, '127.0.0.1', 0);
  afterAll(() => listener.close(0));
  const origin: string = `http://127.0.0.1:${listener.port}`;

  /** What the app sends after Apple's sheet. */
  async function credential(claims = {}, { key = signing.privateKey, alg = 'RS256', kid = 'one' } = {}) {
    const nonce = crypto.randomUUID();
    const identityToken = await new SignJWT({
      iss: origin,
      aud: ids.clientId,
      sub: crypto.randomUUID(),
      exp: Date.now() / 1000 + 600,
      nonce: createHash('sha256').update(nonce).digest('hex'),
      ...claims,
    })
      .setProtectedHeader({ alg, kid })
      .sign(key);
    return { identityToken, nonce, authorizationCode: crypto.randomUUID(), language: 'vi' };
  }

  const privateKey = developer.privateKey.export({ format: 'pem', type: 'pkcs8' }).toString();
  return { settings: { origin, ...ids, privateKey }, state, credential };
}
