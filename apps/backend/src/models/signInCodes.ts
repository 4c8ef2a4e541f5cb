import type { Language } from '@desktide/shared/content/languages';
import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const signInCodes = pgTable('sign_in_codes', {
  addressHash: text('address_hash').primaryKey(),
  codeHash: text('code_hash').notNull(),
  language: text('language').$type<Language>().notNull(),
  tries: integer('tries').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});
