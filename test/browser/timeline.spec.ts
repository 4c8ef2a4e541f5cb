import { assessment, checkIn, milestone } from '../support/records';
import { clickButton, getRadio, getTextbox } from './controls';
import { expect, test } from './fixtures';
import { getRow, openJourney, selectFilter } from './journeyActions';

test('each timeline filter lists its records newest first', async ({ openApp }) => {
  const app = await openApp({
    records: [
      checkIn({ occurredOn: '2027-01-04', note: 'Payroll' }),
      milestone({ date: '2027-01-08', title: 'Team lead' }),
      assessment({ takenAt: Date.parse('2027-01-06T20:00') }),
    ],
  });
  const cards = app.page.getByRole('button', { name: /Payroll|Team lead|45 of 75/ });
  await openJourney(app, 'timeline');
  await expect(cards).toHaveText([/Team lead/, /45 of 75/, /Payroll/]);

  await selectFilter(app, 'entry');
  await expect(cards).toHaveText([/Payroll/]);
  await selectFilter(app, 'milestone');
  await expect(cards).toHaveText([/Team lead/]);
  await selectFilter(app, 'assessment');
  await expect(cards).toHaveText([/45 of 75/]);
});

test('the timeline follows the search query', async ({ openApp }) => {
  const app = await openApp({
    language: 'vi',
    records: [
      checkIn({ occurredOn: '2027-01-11', note: 'Bán thêm gói' }),
      checkIn({ occurredOn: '2027-01-10', note: 'Bàn giao dự án' }),
    ],
  });
  await openJourney(app, 'timeline');

  for (const { query, expected } of [
    { query: '%', expected: [] },
    { query: 'ban', expected: [/Bán thêm/, /Bàn giao/] },
    { query: '"', expected: [] },
    { query: 'bán', expected: [/Bán thêm/] },
  ]) {
    await getTextbox(app, 'journey.search.label').fill(query);
    await expect(app.page.getByText(app.t('journey.search.none'))).toBeVisible({
      visible: expected.length === 0,
    });
    await expect(app.page.getByRole('button', { name: /thêm gói|giao dự án/ })).toHaveText(expected);
  }
});

test('tapping an empty calendar day logs a check-in for that day', async ({ openApp }) => {
  const app = await openApp();
  await openJourney(app, 'streak');
  await getRow(app, '11 January: No entries').click();
  await getRadio(app, 'moods.4').click();
  await clickButton(app, 'common.save');

  await expect(getRow(app, '11 January: Good · 1 entry')).toBeVisible();
  await expect(app.page.getByRole('img', { name: 'Current streak: 1 day' })).toBeVisible();
  await expect(app.page.getByText('1 of the last 7 days')).toBeVisible();
});
