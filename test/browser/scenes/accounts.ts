import { checkIn } from '../../support/records';
import { enterCode, reconnectAndSync, requestCode, setOnline, signIn } from '../accountActions';
import { clickButton, openTab } from '../controls';
import { getEntryCards, saveCheckIn } from '../entryActions';
import { failNextQuery, invalidatePushedRecords } from '../faults';
import { scene } from '../scene';

const NOTES = {
  en: { local: 'The launch moved up a week', remote: 'The launch moved up, and I stayed late' },
  vi: { local: 'Ngày ra mắt bị đẩy sớm một tuần', remote: 'Ra mắt sớm hơn nên mình phải ở lại muộn' },
};

scene('sign-in and onboarding', async ({ openApp, look, server, problems }) => {
  problems.allow(/status of 400/);
  const app = await openApp({ signedIn: false, onboarded: false });
  const { page, t, email } = app;
  await look('sign-in');

  await requestCode(app);
  await enterCode(app, server.codeFor(email) === '204816' ? '204817' : '204816');
  await page.getByText(t('failure.wrong_code')).waitFor();
  await look('wrong code');

  await enterCode(app, server.codeFor(email));
  await page.getByText(t('onboarding.purpose')).waitFor();
  await look('purpose');
  await clickButton(app, 'common.next');
  await look('privacy');
  await clickButton(app, 'common.next');
  await look('reminder');
});

scene('settings, sign-out and account deletion', async ({ openApp, look, problems }) => {
  // A request that is in flight during the deletion gets a 401.
  problems.allow(/status of 401/);
  const app = await openApp();
  const { page, t } = app;
  await clickButton(app, 'settings.title');
  await look('settings');

  await clickButton(app, 'common.goBack');
  await app.account.sync([{ ...checkIn(), type: 'unknownType' }]);
  await reconnectAndSync(app);
  await setOnline(app, false);
  await saveCheckIn(app);
  await clickButton(app, 'settings.title');
  await look('settings offline');
  await clickButton(app, 'account.signOut.label');
  await page.getByText(t('account.signOut.unsentTitle')).waitFor();
  await look('sign out');
  await clickButton(app, 'common.cancel');

  await clickButton(app, 'account.delete.label');
  await page.getByRole('textbox').fill(t('account.delete.word'));
  await clickButton(app, 'account.delete.confirm');
  await page.getByText(t('failure.offline')).waitFor();
  await look('delete');

  await reconnectAndSync(app);
  await clickButton(app, 'account.delete.confirm');
  await page.getByText(t('failure.account_deleted')).waitFor();
  await look('deleted');
});

scene('replaced text and a rejected record', async ({ openApp, look, language }) => {
  const notes = NOTES[language];
  const entry = checkIn({ note: notes.local });
  const app = await openApp({ records: [entry] });
  const { page, t, account } = app;
  await account.sync([checkIn({ id: entry.id, note: notes.remote })]);
  await reconnectAndSync(app);
  await getEntryCards(app, notes.remote).click();
  await page.getByRole('button', { name: t('sync.replaced.title') }).click();
  await look('earlier text');
  await clickButton(app, 'common.close');
  await clickButton(app, 'common.goBack');

  await invalidatePushedRecords(app);
  await saveCheckIn(app);
  await page.getByText(t('sync.refused.text')).waitFor();
  await look('rejected');
});

scene('a first sync and a crash', async ({ openApp, look, server, problems }) => {
  problems.allow(/injected_fault/);
  const app = await openApp({ signedIn: false });
  const { page, t } = app;
  // The handler never responds, so the first sync stays in progress.
  await page.route('**/sync', () => {});
  await signIn(app, server);
  await page.getByText(t('sync.first.title')).waitFor();
  await look('first sync');

  await failNextQuery(app, { sqlFragment: 'json_group_array', messageText: 'injected_fault' });
  await openTab(app, 'Journey');
  await page.getByText(t('common.crashed.title')).waitFor();
  await look('crash');
});
