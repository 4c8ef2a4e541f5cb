import type { Entry } from '../schemas/records';
import type { Day } from './days';
import { groupByEach, mean } from './lists';

export const MOODS = [1, 2, 3, 4, 5] as const;

export type Mood = (typeof MOODS)[number];

export interface DayMood {
  day: Day;
  mood: number;
}

export interface MoodAverage {
  mood: number;
  days: number;
}

export function nearestMood(value: number): Mood {
  return MOODS.find((mood) => value < mood + 0.5) ?? 5;
}

/** The mean mood of each day that has one, oldest first. */
export function dayMoods(entries: readonly Pick<Entry, 'occurredOn' | 'mood'>[]): DayMood[] {
  return [...groupByEach(entries, (entry) => (entry.mood === null ? [] : [entry.occurredOn]))]
    .map(([day, ofDay]) => ({ day, mood: mean(ofDay.flatMap((entry) => entry.mood ?? [])) }))
    .sort((a, b) => (a.day < b.day ? -1 : 1));
}

/** Each day counts once, however many entries it holds. */
export function averageOf(days: readonly DayMood[]): MoodAverage {
  return { mood: mean(days.map(({ mood }) => mood)), days: days.length };
}
