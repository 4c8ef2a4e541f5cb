import { BATCH_RECORDS } from '@desktide/shared/schemas/limits';
import type { SyncRecord } from '@desktide/shared/schemas/sync';
import type { Database, Sql } from './database';

/** SQLite uses the partial index only when a query repeats its condition. */
const UNSENT = "sync_state <> 'synced'";

/** The pending records that fit in `bytes`, and always at least one. */
export async function nextBatch(database: Database, bytes: number): Promise<SyncRecord[]> {
  const rows = await database.all<Omit<SyncRecord, 'body'> & { json: string }>(
    `SELECT id, type, updatedAt, json FROM (
       SELECT *, row_number() OVER soFar AS place, sum(length(CAST(json AS BLOB))) OVER soFar AS bytes
       FROM (
         SELECT id, type, updated_at AS updatedAt, coalesce(body, unreadable, 'null') AS json
         FROM records WHERE ${UNSENT} AND sync_state = 'pending' LIMIT ?
       )
       WINDOW soFar AS (ROWS UNBOUNDED PRECEDING)
     ) WHERE place = 1 OR bytes <= ?`,
    [BATCH_RECORDS, bytes],
  );
  return rows.map(({ json, ...row }) => ({ ...row, body: JSON.parse(json) as SyncRecord['body'] }));
}

/** Only the version that was sent is marked: an edit made since then gets its own chance. */
export async function markRefused(sql: Sql, versions: SyncRecord[]): Promise<void> {
  for (const { id, updatedAt } of versions) {
    await sql.runAsync("UPDATE records SET sync_state = 'failed' WHERE id = ? AND updated_at = ?", [
      id,
      updatedAt,
    ]);
  }
}

export async function requeueRefused(sql: Sql): Promise<void> {
  await sql.runAsync(`UPDATE records SET sync_state = 'pending' WHERE ${UNSENT}`, []);
}

export async function requeueAll(sql: Sql): Promise<void> {
  await sql.runAsync("UPDATE records SET sync_state = 'pending'", []);
}

/** Records that the server lacks, whether they wait or were refused. */
export async function countUnsent(database: Database): Promise<number> {
  const [row] = await database.all<{ count: number }>(
    `SELECT count(*) AS count FROM records WHERE ${UNSENT}`,
  );
  return row?.count ?? 0;
}

export interface Refused {
  id: string;
  type: string;
  /** The topic of a step. */
  topicId: string | null;
}

export function refusedRecords(database: Database): Promise<Refused[]> {
  return database.all(
    `SELECT id, type, body ->> 'topicId' AS topicId FROM records
     WHERE ${UNSENT} AND sync_state = 'failed'`,
  );
}
