import { sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { libraryItems, type PublishedItem } from '../../models/libraryItems';
import { readCatalogue } from './catalogue';

/** Atomically replaces the published items with the catalogue in `contentDirectory`. */
export async function publishLibrary({ db, contentDirectory }: Context): Promise<PublishedItem[]> {
  const items = await readCatalogue(contentDirectory);
  await db.transaction(async (tx) => {
    // The lock serializes concurrent publishers and does not block readers.
    await tx.execute(sql`lock table ${libraryItems} in exclusive mode`);
    await tx.delete(libraryItems);
    if (items.length > 0) await tx.insert(libraryItems).values(items);
  });
  return items;
}
