import { createRequire } from 'node:module';
import type * as i18n from '@desktide/frontend/i18n/index';
import type { Language } from '@desktide/shared/content/languages';

// Playwright loads the app's files as CommonJS, and `import` would not find their names.
const { createI18n }: typeof i18n = createRequire(import.meta.url)('@desktide/frontend/i18n/index');

/** The app's own `t`. */
export const translator = (language: Language) => createI18n(language).t;
