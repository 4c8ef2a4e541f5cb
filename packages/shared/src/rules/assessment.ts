import { DIMENSIONS, STATEMENTS, type Dimension } from '../content/assessment';
import type { Body, Item } from '../schemas/records';
import { addDays, dayOf, type Day } from './days';
import { mean, sum } from './lists';

const DAYS_TO_RETAKE = 30;

export type Attempt = Item<'assessment'>;

/** An attempt beside the one taken before it. */
export interface Result {
  attempt: Attempt;
  previous: Attempt | null;
}

export function scoreOf(answers: readonly number[], dimension: Dimension): number {
  return mean(answers.filter((_, index) => STATEMENTS[index]?.dimension === dimension));
}

export function assessmentBody(answers: number[], takenAt: number): Body<'assessment'> {
  const dimensionScores = DIMENSIONS.map((name) => ({ name, score: scoreOf(answers, name) }));
  return { answers, dimensionScores, total: sum(answers), takenAt };
}

/** Of two equally low, the one that was higher last time. Null when all five are level. */
export function lowestDimension({ attempt, previous }: Result): Dimension | null {
  const now = (dimension: Dimension): number => scoreOf(attempt.answers, dimension);
  const before = (dimension: Dimension): number => scoreOf((previous ?? attempt).answers, dimension);
  if (new Set(DIMENSIONS.map(now)).size === 1) return null;
  return [...DIMENSIONS].sort((a, b) => now(a) - now(b) || before(b) - before(a))[0] ?? null;
}

/** The day from which a retake is suggested. */
export function retakeDay({ takenAt }: Attempt): Day {
  return addDays(dayOf(takenAt), DAYS_TO_RETAKE);
}
