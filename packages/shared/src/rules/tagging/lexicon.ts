import { ENGLISH } from '../../content/keywords/en/map';
import { splitPhrases, type KeywordMap, type Phrases } from '../../content/keywords/keywordMap';
import { VIETNAMESE } from '../../content/keywords/vi/map';
import type { Language } from '../../content/languages';
import { TAGS, type Tag } from '../../content/tags';
import type { TrieNode } from './trie';

/** One phrase of a keyword map. `tag` is absent for the phrases of a class or of the grammar. */
export interface Phrase {
  pattern: string;
  /** The key of its list in the map. A class name is prefixed with `@`. */
  listName: string;
  language: Language;
  tag?: Tag;
}

/** The keyword maps of all languages, merged. */
export interface Lexicon {
  root: TrieNode;
  /** Maps a word as typed to the word as phrases spell it. */
  spellings: Map<string, string>;
}

function addKeywordMap(
  lexicon: Lexicon,
  { classes, grammar, tags, spellings }: KeywordMap,
  language: Language,
): void {
  function addList(listName: string, phrases: Phrases, tag?: Tag): void {
    for (const pattern of splitPhrases(phrases)) {
      lexicon.root.suffixes.push({ pattern, phrase: { pattern, listName, language, tag } });
    }
  }

  for (const [name, phrases] of Object.entries(classes)) addList(`@${name}`, phrases);
  for (const [name, phrases] of Object.entries(grammar)) addList(name, phrases);
  for (const tag of TAGS) {
    const { concepts, ...lists } = tags[tag];
    for (const [name, phrases] of Object.entries({ ...lists, ...concepts })) addList(name, phrases, tag);
  }
  for (const entry of splitPhrases(spellings)) {
    const [word = '', ...variants] = entry.split(' ');
    for (const variant of variants) lexicon.spellings.set(variant, word);
  }
}

export function buildLexicon(): Lexicon {
  const lexicon: Lexicon = { root: { suffixes: [] }, spellings: new Map() };
  addKeywordMap(lexicon, ENGLISH, 'en');
  addKeywordMap(lexicon, VIETNAMESE, 'vi');
  return lexicon;
}
