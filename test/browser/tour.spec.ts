import { readPdfSample } from '../support/pdf';
import { checkIn, daysAgo } from '../support/records';
import { saveMilestone, signIn } from './accountActions';
import { clickButton, getButton, getRadio, getTextbox, getVisibleText, openTab } from './controls';
import { getStreakBadge, saveCheckIn, saveReflection } from './entryActions';
import { expect, test, type App } from './fixtures';
import { completeAssessment, getRow, openExport, openJourney } from './journeyActions';
import { fetchItemTitle, getDocumentAction, getItemButton, openLibrary } from './libraryActions';
import { clickSubscribe, getSourceLinks, openAssistant, openTopicForm } from './premiumActions';
import { chooseFile, getResultHeading, openReaderForm } from './readerActions';

const REFLECTION = {
  eventType: 'win',
  title: 'Closing Halden',
  moment: 'They asked for a discount. I offered a longer term, and they signed.',
  values: ['courage'],
  takeaway: 'Next time they ask for a discount, I will offer a trade.',
};

async function navigateBack(app: App, screenCount = 1) {
  for (let index = 0; index < screenCount; index++) await clickButton(app, 'common.goBack');
}

test('a tour of every feature causes no console error and no request to another origin', async ({
  openApp,
  server,
  problems,
}) => {
  // With today's check-in, these make the seven logged days that a pattern requires.
  const records = Array.from({ length: 6 }, (_, index) =>
    checkIn({ occurredOn: daysAgo(index + 1), choice: 'stayed-late' }),
  );
  const app = await openApp({ signedIn: false, onboarded: false, records });
  const { page, context, t } = app;

  await test.step('sign-in and onboarding', async () => {
    await signIn(app, server);
    await clickButton(app, 'common.next');
    await clickButton(app, 'common.next');
    await clickButton(app, 'onboarding.reminder.accept');
    await expect(getStreakBadge(app, 6)).toBeVisible();
  });

  await test.step('check-in and reflection', async () => {
    await saveCheckIn(app, { mood: 4, note: 'Booked three demos' });
    await saveReflection(app, REFLECTION);
    await navigateBack(app);
    await expect(getStreakBadge(app, 7)).toBeVisible();
  });

  await test.step('pattern and practice topic', async () => {
    await openTab(app, 'Insights');
    await getRow(app, t('tags.after-hours')).click();
    await clickButton(app, 'practice.start');
    await page.getByRole('checkbox').first().click();
    await expect(page.getByRole('checkbox').first()).toBeChecked();
    await navigateBack(app, 2);
  });

  await test.step('self-assessment', async () => {
    await completeAssessment(app);
    await expect(getButton(app, 'assessment.result.edit')).toBeVisible();
    await navigateBack(app, 2);
  });

  await test.step('paywall, assistant and analysis', async () => {
    await openAssistant(app);
    await clickSubscribe(app);
    await clickButton(app, 'assistant.starters.stress');
    await clickButton(app, 'ai.consent.agree');
    await expect(getSourceLinks(app)).toBeVisible();
    await navigateBack(app);

    await clickButton(app, 'stuck.title');
    await expect(getButton(app, 'stuck.again')).toBeVisible();
    await navigateBack(app);
  });

  await test.step('topic with AI steps', async () => {
    await openTopicForm(app, 'Delegating');
    await clickButton(app, 'ai.steps.suggest');
    await expect(getTextbox(app, 'practice.form.step', { step: 6 })).toBeVisible();
    await clickButton(app, 'common.save');
    await expect(getButton(app, 'practice.topic.archive')).toBeVisible();
    await navigateBack(app);
  });

  await test.step('video, document and audio', async () => {
    await openLibrary(app, 'videos');
    const videoCard = getItemButton(app, await fetchItemTitle(app, 'feedback'));
    const [videoPage] = await Promise.all([context.waitForEvent('page'), videoCard.click()]);
    await expect(videoPage.locator('video')).toBeVisible();
    await videoPage.close();

    await getRadio(app, 'library.segments.documents').click();
    const documentTitle = await fetchItemTitle(app, 'weekly-review');
    const downloadButton = getDocumentAction(app, 'library.download.start', documentTitle);
    await Promise.all([page.waitForEvent('download'), downloadButton.click()]);

    await getRadio(app, 'library.segments.audio').click();
    await getItemButton(app, await fetchItemTitle(app, 'low-tide')).click();
    await clickButton(app, 'player.minimize');
    await expect(getVisibleText(app, t('player.status.playing'))).toBeVisible();
    await clickButton(app, 'player.pause');
    await navigateBack(app);
  });

  await test.step('milestone, skill and streak', async () => {
    await saveMilestone(app, 'Became team lead');
    await openJourney(app, 'skills');
    await clickButton(app, 'skill.empty.action');
    await getTextbox(app, 'skill.name').fill('Negotiation');
    await clickButton(app, 'common.save');
    await expect(getRow(app, 'Negotiation')).toBeVisible();

    await openJourney(app, 'streak');
    await expect(getVisibleText(app, t('streak.best'))).toBeVisible();
  });

  await test.step('search and story sharing', async () => {
    await openJourney(app, 'timeline');
    await getTextbox(app, 'journey.search.label').fill('discount');
    await expect(getRow(app, 'Booked three demos')).toBeHidden();
    await getRow(app, REFLECTION.title).click();
    await Promise.all([page.waitForEvent('download'), clickButton(app, 'exporting.shareStory')]);
    await navigateBack(app);
    await clickButton(app, 'journey.search.clear');
  });

  await test.step('CV reader with a PDF', async () => {
    await openReaderForm(app);
    await chooseFile(app, 'cv.pdf', readPdfSample('two-columns.pdf'));
    await expect(getTextbox(app, 'reader.input.fileText')).toBeVisible();
    await clickButton(app, 'reader.input.next');
    await clickButton(app, 'reader.preview.send');
    await expect(getResultHeading(app)).toBeVisible();
    await navigateBack(app, 2);
  });

  await test.step('export, theme and privacy policy', async () => {
    await openTab(app, 'Today');
    await openExport(app);
    await clickButton(app, 'exporting.preview');
    await Promise.all([page.waitForEvent('download'), clickButton(app, 'exporting.share')]);
    await navigateBack(app, 2);

    await getRadio(app, 'settings.themes.dark').click();
    const policyLink = getVisibleText(app, t('common.legal.privacy'));
    const [policyPage] = await Promise.all([context.waitForEvent('page'), policyLink.click()]);
    await expect(policyPage.getByRole('heading', { level: 1 })).toBeVisible();
    await policyPage.close();
  });

  await test.step('account deletion', async () => {
    await clickButton(app, 'account.delete.label');
    await page.getByRole('textbox').fill(t('account.delete.word'));
    await clickButton(app, 'account.delete.confirm');
    await expect(getVisibleText(app, t('failure.account_deleted'))).toBeVisible();
  });

  expect(problems.unexpected()).toEqual([]);
});
