import * as places from '../../content/masking/places';
import { SENTENCE_WORDS } from '../../content/masking/vocabulary';
import type { Span } from '../text';
import { HEADING, POSTCODE, REGION } from './addressParts';
import { readValue } from './layout';
import { anyOf, matched, spanAt, spansOf, textAfter } from './patterns';
import { mentions, NEVER_PLACES } from './vocabulary';

const MAX_ADDRESS_LENGTH = 120;
const MIN_ADDRESS_LENGTH = 12;

const CLAUSE_END = new RegExp(String.raw` (?=[a-z])${anyOf(SENTENCE_WORDS)}\b|(?<=\w{3})\. |[^\w ,./'#-]|$`);

function readClause(text: string): string {
  return text.slice(0, text.search(CLAUSE_END)).replace(/[ .,-]{1,4}$/, '');
}

/** Ends `span` before a heading, which follows after one space in text that lost its line ends. */
export function trimAtHeading(text: string, { start, end }: Span): Span {
  const offset = text.slice(start + MIN_ADDRESS_LENGTH, end + 20).search(HEADING);
  const headingIndex = start + MIN_ADDRESS_LENGTH + offset;
  return { start, end: offset < 0 || text[headingIndex - 1] === ',' ? end : Math.min(end, headingIndex) };
}

const INLINE_LABEL =
  /\b(?:Address|ADDRESS|Residence|Dia chi|DIA CHI|Thuong tru|Noi o) ?(?=[A-Z\d]|[a-z]{2}\. [A-Z])(?![Ee][Ss]\b)/g;

const ADDRESS_QUESTION =
  /\b(?:(?:song|nha|ban|em|dang) o dau|where do you live|your (?:home )?address)\? ?\s(?:(?:A|Dap|Tra loi)[:.] |- )?/gi;
const QUALIFIED_LABEL = /\b(?:present|current|home|permanent|postal|mailing|my) address(?: is)? \W?(?=\w)/gi;

/** A question, or a label with no colon in the middle of a line: "… Address Rua Augusta, 74, Lisboa Experience …". */
function findAfterInlineLabel(text: string): Span[] {
  return [INLINE_LABEL, QUALIFIED_LABEL, ADDRESS_QUESTION]
    .flatMap((pattern) => spansOf(text, pattern))
    .map(({ end }) => spanAt(end, readClause(readValue(textAfter(text, end, MAX_ADDRESS_LENGTH)))))
    .map((span) => trimAtHeading(text, span))
    .filter(({ start, end }) => /[\d,]/.test(text.slice(start, end)));
}

const CUE = anyOf(places.HOME_CUES, places.PLACE_CUES, places.ADDRESS_LABELS, ['to', 'is', 'la', 'tro']);
const PREFIX = anyOf(places.UNITS, places.LOCALITY_PREFIXES, places.STREET_PREFIXES);
const CUED_START = new RegExp(
  String.raw`\b${CUE}:? (?=(?:${PREFIX} )?[a-z]?\d{1,4}(?:[a-z]\d?)?(?:/\w{1,4})*,? (?!(?:tinh|huyen|quan|nam|thang) )\w|(?:thon|xom|ap) )`,
  'g',
);
const UP_TO_LAST_PLACE = new RegExp(
  String.raw`^(?:\S+ ){2,18}(?:(?:tp\.?)?${REGION}(?: \d{4,6})?|${POSTCODE.source}|(?:quan |q\.?)\d\d?|(?:street|st|road|rd|avenue|ave|lane|crescent|terrace)(?:,? \w+$)?)\b`,
  'i',
);

/** After a cue, an address in any case runs from its house number to the clause's last known place. */
function findAfterCue(text: string): Span[] {
  return [...text.matchAll(CUED_START)].flatMap(({ 0: cue, index }) => {
    const rest = textAfter(text, index + cue.length, MAX_ADDRESS_LENGTH);
    const address = matched(UP_TO_LAST_PLACE, readClause(rest));
    const isAddress = address !== '' && !/^\S*(?:\b(?:19|20)\d\d|\dh)\b/.test(address);
    return isAddress ? [spanAt(index + cue.length, address)] : [];
  });
}

const PLACE_NAME = String.raw`[A-Z][A-Za-z'.-]{1,30}(?: (?:(?:d[aeiou][ilnrs]?|della|l[ae]s?|van|am|y) ){0,2}[A-Z][A-Za-z'-]{1,30}){0,3}`;
const HOUSE_NUMBER = String.raw`\d{1,4} ?[A-Za-z]?(?:[/-]\w{1,4})?`;
const NUMERIC_POSTCODE = String.raw`(?:[A-Z]{1,2}-)?(?:\d{5}(?:-\d{3})?|\d{2,4}-\d{3}|\d{3} \d\d|(?!19|20[0-3])\d{4}(?: ?[A-Z]{2})?)`;
/** A street and house number followed by a postcode and town, in any language: "Storgata 12B, 0155 Oslo". */
const NUMBER_THEN_POSTCODE = new RegExp(
  String.raw`\b(?:${PLACE_NAME}(?: [a-z]{2,6}\.?)?,? ${HOUSE_NUMBER}|\d{1,3},? (?:[a-z]{2,9} ){1,3}(?:[dl]')?${PLACE_NAME})` +
    String.raw`(?:,? [\w. ]{1,16})?(?:, |,?\n)${NUMERIC_POSTCODE} ${PLACE_NAME}`,
  'g',
);

/** Addresses that share their line with other words. */
export function findAddressesInProse(text: string): Span[] {
  const spans = [
    ...findAfterInlineLabel(text),
    ...findAfterCue(text),
    ...spansOf(text, NUMBER_THEN_POSTCODE),
  ];
  return spans.filter(({ start, end }) => !mentions(text.slice(start, end), NEVER_PLACES));
}
