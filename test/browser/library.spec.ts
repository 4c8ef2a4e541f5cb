import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LANGUAGES } from '@desktide/shared/content/languages';
import { clickButton, getButton, getVisibleText, openTab } from './controls';
import { expect, test, type App } from './fixtures';
import {
  fetchItemTitle,
  getDocumentAction,
  getItemButton,
  getTrackAction,
  listStoredFiles,
  openLibrary,
  stallNextDownload,
} from './libraryActions';

const FREE_TRACK = 'Low tide';
const PREMIUM_TRACK = 'Rain on the roof';
const FREE_DOCUMENT = 'Your week in fifteen minutes';

async function getPositionSec({ page }: App) {
  return Number(await page.getByRole('slider').getAttribute('aria-valuenow'));
}

async function downloadTrack(app: App, title: string) {
  await getTrackAction(app, 'library.download.start', title).click();
  await getTrackAction(app, 'library.download.remove', title).waitFor();
}

test('a track plays on from the position that the user seeks to', async ({ openApp }) => {
  const app = await openApp();
  await openLibrary(app, 'audio');
  await getItemButton(app, FREE_TRACK).click();
  await expect.poll(() => getPositionSec(app)).toBeGreaterThan(0);

  const seekBar = app.page.getByRole('slider');
  const midpointSec = Number(await seekBar.getAttribute('aria-valuemax')) / 2;
  await seekBar.tap();
  await expect.poll(() => getPositionSec(app)).toBeGreaterThan(midpointSec + 1);
});

test('a track keeps playing across tabs, with the bar on each', async ({ openApp }) => {
  const app = await openApp();
  await openTab(app, 'Practice');
  await getItemButton(app, FREE_TRACK).click();
  await clickButton(app, 'player.minimize');

  for (const tab of ['Today', 'Insights', 'Journey'] as const) {
    await openTab(app, tab);
    await expect(getButton(app, 'player.pause')).toBeVisible();
  }

  await getVisibleText(app, app.t('player.status.playing')).click();
  const positionSec = await getPositionSec(app);
  await expect.poll(() => getPositionSec(app)).toBeGreaterThan(positionSec);
});

test('a downloaded Premium track plays offline after a restart', async ({ openApp }) => {
  const app = await openApp({ premium: true });
  await openLibrary(app, 'audio');
  await downloadTrack(app, PREMIUM_TRACK);
  await app.page.reload();
  await app.page.getByRole('tablist').waitFor();
  await app.context.setOffline(true);

  await openLibrary(app, 'audio');
  await getItemButton(app, PREMIUM_TRACK).click();
  await expect.poll(() => getPositionSec(app)).toBeGreaterThan(0);
});

for (const language of LANGUAGES) {
  test(`a document is downloaded and shared in ${language}`, async ({ openApp, server }) => {
    const app = await openApp({ language });
    await openLibrary(app, 'documents');
    const sharedFile = app.page.waitForEvent('download');
    await getDocumentAction(
      app,
      'library.download.start',
      await fetchItemTitle(app, 'weekly-review'),
    ).click();

    const expected = await readFile(
      join(server.context.contentDirectory, `documents/weekly-review.${language}.pdf`),
    );
    expect((await readFile(await (await sharedFile).path())).equals(expected)).toBe(true);
  });
}

test('a download cut halfway stores nothing until a retry completes it', async ({ openApp, problems }) => {
  problems.allow(/ERR_CONTENT_LENGTH_MISMATCH/);
  const app = await openApp();
  const resetConnection = await stallNextDownload(app, 'weekly-review');
  await openLibrary(app, 'documents');
  await getDocumentAction(app, 'library.download.start', FREE_DOCUMENT).click();
  await expect(app.page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '50');

  resetConnection();
  await expect(getVisibleText(app, app.t('failure.download_failed'))).toBeVisible();
  expect(await listStoredFiles(app)).toEqual([]);

  await getDocumentAction(app, 'library.download.retry', FREE_DOCUMENT).click();
  await expect(getDocumentAction(app, 'library.download.share', FREE_DOCUMENT)).toBeVisible();
  expect(await listStoredFiles(app)).toEqual(['/weekly-review.en/your-week-in-fifteen-minutes.pdf']);
});

test('a Premium video opens in the in-app browser', async ({ openApp }) => {
  const app = await openApp({ premium: true });
  await openLibrary(app, 'videos');
  const popup = app.context.waitForEvent('page');
  await getItemButton(app, await fetchItemTitle(app, 'feedback')).click();

  const video = (await popup).locator('video');
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.duration))
    .toBeGreaterThan(60);
});

test('opening a video offline shows the offline message', async ({ openApp }) => {
  const app = await openApp();
  await openLibrary(app, 'videos');
  await app.context.setOffline(true);
  await getItemButton(app, await fetchItemTitle(app, 'reflecting')).click();
  await expect(app.page.getByRole('status')).toHaveText(app.t('failure.offline'));
});

test('a locked track opens the paywall and plays after a purchase', async ({ openApp }) => {
  const app = await openApp();
  await openLibrary(app, 'audio');
  await getItemButton(app, PREMIUM_TRACK).click();
  await app.page.getByRole('button', { name: app.t('premium.subscribe', { price: '' }) }).click();
  await expect.poll(() => getPositionSec(app)).toBeGreaterThan(0);
});

test('expiry locks a downloaded Premium track and keeps its file', async ({ openApp }) => {
  const app = await openApp({ premium: true });
  await openLibrary(app, 'audio');
  await downloadTrack(app, PREMIUM_TRACK);

  await app.page.clock.setSystemTime('2100-01-02');
  await getItemButton(app, PREMIUM_TRACK).click();
  await expect(getButton(app, 'premium.restore')).toBeVisible();
  expect(await listStoredFiles(app)).toEqual(['/rain-on-the-roof/rain-on-the-roof.m4a']);
});
