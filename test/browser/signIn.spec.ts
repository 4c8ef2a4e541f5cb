import { CODE_MINUTES } from '@desktide/shared/schemas/auth';
import { enterCode, requestCode, setOnline, signIn } from './accountActions';
import { clickButton, getButton, getTextbox } from './controls';
import { expect, test } from './fixtures';
import { translator } from './translator';

test('a code mailed in the language chosen on the toggle signs the user in', async ({ openApp, server }) => {
  const app = { ...(await openApp({ signedIn: false, onboarded: false })), t: translator('vi') };
  await app.page.getByRole('radio', { name: 'VI' }).click();
  await requestCode(app);
  const code = server.codeFor(app.email);
  expect(server.mails.at(-1)?.subject).toBe(`${code} là mã đăng nhập Desktide của bạn`);

  await enterCode(app, ` ${code.slice(0, 3)} ${code.slice(3)} `);
  await expect(app.page.getByRole('heading', { name: app.t('onboarding.purpose') })).toBeVisible();
});

test('a code request that failed offline can be retried', async ({ openApp }) => {
  const app = await openApp({ signedIn: false });
  await setOnline(app, false);
  await getTextbox(app, 'signIn.email').fill(app.email);
  await clickButton(app, 'signIn.send');
  await expect(app.page.getByRole('alert')).toHaveText(app.t('failure.offline'));

  await setOnline(app, true);
  await clickButton(app, 'common.retry');
  await expect(getTextbox(app, 'signIn.code.label')).toBeFocused();
});

test('an expired code shows an inline error, and a resent code works', async ({
  openApp,
  server,
  problems,
}) => {
  problems.allow(/status of 400/);
  const app = await openApp({ signedIn: false });
  await requestCode(app);
  await expect(getButton(app, 'signIn.code.resend')).toBeHidden();

  const codeLifetimeMs = CODE_MINUTES * 60_000;
  server.skipTime(codeLifetimeMs);
  await app.page.clock.fastForward(codeLifetimeMs);
  await enterCode(app, server.codeFor(app.email));
  await expect(app.page.getByRole('alert')).toHaveText(app.t('failure.code_expired'));

  await clickButton(app, 'signIn.code.resend');
  await expect(getTextbox(app, 'signIn.code.label')).toBeEmpty();
  await enterCode(app, server.codeFor(app.email));
  await expect(getButton(app, 'today.reflect')).toBeVisible();
});

test('onboarding finished on one device is skipped on the next', async ({ openApp, server }) => {
  const firstDevice = await openApp({ onboarded: false });
  await clickButton(firstDevice, 'common.next');
  await clickButton(firstDevice, 'common.next');
  await clickButton(firstDevice, 'onboarding.reminder.accept');
  await expect
    .poll(async () => (await firstDevice.account.sync()).records.map(({ body }) => body))
    .toEqual(expect.arrayContaining([{ onboarded: true }, { reminderTime: '17:00' }]));

  const secondDevice = await openApp({ email: firstDevice.email, signedIn: false, onboarded: false });
  await signIn(secondDevice, server);
  await expect(getButton(secondDevice, 'today.reflect')).toBeVisible();
});
