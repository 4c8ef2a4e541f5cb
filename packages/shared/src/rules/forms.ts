import { EVENT_TAGS, EVENT_TYPES } from '../content/reflection';
import { TEXT_LIMITS } from '../schemas/limits';
import type { Body, Entry } from '../schemas/records';
import type { Day } from './days';
import { tagsOf } from './entryTags';
import { questionOfDay } from './questions';
import { fitsLimit, isBlank, isFilled, oneLine, paragraphs } from './text';

/** An entry while it is being written: its texts are as typed, and may be blank or too long. */
export type EntryForm = Entry;

export const REFLECTION_STEPS = ['event', 'moment', 'values', 'takeaway'] as const;

export type ReflectionStep = (typeof REFLECTION_STEPS)[number];

export function blankForm(kind: Entry['kind'], id: string, day: Day, now: number): EntryForm {
  return {
    id,
    kind,
    status: 'saved',
    occurredOn: day,
    createdAt: now,
    mood: null,
    questionId: kind === 'checkin' ? questionOfDay(day) : null,
    choice: null,
    note: null,
    eventType: null,
    title: null,
    moment: null,
    values: [],
    valueNote: null,
    takeaway: null,
    topicId: null,
    tags: [],
  };
}

export function canSaveCheckIn({ mood, note }: EntryForm): boolean {
  return mood !== null && fitsLimit(note ?? '', TEXT_LIMITS.note);
}

export function isStepDone(form: EntryForm, step: ReflectionStep): boolean {
  if (step === 'values') return fitsLimit(form.valueNote ?? '', TEXT_LIMITS.valueNote);
  const field = step === 'event' ? 'title' : step;
  return isFilled(form[field] ?? '', TEXT_LIMITS[field]);
}

/** Whether a reflection holds anything that its writer would want back. */
export function isWorthKeeping(form: EntryForm): boolean {
  const texts = [form.title, form.moment, form.valueNote, form.takeaway];
  return form.eventType !== null || form.values.length > 0 || texts.some((text) => !isBlank(text ?? ''));
}

/** The body to store for a form: its texts tidied, and its tags worked out afresh. */
export function bodyOf({ id, ...form }: EntryForm): Body<'entry'> {
  const body = {
    ...form,
    note: oneLine(form.note ?? '') || null,
    title: oneLine(form.title ?? '') || null,
    moment: paragraphs(form.moment ?? '') || null,
    valueNote: paragraphs(form.valueNote ?? '') || null,
    takeaway: oneLine(form.takeaway ?? '') || null,
  };
  return { ...body, tags: tagsOf(body) };
}

/** The fields that differ, so that saving an edit leaves alone what another phone changed meanwhile. */
export function editsOf<Form extends object>(form: Form, original: Form): Partial<Form> {
  return Object.fromEntries(
    Object.entries(form).filter(
      ([field, value]) =>
        JSON.stringify(value || null) !== JSON.stringify(original[field as keyof Form] || null),
    ),
  ) as Partial<Form>;
}

/** A reflection that begins with what a check-in already says. */
export function startedFrom({ occurredOn, mood, note, tags }: Entry, blank: EntryForm): EntryForm {
  const [eventType = null] = tags.flatMap((tag) => EVENT_TYPES.filter((type) => EVENT_TAGS[type] === tag));
  return { ...blank, occurredOn, mood, moment: note, eventType };
}
