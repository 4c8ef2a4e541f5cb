import { defineConfig } from '@playwright/test';
import checks, { sceneProjects } from '../../playwright.config.mjs';

export default defineConfig({
  ...checks,
  projects: sceneProjects('screens', { pictures: true, deviceScaleFactor: 2 }),
});
