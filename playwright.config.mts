import { join } from 'node:path';
import { LANGUAGES } from '@desktide/shared/content/languages';
import { defineConfig } from '@playwright/test';
import { ROOT } from './test/support/builds';
import { chromiumOptions } from './test/support/chromium';

// Tests work out local times in the zone that their phones are in.
process.env.TZ = 'Asia/Ho_Chi_Minh';

export function sceneProjects(name: string, options = {}) {
  return LANGUAGES.map((language) => ({
    name: `${name}-${language}`,
    testMatch: 'scenes/*.ts',
    timeout: 180_000,
    use: { language, ...options } as object,
  }));
}

export default defineConfig({
  testDir: join(ROOT, 'test/browser'),
  outputDir: join(ROOT, 'out/test-results'),
  globalSetup: join(ROOT, 'test/browser/setup.ts'),
  fullyParallel: true,
  // A worker spends part of its time waiting for frames, so three fill two cores.
  workers: 3,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: chromiumOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
  projects: [...sceneProjects('layout'), { name: 'journeys', testMatch: '*.spec.ts' }],
});
