import * as z from 'zod/mini';
import { id, time } from './fields';
import { BATCH_RECORDS } from './limits';

/** One version of a record. The body is null once deleted; its fields are checked by `refusalOf`. */
export const syncRecord = z.object({
  id: id.check(z.lowercase()),
  type: z.string().check(z.regex(/^[\w-]{1,64}$/)),
  updatedAt: time,
  body: z.nullable(
    z.custom<Record<string, unknown>>((body) => typeof body === 'object' && !Array.isArray(body)),
  ),
});

/** `POST /sync`. A record needs only an id here, so that a bad one is rejected alone. */
export const syncRequest = z.object({
  cursor: z.nullable(z.string().check(z.maxLength(128))),
  records: z
    .array(z.looseObject({ id: z.string().check(z.maxLength(64)) }))
    .check(z.maxLength(BATCH_RECORDS)),
});

export const syncReply = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  /** One page of changes since the cursor, and the server's copy of every record pushed and not rejected. */
  records: z.array(syncRecord),
  rejected: z.array(z.object({ id: z.string(), code: z.enum(['invalid_record', 'record_too_large']) })),
  /** The server was restored from a backup. This page starts from the beginning: send everything again. */
  reset: z.optional(z.literal(true)),
});

export type SyncRecord = z.infer<typeof syncRecord>;
export type SyncRequest = { cursor: string | null; records: SyncRecord[] };
export type SyncReply = z.infer<typeof syncReply>;
