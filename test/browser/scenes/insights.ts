import { sampleJournal } from '../../../dev/samples/index';
import { checkIn, daysAgo, TODAY } from '../../support/records';
import { getButton, openTab } from '../controls';
import { scene } from '../scene';

scene('Insights without patterns', async ({ openApp, look }) => {
  await openTab(await openApp(), 'Insights');
  await look('empty');

  const records = [0, 1, 2, 4, 5, 6, 7].map((age) =>
    checkIn({ occurredOn: daysAgo(age), mood: 2 + (age % 4), tags: age < 2 ? ['overload'] : [] }),
  );
  await openTab(await openApp({ records }), 'Insights');
  await look('no pattern');
});

scene('Insights in a full journal', async ({ openApp, look, language }) => {
  const app = await openApp({ records: sampleJournal(language, TODAY) });
  await openTab(app, 'Insights');
  await look('full');

  await app.page.getByRole('button', { name: / · / }).first().click();
  await app.page.getByRole('heading', { name: app.t('pattern.entries') }).waitFor();
  await look('pattern');

  await app.page
    .getByRole('button')
    .filter({ has: app.page.getByRole('img') })
    .first()
    .click();
  await getButton(app, 'common.edit').waitFor();
  await look('linked entry');
});
