import type { Span } from '../text';
import type { EmailOwnerTest } from './emailOwner';
import { REACHED_AT, startsCell } from './layout';
import {
  COMMON_FAMILY_NAMES,
  couldBeName,
  FAMILY_NAMES,
  GIVEN_NAMES,
  hasGivenNames,
  namesOrganisation,
} from './nameShape';
import { matched, spanAt, textAfter, textBefore } from './patterns';
import { findPhrase, isAllVietnamese, isVietnamese, STOP_WORDS } from './vocabulary';

const MAX_VIETNAMESE_WORD_COUNT = 4;
const MAX_OTHER_WORD_COUNT = 3;

/** The lower-case words at the start of `text` that can be one name. With no capitals, the next known word ends it. */
export function readLowerCaseName(text: string): string {
  const clause = matched(/^[a-z][a-z'-]*(?: [a-z][a-z'-]*){0,6}(?![\w'-])/, text).split(' ');
  const stopIndex = findPhrase(clause, STOP_WORDS);
  const words = stopIndex < 0 ? clause : clause.slice(0, stopIndex);
  if (!words.slice(0, 2).every(isVietnamese)) {
    return words.slice(0, words.length > MAX_OTHER_WORD_COUNT ? 2 : undefined).join(' ');
  }
  if (words.length <= MAX_VIETNAMESE_WORD_COUNT) return words.join(' ');
  return words.slice(0, hasGivenNames(words[3] ?? '') ? 4 : 3).join(' ');
}

const NAME_CUE =
  /\b(?:name(?: is|'?s)|(?:em|toi|minh|chau|tui|con|ho|e) ten(?: la)?|ten (?:em|toi|minh|chau|e)(?: la)?) $/i;
const PERSON_CUE =
  /\b(?:i'?m|i am|this is|it'?s|my [a-z]+|boss|ask for|speak to|call|ring|text|contact|mrs?|ms|dr|(?:ref|reference|referee)(?: is|:)?|(?:em|toi|minh|chau|tui|e) la|anh|chi|co|chu|gap|ten|lien he|lh) $|\b(?:thanks|cheers|regards|cam on)\W{1,3}$/i;

function isName(name: string, before: string, after: string, ownsEmail: EmailOwnerTest): boolean {
  if (NAME_CUE.test(before)) return !/^la\b/.test(name);
  const [first = '', ...rest] = name.split(' ');
  if (rest.length === 0 || namesOrganisation(before, after)) return false;
  const isTypical = isAllVietnamese(name)
    ? FAMILY_NAMES.has(first) &&
      (rest.every(hasGivenNames) ||
        (/^\w+ (?:thi|van) /.test(name) && (COMMON_FAMILY_NAMES.has(first) || PERSON_CUE.test(before))))
    : GIVEN_NAMES.has(first);
  if (ownsEmail(name) && (isTypical || PERSON_CUE.test(before) || startsCell(before))) return true;
  if (!isTypical)
    return COMMON_FAMILY_NAMES.has(first) && rest.length > 1 && (!/\w/.test(before) || / la $/.test(before));
  // Two unaccented syllables are ambiguous with common words.
  if (isAllVietnamese(name) && rest.length < 2) return false;
  if (PERSON_CUE.test(before) || /^ here[.,!]/.test(after)) return true;
  // After a capital on the same line, lower-case words are the rest of a phrase: "Ky su tu dong hoa".
  const isInPhrase = /[A-Z][a-z][a-z ,]*$/.test(before) && !REACHED_AT.test(matched(/^.*/, after));
  return !isInPhrase && (REACHED_AT.test(after) || !/\w/.test(before) || !/\w/.test(after));
}

/** Full names typed in lower case: after a cue, beside a contact, first or last in the text, or spelled by an e-mail. */
export function findUncapitalisedNames(text: string, ownsEmail: EmailOwnerTest): Span[] {
  return [...text.matchAll(/(?<![\w'./@-])[A-Za-z][a-z]+(?! [A-Z])\b/g)].flatMap(({ 0: word, index }) => {
    const first = word.toLowerCase();
    const before = textBefore(text, index, 40);
    const cue = before.slice(-16);
    const isCandidate =
      FAMILY_NAMES.has(first) || GIVEN_NAMES.has(first) || NAME_CUE.test(cue) || PERSON_CUE.test(cue);
    // Only Vietnamese names are typed with one capital: "Nguyen van an".
    if (!isCandidate || (word !== first && !FAMILY_NAMES.has(first))) return [];
    const name = readLowerCaseName(first + textAfter(text, index + word.length));
    const after = textAfter(text, index + name.length);
    return couldBeName(name) && isName(name, before, after, ownsEmail) ? [spanAt(index, name)] : [];
  });
}
