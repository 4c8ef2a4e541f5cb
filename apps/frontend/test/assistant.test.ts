import { dayOf } from '@desktide/shared/rules/days';
import { AI_TIMEOUT_SECONDS, CHAT_HISTORY_TURNS } from '@desktide/shared/schemas/ai';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { REPLIES } from '../../../test/ai/replies';
import { aiStandIn } from '../../../test/ai/standIn';
import { checkIn } from '../../../test/support/records';
import { startTestServer } from '../../../test/support/server';
import { postSteps } from '../src/api/ai';
import { openBillingDevice } from './support/billingDevice';

const callModel = vi.fn(aiStandIn.complete);
let server;
beforeAll(async () => {
  server = await startTestServer({ ai: { complete: callModel } });
});
afterAll(() => server.close());

async function openPremiumDevice(entryCount = 2) {
  const device = await openBillingDevice(server);
  const fields = { occurredOn: dayOf(Date.now()), createdAt: Date.now() };
  const entries = Array.from({ length: entryCount }, () => checkIn(fields));
  await device.account.buyPremium();
  await device.account.sync(entries);
  await device.journal.sync.run();
  return Object.assign(device, { entryIds: entries.map(({ id }) => id) });
}

async function readMessageTexts({ assistant }) {
  return (await assistant.queryMessages(100).read()).messages.map(({ text }) => text);
}

function getLastModelData() {
  return callModel.mock.lastCall[0].data;
}

describe('chat', () => {
  test('a failed request stores no message', async () => {
    const { journal } = await openPremiumDevice();
    callModel.mockRejectedValueOnce(new Error('Model returned HTTP 500'));
    await expect(journal.assistant.askQuestion('Why?')).rejects.toThrow('ai_failed');
    expect(await readMessageTexts(journal)).toEqual([]);
  });

  test('messages keep their order when the clock moves back', async () => {
    const { journal, clock } = await openPremiumDevice();
    await journal.assistant.askQuestion('First');
    clock.offsetMs = -60_000;
    await journal.assistant.askQuestion('Second');
    expect(await readMessageTexts(journal)).toEqual(['First', REPLIES.en.chat, 'Second', expect.any(String)]);
  });

  test('the model receives only the latest turns, oldest first', async () => {
    const { journal } = await openPremiumDevice();
    for (let index = 0; index < 7; index++) await journal.assistant.askQuestion(`Question ${index}`);
    const { history } = getLastModelData();
    expect(history).toHaveLength(CHAT_HISTORY_TURNS);
    expect(history[0]).toEqual({ role: 'user', text: 'Question 1' });
  });

  test('a page holds the latest messages and reports earlier ones', async () => {
    const { journal } = await openPremiumDevice();
    await journal.assistant.askQuestion('First');
    await journal.assistant.askQuestion('Second');
    expect(await journal.assistant.queryMessages(2).read()).toMatchObject({
      messages: [{ text: 'Second' }, { role: 'assistant' }],
      hasEarlier: true,
    });
  });

  test('clearing the history clears it on a second device', async () => {
    const { journal, account } = await openPremiumDevice();
    await journal.assistant.askQuestion('Why?');
    await journal.sync.run();
    const second = await openBillingDevice(server, account);
    await second.journal.sync.run();
    expect(await readMessageTexts(second.journal)).toHaveLength(2);

    await journal.assistant.clearHistory();
    await journal.sync.run();
    await second.journal.sync.run();
    expect(await readMessageTexts(second.journal)).toEqual([]);
  });

  test('source entries omit a deleted entry', async () => {
    const { journal, entryIds } = await openPremiumDevice();
    await journal.entries.remove(entryIds[0]);
    expect(await journal.assistant.querySourceEntries(entryIds).read()).toMatchObject([{ id: entryIds[1] }]);
  });
});

describe('syncContext', () => {
  test('keeps an entry deleted offline away from the model', async () => {
    const { journal, services, entryIds } = await openPremiumDevice();
    services.online.set(false);
    await journal.entries.remove(entryIds[0]);
    // Reconnects without notifying listeners, so that only syncContext can upload the deletion.
    services.online.get = () => true;
    await journal.aiAccess.syncContext();
    await journal.assistant.askQuestion('Why?');
    expect(getLastModelData().entries).toMatchObject([{ id: entryIds[1] }]);
  });

  test('rejects while offline', async () => {
    const { journal, services } = await openPremiumDevice();
    services.online.set(false);
    await expect(journal.aiAccess.syncContext()).rejects.toThrow('offline');
  });

  test('rejects when the sync fails', async () => {
    const stoppedServer = await startTestServer();
    const { journal } = await openBillingDevice(stoppedServer);
    await journal.sync.run();
    await stoppedServer.close();
    await expect(journal.aiAccess.syncContext()).rejects.toThrow('offline');
  });
});

describe('analysis', () => {
  test('is readable after a restart', async () => {
    const device = await openPremiumDevice();
    await device.journal.stuckAnalysis.analyzeEntries();
    await device.restart();
    expect(await device.journal.stuckAnalysis.latest.read()).toMatchObject({ struggle: REPLIES.en.struggle });
  });

  test('is not replaced when there are no entries to analyse', async () => {
    const { journal, entryIds } = await openPremiumDevice(1);
    await journal.stuckAnalysis.analyzeEntries();
    await journal.entries.remove(entryIds[0]);
    await journal.sync.run();
    expect(await journal.stuckAnalysis.analyzeEntries()).toBe(false);
    expect(await journal.stuckAnalysis.latest.read()).toMatchObject({ sourceEntryIds: entryIds });
  });
});

test("suggested steps are saved after the user's own, in a topic with source ai", async () => {
  const { assistant, topics } = (await openPremiumDevice()).journal;
  const form = {
    ...topics.newForm(),
    name: 'Delegating',
    steps: [{ id: crypto.randomUUID(), text: 'Mine' }],
  };
  await topics.save(topics.addSuggestedSteps(form, await assistant.suggestSteps(form.name)));
  expect(await topics.byId(form.id).read()).toMatchObject({
    source: 'ai',
    steps: ['Mine', ...REPLIES.en.steps].map((text) => ({ text })),
  });
});

describe('an AI request', () => {
  const request = { language: 'en', topicName: 'Delegating' };

  test("outlasts the server's timeout, then fails with ai_timeout", async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const unresponsiveApi = ({ signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    const handleError = vi.fn();
    postSteps(unresponsiveApi, request).catch(handleError);

    await vi.advanceTimersByTimeAsync((AI_TIMEOUT_SECONDS + 1) * 1000);
    expect(handleError).not.toHaveBeenCalled();
    await vi.runOnlyPendingTimersAsync();
    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'ai_timeout' }));
  });

  test("rejects a captive portal's page", async () => {
    await expect(postSteps(async () => '<html>Sign in to Wi-Fi</html>', request)).rejects.toThrow(
      'server_error',
    );
  });
});
