import type { MaskSpan, MaskType } from './mask';
import { escapePattern, spanAt } from './patterns';
import { type PlainText, toPlainText } from './plainText';

function typeOf(phrase: string): MaskType {
  if (/\S@/.test(phrase)) return 'EMAIL';
  if (/^[\d\s+().-]{7,}$/.test(phrase)) return 'PHONE';
  return /\b\d/.test(phrase) ? 'ADDRESS' : 'NAME';
}

const GAP = String.raw`[\s.,;:!?()[\]"'|_/-]+`;

/** A shorter word would turn up by chance inside a letter-spaced line, where no gap parts the words. */
const SHORTEST_IN_SPACED_LINE = 4;

/** Every place where the phrase stands as whole words, however they are spaced or punctuated. */
export function findAddedWord({ text, sources }: PlainText, added: string): MaskSpan[] {
  const phrase = toPlainText(added).text.trim();
  const words = phrase.split(new RegExp(GAP)).filter(Boolean);
  if (words.length === 0) return [];

  function isWordEdge(index: number): boolean {
    if (!/^(?:[a-z]{2}|\d\d)$/i.test(text.charAt(index - 1) + text.charAt(index))) return true;
    return (
      phrase.length >= SHORTEST_IN_SPACED_LINE &&
      (sources[index - 1]?.end ?? 0) < (sources[index]?.start ?? 0)
    );
  }

  const type = typeOf(phrase);
  const pattern = new RegExp(`(?=(${words.map(escapePattern).join(`(?:${GAP})?`)}))`, 'gi');
  return Array.from(text.matchAll(pattern), ({ 1: found = '', index }) => ({
    ...spanAt(index, found),
    type,
  })).filter(({ start, end }) => isWordEdge(start) && isWordEdge(end));
}
