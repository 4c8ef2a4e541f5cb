import { assessmentBody } from '@desktide/shared/rules/assessment';
import { addDays } from '@desktide/shared/rules/days';
import type { Body, Item, RecordType } from '@desktide/shared/schemas/records';
import { entryBody, localTime, type JournalRecord } from '../../dev/samples/bodies';

export { preferenceRecords } from '../../dev/samples/bodies';

/** The day on which tests take place, unless they say otherwise. It is a Tuesday. */
export const TODAY = '2027-01-12';

export const daysAgo = (count: number) => addDays(TODAY, -count);

type Fields<T extends RecordType> = Partial<Body<T>> & { id?: string; updatedAt?: number };

let built = 0;

/** Eight in the morning, and a moment later each time, so that a day's records keep the order they were built in. */
const morningOf = (day: string) => localTime(day, '08:00') + built++;

function builder<T extends RecordType>(type: T, bodyOf: (fields: Partial<Body<T>>) => Body<T>) {
  return ({ id = crypto.randomUUID(), updatedAt, ...fields }: Fields<T> = {}): JournalRecord<T> => {
    const body = bodyOf(fields as Partial<Body<T>>);
    return {
      id,
      type,
      updatedAt: updatedAt ?? ('createdAt' in body ? body.createdAt : morningOf(TODAY)),
      body,
    };
  };
}

function entryBuilder(defaults: Pick<Body<'entry'>, 'kind'> & Partial<Body<'entry'>>) {
  return builder('entry', ({ occurredOn = TODAY, createdAt = morningOf(occurredOn), ...fields }) =>
    entryBody({ ...defaults, occurredOn, createdAt, ...fields }),
  );
}

/** Unless `tags` are given, an entry gets the ones that the app would give it. */
export const checkIn = entryBuilder({ kind: 'checkin', mood: 3 });

export const reflection = entryBuilder({
  kind: 'reflection',
  eventType: 'other',
  title: 'Demo',
  moment: 'We showed the new version.',
  takeaway: 'Ask first',
});

export const topic = builder('topic', (fields) => ({
  name: 'Listening',
  source: 'manual',
  status: 'active',
  createdAt: morningOf(TODAY),
  ...fields,
}));

export const topicStep = builder('topicStep', (fields) => ({
  topicId: crypto.randomUUID(),
  text: 'Say back what you heard',
  order: 0,
  doneAt: null,
  ...fields,
}));

export const assessment = builder(
  'assessment',
  ({ answers = Array(15).fill(3), takenAt = morningOf(TODAY) }) => assessmentBody(answers, takenAt),
);

export const milestone = builder('milestone', (fields) => ({
  title: 'Team lead',
  date: TODAY,
  category: 'promotion',
  note: null,
  ...fields,
}));

export const skill = builder('skill', (fields) => ({ name: 'Negotiation', level: 3, ...fields }));

export const buildDocumentAnalysis = builder('docAnalysis', (fields) => ({
  kind: 'cv',
  maskedText: '[NAME]\nFinance lead',
  result: { summary: 'A clear CV.', fit: 'A close fit.', talkingPoints: ['Describe the audit.'] },
  createdAt: morningOf(TODAY),
  ...fields,
}));

/** The record as rules and screens take it. */
export function itemOf<T extends RecordType>({ id, body }: { id: string; type: T; body: Body<T> }): Item<T> {
  return { ...body, id };
}
