import { PHONE_LABELS } from '../../content/masking/contacts';
import * as places from '../../content/masking/places';
import { FIELD_LABELS, SECTION_HEADINGS } from '../../content/masking/vocabulary';
import type { Span } from '../text';
import { CONTACT, isBesideContact, NEXT_LABEL } from './layout';
import { anyOf, matched, textAfter, textBefore } from './patterns';
import { findPhrase, isAllVietnamese, JOBS, mentions, NEVER_PLACES, wordsOf } from './vocabulary';

/**
 * What stands between two commas of an address. A `street` or a `postcode` is an address by itself. A `spot`
 * (a house number or a flat) or a `locality` (a building, a hamlet, a ward) needs a wider place after it. An
 * `area` is a district or more, a `name` could be any place, and `other` holds a word that says it is none.
 */
export interface AddressPart extends Span {
  kind: 'street' | 'postcode' | 'spot' | 'locality' | 'area' | 'name' | 'other';
}

const UNIT = anyOf(places.UNITS);
const STREET_TYPE = anyOf(places.STREET_TYPES);
const STREET_PREFIX = anyOf(places.STREET_PREFIXES);
const STATE = `(?:${places.STATE_CODES.join('|')})`;
export const REGION = anyOf(places.REGIONS);

const KEYWORD = anyOf(
  places.UNITS,
  places.STREET_PREFIXES,
  places.LOCALITY_PREFIXES,
  places.DISTRICT_PREFIXES,
  places.ADDRESS_JOINERS,
);
export const ABBREVIATION = String.raw`\b(?:[A-Z]|${anyOf(places.ABBREVIATIONS)})`;
const LABEL = String.raw`${NEXT_LABEL}|${anyOf(PHONE_LABELS, ['email', 'e-mail'])}\.? ${CONTACT}`;
/** "St. Louis" and "Main St. Apt 4" go on, but "Main St." may end its sentence. */
const SHORTENED = String.raw`(?:${ABBREVIATION}|(?<![a-z] )St|(?:St|Rd|Ave|Dr|Blvd|Ln|Ct)(?=\. (?:#|Apt|Unit|Suite|[NS][EW]\b)))\. ?`;
const NAME_OR_NUMBER = String.raw`(?:[A-Z#]|[pq]?\d)(?:['/.-]?\w|(?<=\d),\d){0,30}`;
const LOWER_CASE_SUFFIX = String.raw`(?:street|road|floor|ward|district|city|province)\b`;
export const ADDRESS_WORD = `(?!${LABEL})(?:${SHORTENED}){0,2}(?:${KEYWORD} ){0,3}(?:${NAME_OR_NUMBER}|${LOWER_CASE_SUFFIX})`;
const PART = new RegExp(`(?<![\\w$£€])(?=[\\w#])${ADDRESS_WORD}(?: ${ADDRESS_WORD}){0,13}`, 'g');

const NUMBER = String.raw`(?<![\w.,/:-])#?(?:[A-Z]{1,2}(?:\d{0,2}\.)?)?\d{1,5}(?:[Bb]is|[A-Za-z]\d?)?(?:[/-]\w{1,5}){0,3}`;
const NOT_A_DATE = String.raw`(?!(?:\d\d?[/-]){0,2}(?:19[5-9]|20[0-3])\d\b)`;
const UNIT_ID = String.raw`\b(?!So [A-Z]\b)${UNIT}\.? ?(?:#?[A-Z]{0,3}[.-]?\d|\b[A-Z]\b)`;

const STREET = new RegExp(
  [
    String.raw`${NOT_A_DATE}${NUMBER} (?:[A-Z\d][\w'.-]* ){1,4}(?=[A-Z]|street|road)${STREET_TYPE}\b`,
    // A house number can look like a year, but "2019 Baker Street Media" is a job.
    String.raw`^\d{4} (?!The |An? )(?:[A-Z\d][\w'.-]* ){1,4}${STREET_TYPE}(?:$| [NSEW]{1,2}\b| (?:North|South|East|West|#|${UNIT_ID}))`,
    String.raw`${NOT_A_DATE}${NUMBER} ${STREET_PREFIX} (?:so |d[eu][ls]? |la )*[A-Z\d]`,
    String.raw`(?=[A-Z])${NUMBER} ${anyOf(places.HOUSING_ESTATES)} [A-Z]`,
    String.raw`\b${anyOf(places.ALLEYS)} ${NOT_A_DATE}${NUMBER} (?:${STREET_PREFIX} )?[A-Z]`,
    String.raw`^(?:Calle|Avenida|Carrer|Viale|Jalan) \w|^Rua d[aeo]s? |^(?:Rua|Via) [A-Za-z ]{3,30} \d+$`,
    String.raw`\b[A-Z][a-z]{2,20}(?:[ -]?[Ss]trasse|weg|gasse|platz|allee|straat|gracht|laan|gatan) \d`,
    String.raw`\b(?:G?P\.? ?O\.? (?:Box|BOX)|Private Bag) \d`,
  ].join('|'),
);

