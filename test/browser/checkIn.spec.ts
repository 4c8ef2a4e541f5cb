import { QUESTION_CHOICES } from '@desktide/shared/content/questions';
import { questionAfter, questionOfDay } from '@desktide/shared/rules/questions';
import { checkIn, daysAgo, TODAY } from '../support/records';
import { clickButton, getButton, getRadio, getTextbox, getVisibleText } from './controls';
import { getEntryCards, getStreakBadge, saveCheckIn } from './entryActions';
import { expect, test } from './fixtures';
import { settle } from './settle';

test('a mood and a choice are listed on Today with a streak of 1', async ({ openApp }) => {
  const app = await openApp();
  const choiceKey = `checkIn.choices.${QUESTION_CHOICES[questionOfDay(TODAY)][0]}`;
  await clickButton(app, 'checkIn.title');
  await expect(getButton(app, 'common.save')).toBeDisabled();
  await getRadio(app, 'moods.4').click();
  await getRadio(app, choiceKey).click();
  await clickButton(app, 'common.save');

  await expect(app.page.getByRole('status')).toHaveText('Saved');
  await expect(getEntryCards(app, app.t(choiceKey))).toHaveCount(1);
  await expect(getStreakBadge(app, 1)).toBeVisible();
});

test('an entry that never reached the server survives a restart', async ({ openApp, problems }) => {
  const app = await openApp();
  problems.allow(/ERR_FAILED/);
  await app.page.route('**/sync', (route) => route.abort());
  await saveCheckIn(app, { note: 'Chốt báo giá' });
  await app.page.reload();

  await expect(getEntryCards(app, 'Chốt báo giá')).toHaveCount(1);
});

test('rapid taps on Save create one entry per form', async ({ openApp }) => {
  const app = await openApp();
  await clickButton(app, 'moods.3');
  await getTextbox(app, 'checkIn.note').fill('Same answer');
  await getButton(app, 'common.save').evaluate((button: HTMLElement) => {
    for (let tapCount = 0; tapCount < 3; tapCount++) button.click();
    setTimeout(() => button.click(), 30);
  });
  await getStreakBadge(app, 1).waitFor();
  await settle(app.page);
  await expect(getEntryCards(app, 'Same answer')).toHaveCount(1);

  await clickButton(app, 'moods.3');
  await expect(getTextbox(app, 'checkIn.note')).toHaveValue('');
  await getTextbox(app, 'checkIn.note').fill('Same answer');
  await clickButton(app, 'common.save');
  await expect(getEntryCards(app, 'Same answer')).toHaveCount(2);
});

test('a form that is open across midnight keeps its input and its date', async ({ openApp }) => {
  const app = await openApp({ now: `${TODAY}T23:58` });
  await clickButton(app, 'moods.4');
  await getTextbox(app, 'checkIn.note').fill('Chốt báo giá');
  await app.page.clock.fastForward('03:00');
  await expect(app.page.getByRole('button', { name: 'Date: Yesterday' })).toBeVisible();
  await expect(getRadio(app, 'moods.4')).toBeChecked();
  await expect(getTextbox(app, 'checkIn.note')).toHaveValue('Chốt báo giá');
  await clickButton(app, 'common.save');

  await expect(app.page.getByRole('status')).toHaveText('Saved for 12 Jan');
  await expect(getVisibleText(app, 'No entries yet today')).toBeVisible();
});

test('Today moves to the next day at midnight without a restart', async ({ openApp }) => {
  const app = await openApp({
    now: `${TODAY}T23:58`,
    records: [checkIn({ occurredOn: daysAgo(1) }), checkIn()],
  });
  await app.page.clock.fastForward('03:00');
  await expect(getVisibleText(app, 'No entries yet today')).toBeVisible();
  await expect(getStreakBadge(app, 2)).toBeVisible();

  await saveCheckIn(app);
  await expect(getStreakBadge(app, 3)).toBeVisible();
});

test('the date chip accepts an earlier day and no future day', async ({ openApp }) => {
  const app = await openApp();
  await clickButton(app, 'moods.2');
  await app.page.getByRole('button', { name: 'Date: Today' }).click();
  await expect(app.page.getByRole('radio', { name: '13 January 2027' })).toBeDisabled();
  await app.page.getByRole('radio', { name: '10 January 2027' }).click();
  await clickButton(app, 'common.save');

  await expect(app.page.getByRole('status')).toHaveText('Saved for 10 Jan');
});

test('the question can be swapped for another', async ({ openApp }) => {
  const app = await openApp();
  await clickButton(app, 'checkIn.title');
  await clickButton(app, 'checkIn.anotherQuestion');

  const expectedQuestion = app.t(`checkIn.questions.${questionAfter(questionOfDay(TODAY))}`);
  await expect(app.page.getByRole('radiogroup', { name: expectedQuestion })).toBeVisible();
});

test('an interrupted check-in restores its note and not its mood', async ({ openApp }) => {
  const app = await openApp();
  await clickButton(app, 'moods.1');
  await getTextbox(app, 'checkIn.note').pressSequentially('Khách hỏi lại.');
  await settle(app.page);
  await app.page.reload();
  await clickButton(app, 'checkIn.title');

  await expect(getTextbox(app, 'checkIn.note')).toHaveValue('Khách hỏi lại.');
  await expect(getRadio(app, 'moods.1')).not.toBeChecked();
  await expect(getButton(app, 'checkIn.clearNote')).toBeVisible();
});
