import { findTags } from '@desktide/shared/rules/tagging/findTags';
import { readArguments, writeJsonLines } from './files';
import { readNotes, scoreNotes } from './tagScores';

const { file, out } = readArguments('npm run -s eval:tags -- FILE [--out PREDICTIONS]');

const notes = readNotes(file).map((note) => ({ ...note, found: findTags(note.text).map(({ tag }) => tag) }));
const show = (ratio: number): string => (Number.isNaN(ratio) ? 'n/a' : ratio.toFixed(3));

for (const lang of [...new Set(notes.map((note) => note.lang))].sort()) {
  const score = scoreNotes(notes.filter((note) => note.lang === lang));
  console.log(
    `${lang ?? 'all'}: precision ${show(score.precision)}, recall ${show(score.recall)}, F1 ${show(score.f1)}` +
      ` (${score.notes} notes; tags: ${score.right} right, ${score.wrong} wrong, ${score.missed} missed)`,
  );
}

if (out) {
  writeJsonLines(
    out,
    notes.map(({ id, found }) => ({ id, tags: found })),
  );
}
