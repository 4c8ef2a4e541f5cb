import type { Span } from '../text';
import type { EmailOwnerTest } from './emailOwner';
import { CONTACT, REACHED_AT, startsCell } from './layout';
import { isDated, readMention } from './mention';
import { findNameFields, type NameField } from './nameFields';
import {
  couldBeName,
  GIVEN_NAMES,
  hasGivenNames,
  isClosedUpHeading,
  isClosedUpName,
  isFamiliarName,
  readName,
} from './nameShape';
import { MARKS, matched } from './patterns';
import { isAllVietnamese, JOBS, mentions, REFEREE_SECTIONS, wordsOf } from './vocabulary';

const TOP_LINES = 8;
const CONTACT_NEXT = new RegExp(String.raw`^[\s|,:(<☎-]{0,4}(?:[A-Za-z -]{1,14}[:.]\s?)?${CONTACT}`);
const CONTACT_IN_BLOCK = new RegExp(String.raw`^(?:.*\n){0,3}.*${CONTACT}`);
const CONTACT_IN_LINE = new RegExp(`^.*${CONTACT}`);
const AFTER_PHONE = new RegExp(String.raw`${MARKS.PHONE} ?(?:\(|- )$`);
const DATE_RANGE = /\b(?:19|20)\d\d ?(?:-|to|den) ?(?:(?:\w{1,9}[ /])?(?:19|20)\d\d|now|present|nay)\b/i;
const PAGE_FURNITURE = /^[ |,/-]{1,3}(?:cv|resume|curriculum vitae|(?:page|trang|p\.) ?\d+)\b/i;

/** Two or more capitalised words. Vietnamese ones with no known name among them are some other phrase. */
function isFullName(name: string): boolean {
  return /^[A-Z].*\s/.test(name) && (!isAllVietnamese(name) || isFamiliarName(name) || hasGivenNames(name));
}

