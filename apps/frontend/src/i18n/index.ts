import type { Language } from '@desktide/shared/content/languages';
import { createInstance, type i18n } from 'i18next';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // Nothing is drawn as HTML, so the user's words need no escaping.
  void instance.init({ resources, lng: language, initAsync: false, interpolation: { escapeValue: false } });
  return instance;
}
