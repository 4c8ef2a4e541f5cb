import { CUE_POINTS } from '../../content/keywords/keywordMap';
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
import { matchPhrases, type Match } from './matchPhrases';
import { selectEvidence } from './selectEvidence';
import { tokenizeText, type Token } from './tokenize';

export interface TagMatch {
  tag: Tag;
  /** The words that earned the tag, sorted and never overlapping. */
  spans: Span[];
}

/** In a work journal, a text up to this length is assumed to be about work unless it names leisure. */
const MAX_SHORT_TEXT_TOKENS = 24;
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

/** Returns the tags that `text` earns, in Vietnamese, English or a mix, each with its evidence. */
export function findTags(text: string): TagMatch[] {
  cachedLexicon ??= buildLexicon();
  const { root, spellings, tagsWithSubjects } = cachedLexicon;

  const tokens = tokenizeText(text, spellings);
  const candidates = removeAmbiguous(matchPhrases(root, tokens));
  const matches = removeNegated(removeOverlapping(candidates, filterByList(candidates, 'stopPhrases')));

  const hasWorkTerm = filterByList(matches, '@work').length > 0;
  const leisureSentences = collectSentences(hasWorkTerm ? [] : filterByList(matches, '@leisure'));
  const isAboutWork = hasWorkTerm || (leisureSentences.size === 0 && tokens.length <= MAX_SHORT_TEXT_TOKENS);
  const minPoints = isAboutWork ? CUE_POINTS.likely : CUE_POINTS.certain;
  const tagMatches = matches.filter(({ phrase, sentence }) => phrase.tag && !leisureSentences.has(sentence));

  return TAGS.flatMap((tag) => {
    const ownMatches = tagMatches.filter(({ phrase }) => phrase.tag === tag);
    // An exception overlaps itself, so only cues remain.
    const cues = removeOverlapping(ownMatches, filterByList(ownMatches, 'exceptions'));
    const evidence = selectEvidence(cues, { minPoints, isSubjectRequired: tagsWithSubjects.has(tag) });
    return evidence.length > 0 ? [{ tag, spans: buildSpans(evidence, tokens) }] : [];
  });
}
