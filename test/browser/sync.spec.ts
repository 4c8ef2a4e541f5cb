import { checkIn } from '../support/records';
import { reconnectAndSync, saveMilestone, setOnline } from './accountActions';
import { clickButton, getTextbox, getVisibleText, openTab } from './controls';
import { getEntryCards } from './entryActions';
import { invalidatePushedRecords } from './faults';
import { expect, test } from './fixtures';

test('a milestone added offline syncs on reconnect and shows on a second device', async ({ openApp }) => {
  const firstDevice = await openApp();
  const { t, email } = firstDevice;
  await setOnline(firstDevice, false);
  await saveMilestone(firstDevice, 'Became team lead');
  await openTab(firstDevice, 'Today');
  await clickButton(firstDevice, 'settings.title');
  await expect(getVisibleText(firstDevice, t('sync.unsent', { count: 1 }))).toBeVisible();

  await setOnline(firstDevice, true);
  await expect(getVisibleText(firstDevice, t('sync.done'))).toBeVisible();

  const secondDevice = await openApp({ email });
  await openTab(secondDevice, 'Journey');
  await expect(getVisibleText(secondDevice, 'Became team lead')).toBeVisible();
});

test('the notice about a rejected record opens that record', async ({ openApp }) => {
  const app = await openApp();
  await invalidatePushedRecords(app);
  await saveMilestone(app, 'Became team lead');
  await openTab(app, 'Today');
  await app.page.getByRole('button', { name: app.t('sync.refused.title', { count: 1 }) }).click();

  await expect(getTextbox(app, 'milestone.name')).toHaveValue('Became team lead');
});

test('text that another device replaced can be restored from the entry', async ({ openApp }) => {
  const entry = checkIn({ note: 'Written here' });
  const app = await openApp({ records: [entry] });
  await app.account.sync([checkIn({ id: entry.id, note: 'Written elsewhere' })]);
  await reconnectAndSync(app);
  await getEntryCards(app, 'Written elsewhere').click();
  await app.page.getByRole('button', { name: app.t('sync.replaced.title') }).click();
  await clickButton(app, 'sync.replaced.restore');
  await clickButton(app, 'common.goBack');

  await expect(getEntryCards(app, 'Written here')).toBeVisible();
});
