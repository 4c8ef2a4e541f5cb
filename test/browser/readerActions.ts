import { clickButton, getTextbox, openTab } from './controls';
import type { App } from './fixtures';

export async function openReader(app: App) {
  await openTab(app, 'Journey');
  await clickButton(app, 'reader.title');
}

export async function openReaderForm(app: App) {
  await openReader(app);
  await clickButton(app, 'reader.start');
}

export async function chooseFile(
  { page, t }: App,
  name: string,
  buffer: Buffer,
  buttonKey = 'reader.input.chooseFile',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t(buttonKey) }).click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

export async function previewPastedText(app: App, text: string) {
  await getTextbox(app, 'reader.input.paste').fill(text);
  await clickButton(app, 'reader.input.next');
}

export function getPreviewLines({ page }: App) {
  return page.getByTestId('masked-line');
}

export function tapPreviewWord(app: App, word: string) {
  return getPreviewLines(app).getByText(word, { exact: true }).last().tap();
}

export async function submitTypedWord(app: App, word: string) {
  await clickButton(app, 'reader.preview.typeWord');
  await getTextbox(app, 'reader.words.label').fill(word);
  await clickButton(app, 'reader.words.add');
}

export function getResultHeading({ page, t }: App) {
  return page.getByRole('heading', { name: t('reader.result.talkingPoints') });
}
