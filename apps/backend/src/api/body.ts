import express, { type Request, type RequestHandler } from 'express';
import type * as z from 'zod/mini';
import { ApiError } from '../core/errors';

const MOST_LEVELS = 32;

export function json(mostBytes = 64 * 1024): RequestHandler {
  return express.json({ limit: mostBytes, inflate: false });
}

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(levels - 1, inner));
}

export function bodyOf<T>(request: Request, schema: z.ZodMiniType<T>): T {
  if (nestsDeeperThan(MOST_LEVELS, request.body)) {
    throw new ApiError('invalid_request', `The body nests deeper than ${MOST_LEVELS} levels.`);
  }
  const result = schema.safeParse(request.body);
  if (result.success) return result.data;

  const field = result.error.issues[0]?.path.join('.');
  if (field === 'email') throw new ApiError('invalid_email', 'This is not an e-mail address.');
  throw new ApiError(
    'invalid_request',
    field ? `Missing or wrong: ${field}.` : 'The body must be a JSON object.',
  );
}
