import { textsLost } from '@desktide/shared/rules/entryTexts';
import { isRecordType, refusalOf, type Body } from '@desktide/shared/schemas/records';
import type { Database, Sql } from './database';
import { keepTexts } from './replacedTexts';
import { placeholders, putVersions, type SyncState, type Version } from './rows';

function isReadable({ type, body }: Version): boolean {
  return body === null || (isRecordType(type) && refusalOf(type, body) === null);
}

/**
 * Stores the server's versions as synced, and returns those it took. The server wins a tie; a later stamp
 * here is an edit that the server has yet to get.
 */
export async function takeVersions(sql: Sql, versions: Version[], now: number): Promise<Version[]> {
  const ids = versions.map(({ id }) => id);
  const rows = await sql.getAllAsync<{ id: string; updatedAt: number; entry: string | null }>(
    `SELECT id, updated_at AS updatedAt, iif(type = 'entry', body, NULL) AS entry
     FROM records WHERE id IN (${placeholders(ids)})`,
    ids,
  );
  const held = new Map(rows.map((row) => [row.id, row]));
  const taken = versions.filter(({ id, updatedAt }) => updatedAt >= (held.get(id)?.updatedAt ?? 0));

  for (const { id, body } of taken) {
    const entry = held.get(id)?.entry;
    if (entry && body) await keepTexts(sql, id, textsLost(JSON.parse(entry) as Body<'entry'>, body), now);
  }
  const sorted = taken.map((version) => ({ ...version, unreadable: !isReadable(version) }));
  await putVersions(sql, sorted, 'synced');
  return taken;
}

/** Brings in, and returns, the records that the app could not read before it was updated. */
export async function takeNowReadable(sql: Sql): Promise<Version[]> {
  const rows = await sql.getAllAsync<Omit<Version, 'body'> & { json: string; state: SyncState }>(
    `SELECT id, type, updated_at AS updatedAt, sync_state AS state, unreadable AS json
     FROM records WHERE unreadable IS NOT NULL`,
    [],
  );
  const readable = rows.map((row) => ({ ...row, body: JSON.parse(row.json) as object })).filter(isReadable);
  for (const version of readable) await putVersions(sql, [version], version.state);
  return readable;
}

export async function hasUnreadable(database: Database): Promise<boolean> {
  return (await database.all('SELECT 1 FROM records WHERE unreadable IS NOT NULL LIMIT 1')).length > 0;
}
