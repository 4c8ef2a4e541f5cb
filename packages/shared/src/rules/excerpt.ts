import type { Span } from './text';

const BEFORE = 40;
const AFTER = 100;

export interface Marked {
  text: string;
  spans: Span[];
}

/** The whole words around the first marked span of a long text, with the spans that they hold. */
export function excerpt({ text, spans }: Marked): Marked {
  const { start: first, end: firstEnd } = spans[0] ?? { start: 0, end: 0 };
  if (text.length <= BEFORE + AFTER) return { text, spans };

  const start = first > BEFORE ? text.lastIndexOf(' ', first - BEFORE) + 1 : 0;
  const space = text.indexOf(' ', Math.max(firstEnd, first + AFTER));
  const end = space < 0 ? text.length : space;
  const lead = start > 0 ? '…' : '';
  const shift = lead.length - start;
  return {
    text: lead + text.slice(start, end) + (end < text.length ? '…' : ''),
    spans: spans
      .filter((span) => span.end <= end)
      .map((span) => ({ start: span.start + shift, end: span.end + shift })),
  };
}
