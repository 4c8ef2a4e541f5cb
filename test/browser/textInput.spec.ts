import { clickButton, getButton, getTextbox, getVisibleText } from './controls';
import { setDisplay } from './display';
import { getEntryCards, startReflection } from './entryActions';
import { expect, test, type App } from './fixtures';
import { nextSync, settle } from './settle';

const SMALL_AND_LARGE = { language: 'vi', textScale: 2, viewport: { width: 360, height: 640 } } as const;

/** The part of a 360×640 screen that an open keyboard leaves visible. */
const ABOVE_KEYBOARD = { width: 360, height: 380 };

/** Emulates an input method: shows each composition state, with an autosave after it, and commits the last. */
async function composeWord({ context, page }: App, states: string[]) {
  const session = await context.newCDPSession(page);
  for (const text of states) {
    const selection = { selectionStart: text.length, selectionEnd: text.length };
    await session.send('Input.imeSetComposition', { text, ...selection });
    await settle(page);
  }
  await session.send('Input.insertText', { text: states.at(-1)! });
}

test('an autosave does not disturb Telex composition in the middle of a note', async ({ openApp }) => {
  const app = await openApp({ language: 'vi' });
  await clickButton(app, 'moods.3');
  const note = getTextbox(app, 'checkIn.note');
  await note.fill('Hôm nay họp với đối tác');
  await note.evaluate((input: HTMLTextAreaElement) => input.setSelectionRange(12, 12));
  await composeWord(app, ['l', 'la', 'lai', 'lại']);
  await app.page.keyboard.type(' ');

  await expect(note).toHaveValue('Hôm nay họp lại với đối tác');
});

test('a Telex word may exceed the limit while it is composed', async ({ openApp }) => {
  const app = await openApp({ language: 'vi' });
  await clickButton(app, 'moods.3');
  await getTextbox(app, 'checkIn.note').fill(`${'a'.repeat(136)} `);
  await composeWord(app, ['m', 'me', 'mee', 'meet', 'meetj', 'mệt']);
  await expect(getVisibleText(app, '140 / 140')).toBeVisible();
  await clickButton(app, 'common.save');

  await expect(getEntryCards(app, 'aaa mệt')).toHaveCount(1);
});

test('an emoji counts as one character in the form and on the server', async ({ openApp }) => {
  const app = await openApp();
  const text = `${'a'.repeat(139)}👩🏽‍💻`;
  await clickButton(app, 'moods.3');
  await getTextbox(app, 'checkIn.note').fill(`${text}b`);
  await expect(app.page.getByRole('alert')).toHaveText('1 character too many');
  await expect(getButton(app, 'common.save')).toBeDisabled();
  await app.page.keyboard.press('Backspace');
  await Promise.all([nextSync(app.page), clickButton(app, 'common.save')]);

  const { records } = await app.account.sync([], null);
  expect(records.filter(({ type }) => type === 'entry')).toMatchObject([{ body: { note: text } }]);
});

test('a title with decomposed accents counts one character per letter', async ({ openApp }) => {
  const app = await openApp();
  await clickButton(app, 'today.reflect');
  await getTextbox(app, 'reflection.event.label').fill('e\u0323\u0302'.repeat(80));

  await expect(getVisibleText(app, '80 / 80')).toBeVisible();
  await expect(getButton(app, 'common.next')).toBeEnabled();
});

test('text over the limit blocks Next and is not truncated', async ({ openApp }) => {
  const app = await openApp();
  await startReflection(app, 'Demo');
  const moment = getTextbox(app, 'reflection.moment.label');
  await moment.fill('a'.repeat(1050));

  await expect(app.page.getByRole('alert')).toHaveText('50 characters too many');
  await expect(moment).toHaveValue('a'.repeat(1050));
  await expect(getButton(app, 'common.next')).toBeDisabled();
});

test('Save stays above the keyboard with a full note at 200% text', async ({ openApp }) => {
  const app = await openApp(SMALL_AND_LARGE);
  await clickButton(app, 'moods.3');
  await setDisplay(app.page, { viewport: ABOVE_KEYBOARD });
  await getTextbox(app, 'checkIn.note').fill('Họp lại '.repeat(18).slice(0, 140));

  await expect(getButton(app, 'common.save')).toBeInViewport({ ratio: 1 });
});

test('Back and Next stay above the keyboard with a full moment at 200% text', async ({ openApp }) => {
  const app = await openApp(SMALL_AND_LARGE);
  await startReflection(app, 'Họp quý');
  await setDisplay(app.page, { viewport: ABOVE_KEYBOARD });
  await getTextbox(app, 'reflection.moment.label').fill('Khách hỏi '.repeat(100));

  await expect(getButton(app, 'common.back')).toBeInViewport({ ratio: 1 });
  await expect(getButton(app, 'common.next')).toBeInViewport({ ratio: 1 });
});

test('a change of system text size resizes the open form and keeps its text', async ({ openApp }) => {
  const app = await openApp();
  const text = 'We met. '.repeat(38);
  await startReflection(app, 'Demo');
  const moment = getTextbox(app, 'reflection.moment.label');
  await moment.fill(text);
  await setDisplay(app.page, { textScale: 2 });

  await expect(moment).toHaveCSS('font-size', '32px');
  await expect(moment).toHaveValue(text);
});
