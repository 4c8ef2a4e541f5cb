import { skill } from '../support/records';
import { clickButton, getButton, getTextbox, getVisibleText, openTab } from './controls';
import { expect, test, type App } from './fixtures';
import { getRow, openJourney } from './journeyActions';
import { settle } from './settle';

const FORMS = [
  {
    openList: (app: App) => openTab(app, 'Practice'),
    buttonKey: 'practice.newTopic',
    keyPrefix: 'practice.form',
    nameLimit: 60,
  },
  {
    openList: (app: App) => openJourney(app, 'milestones'),
    buttonKey: 'milestone.new',
    keyPrefix: 'milestone',
    nameLimit: 80,
  },
  {
    openList: (app: App) => openJourney(app, 'skills'),
    buttonKey: 'skill.new',
    keyPrefix: 'skill',
    nameLimit: 40,
  },
];

/** Returns the name field. */
async function openForm(app: App, { openList, buttonKey, keyPrefix }: (typeof FORMS)[number]) {
  await openList(app);
  await clickButton(app, buttonKey);
  return getTextbox(app, `${keyPrefix}.name`);
}

/** Taps Save twice, then the same point once the next screen shows `name`. The clock is paused meanwhile. */
async function tapSaveRepeatedly(app: App, name: string) {
  const { page } = app;
  const saveButton = getButton(app, 'common.save');
  const box = (await saveButton.boundingBox())!;
  const [x, y] = [box.x + box.width * 0.9, box.y + box.height / 2];
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await page.mouse.dblclick(x, y);
  await expect(saveButton).toBeHidden();
  await page.getByText(name).filter({ visible: true }).waitFor();
  await page.mouse.click(x, y);
  await page.clock.resume();
  await settle(page);
}

test('a blank name is rejected with a message on every form', async ({ openApp }) => {
  const app = await openApp();
  for (const form of FORMS) {
    const nameField = await openForm(app, form);
    await nameField.fill('   ');
    await clickButton(app, 'common.save');
    await expect(getVisibleText(app, app.t(`${form.keyPrefix}.nameMissing`))).toBeVisible();

    await nameField.clear();
    await clickButton(app, 'common.close');
  }
});

test('a name over the limit disables Save and is not truncated on any form', async ({ openApp }) => {
  const app = await openApp();
  for (const form of FORMS) {
    const name = 'ệ'.normalize('NFD').repeat(form.nameLimit + 2);
    const nameField = await openForm(app, form);
    await nameField.fill(name);
    await expect(getVisibleText(app, '2 characters too many')).toBeVisible();
    await expect(getButton(app, 'common.save')).toBeDisabled();
    await expect(nameField).toHaveValue(name);

    await clickButton(app, 'common.close');
    await clickButton(app, 'common.leave.discard');
  }
});

test('repeated taps on Save have the effect of one tap on every form', async ({ openApp }) => {
  const app = await openApp();
  for (const [index, form] of FORMS.entries()) {
    const name = `Record ${index}`;
    const nameField = await openForm(app, form);
    await nameField.fill(name);
    await tapSaveRepeatedly(app, name);

    await app.page.reload();
    await form.openList(app);
    await expect(getRow(app, name)).toHaveCount(1);
    await expect(getVisibleText(app, 'Archived')).toBeHidden();
  }
});

test('a duplicate skill is rejected regardless of case, accents and spacing', async ({ openApp }) => {
  const app = await openApp({ language: 'vi', records: [skill({ name: 'Đàm phán' })] });
  await openJourney(app, 'skills');
  await clickButton(app, 'skill.new');
  await getTextbox(app, 'skill.name').fill(' DAM  phan ');

  await expect(getVisibleText(app, app.t('skill.repeated', { name: 'Đàm phán' }))).toBeVisible();
  await expect(getButton(app, 'common.save')).toBeDisabled();
  await expect(getTextbox(app, 'skill.name')).toHaveValue(' DAM  phan ');
});
