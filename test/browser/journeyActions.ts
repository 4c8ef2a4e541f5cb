import { STATEMENTS } from '@desktide/shared/content/assessment';
import { expect } from '@playwright/test';
import { clickButton, getVisibleText, openTab } from './controls';
import type { App } from './fixtures';

/** A row's accessible name includes its detail line, so `text` is matched as a substring. */
export function getRow({ page }: App, text: string) {
  return page.getByRole('button', { name: text });
}

function selectInGroup({ page, t }: App, groupKey: string, optionKey: string) {
  const group = page.getByRole('radiogroup', { name: t(groupKey), exact: true });
  return group.getByRole('radio', { name: t(optionKey), exact: true }).click();
}

export async function openJourney(app: App, segment: 'timeline' | 'milestones' | 'skills' | 'streak') {
  await openTab(app, 'Journey');
  await selectInGroup(app, 'common.tabs.Journey', `journey.parts.${segment}`);
}

export function selectFilter(app: App, filter: string) {
  return selectInGroup(app, 'journey.show', `journey.filters.${filter}`);
}

/** Starts on Today. */
export async function openExport(app: App) {
  await clickButton(app, 'settings.title');
  await getRow(app, app.t('exporting.row')).click();
}

export async function openAssessment(app: App) {
  await openTab(app, 'Insights');
  await getRow(app, app.t('assessment.title')).click();
}

export function getAnswerOption({ page, t }: App, answer: number) {
  return page.getByRole('radio', { name: t(`assessment.scale.${answer}`) });
}

/** Answers every question with 3, and fails if one is not displayed in the language of `app.t`. */
export async function completeAssessment(app: App) {
  await openAssessment(app);
  await clickButton(app, 'assessment.start');
  for (const [index, { dimension, key }] of STATEMENTS.entries()) {
    await expect(getVisibleText(app, app.t(`assessment.dimensions.${dimension}.${key}`))).toBeVisible();
    await getAnswerOption(app, 3).click();
    await clickButton(app, index === STATEMENTS.length - 1 ? 'common.finish' : 'common.next');
  }
}
