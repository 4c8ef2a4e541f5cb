import { foldAccents, type Span } from '../text';

/** A word of the text, or a pause: punctuation, or either end of the text. */
export interface Word extends Span {
  /** Every way that a phrase may spell it, the typed one first. */
  forms: string[];
  isPause: boolean;
  sentence: Sentence;
}

export interface Sentence {
  hasAccents: boolean;
}

const PAUSE_FORMS = ['^', '$'];
const TOKEN =
  /(\p{L}[\p{L}\p{M}\d]*(?:['’‘`]\p{L}+)?|[%&])|(\d+)(?:[.,:]\d+)*|[.,;:!?…()\n—–\p{Extended_Pictographic}]|-\s/gu;
const SENTENCE_END = /[.!?\n]/;
const ENGLISH_ENDING = /^([a-z]{3,}?)(s|es|ed|ing|ies|ied)$/;

/** Keyboards disagree on which vowel of "oa", "oe" and "uy" takes the tone. Phrases write hòa, not hoà. */
export function placeTone(word: string): string {
  return word
    .normalize('NFD')
    .replace(/(o(?=[ae])|(?<!q)u(?=y))(.)([\u0300\u0301\u0303\u0309\u0323])$/, '$1$3$2')
    .normalize();
}

/** The words that a regular English form may come from. Wrong guesses match no phrase. */
function baseForms(word: string): string[] {
  const [, stem, ending] = ENGLISH_ENDING.exec(word) ?? [];
  if (!stem) return [];
  if (ending === 's') return [stem];
  if (ending === 'ies' || ending === 'ied') return [`${stem}y`];
  return stem.at(-1) === stem.at(-2) ? [stem, stem.slice(0, -1)] : [stem, `${stem}e`];
}

/** "sooo" and "mệtttt" are drawn out for feeling. */
function unstretched(word: string): string[] {
  return /(.)\1\1/.test(word) ? ['$1', '$1$1'].map((run) => word.replace(/(.)\1\1+/g, run)) : [];
}

export function readWords(text: string, spellings: Map<string, string>): Word[] {
  const words: Word[] = [];
  let sentence: Sentence = { hasAccents: false };
  const pause = (at: number): void => {
    if (!words.at(-1)?.isPause)
      words.push({ start: at, end: at, forms: PAUSE_FORMS, isPause: true, sentence });
  };

  pause(0);
  for (const { 0: token, 1: letters, 2: number, index: start } of text.matchAll(TOKEN)) {
    let forms: string[];
    if (letters) {
      let typed = letters.toLowerCase().replace(/['’‘`]/, '');
      if (/\W/.test(typed) && typed !== foldAccents(typed)) {
        typed = placeTone(typed);
        sentence.hasAccents = true;
      }
      forms = [typed, `=${typed}`, spellings.get(typed) ?? typed, ...baseForms(typed), ...unstretched(typed)];
    } else if (number) {
      forms = [token, number, '#'];
    } else {
      pause(start);
      if (SENTENCE_END.test(token)) sentence = { hasAccents: false };
      continue;
    }
    words.push({ start, end: start + token.length, forms: [...new Set(forms)], isPause: false, sentence });
  }
  pause(text.length);
  return words;
}
