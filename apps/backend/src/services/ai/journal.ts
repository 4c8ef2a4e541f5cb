import { addDays, type Day } from '@desktide/shared/rules/days';
import { jsonBytes } from '@desktide/shared/rules/text';
import { AI_CONTEXT_DAYS } from '@desktide/shared/schemas/ai';
import type { Body, Entry, RecordType } from '@desktide/shared/schemas/records';
import { and, desc, eq, gte, isNotNull, lte, type SQL, sql } from 'drizzle-orm';
import type { ContextEntry } from '../../core/ai';
import type { Context } from '../../core/context';
import { HOUR } from '../../core/durations';
import { records } from '../../models/records';

/** What a model is shown of one record type: these fields alone, in so many bytes of JSON. */
interface Excerpt {
  type: RecordType;
  fields: string[];
  budget: number;
}

const ENTRIES: Excerpt = {
  type: 'entry',
  fields: [
    'kind',
    'occurredOn',
    'mood',
    'choice',
    'note',
    'eventType',
    'title',
    'moment',
    'values',
    'valueNote',
    'takeaway',
    'followUp',
    'tags',
  ] satisfies (keyof Entry)[],
  budget: 64 * 1024,
};

const SKILLS: Excerpt = { type: 'skill', fields: ['name', 'level'], budget: 8 * 1024 };

const MOST_RECORDS = 500;

function isFilled(value: unknown): boolean {
  return Array.isArray(value) ? value.length > 0 : value !== null && value !== undefined;
}

/** Takes whole records in order, and passes over one that does not fit what is left of the budget. */
async function read<T>(
  { db }: Context,
  userId: string,
  excerpt: Excerpt,
  matching: SQL,
  order: SQL[],
): Promise<T[]> {
  const { type, fields, budget } = excerpt;
  const rows = await db
    .select({ id: records.id, body: records.body })
    .from(records)
    .where(and(eq(records.userId, userId), eq(records.type, type), lte(records.bytes, budget), matching))
    .orderBy(...order)
    .limit(MOST_RECORDS);

  const taken: T[] = [];
  let left = budget;
  for (const { id, body } of rows) {
    const filled = fields.map((field) => [field, body?.[field]]).filter(([, value]) => isFilled(value));
    const shown = { id, ...Object.fromEntries(filled) };
    const bytes = jsonBytes([shown]);
    if (bytes > left) continue;
    taken.push(shown);
    left -= bytes;
  }
  return taken;
}

/** The user's entries of the last 90 days, newest first. */
export function recentEntries(context: Context, userId: string, today: Day): Promise<ContextEntry[]> {
  // A phone whose clock is behind must not reach older entries, and no time zone is more than 12 hours behind.
  const earliestToday = new Date(context.now() - 12 * HOUR).toISOString().slice(0, 10);
  const first = addDays(today > earliestToday ? today : earliestToday, 1 - AI_CONTEXT_DAYS);
  const day = sql`${records.body} ->> 'occurredOn'`;
  return read(context, userId, ENTRIES, gte(day, first), [
    desc(day),
    desc(sql`${records.body} -> 'createdAt'`),
  ]);
}

/** The user's skills, strongest first. */
export function skillsOf(context: Context, userId: string): Promise<Body<'skill'>[]> {
  return read(context, userId, SKILLS, isNotNull(records.body), [desc(sql`${records.body} -> 'level'`)]);
}
