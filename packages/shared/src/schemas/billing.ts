import * as z from 'zod/mini';
import { time } from './fields';

/** `POST /billing/proof`. With a null proof, the reply says what the server already knows. */
export const proofRequest = z.object({
  proof: z.nullable(z.string().check(z.minLength(1), z.maxLength(32_768))),
});

export const planReply = z.object({
  premiumUntil: z.nullable(time),
  productId: z.nullable(z.string()),
});

export type ProofRequest = z.infer<typeof proofRequest>;
export type PlanReply = z.infer<typeof planReply>;
