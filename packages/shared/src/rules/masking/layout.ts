import { PHONE_LABELS } from '../../content/masking/contacts';
import { FIELD_LABELS } from '../../content/masking/vocabulary';
import { anyOf, MARKS } from './patterns';

export const CONTACT = `[${MARKS.EMAIL}${MARKS.PHONE}${MARKS.ADDRESS}]`;

/** The characters that end a cell: a line end, a wide gap, a bullet, an icon or a masked contact. */
export const CELL_EDGES = `\\n\\t|☎⌂${Object.values(MARKS).join('')}`;

export const NEXT_LABEL = String.raw`(?:${anyOf(FIELD_LABELS)}|[A-Za-z/-]{1,20}) ?:`;

const CELL_START = new RegExp(String.raw`[${CELL_EDGES}][ #>+,/-]{0,4}(?:\d{1,2}[.)] ?|[A-Za-z]: ?)?$`);
const CELL_END = new RegExp(String.raw`^[ .,/-]{0,3}(?:[${CELL_EDGES}]|${NEXT_LABEL})`);
const VALUE_END = new RegExp(String.raw`[${CELL_EDGES};]|(?:^|\s)${NEXT_LABEL}|$`);
const CONTACT_ABOVE = new RegExp(
  String.raw`${CONTACT}[^\n${Object.values(MARKS).join('')}]*(?:\n[\w.:]+/\S+){0,2}(?:\n.*)?$`,
);
const CONTACT_BELOW = new RegExp(String.raw`^(?:.*\n)?.*${CONTACT}`);

export function startsCell(before: string): boolean {
  return CELL_START.test(before.slice(-10));
}

export function endsCell(after: string): boolean {
  return CELL_END.test(after);
}

/** Whether a contact stands on the same line or the one next to it, links aside. */
export function isBesideContact(before: string, after: string): boolean {
  return CONTACT_ABOVE.test(before) || CONTACT_BELOW.test(after);
}

/** A label with a colon, or alone in its cell. A translation or a hint may come between. */
export function labelPattern(label: string): RegExp {
  const hint = String.raw`(?: ?\([^()\n]{1,30}\)| ?/ ?[A-Za-z ]{2,20}| \d)?`;
  return new RegExp(String.raw`\b${label}${hint}(?:\s?:[ .]{0,60}\s?|[\t\n]| [|-] )`, 'g');
}

/** What a label introduces: the rest of its cell, up to the next label. */
export function readValue(after: string): string {
  return /^.*[^\s.,("/~-]/.exec(after.slice(0, after.search(VALUE_END)))?.[0] ?? '';
}

const CONTACT_LABEL = anyOf(PHONE_LABELS, ['email', 'qua', 'số']);

/** A contact that comes straight after a name. */
export const REACHED_AT = new RegExp(
  String.raw`^(?: directly)?(?:,?\s(?:at|on|via|qua)\s|[\s(<,:|-]{0,3}|[ (,-]{1,3}(?:${CONTACT_LABEL}[.:]? ?){1,3})${CONTACT}`,
);
