import type { Span } from '../text';
import { findNamesInLinks } from './links';
import { findAlias, findCompanions } from './nameNeighbours';
import { findRepeats } from './nameRepeats';
import { findAnnouncedNames, findLabelledNames } from './namesByCue';
import { findNamesByLayout } from './namesByLayout';
import {
  couldBeName,
  handlesOf,
  isClosedUpHeading,
  isFamiliarName,
  readName,
  titleLength,
} from './nameShape';
import { findNamesInProse } from './namesInProse';
import { isAllVietnamese, isVietnamese, ORDINARY, wordsOf } from './vocabulary';

interface NameClues {
  isCv: boolean;
  likelyName: string;
  emails: string[];
}

const SHORTEST_END = 6;

/** The beginnings and endings of a mailbox, since "tinpagaduan" is Cristina Pagaduan's. */
function endsOf(mailbox: string): string[] {
  return Array.from(mailbox.slice(SHORTEST_END), (_, extra) => [
    mailbox.slice(0, SHORTEST_END + extra),
    mailbox.slice(-SHORTEST_END - extra),
  ]).flat();
}

/** Tells whether a name is the one that an e-mail address of the document was made from. */
function emailOwnerTest(emails: string[]): (name: string) => boolean {
  const mailboxes = new Set(
    emails.flatMap((email) => {
      const words = wordsOf(email.replace(/\n|[@[( ][^]*/g, '')).filter((word) => !ORDINARY.has(word));
      return [words.join(''), ...words];
    }),
  );
  const traces = new Set([...mailboxes].flatMap((mailbox) => [mailbox, ...endsOf(mailbox)]));
  return (name) => {
    if (traces.size === 0) return false;
    const words = wordsOf(name);
    if (words.length === 1) return name.length > 7 && mailboxes.has(name.toLowerCase());
    const rareWords = words.filter((word) => word.length > 3 && !isVietnamese(word));
    return [...handlesOf(name), ...rareWords].some((handle) => traces.has(handle));
  };
}

function readLikelyName(largest: string): string {
  const text = largest.trim().replace(/\s/g, ' ');
  const rest = text.slice(titleLength(text));
  const name = /^[a-z '-]+$/.test(rest) ? rest : readName(rest);
  const isCutShort = /^ [A-Za-z]/.test(rest.slice(name.length));
  const isDoubtful = isCutShort || isAllVietnamese(name) || isClosedUpHeading(name);
  return isFamiliarName(name) || (couldBeName(name) && !isDoubtful) ? name : '';
}

export function findNames(text: string, { isCv, likelyName, emails }: NameClues): Span[] {
  const ownsEmail = emailOwnerTest(emails);
  const textOf = ({ start, end }: Span): string => text.slice(start, end);
  // The largest text of a job ad is its title or its employer.
  const largest = isCv ? readLikelyName(likelyName) : '';
  const labelled = findLabelledNames(text);
  const inProse = findNamesInProse(text, ownsEmail);
  // Further down, such a name may be a referee's.
  const isOwnerKnown =
    largest !== '' ||
    [...labelled, ...inProse.filter((span) => ownsEmail(textOf(span)))].some(
      ({ start }) => start < text.length / 3,
    );
  const found = [
    ...labelled,
    ...inProse,
    ...findAnnouncedNames(text),
    ...findNamesByLayout(text, { isCv, ownsEmail, isOwnerKnown }),
  ].flatMap((span) => [span, ...findAlias(text, span)]);
  const names = [...new Set([largest, ...found.map(textOf)])];
  const repeats = findRepeats(text, names);
  const companions = findCompanions(text, repeats);
  return [...found, ...repeats, ...companions, ...findNamesInLinks(text, names, isCv)];
}
