import { dayOf, type Day } from '@desktide/shared/rules/days';
import { searchKeys } from '@desktide/shared/rules/search';
import type { TimelineRecord } from '@desktide/shared/rules/timeline';
import { isRecordType, type Body, type RecordType } from '@desktide/shared/schemas/records';
import type { SqlValue } from '../platform/databases';
import type { Sql } from './database';

export type SyncState = 'pending' | 'synced' | 'failed';

/** One version of a record of any type, known to this app or not. A null body marks a deletion. */
export interface Version {
  id: string;
  type: string;
  updatedAt: number;
  body: object | null;
  /** From another version of the app. The body is kept whole, where no query looks. */
  unreadable?: boolean;
}

/** Where a record sits in time. It is copied out of the body into indexed columns. A day puts it on the timeline. */
interface Place {
  day?: Day | null;
  time?: number;
}

const PLACES: { [T in RecordType]?: (body: Body<T>) => Place } = {
  entry: (entry) => ({ day: entry.occurredOn, time: entry.createdAt }),
  milestone: (milestone) => ({ day: milestone.date }),
  assessment: (attempt) => ({ day: dayOf(attempt.takenAt), time: attempt.takenAt }),
  topic: (topic) => ({ day: topic.completedOn, time: topic.createdAt }),
  chatMessage: (message) => ({ time: message.createdAt }),
  docAnalysis: (analysis) => ({ time: analysis.createdAt }),
};

function rowOf({ id, type, updatedAt, body, unreadable }: Version, syncState: SyncState): SqlValue[] {
  const json = body && JSON.stringify(body);
  if (unreadable) return [id, type, updatedAt, syncState, null, 0, null, json, null];
  const place = body && isRecordType(type) ? PLACES[type]?.(body as never) : undefined;
  const keys = place?.day ? searchKeys({ type, record: body } as TimelineRecord) : null;
  return [id, type, updatedAt, syncState, place?.day ?? null, place?.time ?? 0, json, null, keys];
}

/** Stores versions over whatever is there, in one statement. Takes at most a sync batch of them. */
export async function putVersions(
  sql: Sql,
  versions: readonly Version[],
  syncState: SyncState,
): Promise<void> {
  if (versions.length === 0) return;
  const rows = versions.map((version) => rowOf(version, syncState));
  await sql.runAsync(
    `INSERT OR REPLACE INTO records (id, type, updated_at, sync_state, day, time, body, unreadable, search_keys)
     VALUES ${rows.map((row) => `(${placeholders(row)})`).join()}`,
    rows.flat(),
  );
}

export function placeholders(values: readonly unknown[]): string {
  return values.map(() => '?').join();
}
