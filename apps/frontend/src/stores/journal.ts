import { createChanges } from '../db/changes';
import { createRecords } from '../db/records';
import { createAiAccess, type AiAccess } from './aiAccess';
import { createAssessments, type Assessments } from './assessments';
import { createAssistant, type Assistant } from './assistant';
import type { Account, Base } from './base';
import { createMilestones, createSkills, type Collection } from './collection';
import { createDownloads, type Downloads } from './downloads';
import { createDocuments, type Documents } from './documents';
import { createEntries, type Entries } from './entries';
import { createExporter, type Exporter } from './exporter';
import { createInsights, type Insights } from './insights';
import { createLibrary, type Library } from './library';
import { createPlayer, type Player } from './player';
import { createPrefetchCache, type PrefetchCache } from './prefetchCache';
import { createPreferences, type PreferenceStore } from './preferences';
import { createPremium, type Premium } from './premium';
import { createReplacedTexts, type ReplacedTexts } from './replacedTexts';
import { createReminders, type Reminders } from './reminders';
import { createStuckAnalysis, type StuckAnalysis } from './stuckAnalysis';
import { createSync, type Sync } from './sync';
import { createTimeline, type Timeline } from './timeline';
import { createTopics, type Topics } from './topics';
import { createWatcher, type Watcher } from './watcher';

/** The stores of the signed-in account. */
export interface Journal {
  account: Account;
  watch: Watcher;
  prefetchCache: PrefetchCache;
  entries: Entries;
  insights: Insights;
  topics: Topics;
  assessments: Assessments;
  preferences: PreferenceStore;
  replacedTexts: ReplacedTexts;
  reminders: Reminders;
  library: Library;
  downloads: Downloads;
  player: Player;
  timeline: Timeline;
  documents: Documents;
  milestones: Collection<'milestone'>;
  skills: Collection<'skill'>;
  exporter: Exporter;
  sync: Sync;
  premium: Premium;
  aiAccess: AiAccess;
  assistant: Assistant;
  stuckAnalysis: StuckAnalysis;
  close(): Promise<void>;
}

export function createJournal(parts: Omit<Base, 'records' | 'changes' | 'closing'>): Journal {
  const { services, account, database } = parts;
  const life = new AbortController();
  const changes = createChanges();
  const records = createRecords(database, changes, services.now);
  const base: Base = { ...parts, records, changes, closing: life.signal };
  const premium = createPremium(base);
  const downloads = createDownloads(base);
  const preferences = createPreferences(base);
  const sync = createSync(base);

  return {
    account,
    watch: createWatcher(base),
    prefetchCache: createPrefetchCache(base),
    entries: createEntries(base),
    insights: createInsights(base),
    topics: createTopics(base),
    assessments: createAssessments(base),
    replacedTexts: createReplacedTexts(base),
    preferences,
    reminders: createReminders(base, preferences),
    library: createLibrary(base),
    downloads,
    player: createPlayer(base, downloads, premium),
    timeline: createTimeline(base),
    documents: createDocuments(base),
    milestones: createMilestones(base),
    skills: createSkills(base),
    exporter: createExporter(base),
    sync,
    premium,
    aiAccess: createAiAccess(base, preferences, sync),
    assistant: createAssistant(base),
    stuckAnalysis: createStuckAnalysis(base),
    close() {
      life.abort();
      return database.close();
    },
  };
}
