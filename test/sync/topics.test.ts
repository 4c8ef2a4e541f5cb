import { expect, test } from 'vitest';
import { sharedServer } from '../../apps/backend/test/support/servers';
import { TODAY, topic, topicStep } from '../support/records';
import { createTestAccount } from './support/account';
import { syncInOrder } from './support/device';

const server = await sharedServer();

/** Returns the topic stores of two devices on one account. */
async function openTopicStores() {
  const account = await createTestAccount(server);
  let nowMs = Date.parse(`${TODAY}T09:00`);
  const services = { now: () => (nowMs += 1000) };
  const deviceA = await account.openDevice(services);
  const deviceB = await account.openDevice(services);
  return {
    account,
    topicsA: deviceA.journal.topics,
    topicsB: deviceB.journal.topics,
    syncDevices: () => syncInOrder(deviceA, deviceB, deviceA, deviceB, deviceA),
  };
}

async function createSharedTopic(steps: string[]) {
  const stores = await openTopicStores();
  const id = await stores.topicsA.create({ name: 'Listening', source: 'manual', steps });
  await stores.syncDevices();
  return { ...stores, id, original: await stores.topicsB.byId(id).read() };
}

test('the last two steps, ticked on different devices, finish the topic on the later day', async () => {
  const { account, topicsA, topicsB, syncDevices, id, original } = await createSharedTopic(['One', 'Two']);
  await topicsA.markStep(original.steps[0], '2027-01-11');
  await topicsB.markStep(original.steps[1], '2027-01-10');
  await syncDevices();

  const expected = { status: 'done', completedOn: '2027-01-11' };
  expect(await topicsA.byId(id).read()).toMatchObject(expected);
  expect(await topicsB.byId(id).read()).toMatchObject(expected);
  expect((await account.fetchRecords()).find((record) => record.id === id)?.body).toMatchObject(expected);
});

test('a step added on one device reopens the topic that the other finished', async () => {
  const { topicsA, topicsB, syncDevices, id, original } = await createSharedTopic(['One']);
  const steps = [...original.steps, { id: crypto.randomUUID(), text: 'Two' }];
  await topicsA.save({ ...original, name: 'Hearing people out', steps }, original);
  await topicsB.markStep(original.steps[0], TODAY);
  await syncDevices();

  const expected = { name: 'Hearing people out', status: 'active' };
  expect(await topicsA.byId(id).read()).toMatchObject(expected);
  expect(await topicsB.byId(id).read()).toMatchObject(expected);
});

test('finishing a topic does not revive it after another device deleted it', async () => {
  const { topicsA, topicsB, syncDevices, id, original } = await createSharedTopic(['One']);
  await topicsA.remove(id);
  await topicsB.markStep(original.steps[0], TODAY);
  await syncDevices();

  expect(await topicsA.all.read()).toEqual([]);
  expect(await topicsB.all.read()).toEqual([]);
});

test('ticks from another device survive an edit that removes and reorders steps', async () => {
  const { topicsA, topicsB, syncDevices, id, original } = await createSharedTopic(['A', 'B', 'C', 'D']);
  const [, second, third, fourth] = original.steps;
  await topicsB.markStep(second, TODAY);
  await syncDevices();
  await topicsB.markStep(fourth, TODAY);
  await topicsA.save({ ...original, steps: [third, second, fourth] }, original);
  await syncDevices();

  expect((await topicsB.byId(id).read()).steps).toMatchObject([
    { text: 'C', doneAt: null },
    { text: 'B', doneAt: expect.any(Number) },
    { text: 'D', doneAt: expect.any(Number) },
  ]);
});

test.each(['topicStep', 'topic'])(
  'a finished topic stays finished when its %s arrives first',
  async (type) => {
    const { account, topicsA, syncDevices } = await openTopicStores();
    const finishedTopic = topic({ status: 'done', completedOn: TODAY });
    const step = topicStep({ topicId: finishedTopic.id, doneAt: finishedTopic.updatedAt });
    await account.api.sync([step, finishedTopic].filter((record) => record.type === type));
    await syncDevices();
    await account.api.sync([step, finishedTopic]);
    await syncDevices();

    expect(await topicsA.all.read()).toMatchObject([{ ...finishedTopic.body, steps: [step.body] }]);
  },
);
