import { fileURLToPath } from 'node:url';
import { withPage } from '../browser';
import { palette } from '../palette';
import { mark } from './mark';

const ASSETS = fileURLToPath(new URL('../../apps/frontend/assets/', import.meta.url));

function tile(radius: number): string {
  return `<rect width="100" height="100" rx="${radius}" fill="${palette.tide}"/>`;
}

function centred(share: number, drawing: string): string {
  const margin = 50 * (1 - share);
  return `<g transform="translate(${margin} ${margin}) scale(${share})">${drawing}</g>`;
}

// Android may crop an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_SHARE = 0.48;

const ICONS = [
  { name: 'icon', size: 1024, drawing: tile(0) + centred(0.7, mark()) },
  { name: 'adaptive-icon', size: 1024, drawing: centred(ADAPTIVE_SHARE, mark()) },
  { name: 'monochrome-icon', size: 1024, drawing: centred(ADAPTIVE_SHARE, mark(palette.white)) },
  { name: 'notification-icon', size: 96, drawing: centred(0.94, mark(palette.white)) },
  // Its own round ground lets one image serve the light and the dark splash screen.
  { name: 'splash-icon', size: 1024, drawing: tile(50) + centred(0.68, mark()) },
  { name: 'favicon', size: 64, drawing: tile(22) + centred(0.82, mark()) },
];

export async function makeIcons(): Promise<void> {
  await withPage(async (page) => {
    for (const { name, size, drawing } of ICONS) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(`<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${drawing}</svg>`);
      await page.screenshot({ path: `${ASSETS}${name}.png`, omitBackground: true });
    }
  });
}
