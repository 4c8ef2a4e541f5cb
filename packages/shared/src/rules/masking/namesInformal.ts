import type { Span } from '../text';
import { CONTACT, REACHED_AT } from './layout';
import { type Mention, readMention } from './mention';
import { couldBeName, GIVEN_NAMES, hasGivenNames, isFamiliarName, namesOrganisation } from './nameShape';
import { MARKS, spanAt, spansOf } from './patterns';
import { isAllVietnamese, mentions, ORGANISATION_SUFFIXES } from './vocabulary';

const PHONE_OR_EMAIL = `[${MARKS.PHONE}${MARKS.EMAIL}]`;
/** A capital after a lower-case word or a leading verb, so never the second word of a name. */
const CAPITAL_IN_SENTENCE = /[A-Z](?<=\b(?:[a-z]{1,12},?|Give|Send|Drop|Flick|Shoot|Ping) .)[a-z]/g;
const CONTACT_BEFORE = new RegExp(String.raw`${PHONE_OR_EMAIL}[\w ,(-]{1,30}$`);
const CONTACT_AFTER = new RegExp(String.raw`^[\w ,(']{1,24}${PHONE_OR_EMAIL}`);
const MESSAGE_AFTER =
  /^ (?:an? (?:quick )?(?:call|ring|bell|buzz|text|txt|message|line|shout|e-?mail)|your (?:CV|resume))\b/;
const SEND_VERB_BEFORE = /\b(?:give|send|drop|flick|shoot|ping) $/i;
const PLACE_CUE_BEFORE = /\b(?:in|at|near|our|of|from|across|tai|o|quan|tiem|shop) $/i;
const RECIPIENT_CUE_BEFORE = /\b(?:cho|hoac|hay|voi|cua|minh|tui|la|ten|hoi|tim|dien|sdt|dt) $/;

/** "Give Tane a call", "Sarah is on 021 …", "0912 … gap Thao". */
function hasContactCue({ name, before, after }: Mention): boolean {
  if (SEND_VERB_BEFORE.test(before) && MESSAGE_AFTER.test(after)) return true;
  if (GIVEN_NAMES.has(name.toLowerCase())) return CONTACT_BEFORE.test(before) || CONTACT_AFTER.test(after);
  const isRecipient = RECIPIENT_CUE_BEFORE.test(before) && REACHED_AT.test(after);
  return hasGivenNames(name) && (isRecipient || /\bgap $/.test(before));
}

function isContactName({ name, before, after }: Mention): boolean {
  return couldBeName(name) && !PLACE_CUE_BEFORE.test(before) && !namesOrganisation(before, after);
}

const LOWER_CASE_NAME = String.raw`(?!(?:tiet|nhanh|anh|chi|em|qua|goi|lh|nhe|nha|mail|hoac|theo|so|sdt|zalo)\b)([a-z]+(?: [a-z]+)??)`;
const LOWER_CASE_TITLE = String.raw`(?:anh|(?<![Dd]ia )chi|mr|ms|mrs|gap|(?<=(?:lh|he|zalo|goi|gap|ib|hoac) |\()(?:[ace]|em|co|chu))\.? `;
const NAME_THEN_CONTACT = new RegExp(
  String.raw`\b(${LOWER_CASE_TITLE})${LOWER_CASE_NAME}(?: (?:qua|so|sdt|dt|zalo)){0,2}[ :(-]{1,3}${CONTACT}`,
  'g',
);
const PHONE_THEN_NAME = new RegExp(
  String.raw`(${MARKS.PHONE}[ ,(-]{1,3}(?:gap )?${LOWER_CASE_TITLE})${LOWER_CASE_NAME}(?= nh[ae]\b| de |[^\w ]|$)`,
  'g',
);

/** With no capitals, only the words around a name mark it: "lh chi huong 0933 …". */
function findLowerCaseNames(text: string): Span[] {
  const matches = [...text.matchAll(NAME_THEN_CONTACT), ...text.matchAll(PHONE_THEN_NAME)];
  return matches.flatMap(({ 1: cue = '', 2: name = '', index }) =>
    couldBeName(name) ? [spanAt(index + cue.length, name)] : [],
  );
}

const COUPLE = /(?<=\b[Ww]e(?:'re| are) )[A-Z][a-z]+ (?:and|&) [A-Z][a-z]+(?: [A-Z][\w'-]+)?(?![\w'])/g;

/** A household that introduces itself: "We're Becca and Tom Feldstein". */
function findCouples(text: string): Span[] {
  return spansOf(text, COUPLE).filter(({ start, end }) => {
    const names = text.slice(start, end);
    return mentions(names, GIVEN_NAMES) && !mentions(names, ORGANISATION_SUFFIXES);
  });
}

const TIME = String.raw`\d\d?:\d\d(?::\d\d)?(?: ?(?:[AaPp][Mm]|SA|CH))?`;
const DATE = String.raw`\d{1,4}[./-]\d\d?(?:[./-]\d{2,4})?`;
const TIMESTAMP = `(?:${DATE},? |(?:Today|Yesterday) at )?${TIME}(?:,? ${DATE})?`;
const SENDER = String.raw`[A-Z][A-Za-z'. -]{0,40}?`;
/** "[14/01/2026 10:32] Name:", "14/01/26, 10:32 - Name:" and "Name 10:32 AM". Each match ends at the name. */
const SENDER_PREFIX = new RegExp(
  String.raw`^(?:(?:\[${TIMESTAMP}\]|${TIMESTAMP}(?: -)?)\s(?=${SENDER}(?::| \())` +
    String.raw`|(?=${SENDER}[ \t,|-]{1,3}[[(]?${TIMESTAMP}[\])]?(?:: |$)))`,
  'gm',
);
const CHAT_EXPORT_PREFIX = new RegExp(String.raw`(?:\]|${DATE},? ${TIME} -) $`);

/** The senders in a pasted chat. A timetable has the same layout, so the words must also look like a name. */
function findChatSenders(text: string): Span[] {
  return Array.from(text.matchAll(SENDER_PREFIX), ({ 0: prefix, index }) =>
    readMention(text, index + prefix.length),
  ).filter(({ name, before, after }) => {
    if (!couldBeName(name) || /^ (?!Today|Yesterday)[A-Za-z]{3}/.test(after)) return false;
    if (isFamiliarName(name) || GIVEN_NAMES.has(name.toLowerCase())) return true;
    return CHAT_EXPORT_PREFIX.test(before)
      ? hasGivenNames(name) || !isAllVietnamese(name)
      : hasGivenNames(name) && name.includes(' ');
  });
}

/** Names as posts and chat messages write them: a given name alone, or in lower case. */
export function findInformalNames(text: string): Span[] {
  const candidates = Array.from(text.matchAll(CAPITAL_IN_SENTENCE), ({ index }) => readMention(text, index));
  return [
    ...candidates.filter(hasContactCue).filter(isContactName),
    ...findLowerCaseNames(text),
    ...findCouples(text),
    ...findChatSenders(text),
  ];
}
