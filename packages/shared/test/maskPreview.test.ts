import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyMasks, findMaskSpans } from '../src/rules/masking/mask';
import {
  createPreviewBuilder,
  parseMaskedText,
  splitIntoRows,
  splitIntoTokens,
} from '../src/rules/maskPreview';

const DOCUMENTS = readFileSync(new URL('../../../test/data/masking.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

const CV = { kind: 'cv', text: 'Name: Odette Penhallow\nLed Kestrel for a year. KESTREL shipped.' };

const joinTexts = (parts) => parts.map(({ text }) => text).join('');
const listWords = (text) => splitIntoTokens(text).flatMap((token) => (token.isWord ? [token.text] : []));
const listVisibleWords = ({ segments }) =>
  segments.flatMap(({ text, maskType }) => (maskType ? [] : listWords(text)));

const documentWithWords = fc
  .constantFrom(...DOCUMENTS)
  .chain(({ text, kind }) =>
    fc.tuple(fc.constant({ text, kind }), fc.shuffledSubarray(listWords(text), { maxLength: 8 })),
  );

describe('the preview', () => {
  test('equals the output of the masker for any added words', () => {
    fc.assert(
      fc.property(documentWithWords, ([input, addedWords]) => {
        const expected = applyMasks(input.text, findMaskSpans({ ...input, addedWords }));
        expect(createPreviewBuilder(input).buildPreview(addedWords).maskedText).toBe(expected);
      }),
      { numRuns: 40 },
    );
  });

  test('has no word left once every word has been tapped', () => {
    const remainingWords = DOCUMENTS.flatMap((input) => {
      const { buildPreview } = createPreviewBuilder(input);
      return listVisibleWords(buildPreview(listVisibleWords(buildPreview([]))));
    });
    expect(remainingWords).toEqual([]);
  });

  test('records the added word on its own masks and not on a detected one', () => {
    const { segments } = createPreviewBuilder(CV).buildPreview(['kestrel', 'Odette']);
    const masks = segments.filter(({ maskType }) => maskType);
    expect(masks.map(({ addedWord }) => addedWord)).toEqual([undefined, 'kestrel', 'kestrel']);
  });

  test.each([
    ['kestrel', 2],
    ['Kes', 0],
    ['.*', 0],
  ])('counts the matches of "%s" as %i', (word, expected) => {
    expect(createPreviewBuilder(CV).countMatches(word)).toBe(expected);
  });
});

describe('rows', () => {
  test('are the lines of the text, blank ones included', () => {
    const rows = splitIntoRows(parseMaskedText('[NAME]\n\nCall [PHONE] today\nEnd'));
    expect(rows.map(joinTexts)).toEqual(['[NAME]', '', 'Call [PHONE] today', 'End']);
  });

  test('hold every character but the line ends', () => {
    const piece = fc.constantFrom('[NAME]', '[OTHER]', ' ', '\n', 'word', 'long line '.repeat(70));
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
        const text = pieces.join('');
        expect(joinTexts(splitIntoRows(parseMaskedText(text)).flat())).toBe(text.replaceAll('\n', ''));
      }),
    );
  });

  test('stay short when 15,000 characters are on one line', () => {
    const rows = splitIntoRows([{ text: 'word '.repeat(3000) }]);
    expect(Math.max(...rows.map((row) => joinTexts(row).length))).toBe(605);
  });
});

test.each([
  ['Nguyễn’s team, (Huế).', ['Nguyễn', 's', 'team', 'Huế']],
  ['Born 12/03/1990.', ['Born', '12/03/1990']],
  ['Skype: thien.td_90', ['Skype', 'thien.td_90']],
  ['H Ọ C V Ấ N 2019', ['H Ọ C V Ấ N', '2019']],
])('the tappable words of "%s" are %j', (text, expected) => {
  expect(listWords(text)).toEqual(expected);
});
