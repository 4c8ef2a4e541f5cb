import { once } from 'node:events';
import type { Language } from '@desktide/shared/content/languages';
import { AI_TIMEOUT_SECONDS } from '@desktide/shared/schemas/ai';
import { zodToJsonSchema } from 'zod-to-json-schema';
import type { z } from 'zod/v3';
import type { AiTask } from '../../core/ai';
import type { Context } from '../../core/context';
import { DAY, MINUTE, SECOND } from '../../core/durations';
import { ApiError } from '../../core/errors';
import { type RateLimit, spend } from '../rateLimits';
import { instructionsFor } from './instructions';

const LIMITS: RateLimit[] = [
  { name: 'AI requests a minute', most: 10, period: MINUTE },
  { name: 'AI requests a day', most: 100, period: DAY },
];

/** The one place where the model is called: within the user's limits, within a time, and with its reply checked. */
export async function ask<Reply>(
  context: Context,
  userId: string,
  task: AiTask & { language: Language },
  schema: z.ZodType<Reply>,
): Promise<Reply> {
  const { ai } = context;
  if (!ai) throw new ApiError('ai_unavailable', 'No AI model is connected to this server.');
  for (const limit of LIMITS) await spend(context, limit, userId);

  const request = {
    ...task,
    instructions: instructionsFor(task.task, task.language),
    replySchema: zodToJsonSchema(schema, { $refStrategy: 'none' }),
  };
  const signal = AbortSignal.timeout(ai.timeout ?? AI_TIMEOUT_SECONDS * SECOND);
  try {
    // The race ends the wait even if the adapter ignores the signal.
    return schema.parse(await Promise.race([ai.complete(request, signal), once(signal, 'abort')]));
  } catch (cause) {
    throw signal.aborted
      ? new ApiError('ai_timeout', 'The model took too long.')
      : new ApiError('ai_failed', 'The model gave no usable reply.', { cause });
  }
}
