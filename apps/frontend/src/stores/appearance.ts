import { LANGUAGES, type Language } from '@desktide/shared/content/languages';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../platform/services';

const KEY = 'desktide.appearance';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

interface AppearanceState {
  language: Language;
  theme: (typeof THEME_CHOICES)[number];
}

/** How this device shows the app. It applies before anyone signs in. */
export interface Appearance {
  state: StoreApi<AppearanceState>;
  load(): Promise<void>;
  choose(choice: Partial<AppearanceState>): Promise<void>;
}

export function createAppearance({ vault, languages }: Services): Appearance {
  const spoken = languages.flatMap((code) => LANGUAGES.find((language) => language === code) ?? []);
  const state = createStore<AppearanceState>(() => ({ language: spoken[0] ?? 'en', theme: 'system' }));
  return {
    state,
    async load() {
      const stored = await vault.get(KEY);
      if (stored) state.setState(JSON.parse(stored) as AppearanceState);
    },
    async choose(choice) {
      state.setState(choice);
      await vault.set(KEY, JSON.stringify(state.getState()));
    },
  };
}
