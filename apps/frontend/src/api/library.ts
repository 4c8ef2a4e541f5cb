import type { Language } from '@desktide/shared/content/languages';
import {
  fileAddress,
  libraryList,
  type FileAddress,
  type LibraryItem,
} from '@desktide/shared/schemas/library';
import { parseReply, type Api } from './client';

export async function fetchLibraryItems(api: Api): Promise<LibraryItem[]> {
  return parseReply(libraryList, await api({ url: '/library' })).items;
}

export async function fetchFileAddress(api: Api, itemId: string, language: Language): Promise<FileAddress> {
  return parseReply(fileAddress, await api({ url: `/library/${itemId}/address`, params: { language } }));
}
