import { z } from 'zod/v3';

export const CRASH_FRAMES = 50;

/** A name from code. It takes no space or accent, so that a report has no room for a user's words. */
const symbol = z.string().regex(/^[\w$.<>?+-]{0,120}$/);

const crashFrame = z.object({
  /** The function, or '' when it has no name. */
  name: symbol,
  /** The last part of the path, with no query. */
  file: symbol,
  line: z.number().int().safe(),
  column: z.number().int().safe(),
});

/** `POST /crash` needs no session and answers 204. */
export const crashReport = z.object({
  errorType: symbol,
  frames: z.array(crashFrame).max(CRASH_FRAMES),
  appVersion: symbol,
  platform: symbol,
});

export type CrashFrame = z.infer<typeof crashFrame>;
export type CrashReport = z.infer<typeof crashReport>;
