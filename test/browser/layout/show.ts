import type { Page } from '@playwright/test';
import { displayOf, setDisplay, type Display } from '../display';
import { settle } from '../settle';
import { inPage } from './inPage';

/** A paged list has no end to reach. */
const TALLEST = 4000;

/** Changes the display and waits for the app to follow. */
export async function show(page: Page, change: Partial<Display>) {
  await setDisplay(page, change);
  await settle(page);
}

/** The app scrolls inside its own views, so the only way to see all of it is a taller screen. */
export async function showFullLength(page: Page) {
  // A list draws more rows as it gets more room.
  for (let round = 0; round < 3; round++) {
    const { width, height } = displayOf(page).viewport;
    const more = Math.min(await inPage(page, 'heightOutOfView'), TALLEST - height);
    if (more <= 0) return;
    await show(page, { viewport: { width, height: height + more } });
  }
}
