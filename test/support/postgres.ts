import { randomBytes } from 'node:crypto';
import { withConnection } from '@desktide/backend/core/database';
import { urlOfDatabase } from '../../dev/server/postgres';

async function run(statement: string) {
  await withConnection(urlOfDatabase('postgres'), (client) => client.query(statement));
}

/** An empty database, or a copy of one that nobody is connected to. */
export async function createTestDatabase(original = 'template0') {
  const name = `desktide_test_${randomBytes(6).toString('hex')}`;
  await run(`create database ${name} template ${original} encoding 'UTF8'`);
  return { name, url: urlOfDatabase(name), drop: () => run(`drop database ${name} with (force)`) };
}
