import { ADDRESS_LABELS, HOME_CUES, PLACE_CUES } from '../../content/masking/places';
import type { Span } from '../text';
import type { AddressPart } from './addressParts';
import { endsCell, isBesideContact, startsCell } from './layout';
import { anyOf, matched, textAfter, textBefore } from './patterns';
import { isAllVietnamese } from './vocabulary';

const AFTER_HOME_CUE = new RegExp(String.raw`\b${anyOf(HOME_CUES)}:?\s$`);
const AFTER_PLACE_CUE = new RegExp(String.raw`\b${anyOf(HOME_CUES, PLACE_CUES, ADDRESS_LABELS)}:?\s$`);
const UNFINISHED_LINE = /(?:,| (?!street|road|floor|ward|district|city|province)[a-z]+)\n$/;

/** How much each kind of part says that a run of them is an address. */
const WEIGHTS = { street: 3, postcode: 3, spot: 2, locality: 1, area: 1, name: 0.5, other: 0 };
const ENOUGH_WEIGHT = 3;
/** A hamlet has no streets, so its name and one wider place are a whole address. */
const HAMLET = /^(?:thon|ap|xom|khom) /i;
const HAMLET_WEIGHT = 2;
/** How many unknown parts, such as a village and a town, may stand between two that are recognised. */
const MOST_UNKNOWN = 3;
const MOST_PARTS = 12;

function isUnknown({ kind }: AddressPart): boolean {
  return kind === 'name' || kind === 'other';
}

function opensLine(text: string, { start }: Span): boolean {
  return start === 0 || text[start - 1] === '\n';
}

/** A line break separates address parts, unless a comma or a keyword precedes it. */
function startsAfresh(text: string, part: Span): boolean {
  return opensLine(text, part) && !UNFINISHED_LINE.test(textBefore(text, part.start, 12));
}

/** After the city, a new line belongs to the address only if it holds a wider place or the postcode. */
function isBeyondAddress(previous: AddressPart, part: AddressPart, next?: AddressPart): boolean {
  const widens = part.kind === 'area' || part.kind === 'postcode' || next?.kind === 'postcode';
  return part.kind === 'other' || (previous.kind === 'area' && !widens);
}

/** The parts that belong with the first: up to the last one recognised, and the names left on its line. */
function gather(text: string, parts: AddressPart[]): AddressPart[] {
  let count = 1;
  for (const [index, part] of parts.entries()) {
    const [previous, next] = [parts[index - 1], parts[index + 1]];
    if (!previous) continue;
    const isNewLine = startsAfresh(text, part);
    if (index - count > MOST_UNKNOWN || (isNewLine && isBeyondAddress(previous, part, next))) break;
    const isLineOfPlaces = !isUnknown(previous) && next?.kind === 'name' && !opensLine(text, next);
    const trails = part.kind === 'name' && index === count && (!isNewLine || isLineOfPlaces);
    if (trails || !isUnknown(part)) count = index + 1;
  }
  return parts.slice(0, count);
}

/** Any list has numbers and names, so those count only when a recognised place comes after them. */
function weigh(parts: AddressPart[]): number {
  const end = parts.map((part) => !isUnknown(part) && part.kind !== 'spot').lastIndexOf(true) + 1;
  return parts.slice(0, end).reduce((sum, { kind }) => sum + WEIGHTS[kind], 0);
}

/** Vietnamese capitalises consecutive syllables only in proper names, so these need no list of places. */
function countVietnameseNames(text: string, parts: AddressPart[]): number {
  return parts
    .map(({ start, end }) => matched(/\b[A-Z][a-z]+ [A-Z][a-z]+$/, text.slice(start, end)))
    .filter((name) => name !== '' && isAllVietnamese(name)).length;
}

/** A house number followed by unknown places: "at 6 Le Loi", "6 Le Loi, Cam Hai, Cam Lam". */
function isNumberedAddress(text: string, parts: AddressPart[]): boolean {
  const [first] = parts;
  if (first?.kind !== 'spot') return false;
  const nameCount = countVietnameseNames(text, parts);
  const isCued = AFTER_PLACE_CUE.test(textBefore(text, first.start, 20));
  if (isCued) return parts.length > 1 || nameCount > 0;
  const isWholeCell =
    startsCell(textBefore(text, first.start)) && endsCell(textAfter(text, parts.at(-1)?.end ?? 0));
  return nameCount >= (isWholeCell ? 2 : 3);
}

/** The addresses in a run. A labelled value that ends inside it is one, and may go on below. */
export function findInRun(text: string, run: AddressPart[], labelledEnds: Set<number>): Span[] {
  return run.flatMap((first, index) => {
    const isLabelled = labelledEnds.has(first.end);
    if (!isLabelled && (isUnknown(first) || first.kind === 'area')) return [];
    const parts = gather(text, run.slice(index, index + MOST_PARTS));
    const minWeight = HAMLET.test(textAfter(text, first.start, 8)) ? HAMLET_WEIGHT : ENOUGH_WEIGHT;
    if (!isLabelled && weigh(parts) < minWeight && !isNumberedAddress(text, parts)) return [];
    // With no house number, or with "The", what comes just before is the town or the name of the house.
    const previous = run[index - 1];
    const hasName =
      previous?.kind === 'name' &&
      !opensLine(text, first) &&
      ((first.kind !== 'street' && first.kind !== 'spot') ||
        text.slice(previous.start, previous.end).includes('The '));
    return [{ start: (hasName ? previous : first).start, end: parts.at(-1)?.end ?? first.end }];
  });
}

/** "Cau Giay, Ha Noi" is a home among a CV's contacts, and only a workplace anywhere else. */
export function findHomeAreas(text: string, run: AddressPart[]): Span[] {
  const lines: AddressPart[][] = [];
  for (const part of run) {
    if (lines.length === 0 || opensLine(text, part)) lines.push([]);
    lines.at(-1)?.push(part);
  }
  return lines.flatMap(([first, ...rest]) => {
    const last = rest.at(-1);
    if (!first || !last || (last.kind !== 'area' && isUnknown(first))) return [];
    if ([first, ...rest].some(({ kind }) => kind === 'other')) return [];
    const [before, after] = [textBefore(text, first.start), textAfter(text, last.end)];
    const isContact = startsCell(before) && endsCell(after) && isBesideContact(before, after);
    return isContact || AFTER_HOME_CUE.test(before) ? [{ start: first.start, end: last.end }] : [];
  });
}
