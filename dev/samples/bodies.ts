import { PREFERENCE_IDS, type Preferences } from '@desktide/shared/content/preferences';
import { QUESTION_CHOICES, QUESTIONS } from '@desktide/shared/content/questions';
import type { Day } from '@desktide/shared/rules/days';
import { tagsOf } from '@desktide/shared/rules/entryTags';
import type { Body, RecordType } from '@desktide/shared/schemas/records';

/** A record as /sync takes it, with the body that goes with its type. */
export type JournalRecord<T extends RecordType = RecordType> = {
  [Type in T]: { id: string; type: Type; updatedAt: number; body: Body<Type> };
}[T];

type EntryBody = Body<'entry'>;

/** `clock` is `HH:mm` in this process's time zone. */
export function localTime(day: Day, clock: string): number {
  return new Date(`${day}T${clock}`).getTime();
}

/** Fills in what a form would have, the tags included. */
export function entryBody(
  fields: Pick<EntryBody, 'kind' | 'occurredOn' | 'createdAt'> & Partial<EntryBody>,
): EntryBody {
  return {
    status: 'saved',
    mood: null,
    questionId:
      QUESTIONS.find((id) => QUESTION_CHOICES[id].some((choice) => choice === fields.choice)) ?? null,
    choice: null,
    note: null,
    eventType: null,
    title: null,
    moment: null,
    values: [],
    valueNote: null,
    takeaway: null,
    topicId: null,
    ...fields,
    tags: fields.tags ?? tagsOf(fields),
  };
}

/** Stamped at the start of time, so that any choice made in the app wins over them. */
export function preferenceRecords(preferences: Preferences): JournalRecord<'preference'>[] {
  return Object.entries(preferences).map(([name, value]) => ({
    id: PREFERENCE_IDS[name as keyof Preferences],
    type: 'preference',
    updatedAt: 1,
    body: { [name]: value },
  }));
}
