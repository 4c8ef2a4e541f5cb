import type { Span } from '../text';
import { couldBeName, GIVEN_NAMES, isFamiliarName, namesOrganisation, readName } from './nameShape';
import { matched, spanAt, textAfter, textBefore } from './patterns';

/** A second name beside the first: "DO THI CAM TIEN (Tina Do)", "Lim Wei Xuan, Desmond". */
export function findAlias(text: string, { end }: Span): Span[] {
  const after = textAfter(text, end);
  const opening = matched(/^(?: ?\("?| "|, | \/ )/, after);
  if (!opening) return [];
  const alias = readName(after.slice(opening.length));
  const isClosed = /^[)"\n]/.test(after.slice(opening.length + alias.length));
  const isName = GIVEN_NAMES.has(alias.toLowerCase()) || (opening !== ', ' && isFamiliarName(alias));
  return isClosed && isName ? [spanAt(end + opening.length, alias)] : [];
}

/** "Chen, L.", "L. Chen" or "Chen L". */
const AUTHOR = String.raw`(?:[A-Z][\w'-]{1,20},? (?:[A-Z]\. ?){0,2}[A-Z]\.|(?:[A-Z]\. ?){1,3}[A-Z][a-z'-]{1,20}|[A-Z][a-z'-]{1,20} [A-Z]{1,2}\b)`;
const GAP = '(?:[,;]? (?:&|and|or|va|hoac)|[,;]) ';
const LONGEST_LIST = 6;
const AUTHORS_BEFORE = new RegExp(String.raw`\b(?:${AUTHOR}${GAP}){0,${LONGEST_LIST}}${AUTHOR}(?=${GAP}$)`);
const GAP_BEFORE = new RegExp(`${GAP}$`);
const AUTHOR_NEXT = new RegExp(`^${AUTHOR}`);
const GAP_NEXT = new RegExp(`^${GAP}`);

function findEarlier(text: string, start: number): Span[] {
  const before = textBefore(text, start);
  const authors = GAP_BEFORE.test(before.slice(-8)) ? AUTHORS_BEFORE.exec(before) : null;
  return authors && couldBeName(authors[0].slice(-20))
    ? [spanAt(start - before.length + authors.index, authors[0])]
    : [];
}

function findLater(text: string, end: number, most: number): Span[] {
  const gap = matched(GAP_NEXT, textAfter(text, end, 8));
  if (!gap || most === 0) return [];
  const rest = textAfter(text, end + gap.length);
  const author = matched(AUTHOR_NEXT, rest);
  const name = author || readName(rest);
  if (!(author ? couldBeName(name) : isFamiliarName(name)) || namesOrganisation('', rest.slice(name.length)))
    return [];
  const span = spanAt(end + gap.length, name);
  return [span, ...findLater(text, span.end, most - 1)];
}

/** People listed together with a known one, as the authors of a paper are. */
export function findCompanions(text: string, { start, end }: Span): Span[] {
  return [...findEarlier(text, start), ...findLater(text, end, LONGEST_LIST)];
}
