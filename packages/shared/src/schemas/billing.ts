import { z } from 'zod/v3';
import { time } from './fields';

/** `POST /billing/proof`. With a null proof, the reply says what the server already knows. */
export const proofRequest = z.object({
  proof: z.string().min(1).max(32_768).nullable(),
});

export const planReply = z.object({
  premiumUntil: time.nullable(),
  productId: z.string().nullable(),
});

export type PlanReply = z.infer<typeof planReply>;
