import { expect, test } from 'vitest';
import { apiClient } from '../../../test/support/http';
import type { TestServer } from '../../../test/support/server';
import { DAY, MINUTE } from '../src/core/durations';
import { removeExpired } from '../src/services/housekeeping';
import { checkIn, checkIns, times } from './support/records';
import { ownServer, sharedServer } from './support/servers';

const server = await sharedServer();

/** Every row of every table but the operator's `library_items`, so that a table added later is checked too. */
async function everyRow({ db: { $client: pool } }: TestServer) {
  const tables = await pool.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'library_items'`,
  );
  const rows = await Promise.all(
    tables.rows.map(
      async ({ tablename }) => (await pool.query(`select '${tablename}' as table, * from ${tablename}`)).rows,
    ),
  );
  return rows.flat();
}

test.each(['/sync', '/billing/proof', '/ai/chat', '/ai/insights', '/ai/steps', '/ai/document', '/account'])(
  '%s turns away anyone without a session',
  async (path) => {
    for (const stranger of [server.api, apiClient(server.url, 'made-up')]) {
      const reply = await (path === '/account' ? stranger.delete(path) : stranger.post(path, {}));
      expect(reply).toMatchObject({ status: 401, code: 'unauthorized' });
    }
  },
);

test('signing out ends that session and no other', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);

  expect((await phone.post('/auth/sign-out')).status).toBe(204);

  await expect(phone.sync()).rejects.toThrow('unauthorized');
  expect((await tablet.sync()).records).toEqual([]);
});

test('a session lasts while it is used, and ends after half a year in a drawer', async () => {
  const [used, forgotten] = await Promise.all([server.signIn(), server.signIn()]);
  for (let round = 0; round < 3; round++) {
    server.skipTime(179 * DAY);
    await used.sync();
  }
  await expect(forgotten.sync()).rejects.toThrow('unauthorized');
});

test('a deleted account is gone for all its devices, and signing in again gives an empty journal', async () => {
  const [phone, neighbour] = await Promise.all([server.signIn(), server.signIn()]);
  const tablet = await server.signIn(phone.email);
  const entry = checkIn();
  await Promise.all([phone.sync([entry]), neighbour.sync([entry])]);

  expect((await phone.delete('/account')).status).toBe(204);

  const again = await server.signIn(phone.email);
  await expect(tablet.sync([checkIn()])).rejects.toThrow('401 account_deleted');
  expect(again.user.id).not.toBe(phone.user.id);
  expect((await again.sync()).records).toEqual([]);
  expect((await neighbour.sync()).records).toEqual([entry]);
});

test('after deletion no table holds anything of the user, even with syncs under way', async () => {
  const own = await ownServer();
  const lan = await own.signIn();
  await lan.buyPremium();
  await lan.send('/ai/steps', { language: 'en', topicName: 'Listening' });
  await lan.send('/auth/email/request', { email: lan.email, language: 'en' });
  await lan.sync(checkIns(3));

  const replies = await times(9, (turn) =>
    turn === 4 ? lan.delete('/account') : lan.post('/sync', { cursor: null, records: checkIns(50) }),
  );

  expect(replies.filter(({ code }) => code && code !== 'account_deleted')).toEqual([]);
  const isIpCount = ({ name }: { name?: string }) => name === 'code requests' || name === 'code tries';
  expect((await everyRow(own)).filter((row) => !isIpCount(row))).toMatchObject([
    { table: 'sessions', user_id: null },
  ]);
});

test("the database holds no token, code or visitor's address, and forgets their hashes once they expire", async () => {
  const own = await ownServer();
  const { token } = await own.signIn();
  await own.api.send('/auth/email/request', { email: 'visitor@example.com', language: 'en' });
  const tablesInUse = async () => [...new Set((await everyRow(own)).map(({ table }) => table))].sort();

  const stored = JSON.stringify(await everyRow(own));
  for (const secret of [token, `"${own.codeFor('visitor@example.com')}"`, 'visitor', '127.0.0.1']) {
    expect(stored).not.toContain(secret);
  }

  await removeExpired(own.context);
  expect(await tablesInUse()).toEqual(['rate_counts', 'sessions', 'sign_in_codes', 'users']);
  own.skipTime(60 * MINUTE);
  await removeExpired(own.context);
  expect(await tablesInUse()).toEqual(['sessions', 'users']);
});
