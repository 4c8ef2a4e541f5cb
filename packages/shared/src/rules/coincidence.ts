import { DAYS_TO_COMPARE, daysOf, type Logged } from './patterns';

/** The share of journals that may show one kind of claim by luck alone. */
const LUCK_ALLOWED = 0.025;
const LEAST_ENTRIES = 4;
const LEAST_SHARE = 2 / 3;
/** Few groups could ever hold five entries in six, so one that does need not pay for the others. */
const STRIKING = { entries: 5, share: 5 / 6, luck: 0.05 };

export interface Standout<K> {
  key: K;
  count: number;
}

/**
 * The group, such as a weekday or another tag, that holds more of a pattern's entries than luck explains.
 * Each further group and pattern is one more chance of a fluke, so the bar rises with both.
 */
export function standout<K>(
  pattern: readonly Logged[],
  groups: ReadonlyMap<K, readonly Logged[]>,
  all: readonly Logged[],
  patternCount: number,
): Standout<K> | null {
  const candidates = [...groups]
    .map(([key, group]) => ({ key, group: new Set(group) }))
    .filter(({ group }) => group.size >= LEAST_ENTRIES && spansEnoughDays(all.filter((e) => !group.has(e))));

  const [best] = candidates
    .flatMap(({ key, group }) => {
      const shared = pattern.filter((entry) => group.has(entry));
      const count = shared.length;
      const share = count / pattern.length;
      if (count < LEAST_ENTRIES || share < LEAST_SHARE || !spansEnoughDays(shared)) return [];
      const chanceBy = (size: (entries: readonly Logged[]) => number): number =>
        chanceOfOverlap(size(shared), size(pattern), size([...group]), size(all));
      // Counting days too keeps "every Monday" from hiding behind a Monday's other entries.
      const chance = Math.min(
        chanceBy((entries) => entries.length),
        chanceBy((entries) => daysOf(entries).length),
      );
      const striking = count >= STRIKING.entries && share >= STRIKING.share;
      const allowed = (striking ? STRIKING.luck : LUCK_ALLOWED / candidates.length) / patternCount;
      return chance <= allowed ? [{ key, count, chance }] : [];
    })
    .sort((a, b) => a.chance - b.chance);
  return best ? { key: best.key, count: best.count } : null;
}

function spansEnoughDays(entries: readonly Logged[]): boolean {
  return daysOf(entries).length >= DAYS_TO_COMPARE;
}

/** Fisher's exact test: the chance that `drawn` of `total` entries include `overlap` or more of a group. */
export function chanceOfOverlap(overlap: number, drawn: number, group: number, total: number): number {
  let chance = 0;
  for (let hits = overlap; hits <= Math.min(drawn, group); hits++) {
    chance += Math.exp(
      logChoose(group, hits) + logChoose(total - group, drawn - hits) - logChoose(total, drawn),
    );
  }
  return chance;
}

function logChoose(n: number, k: number): number {
  let log = 0;
  for (let i = 1; i <= k; i++) log += Math.log((n - k + i) / i);
  return log;
}
