import { TAGS, type Tag } from '../../content/tags';
import type { Span } from '../text';
import { findPhrases, type Found } from './findPhrases';
import { gatherKeywords, type Cue, type Keywords } from './keywords';
import { readWords, type Word } from './readWords';

export interface TagMatch {
  tag: Tag;
  /** The words that earned the tag, in order and never overlapping. */
  spans: Span[];
}

type Phrase = Found<Cue>;

let keywords: Keywords | undefined;

function ofKind(phrases: Phrase[], kind: Cue['kind']): Phrase[] {
  return phrases.filter(({ label }) => label.kind === kind);
}

function positionsOf(phrases: Phrase[]): Set<number> {
  return new Set(phrases.flatMap(({ at }) => at));
}

function clearOf(phrases: Phrase[], positions: Set<number>): Phrase[] {
  return phrases.filter(({ at }) => !at.some((position) => positions.has(position)));
}

/** Among English or accented words, one bare word means what it says: "met" is not "mệt". */
function dropUnlikelyGuesses(phrases: Phrase[], words: Word[]): Phrase[] {
  const english = new Set(ofKind(phrases, '@english').map(({ at }) => words[at[0]!]!.sentence));
  return phrases.filter(({ at, guesses }) => {
    const { sentence } = words[at[0]!]!;
    return guesses !== 1 || !(sentence.hasAccents || english.has(sentence));
  });
}

/** Drops what is denied, planned or wished for. A phrase that holds its own "not" is left standing. */
function dropCancelled(phrases: Phrase[]): Phrase[] {
  const resumes = positionsOf(ofKind(phrases, 'resumes'));
  const cancelledBy = new Map<number, number>();
  for (const { at, end } of clearOf(ofKind(phrases, 'cancels'), resumes)) {
    const last = at.at(-1)!;
    for (let position = last; position < end && !resumes.has(position); position++) {
      cancelledBy.set(position, last);
    }
  }
  return phrases.filter(
    ({ label, at }) =>
      label.tag && at.every((position) => at.includes(cancelledBy.get(position) ?? position)),
  );
}

function hasTwoDifferent(hints: Phrase[], words: Word[]): boolean {
  const spell = ({ at }: Phrase): string[] => at.map((position) => words[position]!.forms[0]!);
  const first = hints[0] ? spell(hints[0]) : [];
  return hints.some((hint) => !spell(hint).some((word) => first.includes(word)));
}

/** Neighbouring words join into one span, as do the parts of a phrase around a short gap. */
function toSpans(phrases: Phrase[], words: Word[]): Span[] {
  const marked = positionsOf(phrases);
  for (const { at } of phrases) {
    at.forEach((position, index) => {
      const gap = words.slice(position + 1, at[index + 1] ?? 0);
      if (gap.length <= 3 && !gap.some((word) => word.isPause))
        gap.forEach((_, n) => marked.add(position + 1 + n));
    });
  }
  const spans: Span[] = [];
  words.forEach(({ start, end }, position) => {
    if (!marked.has(position)) return;
    if (marked.has(position - 1)) spans.at(-1)!.end = end;
    else spans.push({ start, end });
  });
  return spans;
}

/** The tags that a text earns, in Vietnamese, English or a mix, each with the words that earned it. */
export function findTags(text: string): TagMatch[] {
  keywords ??= gatherKeywords();
  const words = readWords(text, keywords.spellings);
  const found = findPhrases(keywords.tree, words);
  for (const phrase of found) phrase.at = phrase.at.filter((position) => !words[position]!.isPause);
  const phrases = dropUnlikelyGuesses(
    found.filter(({ at }) => at.length > 0),
    words,
  );

  const neutral = positionsOf(ofKind(phrases, 'neutral'));
  const isAboutWork = clearOf(ofKind(phrases, '@work'), neutral).length > 0;
  const offDuty = new Set(
    isAboutWork ? [] : ofKind(phrases, '@leisure').map(({ at }) => words[at[0]!]!.sentence),
  );
  const standing = clearOf(dropCancelled(phrases), neutral).filter(
    ({ at }) => !offDuty.has(words[at[0]!]!.sentence),
  );
  const exceptions = ofKind(phrases, 'except');

  return TAGS.flatMap((tag) => {
    const isOwn = ({ label }: Phrase): boolean => label.tag === tag;
    const own = clearOf(standing.filter(isOwn), positionsOf(exceptions.filter(isOwn)));
    const clear = [...ofKind(own, 'says'), ...(isAboutWork ? ofKind(own, 'atWork') : [])];
    const reasons = clear.length === 0 && hasTwoDifferent(own, words) ? own : clear;
    return reasons.length > 0 ? [{ tag, spans: toSpans(reasons, words) }] : [];
  });
}
