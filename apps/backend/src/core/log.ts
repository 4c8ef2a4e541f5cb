import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

interface LoggedError {
  type: string;
  code?: unknown;
  frames?: string[];
  cause?: LoggedError;
}

/** Leaves the message out: a failed query, parse or mail quotes its input there, which may be an entry. */
function withoutMessage(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm) ?? [],
    cause: error.cause === undefined ? undefined : withoutMessage(error.cause),
  };
}

/** Log an error as `{ error }`. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: withoutMessage } }, destination);
}
