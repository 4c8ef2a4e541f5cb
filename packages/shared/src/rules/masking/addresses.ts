import {
  ADDRESS_LABELS,
  HOME_CUES,
  LOCALITY_PREFIXES,
  STREET_PREFIXES,
  STREET_TYPES,
  UNITS,
} from '../../content/masking/places';
import type { Span } from '../text';
import { findColumnAddresses } from './addressColumns';
import { findAddressesInProse, trimAtHeading } from './addressesInProse';
import { ABBREVIATION, findPartRuns, POSTCODE, REGION } from './addressParts';
import { findHomeAreas, findInRun } from './addressRuns';
import { CELL_EDGES, isBesideContact, labelPattern, readValue, startsCell } from './layout';
import { isFamiliarName, titleLength } from './nameShape';
import { anyOf, matched, spanAt, textAfter, textBefore } from './patterns';
import { JOBS, mentions, NEVER_PLACES } from './vocabulary';

const LONGEST = 200;
const LABEL = labelPattern(
  String.raw`(?:${anyOf(['address'])}(?: [Ll]ine| in(?: \w{2,12}){1,2})?|(?!Add|add)${anyOf(ADDRESS_LABELS)}(?: [a-z]{1,6}){0,4}(?:(?<= tai| o)(?: [A-Z]\w{1,10}){1,2})?)`,
);
const NOT_POSTAL = /\b(?:ip|ipv\d|mac|e-?mail|mail|web|website|url|facebook|linkedin|wallet|keynote)\b/i;
const SENTENCE_END = new RegExp(String.raw`(?<!${ABBREVIATION}|\b(?:St|Rd|Ave))\. (?=[A-Z])|$`);
const HOME_CUE = String.raw`\b${anyOf(HOME_CUES)}:?\s`;

function firstSentence(value: string): string {
  return value.slice(0, value.search(SENTENCE_END));
}

function findLabelled(text: string, isCv: boolean): Span[] {
  const labels = [...text.matchAll(LABEL), ...(isCv ? text.matchAll(/⌂\s?(?![\w ]{0,20}:)/g) : [])];
  return labels.flatMap(({ 0: label, index }) => {
    const before = textBefore(text, index, 10);
    const value = firstSentence(readValue(textAfter(text, index + label.length, LONGEST)));
    // A job ad may offer a place to live: "Cho o: cong ty bo tri".
    if (!isCv && !/[A-Z\d]/.test(value)) return [];
    const isLabel =
      label.includes(':') || ((label[0] === '⌂' || startsCell(before)) && !mentions(value, NEVER_PLACES));
    const isPostal = !NOT_POSTAL.test(matched(/[\w-]+ $/, before) + label);
    return value && isLabel && isPostal ? [spanAt(index + label.length, value)] : [];
  });
}

const CELL = new RegExp(
  String.raw`(?:^|[${CELL_EDGES}:] ?|${HOME_CUE}|\b${anyOf(ADDRESS_LABELS)}(?:\(es\))? )(?=\w)`,
  'g',
);
const OPENS_ADDRESS = new RegExp(
  String.raw`^(?:(?:${anyOf(UNITS, LOCALITY_PREFIXES, STREET_PREFIXES)} )?\d{1,3}[a-z]?(?:/\w{1,4})*,?|thon|xom|ap) [a-z]`,
  'i',
);
const CLOSES_ADDRESS = new RegExp(
  String.raw`^(?:\S+ ){3,14}(?:${REGION}|${POSTCODE.source}|(?:quan |q\.?)\d\d?)$` +
    String.raw`|^\S+ (?:\w+ ){1,2}${anyOf(STREET_TYPES)}(?:,? \w{2,20}){0,4}$`,
  'i',
);
const SENTENCE_OR_DATE =
  /\b(?:years?|yrs|months?|tuoi|across|from|19\d\d|20[0-3]\d)\b|\d (?:nam|thang)\b|\d[.,]\d{3}|[%$£€+]/i;
const NAMES_ONLY = /^(?!.*\b[a-z]+ [a-z]+ )(?:.*?\b[A-Z][a-z]){2}/;
const NUMBERED_PLACE = /^(?!\d+[.)] )(?=[^,]*\d)[^,]*[A-Z][a-z][^,]*, |\bN[or][.:] ?\d/;
const WITH_POSTCODE = new RegExp(String.raw`^\d{5} [A-Z]|,.* \d{5}(?:,|$)|,.*(?:${POSTCODE.source})$`);
const WITH_REGION = new RegExp(String.raw`,.*, (?:TP\.? ?)?${REGION}$`);

