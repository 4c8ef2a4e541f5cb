import type { EntryText } from '@desktide/shared/rules/entryTexts';
import type { Database, Sql } from './database';

export interface ReplacedText extends EntryText {
  replacedAt: number;
}

/** They stay on this device until the entry is deleted, when a trigger removes them. */
export async function keepTexts(sql: Sql, entryId: string, texts: EntryText[], now: number): Promise<void> {
  for (const { field, text } of texts) {
    await sql.runAsync('INSERT OR REPLACE INTO replaced_texts VALUES (?, ?, ?, ?)', [
      entryId,
      field,
      // As JSON, because SQLite's drivers end a string at NUL.
      JSON.stringify(text),
      now,
    ]);
  }
}

/** Newest first. */
export async function keptTexts(database: Database, entryId: string): Promise<ReplacedText[]> {
  const rows = await database.all<ReplacedText>(
    `SELECT field, text, replaced_at AS replacedAt FROM replaced_texts
     WHERE entry_id = ? ORDER BY replaced_at DESC, rowid`,
    [entryId],
  );
  return rows.map((row) => ({ ...row, text: JSON.parse(row.text) as string }));
}
