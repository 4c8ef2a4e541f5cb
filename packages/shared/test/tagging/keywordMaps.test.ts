import { expect, test } from 'vitest';
import { COMBINATIONS, FALLBACK_COMBINATIONS } from '../../src/content/keywords/combinations';
import { ENGLISH } from '../../src/content/keywords/en/map';
import { VIETNAMESE } from '../../src/content/keywords/vi/map';
import { TAGS, type Tag } from '../../src/content/tags';
import { buildLexicon } from '../../src/rules/tagging/lexicon';
import { tokenizeText } from '../../src/rules/tagging/tokenize';

const phrases = buildLexicon().root.suffixes.map(({ phrase }) => phrase);
const patterns = phrases.map(({ pattern }) => pattern);
const terms = [...new Set(patterns.flatMap((pattern) => pattern.match(/[^ ()[\]|]+/g) ?? []))];
const classNames = new Set<string>(
  phrases.map(({ listName }) => listName).filter((name) => name.startsWith('@')),
);

function getCombinationParts(tag: Tag) {
  return [...COMBINATIONS[tag], ...(FALLBACK_COMBINATIONS[tag] ?? [])].flatMap((combination) =>
    combination.split(/ \+ !?/),
  );
}

const referencedClassNames = [...terms, ...TAGS.flatMap(getCombinationParts)].filter((name) =>
  name.startsWith('@'),
);

test.each([
  ['English', ENGLISH],
  ['Vietnamese', VIETNAMESE],
])('the %s map defines exactly the concepts that the combinations use', (_, map) => {
  for (const tag of TAGS) {
    const expected = new Set(getCombinationParts(tag).filter((name) => !name.startsWith('@')));
    expect(new Set(Object.keys(map.tags[tag].concepts)), tag).toEqual(expected);
  }
});

test('every phrase is a sequence of terms and flat groups, separated by single spaces', () => {
  const term = String.raw`[^ ()[\]|]+`;
  const alternatives = `${term}([ |]${term})*`;
  const element = String.raw`(${term}|\(${alternatives}\)|\[${alternatives}\])`;
  const validPattern = new RegExp(`^${element}( ${element})*$`);
  expect(patterns.filter((pattern) => !validPattern.test(pattern))).toEqual([]);
});

test('every class that is referenced is defined', () => {
  expect(referencedClassNames.filter((name) => !classNames.has(name))).toEqual([]);
});

test('every class is referenced by the maps or by the matcher', () => {
  const usedNames = new Set([...referencedClassNames, '@english', '@filler', '@leisure', '@role', '@work']);
  expect([...classNames].filter((name) => !usedNames.has(name))).toEqual([]);
});

test('every word of a phrase is spelled as the tokenizer produces it', () => {
  const words = terms.filter((term) => !/^([@*].+|~\d|\.{2,3}|#{1,2}|[$^])$/.test(term));
  const isProduced = (word: string) =>
    tokenizeText(word, new Map()).some((token) => token.terms.includes(word));
  expect(words.filter((word) => !isProduced(word))).toEqual([]);
});
