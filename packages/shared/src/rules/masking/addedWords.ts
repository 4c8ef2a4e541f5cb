import type { MaskSpan, MaskType } from './mask';
import { escapePattern, spansOf } from './patterns';
import { toPlainText } from './plainText';

function typeOf(phrase: string): MaskType {
  if (/\S@/.test(phrase)) return 'EMAIL';
  if (/^[\d\s+().-]{7,}$/.test(phrase)) return 'PHONE';
  return /\b\d/.test(phrase) ? 'ADDRESS' : 'NAME';
}

const GAP = String.raw`[\s.,;:!?()[\]"'|_/-]+`;

/** Every place where the phrase stands as whole words, however they are spaced or punctuated. */
export function findAddedWord(text: string, added: string): MaskSpan[] {
  const phrase = toPlainText(added).text;
  const words = phrase.split(new RegExp(GAP)).filter(Boolean);
  if (words.length === 0) return [];
  const body = words.map(escapePattern).join(`(?:${GAP})?`);
  const type = typeOf(phrase);
  const pattern = new RegExp(String.raw`(?<![a-z\d])${body}(?![a-z\d])`, 'gi');
  return spansOf(text, pattern).map((span) => ({ ...span, type }));
}
