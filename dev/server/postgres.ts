import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { withConnection } from '@desktide/backend/core/database';

const ENV_FILE = new URL('../../.env', import.meta.url);

/** Of `.env` only this is read: the rest of it is for the release. */
export const DATABASE_URL =
  process.env.DATABASE_URL ||
  (existsSync(ENV_FILE) && (parseEnv(readFileSync(ENV_FILE, 'utf8')) as NodeJS.ProcessEnv).DATABASE_URL) ||
  'postgres://postgres:postgres@localhost:5432/desktide';

/** The address of another database on the same server. */
export function urlOfDatabase(name: string): string {
  return Object.assign(new URL(DATABASE_URL), { pathname: name }).href;
}

export function createDatabaseIfMissing(name: string): Promise<void> {
  return withConnection(urlOfDatabase('postgres'), async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await client.query(`create database ${client.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  });
}
