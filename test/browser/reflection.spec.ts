import { checkIn, reflection } from '../support/records';
import { clickButton, getButton, getRadio, getTextbox, getVisibleText } from './controls';
import { getEntryCards, saveCheckIn, saveReflection, startReflection } from './entryActions';
import { expect, test, type App } from './fixtures';
import { settle } from './settle';

const REFLECTION = {
  title: 'Renewal call',
  moment: 'She asked for the figures twice.',
  takeaway: 'Next time, I will bring the figures.',
};

async function editTitle(app: App, oldTitle: string, newTitle: string) {
  await getEntryCards(app, oldTitle).click();
  await clickButton(app, 'common.edit');
  await getTextbox(app, 'reflection.event.label').fill(newTitle);
}

test('finishing the four steps opens the entry with every field', async ({ openApp }) => {
  const app = await openApp();
  await saveReflection(app, { ...REFLECTION, eventType: 'client', values: ['trust'] });

  for (const text of [...Object.values(REFLECTION), 'Trust', 'Difficult clients']) {
    await expect(getVisibleText(app, text)).toBeVisible();
  }
});

test('a draft left on step 2 resumes with the data of both steps', async ({ openApp }) => {
  const app = await openApp();
  await startReflection(app, REFLECTION.title);
  await getTextbox(app, 'reflection.moment.label').fill(REFLECTION.moment);
  await clickButton(app, 'common.close');
  await clickButton(app, 'today.reflect');
  await expect(getVisibleText(app, 'You left “Renewal call” at step 2.')).toBeVisible();
  await clickButton(app, 'reflection.resume.resume');

  await expect(getTextbox(app, 'reflection.moment.label')).toHaveValue(REFLECTION.moment);
  await clickButton(app, 'common.back');
  await expect(getTextbox(app, 'reflection.event.label')).toHaveValue(REFLECTION.title);
});

test('a draft survives a forced close up to its last character', async ({ openApp }) => {
  const app = await openApp({ language: 'vi' });
  await startReflection(app, 'Họp quý');
  await getTextbox(app, 'reflection.moment.label').pressSequentially('Khách hỏi lại về giá.');
  await settle(app.page);
  await app.page.reload();
  await clickButton(app, 'today.reflect');
  await clickButton(app, 'reflection.resume.resume');

  await expect(getTextbox(app, 'reflection.moment.label')).toHaveValue('Khách hỏi lại về giá.');
});

test('a title of spaces enables no Next and leaves no draft', async ({ openApp }) => {
  const app = await openApp();
  await clickButton(app, 'today.reflect');
  await getTextbox(app, 'reflection.event.label').fill('   ');
  await expect(getButton(app, 'common.next')).toBeDisabled();
  await clickButton(app, 'common.close');
  await clickButton(app, 'today.reflect');

  await expect(getTextbox(app, 'reflection.event.label')).toHaveValue('');
});

test('a cancelled edit leaves the entry unchanged', async ({ openApp }) => {
  const app = await openApp({ records: [reflection({ title: 'Demo' })] });
  await editTitle(app, 'Demo', 'Demo 2');
  await app.page.clock.fastForward(5000);
  await clickButton(app, 'common.close');
  await clickButton(app, 'common.leave.discard');

  await expect(app.page.getByRole('heading', { name: 'Demo', exact: true })).toBeVisible();
});

test('a saved edit replaces the entry and leaves the draft untouched', async ({ openApp }) => {
  const app = await openApp({ records: [reflection({ title: 'Demo' })] });
  await startReflection(app, 'Renewal call');
  await clickButton(app, 'common.close');
  await editTitle(app, 'Demo', 'Demo 2');
  for (let step = 1; step < 4; step++) await clickButton(app, 'common.next');
  await clickButton(app, 'common.save');
  await clickButton(app, 'common.goBack');

  await expect(getEntryCards(app, 'Demo')).toHaveText([/Demo 2/]);
  await clickButton(app, 'today.reflect');
  await expect(getVisibleText(app, 'You left “Renewal call” at step 2.')).toBeVisible();
});

test('"Reflect on this" starts from the note of the check-in', async ({ openApp }) => {
  const app = await openApp({ records: [checkIn({ note: 'The quote came back' })] });
  await getEntryCards(app, 'The quote came back').click();
  await clickButton(app, 'entry.reflect');
  await getTextbox(app, 'reflection.event.label').fill('Quote');
  await clickButton(app, 'common.next');

  await expect(getTextbox(app, 'reflection.moment.label')).toHaveValue('The quote came back');
});

test('an entry is deleted after a confirmation', async ({ openApp }) => {
  const app = await openApp({ records: [checkIn({ note: 'The quote came back' })] });
  await getEntryCards(app, 'The quote came back').click();
  await clickButton(app, 'common.delete');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(getVisibleText(app, 'No entries yet today')).toBeVisible();
});

test('tapping the event that a check-in preselected keeps it selected', async ({ openApp }) => {
  const app = await openApp();
  await saveCheckIn(app, { note: 'A client yelled at me' });
  await getEntryCards(app, 'A client yelled at me').click();
  await clickButton(app, 'entry.reflect');
  const eventChip = getRadio(app, 'events.client.name');
  await expect(eventChip).toBeChecked();

  await eventChip.click();
  await settle(app.page);
  await expect(eventChip).toBeChecked();
});
