import type { Span } from '../text';
import type { EmailOwnerTest } from './emailOwner';
import { CONTACT, REACHED_AT, startsCell } from './layout';
import { isDated, isInJobEntry, precedesJob, readMention } from './mention';
import type { NameField } from './nameFields';
import {
  couldBeName,
  GIVEN_NAMES,
  hasGivenNames,
  isClosedUpName,
  isFamiliarName,
  isFullName,
} from './nameShape';
import { MARKS, matched } from './patterns';
import { isAllVietnamese, JOBS, mentions, wordsOf } from './vocabulary';

const CONTACT_NEXT = new RegExp(`^[\\s|,:(<☎-]{0,4}(?:[A-Za-z -]{1,14}[:.]\\s?)?${CONTACT}`);
const CONTACT_IN_BLOCK = new RegExp(String.raw`^(?:.*\n){0,3}.*${CONTACT}`);
const CONTACT_IN_LINE = new RegExp(`^.*${CONTACT}`);
const AFTER_PHONE = new RegExp(String.raw`${MARKS.PHONE} ?(?:\(|- )$`);
const FOOTER_BEFORE = /\b(?:cv|resume|vitae|(?:page|trang) \d(?:(?: of |\/)\d)?)[ |:-]{1,3}$/i;
const FOOTER_AFTER = /^[ |,/-]{1,3}(?:cv|resume|curriculum vitae|(?:page|trang|p\.) ?\d+)\b/i;

/** A referee or a recruiter: a name, then a job title or contacts. After a job title comes the employer. */
function isContactPerson(field: NameField): boolean {
  const { name, before, after, section, line } = field;
  if (AFTER_PHONE.test(before) && /^[A-Z][a-z]/.test(name)) {
    return after.startsWith(')') || isAllVietnamese(name) || GIVEN_NAMES.has(wordsOf(name)[0] ?? '');
  }
  if ((section !== 'referees' && !CONTACT_IN_BLOCK.test(after)) || !isFullName(name)) return false;
  if (section !== 'referees' && line > 1 && isInJobEntry(field) && !CONTACT_IN_LINE.test(after)) return false;
  const separator = matched(/\b\W*$/, before);
  const previous = matched(/(?<![\w &'-])[\w &'-]*$/, before.slice(0, before.length - separator.length));
  const followsJob = mentions(previous, JOBS) && /^[\s|,]*$/.test(separator);
  const hasDetails = precedesJob(field) || CONTACT_NEXT.test(after);
  if (isFamiliarName(name)) return (!followsJob && !separator.includes(';')) || hasDetails;
  if (followsJob) return false;
  if (line > 0 && REACHED_AT.test(matched(/^.*/, after))) return true;
  if (!startsCell(before) && !separator.includes(':')) return false;
  if (section === 'referees') return hasDetails;
  return line > 0 && precedesJob(field) && !isDated(field);
}

/** What stands right after a person, with no contact between, is where they work. */
function isNotEmployer({ name, before, start }: NameField, index: number, people: NameField[]): boolean {
  const gap = start - (people[index - 1]?.end ?? -Infinity);
  return gap < 0 || gap > 3 || /[\t|] ?$/.test(before) || isFamiliarName(name);
}

function isInFooter({ name, before, after }: NameField): boolean {
  return (FOOTER_AFTER.test(after) || FOOTER_BEFORE.test(before)) && isFullName(name);
}

/** Whoever signs a job ad, or is named after their job: "Headteacher: Rhodri Vaughan". */
function isSignature(field: NameField): boolean {
  const { name, before, after, line } = field;
  if (line < 2 || !isFullName(name)) return false;
  // A Vietnamese letter ends with the signer's post in capitals, then their name.
  if (after === '\n' && mentions(matched(/\n[A-Z. ]+\n$/, before), JOBS)) return true;
  const label = matched(/\n([\w ]{1,30}): $/, before);
  const jobTitle = matched(/\w+(?= of |$)/, label);
  if (mentions(jobTitle, JOBS) || /\b(?:nguoi|gui)\b/i.test(label)) return true;
  const isAtEnd = after.endsWith('\n') && after.split('\n').length < 5;
  return (
    line > 2 &&
    startsCell(before) &&
    precedesJob(field) &&
    !isDated(field) &&
    (isFamiliarName(name) || isAtEnd)
  );
}

/** Names that are told by where they stand. */
export function findNamesByLayout(fields: NameField[], isCv: boolean, ownsEmail: EmailOwnerTest): Span[] {
  return [
    ...fields.filter(({ name }) => ownsEmail(name) || isClosedUpName(name)),
    ...fields.filter(isCv ? isInFooter : isSignature),
    ...fields.filter(isContactPerson).filter(isNotEmployer),
  ];
}

/** A name wrapped beside another column: "PHAM TRUNG Tel: …" above "KIEN Email: …". */
export function findWrappedOwner(text: string, ownsEmail: EmailOwnerTest): Span[] {
  const rows = [...text.matchAll(/.+/g)].slice(0, 3).map(({ index }) => readMention(text, index));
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
