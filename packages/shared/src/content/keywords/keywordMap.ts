import type { Tag, TAG_FAMILIES, TagFamily } from '../tags';

/**
 * Lower-case phrases, separated by commas or line ends. A line that ends in `|` continues on the next.
 *
 *   (a|b c)  one of these              ~3        up to three words, with no punctuation
 *   [a|b c]  one of these, or nothing  ...       up to 14 words or punctuation marks
 *   @boss    any phrase of that class  ..        the same, with no `@role` in between
 *   #        any number                ^ $       punctuation, or the start or end of the text
 *   ##       a number from 20 up       *ed       any word with that ending; also *ing and *s
 *   =word    exact: neither inflected nor without its accents
 *
 * One word of the class `@filler` may precede any word or class after the first term.
 */
export type Phrases = string;

export interface TagKeywords {
  /** Phrases that earn the tag alone. */
  certain: Phrases;
  /** Phrases that earn the tag alone in a text about work. */
  likely: Phrases;
  /** Phrases that earn the tag only together, as `COMBINATIONS` specifies. */
  concepts: Record<string, Phrases>;
  /** Look-alikes. A match that shares a word with one of these is discarded for this tag. */
  exceptions: Phrases;
}

export type FamilyKeywords<Family extends TagFamily> = {
  [T in Tag as (typeof TAG_FAMILIES)[T] extends Family ? T : never]: TagKeywords;
};

export interface Grammar {
  /** Denials, plans, wishes and other people's news. The trailing gap of each is its scope. */
  negations: Phrases;
  /** Words that end the scope of a negation, and idioms that only look like a negation. */
  terminators: Phrases;
  /** Fixed expressions whose words earn no tag. */
  stopPhrases: Phrases;
}

export interface KeywordMap {
  /** A word as the phrases spell it, then its irregular forms, abbreviations and common misspellings. */
  spellings: Phrases;
  /** Classes of the same name are merged across languages, since people mix them in one sentence. */
  classes: Record<string, Phrases>;
  grammar: Grammar;
  tags: Record<Tag, TagKeywords>;
}

export function splitPhrases(phrases: Phrases): string[] {
  return phrases
    .trim()
    .replace(/\|\n\s*/g, '|')
    .split(/[,\n]\s*/);
}
