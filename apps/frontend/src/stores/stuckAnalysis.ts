import { dayOf } from '@desktide/shared/rules/days';
import type { InsightsReply } from '@desktide/shared/schemas/ai';
import { postInsights } from '../api/ai';
import { localValue } from '../db/local';
import type { Base, Query } from './base';

const KEY = 'stuckAnalysis';

export type SavedAnalysis = InsightsReply & { createdAt: number };

/** The "Where am I stuck" analysis. Only the latest one is saved, on this device. */
export interface StuckAnalysis {
  latest: Query<SavedAnalysis | null>;
  /** Resolves with false, and keeps the saved analysis, when there were no entries to analyse. */
  analyzeEntries(): Promise<boolean>;
}

export function createStuckAnalysis({ services, appearance, database, changes, api }: Base): StuckAnalysis {
  const saved = localValue<SavedAnalysis>(database, KEY);
  return {
    latest: { key: KEY, subjects: [KEY], read: saved.get },
    async analyzeEntries() {
      const createdAt = services.now();
      const { language } = appearance.state.getState();
      const reply = await postInsights(api, { language, today: dayOf(createdAt) });
      if (reply.sourceEntryIds.length === 0 && reply.actions.length === 0) return false;
      await saved.set({ ...reply, createdAt });
      changes.announce({ subjects: [KEY], toSend: false });
      return true;
    },
  };
}
