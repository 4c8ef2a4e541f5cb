import { FIELD_LABELS, REFEREE_HEADINGS, SECTION_HEADINGS } from '../../content/masking/vocabulary';
import type { Span } from '../text';
import { anyOf } from './patterns';

/**
 * The text as the rules read it: no accents, one kind of dash, quote, bullet and line end, a tab for a
 * wide gap, and letter-spaced words closed up. Case is kept. `sources[i]` is where `text[i]` came from.
 */
export interface PlainText {
  text: string;
  sources: Span[];
}

const ACCENTS = /[\u0300-\u036f]/g;

const PLAIN_FORMS: [RegExp, string][] = [
  [/[đð]/, 'd'],
  [/[ĐÐ]/, 'D'],
  [/[øœ]/, 'o'],
  [/[ØŒ]/, 'O'],
  [/ł/, 'l'],
  [/Ł/, 'L'],
  [/ı/, 'i'],
  [/æ/, 'ae'],
  [/ß/, 'ss'],
  [/[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]|\ufe0e|\ufe0f/, ''],
  [/[\r\f\v\u0085\u2028\u2029]/, '\n'],
  [/[\u2010-\u2015\u2212]/, '-'],
  [/[‘’ʼ]/, "'"],
  [/[“”]/, '"'],
  [/☎|☏|✆|📞|📱|📲/, '☎'],
  [/⌂|📍|🏠|🏡/, '⌂'],
  [/[·¦§«»\u3008-\u3011\u3014-\u301b\u2022-\u2027\u2190-\u2bff\ue000-\uf8ff\ud83c-\ud83e]/, '|'],
];

function plainForm(character: string): string {
  if (character === '*') return '';
  if (character >= ' ' && character <= '~') return character;
  const form = PLAIN_FORMS.find(([pattern]) => pattern.test(character));
  return form ? form[1] : character.normalize('NFKD').replace(ACCENTS, '');
}

function foldCharacters(original: string): PlainText {
  const forms: string[] = [];
  const sources: Span[] = [];
  let source: Span = { start: 0, end: 0 };
  for (const character of original) {
    if (character >= '\u0300' && character <= '\u036f') {
      source.end += 1;
      continue;
    }
    source = { start: source.end, end: source.end + character.length };
    const form = plainForm(character);
    forms.push(form);
    for (let unit = 0; unit < form.length; unit++) sources.push(source);
  }
  return { text: forms.join(''), sources };
}

/** Folding leaves no accent behind, so one can flag the characters to drop. */
const DROPPED = '\u0300';
const LETTER_SPACED = /(?<![^\s(|\u0300])[\w+](?: {1,5}[\w@.'-](?![^\s,)|])){3,}/g;

/** The narrowest gap is the one between letters; wider ones part words. */
function closeUp(letters: string): string {
  const narrowest = (letters.match(/ +/g) ?? []).reduce((a, b) => (b.length < a.length ? b : a));
  return letters.replace(/ +/g, (gap) => (gap === narrowest ? '' : ' ').padEnd(gap.length, DROPPED));
}

function shrinkGap(gap: string): string {
  const isWide = gap.length > 2 || gap.includes('\t');
  return (gap.includes('\n') ? '\n' : isWide ? '\t' : ' ').padEnd(gap.length, DROPPED);
}

/** Separators between a label and its value in forms and data files: `name = "…"`, `"name": "…"`, `Name ..... …`. */
const LABEL_SEPARATOR = /(?<=[A-Za-z).])(?: ?= ?"?|": ?"?|: "|\{|:? ?[._]{4,80} ?)(?=[\w+(])/g;
/** Cell separators other than a bullet: an HTML tag, a closing brace, an arrow or a tilde. */
const CELL_SEPARATOR = /<\/?[a-z][a-z\d]{0,11} ?\/?>|\}|(?<= )(?:~|[-=>]>|\/\/|::)(?= )/g;

/** Markdown and ASCII art around a line or a phrase: `# …`, `=== … ===`, `<< … >>`, `_…_`. */
const DECORATION =
  /^(?:#{1,6}|~) | ~$|={2,}|~{2,}|<{2,}|>{2,}$|(?<!\S)_{1,2}(?=[A-Za-z])|(?<=[A-Za-z.])_{1,2}(?![^\s,])/gm;
const BRACKETED_LINE_START = /^\[([A-Za-z][A-Za-z .,'"-]{3,60})\](?=\s|$)/gm;

function dropDecoration(text: string): string {
  return text.replace(DECORATION, ({ length }) => ' '.repeat(length)).replace(BRACKETED_LINE_START, ' $1\t');
}

function unifySeparators(text: string): string {
  return text
    .replace(/\}\{/g, ` ${DROPPED}`)
    .replace(LABEL_SEPARATOR, ({ length }) => ': '.slice(0, length).padEnd(length, DROPPED))
    .replace(CELL_SEPARATOR, ({ length }) => '|'.padEnd(length, DROPPED));
}

const SHORT_LABELS = ['name', 'email', 'phone', 'mobile', 'address', 'sđt'];
const LINE_OPENER = anyOf(FIELD_LABELS, SECTION_HEADINGS, REFEREE_HEADINGS, SHORT_LABELS);
const JOINED_LINE = new RegExp(
  String.raw`(?:[a-z](?=[A-Z])|[A-Z](?=[A-Z][a-z]))(?=${LINE_OPENER}(?::| [A-Z\d+]))`,
  'g',
);

/** Reinserts the line end that a paste dropped before a label or a heading: "Jane DoePhone: …". */
function restoreLineEnds({ text, sources }: PlainText): PlainText {
  const indexes = new Set(Array.from(text.matchAll(JOINED_LINE), ({ index }) => index));
  if (indexes.size === 0) return { text, sources };
  return {
    text: text.replace(JOINED_LINE, '$&\n'),
    sources: sources.flatMap((source, index) => (indexes.has(index) ? [source, source] : [source])),
  };
}

export function toPlainText(original: string): PlainText {
  const { text, sources } = restoreLineEnds(foldCharacters(original));
  const flagged = unifySeparators(dropDecoration(text))
    .replace(/^\s+/, ({ length }) => DROPPED.repeat(length))
    .replace(LETTER_SPACED, closeUp)
    .replace(/\s{2,}/g, shrinkGap);
  return {
    text: flagged.replace(ACCENTS, '').trimEnd(),
    sources: sources.filter((_, index) => flagged[index] !== DROPPED),
  };
}
