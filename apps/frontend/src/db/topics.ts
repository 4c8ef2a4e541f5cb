import { standingOf, withSteps, type Topic } from '@desktide/shared/rules/topics';
import type { Entry } from '@desktide/shared/schemas/records';
import type { Records } from './records';

async function storedTopics(records: Records): Promise<Topic[]> {
  return withSteps(...(await Promise.all([records.list('topic'), records.list('topicStep')])));
}

/** Finished topics by their date, then the rest, newest first. Each stands as its steps say. */
export async function allTopics(records: Records): Promise<Topic[]> {
  return (await storedTopics(records)).map((topic) => ({ ...topic, ...standingOf(topic, topic.steps) }));
}

/**
 * Stores in each topic the standing that its steps give it, since the timeline reads topics alone.
 * The topic `redatedId` takes its date afresh from its last tick.
 */
export async function storeStandings(records: Records, redatedId?: string): Promise<void> {
  for (const { id, status, completedOn = null, steps } of await storedTopics(records)) {
    const due = standingOf({ status, completedOn: id === redatedId ? null : completedOn }, steps);
    if (due.status === status && due.completedOn === completedOn) continue;
    await records.revise(
      'topic',
      id,
      (stored) => (stored?.status === status ? { ...stored, ...due } : undefined),
      { derived: true },
    );
  }
}

export function linkedReflections(records: Records, topicId: string): Promise<Entry[]> {
  return records.list('entry', {
    where: "body ->> 'kind' = 'reflection' AND body ->> 'topicId' = ?",
    params: [topicId],
  });
}
