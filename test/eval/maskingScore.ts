import type { MaskInput, MaskType } from '@desktide/shared/rules/masking/mask';

export interface Item {
  type: MaskType;
  text: string;
}

export interface LabelledDocument extends Pick<MaskInput, 'text' | 'kind'> {
  id: string;
  mask?: Item[];
  keep?: string[];
}

function wordsOf(text: string): string[] {
  return (
    text
      .normalize()
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** An item leaks if it, a phone's last six digits, or two adjacent words of a name or address survive. */
export function leaks({ type, text }: Item, masked: string): boolean {
  const pieces = masked.split(/\[(?:NAME|PHONE|EMAIL|ADDRESS)\]/).map(wordsOf);
  const survives = (words: string[]): boolean =>
    pieces.some((piece) => ` ${piece.join(' ')} `.includes(` ${words.join(' ')} `));
  const words = wordsOf(text);
  if (survives(words)) return true;
  if (type === 'EMAIL') return false;
  if (type === 'PHONE')
    return pieces.some((piece) => piece.join('').includes(text.replace(/\D/g, '').slice(-6)));
  return words.slice(1).some((_, index) => survives(words.slice(index, index + 2)));
}

export function findMistakes(
  { mask = [], keep = [] }: Pick<LabelledDocument, 'mask' | 'keep'>,
  masked: string,
): { leaked: Item[]; lost: string[] } {
  return {
    leaked: mask.filter((item) => leaks(item, masked)),
    lost: keep.filter((text) => !masked.includes(text)),
  };
}