function precedesJob({ after }: NameField): boolean {
  return mentions(matched(/^\W*[\w &'-]*/, after), JOBS);
}

/** A referee or a recruiter: a name, then a job title or contacts. After a job title comes the employer. */
function isContactPerson(field: NameField): boolean {
  const { name, before, after, section, line } = field;
  if (AFTER_PHONE.test(before) && /^[A-Z][a-z]/.test(name)) {
    return (
      after.startsWith(')') ||
      isFamiliarName(name) ||
      isAllVietnamese(name) ||
      GIVEN_NAMES.has(name.toLowerCase())
    );
  }
  if (startsCell(before) && CONTACT_NEXT.test(after) && isFamiliarName(name) && hasGivenNames(name))
    return true;
  if ((section !== 'referees' && !CONTACT_IN_BLOCK.test(after)) || !isFullName(name)) return false;
  if (section !== 'referees' && isInJobEntry(field) && !CONTACT_IN_LINE.test(after)) return false;
  const separator = matched(/\b\W*$/, before);
  const previous =
    before
      .slice(0, before.length - separator.length)
      .split(/[^\w &'-]/)
      .at(-1) ?? '';
  const followsJob = mentions(previous, JOBS) && /^[\s|,]*$/.test(separator);
  const hasDetails = precedesJob(field) || CONTACT_NEXT.test(after);
  if (isFamiliarName(name)) return (!followsJob && !separator.includes(';')) || hasDetails;
  if (followsJob) return false;
  if (line > 0 && REACHED_AT.test(matched(/^.*/, after))) return true;
  if (!startsCell(before) && !separator.includes(':')) return false;
  if (section === 'referees') return hasDetails || mentions(previous, REFEREE_SECTIONS);
  return line > 0 && precedesJob(field) && !isDated(field);
}

/** What stands right after a person, with no contact between, is where they work. */
function isNotEmployer({ name, before, start }: NameField, index: number, people: NameField[]): boolean {
  const gap = start - (people[index - 1]?.end ?? -Infinity);
  return gap < 0 || gap > 3 || /[\t|] ?$/.test(before) || isFamiliarName(name);
}

function isInFooter({ name, before, after }: NameField): boolean {
  return (
    (PAGE_FURNITURE.test(after) ||
      /\b(?:cv|resume|vitae|(?:page|trang) \d(?:(?: of |\/)\d)?)[ |:-]{1,3}$/i.test(before)) &&
    isFullName(name)
  );
}

/** Whoever signs a job ad, or is named after their job: "Headteacher: Rhodri Vaughan". */
function isSignature(field: NameField): boolean {
  const { name, before, after, line } = field;
  if (line < 2 || !isFullName(name)) return false;
  const label = matched(/\n[\w ]{1,30}: $/, before);
  if (
    mentions(
      label
        .replace(/ of .*/, ': ')
        .split(' ')
        .slice(-2)
        .join(' '),
      JOBS,
    ) ||
    /\b(?:nguoi|gui)\b/i.test(label)
  )
    return true;
  if (line < 3 || !startsCell(before)) return false;
  const linesLeft = after.split('\n').length - 2;
  if (after === '\n' && isFamiliarName(name) && wordsOf(name).length > 2 && hasGivenNames(name)) return true;
  return (
    precedesJob(field) && !isDated(field) && (isFamiliarName(name) || (linesLeft < 3 && after.endsWith('\n')))
  );
}

/** A Vietnamese letter ends with the signer's post in capitals, then their name. */
function isBelowSignerPost({ name, before, after }: NameField): boolean {
  if (after !== '\n' || !name.includes(' ')) return false;
  return isAllVietnamese(name) && mentions(matched(/\n[A-Z. ]+\n$/, before), JOBS);
}

/** "ring me (Dorota) on [PHONE]" */
function isInBracketsBeforeContact({ name, before, after }: NameField): boolean {
  const isName = GIVEN_NAMES.has(name.toLowerCase()) || hasGivenNames(name) || /\bme \($/.test(before);
  return (
    isName &&
    /\b[a-z]+ \($/.test(before) &&
    after.startsWith(')') &&
    REACHED_AT.test(matched(/^.*/, after.slice(1)))
  );
}

/** One word or lower case at the very top, as a design or letter spacing leaves a name. */
function isBanner({ name, after, line, section }: NameField): boolean {
  const standsAlone =
    line < 2 && (section === 'top' || !/[a-z]/.test(name)) && /^(?:[\n\t]| [|-])/.test(after);
  return standsAlone && name.length > 4 && !isAllVietnamese(name) && !isClosedUpHeading(name);
}

/** A name in the same column and line as a date range is an employer, even before any section heading. */
function isInJobEntry({ before, after, line }: NameField): boolean {
  return line > 1 && DATE_RANGE.test(`${matched(/[^\t\n]*$/, before)} ${matched(/^[^\t\n]*/, after)}`);
}

/** A CV's own name is near the top, unless a sidebar came out first. The surest guess comes first. */
function findOwner(fields: NameField[], isKnown: boolean): NameField | undefined {
  const top = fields.filter(
    (field) => field.line < (field.section === 'top' ? TOP_LINES : 2) && !isInJobEntry(field),
  );
  const first = top.find(
    ({ name, line }) => isFamiliarName(name) || (line === 0 && !isKnown && isFullName(name)),
  );
  if (first || isKnown) return first;
  const headlines = fields.filter(
    ({ name, before, section }) => before.endsWith('\n') && section !== 'referees' && isFullName(name),
  );
  return (
    top.find(({ name, section }) => section === 'top' && isFullName(name)) ??
    top.find(isBanner) ??
    headlines.find((field) => isFamiliarName(field.name) && !isDated(field)) ??
    headlines.find((field) => precedesJob(field) && !isDated(field)) ??
    headlines.find(
      (field) => field.after.startsWith('\n') && (isFamiliarName(field.name) || precedesJob(field)),
    )
  );
}

/** The name at the start of `text`, ending where upper case changes to another column's mixed case. */
function readLeadingName(text: string): string {
  return readName(matched(/^[A-Z][A-Z' -]+(?= [A-Z][a-z])/, text) || text);
}

/** A name wrapped beside another column: "PHAM TRUNG Tel: …" above "KIEN Email: …". */
function findWrappedOwner(text: string, ownsEmail: EmailOwnerTest): Span[] {
  const lineStarts = [...text.matchAll(/.+/g)].slice(0, 3);
  const rows = lineStarts.map(({ index }) => readMention(text, index, readLeadingName));
  return rows.flatMap((first, index) => {
    const second = rows[index + 1];
    if (!second || !first.name || !couldBeName(second.name) || /^(?::| [a-z])/.test(second.after)) return [];
    const name = `${first.name} ${second.name}`;
    const isOneName = isAllVietnamese(name)
      ? isFamiliarName(name) && hasGivenNames(second.name)
      : name.split(' ').length === 2 && (isFamiliarName(name) || ownsEmail(name));
    const hasSameCase = /[a-z]/.test(first.name) === /[a-z]/.test(second.name);
    return isOneName && hasSameCase && !first.after.startsWith('\n') ? [first, second] : [];
  });
}

interface LayoutClues {
  isCv: boolean;
  isOwnerKnown: boolean;
  ownsEmail: EmailOwnerTest;
}

/** Names that are told by where they stand. */
export function findNamesByLayout(text: string, { isCv, isOwnerKnown, ownsEmail }: LayoutClues): Span[] {
  const fields = findNameFields(text);
  const certain = fields.filter(({ name }) => ownsEmail(name) || isClosedUpName(name));
  const isKnown = isOwnerKnown || certain.some(({ section }) => section !== 'referees');
  const owner = isCv ? findOwner(fields, isKnown) : undefined;
  return [
    ...certain,
    ...(owner ? [owner] : []),
    ...(isCv ? findWrappedOwner(text, ownsEmail) : []),
    ...fields.filter(isCv ? isInFooter : isSignature),
    ...fields.filter((field) => isBelowSignerPost(field) || isInBracketsBeforeContact(field)),
    ...fields.filter(isContactPerson).filter(isNotEmployer),
  ];
}
