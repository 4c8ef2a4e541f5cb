import * as people from '../../content/masking/people';
import { REGIONS } from '../../content/masking/places';
import { LANDMARKS, ORGANISATION_LABELS, TRADES } from '../../content/masking/vocabulary';
import { anyOf, foldedSet, matched } from './patterns';
import {
  findPhrase,
  isAllVietnamese,
  isVietnamese,
  JOBS,
  mentions,
  ORDINARY,
  ORGANISATION_PREFIXES,
  ORGANISATION_SUFFIXES,
  wordsOf,
} from './vocabulary';

export const COMMON_FAMILY_NAMES = foldedSet(people.COMMON_FAMILY_NAMES);
export const GIVEN_NAMES = foldedSet(people.GIVEN_NAMES);
export const FAMILY_NAMES = foldedSet(people.COMMON_FAMILY_NAMES, people.OTHER_FAMILY_NAMES);
const VIETNAMESE_GIVEN_NAMES = foldedSet(people.VIETNAMESE_GIVEN_NAMES);
const HIGHLAND_NAMES = foldedSet(people.HIGHLAND_NAMES);
const WORDS_BEFORE_THI = foldedSet(people.WORDS_BEFORE_THI);
const OCCUPATIONAL_SURNAMES = foldedSet(people.OCCUPATIONAL_SURNAMES);
const PLACES = foldedSet(REGIONS);

export const TITLE = String.raw`${anyOf(people.TITLES)}(?:\. ?| )`;
const TITLES = new RegExp(
  String.raw`^(?:${TITLE}|(?:Ong|Ba|Thay|Co|Chi|anh|chi|ong|ba|thay|co|chu|bac|be) (?=[A-Z]))*`,
);
const WORD = String.raw`(?:(?:[A-Z]\.){1,3}(?![A-Za-z])|(?:M[AaDd]|St|Ng|T[hr])\.(?= [A-Z])|(?:d'|al-|el-)?[A-Z](?:(?:-|'(?!s\b))?[A-Za-z]){0,40}\b)`;
const CAPITALISED = new RegExp(
  String.raw`^${WORD}(?: (?:(?:${people.NAME_PARTICLES.join('|')})[ \n]){0,2}(?:"[A-Z][a-z]+" )?${WORD}){0,7}`,
);
/** A name in upper case ends where mixed case starts: "JANE DOE Forklift Operator". */
const UPPER_CASE_RUN = /^(?!(?:VAN|VON|DE|DI|AL) )[A-Z'-]{2,} [A-Z. '-]{3,}(?= [A-Z][a-z])/;
const ABSTRACT_NOUN =
  /.{3}(?:tions?|sions?|ments?|ships?|ity|ics|ology|(?<!q[uv]|chr)ist|ness|ical|ives?|ance|holders|'ll|'re)$/;
const PLACE_ENDING =
  / (?:street|road|avenue|farm|cottage|building|towers?|estate|village|city|county|valley)$/i;
const LONGEST_NAME = 5;
const MAX_LOOKAHEAD_LENGTH = 20;

export function titleLength(text: string): number {
  return TITLES.exec(text)?.[0].length ?? 0;
}

/** Without accents, names spell everyday words: Thu Ngân is a cashier, and Lê Tấn a receptionist. */
function isVietnameseName(words: string[]): boolean {
  const [family = '', ...given] = words;
  if (words.length > LONGEST_NAME || !FAMILY_NAMES.has(family) || !given.every(isVietnamese)) return false;
  const ordinary = findPhrase(words, ORDINARY);
  if (ordinary === 0)
    return given.length === 2 && hasGivenNames(words.join(' ')) && findPhrase(given, ORDINARY) < 0;
  return ordinary < 0 || words.length < LONGEST_NAME || COMMON_FAMILY_NAMES.has(family);
}

function hasOccupationalSurname(words: string[]): boolean {
  return words.length === 2 && GIVEN_NAMES.has(words[0] ?? '') && OCCUPATIONAL_SURNAMES.has(words[1] ?? '');
}

