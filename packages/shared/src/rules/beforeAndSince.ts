import type { Tag } from '../content/tags';
import { chanceOfOverlap } from './coincidence';
import type { Day } from './days';
import { daysOf, inWindow, type Logged } from './patterns';

/** Each period needs this many logged days before the two are compared. */
export const DAYS_TO_JUDGE = 5;
const LUCK_ALLOWED = 0.1;

/** Of the days logged in a period, how many a tag came up on. */
export interface Share {
  tagged: number;
  logged: number;
}

export interface BeforeAndSince {
  before: Share;
  since: Share;
  verdict: 'noBaseline' | 'early' | 'less' | 'more' | 'unclear';
}

/**
 * Compares shares of logged days, so that a longer period, a holiday or several entries a day tilt
 * nothing. The first day counts as before, since its entries are often what led to the topic.
 */
export function beforeAndSince(
  tag: Tag,
  entries: readonly Logged[],
  startedOn: Day,
  today: Day,
): BeforeAndSince {
  const shareOf = (period: Logged[]): Share => ({
    tagged: daysOf(period.filter(({ tags }) => tags.includes(tag))).length,
    logged: daysOf(period).length,
  });
  const before = shareOf(inWindow(entries, startedOn));
  const since = shareOf(entries.filter(({ occurredOn }) => occurredOn > startedOn && occurredOn <= today));
  return { before, since, verdict: verdictOf(before, since) };
}

function verdictOf(before: Share, since: Share): BeforeAndSince['verdict'] {
  if (before.logged < DAYS_TO_JUDGE) return 'noBaseline';
  if (since.logged < DAYS_TO_JUDGE) return 'early';
  const logged = before.logged + since.logged;
  const tagged = before.tagged + since.tagged;
  const chanceOfAtLeast = (days: number): number => chanceOfOverlap(days, before.logged, tagged, logged);
  if (chanceOfAtLeast(before.tagged) <= LUCK_ALLOWED) return 'less';
  return 1 - chanceOfAtLeast(before.tagged + 1) <= LUCK_ALLOWED ? 'more' : 'unclear';
}
