import { createChanges } from '../db/changes';
import { createRecords } from '../db/records';
import { createAssessments, type Assessments } from './assessments';
import type { Account, Base } from './base';
import { createEntries, type Entries } from './entries';
import { createInsights, type Insights } from './insights';
import { createPreferences, type PreferenceStore } from './preferences';
import { createReplacedTexts, type ReplacedTexts } from './replacedTexts';
import { createSync, type Sync } from './sync';
import { createTopics, type Topics } from './topics';
import { createWatcher, type Watcher } from './watcher';

/** The stores of the signed-in account. */
export interface Journal {
  account: Account;
  watch: Watcher;
  entries: Entries;
  insights: Insights;
  topics: Topics;
  assessments: Assessments;
  preferences: PreferenceStore;
  replacedTexts: ReplacedTexts;
  sync: Sync;
  close(): Promise<void>;
}

export function createJournal(parts: Omit<Base, 'records' | 'changes' | 'closing'>): Journal {
  const { services, account, database } = parts;
  const life = new AbortController();
  const changes = createChanges();
  const records = createRecords(database, changes, services.now);
  const base: Base = { ...parts, records, changes, closing: life.signal };

  return {
    account,
    watch: createWatcher(base),
    entries: createEntries(base),
    insights: createInsights(base),
    topics: createTopics(base),
    assessments: createAssessments(base),
    preferences: createPreferences(base),
    replacedTexts: createReplacedTexts(base),
    sync: createSync(base),
    close() {
      life.abort();
      return database.close();
    },
  };
}
