import type { Api } from '../api/client';
import { postSync } from '../api/sync';
import type { Changes } from '../db/changes';
import type { Database } from '../db/database';
import { takeVersions } from '../db/inbox';
import { localValue, putLocal } from '../db/local';
import { markRefused, nextBatch, requeueAll } from '../db/outbox';
import { Failure } from '../platform/failure';
import type { Services } from '../platform/services';

/** The key of the bookmark, and the subject that is announced whenever sync's status changes. */
export const SYNC = 'sync';

/** How far this device has read. */
export interface Bookmark {
  cursor: string | null;
  /** When it last had all that the server holds. */
  caughtUpAt: number | null;
}

export async function readBookmark(database: Database): Promise<Bookmark> {
  return (await localValue<Bookmark>(database, SYNC).get()) ?? { cursor: null, caughtUpAt: null };
}

interface Parts {
  services: Services;
  database: Database;
  changes: Changes;
  api: Api;
  closing: AbortSignal;
}

/** Pushes and pulls, a page at a time, until neither side has more. It may be cut off at any point. */
export async function exchange(
  { services, database, changes, api, closing }: Parts,
  batchBytes: number,
): Promise<void> {
  let { cursor, caughtUpAt } = await readBookmark(database);
  let sent = await nextBatch(database, batchBytes);
  let hasMore = true;

  while (hasMore || sent.length > 0) {
    const reply = await postSync(api, { cursor, records: sent }, closing);
    const refused = new Set(reply.rejected.map(({ id }) => id));
    const returned = new Set(reply.records.map(({ id }) => id));
    // A server that ignores a push would otherwise get it again at once, for ever.
    if (sent.length > 0 && !sent.some(({ id }) => refused.has(id) || returned.has(id))) {
      throw new Failure('server_error');
    }

    ({ cursor, hasMore } = reply);
    if (!hasMore) caughtUpAt = services.now();
    // The cursor moves in the same commit as the page that it stands for.
    const taken = await database.transaction(async (sql) => {
      if (reply.reset) await requeueAll(sql);
      await markRefused(
        sql,
        sent.filter(({ id }) => refused.has(id)),
      );
      await putLocal(sql, SYNC, { cursor, caughtUpAt } satisfies Bookmark);
      return takeVersions(sql, reply.records, services.now());
    });
    changes.announce({ subjects: [SYNC, ...new Set(taken.map(({ type }) => type))], toSend: false });
    sent = await nextBatch(database, batchBytes);
  }
}
