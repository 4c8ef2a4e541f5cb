import { countGraphemes } from 'unicode-segmenter/grapheme';

/** A stretch of a text, in the offsets that `slice` takes. */
export interface Span {
  start: number;
  end: number;
}

/** A character is what the reader sees as one, however many code points make it. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function fitsLimit(text: string, limit: number): boolean {
  return text.length <= limit || countCharacters(text) <= limit;
}

export function isBlank(text: string): boolean {
  return !/[^\s\u200b-\u200d\u2060]/.test(text);
}

/** Lower case with no accents. Decomposition leaves đ alone, so it is folded apart. */
export function foldAccents(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/đ/g, 'd');
}

/** The size of a value as it travels: JSON in UTF-8. */
export function jsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Whether a required field can be saved as it stands. */
export function isFilled(text: string, limit: number): boolean {
  return !isBlank(text) && fitsLimit(text, limit);
}

/** Typed or pasted text as it is stored: trimmed, with one kind of line end. */
export function paragraphs(text: string): string {
  return isBlank(text) ? '' : text.trim().replace(/\r\n?/g, '\n');
}

export function oneLine(text: string): string {
  return paragraphs(text).replace(/\s+/g, ' ');
}

/** Keyboards disagree on which vowel of a final "oa", "oe" or "uy" takes the tone. Returns hòa for hoà, in NFC. */
export function normalizeToneMark(word: string): string {
  return word
    .normalize('NFD')
    .replace(/(o(?=[ae])|(?<!q)u(?=y))(.)([\u0300\u0301\u0303\u0309\u0323])$/, '$1$3$2')
    .normalize();
}
