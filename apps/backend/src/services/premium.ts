import type { PlanReply } from '@desktide/shared/schemas/billing';
import { and, eq, isNull, lt, or } from 'drizzle-orm';
import type { Context } from '../core/context';
import { sqlStateOf } from '../core/database';
import { ApiError } from '../core/errors';
import { type Account, users } from '../models/users';

const UNIQUE_VIOLATION = '23505';

export function isPremium({ now }: Context, { premiumUntil }: Account): boolean {
  return premiumUntil !== null && premiumUntil.getTime() > now();
}

export function planOf({ premiumUntil, productId }: Account): PlanReply {
  return { premiumUntil: premiumUntil?.getTime() ?? null, productId };
}

/** The only way that `premiumUntil` is ever written. */
export async function applyProof(
  { db, purchases }: Context,
  account: Account,
  proof: string,
): Promise<PlanReply> {
  if (!purchases) throw new ApiError('billing_unavailable', 'No store is connected to this server.');
  const purchase = await purchases.verify(proof).catch((cause: unknown) => {
    throw new ApiError('unavailable', 'The store cannot be reached.', { cause });
  });
  if (!purchase) throw new ApiError('purchase_refused', 'The store does not know this purchase.');

  const { purchaseId, productId } = purchase;
  const premiumUntil = new Date(purchase.expiresAt);
  // A refund may shorten the subscription on record, but an older subscription never replaces a newer one.
  const replaces = or(
    eq(users.purchaseId, purchaseId),
    isNull(users.premiumUntil),
    lt(users.premiumUntil, premiumUntil),
  );
  const [changed] = await db
    .update(users)
    .set({ purchaseId, productId, premiumUntil })
    .where(and(eq(users.id, account.id), replaces))
    .returning()
    .catch((error: unknown) => {
      if (sqlStateOf(error) !== UNIQUE_VIOLATION) throw error;
      throw new ApiError('purchase_in_use', 'This subscription belongs to another account.');
    });
  return planOf(changed ?? account);
}
