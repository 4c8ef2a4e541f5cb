/** Each step takes a journal one version up. A released step is never changed: add another. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE records (
     id TEXT PRIMARY KEY,
     type TEXT NOT NULL,
     updated_at INTEGER NOT NULL,
     sync_state TEXT NOT NULL CHECK (sync_state IN ('pending', 'synced', 'failed')),
     day TEXT,
     time INTEGER,
     body TEXT, -- JSON, or NULL once deleted
     unreadable TEXT, -- in place of the body, when this version of the app cannot read it
     search_keys TEXT
   );
   CREATE INDEX records_by_type ON records (type, day, time);
   CREATE INDEX records_timeline ON records (day, time) WHERE day IS NOT NULL;
   CREATE INDEX records_reflections ON records (type, day, time) WHERE body ->> 'kind' = 'reflection';
   CREATE INDEX records_unsent ON records (sync_state) WHERE sync_state <> 'synced';
   CREATE INDEX records_unreadable ON records (id) WHERE unreadable IS NOT NULL;

   CREATE TABLE replaced_texts (
     entry_id TEXT NOT NULL,
     field TEXT NOT NULL,
     text TEXT NOT NULL,
     replaced_at INTEGER NOT NULL,
     PRIMARY KEY (entry_id, field, text)
   );
   CREATE TRIGGER forget_replaced_texts AFTER INSERT ON records
   WHEN new.body IS NULL AND new.unreadable IS NULL
   BEGIN DELETE FROM replaced_texts WHERE entry_id = new.id; END;

   CREATE TABLE local (key TEXT PRIMARY KEY, value TEXT NOT NULL);`,
];
