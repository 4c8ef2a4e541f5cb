/** Each step takes a journal one version up. A released step is never changed: add another. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE records (
     id TEXT PRIMARY KEY,
     type TEXT NOT NULL,
     updated_at INTEGER NOT NULL,
     sync_state TEXT NOT NULL CHECK (sync_state IN ('pending', 'synced', 'failed')),
     day TEXT,
     time INTEGER,
     body TEXT -- JSON, or NULL once deleted
   );
   CREATE INDEX records_by_type ON records (type, day, time);
   CREATE INDEX records_reflections ON records (type, day, time) WHERE body ->> 'kind' = 'reflection';
   CREATE INDEX records_unsent ON records (sync_state) WHERE sync_state <> 'synced';

   CREATE TABLE local (key TEXT PRIMARY KEY, value TEXT NOT NULL);`,
];
