import type { Span } from '../text';
import { CONTACT } from './layout';
import { readName, titleLength } from './nameShape';
import { matched, textAfter, textBefore } from './patterns';
import { JOBS, mentions } from './vocabulary';

/** Words that may be a name, with the text around them. */
export interface Mention extends Span {
  name: string;
  before: string;
  after: string;
}

/** Far enough to see a referee's job title, employer and phone. */
const REACH_AHEAD = 160;
const CONTACT_IN_SENTENCE = new RegExp(String.raw`^[^.\n]{0,60}\n?${CONTACT}`);

/** What stands at the index, past any title. */
export function readMention(text: string, index: number, read = readName): Mention {
  const start = index + titleLength(textAfter(text, index));
  const name = read(textAfter(text, start));
  const after = textAfter(text, start + name.length, REACH_AHEAD);
  return { start, end: start + name.length, name, before: textBefore(text, index), after };
}

export function hasContact({ after }: Mention): boolean {
  return CONTACT_IN_SENTENCE.test(after);
}

/** "Ana Ruiz, Head of Talent" */
export function hasJobTitle({ after }: Mention): boolean {
  return mentions(matched(/^(?:,| -| \()(?! (?:and|or|but|then) ) ?([\w& -]{1,40})/, after), JOBS);
}

/** Whether the mention's line or the next has a year, which marks a past employer. */
export function isDated({ before, after }: Mention): boolean {
  return /\b(?:19|20)\d\d\b/.test(before.slice(before.lastIndexOf('\n') + 1) + matched(/^.*\n?.*/, after));
}

export function precedesJob({ after }: Mention): boolean {
  return mentions(matched(/^(?: \([^()\n]*\))?\W*[\w &'-]*/, after), JOBS);
}

const DATE_RANGE =
  /\b(?:19|20)\d\d ?(?:-|to|den) ?(?:(?:\w{1,9}[ /.])?(?:19|20)\d\d|now|present|current|nay)\b/i;

/** A name in the same column and line as a date range is an employer, even before any section heading. */
export function isInJobEntry({ before, after }: Mention): boolean {
  const cellStart = Math.max(before.lastIndexOf('\n'), before.lastIndexOf('\t')) + 1;
  return DATE_RANGE.test(`${before.slice(cellStart)} ${matched(/^[^\t\n]*/, after)}`);
}
