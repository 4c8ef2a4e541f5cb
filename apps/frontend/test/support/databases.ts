import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sqlite from 'node-sqlite3-wasm';

/**
 * Real SQLite files behind expo-sqlite's interface, which itself runs only on a device or in a browser.
 * Set `before` to delay or fail a statement.
 */
export function fileDatabases() {
  const folder = mkdtempSync(join(tmpdir(), 'desktide-'));
  const databases = {
    folder,
    /** The one opened last. */
    connection: null,
    before: async (_sql) => {},
    async open(name) {
      const db = new sqlite.Database(join(folder, name));
      const via = (run) => async (sql, params?) => {
        await databases.before(sql);
        return run(sql, params);
      };
      databases.connection = {
        execAsync: via((sql) => db.exec(sql)),
        runAsync: via((sql, params) => db.run(sql, params)),
        getAllAsync: via((sql, params) => db.all(sql, params)),
        closeAsync: async () => db.close(),
      };
      return databases.connection;
    },
    remove: async (name) => rmSync(join(folder, name)),
    dispose: () => rmSync(folder, { recursive: true, force: true }),
  };
  return databases;
}
