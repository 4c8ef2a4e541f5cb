import * as z from 'zod/mini';
import { LANGUAGES } from '../content/languages';
import { fitsLimit, isBlank } from '../rules/text';

export const id = z.uuid();

export const language = z.enum(LANGUAGES);

export const day = z.iso.date();

/** Milliseconds since 1970, within the range that a `Date` can show. */
export const time = z.int().check(z.minimum(0), z.maximum(253_402_300_799_999));

export const oneToFive = z.int().check(z.minimum(1), z.maximum(5));

/** The id of a tag, question, choice or value. Not an enum, because a newer app may know more of them. */
export const contentId = z.string().check(z.minLength(1), z.maxLength(64));

export function text(limit: number): z.ZodMiniString<string> {
  return z.string().check(z.refine((value) => fitsLimit(value, limit)));
}

export function requiredText(limit: number): z.ZodMiniString<string> {
  return text(limit).check(z.refine((value) => !isBlank(value)));
}
