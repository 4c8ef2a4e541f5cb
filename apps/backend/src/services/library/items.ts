import { LIBRARY_ID_PATTERN, type LibraryItem } from '@desktide/shared/schemas/library';
import { eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { ApiError } from '../../core/errors';
import { libraryItems, type PublishedItem } from '../../models/libraryItems';

export function getFileUrl(id: string): string {
  return `/library/${id}/file`;
}

export async function listItems({ db }: Context): Promise<LibraryItem[]> {
  const items = await db.select().from(libraryItems).orderBy(libraryItems.position);
  return items.map(({ id, type, title, description, cover, premium, files: { vi, en } }) => ({
    id,
    type,
    titleVi: title.vi,
    titleEn: title.en,
    descriptionVi: description.vi,
    descriptionEn: description.en,
    cover,
    url: getFileUrl(id),
    perLanguage: vi.path !== en.path,
    durationSec: vi.durationSec && en.durationSec && Math.max(vi.durationSec, en.durationSec),
    premium,
    localPath: null,
  }));
}

/** Throws `not_found` unless `id` is published. */
export async function getItem({ db }: Context, id: string): Promise<PublishedItem> {
  if (!LIBRARY_ID_PATTERN.test(id)) throw new ApiError('not_found', 'The library item id is malformed.');

  const [item] = await db.select().from(libraryItems).where(eq(libraryItems.id, id));
  if (!item) throw new ApiError('not_found', `Library item "${id}" is not published.`);
  return item;
}
