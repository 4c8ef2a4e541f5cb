import { CREDENTIALS, TOP_HEADINGS } from '../../content/masking/vocabulary';
import { CELL_EDGES, NEXT_LABEL } from './layout';
import { type Mention, readMention } from './mention';
import { couldBeName, isFamiliarName, namesOrganisation, readName } from './nameShape';
import { anyOf, matched } from './patterns';
import { isAllVietnamese, JOBS, mentions, REFEREE_SECTIONS, SECTIONS, wordsOf } from './vocabulary';

type Section = 'top' | 'referees' | 'body';

/** Words that stand apart from the rest of their line and could be a name. */
export interface NameField extends Mention {
  line: number;
  section: Section;
}

const LONGEST_HEADING = 32;
const LEADING_HEADING = new RegExp(`^(?:${anyOf(TOP_HEADINGS)} (?=[A-Za-z])){0,3}`);
const FIELD_START = new RegExp(
  String.raw`(?:^|[${CELL_EDGES},:;(/]| -)[ #>+"-]{0,4}(?:\d{1,2}[.)] ?)?(?=[A-Za-z])`,
  'g',
);
const FIELD_END = new RegExp(
  String.raw`^\.? ?(?:[${CELL_EDGES},:;()/<"]|- |${NEXT_LABEL}|${anyOf(CREDENTIALS, ['cv', 'resume', 'curriculum'])}\b)`,
);
const LOWER_CASE_NAME = /^[a-z'-]+(?: [a-z'-]+){1,3}/;
/** "Smith, Jonathan" and "CHEUNG Ka-ho, Anson". */
const FAMILY_NAME_FIRST = /^\S+$|^[A-Z]{2,} [A-Z][a-z]/;
const GIVEN_NAMES_LAST = /^, ([A-Z][\w-]{2,}(?: [A-Z]\w*\.?){0,2})(?= ?[\n\t|(]| - |, [A-Z]\.?[A-Z])/;

function sectionOpenedBy(line: string): Section | undefined {
  const heading = matched(/^[^:]*/, line);
  if (heading.length > LONGEST_HEADING || mentions(heading, JOBS)) return undefined;
  if (mentions(heading, REFEREE_SECTIONS)) return 'referees';
  return mentions(heading, SECTIONS) ? 'body' : undefined;
}

/** Large type breaks a name over two lines: "IMOGEN / FAIRWEATHER", "NGUYEN THI / MAI ANH". */
function withSecondLine(name: string, after: string): string {
  const second = matched(/^\n([A-Za-z' -]+)\n/, after);
  if (!second || /[a-z]/.test(name) !== /[a-z]/.test(second)) return name;
  const joined = `${name}\n${second}`;
  const precedesJobTitle = mentions(matched(/^\n.*\n(.*)/, after), JOBS);
  const isHalf = isAllVietnamese(joined)
    ? wordsOf(name).length < 3 && isFamiliarName(joined)
    : /^\S+\n(?:(?:van|von|de|del|di|al) )?\S+$/i.test(joined) ||
      (precedesJobTitle && /^\S+\n\S+ \S+$/.test(joined));
  return isHalf && readName(second) === second && couldBeName(second) ? joined : name;
}

function readField(text: string): string {
  const name = readName(text);
  return couldBeName(name) && FIELD_END.test(text.slice(name.length)) ? name : '';
}

function readFirstField(text: string): string {
  const name = readName(text) || matched(LOWER_CASE_NAME, text);
  const after = text.slice(name.length);
  if (!couldBeName(name)) return '';
  const given = FAMILY_NAME_FIRST.test(name) ? matched(GIVEN_NAMES_LAST, after) : '';
  if (given && couldBeName(given)) return `${name}, ${given}`;
  if (FIELD_END.test(after)) return withSecondLine(name, after);
  // A PDF table runs its cells together, so a job title or a date may follow after one space.
  return /^ [A-Z\d]/.test(after) && isFamiliarName(name) ? name : '';
}

export function findNameFields(text: string): NameField[] {
  let section: Section = 'top';
  return [...text.matchAll(/.+/g)].flatMap(({ 0: content, index: lineStart }, line) => {
    section = sectionOpenedBy(content) ?? section;
    return Array.from(content.matchAll(FIELD_START), ({ 0: edge, index }) => {
      const prefix = edge || matched(LEADING_HEADING, content);
      return readMention(text, lineStart + index + prefix.length, index === 0 ? readFirstField : readField);
    })
      .filter(({ name, before, after }) => name && !namesOrganisation(before, after))
      .map((mention) => Object.assign(mention, { line, section }));
  });
}
