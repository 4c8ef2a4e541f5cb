import type { Language } from '@desktide/shared/content/languages';
import type { LibraryType } from '@desktide/shared/schemas/library';
import { boolean, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

export interface MediaFile {
  /** Relative to the content directory. */
  path: string;
  mimeType: string;
  bytes: number;
  durationSec: number | null;
}

/** The catalogue as it was last published. */
export const libraryItems = pgTable('library_items', {
  id: text('id').primaryKey(),
  position: integer('position').notNull(),
  type: text('type').$type<LibraryType>().notNull(),
  title: jsonb('title').$type<Record<Language, string>>().notNull(),
  description: jsonb('description').$type<Record<Language, string>>().notNull(),
  cover: text('cover'),
  premium: boolean('premium').notNull(),
  files: jsonb('files').$type<Record<Language, MediaFile>>().notNull(),
});

export type PublishedItem = typeof libraryItems.$inferSelect;
