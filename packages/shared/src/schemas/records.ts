import { z } from 'zod/v3';
import { MILESTONE_CATEGORIES } from '../content/milestones';
import { jsonBytes } from '../rules/text';
import { contentId, day, id, language, oneToFive, requiredText, text, time } from './fields';
import { RECORD_BYTES, TEXT_LIMITS } from './limits';

const contentIds = z.array(contentId).max(64);

const entry = z
  .object({
    kind: z.enum(['checkin', 'reflection']),
    // A draft is not a record: it stays on the device.
    status: z.literal('saved'),
    occurredOn: day,
    createdAt: time,
    mood: oneToFive.nullable(),
    questionId: contentId.nullable(),
    choice: contentId.nullable(),
    note: text(TEXT_LIMITS.note).nullable(),
    eventType: contentId.nullable(),
    title: requiredText(TEXT_LIMITS.title).nullable(),
    moment: requiredText(TEXT_LIMITS.moment).nullable(),
    values: contentIds,
    valueNote: text(TEXT_LIMITS.valueNote).nullable(),
    takeaway: requiredText(TEXT_LIMITS.takeaway).nullable(),
    topicId: id.nullable(),
    tags: contentIds,
    // The user's corrections, kept apart so that they outlast later edits of the text.
    tagsAdded: contentIds.optional(),
    tagsRemoved: contentIds.optional(),
    followUp: z
      .object({
        answer: z.enum(['tried', 'not-yet', 'let-go']),
        on: day,
        note: text(TEXT_LIMITS.followUpNote).nullable(),
      })
      .optional(),
  })
  .refine(({ kind, mood, title, moment, takeaway }) =>
    kind === 'checkin' ? mood !== null : title !== null && moment !== null && takeaway !== null,
  );

const topic = z.object({
  name: requiredText(TEXT_LIMITS.topicName),
  source: z.enum(['pattern', 'manual', 'ai']),
  status: z.enum(['active', 'done', 'archived']),
  createdAt: time,
  catalogueId: contentId.nullish(),
  tag: contentId.nullish(),
  completedOn: day.nullish(),
});

const topicStep = z.object({
  topicId: id,
  text: requiredText(TEXT_LIMITS.stepText),
  order: z.number().int().safe(),
  doneAt: time.nullable(),
});

const assessment = z.object({
  answers: z.array(oneToFive).length(15),
  dimensionScores: z.array(z.object({ name: contentId, score: z.number() })).length(5),
  total: z.number().int().min(15).max(75),
  takenAt: time,
});

const milestone = z.object({
  title: requiredText(TEXT_LIMITS.milestoneTitle),
  date: day,
  category: z.enum(MILESTONE_CATEGORIES),
  note: text(TEXT_LIMITS.milestoneNote).nullable(),
});

const skill = z.object({ name: requiredText(TEXT_LIMITS.skillName), level: oneToFive });

const chatMessage = z.object({
  role: z.enum(['user', 'assistant']),
  text: requiredText(TEXT_LIMITS.aiText),
  sourceEntryIds: z.array(id),
  createdAt: time,
});

const docAnalysis = z.object({
  kind: z.enum(['jd', 'cv']),
  maskedText: requiredText(TEXT_LIMITS.document),
  result: z.object({ summary: z.string(), fit: z.string(), talkingPoints: z.array(z.string()) }),
  createdAt: time,
});

const preference = z
  .object({
    language,
    reminderTime: z
      .string()
      .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
      .nullable(),
    onboarded: z.boolean(),
    aiConsent: z.boolean(),
  })
  .partial();

/** The body of each record type. A type listed here is stored and synced with no further code. */
const BODY_SCHEMAS = {
  entry,
  topic,
  topicStep,
  assessment,
  milestone,
  skill,
  chatMessage,
  docAnalysis,
  preference,
};

export type RecordType = keyof typeof BODY_SCHEMAS;
export type Body<T extends RecordType> = z.infer<(typeof BODY_SCHEMAS)[T]>;

/** A record as rules and screens see it: its body and its id. */
export type Item<T extends RecordType> = Body<T> & { id: string };
export type Entry = Item<'entry'>;

export type Refusal = 'invalid_record' | 'record_too_large';

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(BODY_SCHEMAS, type);
}

/**
 * Why a body cannot be stored, on the device and on the server alike. Bodies are checked and never
 * rewritten, so the types and fields of a newer app pass through whole. A known `upperBoundBytes` of the
 * body's JSON saves serialising it again.
 */
export function refusalOf(type: string, body: unknown, upperBoundBytes = Infinity): Refusal | null {
  if (upperBoundBytes > RECORD_BYTES && jsonBytes(body) > RECORD_BYTES) return 'record_too_large';
  return isRecordType(type) && !BODY_SCHEMAS[type].safeParse(body).success ? 'invalid_record' : null;
}
