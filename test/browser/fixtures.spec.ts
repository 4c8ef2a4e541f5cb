import { checkIn } from '../support/records';
import { expect, test } from './fixtures';

test('a phone opens with its records on screen, as does a second one on that account', async ({
  openApp,
}) => {
  const first = await openApp({ language: 'vi', records: [checkIn({ note: 'Chốt báo giá' })] });
  // Counting does not wait, so the entry must be there already.
  expect(await first.page.getByText('Chốt báo giá').count()).toBe(1);
  await expect(
    first.page.getByRole('tab', { name: first.t('common.tabs.Today'), selected: true }),
  ).toBeVisible();

  const second = await openApp({ language: 'vi', email: first.email });
  expect(await second.page.getByText('Chốt báo giá').count()).toBe(1);
});

test('a phone keeps its clock, zone, theme and text size across a restart', async ({ openApp }) => {
  const { page } = await openApp({
    now: '2027-03-01T20:30-08:00',
    timezone: 'America/Los_Angeles',
    theme: 'dark',
    textScale: 2,
  });
  await page.reload();
  const settings = await page.evaluate(() => [
    new Date().toString().slice(0, 18),
    matchMedia('(prefers-color-scheme: dark)').matches,
    getComputedStyle(document.documentElement).fontSize,
  ]);
  expect(settings).toEqual(['Mon Mar 01 2027 20', true, '32px']);
});

test('a console error, an uncaught error and a request to another origin are each noticed', async ({
  openApp,
  problems,
  server,
}) => {
  const { page } = await openApp();
  // The test's own server, under its other name.
  const elsewhere = `${server.url.replace('127.0.0.1', 'localhost')}/health`;
  await page.evaluate(() => {
    console.error('Logged on purpose');
    reportError(new Error('Thrown on purpose'));
  });
  await page.goto(elsewhere);

  expect(problems.unexpected().slice(0, 3)).toEqual([
    expect.stringContaining('Console error: Logged on purpose'),
    expect.stringContaining('Page error: Error: Thrown on purpose'),
    `Request to another origin: ${elsewhere}`,
  ]);
  problems.allow(/on purpose|localhost/);
});
