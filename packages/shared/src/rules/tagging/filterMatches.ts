import type { Match } from './matchPhrases';
import type { Sentence } from './tokenize';

export function filterByList(matches: Match[], listName: string): Match[] {
  return matches.filter(({ phrase }) => phrase.listName === listName);
}

export function collectTokenIndexes(matches: Match[]): Set<number> {
  return new Set(matches.flatMap(({ tokenIndexes }) => tokenIndexes));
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

/** Maps each token index in the scope of a negation to the index of that negation's first token. */
function findNegationScopes(matches: Match[]): Map<number, number> {
  const terminators = filterByList(matches, 'terminators');
  const terminatorIndexes = collectTokenIndexes(terminators);
  const scopes = new Map<number, number>();
  for (const { tokenIndexes, endIndex } of removeOverlapping(
    filterByList(matches, 'negations'),
    terminators,
  )) {
    const negationIndex = tokenIndexes[0]!;
    for (let index = negationIndex; index < endIndex && !terminatorIndexes.has(index); index++) {
      scopes.set(index, negationIndex);
    }
  }
  return scopes;
}

/** A match survives if it contains the negation itself ("not good enough"), or is an exception. */
export function removeNegated(matches: Match[]): Match[] {
  const scopes = findNegationScopes(matches);
  const isNegated = ({ tokenIndexes }: Match): boolean =>
    tokenIndexes.some((index) => scopes.has(index) && !tokenIndexes.includes(scopes.get(index)!));
  return matches.filter((match) => match.phrase.listName === 'exceptions' || !isNegated(match));
}
