import { ENGLISH } from '../../content/keywords/en/map';
import { listPhrases, type Grammar, type TagKeywords } from '../../content/keywords/keywordMap';
import { VIETNAMESE } from '../../content/keywords/vi/map';
import { TAGS, type Tag } from '../../content/tags';
import type { PhraseTree } from './phraseTree';

/** Which list of a keyword map a phrase is in. */
export interface Cue {
  kind: keyof TagKeywords | keyof Grammar | `@${string}`;
  tag?: Tag;
}

export interface Keywords {
  tree: PhraseTree<Cue>;
  /** From a word as typed to the word as phrases spell it. */
  spellings: Map<string, string>;
}

export const KEYWORD_MAPS = [ENGLISH, VIETNAMESE];

export function gatherKeywords(): Keywords {
  const tree: PhraseTree<Cue> = { remainders: [] };
  const spellings = new Map<string, string>();
  const addLists = (lists: object, prefix: string, tag?: Tag): void => {
    for (const [name, phrases] of Object.entries(lists)) {
      const label = { kind: prefix + name, tag } as Cue;
      listPhrases(phrases).forEach((text) => tree.remainders.push({ text, label }));
    }
  };

  for (const map of KEYWORD_MAPS) {
    addLists(map.classes, '@');
    addLists(map.grammar, '');
    for (const tag of TAGS) addLists(map.tags[tag], '', tag);
    for (const line of listPhrases(map.spellings)) {
      const [word = '', ...others] = line.split(' ');
      others.forEach((other) => spellings.set(other, word));
    }
  }
  return { tree, spellings };
}
