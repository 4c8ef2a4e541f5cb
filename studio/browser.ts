import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { chromiumOptions } from '../test/support/chromium';

export async function withPage(
  work: (page: Page) => Promise<void>,
  options?: BrowserContextOptions,
): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  try {
    await work(await browser.newPage(options));
  } finally {
    await browser.close();
  }
}
