import { describe, expect, test, vi } from 'vitest';
import { buildPdf, readPdfSample } from '../../../test/support/pdf';
import { extractPdfText } from '../src/platform/pdf/extractPdfText';
import { importDocument } from '../src/stores/documentImport';

const TEXT = 'Nguyễn Thị Hưởng\nKế toán trưởng\n\n2019 - 2024';
const LINE = 'Closed the books in five days and trained two new accountants.';
const FIVE_MEGABYTES = 5 * 1024 * 1024;
const EXPECTED_PDFS = JSON.parse(readPdfSample('expected.json').toString());

function buildFile(name, contents) {
  const bytes = Buffer.from(contents);
  return {
    name,
    byteCount: bytes.length,
    readBytes: vi.fn(async () => bytes),
    readBase64: async () => bytes.toString('base64'),
    release: vi.fn(),
  };
}

const importFile = (file, extractPdf = extractPdfText) =>
  importDocument({ pickFile: async () => file }, extractPdf);
const importContents = (name, contents) => importFile(buildFile(name, contents));
const buildLongPdf = (pageCount) => buildPdf(Array(pageCount).fill(Array(50).fill(LINE)));

describe('a text file', () => {
  test.each([
    ['nothing unusual', TEXT],
    ['a byte order mark', `\ufeff${TEXT}`],
    ['CRLF line ends', TEXT.replaceAll('\n', '\r\n')],
    ['CR line ends', TEXT.replaceAll('\n', '\r')],
    ['Unicode line separators', TEXT.replaceAll('\n', '\u2028')],
    ['decomposed accents', TEXT.normalize('NFD')],
    ['blank lines at both ends', `\n\n${TEXT}\n \n`],
    ['a stray NUL', TEXT.replace('toán', 'to\0án')],
    ['a DOS end-of-file mark', `${TEXT}\r\n\x1a`],
  ])('with %s gives the same text', async (_, contents) => {
    expect((await importContents('cv.txt', contents)).text).toBe(TEXT);
  });

  test('of exactly 15,000 characters is read whole', async () => {
    const expected = 'ệ'.repeat(15_000);
    expect((await importContents('cv.txt', expected.normalize('NFD'))).text).toBe(expected);
  });
});

describe('a PDF', () => {
  test.each(['vi-diacritics.pdf', 'two-columns.pdf', 'letter-spaced.pdf'])(
    '%s gives its lines',
    async (name) => {
      const { pdfjsLines, lines } = EXPECTED_PDFS[name];
      const { text } = await importContents(name, readPdfSample(name));
      expect(text.split('\n')).toEqual(pdfjsLines ?? lines);
    },
  );

  test.each([
    ['vi-diacritics.pdf', 'Nguyễn Thị Hưởng Dương'],
    ['two-columns.pdf', 'Odette Penhallow'],
  ])('%s gives its largest text as the likely name', async (name, expected) => {
    expect((await importContents(name, readPdfSample(name))).likelyName).toBe(expected);
  });

  test('is recognized without its extension', async () => {
    expect((await importContents('download', buildPdf([[LINE]]))).text).toBe(LINE);
  });

  test('gives the text of every page', async () => {
    expect((await importContents('cv.pdf', buildPdf([[LINE], ['Referees']]))).text).toBe(
      `${LINE}\n\nReferees`,
    );
  });

  test('reports the pages that have no text layer', async () => {
    const { unreadPageNumbers } = await importContents('cv.pdf', buildPdf([[LINE], [], [LINE], []]));
    expect(unreadPageNumbers).toEqual([2, 4]);
  });

  test('of exactly 5 MB is read', async () => {
    const padded = Buffer.alloc(FIVE_MEGABYTES, '\n');
    buildPdf([[LINE]]).copy(padded);
    expect((await importContents('cv.pdf', padded)).text).toBe(LINE);
  });
});

test.each([
  ['over-5-mb.pdf', 'file_too_large', Buffer.alloc(FIVE_MEGABYTES + 1)],
  ['15001-characters.txt', 'file_too_long', 'a'.repeat(15_001)],
  ['5-mb.txt', 'file_too_long', 'a'.repeat(FIVE_MEGABYTES)],
  ['5-pages.pdf', 'file_too_long', buildLongPdf(5)],
  ['300-pages.pdf', 'file_too_long', buildLongPdf(300)],
  ['empty.txt', 'file_empty', ''],
  ['blank.txt', 'file_empty', '\ufeff \r\n'],
  ['web-page.DOC', 'file_word', '<html>CV</html>'],
  ['renamed-docx.pdf', 'file_word', `PK\x03\x04${'\0'.repeat(26)}[Content_Types].xml`],
  ['renamed-doc.txt', 'file_word', [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1]],
  ['renamed-rtf.txt', 'file_word', '{\\rtf1\\ansi CV}'],
  ['latin-1.txt', 'file_not_utf8', Buffer.from('Résumé', 'latin1')],
  ['utf-16.txt', 'file_not_utf8', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['utf-16-without-mark.txt', 'file_not_utf8', Buffer.from(LINE, 'utf16le')],
  ['photo.jpg', 'file_unsupported', [0xff, 0xd8, 0xff, 0xe0]],
  ['scanned.pdf', 'pdf_scanned', readPdfSample('scanned.pdf')],
  ['watermark-only.pdf', 'pdf_scanned', buildPdf(Array(3).fill(['Scanned with a phone']))],
  ['password.pdf', 'pdf_locked', readPdfSample('password.pdf')],
  ['truncated.pdf', 'pdf_broken', readPdfSample('two-columns.pdf').subarray(0, 9000)],
  ['error-page.pdf', 'pdf_broken', '<html>Not found</html>'],
  ['empty.pdf', 'pdf_broken', ''],
])('%s is refused as %s', async (name, code, contents) => {
  await expect(importContents(name, contents)).rejects.toMatchObject({ code });
});

test('a file whose read fails is refused as unreadable', async () => {
  const file = buildFile('cv.txt', TEXT);
  file.readBytes.mockRejectedValue(new Error('EIO'));
  await expect(importFile(file)).rejects.toMatchObject({ code: 'file_unreadable' });
});

test('a file over 5 MB is not read', async () => {
  const file = buildFile('cv.pdf', Buffer.alloc(FIVE_MEGABYTES + 1));
  await Promise.allSettled([importFile(file)]);
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('cancelling the picker gives null', async () => {
  expect(await importFile(null)).toBeNull();
});

describe('the picked file is released', () => {
  test.each([
    ['read', 'cv.txt', TEXT],
    ['refused for its size', 'cv.pdf', Buffer.alloc(FIVE_MEGABYTES + 1)],
    ['refused for its format', 'cv.docx', TEXT],
  ])('after it is %s', async (_, name, contents) => {
    const file = buildFile(name, contents);
    await Promise.allSettled([importFile(file)]);
    expect(file.release).toHaveBeenCalledOnce();
  });

  test('before PDF extraction starts', async () => {
    const file = buildFile('cv.pdf', buildPdf([[LINE]]));
    const extractPdf = vi.fn(extractPdfText);
    await importFile(file, extractPdf);
    expect(file.release).toHaveBeenCalledBefore(extractPdf);
  });
});
