import { foldAccents, type Span } from '../text';

/** Stand in for what is already masked, so that later rules see a contact but cannot read into it. */
export const MARKS = { EMAIL: '\ue000', PHONE: '\ue001', ADDRESS: '\ue002' } as const;

export function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** A pattern for any word of the lists, in any case even where case matters around it. The longest wins. */
export function anyOf(...lists: string[][]): string {
  const words = [...foldedSet(...lists)].sort((a, b) => b.length - a.length);
  const choices = words.map(escapePattern).join('|');
  return `(?:${choices.replace(/[a-z]/g, (letter) => `[${letter}${letter.toUpperCase()}]`)})`;
}

export function foldedSet(...lists: string[][]): Set<string> {
  return new Set(lists.flat().map(foldAccents));
}

export function spanAt(start: number, text: string): Span {
  return { start, end: start + text.length };
}

export function spansOf(text: string, pattern: RegExp): Span[] {
  return Array.from(text.matchAll(pattern), (match) => spanAt(match.index, match[0]));
}

/** Rules look only this far around a candidate, which keeps their time linear on any text. */
const REACH = 80;

export function textBefore(text: string, index: number, reach = REACH): string {
  return index > reach ? text.slice(index - reach, index) : `\n${text.slice(0, index)}`;
}

export function textAfter(text: string, index: number, reach = REACH): string {
  return index + reach < text.length ? text.slice(index, index + reach) : `${text.slice(index)}\n`;
}

/** What the pattern's first group, or else all of it, matches in the text. */
export function matched(pattern: RegExp, text: string): string {
  const match = pattern.exec(text);
  return match?.[1] ?? match?.[0] ?? '';
}
