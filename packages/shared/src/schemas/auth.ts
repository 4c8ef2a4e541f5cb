import { z } from 'zod/v3';
import { id, language, time } from './fields';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const RESEND_SECONDS = 60;

/** An address as people type it, in the one form that names an account. */
export const email = z.string().trim().toLowerCase().max(254).pipe(z.string().email());

/** A code as people paste it, spaces and all. */
const code = z
  .string()
  .transform((input) => input.replace(/[\s-]/g, ''))
  .pipe(z.string().length(CODE_LENGTH).regex(/^\d+$/));

/** `POST /auth/email/request` answers 204, as do `POST /auth/sign-out` and `DELETE /account`. */
export const codeRequest = z.object({ email, language });

/** `POST /auth/email/verify` */
export const verifyRequest = z.object({ email, code });

/** `POST /auth/apple` */
export const appleRequest = z.object({
  identityToken: z.string().max(8192),
  authorizationCode: z.string().max(1024),
  /** A fresh random value. Apple is given its SHA-256 in hex, and the server the value itself. */
  nonce: z.string().min(16).max(256),
  language,
});

const user = z.object({
  id,
  /** Null when Apple shares no address. */
  email: z.string().nullable(),
  createdAt: time,
  premiumUntil: time.nullable(),
  language,
  reminderTime: z.string().nullable(),
  onboarded: z.boolean(),
});

export const signInReply = z.object({ token: z.string(), user });

export type CodeRequest = z.infer<typeof codeRequest>;
export type VerifyRequest = z.infer<typeof verifyRequest>;
export type AppleRequest = z.infer<typeof appleRequest>;
export type User = z.infer<typeof user>;
export type SignInReply = z.infer<typeof signInReply>;
