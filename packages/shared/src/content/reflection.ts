import type { Tag } from './tags';

/** The kinds of event that a reflection starts from, and the tag each gives. */
export const EVENT_TAGS = {
  win: 'progress',
  helped: 'support',
  deadline: 'deadline-pressure',
  workload: 'overload',
  manager: 'manager-friction',
  colleague: 'colleague-friction',
  client: 'client-friction',
  criticism: 'criticism',
  overlooked: 'overlooked',
  mistake: 'mistake',
  other: null,
} as const satisfies Record<string, Tag | null>;

export type EventType = keyof typeof EVENT_TAGS;

export const EVENT_TYPES = Object.keys(EVENT_TAGS) as EventType[];

export function isEventType(id: string | null): id is EventType {
  return id !== null && Object.hasOwn(EVENT_TAGS, id);
}

export const VALUES = [
  'honesty',
  'quality',
  'respect',
  'fairness',
  'balance',
  'trust',
  'growth',
  'autonomy',
  'belonging',
  'care',
  'courage',
  'clarity',
  'reliability',
  'stability',
] as const;

export type Value = (typeof VALUES)[number];

export function isValue(id: string): id is Value {
  return VALUES.some((value) => value === id);
}
