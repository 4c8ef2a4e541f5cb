import { BATCH_BYTES } from '@desktide/shared/schemas/limits';
import { hasUnreadable, takeNowReadable } from '../db/inbox';
import { countUnsent, refusedRecords, requeueRefused, type Refused } from '../db/outbox';
import { exchange, readBookmark, SYNC } from '../sync/exchange';
import { createSchedule, type Schedule } from '../sync/schedule';
import type { Base, Query } from './base';

export type { Refused };

/** A batch is halved after each failure, this many times at most, to suit a slow link or a strict proxy. */
const MOST_HALVINGS = 5;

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
  /** A run that offers the refused records again. */
  retry(): Promise<void>;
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
    async retry() {
      await database.transaction(requeueRefused);
      changes.announce({ subjects: [SYNC], toSend: false });
      await schedule.run();
    },
  };
}
