import type { Span } from '../text';
import { spansOf } from './patterns';

const LABELLED = /(?<=^(?:home )?(?:address|dia chi): ?)\w[\w ,./-]*/gim;
const STREET_LINE = /^\d{1,3}[\w/]* [A-Z][\w ,./-]*$/gm;

export function findAddresses(text: string, isCv: boolean): Span[] {
  return [...spansOf(text, LABELLED), ...(isCv ? spansOf(text, STREET_LINE) : [])];
}
