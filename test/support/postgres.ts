import { randomBytes } from 'node:crypto';
import { createDatabase, runSql, urlOfDatabase } from '../../dev/server/postgres';

export async function createTestDatabase() {
  const name = `desktide_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return {
    url: urlOfDatabase(name),
    drop: () => runSql(urlOfDatabase('postgres'), `drop database ${name} with (force)`),
  };
}
