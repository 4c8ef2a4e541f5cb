import type { Span } from '../text';
import type { EmailOwnerTest } from './emailOwner';
import { REACHED_AT } from './layout';
import { hasContact, hasJobTitle, isDated, isInJobEntry, type Mention } from './mention';
import { readLeadWord } from './nameCandidates';
import {
  COMMON_FAMILY_NAMES,
  FAMILY_NAMES,
  hasGivenNames,
  hasPersonalForm,
  isFamiliarName,
  isFullName,
} from './nameShape';
import { MARKS, matched } from './patterns';
import { isAllVietnamese, JOBS, mentions, wordsOf } from './vocabulary';

/** Job words that also describe firms and things. */
const LOOSE_JOB_WORD =
  /\b(?:lead|leader|head|senior|junior|staff|partner|specialist|producer|developer|operator)\b/;
/** An age, a year of birth, a nickname or pronouns after a name. */
const PERSONAL_DETAIL =
  /^(?:, | \(| - )(?:\d\d (?:years old|tuoi)|aged? \d|born |sinh (?:nam|ngay)|nee |goes by|M(?:rs?|s)\.?\)|s?he\/|they\/)/;
const VIETNAMESE_CUE_AFTER = /^ (?:ben [A-Z]|day\b|xin (?:chao|gui)|se (?:goi|lien he|phong van))/;
const SUBJECT_VERB =
  /^ (?:will|can|would|was|has been|[a-z]{3,}ed|(?:run|lead|head|manage|look|own|handle|take|say|live|work)s) /;
const OFFER_OF_CONTACT = /^(?: [(<]| can| will| may| would| is happy|, who )/;
const CONTACT_THEN_BRACKET = new RegExp(String.raw`[${MARKS.EMAIL}${MARKS.PHONE}] ?\($`);

/** "[EMAIL] (Signe Dahl)", "or Signe Dahl on [PHONE]", "Signe Dahl, Project Director, [PHONE]" */
function isOfferedAsContact(mention: Mention, lead: string): boolean {
  const { name, before, after } = mention;
  if (CONTACT_THEN_BRACKET.test(before)) return /^[),]/.test(after) && !isAllVietnamese(name);
  if (!hasContact(mention) || (/^[A-Z]\w* $/.test(lead) && !after.startsWith(', who '))) return false;
  if (OFFER_OF_CONTACT.test(after)) return true;
  if (isAllVietnamese(name) || /[,|] $/.test(before)) return false;
  const opensClause = /[.?!:] $/.test(before) && !after.slice(0, 16).includes(MARKS.ADDRESS);
  return (
    (REACHED_AT.test(after) && (opensClause || /^,? (?:on|via)\s/.test(after))) ||
    (hasJobTitle(mention) && !isDated(mention))
  );
}

const QUOTATION_BEFORE = /"\s?-{1,2} ?$/;
const PERSONAL_VERB =
  /\b(?:(?:work|train|stud|apprentic|serv)\w* under|(?:interview|meeting|word|conversation|call)s?(?: is| will be)? with|work(?: closely)? with|(?:cover\w*|deputis\w+) for|(?:assistant|PA|EA|secretary) to) $/i;

/** "tong giam doc Chen Guoliang", "recruiter Signe Dahl", "Foreman Luc Thibodeau will vouch" */
function followsJobTitle({ name, before, after }: Mention): boolean {
  const words = wordsOf(matched(/[A-Za-z ]{2,30} $/, before.slice(-32)));
  const title = [-1, -2, -3].map((start) => words.slice(start).join(' ')).find((ending) => JOBS.has(ending));
  if (!title || LOOSE_JOB_WORD.test(title) || /^ [A-Z]/.test(after)) return false;
  if (REACHED_AT.test(after) && !after.startsWith('\n')) return /[a-z]/.test(name) || isFullName(name);
  const isInSentence = before.endsWith(` ${title} `);
  if (!isAllVietnamese(title)) return isInSentence || SUBJECT_VERB.test(after);
  return (
    FAMILY_NAMES.has(wordsOf(name)[0] ?? '') &&
    (!isAllVietnamese(name) || (isInSentence && wordsOf(name).length > 2))
  );
}

