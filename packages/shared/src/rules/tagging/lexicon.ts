import { ENGLISH } from '../../content/keywords/en/map';
import {
  splitPhrases,
  type Grammar,
  type Phrases,
  type TagKeywords,
} from '../../content/keywords/keywordMap';
import { VIETNAMESE } from '../../content/keywords/vi/map';
import { TAGS, type Tag } from '../../content/tags';
import type { TrieNode } from './trie';

export type ListName = keyof TagKeywords | keyof Grammar | `@${string}`;

/** One phrase of a keyword map. `tag` is absent for the phrases of a class or of the grammar. */
export interface Phrase {
  pattern: string;
  listName: ListName;
  tag?: Tag;
}

/** The keyword maps of all languages, merged. */
export interface Lexicon {
  root: TrieNode;
  /** Maps a word as typed to the word as phrases spell it. */
  spellings: Map<string, string>;
  /** The tags that have a `subjects` list. */
  tagsWithSubjects: Set<Tag>;
}

export function buildLexicon(): Lexicon {
  const lexicon: Lexicon = { root: { suffixes: [] }, spellings: new Map(), tagsWithSubjects: new Set() };

  function addList(listName: string, phrases: Phrases, tag?: Tag): void {
    for (const pattern of splitPhrases(phrases)) {
      lexicon.root.suffixes.push({ pattern, phrase: { pattern, listName: listName as ListName, tag } });
    }
  }

  for (const { classes, grammar, tags, spellings } of [ENGLISH, VIETNAMESE]) {
    for (const [name, phrases] of Object.entries(classes)) addList(`@${name}`, phrases);
    for (const [name, phrases] of Object.entries(grammar)) addList(name, phrases);
    for (const tag of TAGS) {
      for (const [name, phrases] of Object.entries(tags[tag])) addList(name, phrases, tag);
      if (tags[tag].subjects) lexicon.tagsWithSubjects.add(tag);
    }
    for (const entry of splitPhrases(spellings)) {
      const [word = '', ...variants] = entry.split(' ');
      for (const variant of variants) lexicon.spellings.set(variant, word);
    }
  }
  return lexicon;
}
