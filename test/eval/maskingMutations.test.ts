import { applyMasks, findMaskSpans } from '@desktide/shared/rules/masking/mask';
import { oneLine } from '@desktide/shared/rules/text';
import { beforeAll, describe, expect, test } from 'vitest';
import { readJsonLines } from './files';
import { mutateSamples, MUTATIONS, type Sample } from './maskingMutations';
import { findMistakes } from './maskingScore';

const SEED = 1;
const SAMPLE_STEP = 3;

const samples = ['masking', 'masking-tuning']
  .flatMap((name) => readJsonLines<Sample>(new URL(`../data/${name}.jsonl`, import.meta.url)))
  .filter((_, index) => index % SAMPLE_STEP === 0);

function scoreMutation(name: keyof typeof MUTATIONS) {
  const documents = mutateSamples(samples, MUTATIONS[name], SEED);
  const mistakes = documents.map((document) => {
    const maskedText = applyMasks(document.text, findMaskSpans(document));
    return findMistakes({ mask: document.mask, keep: document.keep.map(oneLine) }, oneLine(maskedText));
  });
  const leakedItems = mistakes.flatMap(({ leaked }) => leaked);
  const lostCount = mistakes.flatMap(({ lost }) => lost).length;
  return {
    leakedContacts: leakedItems.filter(({ type }) => type === 'EMAIL' || type === 'PHONE'),
    maskedRatio: 1 - leakedItems.length / documents.flatMap(({ mask }) => mask).length,
    keptRatio: 1 - lostCount / documents.flatMap(({ keep }) => keep).length,
  };
}

describe.each<[name: keyof typeof MUTATIONS, minMaskedRatio: number, minKeptRatio: number]>([
  ['swapped names', 0.98, 0.99],
  ['swapped addresses', 0.98, 0.99],
  ['swapped organisations', 0.98, 0.99],
  ['swapped job titles', 0.98, 0.99],
  ['upper case', 0.94, 0.97],
  ['joined lines', 0.93, 0.97],
  ['wrapping at 40 columns', 0.96, 0.99],
  ['wrapping at 70 columns', 0.97, 0.99],
  ['a decorated name', 0.98, 0.99],
  ['reordered sections', 0.98, 0.99],
  ['no e-mail', 0.97, 0.99],
])('labelled documents with %s', (name, minMaskedRatio, minKeptRatio) => {
  let score: ReturnType<typeof scoreMutation>;
  beforeAll(() => {
    score = scoreMutation(name);
  });

  test('leak no e-mail or phone', () => {
    expect(score.leakedContacts).toEqual([]);
  });

  test('have their personal items masked', () => {
    expect(score.maskedRatio).toBeGreaterThanOrEqual(minMaskedRatio);
  });

  test('keep the rest', () => {
    expect(score.keptRatio).toBeGreaterThanOrEqual(minKeptRatio);
  });
});
