import type { Language } from '@desktide/shared/content/languages';
import { localizeItem, type LocalizedItem } from '@desktide/shared/rules/library';
import type { LibraryItem } from '@desktide/shared/schemas/library';
import { fetchFileAddress, fetchLibraryItems } from '../api/library';
import { listDownloads } from '../db/downloads';
import { localValue } from '../db/local';
import type { Base, Query } from './base';
import { DOWNLOADS_SUBJECT } from './downloads';

const LIBRARY_SUBJECT = 'library';

export interface Library {
  /** The cached catalogue, with the `localPath` of each download. Null until the first `refresh` succeeds. */
  queryItems(language: Language): Query<LocalizedItem[] | null>;
  refresh(): Promise<void>;
  openVideo(item: LocalizedItem): Promise<void>;
}

export function createLibrary({ services, database, changes, api }: Base): Library {
  const cache = localValue<LibraryItem[]>(database, LIBRARY_SUBJECT);

  async function readItems(language: Language): Promise<LocalizedItem[] | null> {
    const [items, downloads] = await Promise.all([cache.get(), listDownloads(database)]);
    if (!items) return null;
    const paths = new Map(downloads.map(({ fileKey, path }) => [fileKey, path]));
    return items
      .map((item) => localizeItem(item, language))
      .map((item) => ({ ...item, localPath: paths.get(item.fileKey) ?? null }));
  }

  return {
    queryItems: (language) => ({
      key: `library ${language}`,
      subjects: [LIBRARY_SUBJECT, DOWNLOADS_SUBJECT],
      read: () => readItems(language),
    }),
    async refresh() {
      await cache.set(await fetchLibraryItems(api));
      changes.announce({ subjects: [LIBRARY_SUBJECT], toSend: false });
    },
    async openVideo({ id, language }) {
      const { url } = await fetchFileAddress(api, id, language);
      await services.openPage(services.serverUrl + url);
    },
  };
}
