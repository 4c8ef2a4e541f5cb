import type { CDPSession, Page, ViewportSize } from '@playwright/test';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };

export interface Display {
  viewport: ViewportSize;
  /** The system text size: 2 is 200%. */
  textScale: number;
  theme: 'light' | 'dark';
}

export const USUAL_DISPLAY: Display = { viewport: PHONE, textScale: 1, theme: 'light' };

const displays = new WeakMap<Page, Display>();
const sessions = new WeakMap<Page, CDPSession>();

export function displayOf(page: Page): Display {
  return displays.get(page) ?? USUAL_DISPLAY;
}

/** Changes the phone's settings under the running app. */
export async function setDisplay(page: Page, change: Partial<Display>) {
  const display = { ...displayOf(page), ...change };
  displays.set(page, display);
  if (!sessions.has(page)) sessions.set(page, await page.context().newCDPSession(page));
  await page.setViewportSize(display.viewport);
  await page.emulateMedia({ colorScheme: display.theme });
  await sessions
    .get(page)!
    .send('Page.setFontSizes', { fontSizes: { standard: Math.round(16 * display.textScale) } });
}
