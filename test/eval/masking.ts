import { applyMasks, findMaskSpans } from '@desktide/shared/rules/masking/mask';
import { z } from 'zod';
import { readArguments, readJsonLines, writeJsonLines } from './files';
import { findMistakes } from './maskingScore';

const documentSchema = z.object({
  id: z.union([z.string(), z.number()]),
  kind: z.enum(['cv', 'jd']),
  text: z.string(),
  mask: z
    .array(z.object({ type: z.enum(['EMAIL', 'PHONE', 'NAME', 'ADDRESS']), text: z.string() }))
    .optional(),
  keep: z.array(z.string()).optional(),
});

/** Exits with status 2 and the cause if `inputPath` is not JSON Lines that match `documentSchema`. */
function readDocuments(inputPath: string): z.infer<typeof documentSchema>[] {
  try {
    return documentSchema.array().min(1, 'The file has no documents').parse(readJsonLines(inputPath));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    console.error(`Cannot read ${inputPath} as JSON Lines (one document per line):\n${cause}`);
    process.exit(2);
  }
}

const { file, out } = readArguments('npm run -s eval:masking -- FILE [--out OUTPUTS]');

const results = readDocuments(file).map(({ id, text, kind, mask = [], keep = [] }) => {
  const masked = applyMasks(text, findMaskSpans({ text, kind }));
  return { id, masked, mask, keep, ...findMistakes({ mask, keep }, masked) };
});

function report(name: string, all: unknown[], wrong: unknown[]): void {
  const right = all.length - wrong.length;
  const share = all.length > 0 ? `${((100 * right) / all.length).toFixed(1)}%` : 'n/a';
  console.log(`${name}: ${share} (${right} of ${all.length})`);
}

const items = results.flatMap(({ mask }) => mask);
const leaks = results.flatMap(({ leaked }) => leaked);

console.log(`documents: ${results.length}`);
for (const type of ['EMAIL', 'PHONE', 'NAME', 'ADDRESS']) {
  const isOfType = (item: { type: string }): boolean => item.type === type;
  report(`${type} removed`, items.filter(isOfType), leaks.filter(isOfType));
}
report('all items removed', items, leaks);
report(
  'the rest kept',
  results.flatMap(({ keep }) => keep),
  results.flatMap(({ lost }) => lost),
);

if (out)
  writeJsonLines(
    out,
    results.map(({ id, masked }) => ({ id, masked })),
  );