/** Among contacts, a row of names and numbers is an address in whatever language it is written. */
function isRowOfPlaces(cell: string, before: string, after: string, isCv: boolean): boolean {
  if (!NAMES_ONLY.test(cell) || SENTENCE_OR_DATE.test(cell) || mentions(cell, NEVER_PLACES)) return false;
  if (isFamiliarName(matched(/^[^,\d]*(?=,)/, cell))) return false;
  if (isCv && WITH_POSTCODE.test(cell)) return true;
  const isNumbered = isCv && startsCell(before) && NUMBERED_PLACE.test(cell);
  return (isNumbered || WITH_REGION.test(cell)) && isBesideContact(before, after.replace(/^\n\d{5} .*/, ''));
}

/** Addresses that follow no known form, being foreign or typed in lower case. */
function findWholeCells(text: string, isCv: boolean): Span[] {
  return [...text.matchAll(CELL)].flatMap(({ 0: lead, index }) => {
    const start = index + lead.length;
    const cell = readValue(textAfter(text, start, LONGEST).replace(/(?<=\b(?:No|[A-Z])):(?=\d)/g, '.'));
    if (cell.length < 12) return [];
    const sentence = firstSentence(cell);
    if (SENTENCE_OR_DATE.test(sentence)) return [];
    if (OPENS_ADDRESS.test(sentence) && CLOSES_ADDRESS.test(sentence) && !mentions(sentence, NEVER_PLACES)) {
      return [spanAt(start, sentence)];
    }
    const [before, after] = [textBefore(text, start), textAfter(text, start + cell.length)];
    return isRowOfPlaces(cell, before, after, isCv) ? [spanAt(start, cell)] : [];
  });
}

const TRAILING_LOWER_CASE_PLACES = new RegExp(String.raw`^(?:,? [a-z]+){0,6},? (?=[a-z])${REGION}\b`);
const TRAILING_POSTCODE = /^(?:,| -)? (?:\d{3} ?\d{3}|\d{5})(?=[,.]?(?:\n|\t| \|))/;

/** Extends a span over a postcode, or over places typed in lower case: "45/2 duong so 8 linh trung thu duc". */
function extendEnd(text: string, { start, end }: Span): Span {
  const suffixPattern = /[A-Z]/.test(text.slice(start, end)) ? TRAILING_POSTCODE : TRAILING_LOWER_CASE_PLACES;
  return { start, end: end + matched(suffixPattern, textAfter(text, end)).length };
}

const MAX_LINES_ABOVE = 4;
const PLACE_LINE = /^[A-Z\d][\w'-]*(?:,? (?:[a-z]{1,4} )?[A-Z][\w'-]*){0,4},?$/;

function isPlaceLine(line: string): boolean {
  const isPerson = isFamiliarName(line) || titleLength(line) > 0;
  const isOtherText = mentions(line, JOBS) || mentions(matched(/[^,]*,?$/, line), NEVER_PLACES);
  return PLACE_LINE.test(line) && !isPerson && !isOtherText && !SENTENCE_OR_DATE.test(line);
}

/** A postal block with no house number is read upwards from its postcode, over the house and village names. */
function extendToBlockStart(text: string, span: Span): Span {
  const [before, address] = [textBefore(text, span.start, LONGEST), text.slice(span.start, span.end)];
  if (!before.endsWith('\n') || !POSTCODE.test(address) || /\d/.test(address.replace(POSTCODE, '')))
    return span;
  // The first line of `before` is skipped: it is truncated or, at the start of `text`, the owner's name.
  const lines = before.trim().split('\n').slice(1).slice(-MAX_LINES_ABOVE);
  const placeLines = lines.slice(lines.map(isPlaceLine).lastIndexOf(false) + 1);
  return { start: placeLines.reduce((start, line) => start - line.length - 1, span.start), end: span.end };
}

export function findAddresses(text: string, isCv: boolean): Span[] {
  const labelled = findLabelled(text, isCv);
  const labelledEnds = new Set(labelled.map(({ end }) => end));
  const unlabelled = findPartRuns(text).flatMap((run) => [
    ...findInRun(text, run, labelledEnds).map((span) => extendToBlockStart(text, span)),
    ...(isCv ? findHomeAreas(text, run) : []),
  ]);
  return [
    ...labelled,
    ...unlabelled,
    ...findWholeCells(text, isCv),
    ...findColumnAddresses(text),
    ...findAddressesInProse(text),
  ].map((span) => extendEnd(text, trimAtHeading(text, span)));
}
