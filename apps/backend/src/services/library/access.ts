import { timingSafeEqual } from 'node:crypto';
import { extname } from 'node:path';
import type { Language } from '@desktide/shared/content/languages';
import { foldAccents } from '@desktide/shared/rules/text';
import type { FileAddress } from '@desktide/shared/schemas/library';
import type { Context } from '../../core/context';
import { SECOND } from '../../core/durations';
import { ApiError } from '../../core/errors';
import { keyedHash } from '../../core/hash';
import type { MediaFile, PublishedItem } from '../../models/libraryItems';
import type { Account } from '../../models/users';
import { isPremium } from '../premium';
import { getFileUrl, getItem } from './items';

/** Added to the media's duration, because a player requests the URL again after each seek or long pause. */
const EXPIRY_MARGIN_SEC = 30 * 60;

export interface FileRequest {
  id: string;
  language: Language;
  /** Milliseconds since 1970. */
  expires?: string;
  signature?: string;
}

function computeSignature({ secret }: Context, { id, language, expires = '' }: FileRequest): string {
  return keyedHash(secret, 'library', id, language, expires);
}

function hasValidSignature(context: Context, request: FileRequest): boolean {
  const actual = Buffer.from(request.signature ?? '');
  const expected = Buffer.from(computeSignature(context, request));
  const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
  return isAuthentic && Number(request.expires) > context.now();
}

/** The title as an ASCII slug, with the extension of the media file. */
function buildFileName({ id, title, files }: PublishedItem, language: Language): string {
  const words = foldAccents(title[language]).match(/[a-z0-9]+/g) ?? [id];
  return words.join('-') + extname(files[language].path).toLowerCase();
}

/** The URL carries no user id, so a proxy's access log cannot link a user to an item. */
export async function createFileAddress(
  context: Context,
  account: Account,
  { id, language }: FileRequest,
): Promise<FileAddress> {
  const item = await getItem(context, id);
  if (item.premium && !isPremium(context, account)) {
    throw new ApiError('premium_required', `Library item "${id}" requires Premium.`);
  }

  const { mimeType, bytes, durationSec } = item.files[language];
  const expiresInSec = (durationSec ?? 0) + EXPIRY_MARGIN_SEC;
  const query = new URLSearchParams({ language });
  if (item.premium) {
    const expires = String(context.now() + expiresInSec * SECOND);
    query.set('expires', expires);
    query.set('signature', computeSignature(context, { id, language, expires }));
  }
  const fileName = buildFileName(item, language);
  return { url: `${getFileUrl(id)}?${query}`, expiresInSec, fileName, mimeType, bytes };
}

/** Returns the requested file, or throws if its item is Premium and `request` is not validly signed. */
export async function authorizeFile(context: Context, request: FileRequest): Promise<MediaFile> {
  const { premium, files } = await getItem(context, request.id);
  if (premium && !hasValidSignature(context, request)) {
    throw new ApiError('premium_required', 'The signature parameter is missing, invalid or expired.');
  }
  return files[request.language];
}
