import type { Span } from '../text';
import { ADDRESS_WORD, POSTCODE, REGION, SPOT } from './addressParts';
import { matched } from './patterns';
import { mentions, NEVER_PLACES } from './vocabulary';

const MAX_ROW_COUNT = 4;
const ADDRESS_END = String.raw`(?:(?:TP\.? ?)?(?=[A-Z])${REGION}\b|${POSTCODE.source})`;
const WHOLE_PART = new RegExp(`^${ADDRESS_WORD}(?: ${ADDRESS_WORD}){0,5}\\.?,? ?$`);
const FINAL_PART = new RegExp(`^(?:[A-Z][a-z]+ ){0,2}${ADDRESS_END}`);
const COMPLETE_ROW = new RegExp(String.raw`\b${ADDRESS_END}$`);

interface Row extends Span {
  hasHouseNumber: boolean;
  isComplete: boolean;
}

/** The address parts at the start of `cell`, without the neighbouring column's text that follows them. */
function readAddressRow(cell: string): string {
  const parts = cell.match(/[^,]+,? ?/g) ?? [];
  const stopIndex = parts.findIndex((part) => !WHOLE_PART.test(part) || mentions(part, NEVER_PLACES));
  if (stopIndex < 0) return cell;
  return (parts.slice(0, stopIndex).join('') + matched(FINAL_PART, parts[stopIndex] ?? '')).trimEnd();
}

/** One span per row if `rows` reach a city or a postcode, otherwise none. */
function readAddress(rows: Row[]): Span[] {
  const lastIndex = rows.findIndex(({ start, end, isComplete }) => isComplete || start === end);
  return lastIndex > 0 && rows[lastIndex]?.isComplete ? rows.slice(0, lastIndex + 1) : [];
}

/** Addresses wrapped inside one column of a two-column page whose text was extracted row by row. */
export function findColumnAddresses(text: string): Span[] {
  const columnPatterns = [/^[^\t\n]+/gm, /(?<=\t)[^\t\n]+$/gm];
  return columnPatterns.flatMap((pattern) => {
    const rows = Array.from(text.matchAll(pattern), ({ 0: cell, index }) => {
      const row = readAddressRow(cell);
      return {
        start: index,
        end: index + row.length,
        hasHouseNumber: cell.search(SPOT) === 0,
        isComplete: COMPLETE_ROW.test(row),
      };
    });
    return rows.flatMap((row, index) =>
      row.hasHouseNumber ? readAddress(rows.slice(index, index + MAX_ROW_COUNT)) : [],
    );
  });
}
