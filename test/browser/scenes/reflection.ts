import { topic } from '../../support/records';
import { clickButton, getButton, getRadio, getTextbox } from '../controls';
import { scene } from '../scene';

scene('a reflection', async ({ openApp, look, language }) => {
  const app = await openApp({ records: [topic({ name: language === 'vi' ? 'Lắng nghe' : 'Listening' })] });
  const getExample = (field: string) => app.t(`events.deadline.${field}`);

  await clickButton(app, 'today.reflect');
  await getRadio(app, 'events.manager.name').click();
  await getTextbox(app, 'reflection.event.label').fill(getExample('title'));
  await look('step 1');

  await clickButton(app, 'common.next');
  await getTextbox(app, 'reflection.moment.label').fill(getExample('moment'));
  await getRadio(app, 'moods.2').click();
  await look('step 2');

  await clickButton(app, 'common.close');
  await clickButton(app, 'today.reflect');
  await getButton(app, 'reflection.resume.resume').waitFor();
  await look('resume');

  await clickButton(app, 'reflection.resume.resume');
  await clickButton(app, 'common.next');
  await app.page.getByRole('checkbox', { name: app.t('values.honesty') }).click();
  await look('step 3');

  await clickButton(app, 'common.next');
  await getTextbox(app, 'reflection.takeaway.label').fill(getExample('takeaway'));
  await look('step 4');

  await clickButton(app, 'common.finish');
  await getButton(app, 'entry.tags.add').waitFor();
  await app.page.clock.fastForward(3000);
  await look('entry');

  await clickButton(app, 'entry.tags.add');
  await look('add a tag');

  await clickButton(app, 'common.cancel');
  await clickButton(app, 'common.delete');
  await look('delete');
});
