import { REPLIES } from '../ai/replies';
import { checkIn, daysAgo, preferenceRecords } from '../support/records';
import { clickButton, getButton, getTextbox, getVisibleText, openTab } from './controls';
import { getEntryCards } from './entryActions';
import { expect, test } from './fixtures';
import {
  clickSubscribe,
  getPaywallHeading,
  getSourceLinks,
  openAssistant,
  openTopicForm,
  sendQuestion,
  setBillingMode,
} from './premiumActions';
import { openReaderForm, previewPastedText } from './readerActions';
import { settle } from './settle';

const QUESTION = 'What stresses me most?';
const CONSENT = preferenceRecords({ aiConsent: true });

function buildEntries(entryCount: number) {
  return Array.from({ length: entryCount }, (_, index) =>
    checkIn({ occurredOn: daysAgo(index + 1), mood: 2, note: `Deadline number ${index + 1}` }),
  );
}

test('acceptance 7: an answer is based on the five entries, and each of them opens', async ({ openApp }) => {
  const entries = buildEntries(5);
  const app = await openApp({ premium: true, records: entries });
  await openAssistant(app);
  await sendQuestion(app, QUESTION);
  await clickButton(app, 'ai.consent.agree');

  await clickButton(app, 'ai.sources.link', { count: 5 });
  for (const { body } of entries) {
    await getEntryCards(app, body.note!).click();
    await expect(getButton(app, 'common.edit')).toBeVisible();
    await expect(getVisibleText(app, body.note!)).toBeVisible();
    await clickButton(app, 'common.goBack');
  }
});

test('acceptance 8: the paywall stays until a purchase succeeds, then the assistant opens', async ({
  openApp,
}) => {
  const app = await openApp();
  const alert = app.page.getByRole('alert');
  await openAssistant(app, 'Journey');
  await expect(getPaywallHeading(app)).toBeVisible();

  await clickButton(app, 'premium.restore');
  await expect(alert).toHaveText(app.t('premium.outcomes.nothingToRestore'));
  for (const [mode, messageKey] of [
    ['cancelled', 'premium.outcomes.cancelled'],
    ['failed', 'failure.purchase_failed'],
    ['expired', 'premium.outcomes.expired'],
  ] as const) {
    await setBillingMode(app, mode);
    await clickSubscribe(app);
    await expect(alert).toHaveText(app.t(messageKey));
  }

  await setBillingMode(app, '');
  await clickSubscribe(app);
  await expect(getTextbox(app, 'assistant.question')).toBeVisible();
});

test('nothing is sent to an AI route until the user consents', async ({ openApp }) => {
  const app = await openApp({ premium: true });
  const requestBodies: unknown[] = [];
  app.page.on('request', (request) => {
    if (request.url().includes('/ai/')) requestBodies.push(request.postDataJSON());
  });
  await openTopicForm(app, 'Declined');
  await clickButton(app, 'ai.steps.suggest');
  await clickButton(app, 'ai.consent.decline');

  await getTextbox(app, 'practice.form.name').fill('Delegating');
  await clickButton(app, 'ai.steps.suggest');
  await clickButton(app, 'ai.consent.agree');

  await expect(getTextbox(app, 'practice.form.step', { step: 1 })).toHaveValue(REPLIES.en.steps[0]);
  expect(requestBodies).toEqual([{ language: 'en', topicName: 'Delegating' }]);
});

test('a question survives being offline and a 502, and Retry sends it', async ({ openApp, problems }) => {
  problems.allow(/status of 502/);
  const app = await openApp({ premium: true, records: [...CONSENT, ...buildEntries(1)] });
  const { page, context, t } = app;
  await openAssistant(app);

  await context.setOffline(true);
  await sendQuestion(app, QUESTION);
  await expect(page.getByRole('alert')).toHaveText(t('failure.offline'));

  await page.route('**/ai/chat', (route) => route.fulfill({ status: 502 }), { times: 1 });
  await Promise.all([page.waitForResponse('**/sync'), context.setOffline(false)]);
  await clickButton(app, 'common.retry');
  await expect(page.getByRole('alert')).toHaveText(t('failure.server_error'));
  await expect(getTextbox(app, 'assistant.question')).toHaveValue(QUESTION);

  await clickButton(app, 'common.retry');
  await expect(getSourceLinks(app)).toHaveCount(1);
  await expect(getTextbox(app, 'assistant.question')).toHaveValue('');
});

test('a 402 opens the paywall, and a purchase resumes the request', async ({ openApp, problems }) => {
  problems.allow(/status of 402/);
  const app = await openApp({ records: [...CONSENT, ...buildEntries(1)] });
  await openAssistant(app);
  const proofRequest = app.page.waitForRequest('**/billing/proof');
  await clickSubscribe(app);
  await getTextbox(app, 'assistant.question').waitFor();

  // A refund that the server knows about and the device's cache does not.
  const { proof } = (await proofRequest).postDataJSON();
  await app.account.send('/billing/proof', { proof: proof.replace(/\d+$/, '0') });
  await setBillingMode(app, 'expired');
  await sendQuestion(app, QUESTION);
  await expect(getPaywallHeading(app)).toBeVisible();

  await setBillingMode(app, '');
  await clickSubscribe(app);
  await expect(getSourceLinks(app)).toHaveCount(1);
});

test('an action from the analysis becomes one topic, however often it is tapped', async ({ openApp }) => {
  const [action] = REPLIES.en.actions;
  const app = await openApp({ premium: true, records: [...CONSENT, ...buildEntries(3)] });
  await openTab(app, 'Insights');
  await settle(app.page);
  await clickButton(app, 'stuck.title');

  await getButton(app, 'practice.start').first().click();
  await expect(app.page.getByRole('checkbox')).toHaveCount(action.steps.length);
  await clickButton(app, 'common.goBack');
  await clickButton(app, 'practice.resume');
  await app.page.getByRole('checkbox').first().waitFor();
  await clickButton(app, 'common.goBack');
  await clickButton(app, 'common.goBack');

  await openTab(app, 'Practice');
  await expect(app.page.getByRole('button', { name: action.name })).toHaveCount(1);
});

test.describe('on a server without an AI model', () => {
  async function openAppWithoutAi(openApp) {
    const app = await openApp({ premium: true, records: [...CONSENT, ...buildEntries(1)] });
    const json = { error: { code: 'ai_unavailable', message: 'No AI model is connected to this server.' } };
    await app.page.route('**/ai/*', (route) => route.fulfill({ status: 501, json }));
    return app;
  }

  const REQUEST_ACTIONS = {
    async assistant(app) {
      await openAssistant(app);
      await sendQuestion(app, QUESTION);
    },
    async analysis(app) {
      await openTab(app, 'Insights');
      await settle(app.page);
      await clickButton(app, 'stuck.title');
    },
    async reader(app) {
      await openReaderForm(app);
      await previewPastedText(app, 'Account executive since 2019');
      await clickButton(app, 'reader.preview.send');
    },
  };

  for (const [feature, sendRequest] of Object.entries(REQUEST_ACTIONS)) {
    test(`the ${feature} offers no Retry`, async ({ openApp, problems }) => {
      problems.allow(/status of 501/);
      const app = await openAppWithoutAi(openApp);
      await sendRequest(app);

      await expect(app.page.getByRole('alert')).toHaveText(app.t('failure.ai_unavailable'));
      await expect(getButton(app, 'common.retry')).toBeHidden();
    });
  }
});