/** The capitalised words that open the text, up to the first that is known to be no name. */
export function readName(text: string): string {
  const capitalised = CAPITALISED.exec(text)?.[0];
  if (!capitalised) return '';
  // Among Vietnamese words, "la" and "de" belong to the sentence.
  const run =
    matched(UPPER_CASE_RUN, capitalised) ||
    (isAllVietnamese(capitalised) ? capitalised.replace(/ [a-z][^]*/, '') : capitalised);
  const pieces = run.split(' ');
  const endsClause = !/^ [a-z]/.test(text.slice(run.length));
  // An everyday phrase may start with the last capital and go on in lower case.
  const words = text
    .slice(0, run.length + MAX_LOOKAHEAD_LENGTH)
    .toLowerCase()
    .split(/[^a-z]? |[^a-z.'-]/, pieces.length + (endsClause ? 0 : 2));
  const isComplete =
    endsClause || (hasGivenNames(run) && findPhrase(words.slice(pieces.length - 1), JOBS) !== 0);
  const runWords = wordsOf(run);
  if ((isComplete && isVietnameseName(runWords)) || hasOccupationalSurname(runWords)) return run;
  const stop = findPhrase(words, ORDINARY);
  return stop < 0 ? run : pieces.slice(0, stop).join(' ');
}

export function isPlace(name: string): boolean {
  return PLACES.has(wordsOf(name).join(' '));
}

/** Nothing says that these words are not a name. */
export function couldBeName(name: string): boolean {
  const words = wordsOf(name);
  if (
    words.length === 0 ||
    words.length > LONGEST_NAME + 2 ||
    PLACES.has(words.join(' ')) ||
    PLACE_ENDING.test(name)
  )
    return false;
  if (isVietnameseName(words) || hasOccupationalSurname(words)) return true;
  if (findPhrase(words, ORDINARY) >= 0 || words.every((word) => word.length < 2)) return false;
  return !words.slice(GIVEN_NAMES.has(words[0] ?? '') ? 2 : 0).some((word) => ABSTRACT_NOUN.test(word));
}

/** "H'Hen Nie", "Y Bham Eban", "K'Breu". */
export function isHighlandName(name: string): boolean {
  return /\b[HK]'[A-Z]|(?:^| )Y [A-Z]\w*[lr]\b/.test(name) || mentions(name, HIGHLAND_NAMES);
}

/** Two or more words that include a well-known family or given name where one belongs. */
export function isFamiliarName(name: string): boolean {
  const words = wordsOf(name);
  const [first = '', last = ''] = [words[0], words.at(-1)];
  const hasKnownWord =
    isVietnameseName(words) ||
    isHighlandName(name) ||
    (GIVEN_NAMES.has(first) &&
      (words.length === 2 || !isAllVietnamese(name) || COMMON_FAMILY_NAMES.has(last))) ||
    (COMMON_FAMILY_NAMES.has(first) && words.slice(1).some(isVietnamese)) ||
    COMMON_FAMILY_NAMES.has(last);
  return words.length > 1 && hasKnownWord && couldBeName(name);
}

const PERSONAL_FORM = new RegExp(
  [
    String.raw`[a-z] (?:von|van|bint?[ie]?|dos|[A-Z]\.) `,
    String.raw`[a-z] (?:[A-Z][a-z]{2,}-|O'|Mc)[A-Z][a-z]{2,}$`,
    String.raw` [A-Z][a-z]{2,}(?:sk[aiy]|wicz|enko|escu|[eo]vic|[eo]va?|sson|dottir|q[uv]ist|poulos|ez)$`,
  ].join('|'),
);

/** A particle, a middle initial, a double-barrelled family name or an ending that family names have. */
export function hasPersonalForm(name: string): boolean {
  return PERSONAL_FORM.test(name);
}

/** A Vietnamese name whose family name is rare or left out. */
export function hasGivenNames(name: string): boolean {
  const words = wordsOf(name);
  if (words.length > 2 && words[1] === 'thi' && !WORDS_BEFORE_THI.has(words[0] ?? '')) return true;
  return words.slice(words.length > 2 ? 1 : 0).every((word) => VIETNAMESE_GIVEN_NAMES.has(word));
}

/** Two or more capitalised words. Vietnamese ones with no known name among them are some other phrase. */
export function isFullName(name: string): boolean {
  return /^[A-Z].*\s/.test(name) && (!isAllVietnamese(name) || isFamiliarName(name) || hasGivenNames(name));
}

const LANDMARK = new RegExp(String.raw`\b${anyOf(LANDMARKS)} $`);
const ORGANISATION_LABEL = new RegExp(
  String.raw`\b${anyOf(ORGANISATION_LABELS)}(?: name)?(?:: |:?\t| \| )$`,
  'i',
);
const PARTNERSHIP = /^ (?:& (?![A-Z][a-z]+,? [A-Z]\.)|Co\b|(?:va|VA) C(?:ong s|ONG S))/;
export const TRADE = new RegExp(String.raw`\b(?=[A-Z])${anyOf(TRADES)} $`);

const MAX_CLAUSE_LENGTH = 40;
const CLAUSE_BOUNDARY =
  /[^A-Za-z&. ]|(?<!St)\.| (?:voi|gap|la|boi|hoac|gui|lien he|xac nhan|gioi thieu|tham khao|tham chieu)(?= )/i;

/** Without accents, the last syllable of a role can read as a landmark: "ung vien", "bep truong". */
function endsWithRole(clause: string): boolean {
  const words = wordsOf(clause);
  return words.length > 1 && [-2, -3].some((start) => ORDINARY.has(words.slice(start).join(' ')));
}

/** Employers, schools and streets bear people's names: "Dai hoc Ton Duc Thang", "Harold Finch & Partners". */
export function namesOrganisation(before: string, after: string): boolean {
  const line = before.slice(Math.max(before.lastIndexOf('\n') + 1, before.length - MAX_CLAUSE_LENGTH));
  const clause = line.split(CLAUSE_BOUNDARY).at(-1) ?? '';
  const rest = /^(?:,? (?:Inc|Ltd|LL[CP])\b|(?:'s)?(?: [A-Z][\w']*){0,3})/.exec(after)?.[0] ?? '';
  return (
    PARTNERSHIP.test(after) ||
    clause.endsWith('& ') ||
    (LANDMARK.test(clause) && !endsWithRole(clause)) ||
    ORGANISATION_LABEL.test(line) ||
    ((/\b[Tt]ruong \w/.test(clause) || TRADE.test(clause)) && !mentions(clause, JOBS)) ||
    mentions(clause, ORGANISATION_PREFIXES) ||
    (mentions(rest, ORGANISATION_SUFFIXES) && !mentions(rest, JOBS))
  );
}

/** The ways a name is run together in an e-mail address or a link: "janedoe", "jdoe", "annv". */
export function handlesOf(name: string): string[] {
  const words = wordsOf(name.replace(/'/g, ''));
  const initials = words.map((word) => word.charAt(0));
  const pairs = words.flatMap((word, index) =>
    words.flatMap((other, at) => (at === index ? [] : [word + other, word + other[0], other[0] + word])),
  );
  const [lead, last] = [initials.slice(0, -1).join(''), words.at(-1) ?? ''];
  const rotations = words.map((_, index) => [...words.slice(index), ...words.slice(0, index)].join(''));
  return [...rotations, lead + last, last + lead, ...pairs].filter((handle) => handle.length > 3);
}

const CLOSED_UP_WORDS = [...ORDINARY]
  .map((word) => word.replace(/ /g, ''))
  .filter(({ length }) => length > 4);

const CLOSED_UP_NAME = new RegExp(
  `^${anyOf(people.COMMON_FAMILY_NAMES)}${anyOf(people.VIETNAMESE_GIVEN_NAMES)}{2,4}$`,
);

/** Letter spacing leaves no gaps between words: "TRANDUCTHIEN". */
export function isClosedUpName(text: string): boolean {
  return CLOSED_UP_NAME.test(text);
}

/** With no gaps, a heading is told by the words inside it. */
export function isClosedUpHeading(text: string): boolean {
  const letters = text.toLowerCase();
  return !/\s/.test(text) && !isClosedUpName(text) && CLOSED_UP_WORDS.some((word) => letters.includes(word));
}
