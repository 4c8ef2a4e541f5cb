import { records } from '@desktide/backend/models/records';
import { users } from '@desktide/backend/models/users';
import { recoverFromRestore } from '@desktide/backend/services/restore';
import { eq } from 'drizzle-orm';
import type { TestServer } from '../../support/server';

type Backup = Awaited<ReturnType<typeof createBackup>>;

export async function createBackup({ db }: TestServer, userId: string) {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  return { user: user!, rows: await db.select().from(records).where(eq(records.userId, userId)) };
}

/** Resets one user's rows to `backup`, then runs the operator's recovery step. */
export async function restoreBackup({ db, context }: TestServer, { user, rows }: Backup) {
  await db.delete(records).where(eq(records.userId, user.id));
  if (rows.length > 0) await db.insert(records).values(rows);
  await db.update(users).set(user).where(eq(users.id, user.id));
  await recoverFromRestore(context, []);
}
