import type { Span } from '../text';
import { spansOf } from './patterns';

interface NameClues {
  isCv: boolean;
  likelyName: string;
  emails: string[];
}

const LABELLED = /(?<=^(?:(?:full )?name|ho (?:va )?ten): ?)\w[\w '-]*/gim;
const NAME_LINE = /^(?!CURRICULUM|SO YEU)[A-Z][A-Za-z'-]*(?: [A-Z][A-Za-z'.-]*){1,4}$/gm;

export function findNames(text: string, { isCv }: NameClues): Span[] {
  return [...spansOf(text, LABELLED), ...spansOf(text, NAME_LINE).slice(0, isCv ? 1 : 0)];
}
