import type { Tag, TAG_FAMILIES, TagFamily } from '../tags';

/**
 * Phrases in lower case, parted by commas or line ends. docs/tagging.md has examples.
 *
 *   (a|b c)  one of these              ~3   up to three words, with no punctuation
 *   [a|b c]  one of these, or nothing  ...  a little later, even in the next sentence
 *   @boss    any phrase of that class  ..   the same, with nobody from `@role` in between
 *   #        any number                ^ $  punctuation, or the start or end of the text
 *   =word    only as written: not inflected, and not without its accents
 */
export type Phrases = string;

export interface TagKeywords {
  /** Enough on their own. */
  says: Phrases;
  /** Also said of life at large, so they count only in a text that has a word from `@work`. */
  atWork?: Phrases;
  /** Too weak alone: two different ones earn the tag. */
  hints?: Phrases;
  /** Look-alikes, whose words earn this tag nothing. */
  except?: Phrases;
}

export type FamilyKeywords<Family extends TagFamily> = {
  [T in Tag as (typeof TAG_FAMILIES)[T] extends Family ? T : never]: TagKeywords;
};

export interface Grammar {
  /** Denials, plans, wishes and outsiders. The closing gap says how far each one reaches. */
  cancels: Phrases;
  /** Words that end that reach early, and idioms that only look like a denial. */
  resumes: Phrases;
  /** Set phrases whose words earn no tag at all. */
  neutral: Phrases;
}

export interface KeywordMap {
  /** A word as the phrases spell it, then its irregular forms, abbreviations and common misspellings. */
  spellings: Phrases;
  /** Classes of the same name are pooled across languages, since people mix them in one sentence. */
  classes: Record<string, Phrases>;
  grammar: Grammar;
  tags: Record<Tag, TagKeywords>;
}

export function listPhrases(phrases: Phrases): string[] {
  return phrases.trim().split(/[,\n]\s*/);
}
