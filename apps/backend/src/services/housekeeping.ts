import { lte } from 'drizzle-orm';
import type { Context } from '../core/context';
import { rateCounts } from '../models/rateCounts';
import { signInCodes } from '../models/signInCodes';

export async function removeExpired({ db, now }: Context): Promise<void> {
  for (const table of [signInCodes, rateCounts]) {
    await db.delete(table).where(lte(table.expiresAt, new Date(now())));
  }
}
