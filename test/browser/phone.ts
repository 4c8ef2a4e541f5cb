import type { Language } from '@desktide/shared/content/languages';
import { BATCH_RECORDS } from '@desktide/shared/schemas/limits';
import type { BrowserContextOptions } from '@playwright/test';
import type { TestUser } from '../support/server';
import { PHONE } from './display';

const LOCALES: Record<Language, string> = { en: 'en-GB', vi: 'vi-VN' };

export function phoneOptions(language: Language): BrowserContextOptions {
  return { viewport: PHONE, isMobile: true, hasTouch: true, locale: LOCALES[language] };
}

/** What the app keeps in localStorage once that user has signed in. */
export function storedSession({ token, user, email }: TestUser) {
  return {
    name: 'desktide.session',
    value: JSON.stringify({ token, userId: user.id, email, isNew: !user.onboarded }),
  };
}

export async function pushRecords(account: TestUser, records: unknown[]) {
  // Few enough that a batch of the longest reflections still fits a request.
  const size = BATCH_RECORDS / 5;
  let cursor = null;
  for (let start = 0; start < records.length; start += size) {
    const reply = await account.sync(records.slice(start, start + size), cursor);
    if (reply.rejected.length > 0) throw new Error(`The server refused ${JSON.stringify(reply.rejected)}`);
    cursor = reply.cursor;
  }
}
