import { readJsonLines } from './files';

export interface LabelledNote {
  id: string;
  text: string;
  lang?: string;
  /** Must be found. */
  tags?: string[];
  /** Count neither for nor against. */
  maybe?: string[];
}

export interface Score {
  notes: number;
  right: number;
  wrong: number;
  missed: number;
  precision: number;
  recall: number;
  f1: number;
}

export function readNotes(file: string | URL): LabelledNote[] {
  return readJsonLines(file);
}

/** Micro-averaged over every tag of every note. A ratio with nothing to divide by is NaN. */
export function scoreNotes(notes: (LabelledNote & { found: string[] })[]): Score {
  let [right, wrong, missed] = [0, 0, 0];
  for (const { found, tags = [], maybe = [] } of notes) {
    right += found.filter((tag) => tags.includes(tag)).length;
    wrong += found.filter((tag) => !tags.includes(tag) && !maybe.includes(tag)).length;
    missed += tags.filter((tag) => !found.includes(tag)).length;
  }
  return {
    notes: notes.length,
    right,
    wrong,
    missed,
    precision: right / (right + wrong),
    recall: right / (right + missed),
    f1: (2 * right) / (2 * right + wrong + missed),
  };
}
