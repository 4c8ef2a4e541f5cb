import { readArguments, readJsonLines, writeJsonLines } from './files';
import { predictTags, scoreNotes, type LabelledNote } from './tagScores';

function formatRatio(ratio: number): string {
  return Number.isNaN(ratio) ? 'n/a' : ratio.toFixed(3);
}

const { file, out } = readArguments('npm run -s eval:tags -- FILE [--out PREDICTIONS]');
const notes = readJsonLines<LabelledNote>(file).map(predictTags);

for (const language of [...new Set(notes.map(({ lang }) => lang))].sort()) {
  const languageNotes = notes.filter(({ lang }) => lang === language);
  const { precision, recall, f1, truePositives, falsePositives, falseNegatives } = scoreNotes(languageNotes);
  console.log(
    `${language ?? 'unspecified'}: precision ${formatRatio(precision)}, recall ${formatRatio(recall)}, F1 ${formatRatio(f1)}` +
      ` (${languageNotes.length} notes; TP ${truePositives}, FP ${falsePositives}, FN ${falseNegatives})`,
  );
}

if (out) {
  const predictions = notes.map(({ id, predictedTags }) => ({ id, tags: predictedTags }));
  writeJsonLines(out, predictions);
}
