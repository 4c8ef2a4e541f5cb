import type { Span } from '../text';
import { ADDRESS_WORD, POSTCODE, REGION, SPOT } from './addressParts';
import { matched, spanAt } from './patterns';
import { mentions, NEVER_PLACES } from './vocabulary';

const MAX_ROW_COUNT = 4;
const ADDRESS_END = String.raw`(?:(?:TP\.? ?)?(?=[A-Z])${REGION}\b|${POSTCODE.source})`;
const WHOLE_PART = new RegExp(`^${ADDRESS_WORD}(?: ${ADDRESS_WORD}){0,5},? ?$`);
const FINAL_PART = new RegExp(`^(?:[A-Z][a-z]+ ){0,2}${ADDRESS_END}`);
const COMPLETE_ROW = new RegExp(String.raw`\b${ADDRESS_END}$`);

interface Cell {
  start: number;
  text: string;
}

/** The address parts at the start of `cell`, without the neighbouring column's text that follows them. */
function readAddressRow(cell: string): string {
  const parts = cell.match(/[^,]+,? ?/g) ?? [];
  const stopIndex = parts.findIndex((part) => !WHOLE_PART.test(part) || mentions(part, NEVER_PLACES));
  if (stopIndex < 0) return cell;
  return (parts.slice(0, stopIndex).join('') + matched(FINAL_PART, parts[stopIndex] ?? '')).trimEnd();
}

/** One span per row if `cells` start with a house number and reach a city or a postcode, otherwise none. */
function readAddress(cells: Cell[]): Span[] {
  const spans: Span[] = [];
  for (const { start, text } of cells) {
    const row = readAddressRow(text);
    if (!row) break;
    spans.push(spanAt(start, row));
    if (COMPLETE_ROW.test(row)) return spans.length > 1 ? spans : [];
  }
  return [];
}

/** Addresses wrapped inside one column of a two-column page whose text was extracted row by row. */
export function findColumnAddresses(text: string): Span[] {
  const columnPatterns = [/^[^\t\n]+/gm, /(?<=\t)[^\t\n]+$/gm];
  return columnPatterns.flatMap((pattern) => {
    const cells = Array.from(text.matchAll(pattern), (match) => ({ start: match.index, text: match[0] }));
    return cells.flatMap((cell, index) =>
      cell.text.search(SPOT) === 0 ? readAddress(cells.slice(index, index + MAX_ROW_COUNT)) : [],
    );
  });
}
