import { DOMAIN_ENDINGS, MAIL_HOSTS } from '../../content/masking/contacts';
import type { Span } from '../text';
import { anyOf, textAfter, textBefore } from './patterns';

const AT = /\s?(?:@|[[({<] ?(?:at|a|@|a cong) ?[\])}>])\s?|\s(?:at|a cong)\s|[_-]at[_-]/gi;
const SPELLED_DOT = String.raw`\s?[[({<] ?(?:dot|cham|\.) ?[\])}>]\s?|\s(?:dot|cham|\.)\s`;
const ENDING = String.raw`${anyOf(DOMAIN_ENDINGS)}\b`;

const MAILBOX = new RegExp(String.raw`(?<![\w%+])[\w%+][\w%+'.-]*(?:(?:${SPELLED_DOT})[\w%+-]+){0,3}$`, 'i');
const DOMAIN = new RegExp(
  String.raw`^[a-z\d-]+(?:(?:\.|${SPELLED_DOT})[a-z\d-]+|(?:[.,] ?| \.)(?:com|vn)\b)*`,
  'i',
);
const HAS_SPELLED_DOT = new RegExp(SPELLED_DOT, 'i');
const HAS_ENDING = new RegExp(String.raw`\W${ENDING}$`, 'i');
const MAIL_HOST = new RegExp(String.raw`^${anyOf(MAIL_HOSTS)}\b`, 'i');
const LABEL = /(?:\be-?mail|\bmail|thu dien tu|\be(?=:))\W{0,3}$/i;

/** The domain, with the rest of it when a narrow column pushed that onto the next line. */
function readDomain(after: string): string {
  const domain = DOMAIN.exec(after)?.[0] ?? '';
  const rest = /^\.?\n[a-z\d.-]*[a-z](?![\w@:/-]|\.\w)/i.exec(after.slice(domain.length))?.[0] ?? '';
  const joined = (domain + rest).replace('\n', '');
  const continues = HAS_ENDING.test(domain)
    ? /^(?:\n\.[a-z.]+|\.\n(?:vn|uk|au|nz|sg)|\nm)$/.test(rest)
    : HAS_ENDING.test(joined);
  return domain && continues ? domain + rest : domain;
}

/** The mailbox, with its beginning when that was left on the line above. */
function readMailbox(before: string): string {
  const mailbox = MAILBOX.exec(before)?.[0] ?? '';
  const above = before.slice(0, before.length - mailbox.length);
  const [head = '', word = ''] = /(?<=[\s:|])(\w[\w.+-]*)\n[.-]?$/.exec(above) ?? [];
  if (!mailbox || !head || HAS_ENDING.test(word) || !/[a-z]/i.test(word)) return mailbox;
  const lead = above.slice(0, -head.length);
  const isFragment = /^[a-z]/.test(word) && (/(?:\n|\| ?)$/.test(lead) || /[._]\w|[_-]$/.test(word));
  return isFragment || LABEL.test(lead) ? head + mailbox : mailbox;
}

/** "Engineer @ Booking.com" and "worked at monday.com" name employers, so a loose sign needs more proof. */
function isEmail(lead: string, mailbox: string, sign: string, domain: string): boolean {
  const isSpelled = HAS_SPELLED_DOT.test(domain);
  const hasDot = isSpelled || /[.,]\s?[a-z]\n?[a-z]/i.test(domain);
  const isVouchedFor = LABEL.test(lead) || MAIL_HOST.test(domain);
  if (/^\sat\s$/i.test(sign)) return hasDot && (isSpelled || isVouchedFor || /[a-z][._][a-z]/.test(mailbox));
  if (/^[ \t]@/.test(sign)) return hasDot && (isVouchedFor || /^[a-z]|[._\d]/.test(mailbox));
  return hasDot || isVouchedFor;
}

export function findEmails(text: string): Span[] {
  const spans: Span[] = [];
  for (const { 0: sign, index } of text.matchAll(AT)) {
    const domain = readDomain(textAfter(text, index + sign.length));
    if (!domain) continue;
    const before = textBefore(text, index);
    const mailbox = readMailbox(before);
    if (mailbox && isEmail(before.slice(0, -mailbox.length), mailbox, sign, domain)) {
      spans.push({ start: index - mailbox.length, end: index + sign.length + domain.length });
    }
  }
  return spans;
}
