import { refusalOf, type Body, type Item, type RecordType } from '@desktide/shared/schemas/records';
import type { SqlValue } from '../platform/databases';
import { Failure } from '../platform/failure';
import type { Changes } from './changes';
import type { Database, Sql } from './database';
import { placeholders, putVersions } from './rows';

/** A record's next body, or null to delete it. */
export type Write = { [T in RecordType]: { type: T; id: string; body: Body<T> | null } }[RecordType];

export interface Records {
  get<T extends RecordType>(type: T, id: string): Promise<Item<T> | null>;
  /** True for a deleted record too. */
  everStored(id: string): Promise<boolean>;
  /** Newest first. `where` is SQL over the table's columns. */
  list<T extends RecordType>(
    type: T,
    filter?: { where?: string; params?: SqlValue[]; limit?: number },
  ): Promise<Item<T>[]>;
  /** Stores all of the writes as pending, or none. Writing an id again replaces it. */
  write(...writes: Write[]): Promise<void>;
  /**
   * Rewrites a record from its stored body, which is null if it is missing. Undefined leaves it alone.
   * A `derived` change is the app's own, and is stamped so as to lose to any edit made on another phone.
   */
  revise<T extends RecordType>(
    type: T,
    id: string,
    next: (stored: Body<T> | null) => Body<T> | undefined,
    options?: { derived: boolean },
  ): Promise<void>;
}

export interface ItemRow {
  id: string;
  body: string;
}

function itemOf<T extends RecordType>({ id, body }: ItemRow): Item<T> {
  return { ...(JSON.parse(body) as Body<T>), id };
}

export function createRecords(database: Database, changes: Changes, now: () => number): Records {
  async function store(sql: Sql, writes: Write[], time = now()): Promise<void> {
    for (const { type, body } of writes) {
      const refusal = body && refusalOf(type, body);
      if (refusal) throw new Failure(refusal);
    }
    const ids = writes.map(({ id }) => id);
    const stored = await sql.getAllAsync<{ id: string; updated_at: number }>(
      `SELECT id, updated_at FROM records WHERE id IN (${placeholders(ids)})`,
      ids,
    );
    const stamps = new Map(stored.map((row) => [row.id, row.updated_at]));
    // An edit must beat the version it was made from, even on a phone whose clock is slow.
    const stamped = writes.map((write) => ({
      ...write,
      updatedAt: Math.max(time, (stamps.get(write.id) ?? 0) + 1),
    }));
    await putVersions(sql, stamped, 'pending');
  }

  const SELECT_ONE = 'SELECT id, body FROM records WHERE id = ? AND type = ? AND body IS NOT NULL';

  return {
    async get(type, id) {
      const [row] = await database.all<ItemRow>(SELECT_ONE, [id, type]);
      return row ? itemOf<typeof type>(row) : null;
    },
    everStored: async (id) => (await database.all('SELECT 1 FROM records WHERE id = ?', [id])).length > 0,
    async list(type, { where = 'TRUE', params = [], limit = -1 } = {}) {
      const rows = await database.all<ItemRow>(
        `SELECT id, body FROM records WHERE type = ? AND body IS NOT NULL AND (${where})
         ORDER BY day DESC, time DESC LIMIT ?`,
        [type, ...params, limit],
      );
      return rows.map((row) => itemOf<typeof type>(row));
    },
    async write(...writes) {
      await database.transaction((sql) => store(sql, writes));
      changes.announce({ subjects: writes.map(({ type }) => type), toSend: true });
    },
    async revise(type, id, next, options) {
      await database.transaction(async (sql) => {
        const [row] = await sql.getAllAsync<ItemRow>(SELECT_ONE, [id, type]);
        const body = next(row ? (JSON.parse(row.body) as Body<typeof type>) : null);
        if (body) await store(sql, [{ type, id, body } as Write], options?.derived ? 0 : now());
      });
      changes.announce({ subjects: [type], toSend: true });
    },
  };
}
