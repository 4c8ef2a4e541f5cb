import { isLifting, isTag, TAGS, type Tag } from '../content/tags';
import type { Entry } from '../schemas/records';
import { addDays, daysBetween, type Day } from './days';
import { groupByEach, sum } from './lists';
import { averageOf, dayMoods, type DayMood, type MoodAverage } from './moods';

export const WINDOW_DAYS = 30;
export const ENTRIES_FOR_PATTERN = 3;
export const DAYS_FOR_PATTERNS = 7;
/** A comparison needs this many days on each side. */
export const DAYS_TO_COMPARE = 3;

export type Logged = Pick<Entry, 'id' | 'occurredOn' | 'mood' | 'tags'>;

/** How one tag came up in the last 30 days. */
export interface Recurrence {
  tag: Tag;
  count: number;
  entryIds: string[];
  /** The days it came up on, oldest first. */
  days: Day[];
  /** Its count in the 30 days before, when both periods have enough logged days. */
  countBefore: number | null;
  trend: 'rising' | 'eased' | null;
  moods: { with: MoodAverage; without: MoodAverage } | null;
}

export interface Findings {
  daysToGo: number;
  /** What matters most comes first. */
  patterns: Recurrence[];
  /** Tags that occur without being a pattern, in descending order of `count`. */
  noticed: Recurrence[];
  /** What weighed on the 30 days before and is a pattern no longer. */
  eased: Recurrence[];
}

export function inWindow<T extends Logged>(entries: readonly T[], last: Day): T[] {
  const first = addDays(last, 1 - WINDOW_DAYS);
  return entries.filter(({ occurredOn }) => occurredOn >= first && occurredOn <= last);
}

export function daysOf(entries: readonly Logged[]): Day[] {
  return [...new Set(entries.map((entry) => entry.occurredOn))].sort();
}

export function byTag<T extends Logged>(entries: readonly T[]): Map<Tag, T[]> {
  return groupByEach(entries, (entry) => entry.tags.filter(isTag));
}

/** `entries` cover at least the last 60 days; `daysEverLogged` counts the whole journal. */
export function findPatterns(entries: readonly Logged[], daysEverLogged: number, today: Day): Findings {
  const daysToGo = Math.max(0, DAYS_FOR_PATTERNS - daysEverLogged);
  const findings: Findings = { daysToGo, patterns: [], noticed: [], eased: [] };
  const ranked = recurrencesOf(entries, today)
    .map((recurrence) => ({ recurrence, weight: weightOf(recurrence, today) }))
    .sort((a, b) => b.weight - a.weight);
  for (const { recurrence } of ranked) {
    const { tag, count, trend } = recurrence;
    if (daysToGo === 0 && count >= ENTRIES_FOR_PATTERN) findings.patterns.push(recurrence);
    else if (daysToGo === 0 && trend === 'eased' && !isLifting(tag)) findings.eased.push(recurrence);
    else if (count > 0) findings.noticed.push(recurrence);
  }
  findings.noticed.sort((a, b) => b.count - a.count);
  return findings;
}

export function recurrencesOf(entries: readonly Logged[], today: Day): Recurrence[] {
  const recent = inWindow(entries, today);
  const earlier = inWindow(entries, addDays(today, -WINDOW_DAYS));
  const [recentByTag, earlierByTag] = [byTag(recent), byTag(earlier)];
  const [logged, loggedBefore] = [daysOf(recent).length, daysOf(earlier).length];
  const comparable = Math.min(logged, loggedBefore) >= DAYS_TO_COMPARE;
  const moods = dayMoods(recent);

  return TAGS.map((tag) => {
    const tagged = recentByTag.get(tag) ?? [];
    const countBefore = earlierByTag.get(tag)?.length ?? 0;
    const days = daysOf(tagged);
    return {
      tag,
      count: tagged.length,
      entryIds: tagged.map((entry) => entry.id),
      days,
      countBefore: comparable ? countBefore : null,
      trend: comparable ? trendOf(tagged.length, countBefore, logged / loggedBefore) : null,
      moods: compareMoods(moods, days),
    };
  });
}

/** Logging more or fewer days is no trend, so the change must hold per logged day as well. */
function trendOf(count: number, before: number, loggingRatio: number): Recurrence['trend'] {
  const expected = before * loggingRatio;
  if (before >= ENTRIES_FOR_PATTERN && count <= Math.min(before, expected) / 2 && expected - count >= 2) {
    return 'eased';
  }
  const highest = Math.max(before, expected, loggingRatio);
  return count >= highest * 1.5 && count - highest >= 2 ? 'rising' : null;
}

function compareMoods(moods: readonly DayMood[], days: readonly Day[]): Recurrence['moods'] {
  const withTag = moods.filter(({ day }) => days.includes(day));
  const without = moods.filter(({ day }) => !days.includes(day));
  if (Math.min(withTag.length, without.length) < DAYS_TO_COMPARE) return null;
  return { with: averageOf(withTag), without: averageOf(without) };
}

/** More days, more recent days and a wider mood gap each make a pattern matter more. */
function weightOf({ tag, days, moods }: Recurrence, today: Day): number {
  const presence = sum(days.map((day) => 1 - daysBetween(day, today) / (2 * WINDOW_DAYS)));
  const gap = moods ? (moods.with.mood - moods.without.mood) * (isLifting(tag) ? 1 : -1) : 0;
  return presence * (1 + Math.max(0, gap) / 2);
}
