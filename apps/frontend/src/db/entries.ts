import type { Day } from '@desktide/shared/rules/days';
import type { Logged } from '@desktide/shared/rules/patterns';
import type { Entry } from '@desktide/shared/schemas/records';
import type { Database } from './database';
import type { Records } from './records';

export function entriesBetween(records: Records, first: Day, last: Day): Promise<Entry[]> {
  return records.list('entry', { where: 'day BETWEEN ? AND ?', params: [first, last] });
}

export function latestReflections(records: Records, limit: number): Promise<Entry[]> {
  return records.list('entry', { where: "body ->> 'kind' = 'reflection'", limit });
}

/** Every day with an entry, oldest first. Ten years of them cross from SQLite faster as one string. */
export async function loggedDays(database: Database): Promise<Day[]> {
  const [row] = await database.all<{ days: string | null }>(
    `SELECT group_concat(day) AS days
     FROM (SELECT DISTINCT day FROM records WHERE type = 'entry' AND day IS NOT NULL ORDER BY day)`,
  );
  return row?.days?.split(',') ?? [];
}

/** Counts no further than `most`. */
export async function countLoggedDays(database: Database, most: number): Promise<number> {
  const days = await database.all(
    "SELECT DISTINCT day FROM records WHERE type = 'entry' AND day IS NOT NULL LIMIT ?",
    [most],
  );
  return days.length;
}

/** Entries without their texts, newest first. */
export async function loggedBetween(database: Database, first: Day, last: Day): Promise<Logged[]> {
  const [row] = await database.all<{ entries: string }>(
    `SELECT json_group_array(
       json_object('id', id, 'occurredOn', day, 'mood', body -> 'mood', 'tags', body -> 'tags')
     ) AS entries
     FROM (SELECT * FROM records WHERE type = 'entry' AND day BETWEEN ? AND ? ORDER BY day DESC, time DESC)`,
    [first, last],
  );
  return JSON.parse(row?.entries ?? '[]') as Logged[];
}

export async function countEntries(database: Database): Promise<number> {
  const [row] = await database.all<{ count: number }>(
    "SELECT count(*) AS count FROM records WHERE type = 'entry' AND day IS NOT NULL",
  );
  return row?.count ?? 0;
}
