import type { AppleRequest, SignInReply } from '@desktide/shared/schemas/auth';
import { eq } from 'drizzle-orm';
import type { Context } from '../core/context';
import { DAY } from '../core/durations';
import { ApiError } from '../core/errors';
import { keyedHash } from '../core/hash';
import { users } from '../models/users';
import { type RateLimit, spend } from './rateLimits';
import { startSession } from './sessions';

/** Outlasts the token that carries the nonce, so that a copied request cannot be played again. */
const NONCE_USES: RateLimit = { name: 'uses of a nonce', most: 1, period: 2 * DAY, refusal: 'apple_refused' };

export async function signInWithApple(context: Context, request: AppleRequest): Promise<SignInReply> {
  const { db, log, secret, now, apple } = context;
  if (!apple) throw new ApiError('apple_unavailable', 'Sign in with Apple is not set up on this server.');

  const { appleId, email } = await apple.identify(request.identityToken, request.nonce, now());
  await spend(context, NONCE_USES, keyedHash(secret, 'nonce', request.nonce));

  // The identity is proven by now, so a failed exchange does not keep the user out.
  const appleRefreshToken = await apple.exchange(request.authorizationCode).catch((error: unknown) => {
    log.warn({ error }, 'Apple code not exchanged');
    return undefined;
  });

  const latest = { appleId, appleRefreshToken, language: request.language };
  const [known] = await db.update(users).set(latest).where(eq(users.appleId, appleId)).returning();
  if (known) return startSession(context, known);

  // Apple has verified the address, so it opens the journal that an e-mail code would.
  const [account] = await db
    .insert(users)
    .values({ ...latest, email, createdAt: new Date(now()) })
    .onConflictDoUpdate({ target: email ? users.email : users.appleId, set: latest })
    .returning();
  return startSession(context, account!);
}
