import { clickButton, getButton, getTextbox, openTab } from './controls';
import type { App } from './fixtures';
import { settle } from './settle';

export function getPaywallHeading({ page, t }: App) {
  return page.getByRole('heading', { name: t('premium.headline') });
}

export function getSourceLinks({ page, t }: App) {
  return page.getByRole('button', { name: t('ai.sources.link', { count: 2 }).split('2')[0] });
}

export function setBillingMode({ page }: App, mode: 'cancelled' | 'failed' | 'expired' | '') {
  return page.evaluate((value) => localStorage.setItem('desktide.dev.billingMode', value), mode);
}

export function clickSubscribe({ page, t }: App) {
  return page.getByRole('button', { name: t('premium.subscribe', { price: '' }) }).click();
}

/** Opens the Paywall instead for a free user. */
export async function openAssistant(app: App, tab: 'Insights' | 'Journey' = 'Insights') {
  await openTab(app, tab);
  await settle(app.page);
  await clickButton(app, 'assistant.title');
}

export async function sendQuestion(app: App, question: string) {
  await getTextbox(app, 'assistant.question').fill(question);
  await clickButton(app, 'assistant.send');
}

export async function openTopicForm(app: App, topicName: string) {
  await openTab(app, 'Practice');
  await getButton(app, 'practice.newTopic').first().click();
  await getTextbox(app, 'practice.form.name').fill(topicName);
}
