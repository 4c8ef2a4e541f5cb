import { expect, test } from 'vitest';
import { openDevice } from './support/device';

const TODAY = '2027-01-12';

async function openDeviceWithEntry() {
  const device = await openDevice({ now: () => new Date(`${TODAY}T10:00`).getTime() });
  const form = { ...device.journal.entries.newForm('checkin'), mood: 4 };
  await device.journal.entries.add(form);
  await device.restart();
  return { ...device.journal, entryId: form.id };
}

test("today's entries are cached when the journal opens", async () => {
  const { prefetchCache, entries, entryId } = await openDeviceWithEntry();

  expect(prefetchCache.getResult(entries.between(TODAY, TODAY))).toMatchObject([{ id: entryId }]);
});

test('a write discards the cached results', async () => {
  const { prefetchCache, entries, entryId } = await openDeviceWithEntry();
  await entries.remove(entryId);

  expect(prefetchCache.getResult(entries.between(TODAY, TODAY))).toBeUndefined();
});
