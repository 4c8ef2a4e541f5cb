import { groupByEach } from '@desktide/shared/rules/lists';
import type { SyncRecord } from '@desktide/shared/schemas/sync';
import { expect } from 'vitest';
import { extractMarker, type SimulationState, type Version } from './state';

export async function expectConvergence({ devices, account, rejectedRecords }: SimulationState) {
  const expected = (await account.fetchRecords()).map((record) => ({ ...record, syncState: 'synced' }));
  for (const device of devices) {
    const records = await device.readRecords();
    const accepted = records.filter(({ syncState }) => syncState !== 'failed');
    const failedIds = records.filter(({ syncState }) => syncState === 'failed').map(({ id }) => id);
    const rejectedIds = rejectedRecords.filter((record) => record.device === device).map(({ id }) => id);
    expect(accepted, 'device records equal server records').toEqual(expected);
    expect(failedIds, 'rejected records stay on their device').toEqual(rejectedIds.sort());
  }
}

async function expectConflictResolved({ id, updatedAt, body }: SyncRecord, versions: Version[]) {
  const winningMarker = extractMarker(body);
  const parentMarkers = new Set(versions.map(({ parentMarker }) => parentMarker));
  const heads = versions.filter(({ marker }) => !parentMarkers.has(marker));
  const headMarkers = heads.map(({ marker }) => marker);
  const timestamps = versions.map((version) => version.updatedAt);
  expect(headMarkers, 'no edited or deleted version is revived').toContain(winningMarker);
  expect(updatedAt, 'the highest timestamp wins').toBe(Math.max(...timestamps));

  // A deletion also erases the entry's replaced texts.
  if (headMarkers.includes(null)) return;
  for (const { marker, device } of heads.filter((head) => head.marker !== winningMarker)) {
    const replacedMarkers = (await device!.readReplacedTexts(id)).map(extractMarker);
    expect(replacedMarkers, 'a losing text stays on the device that wrote it').toContain(marker);
  }
}

export async function expectNoDataLoss({ account, versions, idsWithUnknownField }: SimulationState) {
  const records = await account.fetchRecords();
  const versionsById = groupByEach(versions, ({ id }) => [id]);
  const serverIds = records.map(({ id }) => id);
  expect(serverIds, 'every record reached the server').toEqual([...versionsById.keys()].sort());

  for (const record of records) {
    await expectConflictResolved(record, versionsById.get(record.id)!);
    if (record.body && idsWithUnknownField.has(record.id)) {
      expect(record.body, 'unknown fields are preserved').toHaveProperty('weather');
    }
  }
}

export async function expectAccountIsolation({ otherAccount, otherAccountRecords }: SimulationState) {
  const records = new Map((await otherAccount.fetchRecords()).map((record) => [record.id, record]));
  expect(records, 'the other account holds only its own records').toEqual(otherAccountRecords);
}
