import { findTags } from '@desktide/shared/rules/tagging/findTags';
import type { LabelledNote } from './tagNotes';

export interface PredictedNote extends LabelledNote {
  predictedTags: string[];
}

export interface Score {
  truePositives: number;
  falsePositives: number;
  falseNegatives: number;
  precision: number;
  recall: number;
  f1: number;
}

export function predictTags(note: LabelledNote): PredictedNote {
  return { ...note, predictedTags: findTags(note.text).map(({ tag }) => tag) };
}

/** Micro-averages over every tag of every note. A ratio whose denominator is zero is NaN. */
export function scoreNotes(notes: PredictedNote[]): Score {
  let truePositives = 0;
  let falsePositives = 0;
  let falseNegatives = 0;
  for (const { predictedTags, tags: expectedTags, maybe } of notes) {
    truePositives += predictedTags.filter((tag) => expectedTags.includes(tag)).length;
    falsePositives += predictedTags.filter(
      (tag) => !expectedTags.includes(tag) && !maybe.includes(tag),
    ).length;
    falseNegatives += expectedTags.filter((tag) => !predictedTags.includes(tag)).length;
  }
  return {
    truePositives,
    falsePositives,
    falseNegatives,
    precision: truePositives / (truePositives + falsePositives),
    recall: truePositives / (truePositives + falseNegatives),
    f1: (2 * truePositives) / (2 * truePositives + falsePositives + falseNegatives),
  };
}
