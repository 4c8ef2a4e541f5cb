import { clickButton, getButton, openTab } from './controls';
import { failNextQuery } from './faults';
import { expect, test } from './fixtures';

test('a crashed screen sends an anonymous report and offers a way back', async ({ openApp, problems }) => {
  problems.allow(/private_entry_text/);
  const app = await openApp();
  await failNextQuery(app, { sqlFragment: 'json_group_array', messageText: 'private_entry_text' });
  const [response] = await Promise.all([app.page.waitForResponse('**/crash'), openTab(app, 'Journey')]);

  const request = response.request();
  expect(response.status()).toBe(204);
  expect(request.postDataJSON()).toEqual({
    errorType: 'Error',
    frames: expect.arrayContaining([expect.objectContaining({ line: expect.any(Number) })]),
    appVersion: expect.stringMatching(/^\d+\.\d+\.\d+$/),
    platform: 'web',
  });
  expect(request.postData()).not.toContain('private_entry_text');
  expect(await request.headerValue('authorization')).toBeNull();

  await clickButton(app, 'common.crashed.back');
  await expect(getButton(app, 'today.reflect')).toBeVisible();
});
