import type { Body } from '../schemas/records';

type EntryBody = Body<'entry'>;

const TEXT_FIELDS = ['note', 'title', 'moment', 'valueNote', 'takeaway', 'followUpNote'] as const;

export type TextField = (typeof TEXT_FIELDS)[number];

/** One thing that the user typed into an entry. */
export interface EntryText {
  field: TextField;
  text: string;
}

export function textOf(entry: Partial<EntryBody>, field: TextField): string | null {
  const text = field === 'followUpNote' ? entry.followUp?.note : entry[field];
  return typeof text === 'string' ? text : null;
}

/** The server drops NUL and mends half a surrogate pair. That is nobody's edit. */
const MENDED = /[\0\ud800-\udfff\ufffd]/gu;

/** The texts of one version that the next no longer has. */
export function textsLost(before: EntryBody, after: Partial<EntryBody>): EntryText[] {
  return TEXT_FIELDS.flatMap((field) => {
    const text = textOf(before, field);
    const lost = text && text.replace(MENDED, '') !== textOf(after, field)?.replace(MENDED, '');
    return lost ? { field, text } : [];
  });
}

export function withText(entry: EntryBody, { field, text }: EntryText): EntryBody {
  if (field !== 'followUpNote') return { ...entry, [field]: text };
  return { ...entry, followUp: { answer: 'tried', on: entry.occurredOn, ...entry.followUp, note: text } };
}
