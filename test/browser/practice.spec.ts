import { CATALOGUE } from '@desktide/shared/content/catalogue/words';
import { LANGUAGES } from '@desktide/shared/content/languages';
import { checkIn, daysAgo } from '../support/records';
import { clickButton, getVisibleText, openTab } from './controls';
import { expect, test } from './fixtures';
import { getRow } from './journeyActions';

for (const language of LANGUAGES) {
  test(`offline, a pattern leads to a finished topic on the timeline in ${language}`, async ({ openApp }) => {
    const { name, steps } = CATALOGUE[language].boundaries;
    const records = Array.from({ length: 7 }, (_, index) =>
      checkIn({ occurredOn: daysAgo(index + 1), choice: index < 4 ? 'stayed-late' : null }),
    );
    const app = await openApp({ language, records });
    const { page, t } = app;
    await app.context.setOffline(true);

    await openTab(app, 'Insights');
    await getRow(app, t('tags.after-hours')).click();
    await clickButton(app, 'practice.start');
    await expect(getVisibleText(app, t('practice.change.share', { tagged: 4, count: 7 }))).toBeVisible();
    for (const step of steps.slice(0, -1)) await page.getByRole('checkbox', { name: step }).click();
    await clickButton(app, 'common.goBack');
    await expect(getVisibleText(app, t('practice.resume'))).toBeVisible();
    await clickButton(app, 'common.goBack');

    await openTab(app, 'Today');
    await page.getByRole('checkbox', { name: steps.at(-1) }).click();
    await openTab(app, 'Journey');
    await expect(getRow(app, t('journey.topicDone'))).toContainText(name);
  });
}
