import { z } from 'zod/v3';
import { id, time } from './fields';
import { BATCH_RECORDS } from './limits';

/** One version of a record. The body is null once deleted; its fields are checked by `refusalOf`. */
export const syncRecord = z.object({
  id: id.refine((value) => value === value.toLowerCase()),
  type: z.string().regex(/^[\w-]{1,64}$/),
  updatedAt: time,
  body: z.custom<Record<string, unknown> | null>((body) => typeof body === 'object' && !Array.isArray(body)),
});

/** `POST /sync`. A record needs only an id here, so that a bad one is rejected alone. */
export const syncRequest = z.object({
  cursor: z.string().max(128).nullable(),
  records: z.array(z.object({ id: z.string().max(64) }).passthrough()).max(BATCH_RECORDS),
});

export const syncReply = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  /** One page of changes since the cursor, and the server's copy of every record pushed and not rejected. */
  records: z.array(syncRecord),
  rejected: z.array(z.object({ id: z.string(), code: z.enum(['invalid_record', 'record_too_large']) })),
  /** The server was restored from a backup. This page starts from the beginning: send everything again. */
  reset: z.literal(true).optional(),
});

export type SyncRecord = z.infer<typeof syncRecord>;
export type SyncRequest = { cursor: string | null; records: SyncRecord[] };
export type SyncReply = z.infer<typeof syncReply>;
