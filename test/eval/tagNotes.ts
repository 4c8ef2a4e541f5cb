import { z } from 'zod';
import { readJsonLines } from './files';

const tagListSchema = z
  .array(z.string())
  .nullish()
  .transform((tags) => tags ?? []);

const noteSchema = z.object({
  id: z.union([z.string(), z.number()]),
  text: z.string(),
  lang: z
    .string()
    .trim()
    .toLowerCase()
    .normalize()
    .nullish()
    .transform((language) => language || 'unspecified'),
  /** The expected tags. */
  tags: tagListSchema,
  /** Tags that count neither for nor against. */
  maybe: tagListSchema,
});

export type LabelledNote = z.output<typeof noteSchema>;

export function readNotes(path: string | URL): LabelledNote[] {
  const records = readJsonLines(path);
  if (records.length === 0) throw new Error(`${path} contains no records.`);
  return records.map((record, index) => {
    const { data, error } = noteSchema.safeParse(record);
    if (error) throw new Error(`Record ${index + 1} of ${path} is invalid:\n${z.prettifyError(error)}`);
    return data;
  });
}
