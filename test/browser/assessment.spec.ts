import { clickButton, getRadio, getVisibleText } from './controls';
import { expect, test } from './fixtures';
import { completeAssessment, getAnswerOption, getRow, openAssessment } from './journeyActions';
import { translator } from './translator';

test('fifteen answers of 3 give one attempt with a total of 45 and five scores of 3.0', async ({
  openApp,
}) => {
  const app = await openApp();
  await completeAssessment(app);

  await expect(getVisibleText(app, '45 of 75')).toBeVisible();
  await expect(getVisibleText(app, '3.0')).toHaveCount(5);
  await clickButton(app, 'common.goBack');
  await expect(getVisibleText(app, 'History: 1 attempt')).toBeVisible();
  await clickButton(app, 'common.goBack');
  await expect(getRow(app, 'Self-assessment')).toContainText('45 of 75');
});

test('an unfinished self-assessment resumes with its answers after a restart', async ({ openApp }) => {
  const app = await openApp();
  await openAssessment(app);
  await clickButton(app, 'assessment.start');
  await getAnswerOption(app, 5).click();
  await clickButton(app, 'common.next');
  await getAnswerOption(app, 2).click();
  await clickButton(app, 'common.close');
  await expect(getVisibleText(app, '2 of 15 answered')).toBeVisible();

  await app.page.reload();
  await openAssessment(app);
  await clickButton(app, 'assessment.resume');
  await expect(getAnswerOption(app, 2)).toBeChecked();
  await clickButton(app, 'common.back');
  await expect(getAnswerOption(app, 5)).toBeChecked();
});

test('switching from Vietnamese shows the tabs and all questions in English', async ({ openApp }) => {
  const vietnameseApp = await openApp({ language: 'vi' });
  await clickButton(vietnameseApp, 'settings.title');
  await getRadio(vietnameseApp, 'settings.languages.en').click();

  const app = { ...vietnameseApp, t: translator('en') };
  await clickButton(app, 'common.goBack');
  await expect(app.page.getByRole('tab')).toHaveText(['Today', 'Insights', 'Practice', 'Journey']);
  await completeAssessment(app);
});
