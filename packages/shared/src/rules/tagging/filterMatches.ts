import type { Match } from './matchPhrases';
import type { Sentence } from './tokenize';

export function filterByList(matches: Match[], listName: string): Match[] {
  return matches.filter(({ phrase }) => phrase.listName === listName);
}

export function collectTokenIndexes(matches: Match[]): Set<number> {
  const indexes = new Set<number>();
  for (const { tokenIndexes } of matches) {
    for (const index of tokenIndexes) indexes.add(index);
  }
  return indexes;
}

export function collectSentences(matches: Match[]): Set<Sentence> {
  return new Set(matches.map(({ sentence }) => sentence));
}

/** Removes the `matches` that share a token with one of `exclusions`. */
export function removeOverlapping(matches: Match[], exclusions: Match[]): Match[] {
  const excludedIndexes = collectTokenIndexes(exclusions);
  return matches.filter(({ tokenIndexes }) => !tokenIndexes.some((index) => excludedIndexes.has(index)));
}

/**
 * Removes the matches that misread a word. In an accented sentence "hop" is not "họp", and in an English
 * one "met" is not "mệt", nor "run" the Vietnamese for trembling. Two unaccented words confirm each other.
 */
export function removeAmbiguous(matches: Match[]): Match[] {
  const englishSentences = collectSentences(filterByList(matches, '@english'));
  return matches.filter(({ phrase, unaccentedCount, sentence }) => {
    if (unaccentedCount > 1) return true;
    if (sentence.hasAccents) return unaccentedCount === 0;
    if (englishSentences.has(sentence)) return unaccentedCount === 0 && phrase.language === 'en';
    return true;
  });
}

/**
 * Removes the matches that have a token in the scope of a negation. Exceptions are kept, and so is a match
 * that contains a negation itself, such as "not good enough".
 */
export function removeNegated(matches: Match[]): Match[] {
  const terminators = filterByList(matches, 'terminators');
  const terminatorIndexes = collectTokenIndexes(terminators);
  const negationIndexes = new Set<number>();
  const scopeIndexes = new Set<number>();
  for (const { tokenIndexes, endIndex } of removeOverlapping(
    filterByList(matches, 'negations'),
    terminators,
  )) {
    const startIndex = tokenIndexes[0]!;
    negationIndexes.add(startIndex);
    for (let index = startIndex; index < endIndex && !terminatorIndexes.has(index); index++) {
      scopeIndexes.add(index);
    }
  }

  return matches.filter(({ phrase, tokenIndexes }) => {
    const isInScope = tokenIndexes.some((index) => scopeIndexes.has(index));
    return (
      !isInScope ||
      phrase.listName === 'exceptions' ||
      tokenIndexes.some((index) => negationIndexes.has(index))
    );
  });
}
