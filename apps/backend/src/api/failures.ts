import { ERROR_STATUS, type ErrorReply } from '@desktide/shared/schemas/errors';
import type { ErrorRequestHandler } from 'express';
import { isDatabaseAway } from '../core/database';
import { ApiError } from '../core/errors';
import type { Logger } from '../core/log';

export function notFound(): never {
  throw new ApiError('not_found', 'There is nothing at this address.');
}

function explain(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseAway(error)) return new ApiError('unavailable', 'The database cannot be reached.');

  // Express and its parsers mark the caller's faults with a status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 404) return new ApiError('not_found', 'There is no such file.');
  if (status === 413) return new ApiError('too_large', 'The body is too large.');
  if (status < 500) return new ApiError('invalid_request', 'The request is malformed.');
  return new ApiError('server_error', 'Something went wrong on the server.');
}

export function answerFailure(log: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { code, message, retryAfter } = explain(error);
    const status = ERROR_STATUS[code];
    if (status >= 500) log.error({ error, route: request.route?.path }, message);

    if (response.headersSent) return void response.destroy();
    if (retryAfter !== undefined) response.set('Retry-After', String(retryAfter));
    response
      .status(status)
      .type('json')
      .json({ error: { code, message, retryAfter } } satisfies ErrorReply);
  };
}
