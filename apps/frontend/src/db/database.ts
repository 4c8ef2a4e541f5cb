import type { Databases, SqlConnection, SqlValue } from '../platform/databases';
import { Failure } from '../platform/failure';
import { MIGRATIONS } from './migrations';
import { createReadWriteLock } from './readWriteLock';

export type Sql = Omit<SqlConnection, 'closeAsync'>;

/** One account's SQLite file. Transactions are exclusive, because all statements share one connection. */
export interface Database {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Resolves once the work is committed. Inside it, use `sql` and not this database, which would wait. */
  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

export async function openDatabase(databases: Databases, name: string): Promise<Database> {
  const connection = await databases.open(name);
  const lock = createReadWriteLock();

  const database: Database = {
    all: (sql, params = []) => lock.runShared(() => connection.getAllAsync(sql, params)),
    transaction: (work) =>
      lock.runExclusive(async () => {
        try {
          await connection.execAsync('BEGIN');
          const result = await work(connection);
          await connection.execAsync('COMMIT');
          return result;
        } catch (error) {
          // On a full disk SQLite has rolled back already, and refuses to do it twice.
          await connection.execAsync('ROLLBACK').catch(() => {});
          throw error instanceof Failure ? error : new Failure('storage');
        }
      }),
    close: () => lock.runExclusive(() => connection.closeAsync()),
  };

  try {
    // Deleted text is overwritten, not left in the file's free pages.
    await connection.execAsync('PRAGMA secure_delete = ON');
    await migrate(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function migrate(database: Database): Promise<void> {
  const [row] = await database.all<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Failure('journal_too_new');
  if (version === MIGRATIONS.length) return;
  await database.transaction(async (sql) => {
    for (const step of MIGRATIONS.slice(version)) await sql.execAsync(step);
    await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
