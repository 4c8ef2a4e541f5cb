import { foldAccents } from '../text';
import type { Phrase } from './lexicon';

/** The unparsed end of a phrase: `pattern`, then whatever follows the group that `pattern` came from. */
export interface Suffix {
  pattern: string;
  phrase: Phrase;
  continuation?: Suffix;
}

export interface Edges {
  /** The phrases that end at this node. */
  phrases: Phrase[];
  /** Child nodes, keyed by the next term: a word, a class or a gap. */
  children: Map<string, TrieNode>;
  /** The keys of `children` that are gaps. */
  gaps: string[];
  /** The children whose key has accents, keyed by its unaccented spelling. Built on first use. */
  unaccentedChildren?: Map<string, TrieNode[]>;
}

/** A lazy prefix tree of phrases: a node parses its suffixes when a text first reaches it. */
export interface TrieNode {
  suffixes: Suffix[];
  edges?: Edges;
}

/** A term with a non-ASCII character that is not marked exact with `=`. */
const ACCENTED_TERM = /^(?!=).*[^ -~]/;

/** Parses the first term of `pattern` and adds the rest to the child node of that term. */
function addPattern(edges: Edges, pattern: string, phrase: Phrase, continuation?: Suffix): void {
  const firstCharacter = pattern[0];
  if (firstCharacter === undefined) {
    if (continuation) addPattern(edges, continuation.pattern, phrase, continuation.continuation);
    else if (!edges.phrases.includes(phrase)) edges.phrases.push(phrase);
    return;
  }

  if (firstCharacter === '(' || firstCharacter === '[') {
    const isOptional = firstCharacter === '[';
    const groupEnd = pattern.indexOf(isOptional ? ']' : ')');
    const afterGroup = { pattern: pattern.slice(groupEnd + 2), phrase, continuation };
    const alternatives = pattern.slice(1, groupEnd).split('|');
    if (isOptional) alternatives.push('');
    for (const alternative of alternatives) addPattern(edges, alternative, phrase, afterGroup);
    return;
  }

  const spaceIndex = pattern.indexOf(' ');
  const term = spaceIndex < 0 ? pattern : pattern.slice(0, spaceIndex);
  const suffix = { pattern: pattern.slice(term.length + 1), phrase, continuation };
  const child = edges.children.get(term);
  if (child) {
    child.suffixes.push(suffix);
    return;
  }
  edges.children.set(term, { suffixes: [suffix] });
  if (firstCharacter === '~' || firstCharacter === '.') edges.gaps.push(term);
}

export function getEdges(node: TrieNode): Edges {
  if (!node.edges) {
    node.edges = { phrases: [], children: new Map(), gaps: [] };
    for (const { pattern, phrase, continuation } of node.suffixes) {
      addPattern(node.edges, pattern, phrase, continuation);
    }
  }
  return node.edges;
}

function indexByUnaccentedTerm(children: Map<string, TrieNode>): Map<string, TrieNode[]> {
  const index = new Map<string, TrieNode[]>();
  const accentedTerms = [...children.keys()].filter((term) => ACCENTED_TERM.test(term));
  // One call for all terms: Unicode normalisation is a costly native call on phones.
  const unaccentedTerms = foldAccents(accentedTerms.join(' ')).split(' ');
  accentedTerms.forEach((term, termIndex) => {
    const key = unaccentedTerms[termIndex]!;
    index.set(key, [children.get(term)!, ...(index.get(key) ?? [])]);
  });
  return index;
}

/** Returns the children whose key is `word` with accents added. */
export function getAccentedChildren(edges: Edges, word: string): TrieNode[] | undefined {
  edges.unaccentedChildren ??= indexByUnaccentedTerm(edges.children);
  return edges.unaccentedChildren.get(word);
}
