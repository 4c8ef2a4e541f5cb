import { foldAccents } from '../text';

/** What is left of a phrase: `text`, and then whatever followed the brackets that `text` came from. */
export interface Remainder<Label> {
  text: string;
  label: Label;
  then?: Remainder<Label>;
}

export interface Branches<Label> {
  /** The labels of the phrases that end here. */
  labels: Label[];
  /** By the next word, class or gap. */
  next: Map<string, PhraseTree<Label>>;
  gaps: string[];
  /** The next words that have accents, by their spelling without. */
  accented?: Map<string, string[]>;
}

/** Phrases, shared by their opening words. Only the parts that a text walks into are ever parsed. */
export interface PhraseTree<Label> {
  remainders: Remainder<Label>[];
  branches?: Branches<Label>;
}

function addBranch<Label>(to: Branches<Label>, text: string, label: Label, then?: Remainder<Label>): void {
  const opener = text[0];
  if (!opener) {
    if (then) addBranch(to, then.text, label, then.then);
    else if (!to.labels.includes(label)) to.labels.push(label);
  } else if (opener === '(' || opener === '[') {
    const close = text.indexOf(opener === '(' ? ')' : ']');
    const after = { text: text.slice(close + 2), label, then };
    text
      .slice(1, close)
      .split('|')
      .forEach((choice) => addBranch(to, choice, label, after));
    if (opener === '[') addBranch(to, '', label, after);
  } else {
    const space = text.indexOf(' ');
    const step = space < 0 ? text : text.slice(0, space);
    const remainder = { text: text.slice(step.length + 1), label, then };
    const branch = to.next.get(step);
    if (branch) branch.remainders.push(remainder);
    else {
      to.next.set(step, { remainders: [remainder] });
      if (opener === '~' || opener === '.') to.gaps.push(step);
    }
  }
}

export function branchesOf<Label>(tree: PhraseTree<Label>): Branches<Label> {
  if (tree.branches) return tree.branches;
  const branches: Branches<Label> = { labels: [], next: new Map(), gaps: [] };
  tree.remainders.forEach(({ text, label, then }) => addBranch(branches, text, label, then));
  return (tree.branches = branches);
}

/** The next words that `bare` could be if its accents were left out. */
export function withAccents<Label>(branches: Branches<Label>, bare: string): string[] | undefined {
  if (!branches.accented) {
    branches.accented = new Map();
    for (const word of branches.next.keys()) {
      if (word[0] === '=' || !/[^ -~]/.test(word)) continue;
      const folded = foldAccents(word);
      branches.accented.set(folded, [word, ...(branches.accented.get(folded) ?? [])]);
    }
  }
  return branches.accented.get(bare);
}
