import type { ErrorCode } from '@desktide/shared/schemas/errors';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { SECOND } from '../core/durations';
import { ApiError } from '../core/errors';
import { rateCounts } from '../models/rateCounts';

/** At most `most` uses in the `period` milliseconds that follow the first. */
export interface RateLimit {
  name: string;
  most: number;
  period: number;
  refusal?: ErrorCode;
}

/** Counts one use and throws if it is one too many. Being one statement, it holds under parallel requests. */
export async function spend({ db, now }: Context, limit: RateLimit, subject: string): Promise<void> {
  const expired = lte(rateCounts.expiresAt, new Date(now()));
  const [counted] = await db
    .insert(rateCounts)
    .values({ subject, name: limit.name, count: 1, expiresAt: new Date(now() + limit.period) })
    .onConflictDoUpdate({
      target: [rateCounts.subject, rateCounts.name],
      set: {
        count: sql`case when ${expired} then 1 else ${rateCounts.count} + 1 end`,
        expiresAt: sql`case when ${expired} then excluded.expires_at else ${rateCounts.expiresAt} end`,
      },
    })
    .returning();
  if (counted && counted.count > limit.most) {
    throw new ApiError(limit.refusal ?? 'rate_limited', `Over the limit of ${limit.name}.`, {
      retryAfter: Math.ceil((counted.expiresAt.getTime() - now()) / SECOND),
    });
  }
}

/** Gives back a use that failed through no fault of the user's. */
export async function refund({ db }: Context, limit: RateLimit, subject: string): Promise<void> {
  await db
    .update(rateCounts)
    .set({ count: sql`greatest(${rateCounts.count} - 1, 0)` })
    .where(and(eq(rateCounts.subject, subject), eq(rateCounts.name, limit.name)));
}

export async function clearCounts({ db }: Context, subject: string): Promise<void> {
  await db.delete(rateCounts).where(eq(rateCounts.subject, subject));
}
