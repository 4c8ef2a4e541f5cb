import type { Span } from '../text';
import type { EmailOwnerTest } from './emailOwner';
import { hasContact, type Mention } from './mention';
import { hasGivenNames, hasPersonalForm, isFamiliarName, TITLE } from './nameShape';
import { matched } from './patterns';
import { isAllVietnamese, JOBS, mentions, wordsOf } from './vocabulary';

const TOP_LENGTH = 150;
const BODY_START = /\b(?:skills|experience|education|kinh nghiem|ky nang|hoc van)\b|\d{4} ?-/i;
const MIN_SCORE = 2;
/** A word used as a person is: "Mr Page", "Hunter is", "Hunter's". */
const SHORT_FORM = new RegExp(
  String.raw`\b${TITLE}([A-Z][\w-]+)|(?:\n|[.,] )([A-Z][a-z]+)(?:'s| is| has| was| [a-z]+(?:ed|s|nt)| da| la| co| tung) `,
  'g',
);

function scoreCandidate(text: string, mention: Mention, shortForms: Set<string>): number {
  const { name, start, before, after } = mention;
  const isVietnamese = isAllVietnamese(name);
  const signals: [isPresent: boolean, weight: number][] = [
    [isFamiliarName(name), 2],
    [isVietnamese && hasGivenNames(name), 2],
    [wordsOf(name).some((word) => shortForms.has(word)), 3],
    [hasPersonalForm(name), 2],
    [
      start < TOP_LENGTH &&
        mentions(matched(/^\W*[A-Za-z ]+ $/, text.slice(0, start)), JOBS) &&
        /[A-Z]\w+ $/.test(before),
      3,
    ],
    [start < TOP_LENGTH && !BODY_START.test(text.slice(0, start)), 2],
    [/[\n.!]\W*$/.test(before) && !/\w/.test(after), 2],
    [hasContact(mention), 2],
    [isVietnamese, -1],
    [/\b(?:at|in|with|from|joined|near|tai|o|que) $/i.test(before), -4],
    [/^\W{1,3}(?:\d\d?\/)?(?:19[89]|20[0-3])\d ?(?:-|to)/.test(matched(/^.*/, after)), -3],
  ];
  return signals.reduce((sum, [isPresent, weight]) => sum + (isPresent ? weight : 0), 0);
}

/** A CV nearly always names its owner, so when no name in `found` can be theirs, the best candidate is taken. */
export function guessOwner(
  text: string,
  candidates: Mention[],
  found: Span[],
  ownsEmail: EmailOwnerTest,
): Span[] {
  const fullNames = found.filter(({ start, end }) => /\s/.test(text.slice(start, end)));
  const hasOwner =
    found.some(({ start }) => start < TOP_LENGTH) ||
    fullNames.some(({ start, end }) => ownsEmail(text.slice(start, end)));
  if (hasOwner) return [];
  const shortForms = new Set(
    Array.from(text.matchAll(SHORT_FORM), (match) => (match[1] ?? match[2] ?? '').toLowerCase()),
  );
  // A full name found further down may be the owner's, so a second one needs more evidence.
  const minScore = fullNames.length > 0 ? MIN_SCORE * 2 + 1 : MIN_SCORE;
  return candidates
    .map((mention) => ({ ...mention, score: scoreCandidate(text, mention, shortForms) }))
    .filter(({ score }) => score >= minScore)
    .sort((a, b) => b.score - a.score || a.start - b.start)
    .slice(0, 1);
}
