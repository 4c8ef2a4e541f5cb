import type { Language } from '@desktide/shared/content/languages';
import type { Page } from '@playwright/test';
import { displayOf, PHONE, SMALL_PHONE, type Display } from '../display';
import { show, showFullLength } from './show';

const DISPLAYS: Record<Language, Record<string, Display>> = {
  en: { light: { theme: 'light', textScale: 1, viewport: PHONE } },
  vi: {
    dark: { theme: 'dark', textScale: 1, viewport: PHONE },
    large: { theme: 'light', textScale: 2, viewport: SMALL_PHONE },
  },
};

/** Writes full-length pictures named `<path>.<language>-<display>.png`. */
export async function takePictures(page: Page, language: Language, path: string) {
  const before = displayOf(page);
  for (const [name, display] of Object.entries(DISPLAYS[language])) {
    await show(page, display);
    await showFullLength(page);
    await page.screenshot({ path: `${path}.${language}-${name}.png` });
  }
  await show(page, before);
}
