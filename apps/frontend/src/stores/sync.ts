import { BATCH_BYTES } from '@desktide/shared/schemas/limits';
import { countEntries } from '../db/entries';
import { hasUnreadable, takeNowReadable } from '../db/inbox';
import { hasDraft } from '../db/local';
import { countUnsent, refusedRecords, requeueRefused, type Refused } from '../db/outbox';
import { exchange, readBookmark, SYNC } from '../sync/exchange';
import { createSchedule, type Schedule } from '../sync/schedule';
import type { Base, Query } from './base';

export type { Refused };

/** A batch is halved after each failure, this many times at most, to suit a slow link or a strict proxy. */
const MOST_HALVINGS = 5;

const FLUSH_MS = 10_000;

/** What only this device holds. */
export interface Unsent {
  records: number;
  draft: boolean;
}

export interface SyncStatus {
  /** Null until this device has had the whole journal once. */
  caughtUpAt: number | null;
  /** Refused records count too. */
  unsent: number;
  refused: Refused[];
  /** Some records need a newer app. */
  outdated: boolean;
}

export interface Sync extends Schedule {
  status: Query<SyncStatus>;
  entriesHere: Query<number>;
  /** A run that offers the refused records again. */
  retry(): Promise<void>;
  /** Sends what is waiting, for as long as a person would wait. */
  flush(): Promise<void>;
  unsent(): Promise<Unsent | null>;
}

export function createSync(base: Base): Sync {
  const { services, database, changes, closing } = base;
  let firstRun = true;

  const schedule = createSchedule(services, closing, async (failures) => {
    if (firstRun) {
      const taken = await database.transaction(takeNowReadable);
      changes.announce({ subjects: taken.map(({ type }) => type), toSend: false });
      firstRun = false;
    }
    await exchange(base, BATCH_BYTES / 2 ** Math.min(failures, MOST_HALVINGS));
  });

  changes.subscribe(({ toSend }) => {
    if (!toSend) return;
    changes.announce({ subjects: [SYNC], toSend: false });
    schedule.wake();
  });

  return {
    ...schedule,
    status: {
      key: SYNC,
      subjects: [SYNC],
      read: async () => ({
        caughtUpAt: (await readBookmark(database)).caughtUpAt,
        unsent: await countUnsent(database),
        refused: await refusedRecords(database),
        outdated: await hasUnreadable(database),
      }),
    },
    entriesHere: { key: 'entries here', subjects: ['entry'], read: () => countEntries(database) },
    async flush() {
      if (!services.online.get() || (await countUnsent(database)) === 0) return;
      await Promise.race([schedule.run(), new Promise((resolve) => setTimeout(resolve, FLUSH_MS))]);
    },
    async unsent() {
      const [records, draft] = await Promise.all([countUnsent(database), hasDraft(database)]);
      return records > 0 || draft ? { records, draft } : null;
    },
    async retry() {
      await database.transaction(requeueRefused);
      changes.announce({ subjects: [SYNC], toSend: false });
      await schedule.run();
    },
  };
}
