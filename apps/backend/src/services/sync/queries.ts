import { BATCH_BYTES, BATCH_RECORDS } from '@desktide/shared/schemas/limits';
import type { SyncRecord } from '@desktide/shared/schemas/sync';
import { type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../core/database';
import type { Version } from './screen';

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
export async function storeLater(db: Database, userId: string, versions: Version[]): Promise<void> {
  const texts = versions.map(({ json }) => json);
  await db.execute(sql`
    with owner as (
      update users set last_seq = last_seq + ${texts.length} where id = ${userId}
      returning id, last_seq - ${texts.length} as base
    )
    insert into records (user_id, id, type, updated_at, body, bytes, seq)
    select owner.id, pushed.id, type, updated_at, body, bytes, base + place
    from owner, rows from (
      jsonb_to_recordset(${`[${texts.join()}]`}) as (id uuid, type text, "updatedAt" bigint, body jsonb),
      unnest(${sql.param(versions.map(({ byteCount }) => byteCount))}::int[])
    ) with ordinality as pushed (id, type, updated_at, body, bytes, place)
    on conflict (user_id, id) do update
    set (type, updated_at, body, bytes, seq) =
      (excluded.type, excluded.updated_at, excluded.body, excluded.bytes, excluded.seq)
    where excluded.updated_at > records.updated_at`);
}

/** The user's records that `choice` picks, in the order of their changes, as far as they fit. */
async function readPage(db: Database, userId: string, choice: SQL, mostBytes: number): Promise<Change[]> {
  const { rows } = await db.execute<SyncRecord & Omit<Change, 'record'>>(sql`
    select id, type, updated_at::float8 as "updatedAt", body, seq::float8, more
    from (
      select *, lead(true, 1, false) over so_far as more, sum(bytes) over so_far as bytes_so_far
      from (select * from records where user_id = ${userId} and ${choice}) as chosen
      window so_far as (order by seq rows unbounded preceding)
      order by seq limit ${BATCH_RECORDS}
    ) as page
    where bytes_so_far <= ${mostBytes}
    order by page.seq`);
  return rows.map(({ id, type, updatedAt, body, seq, more }) => ({
    record: { id, type, updatedAt, body },
    seq,
    more,
  }));
}

export function readChanges(db: Database, userId: string, after: number): Promise<Change[]> {
  // Given a plain limit, a planner that takes the journal for a short one sorts all of it for every page.
  // A limit that it cannot read makes it walk the index.
  const choice = sql`seq > ${after} order by seq limit (select ${BATCH_RECORDS + 1}::int)`;
  return readPage(db, userId, choice, BATCH_BYTES);
}

export function readCopies(db: Database, userId: string, ids: string[]): Promise<Change[]> {
  return readPage(db, userId, sql`id = any(${sql.param(ids)})`, COPIES_BYTES);
}
