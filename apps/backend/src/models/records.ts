import { sql } from 'drizzle-orm';
import { bigint, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './users';

/** The latest version of every synced record. None refers to another, so they may arrive in any order. */
export const records = pgTable(
  'records',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid('id').notNull(),
    type: text('type').notNull(),
    updatedAt: bigint('updated_at', { mode: 'number' }).notNull(),
    /** Null once deleted. The row stays, or a late retry would bring the record back. */
    body: jsonb('body').$type<Record<string, unknown>>(),
    /** The record's size as it travels, by which pages are cut without reading a body. */
    bytes: integer('bytes').notNull(),
    seq: bigint('seq', { mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('records_by_change').on(table.userId, table.seq),
    index('entries_by_day')
      .on(table.userId, sql`(${table.body} ->> 'occurredOn')`)
      .where(sql`${table.type} = 'entry'`),
  ],
);
