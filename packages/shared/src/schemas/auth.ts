import * as z from 'zod/mini';
import { id, language, time } from './fields';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const RESEND_SECONDS = 60;

/** An address as people type it, in the one form that names an account. */
export const email = z.pipe(z.string().check(z.trim(), z.toLowerCase(), z.maxLength(254)), z.email());

/** A code as people paste it, spaces and all. */
export const code = z.string().check(
  z.overwrite((typed) => typed.replace(/[\s-]/g, '')),
  z.regex(new RegExp(`^\\d{${CODE_LENGTH}}$`)),
);

/** `POST /auth/email/request` answers 204, as do `POST /auth/sign-out` and `DELETE /account`. */
export const codeRequest = z.object({ email, language });

/** `POST /auth/email/verify` */
export const verifyRequest = z.object({ email, code });

/** `POST /auth/apple` */
export const appleRequest = z.object({
  identityToken: z.string().check(z.maxLength(8192)),
  authorizationCode: z.string().check(z.maxLength(1024)),
  /** A fresh random value. Apple is given its SHA-256 in hex, and the server the value itself. */
  nonce: z.string().check(z.minLength(16), z.maxLength(256)),
  language,
});

export const user = z.object({
  id,
  /** Null when Apple shares no address. */
  email: z.nullable(z.string()),
  createdAt: time,
  premiumUntil: z.nullable(time),
  language,
  reminderTime: z.nullable(z.string()),
  onboarded: z.boolean(),
});

export const signInReply = z.object({ token: z.string(), user });

export type CodeRequest = z.infer<typeof codeRequest>;
export type VerifyRequest = z.infer<typeof verifyRequest>;
export type AppleRequest = z.infer<typeof appleRequest>;
export type User = z.infer<typeof user>;
export type SignInReply = z.infer<typeof signInReply>;
