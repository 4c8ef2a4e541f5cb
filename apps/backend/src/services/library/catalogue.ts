import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Language } from '@desktide/shared/content/languages';
import { requiredText } from '@desktide/shared/schemas/fields';
import { LIBRARY_ID_PATTERN, LIBRARY_TYPES } from '@desktide/shared/schemas/library';
import { z } from 'zod/v3';
import type { PublishedItem } from '../../models/libraryItems';
import { inspectMedia } from './media';

const TITLE_LIMIT = 80;
const DESCRIPTION_LIMIT = 160;

/** Excludes control characters and lone surrogates. */
const SINGLE_LINE_PATTERN = /^[^\p{Cc}\p{Cs}]*$/u;

function buildLocalizedSchema(schema: z.ZodType<string>): z.ZodType<Record<Language, string>> {
  return z.strictObject({ vi: schema, en: schema });
}

function buildLineSchema(maxLength: number): z.ZodType<string> {
  const normalizedLine = z
    .string()
    .trim()
    .regex(SINGLE_LINE_PATTERN)
    .transform((line) => line.normalize());
  return normalizedLine.pipe(requiredText(maxLength));
}

const itemSchema = z.strictObject({
  id: z.string().regex(LIBRARY_ID_PATTERN),
  type: z.enum(LIBRARY_TYPES),
  premium: z.boolean(),
  title: buildLocalizedSchema(buildLineSchema(TITLE_LIMIT)),
  description: buildLocalizedSchema(buildLineSchema(DESCRIPTION_LIMIT)),
  cover: buildLineSchema(TITLE_LIMIT).nullish(),
  file: z.union([z.string(), buildLocalizedSchema(z.string())]),
});

const EXPECTED_VALUES: Record<string, string> = {
  id: 'up to 64 lower-case letters, digits and hyphens',
  type: `one of ${LIBRARY_TYPES.join(', ')}`,
  premium: 'true or false',
  title: `a line of up to ${TITLE_LIMIT} characters in each of vi and en`,
  description: `a line of up to ${DESCRIPTION_LIMIT} characters in each of vi and en`,
  cover: 'the name of a cover',
  file: 'one path, or a path for each of vi and en',
} satisfies Record<keyof typeof itemSchema.shape, string>;

function describeIssue(issue: z.ZodIssue): string {
  const { path } = issue;
  if (issue.code === 'unrecognized_keys') return `${[...path, issue.keys[0]].join('.')} is an unknown field.`;
  if (path.length === 0) return 'expected an object.';
  return `${path.join('.')} is missing or invalid: expected ${EXPECTED_VALUES[String(path[0])]}.`;
}

async function validateItem(
  contentDirectory: string,
  rawItem: unknown,
  position: number,
): Promise<PublishedItem> {
  const result = itemSchema.safeParse(rawItem);
  if (!result.success) throw new Error(result.error.issues.map(describeIssue).join(' '));

  const { file, cover = null, ...item } = result.data;
  const vi = await inspectMedia(contentDirectory, item.type, typeof file === 'string' ? file : file.vi);
  const en = typeof file === 'string' ? vi : await inspectMedia(contentDirectory, item.type, file.en);
  return { ...item, cover, position, files: { vi, en } };
}

async function readRawItems(cataloguePath: string): Promise<({ id?: unknown } | null)[]> {
  try {
    // TextDecoder strips a byte-order mark, and `fatal` rejects other encodings.
    const json = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(cataloguePath));
    const rawItems: unknown = JSON.parse(json);
    if (!Array.isArray(rawItems)) throw new Error('expected an array of items');
    return rawItems;
  } catch (error) {
    throw new Error(`Nothing was published. Cannot read ${cataloguePath}: ${(error as Error).message}.`);
  }
}

/** Validates `catalogue.json` and its media files. Throws one error with a line for each invalid item. */
export async function readCatalogue(contentDirectory: string): Promise<PublishedItem[]> {
  const rawItems = await readRawItems(join(contentDirectory, 'catalogue.json'));
  const itemsById = new Map<string, PublishedItem>();
  const errorLines: string[] = [];
  for (const [index, rawItem] of rawItems.entries()) {
    try {
      const item = await validateItem(contentDirectory, rawItem, index);
      if (itemsById.has(item.id)) throw new Error('an earlier item has the same id.');
      itemsById.set(item.id, item);
    } catch (error) {
      errorLines.push(`Item ${index + 1} (${rawItem?.id ?? 'no id'}): ${(error as Error).message}`);
    }
  }
  if (errorLines.length > 0) throw new Error(['Nothing was published.', ...errorLines].join('\n'));
  return [...itemsById.values()];
}
