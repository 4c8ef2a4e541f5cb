import type { ErrorCode } from '@desktide/shared/schemas/errors';

/** A refusal or failure that the caller is told about. Its message never quotes the request. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfter?: number;

  constructor(code: ErrorCode, message: string, options: ErrorOptions & { retryAfter?: number } = {}) {
    super(message, options);
    this.code = code;
    this.retryAfter = options.retryAfter;
  }
}
