import type { Language } from '@desktide/shared/content/languages';
import { bigint, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').unique(),
  appleId: text('apple_id').unique(),
  /** Kept only to be revoked when the account is deleted. */
  appleRefreshToken: text('apple_refresh_token'),
  /** The language of the last sign-in. A synced preference comes before it. */
  language: text('language').$type<Language>().notNull(),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
  purchaseId: text('purchase_id').unique(),
  productId: text('product_id'),
  premiumUntil: timestamp('premium_until', { withTimezone: true }),
  /** The last number given to a change of this user's records. */
  lastSeq: bigint('last_seq', { mode: 'number' }).notNull().default(0),
  /** Changed after a restore from backup, which makes every cursor void. */
  syncEpoch: uuid('sync_epoch').notNull().defaultRandom(),
});

export type Account = typeof users.$inferSelect;
