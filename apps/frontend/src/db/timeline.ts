import type { Day } from '@desktide/shared/rules/days';
import type { Search } from '@desktide/shared/rules/search';
import type { TimelineFilter, TimelineItem } from '@desktide/shared/rules/timeline';
import type { SqlValue } from '../platform/databases';
import type { Database } from './database';

/** A part of the timeline. */
export interface TimelineView {
  filter: TimelineFilter | 'noCheckIns';
  search?: Search;
  first?: Day;
  last?: Day;
}

type Condition = [sql: string, ...params: SqlValue[]];

function filterOf({ filter }: TimelineView): Condition {
  if (filter === 'all') return ['TRUE'];
  if (filter === 'noCheckIns') return ["body ->> 'kind' IS NOT 'checkin'"];
  if (filter === 'reflection') return ["type = 'entry' AND body ->> 'kind' = 'reflection'"];
  return ['type = ?', filter];
}

/** Up to `limit` items, newest first, that come after the item `after`. */
export async function timelinePage(
  database: Database,
  view: TimelineView,
  limit: number,
  after?: TimelineItem,
): Promise<TimelineItem[]> {
  const { search = [], first = '', last = '9999-12-31' } = view;
  const conditions: Condition[] = [
    filterOf(view),
    ['day >= ?', first],
    after ? ['(day, time, id) < (?, ?, ?)', after.day, after.time, after.record.id] : ['day <= ?', last],
    ...search.map((keys): Condition => [keys.map(() => 'instr(search_keys, ?)').join(' OR '), ...keys]),
  ];
  // A page crosses from SQLite faster as one string than as rows.
  const [row] = await database.all<{ items: string }>(
    `SELECT json_group_array(
       json_object('type', type, 'day', day, 'time', time, 'record', json_set(body, '$.id', id))
     ) AS items
     FROM (SELECT id, type, day, time, body FROM records
           WHERE ${conditions.map(([sql]) => `(${sql})`).join(' AND ')}
           ORDER BY day DESC, time DESC, id DESC LIMIT ?)`,
    [...conditions.flatMap(([, ...params]) => params), limit],
  );
  return JSON.parse(row?.items ?? '[]') as TimelineItem[];
}

export async function firstTimelineDay(database: Database): Promise<Day | null> {
  const [row] = await database.all<{ day: Day }>(
    'SELECT day FROM records WHERE day IS NOT NULL ORDER BY day LIMIT 1',
  );
  return row?.day ?? null;
}
