import { createHash } from 'node:crypto';
import { CATALOGUE } from '@desktide/shared/content/catalogue/words';
import type { Language } from '@desktide/shared/content/languages';
import { assessmentBody } from '@desktide/shared/rules/assessment';
import { addDays, daysEnding, weekdayOf, type Day } from '@desktide/shared/rules/days';
import type { Body, RecordType } from '@desktide/shared/schemas/records';
import { entryBody, localTime, preferenceRecords, type JournalRecord } from './bodies';
import { DESIGNER } from './en';
import type { CheckIn, Page, Reflection, Story } from './story';
import { NURSE } from './vi';

const STORIES: Record<Language, Story> = { en: DESIGNER, vi: NURSE };
const SATURDAY = 5;
const SUNDAY = 6;

/**
 * Ninety days of one working life, with today left open. An id keeps its text whatever the date, so
 * storing the journal again on a later day moves it forward and doubles nothing.
 */
export function sampleJournal(language: Language, today: Day): JournalRecord[] {
  const story = STORIES[language];
  return [
    ...preferenceRecords({ language, onboarded: true }),
    ...entries(story, today),
    ...story.topics.flatMap((topic) => topicAndSteps(topic, language, today)),
    ...story.assessments.map(({ answers, daysAgo }) => {
      const takenAt = evening(today, daysAgo);
      return record('assessment', answers, takenAt, assessmentBody(answers, takenAt));
    }),
    ...story.milestones.map(({ daysAgo, ...milestone }) =>
      record('milestone', milestone.title, evening(today, daysAgo), {
        ...milestone,
        date: addDays(today, -daysAgo),
      }),
    ),
    ...story.skills.map((skill) => record('skill', skill.name, evening(today, 30), skill)),
  ];
}

function entries(story: Story, today: Day): JournalRecord[] {
  const days = daysEnding(addDays(today, -1), 89).reverse();
  const place = (pages: Page[], fits: (weekday: number) => boolean): JournalRecord[] =>
    days
      .filter((day) => fits(weekdayOf(day)))
      .flatMap((day, index) => (pages[index] ?? []).map((written) => entry(written, day)));
  return [
    ...place(story.onThatWeekday, (weekday) => weekday === story.weekday),
    ...place(story.otherWorkdays, (weekday) => weekday !== story.weekday && weekday < SATURDAY),
    ...place([story.lastSaturday], (weekday) => weekday === SATURDAY),
    ...place([story.lastSunday], (weekday) => weekday === SUNDAY),
  ];
}

function entry(written: CheckIn | Reflection, occurredOn: Day): JournalRecord {
  const { at, topic, tried, ...fields }: Partial<CheckIn & Reflection> & { at: string } = written;
  const createdAt = localTime(occurredOn, at);
  const body = entryBody({ ...fields, kind: fields.title ? 'reflection' : 'checkin', occurredOn, createdAt });
  if (topic) body.topicId = stableId('topic', topic);
  if (tried) body.followUp = { answer: 'tried', on: addDays(occurredOn, 7), note: tried };
  return record('entry', written, createdAt, body);
}

function topicAndSteps(
  { daysAgo, ticked, ...topic }: Story['topics'][number],
  language: Language,
  today: Day,
): JournalRecord[] {
  const { name, steps } = CATALOGUE[language][topic.catalogueId];
  const lastTouched = Math.min(daysAgo, ...ticked);
  const done = ticked.length === steps.length;
  return [
    record('topic', topic.catalogueId, evening(today, lastTouched), {
      ...topic,
      name,
      source: topic.tag ? 'pattern' : 'manual',
      status: done ? 'done' : 'active',
      createdAt: evening(today, daysAgo),
      completedOn: done ? addDays(today, -lastTouched) : null,
    }),
    ...steps.map((text, order) =>
      record('topicStep', text, evening(today, ticked[order] ?? daysAgo), {
        topicId: stableId('topic', topic.catalogueId),
        text,
        order,
        doneAt: ticked[order] ? evening(today, ticked[order]) : null,
      }),
    ),
  ];
}

function evening(today: Day, daysAgo: number): number {
  return localTime(addDays(today, -daysAgo), '20:30');
}

function record<T extends RecordType>(
  type: T,
  key: unknown,
  updatedAt: number,
  body: Body<T>,
): JournalRecord<T> {
  return { id: stableId(type, key), type, updatedAt, body };
}

function stableId(type: RecordType, key: unknown): string {
  const hash = createHash('sha256')
    .update(JSON.stringify([type, key]))
    .digest('hex');
  return `${hash.slice(0, 8)}-0000-4000-8000-${hash.slice(-12)}`;
}
