import { z } from 'zod/v3';
import { LANGUAGES } from '../content/languages';
import { fitsLimit, isBlank } from '../rules/text';

export const id = z.string().uuid();

export const language = z.enum(LANGUAGES);

export const day = z.string().date();

/** Milliseconds since 1970, within the range that a `Date` can show. */
export const time = z.number().int().min(0).max(253_402_300_799_999);

export const oneToFive = z.number().int().min(1).max(5);

/** The id of a tag, question, choice or value. Not an enum, because a newer app may know more of them. */
export const contentId = z.string().min(1).max(64);

export function text(limit: number): z.ZodType<string> {
  return z.string().refine((value) => fitsLimit(value, limit));
}

export function requiredText(limit: number): z.ZodType<string> {
  return text(limit).refine((value) => !isBlank(value));
}
