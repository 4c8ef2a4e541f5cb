import type { Tag } from '@desktide/shared/content/tags';
import { loggedDaysOf, type LoggedDay } from '@desktide/shared/rules/calendar';
import { addDays, type Day } from '@desktide/shared/rules/days';
import { evidenceFor, type Evidence } from '@desktide/shared/rules/evidence';
import { dayMoods, type DayMood } from '@desktide/shared/rules/moods';
import { DAYS_FOR_PATTERNS, findPatterns, WINDOW_DAYS, type Findings } from '@desktide/shared/rules/patterns';
import { streakOf, type Streak } from '@desktide/shared/rules/streak';
import { countLoggedDays, entriesBetween, loggedBetween, loggedDays } from '../db/entries';
import type { Base, Query } from './base';

/** Nothing here is stored: it is derived from the entries, so it is right after every change to them. */
export interface Insights {
  streak(today: Day): Query<Streak>;
  findings(today: Day): Query<Findings>;
  evidence(tag: Tag, today: Day): Query<Evidence>;
  moods(first: Day, last: Day): Query<DayMood[]>;
  days(first: Day, last: Day): Query<LoggedDay[]>;
}

export function createInsights({ database, records }: Base): Insights {
  const subjects = ['entry'];
  const twoWindowsAgo = (today: Day): Day => addDays(today, 1 - 2 * WINDOW_DAYS);
  return {
    streak: (today) => ({
      key: `streak ${today}`,
      subjects,
      read: async () => streakOf(await loggedDays(database), today),
    }),
    findings: (today) => ({
      key: `findings ${today}`,
      subjects,
      async read() {
        const [entries, daysLogged] = await Promise.all([
          loggedBetween(database, twoWindowsAgo(today), today),
          countLoggedDays(database, DAYS_FOR_PATTERNS),
        ]);
        return findPatterns(entries, daysLogged, today);
      },
    }),
    evidence: (tag, today) => ({
      key: `evidence ${tag} ${today}`,
      subjects,
      read: async () => evidenceFor(tag, await entriesBetween(records, twoWindowsAgo(today), today), today),
    }),
    days: (first, last) => ({
      key: `days ${first} ${last}`,
      subjects,
      read: async () => loggedDaysOf(await loggedBetween(database, first, last)),
    }),
    moods: (first, last) => ({
      key: `moods ${first} ${last}`,
      subjects,
      read: async () => dayMoods(await loggedBetween(database, first, last)),
    }),
  };
}
