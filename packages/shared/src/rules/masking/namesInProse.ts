import { EPONYMOUS_EMPLOYERS } from '../../content/masking/vocabulary';
import type { Span } from '../text';
import type { EmailOwnerTest } from './emailOwner';
import { REACHED_AT } from './layout';
import { hasContact, hasJobTitle, type Mention, readMention } from './mention';
import {
  COMMON_FAMILY_NAMES,
  couldBeName,
  hasGivenNames,
  isFamiliarName,
  namesOrganisation,
} from './nameShape';
import { foldedSet, matched } from './patterns';
import { isAllVietnamese, JOBS, mentions, ORDINARY, wordsOf } from './vocabulary';

/** A PDF can glue a name to the heading in capitals before it. */
const TWO_WORDS = /(?:(?<![\w'-])(?![AP]M )|(?<=[A-Z]{2})(?=[A-Z][a-z]))[A-Z](?=[\w'.-]{0,30} [A-Za-z])/g;
const DESCRIPTION = /^ is an? ((?:(?!(?:for|of|in|with|that|seeking|looking|hiring) )[\w-]+[ ,.]){1,4})/;
/** Job words that also describe firms and things. */
const LOOSE_JOB_WORD =
  /\b(?:lead|leader|head|senior|junior|staff|partner|specialist|producer|developer|operator)\b/;
const HUMAN_SEQUEL =
  /^(?:, (?:who|our|my|your|his|her) | (?:suggested|recommended|referred|told|said|can be) )/;
const RUNS_THE_SEARCH =
  /^ (?:is (?:handling|managing|leading) th|will (?:interview|answer|call)\b|(?:wrote|da viet):)/;
const OFFER_OF_CONTACT = /^ (?:[(<]|can|will|may|would|is happy)/;
const EMPLOYERS = foldedSet(EPONYMOUS_EMPLOYERS);

function isJob(words: string): boolean {
  return mentions(words, JOBS) && !LOOSE_JOB_WORD.test(words);
}

/** Wording that only a person fits, so it is enough even for a name that no list knows. */
function isSurelyPerson(mention: Mention, lead: string): boolean {
  const { before, after } = mention;
  return (
    RUNS_THE_SEARCH.test(after) ||
    (hasJobTitle(mention) && /^, [^,\n]{3,40}, [a-z]/.test(after)) || // "Signe Dahl, Head of Talent, will"
    isJob(matched(DESCRIPTION, after)) || // "Hunter Vale is an electrician"
    (/^[a-z]+ $/.test(lead) && isJob(lead) && !/^ [A-Z]/.test(after)) || // "recruiter Signe Dahl"
    mentions(matched(/\b(?:my|y?our) [\w -]+, $/i, before), JOBS) || // "our Head of Talent, Signe Dahl"
    (/^(?:to|with|or|and|is|by|under|cho)\s/.test(lead) &&
      (REACHED_AT.test(after) || hasJobTitle(mention))) ||
    (/^,? (?:on|via)\s/.test(after) && REACHED_AT.test(after)) ||
    (/\b(?:my|his|her) [a-z]+,? $/i.test(before) && hasContact(mention)) ||
    (!/^[A-Z]/.test(lead) && OFFER_OF_CONTACT.test(after) && hasContact(mention))
  );
}

function isFullVietnameseName(name: string): boolean {
  const [family = '', middle = '', given] = wordsOf(name);
  const hasKnownWord = wordsOf(name).slice(1).some(hasGivenNames);
  const isTypical = (COMMON_FAMILY_NAMES.has(family) && hasKnownWord) || middle === 'thi' || middle === 'van';
  return given !== undefined && isTypical && isAllVietnamese(name);
}

/** "Dia oc Hoang Quan Thinh 2019 - 2025": a trade, a name and a date are an employer or a prize. */
function isDatedEntry({ before, after }: Mention): boolean {
  const opening = matched(/\n[\d\s/.:-]*[A-Z][a-z]*(?: [a-z]+){1,2} $/, before);
  return (
    opening !== '' && !mentions(opening, JOBS) && /\b20\d\d\b/.test(opening + matched(/^[\d (/.-]*/, after))
  );
}

/** Wording that an employer fits too, so the name itself must be a familiar one. */
function isProbablyPerson(mention: Mention, lead: string): boolean {
  const { name, before, after } = mention;
  if (EMPLOYERS.has(name.toLowerCase())) return false;
  if (hasGivenNames(name) && REACHED_AT.test(after) && !after.startsWith('\n') && !/^[a-z]/.test(lead))
    return true;
  return (
    isFamiliarName(name) &&
    ((isFullVietnameseName(name) && !isDatedEntry(mention)) ||
      (before.endsWith('" - ') && hasJobTitle(mention)) ||
      HUMAN_SEQUEL.test(after) ||
      (hasContact(mention) && !/^[A-Z]/.test(lead)) ||
      (/^(?:with|under|by|cung|boi) /.test(lead) && !/^ [a-z]{4,}s\b/.test(after)) ||
      mentions(matched(/\b(?:with|to|by|under|our|voi|cho|cua)(?: [A-Za-z]+){1,2} $/, before), JOBS))
  );
}

/** The words are the end of a heading, the start of a longer title, or a label. */
function isInsidePhrase({ name, after }: Mention, lead: string): boolean {
  if (
    /\w $/.test(lead) &&
    (ORDINARY.has(lead.toLowerCase() + wordsOf(name)[0]) || !/[a-z]/.test(lead + name))
  )
    return true;
  return after.startsWith(':') || (/^ [A-Z]/.test(after) && !mentions(after.slice(0, 30), ORDINARY));
}

/** Full names inside a sentence, with nothing to announce them. */
export function findNamesInProse(text: string, ownsEmail: EmailOwnerTest): Span[] {
  const spans: Span[] = [];
  let end = 0;
  for (const { index } of text.matchAll(TWO_WORDS)) {
    if (index < end && /\W/.test(text.charAt(index - 1))) continue;
    const mention = readMention(text, index);
    const { name, before, after } = mention;
    end = mention.end;
    if (!name.includes(' ') || !couldBeName(name)) continue;
    const lead = matched(/\b[A-Za-z]+,?\s$/, before.slice(-20));
    if (isInsidePhrase(mention, lead) || namesOrganisation(before, after)) continue;
    const isWorkplace = /^(?:at|tai) /i.test(lead);
    if (
      ownsEmail(name) ||
      (!isWorkplace && (isSurelyPerson(mention, lead) || isProbablyPerson(mention, lead)))
    )
      spans.push(mention);
  }
  return spans;
}
