import {
  ADDRESS_LABELS,
  HOME_CUES,
  LOCALITY_PREFIXES,
  STREET_PREFIXES,
  STREET_TYPES,
  UNITS,
} from '../../content/masking/places';
import type { Span } from '../text';
import { ABBREVIATION, findPartRuns, POSTCODE, REGION } from './addressParts';
import { findHomeAreas, findInRun } from './addressRuns';
import { CELL_EDGES, isBesideContact, labelPattern, readValue, startsCell } from './layout';
import { anyOf, matched, spanAt, textAfter, textBefore } from './patterns';
import { mentions, NEVER_PLACES } from './vocabulary';

const LONGEST = 200;
const LABEL = labelPattern(
  String.raw`(?:${anyOf(['address'])}(?: [Ll]ine)?|(?!Add|add)${anyOf(ADDRESS_LABELS)}(?: [a-z]{1,6}){0,4})`,
);
const NOT_POSTAL = /\b(?:ip|ipv\d|mac|e-?mail|mail|web|website|url|facebook|linkedin|wallet|keynote)\b/i;
const SENTENCE_END = new RegExp(String.raw`(?<!${ABBREVIATION}|\b(?:St|Rd|Ave))\. (?=[A-Z])|$`);
const HOME_CUE = String.raw`\b${anyOf(HOME_CUES)}:?\s`;

function readAddress(text: string, start: number): string {
  const value = readValue(textAfter(text, start, LONGEST));
  return value.slice(0, value.search(SENTENCE_END));
}

function findLabelled(text: string, isCv: boolean): Span[] {
  const labels = [...text.matchAll(LABEL), ...(isCv ? text.matchAll(/⌂\s?(?![\w ]{0,20}:)/g) : [])];
  return labels.flatMap(({ 0: label, index }) => {
    const before = textBefore(text, index, 10);
    const value = readAddress(text, index + label.length);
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
const NUMBERED_PLACE = /^(?=[^,]*\d)(?=[^,]*[A-Z][a-z])(?!.*\b[a-z]+ [a-z]+ )[^,]*, .*[A-Z][a-z]/;
const SENTENCE_OR_DATE =
  /\b(?:years?|yrs|months?|tuoi|across|from|19\d\d|20[0-3]\d)\b|\d (?:nam|thang)\b|\d[.,]\d{3}|[%$£€+]/i;

/** Addresses that follow no known form: typed in lower case, or a foreign one among a CV's contacts. */
function findWholeCells(text: string, isCv: boolean): Span[] {
  return [...text.matchAll(CELL)].flatMap(({ 0: lead, index }) => {
    const start = index + lead.length;
    const cell = readAddress(text, start);
    if (cell.length < 12 || SENTENCE_OR_DATE.test(cell) || mentions(cell, NEVER_PLACES)) return [];
    const isForeign =
      isCv &&
      NUMBERED_PLACE.test(cell) &&
      !lead.includes(':') &&
      isBesideContact(textBefore(text, start), textAfter(text, start + cell.length));
    return isForeign || (OPENS_ADDRESS.test(cell) && CLOSES_ADDRESS.test(cell)) ? [spanAt(start, cell)] : [];
  });
}

export function findAddresses(text: string, isCv: boolean): Span[] {
  const labelled = findLabelled(text, isCv);
  const labelledEnds = new Set(labelled.map(({ end }) => end));
  const unlabelled = findPartRuns(text).flatMap((run) => [
    ...findInRun(text, run, labelledEnds),
    ...(isCv ? findHomeAreas(text, run) : []),
  ]);
  return [...labelled, ...unlabelled, ...findWholeCells(text, isCv)];
}
