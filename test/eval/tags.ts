import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { findTags } from '@desktide/shared/rules/tagging/findTags';
import { readNotes, scoreNotes } from './tagScores';

const { positionals, values } = parseArgs({ allowPositionals: true, options: { out: { type: 'string' } } });
const [file] = positionals;
if (!file) {
  console.error('Usage: npm run -s eval:tags -- FILE [--out PREDICTIONS]');
  process.exit(2);
}

const notes = readNotes(file).map((note) => ({ ...note, found: findTags(note.text).map(({ tag }) => tag) }));
const show = (ratio: number): string => (Number.isNaN(ratio) ? 'n/a' : ratio.toFixed(3));

for (const lang of [...new Set(notes.map((note) => note.lang))].sort()) {
  const score = scoreNotes(notes.filter((note) => note.lang === lang));
  console.log(
    `${lang ?? 'all'}: precision ${show(score.precision)}, recall ${show(score.recall)}, F1 ${show(score.f1)}` +
      ` (${score.notes} notes; tags: ${score.right} right, ${score.wrong} wrong, ${score.missed} missed)`,
  );
}

if (values.out) {
  writeFileSync(
    values.out,
    notes.map(({ id, found }) => `${JSON.stringify({ id, tags: found })}\n`).join(''),
  );
}
