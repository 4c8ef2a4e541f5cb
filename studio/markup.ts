import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Language } from '@desktide/shared/content/languages';
import type { Page } from '@playwright/test';
import { palette } from './palette';

function buildFontFace(weight: number, weightName: string): string {
  const variant = `${weight}${weightName}`;
  const path = createRequire(import.meta.url).resolve(
    `@expo-google-fonts/be-vietnam-pro/${variant}/BeVietnamPro_${variant}.ttf`,
  );
  const source = `url(data:font/ttf;base64,${readFileSync(path, 'base64')})`;
  return `@font-face { font-family: 'Be Vietnam Pro'; font-weight: ${weight}; src: ${source} }`;
}

export function buildCssVariables(values: Record<string, string>): string {
  return Object.entries(values)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

// The horns of ơ and ư extend into the following space, so `word-spacing` keeps the words apart.
const BASE_STYLE = `
  ${buildFontFace(400, 'Regular')}
  ${buildFontFace(600, 'SemiBold')}
  :root { ${buildCssVariables(palette)} }
  * { box-sizing: border-box; margin: 0; padding: 0; word-spacing: 0.07em }
  body { font-family: 'Be Vietnam Pro'; line-height: 1.45; color: var(--ink); text-rendering: geometricPrecision }
  h1, h2, h3, b, th { font-weight: 600 }`;

/** Loads `body` with the app's font and colours. Throws if the content of a `<section>` overflows it. */
export async function loadMarkup(
  page: Page,
  language: Language,
  stylesheet: URL,
  body: string,
): Promise<void> {
  const style = BASE_STYLE + readFileSync(stylesheet, 'utf8');
  await page.setContent(`<!doctype html><html lang="${language}"><style>${style}</style>${body}</html>`);
  await page.evaluate(() => document.fonts.ready);
  const overflowingText = await page
    .locator('section')
    .evaluateAll(
      (sections) => sections.find((section) => section.scrollHeight > section.clientHeight)?.textContent,
    );
  if (overflowingText) {
    const excerpt = overflowingText.replace(/\s+/g, ' ').trim().slice(0, 90);
    throw new Error(`Content overflows the section that starts with "${excerpt}".`);
  }
}
