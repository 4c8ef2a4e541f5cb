import type { CatalogueId } from '@desktide/shared/content/catalogue/topics';
import type { Choice } from '@desktide/shared/content/questions';
import type { EventType, Value } from '@desktide/shared/content/reflection';
import type { Tag } from '@desktide/shared/content/tags';
import type { Body } from '@desktide/shared/schemas/records';

export interface CheckIn {
  /** Local time, `HH:mm`. */
  at: string;
  mood: number;
  choice?: Choice;
  note?: string;
}

export interface Reflection {
  at: string;
  mood?: number;
  eventType: EventType;
  title: string;
  moment: string;
  values: Value[];
  valueNote?: string;
  takeaway: string;
  topic?: CatalogueId;
  /** How the takeaway went, when it was tried a week later. */
  tried?: string;
}

/** What was written on one day. An empty list is a day that was skipped. */
export type Page = (CheckIn | Reflection)[];

/** A working life with no dates, so that it can end on any day. Its pages run from the newest back. */
export interface Story {
  /** The workday, with 0 as Monday, on which the same thing keeps happening. */
  weekday: number;
  onThatWeekday: Page[];
  otherWorkdays: Page[];
  lastSaturday: Page;
  lastSunday: Page;
  topics: {
    catalogueId: CatalogueId;
    tag?: Tag;
    daysAgo: number;
    /** How many days ago each of its first steps was ticked. */
    ticked: number[];
  }[];
  assessments: { daysAgo: number; answers: number[] }[];
  milestones: (Omit<Body<'milestone'>, 'date'> & { daysAgo: number })[];
  skills: Body<'skill'>[];
}
