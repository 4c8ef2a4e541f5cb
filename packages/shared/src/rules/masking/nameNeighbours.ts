import type { Span } from '../text';
import type { Mention } from './mention';
import { couldBeName, GIVEN_NAMES, isFamiliarName, namesOrganisation, readName } from './nameShape';
import { matched, spanAt, textAfter, textBefore } from './patterns';
import { isVietnamese, wordsOf } from './vocabulary';

/** The `candidates` that complete a one-word name in `found`: "Bronwen Pryce" for "Bronwen", "Hunter Page" for "Mr Page". */
export function findFullForms(text: string, candidates: Mention[], found: Span[]): Span[] {
  const nameWords = found.map(({ start, end }) => wordsOf(text.slice(start, end)));
  const foundEnds = new Set(found.map(({ end }) => end));
  const completed = new Set(nameWords.filter(({ length }) => length > 1).flat());
  const shortForms = new Set(nameWords.flat().filter((word) => !completed.has(word) && !isVietnamese(word)));
  return candidates.filter(
    ({ name, before, end }) =>
      !foundEnds.has(end) && !/at $/.test(before) && wordsOf(name).some((word) => shortForms.has(word)),
  );
}

/** A second name beside the first: "DO THI CAM TIEN (Tina Do)", "Lim Wei Xuan, Desmond". */
export function findAlias(text: string, { start, end }: Span): Span[] {
  const after = textAfter(text, end);
  const opening = matched(/^(?: ?\("?| "|, | \/ )/, after);
  if (!opening) return [];
  const eastAsianForm = matched(/^[\u1100-\u11ff\u3040-\u9fff ]{2,12}(?=\))/, after.slice(opening.length));
  if (eastAsianForm) return [spanAt(end + opening.length, eastAsianForm)];
  const alias = readName(after.slice(opening.length));
  const isClosed = /^[)"\n]/.test(after.slice(opening.length + alias.length));
  const nameWords = wordsOf(text.slice(start, end));
  const hasSharedWord = couldBeName(alias) && wordsOf(alias).some((word) => nameWords.includes(word));
  const isName =
    GIVEN_NAMES.has(alias.toLowerCase()) || (opening !== ', ' && (hasSharedWord || isFamiliarName(alias)));
  return isClosed && isName ? [spanAt(end + opening.length, alias)] : [];
}

/** "Chen, L.", "L. Chen" or "Chen L". */
const AUTHOR = String.raw`(?:[A-Z][\w'-]{1,20},? (?:[A-Z]\. ?){0,2}[A-Z]\.|(?:[A-Z]\. ?){1,3}[A-Z][a-z'-]{1,20}|[A-Z][a-z'-]{1,20} [A-Z]{1,2}\b)`;
const GAP = '(?:[,;]? (?:&|and|or|va|hoac)|[,;]) ';
const LONGEST_LIST = 6;
const AUTHORS_BEFORE = new RegExp(String.raw`\b(?:${AUTHOR}${GAP}){0,${LONGEST_LIST}}${AUTHOR}(?=${GAP}$)`);
const GAP_BEFORE = new RegExp(`${GAP}$`);
const AUTHOR_NEXT = new RegExp(`^${AUTHOR}`);
const GAP_NEXT = new RegExp(String.raw`^(?: \([^()\n]{1,36}\))?${GAP}`);

function findEarlier(text: string, start: number): Span[] {
  const before = textBefore(text, start);
  const authors = GAP_BEFORE.test(before.slice(-8)) ? AUTHORS_BEFORE.exec(before) : null;
  return authors && couldBeName(authors[0].slice(-20))
    ? [spanAt(start - before.length + authors.index, authors[0])]
    : [];
}

function findNext(text: string, end: number): Span | undefined {
  const gap = matched(GAP_NEXT, textAfter(text, end, 48));
  if (!gap) return undefined;
  const rest = textAfter(text, end + gap.length);
  const author = matched(AUTHOR_NEXT, rest);
  const name = author || readName(rest);
  // In "Ana Ruiz (Chair), Signe Dahl (HR)", the same brackets mark the same kind of item.
  const isParallel = gap.includes('(') && name.includes(' ') && rest.startsWith(' (', name.length);
  const isName = author || isParallel ? couldBeName(name) : isFamiliarName(name);
  return isName && !namesOrganisation('', rest.slice(name.length))
    ? spanAt(end + gap.length, name)
    : undefined;
}

/** People listed together with known ones, as the authors of a paper are. */
export function findCompanions(text: string, known: Span[]): Span[] {
  const companions = [...new Set(known.map(({ start }) => start))].flatMap((start) =>
    findEarlier(text, start),
  );
  // The set grows while it is walked, so each list is followed to its end once.
  const ends = new Set(known.map(({ end }) => end));
  ends.forEach((end) => {
    const next = findNext(text, end);
    if (!next) return;
    companions.push(next);
    ends.add(next.end);
  });
  return companions;
}
