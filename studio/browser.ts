import { chromium, type Page } from '@playwright/test';

export async function withPage(work: (page: Page) => Promise<void>): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium' });
  try {
    await work(await browser.newPage());
  } finally {
    await browser.close();
  }
}
