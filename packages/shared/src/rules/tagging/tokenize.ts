import { foldAccents, normalizeToneMark, type Span } from '../text';

/** A word, a number, an emoji, or a boundary: punctuation, or either end of the text. */
export interface Token extends Span {
  /** Every term of a phrase that matches this token. The first is the token as typed, normalised. */
  terms: string[];
  isBoundary: boolean;
  /** One object is shared by all tokens of a sentence. */
  sentence: Sentence;
}

export interface Sentence {
  hasAccents: boolean;
}

// The length of a word is capped because normalising a long run of combining marks takes quadratic time.
const WORD = /[a-zÀ-ÖØ-öø-ưẠ-ỹ][a-z\dÀ-ÖØ-öø-ưẠ-ỹ\u0300-\u036f]{0,40}(?:['’‘`][a-z]{1,2})?|[%&]/;
/** The unit of a time such as 8h30, which would otherwise start the word "h30". */
const HOUR_UNIT = /[hg](?=\d)/;
const NUMBER = /\d+(?:[.,:]\d+)?/;
const EMOJI = /[\ud83c-\ud83e][\udc00-\udfff]|[☀-➿]/;
const PUNCTUATION = /[.,;:!?…()\r\n—–]|-\s|(?<=\s)-/;
const TOKEN = new RegExp(
  `(${HOUR_UNIT.source}|${WORD.source})|(${NUMBER.source})|(${EMOJI.source})|${PUNCTUATION.source}`,
  'gi',
);

const SENTENCE_TERMINATORS = '.!?…\r\n';
const BOUNDARY_TERMS = ['^', '$'];
const MIN_LARGE_NUMBER = 20;

/** Returns the candidate stems of a regular English inflection. A wrong candidate matches no phrase. */
function getStems(word: string): string[] {
  if (/..ie[sd]$/.test(word)) return [word.slice(0, -1), `${word.slice(0, -3)}y`];
  if (/..(s|x|z|ch|sh|o)es$/.test(word)) return [word.slice(0, -1), word.slice(0, -2)];
  if (/..[^s]s$/.test(word)) return [word.slice(0, -1)];

  const [, stem] = /^(.{3,})(ed|ing)$/.exec(word) ?? [];
  if (!stem) return [];
  if (stem.at(-1) === stem.at(-2)) return [stem, stem.slice(0, -1)];
  // A short syllable would have doubled its consonant, so "noted" is from "note" and never from "not".
  const isShortSyllable = /^[^aeiou]+[aeiou][^aeiouwxy]$/.test(stem);
  return isShortSyllable ? [`${stem}e`] : [stem, `${stem}e`];
}

/** Also drops the apostrophe and shortens letters repeated for emphasis: "sooo", "mệtttt". */
function normalizeWord(word: string): string {
  const lowerCase = word.toLowerCase().replace(/['’‘`]/, '');
  const composed = /\W/.test(lowerCase) ? normalizeToneMark(lowerCase) : lowerCase;
  return composed.replace(/(.)\1\1+/g, '$1');
}

function getWordTerms(word: string, spellings: Map<string, string>): string[] {
  const terms = [word, `=${word}`, ...getStems(word)];
  const spelling = spellings.get(word);
  if (spelling && !terms.includes(spelling)) terms.push(spelling);
  const [, ending] = /^.{3,}(ed|ing|s)$/.exec(word) ?? [];
  if (ending) terms.push(`*${ending}`);
  return terms;
}

function getNumberTerms(number: string): string[] {
  const terms = new Set([number, String(parseInt(number, 10)), '#']);
  const withoutThousandsSeparator = number.replace(/[.,](?=\d{3})/, '');
  if (Number(withoutThousandsSeparator) >= MIN_LARGE_NUMBER) terms.add('##');
  return [...terms];
}

export function tokenizeText(text: string, spellings: Map<string, string>): Token[] {
  const tokens: Token[] = [];
  const termsByWord = new Map<string, string[]>();
  let sentence: Sentence = { hasAccents: false };

  function addToken(start: number, source: string, terms: string[]): void {
    tokens.push({ start, end: start + source.length, terms, isBoundary: false, sentence });
  }

  function addBoundary(offset: number): void {
    if (tokens.at(-1)?.isBoundary) return;
    tokens.push({ start: offset, end: offset, terms: BOUNDARY_TERMS, isBoundary: true, sentence });
  }

  addBoundary(0);
  for (const match of text.matchAll(TOKEN)) {
    const [source, word, number, emoji] = match;
    if (word) {
      const normalized = normalizeWord(word);
      sentence.hasAccents ||= /\W/.test(normalized) && normalized !== foldAccents(normalized);
      if (!termsByWord.has(normalized)) termsByWord.set(normalized, getWordTerms(normalized, spellings));
      addToken(match.index, word, termsByWord.get(normalized)!);
    } else if (number) {
      addToken(match.index, number, getNumberTerms(number));
    } else if (emoji) {
      addBoundary(match.index);
      addToken(match.index, emoji, [emoji]);
      addBoundary(match.index + emoji.length);
    } else {
      addBoundary(match.index);
      if (SENTENCE_TERMINATORS.includes(source)) sentence = { hasAccents: false };
    }
  }
  addBoundary(text.length);
  return tokens;
}
