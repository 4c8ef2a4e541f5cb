import { checkIn, daysAgo } from '../support/records';
import { clickButton, getButton, getTextbox, getVisibleText, openTab } from './controls';
import { getEntryCards, saveCheckIn } from './entryActions';
import { expect, test } from './fixtures';

test('a pattern appears on the seventh logged day', async ({ openApp }) => {
  const records = [1, 2, 3, 4, 5, 6].map((age) =>
    checkIn({ occurredOn: daysAgo(age), note: age <= 4 ? 'Missed the deadline again' : null }),
  );
  const app = await openApp({ records });
  await openTab(app, 'Insights');
  await expect(getVisibleText(app, 'Log 1 more day to see patterns')).toBeVisible();
  await openTab(app, 'Today');
  await saveCheckIn(app);
  await openTab(app, 'Insights');

  await expect(app.page.getByRole('button', { name: 'Deadline pressure' })).toContainText('4 entries');
});

test('the mood chart describes only the days that have a mood', async ({ openApp }) => {
  const app = await openApp({
    now: '2027-01-31T10:00',
    records: [
      checkIn({ occurredOn: '2027-01-02', mood: 4 }),
      checkIn({ occurredOn: '2027-01-05', mood: 2 }),
      checkIn({ occurredOn: '2027-01-31', mood: 5 }),
    ],
  });
  await openTab(app, 'Insights');

  await expect(app.page.getByRole('img', { name: 'Mood out of 5' })).toHaveAccessibleName(
    'Mood out of 5, from 2 Jan to 31 Jan. 2 Jan: 4.0; 5 Jan: 2.0; 31 Jan: 5.0.',
  );
});

test('a tag appears while its words are typed', async ({ openApp }) => {
  const app = await openApp({ language: 'vi' });
  await clickButton(app, 'moods.2');
  await getTextbox(app, 'checkIn.note').pressSequentially('cai nhau voi dong nghiep');

  await expect(getVisibleText(app, 'Va chạm với đồng nghiệp').last()).toBeVisible();
});

test('corrected tags survive a later edit of the note', async ({ openApp }) => {
  const app = await openApp({ records: [checkIn({ note: 'Missed the deadline again' })] });
  await getEntryCards(app, 'Missed the deadline').click();
  await clickButton(app, 'entry.tags.remove', { tag: 'Deadline pressure' });
  await clickButton(app, 'entry.tags.add');
  await clickButton(app, 'tags.blocked');
  await clickButton(app, 'common.edit');
  await getTextbox(app, 'checkIn.note').fill('Missed the deadline again, and I am exhausted');
  await clickButton(app, 'common.save');

  await expect(getButton(app, 'entry.tags.remove', { tag: 'Exhaustion' })).toBeVisible();
  await expect(getButton(app, 'entry.tags.remove', { tag: 'Blocked' })).toBeVisible();
  await expect(getButton(app, 'entry.tags.remove', { tag: 'Deadline pressure' })).toBeHidden();
});
