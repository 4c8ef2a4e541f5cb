import * as people from '../../content/masking/people';
import type { Span } from '../text';
import { endsCell, labelPattern, REACHED_AT, readValue, startsCell } from './layout';
import { hasContact, hasJobTitle, isDated, type Mention, readMention } from './mention';
import {
  couldBeName,
  GIVEN_NAMES,
  hasGivenNames,
  isFamiliarName,
  isFullName,
  isHighlandName,
  isPlace,
  namesOrganisation,
  readName,
  TITLE,
  titleLength,
  TRADE,
} from './nameShape';
import { anyOf, foldedSet, matched, spanAt, textAfter, textBefore } from './patterns';
import { isAllVietnamese, JOBS, mentions, wordsOf } from './vocabulary';

/** Data files join the words of a label, or qualify it: "given_name", "applicant.family". */
const NAME_KEY = String.raw`(?:${anyOf(people.OWN_NAME_LABELS).replace(/ /g, '[ _-]')}|(?:applicant|candidate|person|name)[._](?:given|family|first|middle|last|name)(?:_?[Nn]ame)?)`;
/** A label that ends in "(s)" needs no colon. */
const OWN_LABEL = new RegExp(
  String.raw`${labelPattern(NAME_KEY).source}|\b${anyOf(people.UNAMBIGUOUS_NAME_LABELS)}\(s\) (?=[A-Z])`,
  'g',
);
const NAME_IN_VALUE = /^(?:[^\s,]+, (?=[A-Z]))?[^,(\d]*?(?=,| ?[(\d]| - |(?<=\w\w)\. |$)/;

/** Values of labels such as "Full name", in any case or script. "Company name" is another label. */
export function findLabelledNames(text: string): Span[] {
  return [...text.matchAll(OWN_LABEL)].flatMap(({ 0: label, index }) => {
    const before = textBefore(text, index);
    const isCertain = /^(?!ung vien)\w+[ .](?!\().*:|\(s\) $/i.test(label);
    if (!isCertain && !startsCell(before) && !/[.,;)] $/.test(before)) return [];
    const start = index + label.length + titleLength(textAfter(text, index + label.length));
    const value = matched(NAME_IN_VALUE, readValue(textAfter(text, start)));
    const isWhole = couldBeName(value) || (isCertain && (!/^[A-Z]/.test(value) || wordsOf(value).length < 3));
    if (!isWhole && !label.includes(':')) return [];
    const familyName = matched(/^[A-Z'-]{2,}, (?=[A-Z][a-z])/, value);
    const name = isWhole ? value : familyName + readName(value.slice(familyName.length));
    return name && !namesOrganisation('', value.slice(name.length)) ? [spanAt(start, name)] : [];
  });
}

/** Here `before` is what stands before the cue. */
type CuedMention = Mention & { cue: string };

function isPerson({ name, after }: Mention): boolean {
  const opensJobTitle = mentions(matched(/^ [A-Z][\w ]*/, after), JOBS);
  return couldBeName(name) && !namesOrganisation('', after) && (isFamiliarName(name) || !opensJobTitle);
}

function isLikelyPerson(mention: CuedMention): boolean {
  const { cue, name, after } = mention;
  if (!isPerson(mention)) return false;
  if (isFamiliarName(name) || isHighlandName(name) || GIVEN_NAMES.has(name.toLowerCase())) return true;
  if (/^(?:gap|\w+ la) /i.test(cue) && isAllVietnamese(name) && !/^ [a-z]/.test(after)) return true;
  // One capitalised word may only open a sentence, so it needs a contact right after it or "I'm" before it.
  const isSelfIntroduction = /^i'm /i.test(cue) && /^(?:,| from )/.test(after);
  if (!name.includes(' ')) return /[a-z]/.test(name) && (REACHED_AT.test(after) || isSelfIntroduction);
  const isShapedLikeName =
    !isAllVietnamese(name) || (/:|^(?:hi|hello|dear) /i.test(cue) && hasGivenNames(name));
  const isWholeValue = endsCell(after) || /^(?:[,.!]| and )/.test(after);
  return hasContact(mention) || hasJobTitle(mention) || (isShapedLikeName && isWholeValue);
}

const REPORTING_LINE = /\b(?:hiring|line|reporting|direct|immediate|thesis|academic|your|nguoi|vien) $/i;

/** With no colon, "Manager" ends a job title, and the name after it is an employer: "Store Manager | Ted Baker". */
function followsPersonLabel(mention: CuedMention): boolean {
  const { before, cue } = mention;
  const isJobTitle = !cue.includes(':') && mentions(cue, JOBS) && !REPORTING_LINE.test(before);
  const isEmployer = isJobTitle && !hasContact(mention) && (!startsCell(before) || isDated(mention));
  return !isEmployer && isLikelyPerson(mention);
}

function fillsCell(mention: Mention): boolean {
  return startsCell(mention.before) && endsCell(mention.after) && isPerson(mention);
}

const KIN_TITLES = foldedSet(people.KIN_TITLES);
const FALSE_KIN_TITLE = new RegExp(String.raw`\b${anyOf(people.FALSE_KIN_TITLES)} $`);

/** With a capital, a kin title may open any sentence or sit inside a name, as in Ho Chi Minh. */
function followsKinTitle(mention: CuedMention): boolean {
  const { before, cue, name, after } = mention;
  if (FALSE_KIN_TITLE.test(before.slice(-10) + cue) || isPlace(cue + name)) return false;
  if (isHighlandName(name)) return true;
  if (!isAllVietnamese(name))
    return /^(?:[Oo]ng|[Bb]a|ONG|BA|anh|chi) /.test(cue) && /[a-z] [A-Z]/.test(name) && isPerson(mention);
  if (KIN_TITLES.has(cue.trim())) return true;
  // A degree is usually followed by its subject: "Bac si Nhi khoa", "Thac si Luat".
  const isSubject = !hasGivenNames(name) || (/^ [a-z]/.test(after) && !REACHED_AT.test(after));
  if (/ s[iu] $/i.test(cue) && isSubject && !isFamiliarName(name)) return false;
  const opensValue = /^(?:Anh|Chi|Ong|Thay) /.test(cue) && /[:(] ?$/.test(before);
  const isBackedUp = !/^[A-Z]{2}/.test(cue) && (opensValue || hasContact(mention) || hasJobTitle(mention));
  const isInsideName = /^[A-Z]/.test(cue) && /\b(?!Zalo|Gap|Goi)[A-Z][a-z]+ $/.test(before);
  return (isFamiliarName(name) || isBackedUp) && !isInsideName && !namesOrganisation(before, after);
}

/** "MS Access", "BS Biology" and "Elm Dr Tucson" only look like titles. */
function followsTitle(mention: CuedMention): boolean {
  const { before, cue, name, after } = mention;
  if (/^(?:Dr|Sir)/.test(cue) && namesOrganisation(before, after)) return false;
  if (cue.includes('.') && name.includes(' ') && isAllVietnamese(name) && hasGivenNames(name)) return true;
  return !/^(?:[A-Z]{2} |Th\.?S|BS|KS)/.test(cue) || isFamiliarName(name) || hasContact(mention);
}

function cuePattern(words: string[], ending = String.raw`\s`): RegExp {
  return new RegExp(String.raw`\b${anyOf(words)}${ending}`, 'g');
}

const CUES: [RegExp, (mention: CuedMention) => boolean][] = [
  [new RegExp(String.raw`\b(?:${TITLE})+`, 'g'), followsTitle],
  [cuePattern([...people.KIN_TITLES, ...people.DOUBTFUL_KIN_TITLES], ' '), followsKinTitle],
  [cuePattern(people.INTRODUCTIONS), isPerson],
  [/\/s\/ /g, isPerson],
  [
    cuePattern(people.PERSON_CUES),
    (mention) => !TRADE.test(mention.before + mention.cue) && isLikelyPerson(mention),
  ],
  [labelPattern(anyOf(people.PERSON_LABELS)), followsPersonLabel],
  [
    cuePattern(people.DOUBTFUL_TITLES, ' '),
    (mention) => isPerson(mention) && isFullName(mention.name) && !/[A-Z]\w* $/.test(mention.before),
  ],
  [
    /(?:\b(?:[Mm]y|[Oo]ur|[Hh]is|[Hh]er)(?: old| former| late| elder| younger)? |\()(?:son|daughter|wife|husband|mum|mother|dad|father|sister|brother|aunt|uncle|cousin|niece|nephew|neighbou?r|boss),? /g,
    isPerson,
  ],
  [cuePattern(people.UNAMBIGUOUS_NAME_LABELS, String.raw`(?:\(s\))? `), isPerson],
  [/\b(?:I|Toi), /g, (mention) => isPerson(mention) && mention.after.startsWith(',')],
  [
    cuePattern(people.SIGN_OFFS, String.raw`(?:[,.!:)]\s|\n)(?:\([^()\n]{1,40}\)\n){0,2}`),
    (mention) => isPerson(mention) && !/^ [A-Za-z]/.test(mention.after),
  ],
  // A PDF table leaves one space between a label and its value.
  [
    cuePattern(people.OWN_NAME_LABELS, ' '),
    (mention) => fillsCell(mention) && /name|\w ten/i.test(mention.cue),
  ],
  [/\b(?:FIRST|MIDDLE|LAST) (?!AID|CLASS|EAST|MILE)/g, fillsCell],
  [cuePattern(people.FORM_LABELS, ' '), (mention) => fillsCell(mention) && mention.name.includes(' ')],
];

/** Names that a title, a label or a turn of phrase announces. */
export function findAnnouncedNames(text: string): Span[] {
  return CUES.flatMap(([pattern, accepts]) =>
    Array.from(text.matchAll(pattern), ({ 0: cue, index }) =>
      Object.assign(readMention(text, index + cue.length), { cue, before: textBefore(text, index) }),
    ).filter((mention) => mention.name && accepts(mention)),
  );
}
