import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import type * as tools from './page';

type Tools = typeof tools;

const script = buildSync({
  entryPoints: [fileURLToPath(new URL('page/index.ts', import.meta.url))],
  bundle: true,
  minify: true,
  globalName: 'this.layoutTools',
  write: false,
}).outputFiles[0]!.text;

/** Calls one of the functions of ./page in the browser. */
export async function inPage<Name extends keyof Tools>(
  page: Page,
  name: Name,
  ...args: Parameters<Tools[Name]>
) {
  if (await page.evaluate('!window.layoutTools'))
    await page.evaluate(`(function () {${script}}).call(window)`);
  return page.evaluate<Awaited<ReturnType<Tools[Name]>>>(`layoutTools.${name}(...${JSON.stringify(args)})`);
}
