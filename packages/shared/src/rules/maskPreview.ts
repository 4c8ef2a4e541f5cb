import { findAddedWord } from './masking/addedWords';
import { findMaskSpans, maskLabel, type MaskInput, type MaskSpan, type MaskType } from './masking/mask';
import { toPlainText } from './masking/plainText';

export const MASK_TYPES: readonly MaskType[] = ['NAME', 'PHONE', 'EMAIL', 'ADDRESS'];

/** A run of the masked text: a mask's label, or the text between two labels. */
export interface Segment {
  text: string;
  maskType?: MaskType;
  /** Set on a mask that exists only because the user added this word. */
  addedWord?: string;
}

export interface MaskPreview {
  segments: Segment[];
  /** The concatenation of `segments`, so the text that is shown is the text that is sent. */
  maskedText: string;
}

export interface PreviewBuilder {
  buildPreview(addedWords: readonly string[]): MaskPreview;
  countMatches(word: string): number;
}

type PreviewSpan = MaskSpan & Pick<Segment, 'addedWord'>;

/** Overlapping spans become one mask. On equal starts, the span that is first in `spans` gives the label. */
function buildSegments(text: string, spans: readonly PreviewSpan[]): Segment[] {
  const segments: Segment[] = [];
  let offset = 0;
  for (const { start, end, type, addedWord } of [...spans].sort((a, b) => a.start - b.start)) {
    if (start > offset) segments.push({ text: text.slice(offset, start) });
    if (start >= offset) segments.push({ text: maskLabel(type), maskType: type, addedWord });
    offset = Math.max(offset, end);
  }
  if (offset < text.length) segments.push({ text: text.slice(offset) });
  return segments;
}

/** Runs the masking rules once, so that adding a word costs only one search for that word. */
export function createPreviewBuilder(input: Omit<MaskInput, 'addedWords'>): PreviewBuilder {
  const detectedSpans = findMaskSpans(input);
  const plainText = toPlainText(input.text);
  const spanCache = new Map<string, PreviewSpan[]>();

  function findWordSpans(addedWord: string): PreviewSpan[] {
    // `findAddedWord` returns offsets into `plainText.text`, and `sources` maps them to `input.text`.
    return findAddedWord(plainText, addedWord).map(({ start, end, type }) => ({
      start: plainText.sources[start]!.start,
      end: plainText.sources[end - 1]!.end,
      type,
      addedWord,
    }));
  }

  function getWordSpans(word: string): PreviewSpan[] {
    const spans = spanCache.get(word) ?? findWordSpans(word);
    spanCache.set(word, spans);
    return spans;
  }

  return {
    buildPreview(addedWords) {
      const segments = buildSegments(input.text, [...detectedSpans, ...addedWords.flatMap(getWordSpans)]);
      return { segments, maskedText: segments.map(({ text }) => text).join('') };
    },
    countMatches: (word) => getWordSpans(word).length,
  };
}

/** Splits a stored masked text at its labels. */
export function parseMaskedText(maskedText: string): Segment[] {
  return maskedText
    .split(/(\[[A-Z]+\])/)
    .map((text) => ({ text, maskType: MASK_TYPES.find((type) => maskLabel(type) === text) }));
}

/** A line longer than this continues in a new row after its next space, which bounds the cost of a row. */
const MAX_ROW_LENGTH = 600;

/** Splits segments into the rows of a virtualized list. A row is one line, without its line end. */
export function splitIntoRows(segments: readonly Segment[]): Segment[][] {
  const rows: Segment[][] = [];
  let row: Segment[] = [];
  let rowLength = 0;

  function appendSegment(segment: Segment): void {
    if (segment.text !== '') row.push(segment);
    rowLength += segment.text.length;
  }

  function endRow(): void {
    rows.push(row);
    row = [];
    rowLength = 0;
  }

  function appendWithWrapping(segment: Segment): void {
    const spaceIndex = segment.text.indexOf(' ', MAX_ROW_LENGTH - rowLength);
    if (spaceIndex === -1) return appendSegment(segment);
    appendSegment({ text: segment.text.slice(0, spaceIndex + 1) });
    endRow();
    appendWithWrapping({ text: segment.text.slice(spaceIndex + 1) });
  }

  for (const segment of segments) {
    segment.text.split('\n').forEach((text, lineIndex) => {
      if (lineIndex > 0) endRow();
      appendWithWrapping({ ...segment, text });
    });
  }
  endRow();
  return rows;
}

const WORD_CHARACTER = String.raw`[\p{L}\p{M}\p{N}]`;
const LETTER_SPACED_WORD = `${WORD_CHARACTER}(?: ${WORD_CHARACTER}(?!${WORD_CHARACTER})){3,}`;
/** Keeps a handle, an e-mail or a date in one piece. */
const JOINED_WORD = String.raw`${WORD_CHARACTER}+(?:(?:[.@_]|(?<=\d)[/-](?=\d))${WORD_CHARACTER}+)*`;
const WORD = new RegExp(`(${LETTER_SPACED_WORD}|${JOINED_WORD})`, 'u');

/** Splits text into the words that the user can tap and the separators between them. */
export function splitIntoTokens(text: string): { text: string; isWord: boolean }[] {
  return text.split(WORD).map((token, index) => ({ text: token, isWord: index % 2 === 1 }));
}
