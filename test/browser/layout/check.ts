import type { Page } from '@playwright/test';
import { displayOf, PHONE, SMALL_PHONE } from '../display';
import { inPage } from './inPage';
import { show, showFullLength } from './show';

/** 200% is Android's largest text, and 357% is iOS's. Each step changes one thing, to save a render. */
const SIZES = [
  { textScale: 1, viewport: SMALL_PHONE },
  { textScale: 2, viewport: SMALL_PHONE },
  { textScale: 3.57, viewport: SMALL_PHONE },
  { textScale: 3.57, viewport: PHONE },
  { textScale: 2, viewport: PHONE },
  { textScale: 1, viewport: PHONE },
];

/** A theme changes only colours, so axe's other rules run in just one. */
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

/** All that is wrong with the page as it stands, each fault with the sizes or theme that show it. */
export async function checkLayout(page: Page): Promise<string[]> {
  const found = new Map<string, Set<string>>();
  const note = (faults: string[], where: string) => {
    for (const fault of faults) found.set(fault, (found.get(fault) ?? new Set<string>()).add(where));
  };

  const before = displayOf(page);
  for (const { textScale, viewport } of SIZES) {
    await show(page, { textScale, viewport, theme: 'light' });
    const size = `${Math.round(textScale * 100)}% ${viewport.width}×${viewport.height}`;
    note(await inPage(page, 'layoutFaults'), size);
  }

  // axe passes over the colours of text that has yet to be scrolled to.
  await showFullLength(page);
  note(await inPage(page, 'accessFaults'), 'light');
  await show(page, { theme: 'dark' });
  note(await inPage(page, 'accessFaults', COLOUR_RULES), 'dark');
  await show(page, before);

  return [...found].map(([fault, places]) => `${fault} (${[...places].join(', ')})`);
}
