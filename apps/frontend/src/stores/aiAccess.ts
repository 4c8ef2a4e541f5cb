import { Failure } from '../platform/failure';
import type { Base } from './base';
import type { PreferenceStore } from './preferences';
import type { Sync } from './sync';

/** The preconditions that all AI requests share. */
export interface AiAccess {
  hasConsent(): Promise<boolean>;
  setConsent(aiConsent: boolean): Promise<void>;
  /** Uploads pending records, because the server builds the model's context from its own copy. */
  syncContext(): Promise<void>;
}

export function createAiAccess({ services }: Base, preferences: PreferenceStore, sync: Sync): AiAccess {
  return {
    hasConsent: async () => (await preferences.all.read()).aiConsent === true,
    setConsent: (aiConsent) => preferences.set({ aiConsent }),
    async syncContext() {
      if (!services.online.get()) throw new Failure('offline');
      await sync.run();
      // After a failed sync the model could receive an entry that the user has deleted.
      const { failure } = sync.activity.getState();
      if (failure) throw new Failure(failure);
    },
  };
}
