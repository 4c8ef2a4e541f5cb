import { existsSync } from 'node:fs';
import { delimiter, resolve } from 'node:path';

const NAMES = process.env.CHROMIUM
  ? [process.env.CHROMIUM]
  : ['chromium', 'chromium-browser', 'google-chrome'];

const LOOPBACK_ONLY = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1';

/** Chromium otherwise starts unused renderers for every context, which take a second of processor time. */
const NO_EXTRA_RENDERERS = '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,PreloadTopChromeWebUI,SpareRendererForSitePerProcess';

/** Playwright's launch options for the machine's own Chromium. */
export function chromiumOptions() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const executablePath = NAMES.flatMap((name) => folders.map((folder) => resolve(folder, name))).find(
    existsSync,
  );
  if (!executablePath)
    throw new Error('Chromium was not found: put it on PATH, or set CHROMIUM to its path.');
  return { executablePath, args: ['--disable-gpu', LOOPBACK_ONLY, NO_EXTRA_RENDERERS] };
}
