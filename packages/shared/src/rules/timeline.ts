import type { Body, Item } from '../schemas/records';
import { addDays, monthStart, type Day } from './days';

/** A topic is on the timeline once it is finished. */
export const TIMELINE_TYPES = ['entry', 'milestone', 'assessment', 'topic'] as const;

export type TimelineType = (typeof TIMELINE_TYPES)[number];

export const TIMELINE_FILTERS = ['all', 'entry', 'reflection', 'milestone', 'assessment', 'topic'] as const;

export type TimelineFilter = (typeof TIMELINE_FILTERS)[number];

export type TimelineRecord = { [T in TimelineType]: { type: T; record: Body<T> } }[TimelineType];

/** A record and its place. Day, time and id put the timeline in one order on every device. */
export type TimelineItem = {
  [T in TimelineType]: { type: T; record: Item<T>; day: Day; time: number };
}[TimelineType];

/** The safer one comes first: a review may go to a manager, so it has no moods, tags or check-ins. */
export const EXPORT_PURPOSES = ['review', 'everything'] as const;

export interface ExportChoice {
  purpose: (typeof EXPORT_PURPOSES)[number];
  /** Both days are included. One that is left out sets no bound. */
  first?: Day;
  last?: Day;
}

/** The first day of the `months` that end on `today`. */
export function periodStart(today: Day, months: number): Day {
  const dayAfter = addDays(monthStart(today, -months), Number(today.slice(-2)));
  const nextMonth = monthStart(today, 1 - months);
  return dayAfter < nextMonth ? dayAfter : nextMonth;
}
