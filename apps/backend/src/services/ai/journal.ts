import { addDays, type Day } from '@desktide/shared/rules/days';
import { AI_CONTEXT_DAYS } from '@desktide/shared/schemas/ai';
import type { Body, Entry, RecordType } from '@desktide/shared/schemas/records';
import { and, desc, eq, gte, isNotNull, lte, type SQL, sql } from 'drizzle-orm';
import type { ContextEntry } from '../../core/ai';
import type { Context } from '../../core/context';
import { HOUR } from '../../core/durations';
import { records } from '../../models/records';

/** What a model is shown of one record type: these fields alone, of records that total `budget` bytes. */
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
  budget: 96 * 1024,
};

const SKILLS: Excerpt = { type: 'skill', fields: ['name', 'level'], budget: 8 * 1024 };

/** A larger record is passed over, so that it cannot crowd out the rest. */
const LARGEST_RECORD = 32 * 1024;

function isFilled(value: unknown): boolean {
  return Array.isArray(value) ? value.length > 0 : value !== null && value !== undefined;
}

/** Takes whole records in order until the budget is spent. */
async function read<T>(
  { db }: Context,
  userId: string,
  { type, fields, budget }: Excerpt,
  matching: SQL,
  order: SQL,
): Promise<T[]> {
  const ranked = db
    .select({
      id: records.id,
      body: records.body,
      bytesSoFar: sql`sum(${records.bytes}) over (order by ${order} rows unbounded preceding)`.as(
        'bytes_so_far',
      ),
    })
    .from(records)
    .where(
      and(eq(records.userId, userId), eq(records.type, type), lte(records.bytes, LARGEST_RECORD), matching),
    )
    .as('ranked');
  const rows = await db
    .select()
    .from(ranked)
    .where(lte(ranked.bytesSoFar, budget))
    .orderBy(ranked.bytesSoFar);

  return rows.map(({ id, body }) => {
    const filled = fields.map((field) => [field, body?.[field]]).filter(([, value]) => isFilled(value));
    return { id, ...Object.fromEntries(filled) };
  });
}

/** The user's entries of the last 90 days, newest first. */
export function recentEntries(context: Context, userId: string, today: Day): Promise<ContextEntry[]> {
  // A phone whose clock is behind must not reach older entries, and no time zone is more than 12 hours behind.
  const earliestToday = new Date(context.now() - 12 * HOUR).toISOString().slice(0, 10);
  const first = addDays(today > earliestToday ? today : earliestToday, 1 - AI_CONTEXT_DAYS);
  const day = sql`${records.body} ->> 'occurredOn'`;
  return read(
    context,
    userId,
    ENTRIES,
    gte(day, first),
    sql`${day} desc, ${records.body} -> 'createdAt' desc`,
  );
}

/** The user's skills, strongest first. */
export function skillsOf(context: Context, userId: string): Promise<Body<'skill'>[]> {
  return read(context, userId, SKILLS, isNotNull(records.body), desc(sql`${records.body} -> 'level'`));
}
