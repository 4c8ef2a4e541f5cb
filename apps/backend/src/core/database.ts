import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { shippedFolder } from '../paths';
import { SECOND } from './durations';
import type { Logger } from './log';

export type Database = NodePgDatabase & { $client: pg.Pool };

const CONNECT_TIMEOUT = 8 * SECOND;

/** Does a job on a connection of its own. */
export async function withConnection<T>(url: string, job: (client: pg.Client) => Promise<T>): Promise<T> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT });
  await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    const where = `${client.host}:${client.port}`;
    throw new Error(`Cannot use PostgreSQL at ${where} (${message || code}): start it, or set DATABASE_URL.`);
  });
  return job(client).finally(() => client.end());
}

function applyMigrations(url: string): Promise<void> {
  return withConnection(url, async (client) => {
    // Processes that start together take turns. The lock ends with the connection.
    await client.query(`select pg_advisory_lock(hashtext('desktide migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: shippedFolder('migrations') });
  });
}

/** Brings the schema up to date and opens a pool, which replaces lost connections by itself. */
export async function openDatabase(url: string, log: Logger): Promise<Database> {
  await applyMigrations(url);
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
    query_timeout: 30 * SECOND,
  });
  pool.on('error', (error) => log.warn({ error }, 'database connection lost'));
  return drizzle(pool);
}

/** The SQLSTATE with which PostgreSQL refused a query. */
export function sqlStateOf(error: unknown): string | undefined {
  return error instanceof Error && error.cause instanceof pg.DatabaseError ? error.cause.code : undefined;
}

/** Whether a query failed with no answer, or because PostgreSQL is cut off (08), full (53) or stopping (57). */
export function isDatabaseAway(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  const state = sqlStateOf(error);
  return state === undefined || /^(08|53|57)/.test(state);
}
