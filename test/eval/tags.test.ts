import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findTags } from '@desktide/shared/rules/tagging/findTags';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readJsonLines, writeJsonLines } from './files';
import { readNotes } from './tagNotes';
import { predictTags, scoreNotes } from './tagScores';

function readDataset(name: string) {
  return readNotes(new URL(`../data/${name}.jsonl`, import.meta.url));
}

function writeInputFile(records: object[]) {
  const directory = mkdtempSync(join(tmpdir(), 'eval-tags-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const inputPath = join(directory, 'notes.jsonl');
  writeJsonLines(inputPath, records);
  return inputPath;
}

function getTags(text: string) {
  return findTags(text).map(({ tag }) => tag);
}

test.each([
  { name: 'notes', language: 'en', minPrecision: 0.98, minF1: 0.97 },
  { name: 'notes', language: 'vi', minPrecision: 0.98, minF1: 0.97 },
  { name: 'notes-tuning', language: 'en', minPrecision: 0.96, minF1: 0.88 },
  { name: 'notes-tuning', language: 'vi', minPrecision: 0.99, minF1: 0.93 },
])('the score of $name in $language does not regress', ({ name, language, minPrecision, minF1 }) => {
  const notes = readDataset(name).filter(({ lang }) => lang === language);
  const { precision, f1 } = scoreNotes(notes.map(predictTags));
  expect(precision).toBeGreaterThanOrEqual(minPrecision);
  expect(f1).toBeGreaterThanOrEqual(minF1);
});

describe('properties', () => {
  const noteArbitrary = fc.constantFrom(...readDataset('notes').map(({ text }) => text));
  const textArbitrary = fc
    .array(noteArbitrary, { minLength: 1, maxLength: 3 })
    .map((notes) => notes.join('\n'));

  test('the case of any letter never changes the tags', () => {
    fc.assert(
      fc.property(fc.mixedCase(textArbitrary), (text) => {
        expect(getTags(text)).toEqual(getTags(text.toLowerCase()));
      }),
    );
  });

  test.each<[string, (text: string) => string]>([
    ['upper case', (text) => text.toUpperCase()],
    ['lower case', (text) => text.toLowerCase()],
    ['NFD', (text) => text.normalize('NFD')],
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['CR', (text) => text.replaceAll('\n', '\r')],
    ['a blank line', (text) => `\n${text.replaceAll('\n', ' \n\n')}\n`],
    ['a byte order mark', (text) => `\ufeff${text}`],
    ['a typographic apostrophe', (text) => text.replaceAll("'", '’')],
  ])('%s never changes the tags', (_, transformText) => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(getTags(transformText(text))).toEqual(getTags(text));
      }),
    );
  });

  test('the whitespace between words never changes the tags', () => {
    const whitespaceArbitrary = fc.string({ unit: fc.constantFrom(' ', '\t', '\u00a0'), minLength: 1 });
    fc.assert(
      fc.property(textArbitrary, whitespaceArbitrary, (text, whitespace) => {
        expect(getTags(text.replaceAll(' ', whitespace))).toEqual(getTags(text));
      }),
    );
  });

  test('spans select the same words in NFD text with a prefix as in the clean text', () => {
    const getEvidence = (text: string) =>
      findTags(text).flatMap(({ spans }) =>
        spans.map(({ start, end }) => text.slice(start, end).normalize()),
      );
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(getEvidence(`\ufeff \r\n${text.normalize('NFD')}`)).toEqual(getEvidence(text));
      }),
    );
  });

  test('the spans of a tag are sorted, disjoint and inside any text', () => {
    const fragmentArbitrary = fc.oneof(noteArbitrary, fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(fc.array(fragmentArbitrary), (fragments) => {
        const text = fragments.join(' ');
        for (const { spans } of findTags(text)) {
          const offsets = spans.flatMap(({ start, end }) => [start, end]);
          expect(offsets).toEqual([...new Set(offsets)].sort((a, b) => a - b));
          expect(offsets.at(-1)).toBeLessThanOrEqual(text.length);
        }
      }),
    );
  });
});

describe('scoreNotes', () => {
  const note = { id: 'a', lang: 'en', text: '', tags: [], maybe: [] };

  test('micro-averages over notes', () => {
    const score = scoreNotes([
      { ...note, tags: ['blocked', 'mistake', 'support'], predictedTags: ['blocked'] },
      { ...note, tags: ['learning'], predictedTags: ['progress'] },
    ]);
    expect(score).toMatchObject({ precision: 1 / 2, recall: 1 / 4, f1: 1 / 3 });
  });

  test('ignores the tags in maybe', () => {
    const score = scoreNotes([{ ...note, maybe: ['blocked', 'mistake'], predictedTags: ['blocked'] }]);
    expect(score).toMatchObject({ truePositives: 0, falsePositives: 0, falseNegatives: 0 });
  });
});

describe('readNotes', () => {
  test('normalises the case and spacing of lang', () => {
    expect(readNotes(writeInputFile([{ id: 'a', lang: ' EN ', text: '' }]))).toMatchObject([{ lang: 'en' }]);
  });

  test('names the record and the field that is invalid', () => {
    const inputPath = writeInputFile([{ id: 'a', text: '' }, { id: 'b' }]);
    expect(() => readNotes(inputPath)).toThrow(/Record 2 .*text/s);
  });

  test('rejects a file with no records', () => {
    expect(() => readNotes(writeInputFile([]))).toThrow('contains no records');
  });
});

describe('eval:tags', () => {
  function runEvaluation(records: object[]) {
    const inputPath = writeInputFile(records);
    const outputPath = `${inputPath}.out`;
    const stdout = execFileSync('npm', ['run', '-s', 'eval:tags', '--', inputPath, '--out', outputPath], {
      encoding: 'utf8',
    });
    return { stdout, predictions: readJsonLines(outputPath) };
  }

  test('prints the score of each language', () => {
    const { stdout } = runEvaluation([
      { id: 'a', lang: 'vi', text: 'quá tải', tags: ['overload', 'blocked'] },
      { id: 'b', lang: 'en', text: 'exhausted', tags: ['exhaustion'] },
    ]);
    expect(stdout).toContain('en: precision 1.000, recall 1.000, F1 1.000');
    expect(stdout).toContain('vi: precision 1.000, recall 0.500, F1 0.667');
  });

  test('writes a prediction for every line, even with empty labels', () => {
    const { predictions } = runEvaluation([
      { id: 'a', lang: 'vi', text: 'quá tải', tags: [], maybe: [] },
      { id: 'b', text: '' },
    ]);
    expect(predictions).toEqual([
      { id: 'a', tags: ['overload'] },
      { id: 'b', tags: [] },
    ]);
  });
});
