import { NAME_PARTICLES } from '../../content/masking/people';
import type { Span } from '../text';
import { isPlace, namesOrganisation, titleLength } from './nameShape';
import { matched, spanAt, spansOf, textAfter, textBefore } from './patterns';
import { isAllVietnamese, isVietnamese, mentions, ORDINARY, wordsOf } from './vocabulary';

const WORD = /[A-Za-z]+(?:'[A-Za-z]{2,})?/g;
const MOST_WORDS = 7;

interface Word extends Span {
  text: string;
  /** Whether only a space, a line end or a joining sign parts it from the word before. */
  isJoined: boolean;
}

function readWords(text: string): Word[] {
  return spansOf(text, WORD).map((span, index, spans) => ({
    start: span.start,
    end: span.end,
    text: text.slice(span.start, span.end).toLowerCase(),
    isJoined: /^(?:[._-]|\.?\s)$/.test(text.slice(spans[index - 1]?.end ?? 0, span.start)),
  }));
}

/** A name as written, with initials for its middle names and, unless it is Vietnamese, without them. */
function listNameForms(name: string[]): string[][] {
  const [first = '', last = ''] = [name[0], name.at(-1)];
  if (name.length < 3) return [name];
  const initials = name.slice(1, -1).map((word) => word.charAt(0));
  return [name, [first, ...initials, last], ...(name.every(isVietnamese) ? [] : [[first, last]])];
}

/** The whole name again, in any case, run together or broken over lines. */
function findWhole(words: Word[], names: string[][]): Span[] {
  const wholes = new Set(
    names
      .flatMap(listNameForms)
      .filter((name) => name.join('').length > (name.length > 1 ? 3 : 8))
      .map((name) => name.join(''))
      .filter((whole) => !isVietnamese(whole)),
  );
  const maxLength = [...wholes].reduce((max, { length }) => Math.max(max, length), 0);
  return words.flatMap(({ start }, index) => {
    const found: Span[] = [];
    let letters = '';
    for (const word of words.slice(index, index + MOST_WORDS)) {
      if (letters.length >= maxLength || (letters && !word.isJoined)) break;
      letters += word.text;
      if (wholes.has(letters) && (letters !== word.text || letters.length > 5))
        found.push({ start, end: word.end });
    }
    return found;
  });
}

const OPENS_SENTENCE = /(?:[\n\t|.!?:,(]|\s-) ?$/;
const VERB = /^ (?:da|dang|se|la|co|luon|rat|tung|duoc|xin|mong|is|has|was|will|[a-z]+ed) |^'s /;
/** "tieng Anh", "mien Nam", "Gioi tinh: Nam" */
const BEFORE_PROPER_NOUN = /\b(?:tieng|mien|phia|nuoc|thu|thang|ngu|mon|nganh|khoa|phong|gioi tinh)\W*$/i;

/** Another capitalised word beside it makes it part of some other name: "John Lewis", "Hoa Phat". */
function standsAlone(part: string, before: string, after: string): boolean {
  const left = matched(/\b[A-Z][a-z]+ $/, before);
  const right = matched(/^ [A-Z][A-Za-z]+(?: \w+)?/, after);
  if (right && (wordsOf(part).length === 1 || !mentions(right, ORDINARY))) return false;
  if (!left || titleLength(left + part) > 0) return true;
  // Any word has a capital at the start of a sentence: "Ask Grace".
  return (
    OPENS_SENTENCE.test(before.slice(0, -left.length)) &&
    (/^(?: [a-z]|,\n)/.test(after) || part.includes(' ') || mentions(left, ORDINARY))
  );
}

/** Every Vietnamese given name is also a word, so it needs a place in the sentence that only a name takes. */
function isCalledByName(word: string, before: string, after: string): boolean {
  if (!/[a-z]/.test(word) || BEFORE_PROPER_NOUN.test(before)) return false;
  if (VERB.test(after) || (before.endsWith('\n') && after.startsWith('\n'))) return true;
  return !OPENS_SENTENCE.test(before) && /^(?! [a-z])|^ (?:qua|nhe|de|theo|at|on|is|has) /.test(after);
}

const MONTH_OR_PAGE = /^(?:jan|april|may|june|august|page|trang|nam|thang|quy) \d/i;

function standsForPerson(part: string, before: string, after: string): boolean {
  const words = wordsOf(part);
  if (words.every(({ length }) => length < 2) || isPlace(part) || ORDINARY.has(words.join(' '))) return false;
  if (words.length === 1) {
    if (MONTH_OR_PAGE.test(part + after) || NAME_PARTICLES.includes(part.toLowerCase())) return false;
    if (isAllVietnamese(part) && !isCalledByName(part, before, after)) return false;
  }
  return standsAlone(part, before, after) && !namesOrganisation(before, after);
}

const INITIALS_BEFORE = /\b(?:[A-Z]\. ?){1,3}$/;
/** A citation moves particles behind the initials: "Berg, M. van den (2020)". */
const INITIALS_AFTER = new RegExp(
  String.raw`^,?(?: ?[A-Z]\.){1,3}(?:(?: (?:${NAME_PARTICLES.join('|')})){1,2}(?! ?\w))?|^ (?!RN|MD|CV)[A-Z]{1,2}(?=[,.])`,
);

/** Some of a name's words, capitalised, in any order: "Grace has led", "Kirchgassner, A.". */
function findParts(text: string, words: Word[], names: string[][]): Span[] {
  const known = new Set(names.flat());
  const runs: Span[] = [];
  for (const { start, end, text: word } of words) {
    if (!known.has(word) || !/[A-Z]/.test(text.charAt(start))) continue;
    const run = runs.at(-1);
    if (run?.end === start - 1 && /[ -]/.test(text.charAt(run.end))) run.end = end;
    else runs.push({ start, end });
  }
  return runs.flatMap(({ start, end }) => {
    const [before, part, after] = [textBefore(text, start), text.slice(start, end), textAfter(text, end)];
    const leading = matched(INITIALS_BEFORE, before);
    const trailing = matched(INITIALS_AFTER, after);
    const name = leading + part + trailing;
    if (!standsForPerson(name, before.slice(0, before.length - leading.length), after.slice(trailing.length)))
      return [];
    return [spanAt(start - leading.length, name)];
  });
}

/** Every other place where one of the names comes back. */
export function findRepeats(text: string, names: string[]): Span[] {
  const words = readWords(text);
  const nameWords = names.map(wordsOf);
  return [...findWhole(words, nameWords), ...findParts(text, words, nameWords)];
}
