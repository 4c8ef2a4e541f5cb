import { sampleJournal } from '../../../dev/samples/index';
import { daysAgo, TODAY } from '../../support/records';
import { clickButton, getTextbox, getVisibleText } from '../controls';
import { getRow, openJourney } from '../journeyActions';
import { scene } from '../scene';

scene('an empty Journey', async ({ openApp, look }) => {
  const app = await openApp();
  for (const segment of ['timeline', 'milestones', 'skills', 'streak'] as const) {
    await openJourney(app, segment);
    await look(`empty ${segment}`);
  }
});

scene('the timeline', async ({ openApp, look, language }) => {
  const samples = sampleJournal(language, TODAY);
  const app = await openApp({
    records: [
      samples.find(({ type, body }) => type === 'entry' && body.occurredOn === daysAgo(1)),
      samples.find(({ type, body }) => type === 'entry' && body.kind === 'reflection'),
      samples.find(({ type, body }) => type === 'topic' && body.status === 'done'),
      samples.find(({ type }) => type === 'milestone'),
      ...samples.filter(({ type }) => type === 'assessment'),
    ],
  });
  await openJourney(app, 'timeline');
  await look('timeline');

  await getTextbox(app, 'journey.search.label').fill('%');
  await getVisibleText(app, app.t('journey.search.none')).waitFor();
  await look('no results');
});

scene('milestones, skills and the streak', async ({ openApp, look, language }) => {
  const records = sampleJournal(language, TODAY);
  const app = await openApp({ records });

  await openJourney(app, 'milestones');
  await look('milestones');
  await getRow(app, records.find((record) => record.type === 'milestone')!.body.title).click();
  await look('milestone form');
  await getRow(app, `${app.t('common.date')}:`).click();
  await look('milestone date');
  await clickButton(app, 'common.cancel');
  await clickButton(app, 'common.close');

  await openJourney(app, 'skills');
  await look('skills');
  await clickButton(app, 'skill.new');
  await getTextbox(app, 'skill.name').fill(records.find((record) => record.type === 'skill')!.body.name);
  await look('duplicate skill');
  await clickButton(app, 'common.close');
  await clickButton(app, 'common.leave.discard');

  await openJourney(app, 'streak');
  await look('streak');
  await getRow(app, app.t('common.entries', { count: 1 }))
    .first()
    .click();
  await look('day');
});
