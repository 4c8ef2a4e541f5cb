import { DOUBTFUL_KIN_TITLES, GREETINGS, KIN_TITLES, SIGN_OFFS } from '../../content/masking/people';
import type { Span } from '../text';
import { type Mention, readMention } from './mention';
import { couldBeName, GIVEN_NAMES, hasGivenNames, namesOrganisation, readName } from './nameShape';
import { readLowerCaseName } from './namesUncapitalised';
import { anyOf, MARKS } from './patterns';
import { isAllVietnamese, mentions, NON_NAME_WORDS } from './vocabulary';

const KIN_TITLE = anyOf(KIN_TITLES, DOUBTFUL_KIN_TITLES);
const ONLY_KIN_TITLE = new RegExp(`^${KIN_TITLE}$`);
const GREETING = String.raw`(?:^|[:|] )${anyOf(GREETINGS)}(?: there| ${KIN_TITLE})?`;
const SELF_INTRODUCTION = anyOf(["i'm", 'im', 'i am', 'this is', 'tôi là', 'em là', 'mình là', 'cháu là']);
/** English articles, adjectives, participles and plurals in lower case. */
const NON_NAME_FORM = /^(?:an? |[a-z-]{3,}(?:ly|ing|ed|ble|ful|ous|ers)\b)/;

const GREETING_END = /^(?:[,!:.\n]| - | (?:a|nhe|nha|oi)\b)/;
const CLAUSE_END = /^(?! ?[\w'/])|^ (?:and|from|here|i|at|on|will|is|a|day|ben|nhe|nha|de|qua)\b/;

/** Each cue ends where the name starts. `ending` must match the text after the name. */
const CUES = [
  { cue: `${GREETING} `, ending: GREETING_END },
  { cue: String.raw`${GREETING}(?: [\w ]{1,20})?[,!. -]{1,3}${SELF_INTRODUCTION} `, ending: CLAUSE_END },
  { cue: String.raw`^(?:\w{4} )?${anyOf(SIGN_OFFS, ['thân'])},?\n`, ending: /^\n/ },
  { cue: String.raw`\b(?:[Mm]rs?|[Pp]rof)\.? `, ending: CLAUSE_END },
  { cue: String.raw`\b${anyOf(['người liên hệ', 'attn'])}: (?!Phong |Ban )(?=[A-Z][a-z'])`, ending: /^\n/ },
  // Without accents, "di" and "cau" are also "go" and "bridge", so only a verb of meeting makes them titles.
  {
    cue: String.raw`(?:(?:\b(?:[Gg]ui|[Gg]oi|cho|(?<!co )hoi) |${MARKS.PHONE}[ (,-]{1,3})(?!Ban|Bac|Co|Chi|Chu)${KIN_TITLE}|\b(?:[Gg]ap|[Ll]ien he) (?:di|cau|chu|bac|em|ban))(?:\. ?| )(?=[A-Z][a-z'])`,
    ending: CLAUSE_END,
  },
].map(({ cue, ending }) => ({ pattern: new RegExp(cue, 'gm'), ending }));

function readNameInAnyCase(text: string): string {
  return readName(text) || readLowerCaseName(text);
}

/** With no kin title, "chao" also opens a compound word or a slogan: "chao hang", "Chao He!". */
function completesCompound({ name, after }: Mention, cue: string): boolean {
  if (!/chao $/i.test(cue) || !isAllVietnamese(name) || / [A-Z]/.test(name)) return false;
  if (/^[a-z]/.test(name)) return !name.includes(' ') || !hasGivenNames(name);
  return !hasGivenNames(name) && !after.startsWith(',');
}

function isAddressedPerson(mention: Mention, cue: string): boolean {
  const { name, after } = mention;
  if (mentions(name, NON_NAME_WORDS) || ONLY_KIN_TITLE.test(name)) return false;
  if (NON_NAME_FORM.test(name) && !mentions(name, GIVEN_NAMES)) return false;
  return couldBeName(name) && !completesCompound(mention, cue) && !namesOrganisation('', after);
}

/** Names in any case, known or not, after a greeting, a self-introduction, a sign-off or a form of address. */
export function findNamesInGreetings(text: string): Span[] {
  return CUES.flatMap(({ pattern, ending }) =>
    [...text.matchAll(pattern)].flatMap(({ 0: cue, index }) => {
      const mention = readMention(text, index + cue.length, readNameInAnyCase);
      return ending.test(mention.after) && isAddressedPerson(mention, cue) ? [mention] : [];
    }),
  );
}
