import type { Span } from '../text';
import type { EmailOwnerTest } from './emailOwner';
import { REACHED_AT } from './layout';
import { hasContact, hasJobTitle, isDated, type Mention } from './mention';
import { readLeadWord } from './nameCandidates';
import {
  COMMON_FAMILY_NAMES,
  FAMILY_NAMES,
  hasGivenNames,
  hasPersonalForm,
  isFamiliarName,
} from './nameShape';
import { MARKS, matched } from './patterns';
import { isAllVietnamese, JOBS, mentions, wordsOf } from './vocabulary';

const DESCRIPTION = /^ is an? ((?:(?!(?:for|of|in|with|that|seeking|looking|hiring) )[\w-]+[ ,.]){1,4})/;
/** Job words that also describe firms and things. */
const LOOSE_JOB_WORD =
  /\b(?:lead|leader|head|senior|junior|staff|partner|specialist|producer|developer|operator)\b/;
const HUMAN_SEQUEL =
  /^(?:, (?:who|our|my|your|his|her) | (?:suggested|recommended|referred|told|said|can be) )/;
/** An age, a year of birth, a nickname or pronouns after a name. */
const PERSONAL_DETAIL =
  /^(?:, | \(| - )(?:\d\d (?:years old|tuoi)|aged? \d|born |sinh (?:nam|ngay)|nee |goes by|M(?:rs?|s)\.?\)|s?he\/|they\/)/;
const VIETNAMESE_SEQUEL = /^ (?:ben [A-Z]|day\b|xin (?:chao|gui)|se (?:goi|lien he|phong van))/;
const RUNS_THE_SEARCH =
  /^ (?:is (?:handling|managing|leading) th|will (?:interview|answer|call)\b|(?:wrote|da viet):)/;
const CONTACT_VERB_BEFORE =
  /\b(?:call|phone|ring|text|e-?mail|contact|send|speak|reach|questions?|queries|enquiries)\b[^.\n]{0,40} (?:or|and|to|with) $/i;
const SUBJECT_VERB =
  /^ (?:will|can|would|was|has been|[a-z]{3,}ed|(?:run|lead|head|manage|look|own|handle|take|say|live|work)s) /;
const OFFER_OF_CONTACT = /^ (?:[(<]|can|will|may|would|is happy)/;

function isJob(words: string): boolean {
  return mentions(words, JOBS) && !LOOSE_JOB_WORD.test(words);
}

const CONTACT_THEN_BRACKET = new RegExp(String.raw`[${MARKS.EMAIL}${MARKS.PHONE}] ?\($`);
const PHONE_OR_EMAIL_NEXT = new RegExp(
  String.raw`^[^\n${MARKS.ADDRESS}]{1,16}[${MARKS.EMAIL}${MARKS.PHONE}]`,
);

/** "[EMAIL] (Signe Dahl)", "Signe Dahl tel [PHONE]" */
function isAttachedToContact({ before, after }: Mention): boolean {
  if (CONTACT_THEN_BRACKET.test(before)) return /^[),]/.test(after);
  return /[.?!:] $/.test(before) && REACHED_AT.test(after) && PHONE_OR_EMAIL_NEXT.test(after);
}

/** "Ring Rab or Morag McTavish after 6 on [PHONE]", "Signe Dahl, Project Director, [PHONE]" */
function isOfferedAsContact(mention: Mention): boolean {
  const isJobHolder = hasJobTitle(mention) && !isDated(mention) && !/[,|] $/.test(mention.before);
  return hasContact(mention) && (isJobHolder || CONTACT_VERB_BEFORE.test(mention.before));
}

const QUOTATION_BEFORE = /"\s?-{1,2} ?$/;
const PERSONAL_VERB =
  /\b(?:(?:work|train|stud|apprentic|serv)\w* under|(?:interview|meeting|word|conversation|call)s?(?: is| will be)? with|work(?: closely)? with|(?:cover\w*|deputis\w+) for|(?:assistant|PA|EA|secretary) to) $/i;

/** A verb that takes a person, or a quotation that the name signs. */
function hasPersonalContext(mention: Mention): boolean {
  const { before, after } = mention;
  return (
    (PERSONAL_VERB.test(before) && !/^ (?:\d|[a-z]{4,}s\b)/.test(after)) ||
    (QUOTATION_BEFORE.test(before) && hasJobTitle(mention))
  );
}

