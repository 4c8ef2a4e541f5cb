import { isLifting, isTag, type Tag } from '../content/tags';
import type { Entry } from '../schemas/records';
import type { Day } from './days';

export interface ReturningTakeaway {
  reflection: Entry;
  /** The situation of today's that brought it back, if one did. */
  tag: Tag | null;
}

/**
 * The one takeaway that Today shows: from the last time one of today's situations came up, or else the
 * latest. One answer a day is enough, and "Not yet" brings it back tomorrow. Both lists are newest first.
 */
export function returningTakeaway(
  reflections: readonly Entry[],
  todaysEntries: readonly Entry[],
  today: Day,
): ReturningTakeaway | null {
  if (reflections.some(({ followUp }) => followUp?.on === today)) return null;
  const open = reflections.filter(({ followUp }) => !followUp || followUp.answer === 'not-yet');

  const situations = todaysEntries
    .flatMap((entry) => entry.tags.filter(isTag))
    .sort((a, b) => Number(isLifting(a)) - Number(isLifting(b)));
  for (const tag of situations) {
    const reflection = open.find(({ occurredOn, tags }) => occurredOn < today && tags.includes(tag));
    if (reflection) return { reflection, tag };
  }
  return open[0] ? { reflection: open[0], tag: null } : null;
}
