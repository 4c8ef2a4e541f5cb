import type { Phrase } from './lexicon';
import type { Sentence, Token } from './tokenize';
import { getAccentedChildren, getEdges, type Edges, type TrieNode } from './trie';

/** The part of a phrase that has matched so far. */
interface PartialMatch {
  /** The indexes of the matched tokens, excluding boundaries and the tokens that gaps skipped. */
  tokenIndexes: number[];
  /** The index after the match, including a trailing gap. */
  endIndex: number;
  /** How many of the phrase's accented words were typed without accents. */
  unaccentedCount: number;
}

/** An occurrence of a phrase in a text. */
export interface Match extends PartialMatch {
  phrase: Phrase;
  /** The sentence of the first matched token. */
  sentence: Sentence;
}

/** Bounds the `..` and `...` gaps, and with them the work per token, however repetitive the text is. */
const MAX_LONG_GAP_TOKENS = 14;

function joinMatches(first: PartialMatch, second: PartialMatch): PartialMatch {
  return {
    tokenIndexes: first.tokenIndexes.concat(second.tokenIndexes),
    endIndex: second.endIndex,
    unaccentedCount: first.unaccentedCount + second.unaccentedCount,
  };
}

function skipToIndex({ tokenIndexes, unaccentedCount }: PartialMatch, endIndex: number): PartialMatch {
  return { tokenIndexes, endIndex, unaccentedCount };
}

/** Scans from the last token to the first, so that a class is matched before any phrase that refers to it. */
export function matchPhrases(root: TrieNode, tokens: Token[]): Match[] {
  const matches: Match[] = [];
  const classMatchesByStart: Match[][] = tokens.map(() => []);
  /** For the current `startIndex`, the highest index already visited after each long gap. */
  const lastVisitedIndexes = new Map<TrieNode, number>();
  let startIndex: number;

  function hasClassAt(className: string, index: number): boolean {
    return classMatchesByStart[index]!.some(({ phrase }) => phrase.listName === className);
  }

  function followShortGap(node: TrieNode, partial: PartialMatch, maxLength: number): void {
    for (let index = partial.endIndex; index <= partial.endIndex + maxLength; index++) {
      visitNode(node, skipToIndex(partial, index));
      if (tokens[index]!.isBoundary) return;
    }
  }

  function followLongGap(node: TrieNode, partial: PartialMatch, isEndedByRole: boolean): void {
    const lastIndex = Math.min(partial.endIndex + MAX_LONG_GAP_TOKENS, tokens.length - 1);
    for (let index = partial.endIndex; index <= lastIndex; index++) {
      if (index > (lastVisitedIndexes.get(node) ?? 0)) {
        lastVisitedIndexes.set(node, index);
        visitNode(node, skipToIndex(partial, index));
      }
      if (isEndedByRole && hasClassAt('@role', index)) return;
    }
  }

  function followToken(edges: Edges, partial: PartialMatch): void {
    const index = partial.endIndex;
    const { terms, isBoundary } = tokens[index]!;
    const visitChild = (child: TrieNode, unaccentedCount: number): void => {
      const tokenIndexes = isBoundary ? [] : [index];
      visitNode(child, joinMatches(partial, { tokenIndexes, endIndex: index + 1, unaccentedCount }));
    };
    for (const term of terms) {
      const child = edges.children.get(term);
      if (child) visitChild(child, 0);
    }
    getAccentedChildren(edges, terms[0]!)?.forEach((child) => visitChild(child, 1));
  }

  function followClasses(edges: Edges, partial: PartialMatch): void {
    // At the root this array grows during iteration, which lets a class start with another class.
    for (const classMatch of classMatchesByStart[partial.endIndex]!) {
      const child = edges.children.get(classMatch.phrase.listName);
      if (child) visitNode(child, joinMatches(partial, classMatch));
    }
  }

  function addMatch(phrase: Phrase, { tokenIndexes, endIndex, unaccentedCount }: PartialMatch): void {
    const previous = matches.at(-1);
    // A trailing gap matches at every length, and only the longest is needed.
    if (previous?.phrase === phrase && previous.tokenIndexes === tokenIndexes) matches.pop();

    const { sentence } = tokens[tokenIndexes[0] ?? startIndex]!;
    const match = { phrase, tokenIndexes, endIndex, unaccentedCount, sentence };
    if (tokenIndexes.length > 0) matches.push(match);
    if (phrase.listName.startsWith('@')) classMatchesByStart[startIndex]!.push(match);
  }

  function visitNode(node: TrieNode, partial: PartialMatch): void {
    const edges = getEdges(node);
    for (const phrase of edges.phrases) addMatch(phrase, partial);
    if (partial.endIndex === tokens.length || edges.children.size === 0) return;

    followToken(edges, partial);
    followClasses(edges, partial);
    // Only one filler is skipped between two terms, which keeps the work per token bounded.
    if (partial.endIndex > startIndex && hasClassAt('@filler', partial.endIndex)) {
      const afterFiller = skipToIndex(partial, partial.endIndex + 1);
      followToken(edges, afterFiller);
      followClasses(edges, afterFiller);
    }
    for (const gap of edges.gaps) {
      const child = edges.children.get(gap)!;
      if (gap.startsWith('~')) followShortGap(child, partial, Number(gap.slice(1)));
      else followLongGap(child, partial, gap === '..');
    }
  }

  for (startIndex = tokens.length - 1; startIndex >= 0; startIndex--) {
    if (lastVisitedIndexes.size > 0) lastVisitedIndexes.clear();
    visitNode(root, { tokenIndexes: [], endIndex: startIndex, unaccentedCount: 0 });
  }
  return matches;
}
