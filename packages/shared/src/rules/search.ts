import type { Marked } from './excerpt';
import { foldAccents, normalizeToneMark } from './text';
import type { TimelineRecord } from './timeline';

/** A word, or one sign such as % or an emoji. */
const TOKEN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|[\p{P}\p{S}]/gu;
const PUNCTUATION = /^\p{P}/u;
const NOT_ASCII = /[^ -~]/;

/** This many words of a pasted passage are enough to find it. */
const MOST_TERMS = 24;

type LabelId = `${'choice' | 'mood' | 'tag' | 'event' | 'value' | 'category'}:${string}` | 'assessment';

/** Words that a record shows and does not hold, such as the name of its tag. */
export type Label = [id: LabelId, text: string];

/** One spelling for all the ways to type a word: any case, composed or not, "hoà" or "hòa". */
export function spelling(word: string): string {
  return NOT_ASCII.test(word) ? normalizeToneMark(word.toLowerCase()) : word.toLowerCase();
}

/** A word answers to its spelling and to its bare letters, so only typed accents have to match. */
function formsOf(word: string): string[] {
  return NOT_ASCII.test(word) ? [spelling(word), foldAccents(word)] : [spelling(word)];
}

function wordKeys(text: string): string {
  const words = [...new Set(text.match(TOKEN))];
  return ['', ...new Set(words.flatMap(formsOf))].join(' ');
}

/** No space comes before it, so it is never taken for a word. */
function labelKey(id: LabelId): string {
  return `\t${id}\t`;
}

/** What the user wrote in a record, title first, and the ids of the labels that its card or screen shows. */
function contentOf({ type, record }: TimelineRecord): { texts: (string | null)[]; labels: LabelId[] } {
  switch (type) {
    case 'entry': {
      const { note, takeaway, moment, valueNote, followUp, title, choice, mood, tags, eventType, values } =
        record;
      const answer: LabelId = choice ? `choice:${choice}` : `mood:${mood}`;
      return {
        texts: [title, note, takeaway, moment, valueNote, followUp?.note ?? null],
        labels: [
          ...(title ? [] : [answer]),
          ...tags.map((tag): LabelId => `tag:${tag}`),
          ...(eventType ? [`event:${eventType}` as const] : []),
          ...values.map((value): LabelId => `value:${value}`),
        ],
      };
    }
    case 'milestone':
      return { texts: [record.title, record.note], labels: [`category:${record.category}`] };
    case 'topic':
      return { texts: [record.name], labels: [] };
    case 'assessment':
      return { texts: [], labels: ['assessment'] };
  }
}

/** Everything that a record can be found by, as one string that is stored beside it. */
export function searchKeys(item: TimelineRecord): string {
  const { texts, labels } = contentOf(item);
  return wordKeys(texts.join(' ')) + labels.map(labelKey).join('');
}

/** Punctuation counts only when nothing else is asked for. */
function termsOf(query: string): string[] {
  const tokens = [...new Set(query.match(TOKEN))];
  const words = tokens.filter((token) => !PUNCTUATION.test(token));
  return (words.length > 0 ? words : tokens).slice(0, MOST_TERMS).map(spelling);
}

/** A record is found when its keys contain one string from each list. */
export type Search = string[][];

/** Each word of the query must begin a word of the record, or of one of its labels. */
export function searchFor(query: string, labels: () => Label[]): Search {
  const terms = termsOf(query).map((term) => ` ${term}`);
  const known = terms.length > 0 ? labels().map(([id, text]) => ({ id, keys: wordKeys(text) })) : [];
  return terms.map((term) => [
    term,
    ...known.filter(({ keys }) => keys.includes(term)).map(({ id }) => labelKey(id)),
  ]);
}

/** The text below a record's title that holds most of the query's words, with those words marked. */
export function bestPassage(item: TimelineRecord, query: string): Marked | null {
  const terms = termsOf(query);
  if (terms.length === 0) return null;
  const passages = contentOf(item)
    .texts.slice(1)
    .filter((text) => text !== null)
    .map((text) => {
      const found = new Set<string>();
      const spans = [...text.matchAll(TOKEN)].flatMap(({ 0: word, index: start }) => {
        const forms = formsOf(word);
        const term = terms.find((wanted) => forms.some((form) => form.startsWith(wanted)));
        if (term) found.add(term);
        return term ? { start, end: start + word.length } : [];
      });
      return { text, spans, terms: found.size };
    });
  return passages.sort((a, b) => b.terms - a.terms).find(({ spans }) => spans.length > 0) ?? null;
}
