import { COMBINATIONS, FALLBACK_COMBINATIONS } from '../../content/keywords/combinations';
import { TAGS, type Tag } from '../../content/tags';
import type { Span } from '../text';
import {
  collectSentences,
  collectTokenIndexes,
  filterByList,
  removeAmbiguous,
  removeNegated,
  removeOverlapping,
} from './filterMatches';
import { buildLexicon, type Lexicon } from './lexicon';
import { matchCombinations, parseCombination, type Combination } from './matchCombinations';
import { matchPhrases, type Match } from './matchPhrases';
import { tokenizeText, type Token } from './tokenize';

export interface TagMatch {
  tag: Tag;
  /** The matched ranges of the text, sorted and never overlapping. */
  spans: Span[];
}

/** In a work journal, a text up to this length is assumed to be about work unless it names leisure. */
const MAX_SHORT_TEXT_TOKENS = 60;
/** A longer text is too likely to contain a fallback combination by chance. */
const MAX_FALLBACK_TEXT_TOKENS = 20;
/** A gap up to this length inside a phrase is highlighted with the phrase. */
const MAX_HIGHLIGHTED_GAP_TOKENS = 3;

/** Built on first use, which keeps the keyword maps out of start-up. */
let cachedLexicon: Lexicon | undefined;

function buildSpans(evidence: Match[], tokens: Token[]): Span[] {
  const highlightedIndexes = collectTokenIndexes(evidence);
  for (const { tokenIndexes } of evidence) {
    for (let index = 1; index < tokenIndexes.length; index++) {
      const gapStart = tokenIndexes[index - 1]! + 1;
      const gap = tokens.slice(gapStart, tokenIndexes[index]);
      if (gap.length > MAX_HIGHLIGHTED_GAP_TOKENS || gap.some((token) => token.isBoundary)) continue;
      gap.forEach((_, offset) => highlightedIndexes.add(gapStart + offset));
    }
  }

  const spans: Span[] = [];
  for (const index of [...highlightedIndexes].sort((a, b) => a - b)) {
    const { start, end } = tokens[index]!;
    if (highlightedIndexes.has(index - 1)) spans.at(-1)!.end = end;
    else spans.push({ start, end });
  }
  return spans;
}

/** Returns the matches that satisfy one of the `combinations` of `tag`. */
function findEvidence(tag: Tag, combinations: Combination[], matches: Match[]): Match[] {
  const requiredLists = new Set(combinations.flatMap((combination) => combination.requiredLists));
  const forbiddenLists = new Set(combinations.flatMap((combination) => combination.forbiddenLists));
  const tagMatches = matches.filter(({ phrase }) => phrase.tag === undefined || phrase.tag === tag);
  const cues = tagMatches.filter(({ phrase }) => requiredLists.has(phrase.listName));
  const forbiddenMatches = tagMatches.filter(({ phrase }) => forbiddenLists.has(phrase.listName));
  const exceptions = filterByList(tagMatches, 'exceptions');
  return matchCombinations(combinations, [...removeOverlapping(cues, exceptions), ...forbiddenMatches]);
}

/** Returns the tags that match `text`, in Vietnamese, English or a mix, each with its evidence. */
export function findTags(text: string): TagMatch[] {
  cachedLexicon ??= buildLexicon();
  const { root, spellings } = cachedLexicon;

  const tokens = tokenizeText(text, spellings);
  const candidates = removeAmbiguous(matchPhrases(root, tokens));
  const matches = removeOverlapping(candidates, filterByList(candidates, 'stopPhrases'));

  const hasWorkTerm = filterByList(matches, '@work').length > 0;
  const leisureSentences = collectSentences(hasWorkTerm ? [] : filterByList(matches, '@leisure'));
  const isShort = tokens.length <= MAX_SHORT_TEXT_TOKENS;
  const isAboutWork = hasWorkTerm || (isShort && leisureSentences.size === 0);
  const usableMatches = removeNegated(matches).filter(({ sentence }) => !leisureSentences.has(sentence));

  /** A tag's evidence comes from the first of its tiers that matches. Each tier is a list of combinations. */
  function collectTags(getTiers: (tag: Tag) => string[][]): TagMatch[] {
    return TAGS.flatMap((tag) => {
      for (const combinations of getTiers(tag)) {
        const evidence = findEvidence(tag, combinations.map(parseCombination), usableMatches);
        if (evidence.length > 0) return [{ tag, spans: buildSpans(evidence, tokens) }];
      }
      return [];
    });
  }

  if (!isAboutWork) return collectTags(() => [['certain']]);
  const tags = collectTags((tag) => [['certain', 'likely'], COMBINATIONS[tag]]);
  return tags.length === 0 && tokens.length <= MAX_FALLBACK_TEXT_TOKENS
    ? collectTags((tag) => [FALLBACK_COMBINATIONS[tag] ?? []])
    : tags;
}
