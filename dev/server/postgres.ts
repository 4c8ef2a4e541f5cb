import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import pg from 'pg';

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

/** Runs one statement on a connection of its own. */
export async function runSql(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const why = cause.message || cause.code;
    throw new Error(
      `Cannot use PostgreSQL at ${new URL(url).host} (${why}): start it, or set DATABASE_URL in .env.`,
      { cause },
    );
  });
  await client.query(statement).finally(() => client.end());
}

export function createDatabase(name: string): Promise<void> {
  const statement = `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`;
  return runSql(urlOfDatabase('postgres'), statement);
}
