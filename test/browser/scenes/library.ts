import { clickButton, getButton, getRadio, getVisibleText, openTab } from '../controls';
import {
  fetchItemTitle,
  getDocumentAction,
  getItemButton,
  getTrackAction,
  openLibrary,
  stallNextDownload,
} from '../libraryActions';
import { expect, scene } from '../scene';

scene('videos, and documents in every download state', async ({ openApp, look }) => {
  const app = await openApp();
  await openLibrary(app, 'videos');
  await look('videos');

  await getRadio(app, 'library.segments.documents').click();
  const storedTitle = await fetchItemTitle(app, 'weekly-review');
  await getDocumentAction(app, 'library.download.start', storedTitle).click();
  await getButton(app, 'library.download.share').waitFor();

  await app.page.route('**/library/practice-certificate/file?*', (route) => route.fulfill({ body: '%PDF-' }));
  await getDocumentAction(
    app,
    'library.download.start',
    await fetchItemTitle(app, 'practice-certificate'),
  ).click();
  await getButton(app, 'library.download.retry').waitFor();

  await stallNextDownload(app, 'interview-story');
  await clickButton(app, 'library.download.start');
  await getVisibleText(app, app.t('library.download.percent', { percent: 50 })).waitFor();
  await look('documents');

  await clickButton(app, 'library.download.removeAll');
  await look('remove downloads');
});

scene('tracks, the player and its bar', async ({ openApp, look }) => {
  const app = await openApp();
  await openLibrary(app, 'audio');
  const storedTitle = await fetchItemTitle(app, 'slow-breath');
  await getTrackAction(app, 'library.download.start', storedTitle).click();
  await getTrackAction(app, 'library.download.remove', storedTitle).waitFor();
  await stallNextDownload(app, 'lights-off');
  await getTrackAction(app, 'library.download.start', await fetchItemTitle(app, 'lights-off')).click();
  await look('audio');

  await getItemButton(app, await fetchItemTitle(app, 'low-tide')).click();
  await expect(app.page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
  await clickButton(app, 'player.pause');
  await app.page.getByRole('slider').tap({ position: { x: 110, y: 22 } });
  await app.page.getByRole('switch').click();
  await look('player');

  await clickButton(app, 'player.minimize');
  await clickButton(app, 'common.goBack');
  await look('bar on a tab');

  await app.context.setOffline(true);
  await getItemButton(app, await fetchItemTitle(app, 'lights-off')).click();
  await app.page.getByRole('alert').waitFor();
  await look('player offline');

  await clickButton(app, 'player.minimize');
  await openLibrary(app, 'documents');
  await look('offline with the bar');
});

scene('a library without items', async ({ openApp, look }) => {
  const app = await openApp();
  await app.context.setOffline(true);
  await openTab(app, 'Practice');
  await clickButton(app, 'library.title');
  await getButton(app, 'common.retry').waitFor();
  await look('never loaded');

  await app.page.route('**/library', (route) => route.fulfill({ json: { items: [] } }));
  await app.context.setOffline(false);
  await getVisibleText(app, app.t('library.empty.title')).waitFor();
  await look('empty');
});
