import { readArguments, writeJsonLines } from './files';
import { readNotes } from './tagNotes';
import { predictTags, scoreNotes, type PredictedNote } from './tagScores';

function formatRatio(ratio: number): string {
  return Number.isNaN(ratio) ? 'n/a' : ratio.toFixed(3);
}

function formatScore(language: string, notes: PredictedNote[]): string {
  const { precision, recall, f1, truePositives, falsePositives, falseNegatives } = scoreNotes(notes);
  return (
    `${language}: precision ${formatRatio(precision)}, recall ${formatRatio(recall)}, F1 ${formatRatio(f1)}` +
    ` (${notes.length} notes; TP ${truePositives}, FP ${falsePositives}, FN ${falseNegatives})`
  );
}

function evaluateFile(inputPath: string, outputPath?: string): void {
  const notes = readNotes(inputPath).map(predictTags);
  for (const language of [...new Set(notes.map(({ lang }) => lang))].sort()) {
    const languageNotes = notes.filter(({ lang }) => lang === language);
    console.log(formatScore(language, languageNotes));
  }
  if (outputPath) {
    const predictions = notes.map(({ id, predictedTags }) => ({ id, tags: predictedTags }));
    writeJsonLines(outputPath, predictions);
  }
}

try {
  const { file, out } = readArguments('npm run -s eval:tags -- FILE [--out PREDICTIONS]');
  evaluateFile(file, out);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
