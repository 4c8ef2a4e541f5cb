import type { Span } from '../text';
import { buildEmailOwnerTest } from './emailOwner';
import { findNamesInLinks } from './links';
import { findAlias, findCompanions } from './nameNeighbours';
import { findRepeats } from './nameRepeats';
import { findAnnouncedNames, findLabelledNames } from './namesByCue';
import { findNamesByLayout } from './namesByLayout';
import { couldBeName, isClosedUpHeading, isFamiliarName, readName, titleLength } from './nameShape';
import { findInformalNames } from './namesInformal';
import { findNamesInProse } from './namesInProse';
import { isAllVietnamese } from './vocabulary';

interface NameClues {
  isCv: boolean;
  likelyName: string;
  emails: string[];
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
  const ownsEmail = buildEmailOwnerTest(emails);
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
    ...findInformalNames(text),
    ...findNamesByLayout(text, { isCv, ownsEmail, isOwnerKnown }),
  ].flatMap((span) => [span, ...findAlias(text, span)]);
  const names = [...new Set([largest, ...found.map(textOf)])];
  const repeats = findRepeats(text, names);
  const companions = findCompanions(text, repeats);
  return [...found, ...repeats, ...companions, ...findNamesInLinks(text, names, isCv)];
}
