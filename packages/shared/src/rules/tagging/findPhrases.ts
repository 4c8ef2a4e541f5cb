import { branchesOf, withAccents, type PhraseTree } from './phraseTree';
import type { Word } from './readWords';

export interface Found<Label> {
  label: Label;
  /** The positions of the words that the phrase spells out, without those in its gaps. */
  at: number[];
  /** The position after the phrase, a closing gap included. */
  end: number;
  /** How many of its words were typed without their accents. */
  guesses: number;
}

/** Gaps are bounded so that the work for each word is too, however a text repeats itself. */
const FAR_GAP = 14;

/** Reads from the last word back, so that the classes further on are known when a phrase asks for one. */
export function findPhrases<Label extends { kind: string }>(
  root: PhraseTree<Label>,
  words: Word[],
): Found<Label>[] {
  const startingAt: Found<Label>[][] = words.map(() => []);
  let found: Found<Label>[];

  function canSkip(gap: string, position: number, skipped: number): boolean {
    const word = words[position];
    if (!word) return false;
    if (gap[0] === '~') return skipped < Number(gap[1]) && !word.isPause;
    if (skipped === FAR_GAP) return false;
    return gap === '...' || !startingAt[position]?.some(({ label }) => label.kind === '@role');
  }

  function walk(tree: PhraseTree<Label> | undefined, end: number, at: number[], guesses: number): void {
    if (!tree) return;
    const branches = branchesOf(tree);
    const { labels, next, gaps } = branches;
    for (const label of labels) found.push({ label, at, end, guesses });
    if (next.size === 0) return;

    for (const form of words[end]?.forms ?? []) {
      if (next.has(form)) walk(next.get(form), end + 1, [...at, end], guesses);
      withAccents(branches, form)?.forEach((word) =>
        walk(next.get(word), end + 1, [...at, end], guesses + 1),
      );
    }
    // At the root this list grows while it is read, which lets a class open with another class.
    for (const inner of startingAt[end] ?? []) {
      const branch = inner.label.kind[0] === '@' && next.get(inner.label.kind);
      if (branch) walk(branch, inner.end, [...at, ...inner.at], guesses + inner.guesses);
    }
    for (const gap of gaps) {
      let skipped = 0;
      do walk(next.get(gap), end + skipped, at, guesses);
      while (canSkip(gap, end + skipped, skipped++));
    }
  }

  for (let start = words.length - 1; start >= 0; start--) {
    found = startingAt[start] = [];
    walk(root, start, [], 0);
  }
  return startingAt.flat();
}
