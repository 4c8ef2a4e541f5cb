import { integer, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

export const rateCounts = pgTable(
  'rate_counts',
  {
    /** A user's id, or the keyed hash of an e-mail or IP address. */
    subject: text('subject').notNull(),
    name: text('name').notNull(),
    count: integer('count').notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.subject, table.name] })],
);
