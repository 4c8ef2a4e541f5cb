import { escapePattern } from '@desktide/shared/rules/masking/patterns';
import { JOBS, mentions } from '@desktide/shared/rules/masking/vocabulary';
import { foldAccents } from '@desktide/shared/rules/text';
import fc from 'fast-check';
import type { LabelledDocument } from './maskingScore';

export type Sample = Required<LabelledDocument> & { lang: string };
type PickItem = <Item>(items: Item[]) => Item;
type Mutation = (sample: Sample, context: { pickItem: PickItem; samples: Sample[] }) => Sample;

/** Applies `transform` to the text and to every label. */
function mapText(sample: Sample, transform: (text: string) => string): Sample {
  return {
    ...sample,
    text: transform(sample.text),
    mask: sample.mask.map((item) => ({ ...item, text: transform(item.text) })),
    keep: sample.keep.map(transform),
  };
}

function listItems({ mask }: Sample, itemType: string): string[] {
  return mask.filter(({ type }) => type === itemType).map(({ text }) => text);
}

const FULL_NAME = /^\p{Lu}[\p{L}'-]+(?: [\p{L}'-]{2,}){1,3}$/u;
const PROPER_NAME = /^(?=\p{Lu}[\p{L} &'-]+$).*\p{Lu}\p{Ll}+ \p{Lu}\p{Ll}/u;

/** Full names that share no word with another label, so that a swap leaves no short form behind. */
function listFullNames(sample: Sample): string[] {
  const names = listItems(sample, 'NAME');
  return names.filter((name) => {
    const otherNames = names
      .filter((other) => other !== name)
      .join(' ')
      .toLowerCase();
    return FULL_NAME.test(name) && !name.split(' ').some((word) => otherNames.includes(word.toLowerCase()));
  });
}

function listAddresses(sample: Sample): string[] {
  return listItems(sample, 'ADDRESS').filter((address) => /^.*\d.*, \p{Lu}.*$/u.test(address));
}

/** Replaces each value of `listValues` with one from a document in the same language. */
function buildSwap(listValues: (sample: Sample) => string[]): Mutation {
  return (sample, { pickItem, samples }) =>
    listValues(sample).reduce((result, value) => {
      let donor = pickItem(samples);
      while (donor.lang !== sample.lang || listValues(donor).length === 0) donor = pickItem(samples);
      const replacement = pickItem(listValues(donor));
      const isUpperCase = value === value.toUpperCase();
      return mapText(result, (text) =>
        text.replaceAll(value, isUpperCase ? replacement.toUpperCase() : replacement),
      );
    }, sample);
}

function buildWrap(columnCount: number): Mutation {
  const overflow = new RegExp(`(?=.{${columnCount + 1}})(.{1,${columnCount}}) `, 'g');
  return (sample) => ({ ...sample, text: sample.text.replace(overflow, '$1\n') });
}

const DECORATIONS = [
  '【 $& 】',
  '[$&]',
  '★ $& ★',
  '**$&**',
  '# $&',
  '👤 $&',
  '=== $& ===',
  '« $& »',
  '_$&_',
  '~ $& ~',
  '<< $& >>',
];

export const MUTATIONS = {
  'swapped names': buildSwap(listFullNames),
  'swapped addresses': buildSwap(listAddresses),
  'swapped organisations': buildSwap(({ keep }) =>
    keep.filter((text) => PROPER_NAME.test(text) && !mentions(foldAccents(text), JOBS)),
  ),
  'swapped job titles': buildSwap(({ keep }) =>
    keep.filter((text) => /^\p{Lu}[\p{L} ]+$/u.test(text) && mentions(foldAccents(text), JOBS)),
  ),
  'upper case': (sample) => mapText(sample, (text) => text.toUpperCase()),
  'joined lines': (sample) => ({ ...sample, text: sample.text.replace(/\s*\n\s*/g, ' ') }),
  'wrapping at 40 columns': buildWrap(40),
  'wrapping at 70 columns': buildWrap(70),
  'a decorated name': (sample, { pickItem }) => {
    const [name] = listItems(sample, 'NAME');
    if (!name) return sample;
    return {
      ...sample,
      text: sample.text.replace(new RegExp(`^${escapePattern(name)}`, 'm'), pickItem(DECORATIONS)),
    };
  },
  'reordered sections': (sample, { pickItem }) => {
    const sections = sample.text.split('\n\n');
    const index = sections.indexOf(pickItem(sections));
    return { ...sample, text: [...sections.slice(index), ...sections.slice(0, index)].join('\n\n') };
  },
  'no e-mail': (sample) => ({
    ...sample,
    text: listItems(sample, 'EMAIL').reduce((text, email) => text.replaceAll(email, ''), sample.text),
    mask: sample.mask.filter(({ type }) => type !== 'EMAIL'),
  }),
} satisfies Record<string, Mutation>;

/** The same `seed` gives the same documents. */
export function mutateSamples(samples: Sample[], mutation: Mutation, seed: number): Sample[] {
  const randomNumbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 10_000 });
  let pickCount = 0;
  const pickItem: PickItem = (items) =>
    items[randomNumbers[pickCount++ % randomNumbers.length]! % items.length]!;
  return samples.map((sample) => mutation(sample, { pickItem, samples }));
}
