import type { Language } from '../content/languages';
import type { LibraryItem } from '../schemas/library';

/** A library item resolved for one language. */
export interface LocalizedItem extends LibraryItem {
  language: Language;
  title: string;
  description: string;
  /** Identifies the item's file. Both languages have the same key unless `perLanguage` is set. */
  fileKey: string;
}

export function localizeItem(item: LibraryItem, language: Language): LocalizedItem {
  return {
    ...item,
    language,
    title: language === 'vi' ? item.titleVi : item.titleEn,
    description: language === 'vi' ? item.descriptionVi : item.descriptionEn,
    fileKey: item.perLanguage ? `${item.id}.${language}` : item.id,
  };
}

export function isItemLocked(item: LibraryItem, isPremium: boolean): boolean {
  return item.premium && !isPremium;
}
