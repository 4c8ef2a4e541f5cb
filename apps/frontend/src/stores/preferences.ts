import { PREFERENCE_IDS, type Preferences } from '@desktide/shared/content/preferences';
import type { Base, Query } from './base';
import { createWatcher } from './watcher';

export interface PreferenceStore {
  all: Query<Preferences>;
  set(chosen: Preferences): Promise<void>;
}

export function createPreferences(base: Base): PreferenceStore {
  const { records, appearance } = base;
  const preferences: PreferenceStore = {
    all: {
      key: 'preferences',
      subjects: ['preference'],
      read: async () =>
        (await records.list('preference')).reduce((all, { id, ...one }) => ({ ...all, ...one }), {}),
    },
    set: (chosen) =>
      records.write(
        ...(Object.keys(chosen) as (keyof Preferences)[]).map((name) => ({
          type: 'preference' as const,
          id: PREFERENCE_IDS[name],
          body: { [name]: chosen[name] },
        })),
      ),
  };

  // The account's language leads, whichever phone chose it. If that fails, the device keeps the one it has.
  const ignore = (): void => {};
  createWatcher(base)(
    preferences.all,
    ({ language }) => {
      if (language && language !== appearance.state.getState().language)
        appearance.choose({ language }).catch(ignore);
    },
    ignore,
  );
  return preferences;
}
