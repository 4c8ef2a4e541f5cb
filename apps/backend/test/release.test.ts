import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { afterAll, afterEach, expect, onTestFinished, test } from 'vitest';
import { TEST_CODE, TEST_LOGINS } from '../../../dev/server/logins';
import { apiClient } from '../../../test/support/http';
import { createTestDatabase } from '../../../test/support/postgres';
import { prepareRelease, WEB_PAGE } from '../../../test/support/release';
import { layCable } from './support/cable';
import { checkIn, checkIns, pullPages, times } from './support/records';

const release = await prepareRelease();
afterEach(release.stopAll);
afterAll(release.remove);

const idsOf = (records: { id: string }[]) => records.map(({ id }) => id).sort();
const storedIds = async (url: string, token: string) =>
  idsOf((await pullPages(apiClient(url, token))).flat());

test('the release will not start without a secret, and says which setting is missing', async () => {
  await expect(release.run(['server/main.mjs'], { SECRET: '' })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^SECRET is missing: .*\n$/),
  });
});

test("the release refuses the test logins' code and a local purchase, and holds no stand-in", async () => {
  const server = await release.start();
  for (const { email } of TEST_LOGINS) {
    await server.api.send('/auth/email/request', { email, language: 'en' });
    expect((await server.api.post('/auth/email/verify', { email, code: TEST_CODE })).code).toBe('wrong_code');
  }
  await expect((await server.signIn()).buyPremium()).rejects.toThrow('billing_unavailable');

  const bundle = await readFile(join(release.folder, 'server/main.mjs'), 'utf8');
  expect(bundle.match(/desktide\.test|aiStandIn|localPurchaseCheck|^\/\/ [./]*(dev|test)\//m)).toBeNull();
});

test('a browser gets the web app at any page, while a missing file or route is a 404', async () => {
  const { url, api } = await release.start();
  const open = (path: string) => fetch(url + path, { headers: { accept: 'text/html' } });

  expect(await (await open('/')).text()).toBe(WEB_PAGE);
  expect(await (await open('/entry/1')).text()).toBe(WEB_PAGE);
  expect((await open('/_expo/static/old.js')).status).toBe(404);
  expect((await api.get('/entry/1')).code).toBe('not_found');
  expect((await api.get('/%E0%A4')).code).toBe('invalid_request');
});

test('the publish command publishes the shipped starter set to a running server', async () => {
  const { api } = await release.start();

  await release.run(['server/publish.mjs']);

  expect((await api.get('/library/weekly-review/file')).body).toMatch(/^%PDF-/);
});

test('the publish command fails and names a CONTENT_DIR that has no catalogue', async () => {
  await expect(release.run(['server/publish.mjs'], { CONTENT_DIR: 'missing' })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Nothing was published. Cannot read missing'),
  });
});

test('a sync under way finishes before the server stops', async () => {
  const server = await release.start();
  const { token } = await server.signIn();
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const upload = request(`${server.url}/sync`, { method: 'POST', headers });
  await once(upload, 'continue');

  const exit = server.stop('SIGTERM');
  await server.logged('stopping');
  const [response] = await once(
    upload.end(JSON.stringify({ cursor: null, records: [checkIn()] })),
    'response',
  );

  expect(response.resume().statusCode).toBe(200);
  expect(await exit).toBe(0);
});

test('killing the server mid-sync loses nothing acknowledged, and sending again doubles nothing', async () => {
  const first = await release.start();
  const lan = await first.signIn();
  const batches = Array.from({ length: 12 }, () => checkIns(200));
  const acknowledged: string[] = [];

  await Promise.allSettled(
    batches.map(async (batch) => {
      await lan.sync(batch);
      acknowledged.push(...idsOf(batch));
      await first.stop('SIGKILL');
    }),
  );

  const { url } = await release.start();
  const kept = new Set(await storedIds(url, lan.token));
  expect(acknowledged).not.toEqual([]);
  expect(acknowledged.filter((id) => !kept.has(id))).toEqual([]);

  for (const batch of batches) await apiClient(url, lan.token).sync(batch);
  expect(await storedIds(url, lan.token)).toEqual(idsOf(batches.flat()));
});

test('losing PostgreSQL mid-sync signs nobody out and logs no entry, and the server recovers by itself', async () => {
  const cable = await layCable(release.database.url);
  const server = await release.start({ DATABASE_URL: cable.url });
  const lan = await server.signIn();
  const [before, during] = [checkIn(), checkIn({ note: 'written in the dark' })];
  await lan.sync([before]);

  cable.cutAt(during.id);
  const logLine = server.logged('The database cannot be reached.');
  await expect(lan.sync([during])).rejects.toThrow('503 unavailable');
  await expect(lan.sync([during])).rejects.toThrow('503 unavailable');
  expect((await server.api.get('/health')).status).toBe(503);
  expect(JSON.stringify(await logLine)).not.toContain('in the dark');

  cable.mend();
  expect((await lan.sync([during])).records).toEqual([before, during]);
  expect((await server.api.get('/health')).body).toEqual({ status: 'ok' });
});

test('two processes that start together on an empty database act as one', async () => {
  const empty = await createTestDatabase();
  onTestFinished(empty.drop);
  const start = () => release.start({ DATABASE_URL: empty.url });
  const [one, two] = await Promise.all([start(), start()]);

  const asked = { email: 'lan@example.com', language: 'vi' };
  await one.api.send('/auth/email/request', asked);
  expect((await two.api.post('/auth/email/request', asked)).code).toBe('rate_limited');
  const { token } = (await two.api.post('/auth/email/verify', { ...asked, code: one.codeFor(asked.email) }))
    .body;

  const written: string[] = [];
  const devices = await times(4, async (device) => {
    const seen = new Set<string>();
    let cursor: string | null = null;
    async function round(turn: number, records: { id: string }[]) {
      const reply = await apiClient((device + turn) % 2 ? one.url : two.url, token).sync(records, cursor);
      written.push(...idsOf(records));
      for (const { id } of reply.records) seen.add(id);
      cursor = reply.cursor;
    }
    for (let turn = 0; turn < 20; turn++) await round(turn, checkIns(device === 0 ? 20 : 1));
    return { seen, round };
  });

  for (const { seen, round } of devices) {
    await round(0, []);
    expect([...seen].sort()).toEqual(written.sort());
  }
});

test('after a restore, devices send again what the backup lacks, and a deleted account stays deleted', async () => {
  const [early, late] = [checkIn(), checkIn()];
  let server = await release.start();
  const [lan, minh] = await Promise.all([server.signIn(), server.signIn()]);
  await Promise.all([lan.sync([early]), minh.sync([checkIn()])]);
  await server.stop('SIGTERM');
  const backup = await createTestDatabase(release.database.name);
  onTestFinished(backup.drop);

  server = await release.start();
  const { cursor } = await apiClient(server.url, lan.token).sync([late]);
  await apiClient(server.url, minh.token).delete('/account');

  const restored = { DATABASE_URL: backup.url };
  await release.run(['server/afterRestore.mjs', minh.user.id], restored);
  server = await release.start(restored);
  const phone = apiClient(server.url, lan.token);
  const fromTablet = checkIn();
  await phone.sync([fromTablet]);

  const notice = await phone.sync([], cursor);
  expect(notice).toMatchObject({ reset: true, records: [early, fromTablet] });
  expect(await phone.sync([early, late], notice.cursor)).not.toHaveProperty('reset');
  expect((await phone.sync()).records).toEqual([early, fromTablet, late]);
  await expect(apiClient(server.url, minh.token).sync()).rejects.toThrow('account_deleted');
});
