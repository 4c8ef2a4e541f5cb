import { expect, test } from 'vitest';
import { buildLexicon } from '../../src/rules/tagging/lexicon';
import { tokenizeText } from '../../src/rules/tagging/tokenize';

const phrases = buildLexicon().root.suffixes.map(({ phrase }) => phrase);
const patterns = phrases.map(({ pattern }) => pattern);
const terms = [...new Set(patterns.flatMap((pattern) => pattern.match(/[^ ()[\]|]+/g) ?? []))];
const classNames = new Set<string>(
  phrases.map(({ listName }) => listName).filter((name) => name.startsWith('@')),
);

test('every phrase is a sequence of terms and flat groups, separated by single spaces', () => {
  const term = String.raw`[^ ()[\]|]+`;
  const alternatives = `${term}([ |]${term})*`;
  const element = String.raw`(${term}|\(${alternatives}\)|\[${alternatives}\])`;
  const validPattern = new RegExp(`^${element}( ${element})*$`);
  expect(patterns.filter((pattern) => !validPattern.test(pattern))).toEqual([]);
});

test('every class that a phrase refers to is defined', () => {
  expect(terms.filter((term) => term.startsWith('@') && !classNames.has(term))).toEqual([]);
});

test('every class is used by a phrase or by the matcher', () => {
  const usedNames = new Set([...terms, '@english', '@leisure', '@role', '@work']);
  expect([...classNames].filter((name) => !usedNames.has(name))).toEqual([]);
});

test('every word of a phrase is spelled as the tokenizer produces it', () => {
  const words = terms.filter((term) => !/^(@.+|~\d|\.{2,3}|#{1,2}|[$^])$/.test(term));
  const isProduced = (word: string) =>
    tokenizeText(word, new Map()).some((token) => token.terms.includes(word));
  expect(words.filter((word) => !isProduced(word))).toEqual([]);
});
