import type { Entry } from '../schemas/records';
import type { Day } from './days';
import { groupByEach } from './lists';
import { dayMoods, nearestMood, type Mood } from './moods';

export interface LoggedDay {
  day: Day;
  entries: number;
  /** Null when the day holds only reflections without one. */
  mood: Mood | null;
}

/** The days come in the order of their entries. */
export function loggedDaysOf(entries: readonly Pick<Entry, 'occurredOn' | 'mood'>[]): LoggedDay[] {
  return [...groupByEach(entries, (entry) => [entry.occurredOn])].map(([day, ofDay]) => {
    const [mean] = dayMoods(ofDay);
    return { day, entries: ofDay.length, mood: mean ? nearestMood(mean.mood) : null };
  });
}