export const POSTCODE = new RegExp(
  [
    String.raw`\b[A-Z]{1,2}\d[A-Z\d]? \d[ABD-HJLNP-UW-Z]{2}\b`, // United Kingdom
    String.raw`\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b`, // Canada
    String.raw`\b[A-Z]\d\d [A-Z](?=[A-Z]{0,2}\d)[A-Z\d]{3}\b`, // Ireland
    String.raw`\b(?!ID)${STATE} \d{5}\b`,
    String.raw`\b(?:ACT|NSW|NT|QLD|SA|TAS|VIC|WA) ${NOT_A_DATE}\d{4}\b`,
    String.raw`\bSingapore \d{6}\b`,
  ].join('|'),
);

export const SPOT = new RegExp(
  String.raw`${UNIT_ID}|^${NOT_A_DATE}${NUMBER} (?:[A-Z]|(?!(?:tinh|huyen|quan|xa|thanh pho) [A-Z])${KEYWORD} )`,
);
const LOCALITY = new RegExp(
  [
    String.raw`^(?:${anyOf(places.LOCALITY_PREFIXES)} |${STREET_PREFIX} |P\. ?|P(?=\d))(?:so |khu )?[A-Z\d]`,
    String.raw`^[A-Z\d].* (?:${anyOf(places.LOCALITY_SUFFIXES)}|${STREET_TYPE}|[Ff]loor)$`,
    String.raw`^(?:Ward|Hamlet) \d|^[A-Z][a-z]+-(?:cho|machi|ku|shi|gu)\b`,
  ].join('|'),
);
const NUMBER_AND_NAME = new RegExp(String.raw`(?<![Tt]op )${NOT_A_DATE}${NUMBER}((?: [A-Z][A-Za-z]*){2})`);
const HOUSE_NUMBER = new RegExp(String.raw`^${NOT_A_DATE}(?:${NUMBER}|[A-Z]{1,2}\d{0,2}[.-]\d[\d.]{1,5})$`);

const AREA = new RegExp(
  [
    String.raw`^(?:${anyOf(places.DISTRICT_PREFIXES)}\.? ?|(?:[QH]|Co)\. ?|Q(?=\d))[A-Z\d]`,
    String.raw` ${anyOf(places.DISTRICT_SUFFIXES)}$|shire$`,
    String.raw`\b(?:${REGION}|${STATE})(?: \d{1,6})?$`,
    String.raw`^(?:\d{5}|\d{4} [A-Z]{2}) [A-Z][a-z]|[a-z] ${NOT_A_DATE}\d{4,6}$|\b\d{5}-\d{3}$`,
  ].join('|'),
);

/** A Vietnamese street often has no word for street: "288 Le Duan". */
function findSpot(part: string): number {
  const street = NUMBER_AND_NAME.exec(part);
  const streetStart = street && isAllVietnamese(street[1] ?? '') ? street.index : -1;
  const numberIndex = part.search(STREET);
  // The words before a house number belong to the address only if they are a locality: "Rose Cottage 4 Mill Lane".
  const localityIndex = (numberIndex > 0 ? part.slice(0, numberIndex - 1) : part).search(LOCALITY);
  const starts = [part.search(SPOT), localityIndex, numberIndex, streetStart].filter((start) => start >= 0);
  return starts.length > 0 ? Math.min(...starts) : -1;
}

/** "3 Wall Street clients" counts something. */
const COUNTED_THINGS = /^ [a-z]{4,}s\b/;

/** How English writes the Vietnamese "to 12" and "duong N2". */
const NUMBERED_GROUP = /^(?:group|quarter|road|street) [A-Z]?\d{1,3}[A-Z]?$/i;
const DATE = /\bQ[1-4][ /]20\d\d\b|\b20[0-3]\d-20[0-3]\d\b|^\d\d?\/20[0-3]\d\b/;

