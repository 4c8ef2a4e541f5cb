import { isValue, type Value } from '../content/reflection';
import type { Tag } from '../content/tags';
import type { Entry } from '../schemas/records';
import { standout, type Standout } from './coincidence';
import { addDays, daysEnding, weekdayOf, type Day } from './days';
import { groupByEach } from './lists';
import {
  byTag,
  daysOf,
  ENTRIES_FOR_PATTERN,
  inWindow,
  recurrencesOf,
  WINDOW_DAYS,
  type Recurrence,
} from './patterns';

const VALUES_SHOWN = 3;

export interface Evidence extends Recurrence {
  entries: Entry[];
  strip: { day: Day; state: 'tagged' | 'logged' | 'empty' }[];
  daysLogged: number;
  daysLoggedBefore: number;
  companion: Standout<Tag> | null;
  /** 0 is Monday. */
  weekday: Standout<number> | null;
  /** Values picked more than once, most often first. */
  values: Standout<Value>[];
}

/** All that can fairly be said about one tag. `entries` cover at least the last 60 days. */
export function evidenceFor(tag: Tag, entries: readonly Entry[], today: Day): Evidence {
  const recurrences = recurrencesOf(entries, today);
  const recurrence = recurrences.find((other) => other.tag === tag) as Recurrence;
  const patternCount = recurrences.filter(({ count }) => count >= ENTRIES_FOR_PATTERN).length;

  const recent = inWindow(entries, today);
  const logged = daysOf(recent);
  const otherTags = byTag(recent);
  const tagged = otherTags.get(tag) ?? [];
  otherTags.delete(tag);
  const weekdays = groupByEach(recent, (entry) => [weekdayOf(entry.occurredOn)]);

  return {
    ...recurrence,
    entries: tagged,
    strip: daysEnding(today, WINDOW_DAYS).map((day) => ({
      day,
      state: recurrence.days.includes(day) ? 'tagged' : logged.includes(day) ? 'logged' : 'empty',
    })),
    daysLogged: logged.length,
    daysLoggedBefore: daysOf(inWindow(entries, addDays(today, -WINDOW_DAYS))).length,
    companion: standout(tagged, otherTags, recent, patternCount),
    weekday: standout(tagged, weekdays, recent, patternCount),
    values: [...groupByEach(tagged, (entry) => entry.values.filter(isValue))]
      .map(([key, picked]) => ({ key, count: picked.length }))
      .filter(({ count }) => count > 1)
      .sort((a, b) => b.count - a.count)
      .slice(0, VALUES_SHOWN),
  };
}
