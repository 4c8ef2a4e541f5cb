import { buildPdf, readPdfSample } from '../../support/pdf';
import { preferenceRecords, skill, TODAY } from '../../support/records';
import { clickButton, getVisibleText } from '../controls';
import {
  chooseFile,
  getPreviewLines,
  getResultHeading,
  openReader,
  submitTypedWord,
  tapPreviewWord,
} from '../readerActions';
import { scene } from '../scene';

const SAMPLES = {
  en: { fileName: 'two-columns.pdf', word: 'Economics', skillName: 'Budgeting' },
  vi: { fileName: 'vi-diacritics.pdf', word: 'lương', skillName: 'Lập ngân sách' },
};

const PARTLY_SCANNED_PDF = buildPdf([['Finance lead, 2018 - 2025', 'Closed the books in five days.'], []]);

scene('reading a CV', async ({ openApp, look, language }) => {
  const { fileName, word, skillName } = SAMPLES[language];
  const app = await openApp({
    records: [...preferenceRecords({ aiConsent: true }), skill({ name: skillName })],
  });
  const { page, context, t } = app;
  await app.account.buyPremium(new Date(`${TODAY}T11:00`).getTime());
  await page.reload();
  await openReader(app);
  await look('empty');

  await clickButton(app, 'reader.start');
  await chooseFile(app, 'scanned.pdf', readPdfSample('scanned.pdf'));
  await getVisibleText(app, t('failure.pdf_scanned')).waitFor();
  await look('refused file');

  await chooseFile(app, 'CV_Finance_Lead_2027_final_version_2.pdf', PARTLY_SCANNED_PDF);
  await getVisibleText(app, t('reader.input.unreadPages', { count: 1, pages: 2 })).waitFor();
  await look('partly scanned file');

  await chooseFile(app, fileName, readPdfSample(fileName), 'reader.input.fileRead');
  await getVisibleText(app, fileName).waitFor();
  await clickButton(app, 'reader.input.next');
  await getPreviewLines(app).first().waitFor();
  await look('preview');

  await tapPreviewWord(app, word);
  await submitTypedWord(app, 'Kestrel');
  await getVisibleText(app, t('reader.words.notFound')).waitFor();
  await look('typed word');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await context.setOffline(true);
  await clickButton(app, 'reader.preview.send');
  await getVisibleText(app, t('failure.offline')).waitFor();
  await look('offline');

  await context.setOffline(false);
  await clickButton(app, 'common.retry');
  await getResultHeading(app).waitFor();
  await clickButton(app, 'reader.result.sentText');
  await look('result');

  await page.clock.fastForward('02:00:00');
  await clickButton(app, 'common.goBack');
  await getVisibleText(app, t('reader.saved')).waitFor();
  await look('saved after expiry');
});
