import { PREFERENCE_IDS, type Preferences } from '@desktide/shared/content/preferences';
import type { Base, Query } from './base';

export interface PreferenceStore {
  all: Query<Preferences>;
  set(chosen: Preferences): Promise<void>;
}

export function createPreferences({ records }: Base): PreferenceStore {
  return {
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
}
