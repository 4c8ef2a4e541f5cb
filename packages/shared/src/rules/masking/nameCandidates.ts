import { type Mention, readMention } from './mention';
import { couldBeName, namesOrganisation } from './nameShape';
import { matched, textBefore } from './patterns';
import { isAllVietnamese, ORDINARY, wordsOf } from './vocabulary';

/** A PDF can glue a name to the heading in capitals before it. */
const TWO_WORDS = /(?:(?<![\w'-])(?![AP]M )|(?<=[A-Z]{2})(?=[A-Z][a-z]))[A-Z](?=[\w'.-]{0,30} [A-Za-z])/g;

export function readLeadWord({ before }: Mention): string {
  return matched(/\b[A-Za-z]+,?\s$/, before.slice(-20));
}

/** The words are the end of a heading, a label, or a phrase with an article. */
function isInsidePhrase(mention: Mention): boolean {
  const { name, after } = mention;
  const lead = readLeadWord(mention);
  const continuesLead = ORDINARY.has(lead.toLowerCase() + wordsOf(name)[0]) || !/[a-z]/.test(lead + name);
  const hasArticle = /^(?:The|An?|This|My) /.test(name) && !isAllVietnamese(name);
  return (/\w $/.test(lead) && continuesLead) || hasArticle || after.startsWith(':');
}

/** Every run of two or more capitalised words that could be a name and is no organisation's. */
export function findNameCandidates(text: string): Mention[] {
  const candidates: Mention[] = [];
  let end = 0;
  for (const { index } of text.matchAll(TWO_WORDS)) {
    const isAfterCapitals =
      /[A-Z]{2} ?$/.test(textBefore(text, index, 3)) && /[a-z]/.test(text.charAt(index + 1));
    if (index < end && !isAfterCapitals) continue;
    const mention = readMention(text, index);
    const { name, before, after } = mention;
    end = mention.end;
    if (!name.includes(' ') || !couldBeName(name)) continue;
    if (!isInsidePhrase(mention) && !namesOrganisation(before, after)) candidates.push(mention);
  }
  return candidates;
}