/** Wording that only a person fits, so it is enough even for a name that no list knows. */
function isSurelyPerson(mention: Mention, lead: string): boolean {
  const { name, before, after } = mention;
  const isIntroduced = /^(?:to|with|or|and|is|by|under|cho)\s/.test(lead) || QUOTATION_BEFORE.test(before);
  if (isIntroduced && (REACHED_AT.test(after) || hasJobTitle(mention))) return true;
  return (
    PERSONAL_DETAIL.test(after) ||
    (/^ (?:and I |wrote:|da viet:)/.test(after) && !/^[a-z]/.test(lead)) ||
    followsJobTitle(mention) ||
    isOfferedAsContact(mention, lead) ||
    (PERSONAL_VERB.test(before) && !isAllVietnamese(name) && !/^ (?:\d|[a-z]{4,}s\b)/.test(after)) ||
    (hasJobTitle(mention) && /^, [^,\n]{3,40}, [a-z]/.test(after)) || // "Signe Dahl, Head of Talent, will"
    mentions(matched(/\b(?:my|y?our|his|her|their) [\w -]+, $/i, before), JOBS) // "our Head of Talent, Signe Dahl"
  );
}

function isFullVietnameseName(mention: Mention): boolean {
  const { name } = mention;
  const [family = '', middle = '', given] = wordsOf(name);
  if (given === undefined || !isAllVietnamese(name)) return false;
  if (middle === 'thi' || middle === 'van') return true;
  if (COMMON_FAMILY_NAMES.has(family)) return wordsOf(name).slice(1).some(hasGivenNames);
  return hasGivenNames(name) && /[a-z]/.test(name) && !isDated(mention);
}

/** A capital opens a business's name inside a sentence, "lam o Gom Le Minh Long", or on a line with a year. */
function isEmployerEntry(mention: Mention): boolean {
  const { before, after } = mention;
  const [, opening = '', trade = ''] =
    /(\n[\d\s/.:-]*|(?:[a-z,:]| [|-]) )([A-Z][a-z]*(?: [a-z]+){1,2}) $/.exec(before) ?? [];
  if (!trade || mentions(trade, JOBS)) return false;
  if (opening.startsWith('\n')) return /\b20\d\d\b/.test(opening + matched(/^[\d (,/.|-]*/, after));
  return isAllVietnamese(trade) && !/ (?:la|ten|cho|voi|cua|vien|gap)$/.test(trade) && !hasContact(mention);
}

const EMPLOYER_LEAD =
  /^(?:at|to|for|from|in|on|as|an?|and|or|like|join\w*|includ\w+|us\w+|mostly|left|via|near)\b/;

/** The subject of a verb, or the object of a word that does not introduce employers and products. */
function isInPersonPosition(mention: Mention, lead: string): boolean {
  const { name, after } = mention;
  if (isAllVietnamese(name) || wordsOf(name).length > 3 || !/[a-z]/.test(name)) return false;
  return /^[a-z]+ $/.test(lead)
    ? !EMPLOYER_LEAD.test(lead) && !isDated(mention)
    : lead === '' && SUBJECT_VERB.test(after);
}

/** Wording that an employer fits too, so the name itself must be a familiar one. */
function isProbablyPerson(mention: Mention, lead: string): boolean {
  const { name, after } = mention;
  if (/^\w+ Thi [A-Z]/.test(name) && hasGivenNames(name) && !isEmployerEntry(mention)) return true;
  if (hasGivenNames(name) && VIETNAMESE_CUE_AFTER.test(after) && !/^[a-z]+ $/.test(lead)) return true;
  if (!isFamiliarName(name) && (!hasPersonalForm(name) || isDated(mention))) return false;
  return (
    (isFullVietnameseName(mention) && !isEmployerEntry(mention)) ||
    (hasJobTitle(mention) && !isDated(mention) && after.startsWith(' (')) ||
    /^, (?:who|y?our|my|his|her) /.test(after) ||
    isInPersonPosition(mention, lead) ||
    (hasContact(mention) && !/^[A-Z]/.test(lead) && !isInJobEntry(mention)) ||
    (/^(?:with|under|by|cung|boi) /.test(lead) && !/^ [a-z]{4,}s\b/.test(after))
  );
}

/** Full names inside a sentence, with nothing to announce them. */
export function findNamesInProse(candidates: Mention[], ownsEmail: EmailOwnerTest): Span[] {
  return candidates.filter((mention) => {
    const lead = readLeadWord(mention);
    const isWorkplace = /^(?:at|tai) /i.test(lead);
    if (ownsEmail(mention.name)) return !isWorkplace || isFamiliarName(mention.name);
    return !isWorkplace && (isSurelyPerson(mention, lead) || isProbablyPerson(mention, lead));
  });
}
