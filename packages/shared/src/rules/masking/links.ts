import { DOMAIN_ENDINGS, PROFILE_SITES } from '../../content/masking/contacts';
import type { Span } from '../text';
import { handlesOf } from './nameShape';
import { anyOf, spanAt, textAfter, textBefore } from './patterns';
import { isVietnamese, wordsOf } from './vocabulary';

const SITE = String.raw`\b${anyOf(PROFILE_SITES)}`;
const HANDLE =
  /(?:(?<=[/@]|: |\/in\/\n|\.com\/\n)|(?<=Skype )(?=[a-z]{1,30}[._:\d]\w))(?:live:)?[\w%](?:-\n(?=[a-z\d])|[\w%.-]){0,60}[\w%](?![\w%-]|[.:]?\/\S|\.\w)|(?<![\w%-])[\w%-]{3,60}(?=[./]\w)/g;
const PERSONAL_PROFILE = /linkedin(?:\.com)?:? ?\/(?:in|pub)\/\n?$|\b(?:t\.me|calendly\.com)\/$/i;
const ANY_PROFILE = new RegExp(String.raw`${SITE}(?:\.\w{2,3}/|: |(?<=Skype) |(?: -)?\s(?=@))@?$`);
const IN_LINK = new RegExp(
  String.raw`(?:(?:\.[a-z]{2}\S*|:/|\bin|${SITE}|\s)/\n?|@\n?|www\.|${SITE}: )$`,
  'i',
);
const BEFORE_ENDING = new RegExp(String.raw`^(?:\.[a-z]+)?\.(?:${anyOf(DOMAIN_ENDINGS)}|[a-z]{4,12})\b`);
const SHORTEST_TRACE = 5;
const LONGEST_TRACE = 24;

function hasTrace(handle: string, traces: Set<string>): boolean {
  const letters = handle.toLowerCase().replace(/[^a-z]/g, '');
  for (let start = 0; start < letters.length; start++) {
    const last = Math.min(letters.length, start + LONGEST_TRACE);
    for (let end = start + SHORTEST_TRACE; end <= last; end++) {
      if (traces.has(letters.slice(start, end))) return true;
    }
  }
  return traces.has(letters) || wordsOf(handle).some((word) => word.length > 3 && traces.has(word));
}

const PROFILE_LINK = new RegExp(String.raw`${SITE}\.\w{2,3}/(?:in/|@)?(?!company/)([\w.-]{4,60})`, 'g');

/** The handles of profile links, which spell a name as a mailbox does. */
export function findProfileHandles(text: string): string[] {
  return Array.from(text.matchAll(PROFILE_LINK), (match) => match[1] ?? '');
}

/** The parts of links that spell one of the names, and the handles of a CV's own profiles. */
export function findNamesInLinks(text: string, names: string[], isCv: boolean): Span[] {
  const traces = new Set(
    names.flatMap((name) => [...handlesOf(name), ...wordsOf(name).filter((word) => !isVietnamese(word))]),
  );
  return [...text.matchAll(HANDLE)].flatMap(({ 0: handle, index }) => {
    const [before, after] = [textBefore(text, index, 48), textAfter(text, index + handle.length, 24)];
    const isProfile =
      PERSONAL_PROFILE.test(before) ||
      (isCv &&
        ANY_PROFILE.test(before) &&
        !/^[./]\w/.test(after) &&
        (before.endsWith('/') || !/^ [a-z]/.test(after)));
    const isLink = IN_LINK.test(before) || BEFORE_ENDING.test(after) || handle.includes('.');
    return isProfile || (isLink && hasTrace(handle, traces)) ? [spanAt(index, handle)] : [];
  });
}
