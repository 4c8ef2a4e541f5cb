import { BATCH_BYTES, BATCH_RECORDS } from '@desktide/shared/schemas/limits';
import type { SyncRecord } from '@desktide/shared/schemas/sync';
import { and, eq, gt, lte, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../core/database';
import { records } from '../../models/records';

/** Room for the server's copies of a push, which may be far larger than the versions pushed. */
const COPIES_BYTES = 4 * BATCH_BYTES;

export interface Change {
  record: SyncRecord;
  seq: number;
  /** Whether another change follows this one. */
  more: boolean;
}

/**
 * Stores each version that is later than the server's. Taking sequence numbers locks the user's row until the
 * commit, so changes become visible in the order of their numbers, and no cursor steps over one.
 */
export async function storeLater(db: Database, userId: string, versions: SyncRecord[]): Promise<void> {
  const texts = versions.map((version) => JSON.stringify(version));
  await db.execute(sql`
    with owner as (
      update users set last_seq = last_seq + ${texts.length} where id = ${userId}
      returning id, last_seq - ${texts.length} as base
    )
    insert into records (user_id, id, type, updated_at, body, bytes, seq)
    select owner.id, pushed.id, type, updated_at, body, bytes, base + place
    from owner, rows from (
      jsonb_to_recordset(${`[${texts.join()}]`}) as (id uuid, type text, "updatedAt" bigint, body jsonb),
      unnest(${sql.param(texts.map((text) => Buffer.byteLength(text)))}::int[])
    ) with ordinality as pushed (id, type, updated_at, body, bytes, place)
    on conflict (user_id, id) do update
    set (type, updated_at, body, bytes, seq) =
      (excluded.type, excluded.updated_at, excluded.body, excluded.bytes, excluded.seq)
    where excluded.updated_at > records.updated_at`);
}

/** The user's records that match, in the order of their changes, as far as they fit. */
function readPage(db: Database, userId: string, matching: SQL, mostBytes: number): Promise<Change[]> {
  const inOrder = sql`over (order by ${records.seq} rows unbounded preceding)`;
  const page = db
    .select({
      id: records.id,
      type: records.type,
      updatedAt: records.updatedAt,
      body: records.body,
      seq: records.seq,
      more: sql<boolean>`lead(true, 1, false) ${inOrder}`.as('more'),
      bytesSoFar: sql<number>`sum(${records.bytes}) ${inOrder}`.as('bytes_so_far'),
    })
    .from(records)
    .where(and(eq(records.userId, userId), matching))
    .orderBy(records.seq)
    .limit(BATCH_RECORDS)
    .as('page');
  const { id, type, updatedAt, body, seq, more, bytesSoFar } = page;
  return db
    .select({ record: { id, type, updatedAt, body }, seq, more })
    .from(page)
    .where(lte(bytesSoFar, mostBytes))
    .orderBy(seq);
}

export function readChanges(db: Database, userId: string, after: number): Promise<Change[]> {
  return readPage(db, userId, gt(records.seq, after), BATCH_BYTES);
}

export function readCopies(db: Database, userId: string, ids: string[]): Promise<Change[]> {
  return readPage(db, userId, sql`${records.id} = any(${sql.param(ids)})`, COPIES_BYTES);
}
