import { createHash, createPrivateKey } from 'node:crypto';
import { createRemoteJWKSet, errors, type JWTVerifyGetKey, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod/v3';
import { SECOND } from './durations';
import { ApiError } from './errors';

export const APPLE_ORIGIN = 'https://appleid.apple.com';

const TIMEOUT = 4 * SECOND;

export interface AppleSettings {
  origin: string;
  /** The app's bundle identifier. */
  clientId: string;
  teamId: string;
  keyId: string;
  /** In PEM form. */
  privateKey: string;
}

export interface AppleIdentity {
  appleId: string;
  /** Only an address that Apple has verified. */
  email: string | null;
}

export interface Apple {
  identify(identityToken: string, nonce: string, now: number): Promise<AppleIdentity>;
  /** Trades an authorization code for a refresh token. */
  exchange(authorizationCode: string): Promise<string>;
  revoke(refreshToken: string): Promise<void>;
}

const claims = z.object({
  sub: z.string(),
  nonce: z.string(),
  email: z.string().toLowerCase().optional(),
  // Apple sends a boolean or a string.
  email_verified: z.coerce.string().optional(),
});

const tokens = z.object({ refresh_token: z.string() });

export function createApple({ origin, clientId, teamId, keyId, privateKey }: AppleSettings): Apple {
  const publishedKeys = createRemoteJWKSet(new URL('/auth/keys', origin), { timeoutDuration: TIMEOUT });

  const keyFor: JWTVerifyGetKey = (header, token) =>
    publishedKeys(header, token).catch((cause: unknown) => {
      if (cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys)
        throw cause;
      throw new ApiError('unavailable', "Apple's keys cannot be fetched.", { cause });
    });

  async function post(path: string, fields: Record<string, string>): Promise<string> {
    const clientSecret = await new SignJWT({ iss: teamId, sub: clientId, aud: origin })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(createPrivateKey(privateKey));
    const response = await fetch(new URL(path, origin), {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT),
    });
    const text = await response.text();
    if (!response.ok) throw Object.assign(new Error('Apple refused the call.'), { code: response.status });
    return text;
  }

  return {
    async identify(identityToken, nonce, now) {
      try {
        const { payload } = await jwtVerify(identityToken, keyFor, {
          algorithms: ['RS256'],
          issuer: origin,
          audience: clientId,
          requiredClaims: ['exp'],
          currentDate: new Date(now),
        });
        const { sub, email = null, ...proof } = claims.parse(payload);
        if (proof.nonce !== createHash('sha256').update(nonce).digest('hex')) throw new Error('Wrong nonce.');
        return { appleId: sub, email: proof.email_verified === 'true' ? email : null };
      } catch (cause) {
        if (cause instanceof ApiError) throw cause;
        throw new ApiError('apple_refused', 'The identity token is not valid.', { cause });
      }
    },

    async exchange(code) {
      const reply = await post('/auth/token', { code, grant_type: 'authorization_code' });
      return tokens.parse(JSON.parse(reply)).refresh_token;
    },

    async revoke(token) {
      await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
