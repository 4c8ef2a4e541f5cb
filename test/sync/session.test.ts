import { readdirSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { sharedServer } from '../../apps/backend/test/support/servers';
import { apiClient } from '../support/http';
import { createTestAccount } from './support/account';
import { syncInOrder, waitUntil, type SyncDevice } from './support/device';
import { NETWORK_FAULTS } from './support/proxy';

const server = await sharedServer();
const NOTES = ['First', 'Second', 'Third'];
const DRAFT = { id: crypto.randomUUID(), note: 'Unfinished' };

const acceptSignOut = async () => true;
const listDatabaseFiles = (device: SyncDevice) => readdirSync(device.services.databases.folder);

async function openDeviceWithPendingEntries() {
  const account = await createTestAccount(server);
  const device = await account.openDevice();
  for (const note of NOTES) await device.addEntry(note);
  return { account, device, deviceApi: apiClient(server.url, device.session.token) };
}

async function openDeviceWithUnsentWork() {
  const fixture = await openDeviceWithPendingEntries();
  await fixture.device.journal.entries.noteDraft.keep(DRAFT);
  return fixture;
}

async function expectUnsentWorkIntact(device: SyncDevice) {
  expect((await device.readRecords()).map(({ body }) => body.note).sort()).toEqual(NOTES);
  expect(await device.journal.entries.noteDraft.load()).toEqual(DRAFT);
}

test('a 401 ends the session and preserves unsent work for the next sign-in', async () => {
  const { account, device, deviceApi } = await openDeviceWithUnsentWork();
  await deviceApi.post('/auth/sign-out');
  await device.runSync();
  await device.waitForSignOut();

  await device.app.session.begin(await account.createSession());
  await expectUnsentWorkIntact(device);
});

test('an offline sign-out warns of pending entries and the draft', async () => {
  const { device } = await openDeviceWithUnsentWork();
  const confirmSignOut = vi.fn(acceptSignOut);
  await device.app.session.signOut(confirmSignOut);

  expect(confirmSignOut).toHaveBeenCalledWith({ records: NOTES.length, draft: true });
});

test("another account on the same device neither sees nor uploads the first account's work", async () => {
  const { device } = await openDeviceWithUnsentWork();
  const otherAccount = await createTestAccount(server);
  await device.app.session.signOut(acceptSignOut);
  await device.app.session.begin(await otherAccount.createSession());
  await syncInOrder(device);

  expect(await device.readRecords()).toEqual([]);
  expect(await device.journal.entries.noteDraft.load()).toBeNull();
  expect(await otherAccount.fetchRecords()).toEqual([]);
});

test('unsent work returns to its owner after another account has used the device', async () => {
  const { account, device } = await openDeviceWithUnsentWork();
  for (const nextAccount of [await createTestAccount(server), account]) {
    await device.app.session.signOut(acceptSignOut);
    await device.app.session.begin(await nextAccount.createSession());
  }

  await expectUnsentWorkIntact(device);
});

test('signing out of a fully synced journal removes its database file', async () => {
  const { device } = await openDeviceWithPendingEntries();
  await syncInOrder(device);
  await device.app.session.signOut(acceptSignOut);

  expect(listDatabaseFiles(device)).toEqual([]);
});

test('signing out revokes the token on the server', async () => {
  const { device, deviceApi } = await openDeviceWithPendingEntries();
  await device.app.session.signOut(acceptSignOut);

  const errorCode = await waitUntil(
    async () => (await deviceApi.post('/sync', { cursor: null, records: [] })).code,
  );
  expect(errorCode).toBe('unauthorized');
});

test('a sign-out whose final sync gets a 401 completes without a confirmation', async () => {
  const { device, deviceApi } = await openDeviceWithPendingEntries();
  await deviceApi.post('/auth/sign-out');
  const confirmSignOut = vi.fn(acceptSignOut);
  device.services.online.set(true);
  await device.app.session.signOut(confirmSignOut);

  await device.waitForSignOut();
  expect(confirmSignOut).not.toHaveBeenCalled();
});

test('deleting the account removes the database file', async () => {
  const { device } = await openDeviceWithUnsentWork();
  await device.app.session.deleteAccount();

  expect(listDatabaseFiles(device)).toEqual([]);
});

test('a device removes its database file at its first sync after the account was deleted', async () => {
  const { account, device } = await openDeviceWithUnsentWork();
  await account.api.delete('/account');
  await device.runSync();
  await device.waitForSignOut();

  expect(listDatabaseFiles(device)).toEqual([]);
});

test("a captive portal's 200 is not mistaken for a completed account deletion", async () => {
  const { device } = await openDeviceWithUnsentWork();
  device.proxy.interceptors.push(NETWORK_FAULTS['a captive portal']);

  await expect(device.app.session.deleteAccount()).rejects.toMatchObject({ code: 'server_error' });
  await expectUnsentWorkIntact(device);
});
