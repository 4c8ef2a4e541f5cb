import type { Match } from './matchPhrases';

export interface Combination {
  /** Each of these lists needs a match of its own near the match of the first. */
  requiredLists: string[];
  /** None of these lists may have a match there. */
  forbiddenLists: string[];
}

/** How far from the start of a combination's first part its other parts may start. */
const MAX_DISTANCE_TOKENS = 18;
/** Parts in different sentences are more often unrelated, so they must be closer. */
const MAX_CROSS_SENTENCE_GAP_TOKENS = 8;

/** The matches of one list, keyed by the index of their first token. */
type MatchIndex = Map<number, Match>;

export function parseCombination(source: string): Combination {
  const parts = source.split(' + ');
  return {
    requiredLists: parts.filter((part) => !part.startsWith('!')),
    forbiddenLists: parts.filter((part) => part.startsWith('!')).map((part) => part.slice(1)),
  };
}

/** Where several matches of a list start at one token, the shortest is kept: it overlaps the fewest others. */
function indexByList(matches: Match[]): Map<string, MatchIndex> {
  const indexes = new Map<string, MatchIndex>();
  for (const match of matches) {
    const index: MatchIndex = indexes.get(match.phrase.listName) ?? new Map();
    const startIndex = match.tokenIndexes[0]!;
    if (match.endIndex < (index.get(startIndex)?.endIndex ?? Infinity)) index.set(startIndex, match);
    indexes.set(match.phrase.listName, index);
  }
  return indexes;
}

/** Returns the match in `index` that is nearest to the first of `selected` and shares no token with them. */
function findNearest(index: MatchIndex | undefined, selected: Match[]): Match | undefined {
  if (!index) return undefined;
  const usedIndexes = selected.flatMap(({ tokenIndexes }) => tokenIndexes);
  const originIndex = usedIndexes[0]!;
  for (let distance = 1; distance <= MAX_DISTANCE_TOKENS; distance++) {
    for (const match of [index.get(originIndex - distance), index.get(originIndex + distance)]) {
      if (match?.tokenIndexes.every((tokenIndex) => !usedIndexes.includes(tokenIndex))) return match;
    }
  }
  return undefined;
}

function isInDistantSentence(match: Match, other: Match): boolean {
  const gapLength = Math.max(
    match.tokenIndexes[0]! - other.endIndex,
    other.tokenIndexes[0]! - match.endIndex,
  );
  return match.sentence !== other.sentence && gapLength > MAX_CROSS_SENTENCE_GAP_TOKENS;
}

function completeCombination(
  firstMatch: Match,
  { requiredLists, forbiddenLists }: Combination,
  indexes: Map<string, MatchIndex>,
): Match[] {
  const selected = [firstMatch];
  for (const listName of requiredLists.slice(1)) {
    const match = findNearest(indexes.get(listName), selected);
    if (!match || isInDistantSentence(match, firstMatch)) return [];
    selected.push(match);
  }
  const hasForbiddenMatch = forbiddenLists.some((listName) => findNearest(indexes.get(listName), selected));
  return hasForbiddenMatch ? [] : selected;
}

/** Returns the `matches` that are part of a complete combination. */
export function matchCombinations(combinations: Combination[], matches: Match[]): Match[] {
  const indexes = indexByList(matches);
  return combinations
    .filter(({ requiredLists }) => requiredLists.every((listName) => indexes.has(listName)))
    .flatMap((combination) => {
      const firstMatches = [...indexes.get(combination.requiredLists[0]!)!.values()];
      return firstMatches.flatMap((match) => completeCombination(match, combination, indexes));
    });
}
