import { sampleJournal } from '../../../dev/samples/index';
import { daysAgo, TODAY } from '../../support/records';
import { clickButton, getButton, getRadio, getTextbox } from '../controls';
import { getStreakBadge } from '../entryActions';
import { scene } from '../scene';

const NOTES = {
  en: 'Missed the deadline again, and I am exhausted',
  vi: 'Lại sát deadline, họp cả ngày, rất mệt',
};

scene('a first check-in', async ({ openApp, look }) => {
  const app = await openApp();
  await look('empty');

  await clickButton(app, 'moods.2');
  await app.page.getByRole('radiogroup').last().getByRole('radio').nth(2).click();
  await getTextbox(app, 'checkIn.note').fill(NOTES[app.language]);
  await app.page.getByText(app.t('tags.exhaustion')).waitFor();
  await look('check-in');

  await clickButton(app, 'common.labelled', { label: app.t('common.date'), value: app.t('common.today') });
  await look('date picker');

  await clickButton(app, 'common.cancel');
  await getTextbox(app, 'checkIn.note').fill(`${NOTES[app.language]}. `.repeat(4));
  await clickButton(app, 'common.close');
  await clickButton(app, 'checkIn.title');
  await getButton(app, 'checkIn.clearNote').waitFor();
  await look('restored note over the limit');

  await getTextbox(app, 'checkIn.note').fill(NOTES[app.language]);
  await getRadio(app, 'moods.2').click();
  await clickButton(app, 'common.save');
  await getStreakBadge(app, 1).waitFor();
  await look('first entry');
});

scene('Today in a full journal', async ({ openApp, look, language }) => {
  const app = await openApp({ records: sampleJournal(language, TODAY), now: `${daysAgo(1)}T21:00` });
  await look('full');

  await clickButton(app, 'takeaway.answers.tried');
  await look('tried it');
});

scene('a journal that is open in another tab', async ({ openApp, look }) => {
  const app = await openApp();
  const secondTab = { ...app, page: await app.context.newPage() };
  await secondTab.page.goto('/');
  await getButton(secondTab, 'common.retry').waitFor();
  await app.page.close();
  await look('open failed', secondTab.page);

  await clickButton(secondTab, 'common.retry');
  await getButton(secondTab, 'today.reflect').waitFor();
});
