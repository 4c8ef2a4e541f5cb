import type { Phrase } from './lexicon';
import type { Sentence, Token } from './tokenize';
import { getAccentedChildren, getEdges, type TrieNode } from './trie';

/** An occurrence of a phrase in a text. */
export interface Match {
  phrase: Phrase;
  /** The indexes of the matched tokens, excluding boundaries and the tokens that gaps skipped. */
  tokenIndexes: number[];
  /** The index after the match, including a trailing gap. */
  endIndex: number;
  /** How many of the phrase's accented words were typed without accents. */
  unaccentedCount: number;
  /** The sentence of the first matched token. */
  sentence: Sentence;
}

/** Bounds the `..` and `...` gaps, and with them the work per token, however repetitive the text is. */
const MAX_LONG_GAP_TOKENS = 14;

/** Scans from the last token to the first, so that a class is matched before any phrase that refers to it. */
export function matchPhrases(root: TrieNode, tokens: Token[]): Match[] {
  const matches: Match[] = [];
  const classMatchesByStart: Match[][] = tokens.map(() => []);
  /** For the current `startIndex`, the highest index already visited after each long gap. */
  const lastVisitedIndexes = new Map<TrieNode, number>();
  let startIndex: number;

  function isRoleAt(index: number): boolean {
    return classMatchesByStart[index]!.some(({ phrase }) => phrase.listName === '@role');
  }

  function skipGap(
    gap: string,
    node: TrieNode,
    gapStart: number,
    tokenIndexes: number[],
    unaccentedCount: number,
  ): void {
    const isShort = gap[0] === '~';
    const lastIndex = Math.min(
      gapStart + (isShort ? Number(gap[1]) : MAX_LONG_GAP_TOKENS),
      tokens.length - 1,
    );
    for (let index = gapStart; index <= lastIndex; index++) {
      if (isShort) {
        visitNode(node, index, tokenIndexes, unaccentedCount);
        if (tokens[index]!.isBoundary) return;
        continue;
      }
      if (index > (lastVisitedIndexes.get(node) ?? 0)) {
        lastVisitedIndexes.set(node, index);
        visitNode(node, index, tokenIndexes, unaccentedCount);
      }
      if (gap === '..' && isRoleAt(index)) return;
    }
  }

  function visitNode(node: TrieNode, index: number, tokenIndexes: number[], unaccentedCount: number): void {
    const edges = getEdges(node);
    const firstToken = tokens[tokenIndexes[0] ?? startIndex]!;
    for (const phrase of edges.phrases) {
      const match = { phrase, tokenIndexes, endIndex: index, unaccentedCount, sentence: firstToken.sentence };
      if (tokenIndexes.length > 0) matches.push(match);
      if (phrase.listName[0] === '@') classMatchesByStart[startIndex]!.push(match);
    }

    const token = tokens[index];
    if (!token || edges.children.size === 0) return;
    for (const term of token.terms) {
      const child = edges.children.get(term);
      if (child)
        visitNode(
          child,
          index + 1,
          token.isBoundary ? tokenIndexes : [...tokenIndexes, index],
          unaccentedCount,
        );
    }
    for (const child of getAccentedChildren(edges, token.terms[0]!)) {
      visitNode(child, index + 1, [...tokenIndexes, index], unaccentedCount + 1);
    }
    // At the root this array grows during iteration, which lets a class start with another class.
    for (const classMatch of classMatchesByStart[index]!) {
      const child = edges.children.get(classMatch.phrase.listName);
      if (!child) continue;
      visitNode(
        child,
        classMatch.endIndex,
        tokenIndexes.concat(classMatch.tokenIndexes),
        unaccentedCount + classMatch.unaccentedCount,
      );
    }
    for (const gap of edges.gaps)
      skipGap(gap, edges.children.get(gap)!, index, tokenIndexes, unaccentedCount);
  }

  for (startIndex = tokens.length - 1; startIndex >= 0; startIndex--) {
    lastVisitedIndexes.clear();
    visitNode(root, startIndex, [], 0);
  }
  return matches.reverse();
}
