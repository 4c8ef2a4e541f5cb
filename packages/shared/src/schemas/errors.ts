import { z } from 'zod/v3';

/** Every error that the server answers with, and its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_email: 400,
  wrong_code: 400,
  /** The code is old, used or was never sent. A new one will work. */
  code_expired: 400,
  /** This code has had all its tries. A new one will work. */
  too_many_tries: 400,
  apple_refused: 400,
  purchase_refused: 400,
  unauthorized: 401,
  /** The only answer on which a device wipes its journal. */
  account_deleted: 401,
  premium_required: 402,
  not_found: 404,
  /** The subscription is real, and belongs to another account. */
  purchase_in_use: 409,
  too_large: 413,
  rate_limited: 429,
  /** The address has had all its tries for the day. A new code will not work. */
  sign_in_locked: 429,
  server_error: 500,
  // These three mean that the service is not connected, so trying again will not help.
  apple_unavailable: 501,
  billing_unavailable: 501,
  ai_unavailable: 501,
  mail_failed: 502,
  ai_failed: 502,
  /** The database, Apple or the store cannot be reached for now. */
  unavailable: 503,
  ai_timeout: 504,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const ERROR_CODES = Object.keys(ERROR_STATUS) as [ErrorCode, ...ErrorCode[]];

export const errorReply = z.object({
  error: z.object({
    code: z.enum(ERROR_CODES),
    /** For developers. The app shows its own translated text for the code. */
    message: z.string(),
    /** Seconds to wait, with a 429. */
    retryAfter: z.number().int().safe().optional(),
  }),
});

export type ErrorReply = z.infer<typeof errorReply>;
