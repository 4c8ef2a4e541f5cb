import { checkIn } from '../support/records';
import { setOnline, signIn } from './accountActions';
import { clickButton, getButton, getVisibleText } from './controls';
import { getEntryCards, saveCheckIn } from './entryActions';
import { expect, test, type App } from './fixtures';
import { nextSync } from './settle';

const NOTE = 'Closed the deal';

/** The concatenated contents of the origin private file system, where SQLite stores its files. */
function readStoredFiles({ page }: App) {
  return page.evaluate(async () => {
    const handles: any[] = [await navigator.storage.getDirectory()];
    let contents = '';
    for (const handle of handles) {
      if (handle.kind === 'file') contents += await (await handle.getFile()).text();
      else for await (const child of handle.values()) handles.push(child);
    }
    return contents;
  });
}

test('a 401 returns to sign-in and preserves unsent entries', async ({ openApp, server, problems }) => {
  problems.allow(/status of 401/);
  const app = await openApp();
  await setOnline(app, false);
  await saveCheckIn(app, { note: NOTE });
  await server.db.$client.query('delete from sessions where user_id = $1', [app.account.user.id]);
  await setOnline(app, true);
  await expect(getVisibleText(app, app.t('failure.unauthorized'))).toBeVisible();

  await signIn(app, server);
  await expect(getEntryCards(app, NOTE)).toBeVisible();
});

test('deleting the account erases the journal everywhere', async ({ openApp, server, problems }) => {
  problems.allow(/status of 401/);
  const firstDevice = await openApp({ records: [checkIn({ note: NOTE })] });
  const { page, t, email } = firstDevice;
  const secondDevice = await openApp({ email });
  expect(await readStoredFiles(secondDevice)).toContain(NOTE);
  await setOnline(secondDevice, false);

  await clickButton(firstDevice, 'settings.title');
  await clickButton(firstDevice, 'account.delete.label');
  await expect(getButton(firstDevice, 'account.delete.confirm')).toBeDisabled();
  await page.getByRole('textbox').fill('delete ');
  await clickButton(firstDevice, 'account.delete.confirm');

  for (const device of [firstDevice, secondDevice]) {
    await setOnline(device, true);
    await expect(getVisibleText(device, t('failure.account_deleted'))).toBeVisible();
    expect(await readStoredFiles(device)).not.toContain(NOTE);
  }

  await Promise.all([nextSync(page), signIn(firstDevice, server)]);
  await clickButton(firstDevice, 'common.next');
  await clickButton(firstDevice, 'common.next');
  await clickButton(firstDevice, 'onboarding.reminder.skip');
  await expect(getVisibleText(firstDevice, t('today.empty.title'))).toBeVisible();
});
