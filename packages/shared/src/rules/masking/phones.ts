import {
  CODE_LABELS,
  CURRENCIES,
  DIGIT_WORDS,
  JOB_CODE_LABELS,
  PHONE_LABELS,
} from '../../content/masking/contacts';
import type { Span } from '../text';
import { anyOf, MARKS, spanAt, spansOf, textAfter, textBefore } from './patterns';

const START = /(?:\(?\+ ?\(?|\()?(?<!\d)\d/g;
const GROUP = /^(?:\(?\+ ?\(?|\)?\s?[./-]?\s?\(?)\d+/;
const MOST_DIGITS = 15;

/** Numbering plans whose length is known, so that a year written after the number is left out of it. */
const KNOWN_PLAN =
  /^(?:(?:\+|00)?840?(?:[35789]\d{8}|2\d{9})|(?:\+|00)(?:1\d{10}|(?:44|91)0?[1-9]\d{9}|610?[1-9]\d{8}|65\d{8}))$/;
const ANY_PLAN = /^(?:(?:\+|00)[1-9]\d{8,13}|0[1-9]\d{7,9})$/;

/** Other numbers are told by how they are grouped. */
const LOCAL_FORMATS = [
  /^(?!\d{6}\D)(?:1[\s.-]?)?\(?[2-9]\d\d\)?[\s./-]{0,3}\d{3}[\s.-]{0,3}\d{4}$/, // North America
  /^[2-8]\d\d-(?:0\d{3}|(?!19|20)\d{3}[1-9])$/, // The same without an area code, unlike 500-1000
  /^[6-9]\d{4} \d{5}$|^[6-9]\d{4}-\d\d(?!000)\d{3}$/, // India
  /^\([1-9]\d\d?\)\s?\d{4,5}[\s.-]?\d{4}$/, // A country or area code in brackets
  /^0[1-9]\d\d[ -]\d{4}[ -]?\d{4}$/, // Mobiles in Germany and Indonesia
  /^[3689]\d{3} \d\d(?!00)\d\d$/, // Singapore and Hong Kong
  /^1[389]00[ .]?(?:\d{4}|\d{3}[ .]?\d{3}|\d\d(?:[ .]?\d\d){1,2})$/, // Hotlines
  /^\(?(?:44|61|64|65|91|353)\)?(?:[ -]\d{1,6}){2,4}(?<!000)$/, // A country code that lost its +
];

const YEAR = String.raw`(?:19|20)\d\d`;
const MONTH = String.raw`(?:0?[1-9]|1[0-2])`;
const DAY = String.raw`[0-3]?\d`;
const DATE_OR_TIME = new RegExp(
  String.raw`^\(?(?:${DAY}([./-])${DAY}\1(?:${YEAR}|\d\d(?!\1))|${MONTH}[./-]${YEAR}(?![.-]\d{4}$)|${MONTH}/\d\d` +
    String.raw`|${DAY}(?:[./]${DAY})? ?- ?${DAY}/${DAY}|${DAY}\.${MONTH}\.? ?- ?${DAY}\.${MONTH}` +
    String.raw`|${YEAR}(?:[./]${MONTH})? ?- ?${YEAR}|[0-2]?\d\.?[03]0 ?- ?[0-2]\d\.?[03]0)(?!\d)`,
);

function endsWithLabel(labels: string[]): RegExp {
  const filler = String.raw`(?: (?:number|no|so|on|at)| ?\([a-z ]+\))?`;
  return new RegExp(String.raw`\b${anyOf(labels)}${filler}[\s.:#|(-]{0,4}$`, 'i');
}

const PHONE_LABEL = endsWithLabel(PHONE_LABELS);
const CODE_LABEL = endsWithLabel(CODE_LABELS);
const JOB_CODE_LABEL = endsWithLabel(JOB_CODE_LABELS);
const SHORT_LABEL =
  /(?:☎|(?<![\w/])[tmpc] ?[:.]|[\n\t|] ?(?:[tmp]|home|work|office|day|daytime|evening|direct))[\s:]{0,2}$/i;
const IN_BRACKETS = /^\([2-9]\d{2,3} \d(?!000)\d{3}\)/;
const AFTER_EMAIL = new RegExp(String.raw`${MARKS.EMAIL}[\s|,/-]{1,3}$`);
const BEFORE_EMAIL = new RegExp(String.raw`^[\s|,/-]{1,3}${MARKS.EMAIL}`);
const CURRENCY_BEFORE = new RegExp(`(?:[$£€₫¥₹]|\\b${anyOf(CURRENCIES)}) ?$`, 'i');
const CURRENCY_AFTER = new RegExp(`^ ?(?:[€₫%]|(?:d|${anyOf(CURRENCIES)})\\b)`, 'i');

function digitsOf(number: string): string {
  return number.replace(/[^\d+]/g, '');
}

const ROUND_THOUSANDS = /^(?!\(?\+84)\(?\+? ?(?:[1-9]\d{0,2}|0\d(?=\.))(?:[. ]?\d{3})+(?<=00)(?: ?-|$)/;

function isAmount(number: string, before: string, after: string): boolean {
  // In a table, a head count runs into a salary: "02 10.500.000".
  if (/^0\d\s\d\d?\.\d00\.000/.test(number)) return true;
  if (!ROUND_THOUSANDS.test(number)) return false;
  return /000[. ]?000(?!\d)/.test(number) || CURRENCY_BEFORE.test(before) || CURRENCY_AFTER.test(after);
}

const MOBILE = /^(?:0|84)[35789]\d(?:[ .-]?\d){7}\b/;
const TAX_CODE_LABEL = /\b(?:mst|thue|nghiep|dkkd|gpkd|so) $/i;

/** Codes are written in one piece, so a number grouped like a phone is one even after "Ref:". */
function isCode(number: string, before: string): boolean {
  // With no colon, "VAT" or "account" may only be the last word before a mobile number.
  if (MOBILE.test(number) && /\w $/.test(before) && !TAX_CODE_LABEL.test(before)) return false;
  if (JOB_CODE_LABEL.test(before)) return true;
  return (
    /^(?!\d{3,4}-\d{3}-\d{3,4}$)[\d-]+$/.test(number) &&
    /[\w:#.](?:[ \t]| \| )?$/.test(before) &&
    CODE_LABEL.test(before)
  );
}

function isShapedLikePhone(number: string): boolean {
  const digits = digitsOf(number);
  return (
    KNOWN_PLAN.test(digits) || ANY_PLAN.test(digits) || LOCAL_FORMATS.some((format) => format.test(number))
  );
}

/** Each run of digit groups at the start of the text that has enough digits for a phone, shortest first. */
function readNumbers(text: string): string[] {
  const numbers: string[] = [];
  let number = '';
  for (let group = GROUP.exec(text); group; group = GROUP.exec(text.slice(number.length))) {
    number += group[0];
    const digits = number.replace(/\D/g, '').length;
    if (digits > MOST_DIGITS) break;
    if (digits >= 7) numbers.push(number);
  }
  return numbers;
}

const SOMETHING_ELSE = new RegExp(
  String.raw`^(?:\.?[\n\t]|[.)] | - | ?/| \(| 0\d[\d .-]{8}| ${YEAR} ?[-:]| \d{1,3}(?:/\d|[A-Z]\b)| \d,? [A-Za-z])`,
);

/** Whether what follows a phone is something else: a house number, a date, a second phone. */
function endsHere(phone: string, after: string): boolean {
  const digits = digitsOf(phone);
  if (KNOWN_PLAN.test(digits)) return true;
  const isLongEnough = digits.length >= (digits.startsWith('+') ? 12 : digits.startsWith('00') ? 13 : 10);
  // A few digits alone at the start of the next line are the wrapped end of the number.
  return isLongEnough && !/^\n\d{1,3}(?:\n| \|)/.test(after) && SOMETHING_ELSE.test(after);
}

/** A known shape wins over a label, which would also take in the digits of whatever comes next. */
function readPhone(before: string, text: string): string | undefined {
  const numbers = readNumbers(text).filter((number) => !DATE_OR_TIME.test(number));
  if (numbers.length === 0) return undefined;
  const after = (number: string): string => text.slice(number.length);
  const isLabelled = PHONE_LABEL.test(before);
  const possible = numbers.filter(
    (number) => isLabelled || !(isAmount(number, before, after(number)) || isCode(number, before)),
  );
  const shaped = possible.filter(isShapedLikePhone);
  const isExpected = isLabelled || SHORT_LABEL.test(before) || AFTER_EMAIL.test(before);
  const phones =
    shaped.length > 0
      ? shaped
      : possible.filter((number) => isExpected || BEFORE_EMAIL.test(after(number)) || IN_BRACKETS.test(text));
  return phones.find((phone) => endsHere(phone, after(phone))) ?? phones.at(-1);
}

/** The later digits of a version, a decimal or a reference, unless they make a whole mobile number. */
function isInsideCode(before: string, rest: string): boolean {
  return (
    /^(?!0[35789]\d(?:[ .]?\d){7}\b)\d/.test(rest) &&
    (/(?:\d[.,/-]|\b[A-Z]{2,5}-)$/.test(before) ||
      (/\b[A-Z]{2,4}$/.test(before) && /^(?!84)[1-9]\d{6}/.test(rest))) &&
    !PHONE_LABEL.test(before)
  );
}

/** An extension, or a second number with the same area code: "01632 960123 / 960124". */
const EXTENSION =
  /^ ?\/ ?\d{5,6}\b(?![ .-]?\d)|^,? ?(?:(?:ext|x|may le|nhanh)[.:]? ?\d{1,5}\b|\((?:ext|may le)[.:]? ?\d{1,5}\))/i;

/** "208 · 555 · 0139": the bullets that part cells can part digits too. */
const BULLETED = /(?<![\d.,])\d{3,4}( ?\| ?)\d{3}\1\d{3,4}\b/g;

const SPELLED_OUT = new RegExp(
  String.raw`\b${anyOf(['không', 'zero', 'oh'])}(?:[ ,.-]{1,2}(?:${anyOf(DIGIT_WORDS)}|\d)\b){8,11}`,
  'g',
);

/** Job ads on social sites spell digits out, or type O for 0, to get past filters. */
export function findPhones(typed: string): Span[] {
  const text = typed.replace(/\b[Oo](?=\d\d)/g, '0').replace(BULLETED, (phone) => phone.replace(/\|/g, '.'));
  const spans = spansOf(text, SPELLED_OUT);
  let end = -Infinity;
  for (const { index } of text.matchAll(START)) {
    const rest = textAfter(text, index);
    // A reference code that was read as a phone may have consumed the first group of a mobile number.
    if (index < end && !MOBILE.test(rest)) continue;
    const before = textBefore(text, index, 30);
    if (index > end + 1 && isInsideCode(before, rest)) continue;
    const phone = readPhone(before, rest);
    if (!phone) continue;
    const span = spanAt(index, phone + (EXTENSION.exec(rest.slice(phone.length))?.[0] ?? ''));
    if (phone.startsWith('(') && !phone.includes(')')) span.start += 1;
    spans.push(span);
    // With no 0 or + in front, it may be a postcode that ran into a phone, so its digits are read again.
    if (/^[0+(]/.test(phone) || !/^ \d/.test(rest.slice(phone.length))) end = span.end;
  }
  return spans;
}
