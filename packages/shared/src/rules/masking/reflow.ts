import { SECTION_HEADINGS } from '../../content/masking/vocabulary';
import { NEXT_LABEL } from './layout';
import { anyOf, matched } from './patterns';

const MIN_WRAP_WIDTH = 32;
const MIN_WRAPPED_LINE_COUNT = 3;
/** In proportional type, a full line of prose can be this many characters shorter than the longest. */
const PROSE_WIDTH_TOLERANCE = 6;
const MIN_PROSE_LENGTH = 56;
const ITEM_START = new RegExp(
  String.raw`^(?:[^\w(]|\d{1,2}[.)/] |(?:\d\d/)?(?:19|20)\d\d ?-|(?=[A-Z])(?:${NEXT_LABEL}|\w+\(s\)|${anyOf(SECTION_HEADINGS)}\b))`,
);

function continuesOnNextLine(line: string, nextLine: string, width: number): boolean {
  const tolerance = line.length >= MIN_PROSE_LENGTH ? PROSE_WIDTH_TOLERANCE : 0;
  if (!nextLine || line.length + matched(/^\S{0,20}/, nextLine).length + tolerance < width) return false;
  // A name or a heading has no comma and no run of lower-case words.
  const isRunningText = /, |,$| [a-z]+(?: [a-z]|$)/.test(line) || /^[a-z]+ /.test(nextLine);
  return isRunningText && !/\t|[a-z]{3}[.!?]$/.test(line) && !ITEM_START.test(nextLine);
}

/** Replaces with a space each line end that only the page width caused. The length of `text` is unchanged. */
export function joinWrappedLines(text: string): string {
  const lines = text.split('\n');
  const width = lines.reduce((max, { length }) => Math.max(max, length), MIN_WRAP_WIDTH);
  const isWrapped = lines.map((line, index) => continuesOnNextLine(line, lines[index + 1] ?? '', width));
  // The longest line of any text is full, so one full line shows wrapping only if it breaks a sentence.
  const hasBrokenSentence = lines.some(
    (line, index) => isWrapped[index - 1] && /^[a-z]+ .*[A-Z.]/.test(line),
  );
  if (!hasBrokenSentence && isWrapped.filter(Boolean).length < MIN_WRAPPED_LINE_COUNT) return text;
  return lines
    .map((line, index) => line + (isWrapped[index] ? ' ' : '\n'))
    .join('')
    .slice(0, -1);
}

const LINKING_WORD = /(?<=[^\n\t] )(?:AND|AS|AT|BY|FOR|FROM|HAS|IS|OF|OUR|UNDER|WAS|WHO|WITH)\b/g;

/** In a text typed wholly in upper case, linking words go to lower case, so that they end a name or an address. */
export function lowerLinkingWords(text: string): string {
  return /[a-z]/.test(text) ? text : text.replace(LINKING_WORD, (word) => word.toLowerCase());
}
