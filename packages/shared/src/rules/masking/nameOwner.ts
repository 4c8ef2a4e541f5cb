import type { Span } from '../text';
import type { EmailOwnerTest } from './emailOwner';
import { isBesideContact, startsCell } from './layout';
import { hasContact, isDated, isInJobEntry, type Mention, precedesJob, readMention } from './mention';
import type { NameField } from './nameFields';
import {
  couldBeName,
  hasGivenNames,
  hasPersonalForm,
  isClosedUpHeading,
  isFamiliarName,
  isFullName,
  namesOrganisation,
  TITLE,
} from './nameShape';
import { matched } from './patterns';
import { isAllVietnamese, JOBS, mentions, ORDINARY, wordsOf } from './vocabulary';

/** `line` and `section` are set only for a candidate that is a delimited field of its line. */
type Candidate = Mention & Partial<NameField>;

const TOP_LINE_COUNT = 8;
const TOP_LENGTH = 150;
const FIRST_WORDS_LENGTH = 20;
const BODY_START = /\b(?:skills|experience|education|kinh nghiem|ky nang|hoc van)\b|\d{4} ?-/i;
/** Captures a single-word name after a title or before a verb: "Mr Page", "Hunter is", "Hunter's". */
const SHORT_FORM = new RegExp(
  String.raw`\b${TITLE}([A-Z][\w-]+)|(?:\n|[.,] )([A-Z][a-z]+)(?:'s| is| has| was| [a-z]+(?:ed|s|nt)| da| la| co| tung) `,
  'g',
);

/** The more likely it is that another rule has found the owner, the more evidence a candidate needs. */
const MIN_SCORES = { noNameFound: 3, otherNameFound: 5, ownerFound: 7 };
/** Scores are capped so that the earliest strong candidate ranks first: referees follow the owner. */
const MAX_SCORE = 8;
const MAX_CANDIDATE_COUNT = 500;

function isAtTop(text: string, { start, line, section }: Candidate): boolean {
  if (line !== undefined) return section === 'top' && line < TOP_LINE_COUNT;
  return start < TOP_LENGTH && !BODY_START.test(text.slice(0, start));
}

/** Matches a one-word or lower-case name in the first two lines, as letter-spaced headers produce. */
function isBanner({ name, before, after, line = Infinity, section }: Candidate): boolean {
  const isAlone = line < 2 && (section === 'top' || !/[a-z]/.test(name)) && /^(?:[\n\t]| [|-])/.test(after);
  return (
    isAlone && startsCell(before) && name.length > 4 && !isAllVietnamese(name) && !isClosedUpHeading(name)
  );
}

/** A title and a name can share the first line with only a space between them, so any word may start the name. */
function listHeadlineCandidates(text: string): Mention[] {
  const headline = matched(/^.*/, text.slice(0, TOP_LENGTH));
  return Array.from(headline.matchAll(/ (?=[A-Z])/g), ({ index }) => readMention(text, index + 1))
    .filter(({ name }) => (isAllVietnamese(name) ? isFamiliarName(name) : couldBeName(name)))
    .filter(({ before }) => mentions(before, JOBS) || /\bCV\b/.test(before))
    .filter(({ name, before }) => !ORDINARY.has(`${wordsOf(before).at(-1)} ${wordsOf(name)[0]}`))
    .filter(({ before, after }) => !namesOrganisation(before, after));
}

function scoreCandidate(text: string, candidate: Candidate, shortForms: Set<string>): number {
  const { name, start, before, after, line, section } = candidate;
  const isVietnamese = isAllVietnamese(name);
  const isTop = isAtTop(text, candidate);
  const isOnFirstLine = isTop && start < TOP_LENGTH && !text.slice(0, start).includes('\n');
  const isHeadline = line !== undefined && before.endsWith('\n');
  const signals: [isPresent: boolean, weight: number][] = [
    [isFamiliarName(name) || hasPersonalForm(name), 3],
    [isVietnamese && hasGivenNames(name), 2],
    [!isVietnamese && wordsOf(name).some((word) => shortForms.has(word)), 3],
    [isTop, 3],
    [isOnFirstLine, 2],
    [!isTop && line !== undefined && line < 2, 1],
    [isHeadline || (isTop && line !== undefined), 2],
    [isHeadline && precedesJob(candidate), 3],
    [hasContact(candidate) || (isHeadline && after.startsWith('\n') && isBesideContact('', after)), 3],
    [/[\n.!]\W*$/.test(before) && !/\w/.test(after), 4],
    [isVietnamese && !isHeadline && wordsOf(name).length < 3, -2],
    [!isTop && /^ [A-Z]/.test(after), -2],
    [!isFullName(name), -2],
    [!isTop && isDated(candidate), -2],
    [!isOnFirstLine && isInJobEntry(candidate), -6],
    [section === 'referees' || /\b(?:at|in|with|from|joined|near|dear|tai|o|que) $/i.test(before), -6],
  ];
  const score = signals.reduce((sum, [isPresent, weight]) => sum + (isPresent ? weight : 0), 0);
  return Math.min(score, MAX_SCORE);
}

interface OwnerEvidence {
  /** The names that other rules found. */
  found: Span[];
  /** A PDF's largest text names the owner. */
  hasLikelyName: boolean;
  ownsEmail: EmailOwnerTest;
}

function getMinScore(text: string, { found, hasLikelyName, ownsEmail }: OwnerEvidence): number {
  // Further down, the owner of an e-mail may be a referee.
  const isOwner = ({ start, end }: Span): boolean =>
    (start < FIRST_WORDS_LENGTH && !/^(?:dear|kinh gui)/i.test(text)) ||
    (start < text.length / 2 && ownsEmail(text.slice(start, end)));
  if (hasLikelyName || found.some(isOwner)) return MIN_SCORES.ownerFound;
  const hasFullName = found.some(({ start, end }) => /\s/.test(text.slice(start, end)));
  return hasFullName ? MIN_SCORES.otherNameFound : MIN_SCORES.noNameFound;
}

/** A CV nearly always names its owner, so this returns the highest-scoring of `candidates`, if any qualifies. */
export function findOwner(text: string, candidates: Candidate[], evidence: OwnerEvidence): Span[] {
  const shortForms = new Set(
    Array.from(text.matchAll(SHORT_FORM), (match) => (match[1] ?? match[2] ?? '').toLowerCase()),
  );
  const minScore = getMinScore(text, evidence);
  return [...candidates, ...listHeadlineCandidates(text)]
    .sort((a, b) => a.start - b.start)
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter(
      (candidate) => isFullName(candidate.name) || isFamiliarName(candidate.name) || isBanner(candidate),
    )
    .map((candidate) => ({ ...candidate, score: scoreCandidate(text, candidate, shortForms) }))
    .filter(({ score }) => score >= minScore)
    .sort((a, b) => b.score - a.score || a.start - b.start || b.end - a.end)
    .slice(0, 1);
}