function kindOf(part: string, hasSpot: boolean, before: string, after: string): AddressPart['kind'] {
  const words = wordsOf(part);
  if (STREET.test(part) && !/\b(?:an?|the|our) $/.test(before) && !COUNTED_THINGS.test(after)) {
    // "2019 Coronation Street" may be a dated credit, so it needs a contact or a wider place beside it.
    const isDatedCredit = /^20[0-3]\d \D*$/.test(part) && !isBesideContact(before, after);
    // "02 Pho Giam doc" is a number of vacancies.
    return isDatedCredit || (/^\d+ pho /i.test(part) && findPhrase(words, JOBS) === 0) ? 'spot' : 'street';
  }
  if (POSTCODE.test(part)) return 'postcode';
  if (NUMBERED_GROUP.test(part)) return 'spot';
  if (DATE.test(part)) return 'other';
  const ordinary = findPhrase(words, NEVER_PLACES);
  const isLocality = LOCALITY.test(part);
  if (ordinary >= 0) return isLocality && ordinary > 0 && !mentions(part, JOBS) ? 'locality' : 'other';
  const isArea = AREA.test(part);
  if (hasSpot && isArea && /\d/.test(part) && words.length > 3) return 'street';
  if (hasSpot && (!isLocality || SPOT.test(part))) return 'spot';
  if (isLocality) return 'locality';
  if (isArea) return 'area';
  const opensSentence = words.length === 1 && /^ [a-z]/.test(after);
  if (opensSentence && (isAllVietnamese(part) || part.endsWith('ed'))) return 'other';
  if (after.startsWith(',') && HOUSE_NUMBER.test(part)) return 'spot';
  return /\b(?:19|20)\d\d$/.test(part) || !/[A-Z]|^\d{4,6}$/.test(part) ? 'other' : 'name';
}

const UP_TO_POSTCODE = new RegExp(
  String.raw`^.*(?:${POSTCODE.source})(?:-\d{4})?(?= (?!${REGION}$)[A-Z][A-Za-z])`,
);
const UP_TO_STREET_TYPE = new RegExp(
  String.raw`^\d\S* (?:\S+ ){1,3}?${STREET_TYPE}(?: [NSEW]{1,2})?(?= [A-Z])`,
);
const UP_TO_REGION = new RegExp(
  String.raw`^(?:${anyOf(places.DISTRICT_PREFIXES)}\.? ?)?${REGION}(?: City)?(?: ${NOT_A_DATE}\d[\d-]{3,7})?\b`,
);
export const HEADING = new RegExp(
  String.raw` (?=[A-Z])${anyOf(SECTION_HEADINGS, FIELD_LABELS)}\b(?! ${STREET_TYPE}\b|,)`,
);
const YEAR = /\b(?:19[89]|20[0-3])\d ?[-)]/;

/** Removes a neighbouring column's words from `part`: "65 Laurier Ave W Santini LLP, 2015-2018". */
function trimPart(part: string, after: string): string {
  if (!/\d.* /.test(part)) return part;
  const street = matched(UP_TO_STREET_TYPE, part);
  const rest = part.slice(street.length);
  const isJobEntry = street !== '' && (mentions(rest, JOBS) || YEAR.test(rest + matched(/^.*/, after)));
  return isJobEntry ? street : matched(UP_TO_POSTCODE, part) || part;
}

/** In text that lost its line ends, the last part of an address runs on into a heading or a job entry. */
function trimRunOn(part: string, after: string): string {
  const headingIndex = (part + after).search(HEADING);
  const words = headingIndex > 0 ? part.slice(0, headingIndex) : part;
  const region = matched(UP_TO_REGION, words);
  const hasMoreWords = region !== '' && /^ [A-Z\d]\S* \w/.test(words.slice(region.length));
  return hasMoreWords && ![AREA, POSTCODE, LOCALITY].some((pattern) => pattern.test(words)) ? region : words;
}

/** A wrapped sentence may break between a keyword and its name, leaving "duong" at the end of a line. */
const PART_SEPARATOR = new RegExp(String.raw`^(?:\.? ?[,\n-][ \n]?|,? (?=[a-z])${KEYWORD}\n)$`);

/** Runs of parts with only a comma, a dash or a line end between them. */
export function findPartRuns(text: string): AddressPart[][] {
  const runs: AddressPart[][] = [];
  for (const { 0: match, index } of text.matchAll(PART)) {
    const after = textAfter(text, index + match.length, 16);
    const words = trimPart(text.endsWith(', ', index) ? trimRunOn(match, after) : match, after);
    const spot = findSpot(words);
    const start = index + Math.max(spot, 0);
    const end = index + words.length;
    const kind = kindOf(text.slice(start, end), spot >= 0, textBefore(text, start), textAfter(text, end));
    const run = runs.at(-1);
    const gap = text.slice(run?.at(-1)?.end, index);
    if (run && PART_SEPARATOR.test(gap)) run.push({ start, end, kind });
    else runs.push([{ start, end, kind }]);
  }
  return runs;
}
