import type { Database } from './database';
import { localValue, type LocalValue } from './local';

const KEY_PREFIX = 'download.';

export interface DownloadRecord {
  fileKey: string;
  /** Relative to the account's `FileStore`. */
  path: string;
  fileName: string;
  mimeType: string;
  bytes: number;
}

export function selectDownload(database: Database, fileKey: string): LocalValue<DownloadRecord> {
  return localValue(database, KEY_PREFIX + fileKey);
}

export async function listDownloads(database: Database): Promise<DownloadRecord[]> {
  const rows = await database.all<{ value: string }>('SELECT value FROM local WHERE key LIKE ?', [
    `${KEY_PREFIX}%`,
  ]);
  return rows.map((row) => JSON.parse(row.value) as DownloadRecord);
}

export async function deleteAllDownloads(database: Database): Promise<void> {
  await database.transaction((sql) => sql.runAsync('DELETE FROM local WHERE key LIKE ?', [`${KEY_PREFIX}%`]));
}
