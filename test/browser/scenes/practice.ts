import { CATALOGUE } from '@desktide/shared/content/catalogue/words';
import { sampleJournal } from '../../../dev/samples/index';
import { TODAY } from '../../support/records';
import { clickButton, getButton, getTextbox, openTab } from '../controls';
import { getRow } from '../journeyActions';
import { scene } from '../scene';

scene('a first topic', async ({ openApp, look, language }) => {
  const app = await openApp();
  await openTab(app, 'Practice');
  await look('empty');

  await clickButton(app, 'practice.newTopic');
  await clickButton(app, 'practice.form.browse');
  await look('catalogue');
  await clickButton(app, 'common.cancel');

  await getTextbox(app, 'practice.form.name').fill(CATALOGUE[language].recovery.aim);
  await clickButton(app, 'common.save');
  await clickButton(app, 'practice.topic.archive');
  await getButton(app, 'practice.topic.restore').waitFor();
  await look('archived without steps');
});

scene('active topics', async ({ openApp, look, language }) => {
  const records = sampleJournal(language, TODAY);
  const patternTopic = records.filter((record) => record.type === 'topic').find(({ body }) => body.tag)!;
  const app = await openApp({ records });
  await openTab(app, 'Practice');
  await look('tab');

  await getRow(app, patternTopic.body.name).click();
  await look('topic');

  await clickButton(app, 'common.goBack');
  await clickButton(app, 'practice.newTopic');
  await getTextbox(app, 'practice.form.step', { step: 1 }).fill(CATALOGUE[language].focus.steps[0]!);
  await clickButton(app, 'practice.form.addStep');
  await clickButton(app, 'common.save');
  await look('form without a name');
});