/** "tong giam doc Chen Guoliang", "Foreman Luc Thibodeau will vouch" */
function followsJobTitle(mention: Mention): boolean {
  const { name, before, after } = mention;
  const words = wordsOf(matched(/[A-Za-z ]{2,30} $/, before.slice(-32)));
  const title = [-1, -2, -3].map((start) => words.slice(start).join(' ')).find((ending) => JOBS.has(ending));
  if (!title || !isJob(title) || /^ [A-Z]/.test(after) || /[A-Z]{2}/.test(name)) return false;
  if (isAllVietnamese(name) || isAllVietnamese(title)) {
    return (
      FAMILY_NAMES.has(wordsOf(name)[0] ?? '') &&
      (!isAllVietnamese(name) ||
        hasContact(mention) ||
        (before.endsWith(` ${title} `) && wordsOf(name).length > 2))
    );
  }
  return SUBJECT_VERB.test(after) || (REACHED_AT.test(after) && !after.startsWith('\n'));
}

/** Wording that only a person fits, so it is enough even for a name that no list knows. */
function isSurelyPerson(mention: Mention, lead: string): boolean {
  const { before, after } = mention;
  return (
    RUNS_THE_SEARCH.test(after) ||
    PERSONAL_DETAIL.test(after) ||
    (after.startsWith(', who ') && hasContact(mention)) ||
    (after.startsWith(' and I ') && lead === '') ||
    followsJobTitle(mention) ||
    (!isAllVietnamese(mention.name) &&
      (isAttachedToContact(mention) || isOfferedAsContact(mention) || hasPersonalContext(mention))) ||
    (hasJobTitle(mention) && /^, [^,\n]{3,40}, [a-z]/.test(after)) || // "Signe Dahl, Head of Talent, will"
    isJob(matched(DESCRIPTION, after)) || // "Hunter Vale is an electrician"
    (/^[a-z]+ $/.test(lead) && isJob(lead) && !/^ [A-Z]/.test(after)) || // "recruiter Signe Dahl"
    mentions(matched(/\b(?:my|y?our|his|her|their) [\w -]+, $/i, before), JOBS) || // "our Head of Talent, Signe Dahl"
    (/^(?:to|with|or|and|is|by|under|cho)\s/.test(lead) &&
      (REACHED_AT.test(after) || hasJobTitle(mention))) ||
    (/^,? (?:on|via)\s/.test(after) && REACHED_AT.test(after)) ||
    (!/^[A-Z]/.test(lead) && OFFER_OF_CONTACT.test(after) && hasContact(mention))
  );
}

function isFullVietnameseName(mention: Mention): boolean {
  const { name } = mention;
  const [family = '', middle = '', given] = wordsOf(name);
  const hasKnownWord = wordsOf(name).slice(1).some(hasGivenNames);
  const isTypical =
    (COMMON_FAMILY_NAMES.has(family)
      ? hasKnownWord
      : hasGivenNames(name) && /[a-z]/.test(name) && !isDated(mention)) ||
    middle === 'thi' ||
    middle === 'van';
  return given !== undefined && isTypical && isAllVietnamese(name);
}

/** "Dia oc Hoang Quan Thinh 2019 - 2025": a trade, a name and a date are an employer or a prize. */
function isDatedEntry({ before, after }: Mention): boolean {
  const opening = matched(/\n[\d\s/.:-]*[A-Z][a-z]*(?: [a-z]+){1,2} $/, before);
  return (
    opening !== '' && !mentions(opening, JOBS) && /\b20\d\d\b/.test(opening + matched(/^[\d (,/.|-]*/, after))
  );
}

/** Inside a Vietnamese sentence, a capital opens a proper name: "lam o Gom su Le Minh Long". */
function followsTradeName(mention: Mention): boolean {
  const trade = matched(/(?:[a-z,:]| [|-]) ([A-Z][a-z]+(?: [a-z]+){1,2}) $/, mention.before);
  return (
    trade !== '' &&
    isAllVietnamese(trade) &&
    !mentions(trade, JOBS) &&
    !/ (?:la|ten|cho|voi|cua|vien|gap)$/.test(trade) &&
    !hasContact(mention)
  );
}

function isEmployerEntry(mention: Mention): boolean {
  return isDatedEntry(mention) || followsTradeName(mention);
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
  const { name, before, after } = mention;
  if (/^\w+ Thi [A-Z]/.test(name) && hasGivenNames(name) && !isEmployerEntry(mention)) return true;
  if (hasGivenNames(name) && VIETNAMESE_SEQUEL.test(after) && !/^[a-z]+ $/.test(lead)) return true;
  return (
    (isFamiliarName(name) || (hasPersonalForm(name) && !isDated(mention))) &&
    ((isFullVietnameseName(mention) && !isEmployerEntry(mention)) ||
      (hasJobTitle(mention) &&
        (QUOTATION_BEFORE.test(before) || (!isDated(mention) && after.startsWith(' (')))) ||
      HUMAN_SEQUEL.test(after) ||
      isInPersonPosition(mention, lead) ||
      (hasContact(mention) && !/^[A-Z]/.test(lead) && !/\b(?:19|20)\d\d\W{1,3}$/.test(before)) ||
      (/^(?:with|under|by|cung|boi) /.test(lead) && !/^ [a-z]{4,}s\b/.test(after)))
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
