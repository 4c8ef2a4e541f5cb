import { sampleJournal } from '../../../dev/samples/index';
import { TODAY } from '../../support/records';
import { clickButton } from '../controls';
import { openExport } from '../journeyActions';
import { scene } from '../scene';

scene('an export for a review', async ({ openApp, look, language }) => {
  const samples = sampleJournal(language, TODAY);
  const app = await openApp({
    records: [
      samples.find(({ type, body }) => type === 'entry' && body.followUp),
      ...['milestone', 'assessment', 'skill'].map((type) => samples.find((record) => record.type === type)),
    ],
  });
  await openExport(app);
  await look('choices');

  await clickButton(app, 'exporting.preview');
  await app.page.getByRole('checkbox', { name: app.t('assessment.total', { total: 43, top: 75 }) }).uncheck();
  await look('preview');
});

scene('an empty export', async ({ openApp, look }) => {
  const app = await openApp();
  await openExport(app);
  await clickButton(app, 'exporting.preview');
  await look('empty');
});
