import type { Database, Sql } from './database';

/** A value that belongs to the account on this device alone, and is never synced. */
export interface LocalValue<T> {
  get(): Promise<T | null>;
  /** Null removes it. */
  set(value: T | null): Promise<void>;
}

export async function putLocal(sql: Sql, key: string, value: unknown): Promise<void> {
  if (value === null) await sql.runAsync('DELETE FROM local WHERE key = ?', [key]);
  else await sql.runAsync('INSERT OR REPLACE INTO local VALUES (?, ?)', [key, JSON.stringify(value)]);
}

export function localValue<T>(database: Database, key: string): LocalValue<T> {
  return {
    async get() {
      const [row] = await database.all<{ value: string }>('SELECT value FROM local WHERE key = ?', [key]);
      return row ? (JSON.parse(row.value) as T) : null;
    },
    set: (value) => database.transaction((sql) => putLocal(sql, key, value)),
  };
}

/** Whether any form has a draft that has not become a record. */
export async function hasDraft(database: Database): Promise<boolean> {
  const drafts = await database.all(
    "SELECT 1 FROM local WHERE key LIKE 'draft.%' AND value ->> 'id' NOT IN (SELECT id FROM records)",
  );
  return drafts.length > 0;
}
