import { FORM_LABELS, OWN_NAME_LABELS } from '../../content/masking/people';
import type { Span } from '../text';
import { couldBeName } from './nameShape';
import { foldedSet } from './patterns';
import { wordsOf } from './vocabulary';

const NAME_HEADERS = foldedSet(OWN_NAME_LABELS, FORM_LABELS);
const CELL = /(^|[,;\t|]) ?("[^"]*"|[^,;\t|]*)/g;
const MIN_COLUMN_COUNT = 3;

interface Cell extends Span {
  value: string;
}

function readCells(line: string, lineStart: number): Cell[] {
  return Array.from(line.matchAll(CELL), ({ 0: match, 2: content = '', index }) => {
    const value = content.replace(/"/g, '').trim();
    const start = lineStart + index + match.indexOf(value);
    return { start, end: start + value.length, value };
  });
}

/** The cells below a name header, in a CSV export or a table. */
export function findNamesInTables(text: string): Span[] {
  const spans: Span[] = [];
  let isNameColumn: boolean[] = [];
  for (const { 0: line, index } of text.matchAll(/.+/g)) {
    const cells = /[,;\t|]/.test(line) ? readCells(line, index) : [];
    if (cells.filter(({ value }) => value).length < MIN_COLUMN_COUNT) {
      isNameColumn = [];
      continue;
    }
    const isNameHeader = cells.map(
      ({ value }) => NAME_HEADERS.has(wordsOf(value).join(' ')) || /^nguoi /i.test(value),
    );
    // In a form, the value stands beside its label: "Name | Jane Doe | Gender | Female".
    const hasValueBeside = cells.some(
      ({ value }, column) =>
        isNameHeader[column - 1] && !isNameHeader[column] && / [A-Z]/.test(value) && couldBeName(value),
    );
    if (isNameHeader.includes(true) && !hasValueBeside && /^[A-Za-z\s,;|"_/.-]+$/.test(line))
      isNameColumn = isNameHeader;
    else
      spans.push(
        ...cells.filter(
          ({ value }, column) => isNameColumn[column] && !/[:\d]/.test(value) && couldBeName(value),
        ),
      );
  }
  return spans;
}
