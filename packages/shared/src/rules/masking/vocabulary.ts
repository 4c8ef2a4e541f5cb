import * as lists from '../../content/masking/vocabulary';
import { foldedSet, matched } from './patterns';

export const JOBS = foldedSet(lists.JOB_WORDS);
export const SECTIONS = foldedSet(lists.SECTION_HEADINGS);
export const REFEREE_SECTIONS = foldedSet(lists.REFEREE_HEADINGS);
export const ORGANISATION_PREFIXES = foldedSet(lists.ORGANISATION_PREFIXES);
export const ORGANISATION_SUFFIXES = foldedSet(lists.ORGANISATION_SUFFIXES, lists.TRADE_SUFFIXES);

export const NEVER_PLACES = foldedSet(
  lists.TOP_HEADINGS,
  lists.SECTION_HEADINGS,
  lists.REFEREE_HEADINGS,
  lists.FIELD_LABELS,
  lists.JOB_WORDS,
  lists.JOB_WORDS.filter((word) => word.length > 4 && !word.includes(' ')).map((word) => `${word}s`),
  lists.ORGANISATION_PREFIXES,
  lists.ORGANISATION_SUFFIXES,
  lists.CREDENTIALS,
  lists.OTHER_WORDS,
);

/** Words that are never a person's name. The motto and trades are not in `NEVER_PLACES`: they name streets. */
export const ORDINARY = new Set([
  ...NEVER_PLACES,
  ...foldedSet(lists.MOTTO, lists.TRADE_SUFFIXES, lists.JOB_MODIFIERS),
]);

/** Words that terminate a name in lower-case text. */
export const STOP_WORDS = new Set([...ORDINARY, ...foldedSet(lists.SENTENCE_WORDS)]);

export const NON_NAME_WORDS = foldedSet(lists.NON_NAME_WORDS);

/** The first word of every phrase in the sets above, so that `findPhrase` builds no other phrases. */
const PHRASE_STARTS = new Set([...STOP_WORDS, ...NON_NAME_WORDS].map((phrase) => matched(/^(\S+) /, phrase)));

const ONSET = 'ngh?|[cgknpt]h|tr|qu|[bcdghklmnprstvx]';
const VOWELS =
  '[aeiouy]|a[iouy]|e[ou]|i[aeou]|o[aei]|u[aeiouy]|ye|ia[iouy]|[iy]eu|ioi|iu[ao]|oa[iy]|uo[iu]|uy[ae]';
const SYLLABLE = new RegExp(`^(?:${ONSET})?(?:${VOWELS})(?:ch|ng|nh|[cmnpt])?$`);

/** Whether a lower-case word without accents is spelled like a Vietnamese syllable. */
export function isVietnamese(word: string): boolean {
  return SYLLABLE.test(word);
}

export function isAllVietnamese(text: string): boolean {
  return wordsOf(text).every(isVietnamese);
}

export function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/[a-z]+(?:'[a-z]{2,})?/g) ?? [];
}

/** Where the first word or phrase of the vocabulary starts among the words, or -1. */
export function findPhrase(words: string[], vocabulary: Set<string>): number {
  return words.findIndex((word, index) => {
    if (vocabulary.has(word)) return true;
    if (!PHRASE_STARTS.has(word)) return false;
    const pair = `${word} ${words[index + 1] ?? ''}`;
    return vocabulary.has(pair) || vocabulary.has(`${pair} ${words[index + 2] ?? ''}`);
  });
}

export function mentions(text: string, vocabulary: Set<string>): boolean {
  return text !== '' && findPhrase(wordsOf(text), vocabulary) >= 0;
}
