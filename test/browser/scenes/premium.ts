import type { Route } from '@playwright/test';
import { sampleJournal } from '../../../dev/samples/index';
import { TODAY } from '../../support/records';
import { clickButton, getButton, getTextbox, getVisibleText, openTab } from '../controls';
import {
  clickSubscribe,
  getPaywallHeading,
  getSourceLinks,
  openAssistant,
  openTopicForm,
  sendQuestion,
  setBillingMode,
} from '../premiumActions';
import { expect, scene } from '../scene';
import { settle } from '../settle';

scene('subscribing to Premium', async ({ openApp, look }) => {
  const app = await openApp();
  const { page, context, t, language } = app;
  await openTab(app, 'Insights');
  await settle(page);
  await context.setOffline(true);
  await clickButton(app, 'stuck.title');
  await getButton(app, 'common.retry').waitFor();
  await look('paywall offline');

  await context.setOffline(false);
  await getButton(app, 'premium.restore').waitFor();
  await look('paywall');

  await setBillingMode(app, 'failed');
  await clickSubscribe(app);
  await page.getByRole('alert').waitFor();
  await look('paywall failed');

  await setBillingMode(app, '');
  await clickSubscribe(app);
  await getButton(app, 'ai.consent.agree').waitFor();
  await expect(page.getByText(t('premium.outcomes.active'))).toHaveCount(0);
  await look('consent');

  await clickButton(app, 'ai.consent.agree');
  await getVisibleText(app, t('stuck.noEntries.title')).waitFor();
  await look('analysis without entries');

  await clickButton(app, 'common.goBack');
  await openTab(app, 'Today');
  await clickButton(app, 'settings.title');
  await getVisibleText(app, t('premium.settings.manage')).waitFor();
  await look('settings');

  await clickButton(app, 'common.goBack');
  await openTopicForm(app, { en: 'Delegating', vi: 'Giao việc' }[language]);
  await clickButton(app, 'ai.steps.suggest');
  await getTextbox(app, 'practice.form.step', { step: 6 }).waitFor();
  await expect(page.getByText(t('ai.steps.added'))).toHaveCount(0);
  await look('suggested steps');
});

scene('asking the assistant until Premium expires', async ({ openApp, look, problems }) => {
  problems.allow(/status of 502/);
  const app = await openApp();
  const { page, t, language, account } = app;
  await account.sync(sampleJournal(language, TODAY));
  await openAssistant(app);
  await clickSubscribe(app);
  await getButton(app, 'assistant.starters.stress').waitFor();
  await expect(page.getByText(t('premium.outcomes.active'))).toHaveCount(0);
  await look('assistant empty');

  await clickButton(app, 'assistant.starters.stress');
  await clickButton(app, 'ai.consent.agree');
  await getSourceLinks(app).waitFor();
  const pendingRoute = new Promise<Route>((resolve) => page.route('**/ai/chat', resolve));
  await sendQuestion(app, t('assistant.starters.energy'));
  await getVisibleText(app, t('ai.reading')).waitFor();
  await look('assistant waiting');

  await (await pendingRoute).fulfill({ status: 502 });
  await getButton(app, 'common.retry').waitFor();
  await look('assistant failed');

  await getTextbox(app, 'assistant.question').clear();
  await getSourceLinks(app).click();
  await page
    .getByRole('button', { name: t('moods.1') })
    .first()
    .click();
  await clickButton(app, 'common.delete');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.delete'), exact: true })
    .click();
  await expect(getVisibleText(app, t('ai.sources.deleted', { count: 1 }))).toBeVisible();
  await expect(getVisibleText(app, t('common.deleted'))).toHaveCount(0);
  await look('source entries');

  await clickButton(app, 'common.goBack');
  await clickButton(app, 'common.goBack');
  await clickButton(app, 'stuck.title');
  await getButton(app, 'stuck.again').waitFor();
  await look('analysis');

  await setBillingMode(app, 'expired');
  await page.reload();
  await openAssistant(app);
  await getButton(app, 'premium.renew').waitFor();
  await expect(getSourceLinks(app)).toHaveCount(1);
  await look('assistant expired');

  await clickButton(app, 'premium.renew');
  await getPaywallHeading(app).waitFor();
  await look('paywall expired');

  await clickButton(app, 'common.close');
  await clickButton(app, 'assistant.clear.action');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('assistant.clear.action') })
    .click();
  await expect(getVisibleText(app, t('assistant.welcome.title'))).toBeVisible();
});
