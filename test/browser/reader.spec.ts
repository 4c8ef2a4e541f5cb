import { readPdfSample } from '../support/pdf';
import { buildDocumentAnalysis, preferenceRecords } from '../support/records';
import { clickButton, getButton, getVisibleText } from './controls';
import { expect, test as base, type App } from './fixtures';
import {
  chooseFile,
  getPreviewLines,
  getResultHeading,
  openReader,
  openReaderForm,
  previewPastedText,
  submitTypedWord,
  tapPreviewWord,
} from './readerActions';

const EXPECTED_PDFS = JSON.parse(readPdfSample('expected.json').toString());

const CV = [
  'Odette Penhallow',
  'o.penhallow@example.org | +44 7700 900731',
  'Finance lead at Kestrel Freight, 2018 - 2025',
  'Ran the Sông Hồng audit and closed the KESTREL books in five days.',
].join('\n');
const CV_DETAILS = /odette|penhallow|example\.org|900731/i;

const test = base.extend<{ reader: App; requestLog: string[] }>({
  /** A Premium user on the reader's first step. */
  async reader({ openApp }, provide) {
    const app = await openApp({ premium: true, records: preferenceRecords({ aiConsent: true }) });
    await openReaderForm(app);
    await provide(app);
  },
  /** The method, URL, headers and body of every request made from the first step on. */
  async requestLog({ reader }, provide) {
    const requestLog: string[] = [];
    reader.context.on('request', (request) => {
      const url = decodeURIComponent(request.url());
      requestLog.push(
        [request.method(), url, JSON.stringify(request.headers()), request.postData()].join(' '),
      );
    });
    await provide(requestLog);
  },
});

/** Confirms the preview, waits until the saved analysis has synced, and returns the text that was sent. */
async function sendPreview(app: App) {
  const [request] = await Promise.all([
    app.page.waitForRequest('**/ai/document'),
    app.page.waitForResponse((response) => Boolean(response.request().postData()?.includes('docAnalysis'))),
    clickButton(app, 'reader.preview.send'),
  ]);
  await getResultHeading(app).waitFor();
  return request.postDataJSON().maskedText;
}

/** Returns the contents of web storage, the history state and every SQLite file, as text. */
function dumpDeviceStorage({ page }: App) {
  return page.evaluate(async () => {
    const contents = [JSON.stringify([localStorage, sessionStorage, history.state, location.href])];
    const handles: any[] = [await navigator.storage.getDirectory()];
    for (const handle of handles) {
      if (handle.kind === 'file') contents.push(await (await handle.getFile()).text());
      else for await (const child of handle.values()) handles.push(child);
    }
    return contents.join('\n');
  });
}

test('no request holds the name, e-mail or phone of a pasted CV', async ({ reader, requestLog }) => {
  await previewPastedText(reader, CV);
  await expect(getPreviewLines(reader)).toContainText(['[NAME]', '[EMAIL] | [PHONE]']);
  await sendPreview(reader);

  expect(requestLog.join()).toContain('Finance lead');
  expect(requestLog.join()).not.toMatch(CV_DETAILS);
});

for (const fileName of ['vi-diacritics.pdf', 'two-columns.pdf', 'letter-spaced.pdf']) {
  test(`no request holds ${fileName} or its personal details`, async ({ reader, requestLog }) => {
    const { mask, keep } = EXPECTED_PDFS[fileName];
    await chooseFile(reader, fileName, readPdfSample(fileName));
    await clickButton(reader, 'reader.input.next');
    const sentText = await sendPreview(reader);

    const expectedTexts = [...keep, ...mask.map(({ type }) => `[${type}]`)];
    const forbiddenTexts = [...mask.map(({ text }) => text), fileName, '%PDF-', btoa('%PDF-1')];
    expect(expectedTexts.filter((text) => !sentText.includes(text))).toEqual([]);
    expect(forbiddenTexts.filter((text) => requestLog.join().includes(text))).toEqual([]);
  });
}

for (const [fileName, code] of [
  ['scanned.pdf', 'pdf_scanned'],
  ['password.pdf', 'pdf_locked'],
]) {
  test(`${fileName} is refused on the device`, async ({ reader, requestLog }) => {
    await chooseFile(reader, fileName, readPdfSample(fileName));

    await expect(reader.page.getByRole('alert')).toHaveText(reader.t(`failure.${code}`));
    // A background sync with nothing to upload may run at any time.
    const uploads = requestLog.filter(
      (request) => !request.startsWith('GET') && !request.includes('"records":[]'),
    );
    expect(uploads).toEqual([]);
  });
}

test('the text that is sent is the preview as the user edited it', async ({ reader }) => {
  const expectedLines = [
    '[NAME]',
    '[EMAIL] | [PHONE]',
    'Finance lead at [NAME] Freight, 2018 - 2025',
    'Ran the [NAME] audit and closed the [NAME] books in five days.',
  ];
  await previewPastedText(reader, CV);
  await tapPreviewWord(reader, 'days');
  await tapPreviewWord(reader, '[NAME]');
  await tapPreviewWord(reader, 'Kestrel');
  await tapPreviewWord(reader, 'Freight');
  await clickButton(reader, 'reader.preview.undo');
  await submitTypedWord(reader, ' song  hong');

  await expect(getPreviewLines(reader)).toHaveText(expectedLines);
  expect(await sendPreview(reader)).toBe(expectedLines.join('\n'));
});

test('the device stores only the masked text', async ({ reader }) => {
  await previewPastedText(reader, CV);
  await sendPreview(reader);

  const storage = await dumpDeviceStorage(reader);
  expect(storage.includes('Finance lead')).toBe(true);
  expect(storage.match(CV_DETAILS)?.[0]).toBeUndefined();
});

test('a text that its masks push over the limit cannot be sent', async ({ reader }) => {
  await previewPastedText(reader, 'Ha '.padEnd(15_000, 'ledger '));
  await tapPreviewWord(reader, 'Ha');

  await expect(reader.page.getByRole('alert')).toHaveText(reader.t('reader.preview.tooLong'));
  await expect(getButton(reader, 'reader.preview.send')).toBeDisabled();
});

test('a saved analysis can be opened and deleted without Premium', async ({ openApp }) => {
  const analysis = buildDocumentAnalysis();
  const app = await openApp({ records: [analysis] });
  await openReader(app);
  await getVisibleText(app, analysis.body.result.summary).click();
  await expect(getVisibleText(app, analysis.body.result.fit)).toBeVisible();

  await clickButton(app, 'common.delete');
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: app.t('common.delete') })
    .click();
  await expect(getVisibleText(app, app.t('reader.intro.title'))).toBeVisible();
});
