import { inArray, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { users } from '../models/users';
import { deleteAccount } from './accounts';

/**
 * Repeats the deletions that a restore undid, and starts a new epoch. That voids every cursor, so each device
 * sends again what the backup lacks.
 */
export async function recoverFromRestore(
  context: Context,
  deletedIds: string[],
): Promise<{ deleted: number; kept: number }> {
  const revived = await context.db.select().from(users).where(inArray(users.id, deletedIds));
  for (const account of revived) await deleteAccount(context, account);

  const { rowCount } = await context.db.update(users).set({ syncEpoch: sql`gen_random_uuid()` });
  return { deleted: revived.length, kept: rowCount ?? 0 };
}
