import { PREFERENCE_IDS, type Preferences } from '@desktide/shared/content/preferences';
import type { User } from '@desktide/shared/schemas/auth';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../core/context';
import { keyedHash } from '../core/hash';
import { rateCounts } from '../models/rateCounts';
import { records } from '../models/records';
import { signInCodes } from '../models/signInCodes';
import { type Account, users } from '../models/users';

export async function describeAccount({ db }: Context, account: Account): Promise<User> {
  const rows = await db
    .select({ id: records.id, body: records.body })
    .from(records)
    .where(
      and(
        eq(records.userId, account.id),
        eq(records.type, 'preference'),
        inArray(records.id, Object.values(PREFERENCE_IDS)),
      ),
    );
  const preferred = <Name extends keyof Preferences>(name: Name): Preferences[Name] =>
    rows.find(({ id }) => id === PREFERENCE_IDS[name])?.body?.[name] as Preferences[Name];

  return {
    id: account.id,
    email: account.email,
    createdAt: account.createdAt.getTime(),
    premiumUntil: account.premiumUntil?.getTime() ?? null,
    language: preferred('language') ?? account.language,
    reminderTime: preferred('reminderTime') ?? null,
    onboarded: preferred('onboarded') ?? false,
  };
}

/** Removes the account with all that names it, in one statement. Its records follow by cascade. */
export async function deleteAccount({ db, log, secret, apple }: Context, account: Account): Promise<void> {
  const subjects = account.email ? [account.id, keyedHash(secret, account.email)] : [account.id];
  await db
    .with(
      db.$with('codes').as(db.delete(signInCodes).where(inArray(signInCodes.addressHash, subjects))),
      db.$with('counts').as(db.delete(rateCounts).where(inArray(rateCounts.subject, subjects))),
    )
    .delete(users)
    .where(eq(users.id, account.id));
  // From this line the operator repeats the deletion after a restore.
  log.warn({ userId: account.id }, 'account deleted');

  if (account.appleRefreshToken) {
    await apple
      ?.revoke(account.appleRefreshToken)
      .catch((error: unknown) => log.warn({ error }, 'Apple token not revoked'));
  }
}
