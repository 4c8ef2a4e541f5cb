import type { Span } from '../text';
import { findAddedWord } from './addedWords';
import { findAddresses } from './addresses';
import { findEmails } from './emails';
import { findNames } from './names';
import { MARKS } from './patterns';
import { findPhones } from './phones';
import { toPlainText } from './plainText';
import { joinWrappedLines, lowerLinkingWords } from './reflow';

export type MaskType = 'NAME' | 'PHONE' | 'EMAIL' | 'ADDRESS';

export interface MaskSpan extends Span {
  type: MaskType;
}

export interface MaskInput {
  text: string;
  kind: 'jd' | 'cv';
  /** A PDF's largest text on page one. It is ignored when it reads as a heading or a job title. */
  likelyName?: string | null;
  /** Words or phrases that the user chose. They are masked everywhere, whatever their case or accents. */
  addedWords?: readonly string[];
}

function replaceSpans(text: string, spans: readonly MaskSpan[], fill: (span: MaskSpan) => string): string {
  const pieces = spans.map((span, index) => text.slice(spans[index - 1]?.end ?? 0, span.start) + fill(span));
  return pieces.join('') + text.slice(spans.at(-1)?.end ?? 0);
}

/** Sorts spans and joins those that overlap. The one that starts first gives the type. */
function joinOverlaps(spans: MaskSpan[]): MaskSpan[] {
  const joined: MaskSpan[] = [];
  for (const span of spans.sort((a, b) => a.start - b.start)) {
    const last = joined.at(-1);
    if (last && span.start < last.end) last.end = Math.max(last.end, span.end);
    else joined.push(span);
  }
  return joined;
}

/** The personal details of a document, as sorted spans that never overlap, into the text as given. */
export function findMaskSpans({ text, kind, likelyName, addedWords = [] }: MaskInput): MaskSpan[] {
  const plain = toPlainText(text);
  const isCv = kind === 'cv';
  let unread = plain.text;

  function take(type: keyof typeof MARKS, found: Span[]): MaskSpan[] {
    const spans = joinOverlaps(found.map((span) => ({ ...span, type })));
    unread = replaceSpans(unread, spans, ({ start, end }) => MARKS[type].repeat(end - start));
    return spans;
  }

  const emails = take('EMAIL', findEmails(unread));
  const phones = take('PHONE', findPhones(unread));
  unread = lowerLinkingWords(joinWrappedLines(unread));
  const addresses = take('ADDRESS', findAddresses(unread, isCv));
  const names = findNames(unread, {
    isCv,
    likelyName: toPlainText(likelyName ?? '').text,
    emails: emails.map(({ start, end }) => plain.text.slice(start, end)),
  }).map(({ start, end }): MaskSpan => ({ start, end, type: 'NAME' }));
  const added = addedWords.flatMap((word) => findAddedWord(plain, word));

  return joinOverlaps(
    [emails, phones, addresses, names, added].flat().map(({ start, end, type }) => ({
      start: plain.sources[start]?.start ?? 0,
      end: plain.sources[end - 1]?.end ?? text.length,
      type,
    })),
  );
}

export function maskLabel(type: MaskType): string {
  return `[${type}]`;
}

/** The text with each span of `findMaskSpans` replaced by its label. */
export function applyMasks(text: string, spans: readonly MaskSpan[]): string {
  return replaceSpans(text, spans, ({ type }) => maskLabel(type));
}
