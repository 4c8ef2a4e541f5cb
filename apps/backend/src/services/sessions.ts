import { createHash, randomBytes } from 'node:crypto';
import type { SignInReply } from '@desktide/shared/schemas/auth';
import { eq } from 'drizzle-orm';
import type { Context } from '../core/context';
import { DAY } from '../core/durations';
import { ApiError } from '../core/errors';
import { sessions } from '../models/sessions';
import { type Account, users } from '../models/users';
import { describeAccount } from './accounts';

const IDLE_LIMIT = 180 * DAY;

function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function startSession(context: Context, account: Account): Promise<SignInReply> {
  const token = randomBytes(32).toString('base64url');
  await context.db
    .insert(sessions)
    .values({ tokenHash: hashOf(token), userId: account.id, lastUsedAt: new Date(context.now()) });
  return { token, user: await describeAccount(context, account) };
}

export async function authenticate({ db, now }: Context, token: string): Promise<Account> {
  const isThisSession = eq(sessions.tokenHash, hashOf(token));
  const [session] = await db
    .select({ lastUsedAt: sessions.lastUsedAt, account: users })
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.userId))
    .where(isThisSession);
  if (!session) throw new ApiError('unauthorized', 'Sign in first.');
  if (!session.account) throw new ApiError('account_deleted', 'This account was deleted.');

  const idle = now() - session.lastUsedAt.getTime();
  if (idle > IDLE_LIMIT) throw new ApiError('unauthorized', 'The session has expired.');
  if (idle > DAY)
    await db
      .update(sessions)
      .set({ lastUsedAt: new Date(now()) })
      .where(isThisSession);
  return session.account;
}

export async function endSession({ db }: Context, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashOf(token)));
}
