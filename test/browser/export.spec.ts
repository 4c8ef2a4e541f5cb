import { readFile } from 'node:fs/promises';
import { LANGUAGES } from '@desktide/shared/content/languages';
import { checkIn, daysAgo, milestone, reflection } from '../support/records';
import { clickButton } from './controls';
import { expect, test } from './fixtures';
import { openExport } from './journeyActions';

for (const language of LANGUAGES) {
  test(`offline, a review in ${language} has only the year’s checked stories and milestones`, async ({
    openApp,
  }) => {
    const app = await openApp({
      language,
      records: [
        ...Array.from({ length: 365 }, (_, index) =>
          checkIn({ occurredOn: daysAgo(index), note: '[check-in]' }),
        ),
        reflection({ occurredOn: daysAgo(365), title: '[too old]' }),
        reflection({ occurredOn: daysAgo(364), title: '[Đàm phán 🎯]' }),
        reflection({ occurredOn: daysAgo(100), title: '[unchecked]' }),
        reflection({ title: '[today]' }),
        milestone({ date: daysAgo(7), title: '[milestone]' }),
      ],
    });
    await app.context.setOffline(true);
    await openExport(app);
    await clickButton(app, 'exporting.preview');
    await app.page.getByRole('checkbox', { name: '[unchecked]' }).uncheck();

    const [download] = await Promise.all([
      app.page.waitForEvent('download'),
      clickButton(app, 'exporting.share'),
    ]);
    const text = await readFile(await download.path(), 'utf8');
    expect(text).toContain(app.t('exporting.counts.reflection', { count: 2 }));
    expect(text.match(/\[.+\]/g)).toEqual(['[milestone]', '[Đàm phán 🎯]', '[today]']);
  });
}
