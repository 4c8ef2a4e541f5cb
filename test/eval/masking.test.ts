import { applyMasks, findMaskSpans, type MaskInput } from '@desktide/shared/rules/masking/mask';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readJsonLines } from './files';
import { findMistakes, type LabelledDocument, leaks } from './maskingScore';

function read(name: string) {
  return readJsonLines<LabelledDocument & MaskInput>(new URL(`../data/${name}.jsonl`, import.meta.url));
}

function mask(input: MaskInput) {
  return applyMasks(input.text, findMaskSpans(input));
}

const documents = ['masking', 'masking-tuning', 'masking-pdf']
  .flatMap(read)
  .map((document) => ({ ...document, maskedText: mask(document) }));

const mistakes = documents.map((document) => findMistakes(document, document.maskedText));

test('known documents leak only the items that no general rule covers', () => {
  expect(mistakes.flatMap(({ leaked }) => leaked.map(({ text }) => text))).toEqual([
    'Đăng',
    'thieubachviet',
    'Phòng 302, nhà E3, khu Ngoại giao đoàn Trung Tự, 6 Đặng Văn Ngữ',
    'Ottoline Prewitt',
    'Kwabena Ofori-Lyle',
    '77 Tinsmith Alley in Somerville',
    'Matthias Oberländer',
    'Đăng',
  ]);
});

test('known documents lose only the strings that read as personal details', () => {
  expect(mistakes.flatMap(({ lost }) => lost)).toEqual([
    '842.310 905.774 1.036.250',
    'Clean Water',
    'Robert Bosch',
    'Little Owl',
    'Caldicott Guardian',
    'Carl Zeiss',
    'Safety First, Every Shift',
  ]);
});

test('choosing the wrong kind of document leaks no e-mail or phone', () => {
  for (const document of documents) {
    const { leaked } = findMistakes(
      document,
      mask({ ...document, kind: document.kind === 'cv' ? 'jd' : 'cv' }),
    );
    expect(leaked.filter(({ type }) => type === 'EMAIL' || type === 'PHONE')).toEqual([]);
  }
});

test.each<[string, (text: string) => string]>([
  ['decomposed accents', (text) => text.normalize('NFD')],
  ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['blank lines and trailing spaces', (text) => `\n \n${text.replaceAll('\n', ' \n\n')} \n`],
  ['non-breaking spaces', (text) => text.replaceAll(' ', '\u00a0')],
  ['a byte order mark', (text) => `\ufeff${text}`],
  [
    'no accents',
    (text) => text.normalize('NFD').replace(/\p{M}/gu, '').replaceAll('đ', 'd').replaceAll('Đ', 'D'),
  ],
])('a document with %s is masked like a clean one', (_, retype) => {
  for (const document of documents) {
    expect(mask({ ...document, text: retype(document.text) })).toBe(retype(document.maskedText));
  }
});

test('highlights are in order, never overlap and never split a character', () => {
  const lines = documents.flatMap(({ text }) => text.normalize('NFD').split('\n'));
  const piece = fc.oneof(
    fc.constantFrom(...lines),
    fc.constantFrom(' ', '\n', ', '),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(fc.array(piece), fc.array(piece), piece, (pieces, addedWords, likelyName) => {
      const text = pieces.join('');
      let previousEnd = 0;
      for (const { start, end } of findMaskSpans({ text, kind: 'cv', addedWords, likelyName })) {
        expect(start).toBeGreaterThanOrEqual(previousEnd);
        expect(end).toBeGreaterThan(start);
        expect(text.charAt(start) + text.charAt(end)).not.toMatch(/[\u0300-\u036f\udc00-\udfff]/);
        previousEnd = end;
      }
      expect(previousEnd).toBeLessThanOrEqual(text.length);
    }),
    { numRuns: 300 },
  );
});

test('a Vietnamese mobile number is masked however it is grouped, between any two lines', () => {
  const line = fc.constantFrom(...documents.flatMap(({ text }) => text.split('\n')));
  const phone = fc
    .tuple(
      fc.constantFrom('0', '+84', '+84 ', '(+84) ', '84'),
      fc.stringMatching(/^[35789][1-9]{8}$/),
      fc.constantFrom(/(...)(...)(...)/, /(..)(...)(....)/, /(..)(....)(...)/),
      fc.constantFrom('', ' ', '.', '-'),
    )
    .map(([prefix, digits, groups, gap]) => prefix + digits.replace(groups, `$1${gap}$2${gap}$3`));
  fc.assert(
    fc.property(line, phone, line, fc.constantFrom('\n', ' ', ' | ', ' - '), (above, text, below, gap) => {
      expect(leaks({ type: 'PHONE', text }, mask({ text: [above, text, below].join(gap), kind: 'cv' }))).toBe(
        false,
      );
    }),
    { numRuns: 1000 },
  );
});

test('the score counts a partly masked item as a leak', () => {
  expect(leaks({ type: 'NAME', text: 'Lê Văn An' }, '[NAME] VĂN AN')).toBe(true);
  expect(leaks({ type: 'PHONE', text: '0912 345 678' }, '[PHONE] 345-678')).toBe(true);
  expect(leaks({ type: 'NAME', text: 'Lê Văn An' }, 'văn [NAME] an toàn')).toBe(false);
});
