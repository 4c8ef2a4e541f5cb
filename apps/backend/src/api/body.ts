import express, { type Request, type RequestHandler } from 'express';
import type { z } from 'zod/v3';
import { ApiError } from '../core/errors';

const MOST_LEVELS = 32;

/** Keeps the body as bytes until `bodyOf` is called, since parsed JSON takes many times the memory. */
export function receiveBody(mostBytes = 64 * 1024): RequestHandler {
  return express.raw({ type: 'application/json', limit: mostBytes, inflate: false });
}

function parseJson(bytes: Buffer | undefined): unknown {
  try {
    return JSON.parse(bytes?.toString() ?? '');
  } catch {
    throw new ApiError('invalid_request', 'The body must be JSON, sent as application/json.');
  }
}

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(levels - 1, inner));
}

export function bodyOf<T>(request: Request, schema: z.ZodType<T>): T {
  const body = parseJson(request.body);
  if (nestsDeeperThan(MOST_LEVELS, body)) {
    throw new ApiError('invalid_request', `The body nests deeper than ${MOST_LEVELS} levels.`);
  }
  return validateInput(body, schema);
}

/** Parses `input` with `schema`, or throws an `ApiError` that names the first invalid field. */
export function validateInput<T>(input: unknown, schema: z.ZodType<T, z.ZodTypeDef, unknown>): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const field = result.error.issues[0]?.path.join('.');
  if (field === 'email') throw new ApiError('invalid_email', 'This is not an e-mail address.');
  throw new ApiError(
    'invalid_request',
    field ? `Missing or wrong: ${field}.` : 'The body must be a JSON object.',
  );
}
