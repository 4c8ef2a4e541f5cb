/** Answers are stored in this order, three for each dimension. */
export const DIMENSIONS = ['clarity', 'boundaries', 'communication', 'growth', 'resilience'] as const;

export type Dimension = (typeof DIMENSIONS)[number];

export const STATEMENTS = DIMENSIONS.flatMap((dimension) =>
  (['a', 'b', 'c'] as const).map((key) => ({ dimension, key })),
);

export const SCALE = [1, 2, 3, 4, 5] as const;

export const TOP_SCORE = SCALE.length;
export const TOP_TOTAL = STATEMENTS.length * TOP_SCORE;
