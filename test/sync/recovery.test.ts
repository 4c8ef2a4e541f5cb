import { BATCH_RECORDS } from '@desktide/shared/schemas/limits';
import { expect, test, vi } from 'vitest';
import { checkIns } from '../../apps/backend/test/support/records';
import { sharedServer } from '../../apps/backend/test/support/servers';
import { putVersions } from '../../apps/frontend/src/db/rows';
import { reflection } from '../support/records';
import { createTestAccount } from './support/account';
import { syncInOrder, waitUntil, type SyncDevice } from './support/device';
import { NETWORK_FAULTS, REJECTED_NOTE } from './support/proxy';

const server = await sharedServer();

async function openDeviceWithPendingEntry() {
  const account = await createTestAccount(server);
  const device = await account.openDevice();
  return { account, device, id: await device.addEntry('Written offline') };
}

function waitForEmptyOutbox(device: SyncDevice) {
  return waitUntil(async () => (await device.readSyncStatus()).unsent === 0);
}

test.each(Object.keys(NETWORK_FAULTS))('a record stays pending after %s', async (fault) => {
  const { device, id } = await openDeviceWithPendingEntry();

  expect(await device.runSync(NETWORK_FAULTS[fault])).not.toBeNull();
  expect(await device.readRecord(id)).toMatchObject({ syncState: 'pending' });
});

test('returning to the foreground pulls remote changes', async () => {
  const account = await createTestAccount(server);
  const device = await account.openDevice();
  device.services.inForeground.set(false);
  device.services.online.set(true);
  await syncInOrder(device);
  const [entry] = checkIns(1);
  await account.api.sync([entry]);

  device.services.inForeground.set(true);
  expect(await waitUntil(() => device.readRecord(entry.id))).toMatchObject(entry);
});

test('a failed sync is retried automatically', async () => {
  const { account, device, id } = await openDeviceWithPendingEntry();
  device.proxy.interceptors.push(NETWORK_FAULTS['status 503']);
  device.services.online.set(true);

  await waitForEmptyOutbox(device);
  expect(await account.fetchRecords()).toMatchObject([{ id }]);
});

test('a rejected record is marked failed without blocking the others', async () => {
  const { account, device, id } = await openDeviceWithPendingEntry();
  const rejectedId = await device.addEntry(REJECTED_NOTE);
  await syncInOrder(device);

  expect((await device.readSyncStatus()).refused).toMatchObject([{ id: rejectedId }]);
  expect(await account.fetchRecords()).toMatchObject([{ id }]);
});

test('editing a rejected record sends it again', async () => {
  const { device } = await openDeviceWithPendingEntry();
  const id = await device.addEntry(REJECTED_NOTE);
  await syncInOrder(device);
  await device.editEntry(id, 'Corrected');
  await syncInOrder(device);

  expect(await device.readRecord(id)).toMatchObject({ syncState: 'synced' });
});

test('batches shrink until they pass a proxy with a 100 KB body limit', async () => {
  const account = await createTestAccount(server);
  const device = await account.openDevice();
  const entries = Array.from({ length: 100 }, () => reflection({ moment: 'ệ'.repeat(1000) }));
  await putVersions(device.services.databases.connection, entries, 'pending');
  device.proxy.defaultInterceptor = (forwardRequest, body) =>
    Buffer.byteLength(body) > 100_000 ? new Response(null, { status: 413 }) : forwardRequest();

  await waitUntil(async () => (await device.runSync()) === null);
  expect(await account.fetchRecords()).toHaveLength(entries.length);
});

test('an interrupted first sync resumes at the next page', async () => {
  const account = await createTestAccount(server);
  await account.api.sync(checkIns(BATCH_RECORDS));
  await account.api.sync(checkIns(1));
  const device = await account.openDevice();
  await device.runSync((forwardRequest) => forwardRequest(), NETWORK_FAULTS['a dropped request']);
  await device.restart();
  const requestSpy = vi.spyOn(device.proxy, 'defaultInterceptor');
  await syncInOrder(device);

  expect(requestSpy).toHaveBeenCalledOnce();
  expect(await device.readRecords()).toHaveLength(BATCH_RECORDS + 1);
});
