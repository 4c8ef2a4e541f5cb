import { HOUR, MINUTE } from '@desktide/backend/core/durations';
import { expect, test } from 'vitest';
import { sharedServer } from '../../apps/backend/test/support/servers';
import { createI18n } from '../../apps/frontend/src/i18n';
import { formatsFor } from '../../apps/frontend/src/i18n/formats';
import { checkIn, daysAgo, TODAY } from '../support/records';
import { createTestAccount } from './support/account';
import { syncInOrder } from './support/device';
import { NETWORK_FAULTS } from './support/proxy';

const server = await sharedServer();
const NOW_MS = Date.parse(`${TODAY}T10:00`);

/** Two synced devices that hold one entry with the note `v1`. Device B's clock leads by `clockOffsetMs`. */
async function createSharedEntry(clockOffsetMs = MINUTE) {
  const account = await createTestAccount(server);
  const deviceA = await account.openDevice({ now: () => NOW_MS });
  const deviceB = await account.openDevice({ now: () => NOW_MS + clockOffsetMs });
  const id = await deviceA.addEntry('v1');
  await syncInOrder(deviceA, deviceB);
  return { account, deviceA, deviceB, id };
}

/** Both devices edit the entry offline, and device B's edit wins. */
async function createResolvedConflict() {
  const fixture = await createSharedEntry();
  const { deviceA, deviceB, id } = fixture;
  await deviceA.editEntry(id, 'From A');
  await deviceB.editEntry(id, 'From B');
  await syncInOrder(deviceB, deviceA);
  return fixture;
}

test('an offline deletion survives a restart and reaches the other device', async () => {
  const { deviceA, deviceB, id } = await createSharedEntry();
  await deviceA.journal.entries.remove(id);
  await deviceA.restart();
  await syncInOrder(deviceB, deviceA, deviceB);

  expect(await deviceA.readRecord(id)).toMatchObject({ body: null, syncState: 'synced' });
  expect(await deviceB.readRecord(id)).toMatchObject({ body: null, syncState: 'synced' });
});

test('an entry deleted on another device no longer counts towards a pattern', async () => {
  const { account, deviceA, deviceB } = await createSharedEntry();
  const entries = [1, 2, 3, 4, 5, 6, 7].map((age) =>
    checkIn({ occurredOn: daysAgo(age), tags: ['deadline-pressure'] }),
  );
  await account.api.sync(entries);
  await syncInOrder(deviceA, deviceB);
  await deviceA.journal.entries.remove(entries[0].id);
  await syncInOrder(deviceB, deviceA, deviceB);

  const { patterns } = await deviceB.journal.insights.findings(TODAY).read();
  expect(patterns).toMatchObject([{ tag: 'deadline-pressure', count: entries.length - 1 }]);
});

test('an entry deleted on another device is left out of the export', async () => {
  const { deviceA, deviceB, id } = await createSharedEntry();
  await deviceA.addEntry('Not deleted');
  await deviceA.journal.entries.remove(id);
  await syncInOrder(deviceB, deviceA, deviceB);

  const voice = { t: createI18n('en').t, formats: formatsFor('en') };
  const document = await deviceB.journal.exporter
    .queryDocument({ purpose: 'everything', first: TODAY, last: TODAY }, voice)
    .read();
  expect(JSON.stringify(document)).toContain('Not deleted');
  expect(JSON.stringify(document)).not.toContain('v1');
});

test('an edit wins over its parent version on a device whose clock is two hours slow', async () => {
  const { deviceA, deviceB, id } = await createSharedEntry(5 * MINUTE - 2 * HOUR);
  await deviceB.editEntry(id, 'v2');
  await syncInOrder(deviceB, deviceA);

  expect((await deviceA.readEntry(id)).note).toBe('v2');
  expect((await deviceB.readEntry(id)).note).toBe('v2');
});

test('an edit made while a response is in flight stays pending until it is sent', async () => {
  const { account, deviceA, id } = await createSharedEntry();
  await deviceA.editEntry(id, 'v2');
  await deviceA.runSync(
    (forwardRequest) => forwardRequest().finally(() => deviceA.editEntry(id, 'v3')),
    NETWORK_FAULTS['a dropped request'],
  );
  expect(await deviceA.readRecord(id)).toMatchObject({ body: { note: 'v3' }, syncState: 'pending' });

  await syncInOrder(deviceA);
  expect(await account.fetchRecords()).toMatchObject([{ body: { note: 'v3' } }]);
});

test('the device whose edit loses a conflict retains the replaced text', async () => {
  const { deviceA, id } = await createResolvedConflict();

  expect((await deviceA.readEntry(id)).note).toBe('From B');
  expect(await deviceA.readReplacedTexts(id)).toEqual(['From A']);
});

test('restoring a replaced text retains the text that it replaces', async () => {
  const { deviceA, id } = await createResolvedConflict();
  await deviceA.journal.replacedTexts.restore(id, { field: 'note', text: 'From A' });

  expect((await deviceA.readEntry(id)).note).toBe('From A');
  expect(await deviceA.readReplacedTexts(id)).toEqual(['From B']);
});

test('deleting an entry on another device erases its replaced texts', async () => {
  const { deviceA, deviceB, id } = await createResolvedConflict();
  await deviceB.journal.entries.remove(id);
  await syncInOrder(deviceB, deviceA);

  expect(await deviceA.services.databases.connection.getAllAsync('SELECT * FROM replaced_texts')).toEqual([]);
});

test('a language set on one device and a reminder time set on another both survive', async () => {
  const { deviceA, deviceB } = await createSharedEntry();
  await deviceA.journal.preferences.set({ language: 'vi' });
  await deviceB.journal.preferences.set({ reminderTime: '19:30' });
  await syncInOrder(deviceA, deviceB, deviceA);

  const expected = { language: 'vi', reminderTime: '19:30' };
  expect(await deviceA.journal.preferences.all.read()).toEqual(expected);
  expect(await deviceB.journal.preferences.all.read()).toEqual(expected);
});
